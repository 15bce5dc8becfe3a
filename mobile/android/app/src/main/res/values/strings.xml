<resources>
    <string name="app_name">Lookbook</string>
</resources>
