<resources>
    <string name="app_name">Tillside</string>
</resources>
