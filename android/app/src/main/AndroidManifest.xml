<manifest xmlns:android="http://schemas.android.com/apk/res/android">

  <uses-permission android:name="android.permission.RECORD_AUDIO" />

  <uses-feature
    android:name="android.software.midi"
    android:required="false" />

  <application
    android:name=".MainApplication"
    android:allowBackup="false"
    android:appCategory="audio"
    android:icon="@mipmap/ic_launcher"
    android:label="@string/app_name"
    android:theme="@style/AppTheme"
    android:usesCleartextTraffic="${usesCleartextTraffic}">

    <activity
      android:name=".MainActivity"
      android:configChanges="keyboard|keyboardHidden|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
      android:exported="true"
      android:launchMode="singleTask"
      android:theme="@style/LaunchTheme"
      android:windowSoftInputMode="adjustResize">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
    </activity>

    <service
      android:name=".midi.AppsPortService"
      android:exported="true"
      android:permission="android.permission.BIND_MIDI_DEVICE_SERVICE">
      <intent-filter>
        <action android:name="android.media.midi.MidiDeviceService" />
      </intent-filter>
      <meta-data
        android:name="android.media.midi.MidiDeviceService"
        android:resource="@xml/midi_device" />
    </service>
  </application>
</manifest>
