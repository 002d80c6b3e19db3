const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

// Published as untranspiled or ES-module source.
const SOURCE_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@sentry",
  "@shopify",
  "nativewind",
  "uuid",
];

function project(name, { watchPlugins: _rootOnly, ...preset }) {
  return {
    ...preset,
    displayName: name,
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": ["<rootDir>/jest.transform.js", { platform: name }],
    },
    testMatch: ["<rootDir>/**/*.test.ts?(x)"],
    modulePathIgnorePatterns: ["<rootDir>/dist"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/testing/stylesheet.ts",
      "^@/(.*)$": "<rootDir>/$1",
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${SOURCE_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
  };
}

module.exports = {
  projects: [project("ios", getIOSPreset()), project("android", getAndroidPreset())],
  // A file's first render also transpiles the parts of React Native that it touches.
  testTimeout: 180_000,
};
