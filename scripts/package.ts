import { bundleServer } from "../apps/server/build";
import { buildWebApp } from "./lib/web-build";
import { fail } from "./lib/workspace";

// npm runs this as `prepare`: before packing, and in the clone of an install from git. It also runs
// after a plain `npm install` here, which then has the browser app ready.
await buildWebApp().catch(fail);
await bundleServer("src/cli.ts", "dist/cli.js");
