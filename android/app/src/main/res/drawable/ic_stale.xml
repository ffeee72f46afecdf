<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/warning"
        android:fillType="evenOdd"
        android:pathData="M12,2L23,21H1zM10.8,9v6h2.4V9zM10.8,16.5v2.4h2.4v-2.4z" />
</vector>
