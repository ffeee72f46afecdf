<?xml version="1.0" encoding="utf-8"?>
<!-- The picture in the widget picker. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="160dp"
    android:height="160dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <path
        android:fillColor="@color/card"
        android:pathData="M16,0h128a16,16 0 0,1 16,16v128a16,16 0 0,1 -16,16H16a16,16 0 0,1 -16,-16V16a16,16 0 0,1 16,-16z" />
    <path
        android:strokeColor="@color/tint"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8"
        android:pathData="M80,24a36,36 0 0,1 0,72a36,36 0 0,1 0,-72z" />
    <path
        android:strokeColor="@color/charging"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8"
        android:pathData="M80,24a36,36 0 1,1 -36,36" />
    <path
        android:fillColor="@color/charging"
        android:pathData="M84,42L67,63h11l-2,15l17,-21H82z" />
    <path
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="10"
        android:pathData="M60,118h40" />
    <path
        android:strokeColor="@color/tint"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="12"
        android:pathData="M48,138h64" />
</vector>
