import { existsSync } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { unpackCluster } from "../database/archive";
import { openDatabase } from "../database/database";
import type { Database, Place } from "../database/database";
import { syncFolder } from "../database/disk";
import { clusterIn } from "../database/embedded";
import { lockFolder } from "../database/folder-lock";
import { StartupError } from "../startup-error";
import { beginEpoch } from "../sync/epoch";
import { copyDatabase } from "./copy";

/** Opens the backup in a folder of its own, migrated, under a new epoch so that devices reload. */
async function unpack(
  file: string,
  folder: string,
): Promise<{ backup: Database; takenAt: string }> {
  let backup: Database | undefined;
  try {
    await rm(folder, { recursive: true, force: true });
    await mkdir(folder);
    const { takenAt } = await unpackCluster(file, clusterIn(folder));
    backup = await openDatabase({ dataDir: folder });
    await beginEpoch(backup);
    return { backup, takenAt: new Date(takenAt).toISOString() };
  } catch (cause) {
    await backup?.close();
    throw new StartupError(`${file} cannot be read as a Pelada backup. Nothing was changed.`, {
      cause,
    });
  }
}

/** The database that is replaced need not open: that may be the reason for restoring. */
export async function restore(
  place: Place,
  file: string,
  confirm: (warning: string) => Promise<boolean>,
): Promise<string> {
  const { dataDir, databaseUrl } = place;
  const unlock = await lockFolder(dataDir);
  const folder = join(dataDir, "restoring");
  try {
    const { backup, takenAt } = await unpack(file, folder);
    if (databaseUrl) {
      const target = await openDatabase(place, { patient: true });
      await copyDatabase(backup, target)
        .then(() => beginEpoch(target))
        .finally(() => Promise.all([backup.close(), target.close()]));
      return `Copied the backup of ${takenAt} into PostgreSQL.`;
    }
    await backup.close();
    const warning = `This undoes everything since ${takenAt}: answers, check-ins, matches, payments, messages, new groups and sign-ins. Accounts deleted since then come back, and must be deleted again.`;
    if (!(await confirm(warning))) return "Nothing was changed.";

    const [current, kept] = [clusterIn(dataDir), join(dataDir, "before-restore")];
    const replaces = existsSync(current);
    if (replaces) {
      await rm(kept, { recursive: true, force: true });
      await rename(current, kept);
    }
    await rename(clusterIn(folder), current);
    await syncFolder(dataDir);
    return replaces ? `Restored. The database that it replaced is in ${kept}.` : "Restored.";
  } finally {
    await rm(folder, { recursive: true, force: true });
    await unlock();
  }
}
