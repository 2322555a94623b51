<resources>
    <string name="app_name">Klaxa</string>
</resources>
