<resources>
    <color name="accent">#7DB8F0</color>
    <color name="background">#0E1116</color>
</resources>
