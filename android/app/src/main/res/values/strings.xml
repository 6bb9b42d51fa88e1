<resources>
    <string name="app_name">Huefold</string>
</resources>
