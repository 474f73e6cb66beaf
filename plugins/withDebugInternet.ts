import { AndroidConfig, type ConfigPlugin, withDangerousMod } from "expo/config-plugins";
import path from "node:path";

const INTERNET = "android.permission.INTERNET";
const DEBUG_SOURCE_SETS = ["debug", "debugOptimized"];

async function addInternetPermission(manifestPath: string): Promise<void> {
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const { manifest } = androidManifest;
  AndroidConfig.Permissions.removePermissions(androidManifest, [INTERNET]);
  manifest["uses-permission"] = [
    ...(manifest["uses-permission"] ?? []),
    // "replace" discards the main manifest's element, which carries tools:node="remove".
    { $: { "android:name": INTERNET, "tools:node": "replace" } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, androidManifest);
}

/** Lets debug builds reach Metro, although `android.blockedPermissions` removes INTERNET. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const sourceRoot = path.join(modConfig.modRequest.platformProjectRoot, "app/src");
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await addInternetPermission(path.join(sourceRoot, sourceSet, "AndroidManifest.xml"));
      }
      return modConfig;
    },
  ]);

export default withDebugInternet;
