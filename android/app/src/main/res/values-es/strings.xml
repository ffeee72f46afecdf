<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="empty_glance">Abre Joulebook para conectar tu coche.</string>
    <string name="widget_label">Batería</string>
    <string name="widget_description">La batería, la autonomía y la carga de tu coche de un vistazo.</string>
    <string name="charging_channel_name">Progreso de la carga</string>
    <string name="charging_channel_description">Nivel de batería y tiempo restante mientras se carga tu coche.</string>
    <string name="shortcut_label">Nivel de batería</string>
    <string name="shortcut_stale_answer">%1$s Última lectura %2$s.</string>
    <string name="shortcut_open">Abrir Joulebook</string>
    <string name="shortcut_close">Cerrar</string>
    <string-array name="shortcut_phrases">
        <item>nivel de batería</item>
        <item>batería</item>
        <item>autonomía</item>
    </string-array>
</resources>
