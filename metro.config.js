const { createHash } = require('node:crypto');

const { getDefaultConfig } = require('expo/metro-config');

// On Android, Expo's own fetch takes a reply cut off mid-body as complete. This is set here because
// every build loads this file, whereas `.env` is not committed.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const config = getDefaultConfig(__dirname);

// Settings are inlined in the bundle, so a build must never reuse one cached for another server.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = createHash('sha256').update(JSON.stringify(settings.sort())).digest('hex');

// As in bare React Native: a module runs when it is first used, and an export is a plain property
// rather than a getter. The launch is quicker and the bundle smaller.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
