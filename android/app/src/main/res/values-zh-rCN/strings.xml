<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="empty_glance">打开 Joulebook 以连接车辆。</string>
    <string name="widget_label">电量</string>
    <string name="widget_description">车辆电量、续航和充电状态一目了然。</string>
    <string name="charging_channel_name">充电进度</string>
    <string name="charging_channel_description">充电时显示电量和剩余时间。</string>
    <string name="shortcut_label">电池电量</string>
    <string name="shortcut_stale_answer">%1$s上次读取于%2$s。</string>
    <string name="shortcut_open">打开 Joulebook</string>
    <string name="shortcut_close">关闭</string>
    <string-array name="shortcut_phrases">
        <item>电池电量</item>
        <item>电量</item>
        <item>续航</item>
    </string-array>
</resources>
