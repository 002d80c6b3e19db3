import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Place } from "../database/database";
import { discardDrafts } from "../database/drafts";
import { backUp } from "./backup";

const KEPT = 7;
const SNAPSHOT = /^\d{4}-\d\d-\d\d\.tar\.gz$/;

const snapshotsIn = (dataDir: string) => join(dataDir, "snapshots");

/** One backup of the embedded database for each day (UTC) on which the server runs. */
export async function keepDailySnapshot(
  place: Place,
  now: number,
  signal?: AbortSignal,
): Promise<void> {
  if (place.databaseUrl) return;
  const folder = snapshotsIn(place.dataDir);
  await mkdir(folder, { recursive: true });
  const today = `${new Date(now).toISOString().slice(0, 10)}.tar.gz`;
  const earlier = (await readdir(folder)).filter((name) => SNAPSHOT.test(name)).sort();
  if (earlier.includes(today)) return;
  await backUp(place, join(folder, today), now, signal);
  for (const name of earlier.slice(0, 1 - KEPT)) await rm(join(folder, name));
}

/** What a server that was killed in mid-snapshot had written. */
export async function discardSnapshotDrafts({ dataDir, databaseUrl }: Place): Promise<void> {
  if (!databaseUrl) await discardDrafts(snapshotsIn(dataDir));
}
