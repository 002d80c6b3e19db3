import { dispatchesOf, MINUTE, perDay } from "@pelada/core";
import type { Dispatch, Parcel, Query } from "@pelada/core";
import { readAllowances, refund } from "../database/allowances";
import type { Allowance } from "../database/allowances";
import type { Connection, Database } from "../database/database";
import { logFailure } from "../log";
import { fetchRows } from "../sync/reading";

const RETRY_AFTER = 5 * MINUTE;
const PER_PERSON = perDay(10);
/** So that one group cannot use up what a person would hear from their others. */
const PER_PERSON_AND_GROUP = perDay(6);
const SHARE_OF_A_GROUP = 1 / 4;
/** One lock covers the queue and every counter of notices. */
const LOCK = "deliveries";

/** All that waits for one person from one source. */
interface Waiting extends Parcel {
  source: string;
  /** Null once the account is deleted. */
  address: string | null;
}

/** A message that has left the queue and been counted. */
export interface Delivery extends Waiting {
  address: string;
  dispatch: Dispatch;
  spent: Allowance[];
}

export interface Room {
  most: number;
  dailyLimit: number;
  canReach: (address: string) => boolean;
}

/** What is not due yet goes along with what is, since it may undo it. Ids are in order of making. */
async function takeWaiting(tx: Connection, now: number, most: number): Promise<Waiting[]> {
  // A notice that was seen in time must not cut short the wait of a later one.
  await tx.query(
    `delete from deliveries d where "dueAt" <= $1::bigint
       and (select "seenAt" from notices where id = d."noticeId") is not null`,
    [now],
  );
  return tx.query<Waiting>(
    `with taken as (
       delete from deliveries where ("userId", source) in (
         select "userId", source from deliveries where "dueAt" <= $1::bigint
         order by "dueAt" limit $2::int)
       returning *)
     select "userId", source, (select contact from accounts where id = taken."userId") as address,
       json_agg("noticeId" order by (select version from notices where id = "noticeId")) as "noticeIds"
     from taken group by "userId", source order by min("dueAt"), "userId"`,
    [now, most],
  );
}

function allowancesOf({ userId, source }: Waiting, { limits }: Dispatch, dailyLimit: number) {
  const reached = "DAILY_NOTICE_LIMIT is reached: no notice goes by SMS or e-mail.";
  return [
    { key: "notices", limit: perDay(dailyLimit), reached },
    { key: `noticesFrom:${source}`, limit: perDay(Math.ceil(dailyLimit * SHARE_OF_A_GROUP)) },
    { key: `notices:${userId}`, limit: PER_PERSON },
    { key: `notices:${userId}:${source}`, limit: PER_PERSON_AND_GROUP },
    ...limits.map((own) => ({ key: `notices:${userId}:${own.name}`, limit: perDay(own.perDay) })),
  ];
}

/**
 * Takes the oldest that are due off the queue, so that no other process does. Gives those of them
 * to send, or null if none was due. A crash after this loses a message rather than repeating it.
 */
export async function takeDue(
  database: Database,
  now: number,
  { most, dailyLimit, canReach }: Room,
): Promise<Delivery[] | null> {
  const anyDue = 'select from deliveries where "dueAt" <= $1::bigint limit 1';
  if ((await database.query(anyDue, [now])).length === 0) return null;
  return database.transaction([LOCK], async (tx) => {
    const taken = await takeWaiting(tx, now, most);
    const source = {
      fetch: async (queries: Query[]) => (await fetchRows(tx, { queries })).rows,
      report: (error: unknown) => logFailure("Wording a notice", error),
    };
    const dispatches = await dispatchesOf(source, taken, now);
    const deliveries: Delivery[] = [];
    for (const [index, waiting] of taken.entries()) {
      const [{ address }, dispatch] = [waiting, dispatches[index]];
      if (!dispatch || !address || !canReach(address)) continue;
      const spent = allowancesOf(waiting, dispatch, dailyLimit);
      const allowances = await readAllowances(tx, spent, now);
      if (allowances.waitMs > 0) continue;
      await allowances.spend();
      deliveries.push({ ...waiting, address, dispatch, spent });
    }
    return deliveries;
  });
}

/** A message that did not go counts against no limit, and is judged afresh at its next turn. */
export function putBack(database: Database, delivery: Delivery, now: number): Promise<void> {
  return database.transaction([LOCK], async (tx) => {
    await refund(tx, delivery.spent);
    await tx.query(
      `insert into deliveries ("noticeId", "userId", source, "dueAt")
       select id, "userId", $2::uuid, $3::bigint from notices where id = any($1::uuid[])`,
      [delivery.noticeIds, delivery.source, now + RETRY_AFTER],
    );
  });
}
