<resources>
    <string name="service_starting">Wird gestartet…</string>
</resources>
