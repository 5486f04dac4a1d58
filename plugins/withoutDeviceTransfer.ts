import { join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const resourceName = 'data_extraction_rules';
const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
const excludeEverything = { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) };
const rules = {
  'data-extraction-rules': { 'cloud-backup': excludeEverything, 'device-transfer': excludeEverything },
};

/** From Android 12, `allowBackup: false` no longer keeps the app's data out of a transfer to a new phone. */
const withoutDeviceTransfer: ConfigPlugin = (config) => {
  const withRulesNamed = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${resourceName}`;
    return mod;
  });

  return withDangerousMod(withRulesNamed, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      await XML.writeXMLAsync({ path: join(resources, 'xml', `${resourceName}.xml`), xml: rules });
      return mod;
    },
  ]);
};

export default withoutDeviceTransfer;
