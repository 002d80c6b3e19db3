import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";

const folder = dirname(createRequire(import.meta.url).resolve("@electric-sql/pglite"));

// Each embedded database compiles PostgreSQL in a thread of its own, at three seconds of CPU. V8
// shares the code between threads for as long as one of them holds the module, as this one does.
Object.assign(globalThis, {
  compiledEngine: new WebAssembly.Module(readFileSync(join(folder, "pglite.wasm"))),
});
