<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="empty_glance">Ouvrez Joulebook sur votre téléphone et gardez-le à proximité.</string>
    <string name="open_on_phone">Ouvrir sur le téléphone</string>
    <string name="open_succeeded">Continuez sur votre téléphone</string>
    <string name="open_failed">Rapprochez-vous du téléphone et réessayez</string>
</resources>
