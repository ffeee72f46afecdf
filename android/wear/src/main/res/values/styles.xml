<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Joulebook" parent="android:Theme.DeviceDefault">
        <item name="android:windowBackground">@android:color/black</item>
    </style>

    <style name="WatchText" parent="">
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:gravity">center</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">14sp</item>
    </style>

    <style name="WatchText.Row">
        <item name="android:layout_marginTop">4dp</item>
        <item name="android:background">@drawable/card_background</item>
        <item name="android:drawablePadding">8dp</item>
        <item name="android:drawableTint">@color/primary</item>
        <item name="android:gravity">start|center_vertical</item>
        <item name="android:padding">12dp</item>
    </style>
</resources>
