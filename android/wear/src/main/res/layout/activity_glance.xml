<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/scroll_view"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fillViewport="true"
    android:focusable="true"
    android:focusableInTouchMode="true">

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content">

        <TextView
            android:id="@+id/empty_state"
            style="@style/WatchText"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_gravity="center"
            android:drawableTop="@drawable/ic_bolt"
            android:drawablePadding="8dp"
            android:padding="28dp"
            android:text="@string/empty_glance" />

        <include
            android:id="@+id/glance_content"
            layout="@layout/glance_content" />
    </FrameLayout>
</ScrollView>
