import { defineConfig } from "vitest/config";

export default defineConfig({
  // The rules are pure, so test files can share a process and load the libraries once.
  test: { include: ["src/**/*.test.ts"], isolate: false, testTimeout: 60_000 },
});
