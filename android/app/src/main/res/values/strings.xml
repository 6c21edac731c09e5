<resources>
    <string name="app_name">Porelight</string>
</resources>
