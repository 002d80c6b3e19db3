import { defineConfig } from "vitest/config";

const shared = { include: ["src/**/*.test.ts"], testTimeout: 60_000, hookTimeout: 60_000 };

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
