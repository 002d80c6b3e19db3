import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Database } from "../database/database";
import { writeBackup } from "./backup";

const KEPT = 7;
const SNAPSHOT = /^\d{4}-\d\d-\d\d\.tar\.gz$/;

/** One backup of the embedded database for each day (UTC) on which the server runs. */
export async function keepDailySnapshot(
  database: Database,
  dataDir: string,
  now: number,
): Promise<void> {
  if (!database.dump) return;
  const folder = join(dataDir, "snapshots");
  await mkdir(folder, { recursive: true });
  const today = `${new Date(now).toISOString().slice(0, 10)}.tar.gz`;
  const earlier = (await readdir(folder)).filter((name) => SNAPSHOT.test(name)).sort();
  if (earlier.includes(today)) return;
  await writeBackup(database, join(folder, today), now);
  for (const name of earlier.slice(0, 1 - KEPT)) await rm(join(folder, name));
}
