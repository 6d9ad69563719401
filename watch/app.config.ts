import type { ExpoConfig } from 'expo/config';
import { join } from 'node:path';
import { expo as product } from '../app.json';

const WEAR_OS_3 = 30;
const BLACK = '#000000';

// Prebuild reads icons from wherever it was started, so the paths are absolute.
const image = (name: string): string => join(__dirname, '../assets/images', name);

export default {
  name: product.name,
  slug: product.slug,
  version: product.version,
  platforms: ['android'],
  icon: image('icon.png'),
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  android: {
    // The Data Layer joins only apps that share a package name and a signing key.
    package: product.android.package,
    // Google Play wants codes that the phone app never uses.
    versionCode: 1_000_001,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: image('adaptive-icon.png'), backgroundColor: BLACK },
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED', 'android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: product.android.blockedPermissions,
  },
  plugins: [
    // First in the list, so that it runs last and finds the splash screen's theme.
    '../plugins/withWearOs',
    'expo-asset',
    'expo-font',
    'expo-sqlite',
    ['expo-splash-screen', { image: image('mark.png'), imageWidth: 96, backgroundColor: BLACK }],
    ['expo-build-properties', { android: { minSdkVersion: WEAR_OS_3 } }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-location', { isAndroidForegroundServiceEnabled: true }],
    'react-native-ble-plx',
  ],
} satisfies ExpoConfig;
