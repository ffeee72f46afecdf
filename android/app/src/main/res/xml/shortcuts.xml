<?xml version="1.0" encoding="utf-8"?>
<!-- Intents use links, because android:targetPackage would repeat the application id. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:app="http://schemas.android.com/apk/res-auto">

    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent android:action="android.intent.action.VIEW">
            <url-template android:value="joulebook://battery-level{?feature}" />
            <parameter
                android:name="feature"
                android:key="feature"
                android:required="true"
                app:shortcutMatchRequired="true" />
        </intent>
        <!-- The required fallback, for a request that matches no shortcut. -->
        <intent android:action="android.intent.action.VIEW">
            <url-template android:value="joulebook://open" />
        </intent>
    </capability>

    <shortcut
        android:icon="@drawable/ic_shortcut_battery"
        android:shortcutId="battery_level"
        android:shortcutShortLabel="@string/shortcut_label">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="joulebook://battery-level" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@array/shortcut_phrases" />
        </capability-binding>
    </shortcut>
</shortcuts>
