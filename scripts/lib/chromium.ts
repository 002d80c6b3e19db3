import which from "which";

const USUAL_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

function find(usual: string[]): string | undefined {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : usual;
  return names.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
}

const findChromium = () => find(USUAL_NAMES);

/** The headless shell is the same engine with no browser around it, for a quarter less CPU. */
export const findTestChromium = () => find(["chromium-headless-shell", ...USUAL_NAMES]);

const UNWANTED_FEATURES = [
  // Every new context would start pages for an address bar that nobody sees, at a second of CPU.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "PreloadTopChromeWebUI",
  "SpareRendererForSitePerProcess",
  // Playwright's own list, which this one replaces.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SuppressFullscreenFromUnfocusedView",
  "ThirdPartyStoragePartitioning",
];

/** For Playwright's `launch`. The flags keep Chromium from calling home during a run. */
export const CHROMIUM = {
  executablePath: findChromium(),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--no-first-run",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    `--disable-features=${UNWANTED_FEATURES.join()}`,
  ],
};

/** A test's page is gone in seconds, so optimizing and caching its code would never pay back. */
export const TEST_CHROMIUM = {
  executablePath: findTestChromium(),
  args: [
    ...CHROMIUM.args,
    "--js-flags=--no-turbofan --liftoff-only",
    "--v8-cache-options=none",
    "--enable-blink-features=CacheStorageCodeCacheHint",
  ],
};

/** For Playwright's `newContext`: a small phone in São Paulo. */
export const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  hasTouch: true,
  isMobile: true,
  locale: "pt-BR",
  timezoneId: "America/Sao_Paulo",
};
