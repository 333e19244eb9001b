<resources>
    <string name="app_name" translatable="false">Ballet Leg Angle</string>
</resources>
