<resources>
    <string name="app_name" translatable="false">Hallvote</string>
</resources>
