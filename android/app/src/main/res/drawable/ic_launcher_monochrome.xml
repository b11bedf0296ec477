<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.520" android:scaleY="0.520">
        <group android:pivotX="50" android:pivotY="50" android:rotation="12">
            <path android:fillColor="#FFFFFF" android:pathData="M50 39 C44 32 39.5 21 41.5 9 L45.5 11 L50 4 L54.5 11 L58.5 9 C60.5 21 56 32 50 39 Z" />
        </group>
        <group android:pivotX="50" android:pivotY="50" android:rotation="57">
            <path android:fillColor="#FFFFFF" android:pathData="M50 39 C44 32 39.5 21 41.5 9 L45.5 11 L50 4 L54.5 11 L58.5 9 C60.5 21 56 32 50 39 Z" />
        </group>
        <group android:pivotX="50" android:pivotY="50" android:rotation="102">
            <path android:fillColor="#FFFFFF" android:pathData="M50 39 C44 32 39.5 21 41.5 9 L45.5 11 L50 4 L54.5 11 L58.5 9 C60.5 21 56 32 50 39 Z" />
        </group>
        <group android:pivotX="50" android:pivotY="50" android:rotation="147">
            <path android:fillColor="#FFFFFF" android:pathData="M50 39 C44 32 39.5 21 41.5 9 L45.5 11 L50 4 L54.5 11 L58.5 9 C60.5 21 56 32 50 39 Z" />
        </group>
        <group android:pivotX="50" android:pivotY="50" android:rotation="192">
            <path android:fillColor="#FFFFFF" android:pathData="M50 39 C44 32 39.5 21 41.5 9 L45.5 11 L50 4 L54.5 11 L58.5 9 C60.5 21 56 32 50 39 Z" />
        </group>
        <group android:pivotX="50" android:pivotY="50" android:rotation="237">
            <path android:fillColor="#FFFFFF" android:pathData="M50 39 C44 32 39.5 21 41.5 9 L45.5 11 L50 4 L54.5 11 L58.5 9 C60.5 21 56 32 50 39 Z" />
        </group>
        <group android:pivotX="50" android:pivotY="50" android:rotation="282">
            <path android:fillColor="#FFFFFF" android:pathData="M50 39 C44 32 39.5 21 41.5 9 L45.5 11 L50 4 L54.5 11 L58.5 9 C60.5 21 56 32 50 39 Z" />
        </group>
        <group android:pivotX="50" android:pivotY="50" android:rotation="327">
            <path android:fillColor="#FFFFFF" android:pathData="M50 39 C44 32 39.5 21 41.5 9 L45.5 11 L50 4 L54.5 11 L58.5 9 C60.5 21 56 32 50 39 Z" />
        </group>
        <path android:fillColor="#FFFFFF" android:pathData="M42 50 a8 8 0 1 0 16 0 a8 8 0 1 0 -16 0 Z" />
    </group>
</vector>
