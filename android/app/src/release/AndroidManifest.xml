<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Nothing leaves the device, whichever library asks. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />

    <!-- The video player declares this for streaming, and carries on without it. -->
    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />

    <!-- The merger adds this for a library with no target SDK, as LiteRT's GPU library has been. -->
    <uses-permission android:name="android.permission.READ_PHONE_STATE" tools:node="remove" />
</manifest>
