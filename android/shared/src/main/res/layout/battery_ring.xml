<?xml version="1.0" encoding="utf-8"?>
<!-- An include that overrides the size must keep it square. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="80dp"
    android:layout_height="80dp"
    android:background="@drawable/battery_track">

    <!-- A ring shape starts at 3 o'clock; the rotation moves the start to 12 o'clock. -->
    <ImageView
        android:id="@+id/battery_arc"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:rotation="-90" />

    <TextView
        android:id="@+id/battery_text"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:autoSizeMaxTextSize="20sp"
        android:autoSizeMinTextSize="6sp"
        android:autoSizeTextType="uniform"
        android:gravity="center"
        android:maxLines="1"
        android:padding="12dp"
        android:textColor="@color/text"
        android:textSize="15sp"
        android:textStyle="bold" />
</FrameLayout>
