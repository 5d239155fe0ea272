<resources>
    <string name="app_name">Swoop</string>
    <string name="widget_title">Top transfers</string>
    <string name="widget_description">The three biggest transfer stories right now.</string>
    <string name="widget_empty">No stories yet\nOpen Swoop to load the news</string>
</resources>
