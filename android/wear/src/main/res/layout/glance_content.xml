<?xml version="1.0" encoding="utf-8"?>
<!-- The padding keeps the first and last items inside a round screen. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_horizontal"
    android:orientation="vertical"
    android:paddingStart="16dp"
    android:paddingTop="20dp"
    android:paddingEnd="16dp"
    android:paddingBottom="48dp">

    <TextView
        android:id="@+id/car_name"
        style="@style/WatchText"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:ellipsize="end"
        android:maxWidth="112dp"
        android:maxLines="1"
        android:textColor="@color/primary" />

    <include
        layout="@layout/battery_ring"
        android:layout_width="72dp"
        android:layout_height="72dp"
        android:layout_marginTop="4dp" />

    <TextView
        android:id="@+id/range"
        style="@style/WatchText"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:textSize="18sp"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/reading_age"
        style="@style/WatchText"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginBottom="4dp"
        android:textSize="12sp" />

    <TextView
        android:id="@+id/charging"
        style="@style/WatchText.Row"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:drawableStart="@drawable/ic_bolt" />

    <TextView
        android:id="@+id/lock"
        style="@style/WatchText.Row"
        android:layout_width="match_parent"
        android:layout_height="wrap_content" />

    <TextView
        android:id="@+id/location"
        style="@style/WatchText.Row"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:drawableStart="@drawable/ic_location" />

    <Button
        android:id="@+id/open_button"
        style="@style/PrimaryButton"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginTop="12dp"
        android:text="@string/open_on_phone" />
</LinearLayout>
