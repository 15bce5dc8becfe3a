<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/draw-icons.mts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M48.5,41.5 a5.5,5.5 0 1 1 8.3,4.73 c-1.7,1 -2.8,2.1 -2.8,4.07 v1.2 l21.3,13.2 a2.6,2.6 0 0 1 -1.37,4.8 h-39.86 a2.6,2.6 0 0 1 -1.37,-4.8 l21.3,-13.2"
        android:strokeColor="#EEE6DF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.8" />
</vector>
