const { resolve } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [resolve(__dirname, '../..')];
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
