<resources>
    <string name="app_name">Bullfloat</string>
</resources>
