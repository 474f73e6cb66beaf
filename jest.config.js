const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "reanimated-color-picker",
  "standard-navigation",
  "p-limit",
  "yocto-queue",
];

// Metro bundles these from source. The worklets of their CommonJS builds capture whole modules.
const WORKLET_PACKAGES = [
  "@gorhom/bottom-sheet",
  "@gorhom/portal",
  "react-native-draggable-flatlist",
  "reanimated-color-picker",
];

function getSourceEntry(packageName) {
  return `<rootDir>/node_modules/${packageName}/${require(`${packageName}/package.json`)["react-native"]}`;
}

module.exports = {
  preset: "jest-expo/android",
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  moduleNameMapper: Object.fromEntries(
    WORKLET_PACKAGES.map((name) => [`^${name}$`, getSourceEntry(name)]),
  ),
  testMatch: ["**/*.test.ts?(x)"],
  modulePathIgnorePatterns: ["<rootDir>/build/", "<rootDir>/android/"],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  // The first render of a suite includes the cold Babel transform of React Native.
  testTimeout: 120_000,
};
