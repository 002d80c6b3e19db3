import { cpSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { foundQuinta, when } from "@pelada/core/testing";
import type { Quinta, QuintaOptions } from "@pelada/core/testing";
import { test as base, expect } from "@playwright/test";
import type { BrowserContextOptions, Page } from "@playwright/test";
import { openDatabase } from "../../apps/server/src/database/database";
import type { Environment } from "../../apps/server/src/settings";
import "../../apps/server/src/testing/compiled-engine";
import { holdServiceWorker } from "./service-worker";
import { startStage } from "./stage";
import type { Stage } from "./stage";

export { expect };
export { goOffline, goOnline } from "./stage";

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

export const test = base.extend<Fixtures, { emptyDatabase: string }>({
  emptyDatabase: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads its fixtures from this pattern.
    async ({}, provide) => {
      const folder = await mkdtemp(join(tmpdir(), "pelada-e2e-"));
      const dataDir = join(folder, "empty");
      await (await openDatabase({ dataDir })).close();
      await provide(dataDir);
      await rm(folder, { recursive: true, force: true });
    },
    { scope: "worker", timeout: 120_000 },
  ],

  settings: [{}, { option: true }],

  async stage({ emptyDatabase, settings }, provide, { testId }) {
    const dataDir = `${emptyDatabase}-${testId}`;
    cpSync(emptyDatabase, dataDir, { recursive: true });
    const stage = await startStage({ DATA_DIR: dataDir, ...settings }, when("03/05 09:00"));
    await provide(stage);
    await stage.close();
    await rm(dataDir, { recursive: true, force: true });
  },

  quinta: ({ stage }, provide) => provide((options) => foundQuinta(stage.backend, options)),

  async open({ browser, stage }, provide) {
    const pages: Page[] = [];
    const errors: string[] = [];
    await provide(async (who, path = "/", options) => {
      const page = await stage.newPhone(browser, who, options);
      pages.push(page);
      if (!options?.serviceWorkers) await page.context().addInitScript(holdServiceWorker);
      page.context().on("weberror", (thrown) => errors.push(String(thrown.error().stack)));
      await page.goto(path);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(errors).toEqual([]);
  },
});
