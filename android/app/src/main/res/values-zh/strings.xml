<resources>
    <string name="service_starting">正在启动…</string>
</resources>
