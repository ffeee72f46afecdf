<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group>
        <!-- Cuts a gap around the bolt, since a themed icon has only one colour. -->
        <clip-path android:pathData="M0,0H108V108H0zM64.1,17.3L38.5,60.0L49.6,60.0L44.0,90.9L69.5,47.0L58.4,47.0z" />
        <path
            android:fillColor="@android:color/white"
            android:pathData="M30,40c8,-3 15,-2.5 22,2v32c-7,-4.5 -14,-5 -22,-2zM78,40c-8,-3 -15,-2.5 -22,2v32c7,-4.5 14,-5 22,-2z" />
    </group>
    <path
        android:fillColor="@android:color/white"
        android:pathData="M60,28L42,58h10l-4,22l18,-31H56z" />
</vector>
