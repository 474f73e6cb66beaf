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

module.exports = {
  preset: "jest-expo/android",
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  testMatch: ["**/*.test.ts?(x)"],
  modulePathIgnorePatterns: ["<rootDir>/build/", "<rootDir>/android/"],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  // The first render of a suite includes the cold Babel transform of React Native.
  testTimeout: 120_000,
};
