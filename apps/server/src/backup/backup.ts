import { existsSync } from "node:fs";
import { packCluster } from "../database/archive";
import type { Place } from "../database/database";
import { clusterIn } from "../database/embedded";
import { reasonOf, StartupError } from "../startup-error";

/** Only reads the data folder, so it needs no lock and a running server does not wait for it. */
export async function backUp(
  { dataDir, databaseUrl }: Place,
  file: string,
  now: number,
  signal?: AbortSignal,
): Promise<string> {
  if (databaseUrl) throw new StartupError("With DATABASE_URL, back up with pg_dump.");
  if (existsSync(file)) throw new StartupError(`${file} exists already. Choose another name.`);
  if (!existsSync(clusterIn(dataDir))) {
    throw new StartupError(`There is no database in ${dataDir}. Check DATA_DIR.`);
  }
  await packCluster(clusterIn(dataDir), file, { takenAt: now, signal }).catch((cause: unknown) => {
    throw new StartupError(`Cannot write ${file}: ${reasonOf(cause)}.`, { cause });
  });
  return `Saved ${file}.`;
}
