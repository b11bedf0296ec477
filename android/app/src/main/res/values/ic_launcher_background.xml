<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run icons`. -->
<resources>
    <color name="ic_launcher_background">#27448C</color>
</resources>
