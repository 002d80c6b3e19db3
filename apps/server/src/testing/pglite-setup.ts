import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { TestProject } from "vitest/node";
import { openEmbedded } from "../database/embedded";

export async function setup(project: TestProject) {
  const folder = await mkdtemp(join(tmpdir(), "pelada-pglite-"));
  const dataDir = join(folder, "template");
  await (await openEmbedded(dataDir)).close();
  project.provide("template", { driver: "pglite", dataDir });
  return () => rm(folder, { recursive: true, force: true });
}
