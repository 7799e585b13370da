// These packages ship only as ES modules or as source, so Jest has to compile them.
const UNCOMPILED = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "@react-navigation",
  "standard-navigation",
  "@?expo.*",
  "@exodus",
  "polylabel",
  "tinyqueue",
  "rbush",
  "quickselect",
  "p-map",
  "flatqueue",
  "flatbush",
];

const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED.join("|")})/)`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  modulePathIgnorePatterns: ["<rootDir>/.cache/", "<rootDir>/dist/"],
};

const phone = platform => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: "react-native-worklets/jest/resolver.js",
  testMatch: ["<rootDir>/__tests__/mobile/**/*.test.js"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/fakeDevice.js"],
  moduleNameMapper: {
    "/assets/campus/index\\.js$": "<rootDir>/__tests__/support/device/shipped.js",
  },
});

export default {
  testTimeout: 120000,
  projects: [
    {
      ...shared,
      displayName: "node",
      testMatch: ["<rootDir>/__tests__/**/*.test.js"],
      testPathIgnorePatterns: ["<rootDir>/__tests__/mobile/"],
    },
    phone("ios"),
    phone("android"),
  ],
};
