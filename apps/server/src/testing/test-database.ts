import { randomUUID } from "node:crypto";
import { cp, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import pg from "pg";
import { inject } from "vitest";
import type { Environment } from "../settings";
import type { Template } from "./template";

/** A database that no server has opened yet. */
export interface TestDatabase {
  /** The setting that points a server at it: DATA_DIR or DATABASE_URL. */
  env: Environment;
  remove(): Promise<void>;
}

async function administer(url: string, statement: string): Promise<void> {
  const admin = new pg.Client(url);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** A fresh database of the running project's kind: a copy of its migrated template, or empty. */
export async function createTestDatabase({ migrated = true } = {}): Promise<TestDatabase> {
  const template: Template = inject("template");
  const name = `test_${randomUUID().replaceAll("-", "")}`;

  if (template.driver === "pglite") {
    const folder = join(dirname(template.dataDir), name);
    if (migrated) await cp(template.dataDir, folder, { recursive: true });
    return {
      env: { DATA_DIR: folder },
      remove: () => rm(folder, { recursive: true, force: true }),
    };
  }

  const source = migrated ? "migrated" : "template0";
  await administer(template.url, `create database ${name} template ${source}`);
  return {
    env: { DATABASE_URL: new URL(`/${name}`, template.url).href },
    remove: () => administer(template.url, `drop database ${name} with (force)`),
  };
}
