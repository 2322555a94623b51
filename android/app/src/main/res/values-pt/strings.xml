<resources>
    <string name="service_starting">A iniciar…</string>
</resources>
