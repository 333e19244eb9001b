<resources>
    <color name="page">#ECFEFF</color>
    <color name="accent">#0E7490</color>
</resources>
