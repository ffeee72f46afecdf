<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android"
    android:innerRadiusRatio="2.5"
    android:shape="ring"
    android:thicknessRatio="10.5"
    android:useLevel="false">
    <solid android:color="@color/tint" />
</shape>
