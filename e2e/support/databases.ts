import { rm } from "node:fs/promises";
import { setFlagsFromString } from "node:v8";
import { withDataDir } from "../../apps/server/src/testing/data-dir";
import { copyOf, embeddedTemplate, postgresTemplate } from "../../apps/server/src/testing/template";
import type { Template, TestDatabase } from "../../apps/server/src/testing/template";

/**
 * These run on the default database. The rest use PostgreSQL, which starts far sooner: the
 * server's own tests show that the two give the same rows.
 */
const ON_EMBEDDED = /[/\\]e2e[/\\](acceptance|browsers)[/\\]/;

// No embedded database here lives long enough to gain from optimizing its WebAssembly.
setFlagsFromString("--liftoff-only");

/** Playwright's global setup, whose environment the workers inherit. */
export default async function makeTemplates() {
  const made = [await embeddedTemplate(), await postgresTemplate()];
  process.env.E2E_TEMPLATES = JSON.stringify(made.map(({ template }) => template));
  return () => Promise.all(made.map(({ remove }) => remove()));
}

export async function databaseFor(specFile: string): Promise<TestDatabase> {
  const templates = JSON.parse(process.env.E2E_TEMPLATES ?? "") as [Template, Template];
  const embedded = ON_EMBEDDED.test(specFile);
  if (embedded) await import("../../apps/server/src/testing/compiled-engine");
  const database = await copyOf(templates[embedded ? 0 : 1]);
  const env = withDataDir(database.env);
  return {
    env,
    async remove() {
      await database.remove();
      await rm(env.DATA_DIR ?? "", { recursive: true, force: true });
    },
  };
}
