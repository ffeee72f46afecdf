<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#080D1F</color>
    <color name="card">#131B36</color>
    <color name="tint">#1F2B55</color>
    <color name="text">#EDF1FF</color>
    <color name="muted">#9CA8D0</color>
    <color name="primary">#9DB4FF</color>
    <color name="charging">#9BE84A</color>
    <color name="warning">#FFC857</color>
</resources>
