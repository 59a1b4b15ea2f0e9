<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by scripts/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="48" android:viewportHeight="48">
    <group android:translateX="-8" android:translateY="-8">
        <path android:pathData="M13,25 L32,12 L51,25 Z M20,30 V41 M32,30 V41 M44,30 V41 M14,46.5 H50 M14,52 H50"
            android:strokeColor="#ffffff" android:strokeWidth="3" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
