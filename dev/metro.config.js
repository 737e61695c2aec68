const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SOURCE_DIRECTORIES = ['src', 'test', 'assets', 'contract', 'node_modules'];

const config = getDefaultConfig(__dirname);
config.watchFolders = SOURCE_DIRECTORIES.map((name) => path.join(__dirname, '..', name));
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
