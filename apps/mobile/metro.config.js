const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = async () => ({
  // React Native's own defaults. A module is evaluated on its first use instead of at start, and
  // Babel's import transform emits less bytecode than Expo's.
  transform: { inlineRequires: true, experimentalImportSupport: false },
});

module.exports = config;
