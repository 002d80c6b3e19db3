/** @type {import("knip").KnipConfig} */
export default {
  // A type named in the signature of an export is part of that export.
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    ".": {
      entry: ["scripts/fixtures/shorten.ts", "bench/*.bench.ts"],
      // The root's scripts run these inside the workspaces that depend on them.
      // The packed server loads the first from here, and the checks run the second by its path.
      ignoreDependencies: ["fs-native-extensions", "@typescript/native"],
      ignoreBinaries: ["drizzle-kit", "jest"],
      playwright: { config: "e2e/playwright.config.ts" },
    },
    "packages/core": {},
    "apps/server": {
      entry: ["src/cli.ts", "src/testing/server-process-entry.ts"],
      ignoreBinaries: ["caddy"],
    },
    "apps/mobile": {
      // Metro picks a .web twin in place of the file that is imported, so nothing names it.
      entry: [
        "**/*.web.{ts,tsx}",
        "public/disk-probe.js",
        "testing/record-release.ts",
        "testing/{bundles,floor}/*",
      ],
    },
  },
};
