const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite loads its browser engine as an asset.
config.resolver.assetExts.push('wasm');
// An export inlines this variable into modules that Metro caches.
config.cacheVersion += process.env.EXPO_PUBLIC_API_BASE_URL ?? '';

module.exports = config;
