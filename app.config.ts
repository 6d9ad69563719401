import type { ConfigContext } from 'expo/config';

/** Adds to app.json what depends on the build's environment. */
export default function configure({ config }: ConfigContext): ConfigContext['config'] {
  const mapKeys = {
    iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  };
  const television = ['1', 'true'].includes(process.env.EXPO_TV ?? '') ? ['./plugins/withTelevision'] : [];
  return { ...config, plugins: [...(config.plugins ?? []), ['react-native-maps', mapKeys], ...television] };
}
