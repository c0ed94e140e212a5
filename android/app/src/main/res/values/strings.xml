<resources>
    <string name="app_name" translatable="false">Jornada</string>
</resources>
