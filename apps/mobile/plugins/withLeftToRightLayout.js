const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Keeps Android from mirroring the English interface and its seek bars in right-to-left locales. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.$['android:supportsRtl'] = 'false';
    // The manifest merger fails if a library declares the other value.
    application.$['tools:replace'] = 'android:supportsRtl';
    return manifestConfig;
  });
};
