<resources>
    <string name="app_name">Swoop</string>
</resources>
