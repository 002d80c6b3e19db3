import { parseArgs } from "node:util";
import { buildWebApp } from "./lib/web-build";
import { fail } from "./lib/workspace";

const { values } = parseArgs({ options: { quick: { type: "boolean" } } });

await buildWebApp(values).catch(fail);
console.log("The browser app in apps/mobile/dist is up to date.");
