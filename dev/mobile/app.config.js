const { expo: appConfig } = require('../../apps/mobile/app.json');

// Android crashes on a map without a key, and draws a blank map with an invalid one.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY ?? 'invalid';

module.exports = {
  ...appConfig,
  name: 'Yaylov Dev',
  scheme: 'yaylov-dev',
  platforms: [...appConfig.platforms, 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: 'uz.yaylov.app.dev' },
  android: { ...appConfig.android, package: 'uz.yaylov.app.dev' },
  web: { output: 'single' },
  plugins: [...appConfig.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
  extra: { apiPort: process.env.API_PORT ?? '8000' },
};
