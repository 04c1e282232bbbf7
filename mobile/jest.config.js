// These packages publish untranspiled or ES module code.
const TRANSFORMED_PACKAGE_PREFIXES = [
  "@expo",
  "@react-native",
  "@react-navigation",
  "@shopify",
  "expo",
  "numfmt",
  "p-timeout",
  "react-native",
  "standard-navigation",
  "write-excel-file",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    testEnvironment: "<rootDir>/app/testing/jestEnvironment.js",
    setupFiles: [
      "react-native-gesture-handler/jestSetup.js",
      "@shopify/react-native-skia/jestSetup.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/app/testing/jestSetup.js"],
    moduleNameMapper: {
      // The precompiled copy lacks worklet markers and logs false errors.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // With a cold cache, the first render of a file also transpiles React Native's lazy modules.
  testTimeout: 120_000,
};
