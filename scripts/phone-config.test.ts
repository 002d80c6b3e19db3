import { createRequire } from "node:module";
import { expect, test, vi } from "vitest";
import { MOBILE, tool } from "./lib/workspace";

vi.setConfig({ testTimeout: 120_000 });

async function resolved(settings = {}) {
  const env = { EXPO_PUBLIC_API_URL: "https://pelada.example.com", ...settings };
  const { stdout } = await tool({ cwd: MOBILE, env })`expo config --type introspect --json`;
  const { _internal, ...config } = JSON.parse(stdout);
  return { ...config, ..._internal.modResults };
}

const usual = resolved();

// Expo's plugins add permissions of their own, and an upgrade can add more.
test("the phone apps declare only what they use, in our own words", async () => {
  const { locales, ios, android } = await usual;

  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(texts)).toEqual(locales["pt-BR"].ios);
  expect(ios.entitlements).not.toHaveProperty("aps-environment");
  expect(ios.infoPlist.UIBackgroundModes.toSorted()).toEqual(["fetch", "processing"]);

  const asked = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(asked.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ]);
});

test("iOS has the scene life cycle, without which the iOS 27 SDK's build dies at launch", async () => {
  const { UISceneConfigurations } = (await usual).ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
  ]);
});

test("links open the iPhone app, unless a free Apple account must sign it", async () => {
  expect((await usual).ios.entitlements).toEqual({
    "com.apple.developer.associated-domains": ["applinks:pelada.example.com"],
  });
  expect((await resolved({ APPLE_FREE_ACCOUNT: "1" })).ios.entitlements).toEqual({});
});

test("an Android release gets a key of its own, once, after the template's debug key", async () => {
  expect((await usual).plugins).toContain("./plugins/release-key");
  const { mods } = createRequire(import.meta.url)(`${MOBILE}/plugins/release-key`)({});
  const prebuild = async (contents) =>
    (await mods.android.appBuildGradle({ modRequest: {}, modResults: { contents } })).modResults
      .contents;

  const gradle = await prebuild(
    "android { buildTypes { release { signingConfig signingConfigs.debug } } }",
  );
  expect(gradle.match(/signingConfigs\.\w+/g)).toEqual([
    "signingConfigs.debug",
    "signingConfigs.release",
  ]);
  expect(await prebuild(gradle)).toBe(gradle);
});

test("Android drops the link of an earlier start before Expo's template reads it", async () => {
  expect((await usual).plugins).toContain("./plugins/links-once");
  const { mods } = createRequire(import.meta.url)(`${MOBILE}/plugins/links-once`)({});
  const prebuild = async (contents) =>
    (await mods.android.mainActivity({ modRequest: {}, modResults: { contents } })).modResults
      .contents;
  const file = "package/android/app/src/main/java/com/helloworld/MainActivity.kt";
  const template = await tool`tar xzOf node_modules/expo/template.tgz ${file}`;

  const activity = await prebuild(template.stdout);
  expect(activity).toMatch(/savedInstanceState: Bundle.*intent\.data = null\s+super\.onCreate/s);
  expect(await prebuild(activity)).toBe(activity);
});
