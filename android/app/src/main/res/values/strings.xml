<resources>
    <string name="app_name">Full Nine</string>
</resources>
