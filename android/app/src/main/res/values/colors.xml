<resources>
    <color name="accent">#1D4ED8</color>
    <color name="background">#F8FAFC</color>
    <color name="logo_background">#003470</color>
</resources>
