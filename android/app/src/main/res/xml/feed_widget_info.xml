<!-- The hourly update replaces times of day with weekdays after midnight. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_description"
    android:initialLayout="@layout/feed_widget"
    android:minWidth="250dp"
    android:minHeight="150dp"
    android:previewLayout="@layout/feed_widget"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="2"
    android:updatePeriodMillis="3600000"
    android:widgetCategory="home_screen" />
