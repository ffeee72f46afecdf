<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="language_tag">es</string>
    <string name="reading_updated">Actualizado: %1$s</string>
    <string name="reading_last_seen">Última lectura: %1$s</string>
    <string name="reading_just_now">ahora mismo</string>
</resources>
