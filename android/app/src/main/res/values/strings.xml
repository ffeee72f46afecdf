<resources>
    <string name="app_name">Joulebook</string>
</resources>
