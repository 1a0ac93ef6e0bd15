<?xml version="1.0" encoding="utf-8"?>
<!-- The path data comes from assets/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="@color/logo_background"
        android:pathData="M18 0h28a18 18 0 0 1 18 18v28a18 18 0 0 1 -18 18H18A18 18 0 0 1 0 46V18A18 18 0 0 1 18 0z" />
    <path
        android:fillColor="#132559"
        android:fillType="evenOdd"
        android:pathData="M18 14h28a3 3 0 0 1 2.8 2l2.2 7a6.33 6.33 0 0 1-12.67 0a6.33 6.33 0 0 1-12.66 0a6.33 6.33 0 0 1-12.67 0l2.2-7a3 3 0 0 1 2.8-2z" />
    <path
        android:fillColor="#132559"
        android:fillType="evenOdd"
        android:pathData="M25 29.6a9 9 0 0 0 14 0V52l-3.5-2.8L32 52l-3.5-2.8L25 52zM29 37a1 1 0 0 0 0 2h6a1 1 0 0 0 0-2zM29 42a1 1 0 0 0 0 2h6a1 1 0 0 0 0-2z" />
</vector>
