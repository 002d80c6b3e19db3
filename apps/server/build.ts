import { randomUUID } from "node:crypto";
import { rename } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";

/**
 * Bundles an entry of the server into one file, and gives its path. Both are named from this
 * folder, and the output must be one folder below it, as src/paths.ts expects.
 */
export async function bundleServer(entry: string, output: string): Promise<string> {
  const outfile = join(import.meta.dirname, output);
  // Another process may be starting from the previous bundle.
  const draft = `${outfile}.${randomUUID()}`;
  await build({
    entryPoints: [join(import.meta.dirname, entry)],
    outfile: draft,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    // It loads a binary from beside its own code.
    external: ["fs-native-extensions"],
    banner: {
      js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url); const __dirname = import.meta.dirname;',
    },
  });
  await rename(draft, outfile);
  return outfile;
}
