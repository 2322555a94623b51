<resources>
    <string name="service_starting">Запуск…</string>
</resources>
