<resources>
    <color name="accent">#93C5FD</color>
    <color name="background">#0B1220</color>
</resources>
