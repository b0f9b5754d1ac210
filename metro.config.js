const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so launch pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The flag is compiled into the code: a release must never reuse a preview's cached modules.
config.cacheVersion = `test-store-${process.env.EXPO_PUBLIC_TEST_STORE ?? '0'}`;

module.exports = config;
