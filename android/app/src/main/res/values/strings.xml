<resources>
    <string name="app_name">Scrapline</string>
</resources>
