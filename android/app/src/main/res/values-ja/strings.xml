<resources>
    <string name="service_starting">起動中…</string>
</resources>
