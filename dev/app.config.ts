import type { ExpoConfig } from 'expo/config';
import { expo as product } from '../app.json';

export default {
  name: product.name,
  slug: product.slug,
  scheme: product.scheme,
  version: product.version,
  userInterfaceStyle: 'dark',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  // This workspace lists no dependencies of its own, and Expo would take that for the app's list.
  experiments: { autolinkingModuleResolution: false },
} satisfies ExpoConfig;
