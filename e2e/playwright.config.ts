import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import { SMALL_PHONE, TEST_CHROMIUM } from "../scripts/lib/chromium";

export default defineConfig({
  outputDir: "../test-results",
  globalSetup: "./support/databases.ts",
  reporter: "list",
  fullyParallel: true,
  workers: Math.max(2, availableParallelism()),
  // A test that passes only the second time has found a bug.
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...SMALL_PHONE,
    launchOptions: TEST_CHROMIUM,
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
