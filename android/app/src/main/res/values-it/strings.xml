<resources>
    <string name="service_starting">Avvio…</string>
</resources>
