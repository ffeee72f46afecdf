<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="language_tag">de</string>
    <string name="reading_updated">Stand: %1$s</string>
    <string name="reading_last_seen">Zuletzt: %1$s</string>
    <string name="reading_just_now">gerade eben</string>
</resources>
