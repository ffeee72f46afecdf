<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="empty_glance">Ouvrez Joulebook pour connecter votre voiture.</string>
    <string name="widget_label">Batterie</string>
    <string name="widget_description">Batterie, autonomie et recharge de votre voiture en un coup d’œil.</string>
    <string name="charging_channel_name">Progression de la recharge</string>
    <string name="charging_channel_description">Niveau de batterie et temps restant pendant la recharge.</string>
    <string name="shortcut_label">Niveau de batterie</string>
    <string name="shortcut_stale_answer">%1$s Dernier relevé %2$s.</string>
    <string name="shortcut_open">Ouvrir Joulebook</string>
    <string name="shortcut_close">Fermer</string>
    <string-array name="shortcut_phrases">
        <item>niveau de batterie</item>
        <item>batterie</item>
        <item>autonomie</item>
    </string-array>
</resources>
