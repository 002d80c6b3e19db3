import "zod/compile";
import { keepDailySnapshot } from "../backup/snapshots";
import { startServer } from "../server";
import { readSettings } from "../settings";

// Run by server-process.ts. Only the parent process can move this clock, over IPC.
let now = Number(process.argv[2]);
const settings = readSettings(process.env);
const server = await startServer({ settings, clock: () => now });

async function obey(order: number | "sweep" | "snapshot"): Promise<void> {
  if (order === "sweep") await server.sync.sweep();
  else if (order === "snapshot") await keepDailySnapshot(settings, now);
  else now = order;
  process.send?.(order);
}

process.on("message", (order: Parameters<typeof obey>[0]) => void obey(order));
process.on("disconnect", () => void server.close());
process.send?.(server.url);
