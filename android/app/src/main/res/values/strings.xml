<resources>
    <string name="app_name" translatable="false">Klaxa</string>
    <!-- Shown only until the JS runtime has started and supplies translated text. -->
    <string name="service_starting">Starting…</string>
</resources>
