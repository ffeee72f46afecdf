<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="empty_glance">Öffne Joulebook auf deinem Smartphone und lass es in der Nähe.</string>
    <string name="open_on_phone">Am Smartphone öffnen</string>
    <string name="open_succeeded">Weiter auf deinem Smartphone</string>
    <string name="open_failed">Geh näher an dein Smartphone und versuch es erneut</string>
</resources>
