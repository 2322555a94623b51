<resources>
    <color name="alert">#C8161D</color>
    <color name="window_background">#FAFAFA</color>
</resources>
