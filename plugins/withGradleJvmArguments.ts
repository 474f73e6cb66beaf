import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** Android Lint can exhaust the template's 512 MB of metaspace in a release build. */
const withGradleJvmArguments: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "org.gradle.jvmargs",
      "-Xmx4g -XX:MaxMetaspaceSize=2g",
    );
    return modConfig;
  });

export default withGradleJvmArguments;
