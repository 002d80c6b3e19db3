import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["src/**/*.test.ts"],
    // The rules are pure, so test files can share a process and load the libraries once.
    isolate: false,
    testTimeout: 60_000,
    // Half a day from the made-up group, so that a rule which went by the machine's zone would fail.
    env: { TZ: "Asia/Tokyo" },
  },
});
