<resources>
    <color name="accent">#6AA5FF</color>
    <color name="background">#0A0F1A</color>
</resources>
