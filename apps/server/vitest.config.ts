import { defineConfig } from "vitest/config";

const shared = {
  include: ["src/**/*.test.ts"],
  // Files share their worker's modules, so the server and PGlite are loaded and compiled once.
  isolate: false,
  // The first is as cli.ts does.
  setupFiles: ["zod/compile", "src/testing/compiled-engine.ts"],
  restoreMocks: true,
  // Every wait is for a state, so these only end a test that has already failed.
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  test: {
    projects: [
      {
        root: import.meta.dirname,
        test: {
          ...shared,
          name: "pglite",
          exclude: ["**/*.postgres.test.ts"],
          globalSetup: "src/testing/pglite-setup.ts",
        },
      },
      {
        root: import.meta.dirname,
        test: {
          ...shared,
          name: "postgres",
          exclude: ["**/*.pglite.test.ts"],
          globalSetup: "src/testing/postgres-setup.ts",
        },
      },
    ],
  },
});
