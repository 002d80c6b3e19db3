import { randomUUID } from "node:crypto";
import type { SyncService } from "@pelada/core";
import type { Clock } from "../clock";
import type { Connection } from "../database/database";
import { digest } from "../digest";
import { endAllMessageLinks } from "../notices/message-links";
import { closeAccount } from "../sign-in/accounts";
import { addressesOf } from "../sign-in/contacts";
import { endOldContacts } from "./old-contacts";
import { pageWays } from "./page-ways";
import { readRevocations, type Revocation } from "./revocations";

interface Restored {
  database: Connection;
  sync: SyncService;
  clock: Clock;
}

const keyOf = ({ kind, id, secret = "" }: Revocation) => `${kind} ${id} ${secret}`;

const idsOf = (wanted: Revocation["kind"], among: Revocation[]) =>
  among.filter(({ kind }) => kind === wanted).map(({ id }) => id);

export function without(all: Revocation[], others: Revocation[]): Revocation[] {
  const keys = new Set(others.map(keyOf));
  return all.filter((each) => !keys.has(keyOf(each)));
}

/** Every way in. A deleted account's tokens are none: they only tell its devices to wipe. */
export async function waysIn(database: Connection): Promise<Revocation[]> {
  const rows = await database.query<{ kind: Revocation["kind"]; id: string; key: string | null }>(`
    select 'token' as kind, "tokenHash" as id, null as key
      from tokens join accounts on accounts.id = "accountId" where "deletedAt" is null
    union all select 'invite', id::text, "inviteCode" from groups
    union all select 'page', id::text, "pageKey"::text from keeper_profiles where "pageKey" is not null
    union all select 'calendar', id::text, "calendarKey"::text
      from "noticeSettings" where "calendarKey" is not null`);
  return [
    ...rows.map(({ kind, id, key }) => ({ kind, id, secret: key ? digest(key) : undefined })),
    ...(await pageWays(database)).map(({ way }): Revocation => ({ kind: "way", id: way })),
  ];
}

/** The groups whose answers by link are on, or those where they are off. */
export async function switches(database: Connection, enabled: boolean): Promise<Revocation[]> {
  const rows = await database.query<{ id: string; key: string }>(
    'select id, key from "listLinks" where enabled = $1',
    [enabled],
  );
  return rows.map(({ id, key }) => ({ kind: "switch", id, secret: digest(key) }));
}

/** Ends those of the revocations that the database has undone. Running it twice does no harm. */
export async function revokeAgain({ database, sync, clock }: Restored, revocations: Revocation[]) {
  if (revocations.length === 0) return;
  const accounts = await database.query<{
    id: string;
    contact: string | null;
    email: string | null;
  }>('select id, contact, email from accounts where id = any($1::uuid[]) and "deletedAt" is null', [
    idsOf("account", revocations),
  ]);
  for (const { id, ...contacts } of accounts) {
    await sync.eraseAccount(id, ...addressesOf(contacts));
    await closeAccount(database, id, clock());
  }
  await endOldContacts(database, revocations, clock());

  const open = [...(await waysIn(database)), ...(await switches(database, true))];
  const back = without(open, without(open, revocations));
  await database.query('delete from tokens where "tokenHash" = any($1::text[])', [
    idsOf("token", back),
  ]);
  for (const groupId of idsOf("invite", back)) await sync.replaceInviteLink(groupId, randomUUID());
  for (const userId of idsOf("calendar", back)) await sync.endCalendar(userId);
  for (const userId of idsOf("page", back)) await sync.endKeeperPage(userId);
  for (const groupId of idsOf("switch", back)) await sync.turnOffListLinks(groupId);
  const ways = new Set(idsOf("way", back));
  for (const row of ways.size > 0 ? await pageWays(database) : []) {
    if (ways.has(row.way)) await sync.endPageWay(row, randomUUID());
  }
}

/**
 * After a restore that was not `pelada restore`. Other hosts may have taken revocations that this
 * one never saw, so everything that a person can get back alone is ended too.
 */
export async function afterForeignRestore(restored: Restored, dataDir: string): Promise<void> {
  const personal = (await waysIn(restored.database)).filter(
    ({ kind }) => kind === "token" || kind === "calendar",
  );
  await endAllMessageLinks(restored.database);
  await revokeAgain(restored, [...(await readRevocations(dataDir)).revocations, ...personal]);
}

/**
 * Gives a check for each host to repeat. It adds the host's own revocations to each new epoch, and
 * watches for groups that the restore lost: a phone founds them again, with their first link.
 */
export function revokingInEachEpoch(restored: Restored, dataDir: string): () => Promise<void> {
  const { database } = restored;
  const lostAmong = async (ids: string[]) => {
    const lost = "select unnest($1::uuid[]) as id except select id from groups where id = any($1)";
    return (await database.query<{ id: string }>(lost, [ids])).map(({ id }) => id);
  };
  let done: { epoch?: string; lost: string[] } | undefined;
  return async () => {
    // Files that were put back keep their epoch until a device shows the loss, but need a restart.
    const [{ epoch } = {}] = await database.query<{ epoch?: string }>(
      "select value || ' ' || pg_postmaster_start_time() as epoch from epoch",
    );
    if (done && done.epoch === epoch && (await lostAmong(done.lost)).length === done.lost.length)
      return;
    const { revocations } = await readRevocations(dataDir);
    const lost = await lostAmong(idsOf("invite", revocations));
    await revokeAgain(restored, revocations);
    done = { epoch, lost };
  };
}
