import { randomUUID } from "node:crypto";
import { appendFile, mkdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Commit, Rows } from "@pelada/core";
import type { Connection, Place } from "../database/database";
import { syncFolder, unlessMissing } from "../database/disk";
import { Unavailable } from "../database/unavailable";
import { digest } from "../digest";
import { logFailure } from "../log";
import { isPageWay, pageWayOf } from "./page-ways";

/**
 * Something that was ended, and that no restore may bring back. `id` is the account's, the token's
 * hash, the group's or the user's, and `secret` the digest of the invite code, calendar key or page key.
 * A "way" in through a group's light pages has only an `id`, which is a digest.
 * A "switch" is a group's answers by link, turned off, with the digest of the key that it had then.
 * A "contact" has its account's id, and a `secret` that says which, but holds nothing of the address.
 */
export interface Revocation {
  kind: "account" | "token" | "invite" | "calendar" | "page" | "way" | "switch" | "contact";
  id: string;
  secret?: string;
}

/** A line for each revocation, and one that names the file, so that a backup can refer to it. */
const LINE =
  /^(account|token|invite|calendar|page|way|switch|contact|name) ([\w-]{36}|[\w-]{43})(?: ([\w-]{43}))?\.$/;

const fileIn = (dataDir: string) => join(dataDir, "revoked");

async function append(dataDir: string, entries: { kind: string; id: string; secret?: string }[]) {
  const lines = entries.map(({ kind, id, secret }) => [kind, id, secret ?? []].flat().join(" "));
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  // Each line starts anew and ends in a stop, so one that a crash cut short spoils no other.
  const text = lines.map((line) => `\n${line}.`).join("");
  await appendFile(fileIn(dataDir), text, { mode: 0o600, flush: true });
  await syncFolder(dataDir);
}

export async function readRevocations(dataDir: string) {
  const text = (await readFile(fileIn(dataDir), "utf8").catch(unlessMissing)) ?? "";
  const revocations: Revocation[] = [];
  let name: string | undefined;
  for (const line of text.split("\n")) {
    const [, kind, id = "", secret] = LINE.exec(line) ?? [];
    if (kind === "name") name = id;
    else if (kind) revocations.push({ kind: kind as Revocation["kind"], id, secret });
  }
  return { name, revocations };
}

export function deletedAccounts(database: Connection): Promise<Revocation[]> {
  return database.query(`select 'account' as kind, id from accounts where "deletedAt" is not null`);
}

/** A backup that bears the file's name was taken after this, so the file knows all since. */
export async function beginRevocations(dataDir: string, database: Connection): Promise<void> {
  if ((await readRevocations(dataDir)).name) return;
  await append(dataDir, [...(await deletedAccounts(database)), { kind: "name", id: randomUUID() }]);
}

export type Remember = (revocations: Revocation[]) => Promise<void>;

/** Writes beside the database, not in it: the database is what a restore replaces. */
export function rememberIn({ dataDir, databaseUrl }: Place): Remember {
  return async (revocations) => {
    if (revocations.length === 0) return;
    await append(dataDir, revocations).catch((cause: unknown) => {
      if (!databaseUrl) throw new Unavailable("DATA_DIR cannot be written", { cause });
      // A host of PostgreSQL's may have no disk of its own, and people must still be able to leave.
      logFailure("Writing a revocation to DATA_DIR", cause);
    });
  };
}

/** The links, held names, calls, calendar addresses and keepers' pages that a commit ends. */
export function revokedBy({ changes, userId }: Commit): Revocation[] {
  const revoked: Revocation[] = [];
  for (const { table, id, before, after } of changes) {
    if (table === "listLinks") {
      const [was, is] = [before, after] as (Rows["listLinks"] | undefined)[];
      if (was?.enabled && !is?.enabled)
        revoked.push({ kind: "switch", id, secret: digest(was.key) });
    }
    if (table === "groups") {
      const [was, is] = [before, after].map(
        (row) => (row as Rows["groups"] | undefined)?.inviteCode,
      );
      if (was && was !== is) revoked.push({ kind: "invite", id, secret: digest(was) });
    } else if (table === "noticeSettings") {
      const [was, is] = [before, after].map(
        (row) => (row as Rows["noticeSettings"] | undefined)?.calendarKey,
      );
      if (was && was !== is) revoked.push({ kind: "calendar", id, secret: digest(was) });
    } else if (table === "keeperProfiles") {
      const [was, is] = [before, after].map(
        (row) => (row as Rows["keeperProfiles"] | undefined)?.pageKey,
      );
      if (was && was !== is) revoked.push({ kind: "page", id, secret: digest(was) });
    } else if (isPageWay(table) && before && userId !== null) {
      // With no user it is the sweep, and what has expired will expire again.
      const was = pageWayOf(table, before);
      if (was !== (after && pageWayOf(table, after))) revoked.push({ kind: "way", id: was });
    }
  }
  return revoked;
}
