<resources>
    <color name="accent">#1560E8</color>
    <color name="background">#F5F7FB</color>
    <color name="launcher_background">#1560E8</color>
</resources>
