import { join } from "node:path";
import { build } from "esbuild";
import { buildWebApp } from "./lib/web-build";
import { fail, ROOT } from "./lib/workspace";

// npm runs this as `prepare`: before packing, and in the clone of an install from git. It also runs
// after a plain `npm install` here, which then has the browser app ready.
await buildWebApp().catch(fail);
await build({
  entryPoints: [join(ROOT, "apps/server/src/cli.ts")],
  outfile: join(ROOT, "apps/server/dist/cli.js"),
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  // PGlite loads its WebAssembly from files beside its own code.
  external: ["@electric-sql/pglite"],
  banner: {
    js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url); const __dirname = import.meta.dirname;',
  },
});
