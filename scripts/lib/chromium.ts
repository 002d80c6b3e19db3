import which from "which";

const USUAL_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

export function findChromium(): string | undefined {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  return names.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
}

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
