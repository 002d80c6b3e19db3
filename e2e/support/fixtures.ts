import { subscribe } from "node:diagnostics_channel";
import type { ServerResponse } from "node:http";
import { foundQuinta, when } from "@pelada/core/testing";
import type { Quinta, QuintaOptions } from "@pelada/core/testing";
import { test as base, expect } from "@playwright/test";
import type { BrowserContextOptions, Page } from "@playwright/test";
import type { Environment } from "../../apps/server/src/settings";
import { databaseFor } from "./databases";
import { holdServiceWorker, reportSignalAsChromeDoes } from "./in-page";
import { startStage } from "./stage";
import type { Stage } from "./stage";

export { expect };
export { goOffline, goOnline } from "./stage";

// Otherwise Chromium compiles every function of every script that a service worker stores.
subscribe("http.server.request.start", (message) => {
  const { response } = message as { response: ServerResponse };
  response.setHeader("x-CacheStorageCodeCacheHint", "none");
});

interface Fixtures {
  /** Settings for the server, given with `test.use`. */
  settings: Environment;
  /** This test's own server. Its clock starts on 03/05/2027; devices follow it when they sync. */
  stage: Stage;
  /** Sets up Quinta FC behind the screens. Fewer `players` are quicker. */
  quinta: (options?: QuintaOptions) => Promise<Quinta>;
  /**
   * Opens the app on a phone of its own, signed in as this person, or signed out for null. An
   * uncaught error in any page fails the test. The service worker installs at `goOffline`, or at
   * once with `serviceWorkers: "allow"`.
   */
  open: (
    who: { contact: string } | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],

  async stage({ settings }, provide, { file }) {
    const database = await databaseFor(file);
    const stage = await startStage({ ...database.env, ...settings }, when("03/05 09:00"));
    await provide(stage);
    await stage.close();
    await database.remove();
  },

  quinta: ({ stage }, provide) => provide((options) => foundQuinta(stage.backend, options)),

  async open({ browser, stage }, provide) {
    const pages: Page[] = [];
    const errors: string[] = [];
    await provide(async (who, path = "/", options) => {
      const page = await stage.newPhone(browser, who, options);
      pages.push(page);
      await page.context().addInitScript(reportSignalAsChromeDoes);
      if (!options?.serviceWorkers) await page.context().addInitScript(holdServiceWorker);
      page.context().on("weberror", (thrown) => errors.push(String(thrown.error().stack)));
      await page.goto(path);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(errors).toEqual([]);
  },
});
