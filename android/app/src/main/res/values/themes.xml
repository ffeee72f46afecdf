<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Joulebook" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/brand</item>
        <!-- Inputs draw their own outline, and AppCompat's default drawable can crash TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/background</item>
    </style>

    <style name="Theme.Joulebook.Launch" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/Theme.Joulebook</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenBackground">@color/brand</item>
    </style>

    <style name="Theme.Joulebook.Dialog" parent="Theme.AppCompat.DayNight.Dialog.MinWidth">
        <item name="colorAccent">@color/primary</item>
        <item name="windowNoTitle">true</item>
        <item name="android:windowBackground">@drawable/card_background</item>
    </style>
</resources>
