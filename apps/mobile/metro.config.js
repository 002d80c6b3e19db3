const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// Expo's defaults already follow the workspaces and the `@/` alias of tsconfig.json.
const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");
// These settings are inlined into cached transforms, so a changed one must miss the cache.
config.cacheVersion += JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort(),
);

module.exports = withNativeWind(config, {
  input: path.join(__dirname, "app/global.css"),
  configPath: path.join(__dirname, "tailwind.config.js"),
  // Phones would otherwise use 14, and every size would differ from the browser's.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
