<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Joulebook</string>
    <!-- The BCP 47 tag of this translation. It selects the voice and the wording of ages. -->
    <string name="language_tag">en</string>
    <string name="reading_updated">Updated %1$s</string>
    <string name="reading_last_seen">Last seen %1$s</string>
    <string name="reading_just_now">just now</string>
</resources>
