<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="empty_glance">请在手机上打开 Joulebook，并将手机放在附近。</string>
    <string name="open_on_phone">在手机上打开</string>
    <string name="open_succeeded">请在手机上继续</string>
    <string name="open_failed">请靠近手机后重试</string>
</resources>
