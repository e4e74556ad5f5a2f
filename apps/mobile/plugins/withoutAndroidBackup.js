const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, allowBackup="false" stops cloud backups but not every device-to-device transfer. */
module.exports = function withoutAndroidBackup(config) {
  const configWithManifest = withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': `@xml/${RESOURCE_NAME}`,
    });
    return mod;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (mod) => {
      const exclusions = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
        },
      });
      return mod;
    },
  ]);
};
