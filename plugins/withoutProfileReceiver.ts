import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const RECEIVER_NAME = "androidx.profileinstaller.ProfileInstallReceiver";

/** Removes the exported receiver that AndroidX adds for benchmarking tools. */
const withoutProfileReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $["android:name"] !== RECEIVER_NAME),
      { $: { "android:name": RECEIVER_NAME, "tools:node": "remove" } },
    ];
    return modConfig;
  });

export default withoutProfileReceiver;
