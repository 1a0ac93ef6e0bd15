<?xml version="1.0" encoding="utf-8"?>
<!-- The path data comes from assets/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:translateX="18" android:translateY="18">
        <path
            android:fillColor="#132559"
            android:fillType="evenOdd"
            android:pathData="M18 14h28a3 3 0 0 1 2.8 2l2.2 7a6.33 6.33 0 0 1-12.67 0a6.33 6.33 0 0 1-12.66 0a6.33 6.33 0 0 1-12.67 0l2.2-7a3 3 0 0 1 2.8-2z" />
        <path
            android:fillColor="#132559"
            android:fillType="evenOdd"
            android:pathData="M25 29.6a9 9 0 0 0 14 0V52l-3.5-2.8L32 52l-3.5-2.8L25 52zM29 37a1 1 0 0 0 0 2h6a1 1 0 0 0 0-2zM29 42a1 1 0 0 0 0 2h6a1 1 0 0 0 0-2z" />
    </group>
</vector>
