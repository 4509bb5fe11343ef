const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Right-to-left layout would show −31 as 31−. iOS needs no setting: it follows the app's language, which is English.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLeftToRight(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application['android:supportsRtl'] = 'false';
    // Otherwise a library that declares it true fails the manifest merge.
    application['tools:replace'] = [application['tools:replace'], 'android:supportsRtl']
      .filter(Boolean)
      .join(',');
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    return mod;
  });
};
