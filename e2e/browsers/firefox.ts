import { launch } from "puppeteer-core";
import { findFirefox } from "../../scripts/lib/other-browsers";
import type { Driver } from "./tab";

/** Puppeteer's profile already turns off updates, telemetry and the like. These are the rest. */
const NO_CALLS_HOME = {
  "network.captive-portal-service.enabled": false,
  "network.connectivity-service.enabled": false,
  "network.dns.disablePrefetch": true,
  "network.trr.mode": 5,
  "dom.push.connection.enabled": false,
  "browser.region.network.url": "",
  "media.gmp-manager.updateEnabled": false,
};

export async function startFirefox({ privately }: { privately: boolean }): Promise<Driver> {
  const browser = await launch({
    browser: "firefox",
    executablePath: findFirefox(),
    timeout: 60_000,
    defaultViewport: { width: 360, height: 640 },
    extraPrefsFirefox: {
      ...NO_CALLS_HOME,
      "intl.accept_languages": "pt-BR",
      "browser.privatebrowsing.autostart": privately,
    },
  });
  const page = (await browser.pages())[0] ?? (await browser.newPage());
  return {
    goto: (url) => page.goto(url),
    reload: () => page.reload(),
    evaluate: (expression) => page.evaluate(expression),
    click: (x, y) => page.mouse.click(x, y),
    type: (text) => page.keyboard.type(text),
    close: () => browser.close(),
  };
}
