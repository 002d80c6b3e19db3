import which from "which";

const first = (names: string[]) =>
  names.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);

export const findFirefox = () =>
  first(
    process.env.FIREFOX_PATH
      ? [process.env.FIREFOX_PATH]
      : ["firefox-esr", "firefox", "/Applications/Firefox.app/Contents/MacOS/firefox"],
  );

/** WebKitGTK, the one build of Safari's engine that can be driven without a Mac's own Safari. */
export const WEBKIT_RUNS_HERE = process.platform === "linux";

export const hasWebKit = () => ["WebKitWebDriver", "Xvfb"].every((name) => first([name]));
