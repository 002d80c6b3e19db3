import { startServer } from "../server";
import { readSettings } from "../settings";

// Run by server-process.ts. Only the parent process can move this clock, over IPC.
let now = Number(process.argv[2]);
const server = await startServer({ settings: readSettings(process.env), clock: () => now });

process.on("message", (instant: number) => {
  now = instant;
  process.send?.(now);
});
process.on("disconnect", () => void server.close());
process.send?.(server.url);
