<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/brand"
        android:pathData="M24,2a22,22 0 0,1 0,44a22,22 0 0,1 0,-44z" />
    <path
        android:strokeColor="@android:color/white"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2"
        android:pathData="M17,15h14v21H17zM22,12.5h4" />
    <path
        android:fillColor="@color/brand_bolt"
        android:pathData="M19.5,23h9v10.5h-9z" />
</vector>
