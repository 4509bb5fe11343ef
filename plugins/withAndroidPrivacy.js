const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');

const FILES = {
  // Release builds only: a debug build needs the network to reach Metro.
  'release/AndroidManifest.xml': `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`,
  // From Android 12, allowBackup="false" alone does not stop transfer to another device.
  'main/res/xml/no_data_extraction.xml': `<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`,
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAndroidPrivacy(config) {
  const withRules = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_data_extraction';
    return mod;
  });
  return withDangerousMod(withRules, [
    'android',
    (mod) => {
      for (const [name, xml] of Object.entries(FILES)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src', name);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, xml);
      }
      return mod;
    },
  ]);
};
