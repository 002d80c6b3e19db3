import pg from "pg";
import type { TestProject } from "vitest/node";
import { openPostgres } from "../database/postgres";
import { startPostgresCluster } from "./postgres-cluster";

export async function setup(project: TestProject) {
  const cluster = await startPostgresCluster();
  try {
    const admin = new pg.Client(cluster.url);
    await admin.connect();
    await admin.query("create database migrated").finally(() => admin.end());
    await (await openPostgres(new URL("/migrated", cluster.url).href)).close();
  } catch (error) {
    await cluster.stop();
    throw error;
  }
  project.provide("template", { driver: "postgres", url: cluster.url });
  return () => cluster.stop();
}
