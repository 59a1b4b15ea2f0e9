<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by scripts/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="116" android:viewportHeight="116">
    <group android:translateX="26" android:translateY="26">
        <path android:pathData="M13,25 L32,12 L51,25 Z M20,30 V41 M32,30 V41 M44,30 V41 M14,46.5 H50 M14,52 H50"
            android:strokeColor="#f7f4ec" android:strokeWidth="3" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
