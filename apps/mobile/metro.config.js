const { getDefaultConfig } = require('expo/metro-config');

/** An inlined require is repeated at each use, so what a file uses many times is required once. */
const NON_INLINED_REQUIRES = [
  'react',
  'react/jsx-runtime',
  'react/jsx-dev-runtime',
  'react-native',
  'drizzle-orm',
  'drizzle-orm/sqlite-core',
  ...['components', 'database', 'theme'].flatMap((name) => [`../../${name}`, `../../../${name}`]),
];

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = async () => ({
  // React Native's own defaults. A module is evaluated on its first use instead of at start, and
  // Babel's import transform emits less bytecode than Expo's.
  transform: {
    inlineRequires: true,
    nonInlinedRequires: NON_INLINED_REQUIRES,
    experimentalImportSupport: false,
  },
});

module.exports = config;
