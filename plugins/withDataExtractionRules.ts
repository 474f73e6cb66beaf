import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";
import path from "node:path";

const RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

async function writeRules(androidRoot: string): Promise<void> {
  const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
  await XML.writeXMLAsync({
    path: path.join(androidRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
    xml: { "data-extraction-rules": { "cloud-backup": exclusions, "device-transfer": exclusions } },
  });
}

/** Disables device-to-device transfer, which ignores `allowBackup` from Android 12. */
const withDataExtractionRules: ConfigPlugin = (config) => {
  const configWithRules = withDangerousMod(config, [
    "android",
    async (modConfig) => {
      await writeRules(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};

export default withDataExtractionRules;
