<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:targetCellWidth="2"
    android:targetCellHeight="2"



    android:resizeMode="horizontal|vertical"

    android:description="@string/widget_nextup_description"

    android:initialLayout="@layout/rn_widget"




    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen">
</appwidget-provider>
