const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native(-community)?",
  "@react-navigation",
  "@shopify/flash-list",
  "@bugsnag",
  "@noble",
  "@?expo",
  "kdbush",
  "ky",
  "standard-navigation",
  "supercluster",
];

module.exports = {
  testTimeout: 120_000,
  // The default is one fewer than the cores, which runs the tests in band on two cores.
  maxWorkers: "100%",
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["app", "components", "dev", "lib", "styles", "utils"].map(
      (name) => `<rootDir>/${name}`,
    ),
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/teardown.ts", "<rootDir>/dev/testing/setup.ts"],
  })),
};
