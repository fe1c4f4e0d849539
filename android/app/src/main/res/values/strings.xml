<resources>
    <string name="app_name">Chalktrail</string>
</resources>
