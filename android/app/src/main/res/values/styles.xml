<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="WidgetText" parent="">
        <item name="android:drawablePadding">4dp</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/muted</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetText.Value">
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">18sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Label">
        <item name="android:fontFamily">sans-serif-medium</item>
    </style>

    <style name="WidgetText.Caption">
        <item name="android:textSize">11sp</item>
    </style>
</resources>
