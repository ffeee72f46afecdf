<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="wrap_content"
    android:layout_height="wrap_content">

    <TextView
        android:id="@+id/reading_fresh"
        style="@style/WidgetText.Caption"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:drawableStart="@drawable/ic_clock_small" />

    <TextView
        android:id="@+id/reading_stale"
        style="@style/WidgetText.Caption"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:drawableStart="@drawable/ic_stale_small"
        android:maxLines="2"
        android:textColor="@color/warning" />
</FrameLayout>
