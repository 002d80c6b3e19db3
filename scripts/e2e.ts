import { BROWSERS, requireProgram } from "./lib/programs";
import { buildWebApp } from "./lib/web-build";
import { fail, handOver } from "./lib/workspace";

await requireProgram("PostgreSQL", ...BROWSERS).catch(fail);
await buildWebApp({ quick: true }).catch(fail);
await handOver("playwright", ["test", "--config", "e2e", ...process.argv.slice(2)]);
