const { readdirSync } = require('node:fs');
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

// In the web build, what a library imports runs only once it is used. What the app imports runs at
// once, as some of its modules register what sign-out must wipe. Those of the device register nothing.
const source = path.join(__dirname, 'src');
const eagerFiles = readdirSync(source, { recursive: true })
  .filter((file) => !file.startsWith(path.join('platform', 'device')))
  .map((file) => [path.join(source, file), true]);
config.transformer.getTransformOptions = async (_entries, { platform, dev }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === 'web' && !dev && { blockList: Object.fromEntries(eagerFiles) },
  },
});

module.exports = config;
