<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="empty_glance">Open Joulebook on your phone and keep it nearby.</string>
    <string name="open_on_phone">Open on phone</string>
    <string name="open_succeeded">Continue on your phone</string>
    <string name="open_failed">Move closer to your phone and try again</string>
</resources>
