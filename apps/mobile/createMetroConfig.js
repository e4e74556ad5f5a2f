const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite loads SQLite as WebAssembly on the web.
  config.resolver.assetExts.push('wasm');
  // EXPO_PUBLIC_ values are inlined into cached modules, so a changed value needs another cache key.
  config.cacheVersion += Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort()
    .join();
  return config;
};
