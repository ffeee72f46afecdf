<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="empty_glance">Öffne Joulebook, um dein Auto zu verbinden.</string>
    <string name="widget_label">Akku</string>
    <string name="widget_description">Akku, Reichweite und Ladestatus deines Autos auf einen Blick.</string>
    <string name="charging_channel_name">Ladefortschritt</string>
    <string name="charging_channel_description">Akkustand und Restzeit, während dein Auto lädt.</string>
    <string name="shortcut_label">Akkustand</string>
    <string name="shortcut_stale_answer">%1$s Zuletzt gesehen %2$s.</string>
    <string name="shortcut_open">Joulebook öffnen</string>
    <string name="shortcut_close">Schließen</string>
    <string-array name="shortcut_phrases">
        <item>Akkustand</item>
        <item>Akku</item>
        <item>Reichweite</item>
    </string-array>
</resources>
