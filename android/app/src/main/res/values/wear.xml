<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Google Play services reads this array by name. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>joulebook_phone</item>
    </string-array>
</resources>
