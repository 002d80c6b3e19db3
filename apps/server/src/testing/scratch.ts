import { existsSync, statfsSync } from "node:fs";
import { mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

const MEMORY = "/dev/shm";
const ROOM_NEEDED = 2 * 1024 ** 3;

/** A database is hundreds of files, which a disk is slow to copy, sync and delete for each test. */
function fastestPlace(): string {
  if (!existsSync(MEMORY)) return tmpdir();
  const { bavail, bsize } = statfsSync(MEMORY);
  return bavail * bsize > ROOM_NEEDED ? MEMORY : tmpdir();
}

/** A new folder for throwaway databases, which the caller removes. */
export const scratchFolder = (name: string) => mkdtemp(join(fastestPlace(), `pelada-${name}-`));
