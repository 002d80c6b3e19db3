import { once } from "node:events";
import { expect } from "@playwright/test";
import { execa } from "execa";
import getPort from "get-port";
import { Builder } from "selenium-webdriver";
import type { Driver } from "./tab";

/** WebKitGTK has no headless mode, so it gets a screen of its own, on the first free display. */
export async function startWebKit(): Promise<Driver> {
  const ending = new AbortController();
  const run = execa({ cancelSignal: ending.signal, reject: false, stderr: "ignore" });
  try {
    const screen = run`Xvfb -displayfd 1 -nolisten tcp -screen 0 800x900x24`;
    const [display] = (await once(screen.stdout, "data")) as [Buffer];
    const port = await getPort();
    const env = {
      DISPLAY: `:${String(display).trim()}`,
      LANGUAGE: "pt_BR",
      WEBKIT_DISABLE_COMPOSITING_MODE: "1",
    };
    const server = run({ env, stdout: "ignore" })`WebKitWebDriver --host=127.0.0.1 --port=${port}`;
    const address = `http://127.0.0.1:${port}`;
    await expect(() => fetch(`${address}/status`)).toPass({ timeout: 30_000 });
    const browser = await new Builder()
      .usingServer(address)
      .withCapabilities({ browserName: "MiniBrowser" })
      .build();
    await browser.manage().window().setRect({ width: 400, height: 720 });
    return {
      goto: (url) => browser.get(url),
      reload: () => browser.navigate().refresh(),
      evaluate: (expression) => browser.executeScript(`return ${expression}`),
      click: (x, y) => browser.actions().move({ x, y, duration: 0 }).click().perform(),
      type: (text) => browser.switchTo().activeElement().sendKeys(text),
      async close() {
        await browser.quit().finally(() => ending.abort());
        await Promise.all([server, screen]);
      },
    };
  } catch (error) {
    ending.abort();
    throw error;
  }
}
