<resources>
    <string name="app_name">Sketchtally</string>
</resources>
