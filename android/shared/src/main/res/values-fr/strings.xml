<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="language_tag">fr</string>
    <string name="reading_updated">Actualisé\u00A0: %1$s</string>
    <string name="reading_last_seen">Dernier relevé\u00A0: %1$s</string>
    <string name="reading_just_now">à l’instant</string>
</resources>
