<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by scripts/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp" android:viewportWidth="128" android:viewportHeight="128">
    <group android:translateX="32" android:translateY="32">
        <path android:pathData="M13,25 L32,12 L51,25 Z M20,30 V41 M32,30 V41 M44,30 V41 M14,46.5 H50 M14,52 H50"
            android:strokeColor="@color/accent" android:strokeWidth="3" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
