<resources>
    <string name="app_name">Foyer</string>
</resources>
