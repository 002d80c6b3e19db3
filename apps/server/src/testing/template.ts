import { randomUUID } from "node:crypto";
import { cpSync } from "node:fs";
import { rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import pg from "pg";
import { openEmbedded } from "../database/embedded";
import { openPostgres } from "../database/postgres";
import type { Environment } from "../settings";
import { startPostgresCluster } from "./postgres-cluster";
import { scratchFolder } from "./scratch";

/** A migrated database, made once in a run, for each test to copy. */
export type Template = { driver: "pglite"; dataDir: string } | { driver: "postgres"; url: string };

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

export async function embeddedTemplate() {
  const folder = await scratchFolder("pglite");
  const template: Template = { driver: "pglite", dataDir: join(folder, "template") };
  await (await openEmbedded(template.dataDir)).close();
  return { template, remove: () => rm(folder, { recursive: true, force: true }) };
}

export async function postgresTemplate() {
  const cluster = await startPostgresCluster();
  try {
    await administer(cluster.url, "create database migrated");
    await (await openPostgres(new URL("/migrated", cluster.url).href)).close();
  } catch (error) {
    await cluster.stop();
    throw error;
  }
  const template: Template = { driver: "postgres", url: cluster.url };
  return { template, remove: () => cluster.stop() };
}

/** A fresh database of the template's kind: a copy of it, or empty. */
export async function copyOf(template: Template, { migrated = true } = {}): Promise<TestDatabase> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;

  if (template.driver === "pglite") {
    const folder = join(dirname(template.dataDir), name);
    if (migrated) cpSync(template.dataDir, folder, { recursive: true });
    return {
      env: { DATA_DIR: folder },
      remove: () => rm(folder, { recursive: true, force: true }),
    };
  }

  const source = migrated ? "migrated" : "template0";
  await administer(template.url, `create database ${name} template ${source} strategy file_copy`);
  return {
    env: { DATABASE_URL: new URL(`/${name}`, template.url).href },
    remove: () => administer(template.url, `drop database ${name} with (force)`),
  };
}
