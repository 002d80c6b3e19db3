import { existsSync } from "node:fs";
import { rename, rm, writeFile } from "node:fs/promises";
import { openDatabase } from "../database/database";
import type { Database } from "../database/database";
import { clusterIn } from "../database/embedded";
import type { Settings } from "../settings";
import { reasonOf, StartupError } from "../startup-error";

export type Place = Pick<Settings, "dataDir"> & Partial<Pick<Settings, "databaseUrl">>;

/** The file holds everyone's contacts, so only its owner can read it. It appears only when whole. */
export async function writeBackup(database: Database, file: string, now: number): Promise<void> {
  if (!database.dump) throw new StartupError("With DATABASE_URL, back up with pg_dump.");
  await database.query('update epoch set "backedUpAt" = $1', [now]);
  const content = new Uint8Array(await (await database.dump()).arrayBuffer());
  await writeFile(`${file}.partial`, content, { mode: 0o600, flush: true }).catch(
    async (cause: unknown) => {
      await rm(`${file}.partial`).catch(() => undefined);
      throw new StartupError(`Cannot write ${file}: ${reasonOf(cause)}.`, { cause });
    },
  );
  await rename(`${file}.partial`, file);
}

export async function backUp(place: Place, file: string, now: number): Promise<string> {
  if (existsSync(file)) throw new StartupError(`${file} exists already. Choose another name.`);
  if (!place.databaseUrl && !existsSync(clusterIn(place.dataDir))) {
    throw new StartupError(`There is no database in ${place.dataDir}. Check DATA_DIR.`);
  }
  const database = await openDatabase(place);
  await writeBackup(database, file, now).finally(() => database.close());
  return `Saved ${file}.`;
}
