const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The address is inlined by a cached transform, so a build would otherwise keep the previous one.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

// React Native's default module transform emits 0.2 MB less bytecode than Expo's, which adds a
// getter function for each export.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
