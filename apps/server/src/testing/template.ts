import type {} from "vitest";

/** The migrated database that a project's global setup made, for each test to copy. */
export type Template = { driver: "pglite"; dataDir: string } | { driver: "postgres"; url: string };

declare module "vitest" {
  interface ProvidedContext {
    template: Template;
  }
}
