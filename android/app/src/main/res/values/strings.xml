<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="empty_glance">Open Joulebook to connect your car.</string>
    <string name="widget_label">Battery</string>
    <string name="widget_description">Your car’s battery, range and charging at a glance.</string>
    <string name="charging_channel_name">Charging progress</string>
    <string name="charging_channel_description">Battery level and time to full while your car charges.</string>
    <string name="shortcut_label">Battery level</string>
    <string name="shortcut_stale_answer">%1$s Last seen %2$s.</string>
    <string name="shortcut_open">Open Joulebook</string>
    <string name="shortcut_close">Close</string>
    <string-array name="shortcut_phrases">
        <item>battery level</item>
        <item>battery</item>
        <item>range</item>
    </string-array>
</resources>
