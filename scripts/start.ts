import { buildWebApp } from "./lib/web-build";
import { fail } from "./lib/workspace";

await buildWebApp().catch(fail);
// The server's command line reads this script's arguments. In one process, Ctrl+C reaches it.
await import("../apps/server/src/cli");
