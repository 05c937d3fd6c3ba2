const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../../apps/mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
// The browser build of expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
