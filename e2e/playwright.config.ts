import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import { CHROMIUM, SMALL_PHONE } from "../scripts/lib/chromium";

export default defineConfig({
  outputDir: "../test-results",
  reporter: "list",
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  // A test that passes only the second time has found a bug.
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...SMALL_PHONE,
    launchOptions: CHROMIUM,
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
