<resources>
    <string name="app_name">一步一算</string>
</resources>
