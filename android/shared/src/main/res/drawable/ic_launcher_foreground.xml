<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@android:color/white"
        android:pathData="M30,40c8,-3 15,-2.5 22,2v32c-7,-4.5 -14,-5 -22,-2zM78,40c-8,-3 -15,-2.5 -22,2v32c7,-4.5 14,-5 22,-2z" />
    <path
        android:fillColor="@color/brand_bolt"
        android:strokeColor="@color/brand"
        android:strokeLineJoin="round"
        android:strokeWidth="3"
        android:pathData="M60,28L42,58h10l-4,22l18,-31H56z" />
</vector>
