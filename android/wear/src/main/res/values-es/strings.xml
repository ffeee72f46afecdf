<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="empty_glance">Abre Joulebook en tu teléfono y mantenlo cerca.</string>
    <string name="open_on_phone">Abrir en el teléfono</string>
    <string name="open_succeeded">Continúa en tu teléfono</string>
    <string name="open_failed">Acércate al teléfono y vuelve a intentarlo</string>
</resources>
