const path = require('node:path');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's configuration and public settings are compiled into modules, and Metro's cache does
// not know: without this a build would keep the values of the one before.
config.cacheVersion = JSON.stringify([
  getConfig(__dirname, { isPublicConfig: true }).exp,
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
]);

// Expo's own place is shared by all of a machine's users, and only the first of them may write there.
const [{ constructor: CacheStore }] = config.cacheStores;
config.cacheStores = [new CacheStore({ root: path.join(__dirname, '../.cache/metro') })];

// The PDF viewer's image decoders, character maps and standard fonts.
config.resolver.assetExts.push('wasm', 'bcmap', 'pfb');
config.resolver.resolveRequest = require('./metro-resolver');

config.transformer.minifierPath = require.resolve('./metro-minifier');
// A slow pass that shortens a few names, which the minifier does anyway.
config.transformer.unstable_disableNormalizePseudoGlobals = true;

module.exports = config;
