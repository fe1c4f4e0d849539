<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/yellow</item>
        <item name="android:colorBackground">@color/room</item>
        <item name="android:windowBackground">@color/room</item>
        <!-- Text fields draw their own border, and AppCompat's underline drawable can crash a TextInput. -->
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/room</item>
        <item name="android:navigationBarColor">@color/room</item>
    </style>
</resources>
