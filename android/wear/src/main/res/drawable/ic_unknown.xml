<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp"
    android:height="20dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.4"
        android:pathData="M8,8a4,4 0 1,1 6,3.5c-1.3,0.8 -2,1.6 -2,3.5M12,19.5v0.1" />
</vector>
