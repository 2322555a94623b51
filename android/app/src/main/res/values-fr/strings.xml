<resources>
    <string name="service_starting">Démarrage…</string>
</resources>
