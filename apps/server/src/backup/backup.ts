import { existsSync } from "node:fs";
import { packCluster } from "../database/archive";
import type { Place } from "../database/database";
import { clusterIn } from "../database/embedded";
import { reasonOf, StartupError } from "../startup-error";
import { readRevocations } from "./revocations";

/** The file in a backup that names the record of revocations that goes on from it. */
export const REVOCATIONS_NAME = "revocations";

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
  const { name = "" } = await readRevocations(dataDir);
  const packing = { takenAt: now, extras: { [REVOCATIONS_NAME]: Buffer.from(name) }, signal };
  await packCluster(clusterIn(dataDir), file, packing).catch((cause: unknown) => {
    throw new StartupError(`Cannot write ${file}: ${reasonOf(cause)}.`, { cause });
  });
  return `Saved ${file}.`;
}
