import { open, readdir, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { syncFolder, unlessMissing } from "./disk";
import { tryLock } from "./folder-lock";

/** A backup's folder may be anyone's, so the name must be one that no other program gives. */
const SUFFIX = ".pelada-partial";

/** Removes what killed processes had written. A living one holds its draft's lock. */
export async function discardDrafts(folder: string): Promise<void> {
  for (const name of (await readdir(folder).catch(unlessMissing)) ?? []) {
    if (!name.endsWith(SUFFIX)) continue;
    // Another user's, in a shared folder, cannot be opened.
    const draft = await open(join(folder, name), "r+").catch(() => null);
    if (!draft) continue;
    try {
      if (await tryLock(draft)) await rm(join(folder, name), { force: true });
    } finally {
      await draft.close();
    }
  }
}

type Sink = (chunks: AsyncIterable<Buffer>) => Promise<void>;

/** The file appears only when whole, and only its owner can read it. */
export async function writeWhole(file: string, fill: (sink: Sink) => Promise<void>): Promise<void> {
  await discardDrafts(dirname(file));
  const draft = await open(file + SUFFIX, "wx", 0o600);
  try {
    await tryLock(draft);
    await fill(async (chunks) => {
      for await (const chunk of chunks) await draft.appendFile(chunk);
    });
    await draft.sync();
    await rename(file + SUFFIX, file);
    await syncFolder(dirname(file));
  } catch (error) {
    await rm(file + SUFFIX, { force: true });
    throw error;
  } finally {
    await draft.close();
  }
}
