const ESM_PACKAGE_PREFIXES = [
  "@?react-native",
  "@?expo",
  "@shopify/flash-list",
  "standard-navigation",
  "d3-",
];

function createProject(displayName, preset, options) {
  return {
    displayName,
    preset,
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup-tests.ts"],
    ...options,
  };
}

function createPlatformProject(platform) {
  return createProject(platform, `jest-expo/${platform}`, {
    testMatch: ["<rootDir>/test/**/*.test.tsx", "<rootDir>/src/services/**/*.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/test/support/setup-tests.ts",
      "<rootDir>/test/support/setup-native-views.ts",
    ],
  });
}

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject("rules", "jest-expo/ios", {
      testMatch: ["<rootDir>/{src,test}/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/services/"],
    }),
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
