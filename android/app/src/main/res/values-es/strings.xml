<resources>
    <string name="service_starting">Iniciando…</string>
</resources>
