<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#0C2A86</color>
    <color name="brand_bolt">#9BE84A</color>

    <color name="background">#F3F6FD</color>
    <color name="card">#FFFFFF</color>
    <color name="tint">#E1E9FF</color>
    <color name="text">#0B1533</color>
    <color name="muted">#55618A</color>
    <color name="primary">#1B3FB0</color>
    <color name="charging">#2A7410</color>
    <color name="warning">#8A5A00</color>
</resources>
