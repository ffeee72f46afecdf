<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="PrimaryButton" parent="android:Widget.Material.Button.Borderless">
        <item name="android:background">@drawable/button_background</item>
        <item name="android:minHeight">48dp</item>
        <item name="android:paddingStart">16dp</item>
        <item name="android:paddingEnd">16dp</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textColor">@color/card</item>
    </style>
</resources>
