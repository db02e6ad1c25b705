const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

// Excluding `root` does not cover the domains inside it, so each one is listed.
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Excludes all app data from cloud backup and device-to-device transfer. Since Android 12, `allowBackup: false` does
 * not stop the latter.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withRulesReference(withRulesResource(config));

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withRulesResource(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(resourceDirectory, { recursive: true });
      await writeFile(path.join(resourceDirectory, `${RESOURCE_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withRulesReference(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}
