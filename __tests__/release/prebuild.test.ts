import { permissionsIn, readText, ROOT, runExpo } from './support';

beforeAll(() => {
  runExpo(['prebuild', '--no-install', '--clean'], {
    EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: 'ios-map-key',
    EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: 'android-map-key',
  });
});

describe('Android', () => {
  const manifest = () => readText(ROOT, 'android/app/src/main/AndroidManifest.xml');

  test.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    // The task manager schedules a persisted job at the first fix, and crashes without this.
    'RECEIVE_BOOT_COMPLETED',
    'BLUETOOTH_SCAN',
    'BLUETOOTH_CONNECT',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'health.WRITE_EXERCISE',
    'health.WRITE_EXERCISE_ROUTE',
    'health.WRITE_HEART_RATE',
    'health.WRITE_POWER',
    'health.WRITE_DISTANCE',
    'health.WRITE_ACTIVE_CALORIES_BURNED',
  ])('declares %s for every Android version', (name) => {
    expect(permissionsIn(manifest())[name]).not.toMatch('maxSdkVersion');
  });

  test('asks for no background location, microphone, storage or health reading', () => {
    const unwanted = /BACKGROUND_LOCATION|RECORD_AUDIO|STORAGE|ALERT_WINDOW|health\.READ/;
    expect(Object.keys(permissionsIn(manifest())).filter((name) => unwanted.test(name))).toEqual([]);
  });

  test('carries the map key, what Health Connect needs, and no cloud backup', () => {
    expect(manifest()).toContain(
      'android:name="com.google.android.geo.API_KEY" android:value="android-map-key"',
    );
    expect(manifest()).toContain('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
    expect(readText(ROOT, 'android/app/src/main/java/app/cobblewatt/MainActivity.kt')).toContain(
      'cobblewatt://privacy',
    );
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(readText(ROOT, 'android/gradle.properties')).toContain('android.minSdkVersion=26');
  });
});

describe('iOS', () => {
  const plist = () => readText(ROOT, 'ios/Cobblewatt/Info.plist');

  test.each(['location', 'bluetooth-central', 'audio'])('runs in the background for %s', (mode) => {
    expect(plist().match(/UIBackgroundModes<\/key>(.*?)<\/array>/s)[1]).toContain(`<string>${mode}</string>`);
  });

  test.each(['BluetoothAlways', 'LocationWhenInUse', 'Motion', 'HealthShare', 'HealthUpdate'])(
    'says why it wants %s',
    (subject) => {
      expect(plist()).toMatch(new RegExp(`NS${subject}UsageDescription</key>\\s*<string>Cobblewatt `));
    },
  );

  test('has HealthKit and Google’s map, and no microphone', () => {
    expect(readText(ROOT, 'ios/Cobblewatt/Cobblewatt.entitlements')).toContain(
      'com.apple.developer.healthkit',
    );
    expect(readText(ROOT, 'ios/Podfile')).toContain('react-native-maps/Google');
    expect(readText(ROOT, 'ios/Cobblewatt/AppDelegate.swift')).toContain('ios-map-key');
    expect(plist()).not.toContain('NSMicrophoneUsageDescription');
  });
});
