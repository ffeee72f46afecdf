<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="language_tag">zh-CN</string>
    <string name="reading_updated">更新于 %1$s</string>
    <string name="reading_last_seen">上次读取：%1$s</string>
    <string name="reading_just_now">刚刚</string>
</resources>
