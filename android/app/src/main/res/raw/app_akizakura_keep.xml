<?xml version="1.0" encoding="utf-8"?>
<!-- notifee finds the icon by name. This file is not keep.xml because React Native's bundler writes one. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
