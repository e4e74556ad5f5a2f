const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite loads SQLite as WebAssembly on the web.
  config.resolver.assetExts.push('wasm');
  return config;
};
