const { expo: appConfig } = require('../../apps/mobile/app.json');

module.exports = {
  ...appConfig,
  name: 'Yaylov Dev',
  scheme: 'yaylov-dev',
  platforms: [...appConfig.platforms, 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: 'uz.yaylov.app.dev' },
  android: { ...appConfig.android, package: 'uz.yaylov.app.dev' },
  web: { output: 'single' },
  plugins: [
    ...appConfig.plugins,
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
  ],
  extra: { apiPort: process.env.API_PORT ?? '8000' },
};
