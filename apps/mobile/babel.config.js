module.exports = {
  presets: ['babel-preset-expo'],
  // Sets `__esModule` by assignment, which is less bytecode in each of about 3,000 modules.
  assumptions: { enumerableModuleMeta: true },
};
