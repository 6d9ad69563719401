const withTv = require('@react-native-tvos/config-tv').default;
const { withAndroidManifest } = require('expo/config-plugins');

// Google Play infers some of these from our permissions, and hides the app from a TV that lacks one.
const OPTIONAL_HARDWARE = [
  'location',
  'location.gps',
  'location.network',
  'sensor.barometer',
  'bluetooth',
  'bluetooth_le',
  'wifi',
  'screen.portrait',
].map((name) => `android.hardware.${name}`);

function markHardwareOptional(manifest) {
  const others = (manifest['uses-feature'] ?? []).filter(
    ({ $ }) => !OPTIONAL_HARDWARE.includes($['android:name']),
  );
  const optional = OPTIONAL_HARDWARE.map((name) => ({
    $: { 'android:name': name, 'android:required': 'false' },
  }));
  return { ...manifest, 'uses-feature': [...others, ...optional] };
}

/** Makes the Android project a TV app: a launcher entry, a banner, and no hardware that a TV lacks. */
const withTelevision = (config) =>
  withAndroidManifest(
    withTv(config, {
      isTV: true,
      androidTVRequired: true,
      androidTVBanner: require.resolve('../assets/images/tv-banner.png'),
    }),
    (mod) => {
      mod.modResults.manifest = markHardwareOptional(mod.modResults.manifest);
      return mod;
    },
  );

module.exports = Object.assign(withTelevision, { markHardwareOptional });
