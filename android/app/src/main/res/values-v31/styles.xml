<resources>
    <!-- From Android 12 the system draws the launch screen around the launcher icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/brand_background</item>
    </style>
</resources>
