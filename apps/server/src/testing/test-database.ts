import { inject } from "vitest";
import { copyOf, type Template } from "./template";

export type { TestDatabase } from "./template";

declare module "vitest" {
  interface ProvidedContext {
    template: Template;
  }
}

/** A fresh database of the running project's kind. */
export const createTestDatabase = (options?: { migrated?: boolean }) =>
  copyOf(inject("template"), options);
