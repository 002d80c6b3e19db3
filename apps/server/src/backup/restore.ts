import { existsSync } from "node:fs";
import { mkdir, readFile, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Clock } from "../clock";
import { unpackCluster } from "../database/archive";
import { openDatabase } from "../database/database";
import type { Database, Place } from "../database/database";
import { syncFolder, unlessMissing } from "../database/disk";
import { clusterIn, openCluster } from "../database/embedded";
import { lockFolder } from "../database/folder-lock";
import { endAllMessageLinks } from "../notices/message-links";
import { reasonOf, StartupError } from "../startup-error";
import { beginEpoch } from "../sync/epoch";
import { createSync } from "../sync/service";
import { REVOCATIONS_NAME } from "./backup";
import { copyDatabase } from "./copy";
import { deletedAccounts, readRevocations, type Revocation } from "./revocations";
import { revokeAgain, switches, waysIn, without } from "./revoke-again";

/** Opens the backup in a folder of its own, migrated. */
async function unpack(file: string, folder: string) {
  try {
    await rm(folder, { recursive: true, force: true });
    await mkdir(folder);
    const { takenAt } = await unpackCluster(file, clusterIn(folder));
    const note = join(clusterIn(folder), REVOCATIONS_NAME);
    const revocationsName = await readFile(note, "utf8").catch(unlessMissing);
    await rm(note, { force: true });
    const backup = await openCluster(folder);
    return { backup, revocationsName, takenAt: new Date(takenAt).toISOString() };
  } catch (cause) {
    const why = (cause as NodeJS.ErrnoException).code === "ENOSPC" ? ` (${reasonOf(cause)})` : "";
    throw new StartupError(
      `${file} cannot be read as a Pelada backup${why}. Nothing was changed.`,
      {
        cause,
      },
    );
  }
}

/** With no record of what was revoked, only what the database being replaced still has may stay. */
async function unconfirmed(backup: Database, dataDir: string): Promise<Revocation[]> {
  const all = await waysIn(backup);
  if (!existsSync(clusterIn(dataDir))) return all;
  try {
    const current = await openCluster(dataDir);
    const [open, deleted, off] = await Promise.all([
      waysIn(current),
      deletedAccounts(current),
      switches(current, false),
    ]).finally(() => current.close());
    const offIds = new Set(off.map(({ id }) => id));
    const turnedOff = (await switches(backup, true)).filter(({ id }) => offIds.has(id));
    return [...without(all, open), ...deleted, ...turnedOff];
  } catch {
    return all;
  }
}

async function moveToPostgres(backup: Database, place: Place): Promise<void> {
  const target = await openDatabase(place, { patient: true });
  try {
    await copyDatabase(backup, target, beginEpoch);
  } finally {
    await target.close();
  }
}

async function swapIn(folder: string, dataDir: string): Promise<string> {
  const [current, kept] = [clusterIn(dataDir), join(dataDir, "before-restore")];
  const replaces = existsSync(current);
  if (replaces) {
    await rm(kept, { recursive: true, force: true });
    await rename(current, kept);
  }
  await rename(clusterIn(folder), current);
  await syncFolder(dataDir);
  return replaces ? `Restored. The database that it replaced is in ${kept}.` : "Restored.";
}

const UNDONE = "answers, payments, messages, new groups and sign-ins";
const UNRECORDED =
  "This DATA_DIR has no record of what was revoked since. So sign-ins, invite links and calendar addresses end, unless its database still has them.";

/** The database that is replaced need not open: that may be the reason for restoring. */
export async function restore(
  place: Place,
  file: string,
  confirm: (warning: string) => Promise<boolean>,
  clock: Clock = Date.now,
): Promise<string> {
  const { dataDir, databaseUrl } = place;
  const unlock = await lockFolder(dataDir);
  const folder = join(dataDir, "restoring");
  try {
    const { backup, revocationsName, takenAt } = await unpack(file, folder);
    try {
      const { name, revocations } = await readRevocations(dataDir);
      const recorded = name !== undefined && name === revocationsName;
      const warning = [
        databaseUrl ? [] : `This undoes everything since ${takenAt}: ${UNDONE}.`,
        recorded ? [] : UNRECORDED,
      ].flat();
      if (warning.length > 0 && !(await confirm(warning.join("\n")))) return "Nothing was changed.";

      const sync = await createSync({ database: backup, clock, settings: { localBilling: false } });
      const doubtful = recorded ? [] : await unconfirmed(backup, dataDir);
      if (!recorded) await endAllMessageLinks(backup);
      await revokeAgain({ database: backup, sync, clock }, [...revocations, ...doubtful]);
      if (databaseUrl) {
        await moveToPostgres(backup, place);
        return `Copied the backup of ${takenAt} into PostgreSQL.`;
      }
      await beginEpoch(backup);
    } finally {
      await backup.close();
    }
    return await swapIn(folder, dataDir);
  } finally {
    await rm(folder, { recursive: true, force: true });
    await unlock();
  }
}
