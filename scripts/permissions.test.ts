import { expect, test } from "vitest";
import { MOBILE, tool } from "./lib/workspace";

// Expo's plugins add permissions of their own, and an upgrade can add more.
test("the phone apps declare only what they use, in our own words", async () => {
  const { stdout } = await tool({ cwd: MOBILE })`expo config --type introspect --json`;
  const { locales, _internal } = JSON.parse(stdout);
  const { ios, android } = _internal.modResults;

  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(texts)).toEqual(locales["pt-BR"].ios);
  expect(ios.entitlements).not.toHaveProperty("aps-environment");

  const asked = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(asked.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "VIBRATE",
  ]);
}, 120_000);
