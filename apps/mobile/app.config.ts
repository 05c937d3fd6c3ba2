import type { ConfigContext, ExpoConfig } from 'expo/config';

import { readReleaseSettings } from './src/releaseSettings.ts';

/** Adds the vendor accounts of a release build to app.json, which the development build shares. */
export default function createReleaseConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // Fails the build, instead of the installed app, on a missing or unsafe setting.
  readReleaseSettings();
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  if (!androidGoogleMapsApiKey) {
    throw new Error('GOOGLE_MAPS_ANDROID_API_KEY is required: without it a map crashes the app.');
  }
  const firebaseDirectory = process.env.FIREBASE_CONFIG_DIRECTORY ?? '.';
  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: `${firebaseDirectory}/GoogleService-Info.plist` },
    android: { ...config.android, googleServicesFile: `${firebaseDirectory}/google-services.json` },
    plugins: [
      ...(config.plugins ?? []),
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
      '@react-native-google-signin/google-signin',
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
      ['react-native-maps', { androidGoogleMapsApiKey }],
    ],
  };
}
