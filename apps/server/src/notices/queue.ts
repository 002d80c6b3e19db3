import { dispatchesOf, MINUTE, perDay } from "@pelada/core";
import type { Dispatch, Parcel, Query } from "@pelada/core";
import { readAllowances, refund } from "../database/allowances";
import type { Allowance } from "../database/allowances";
import type { Connection, Database } from "../database/database";
import { logFailure } from "../log";
import { channelOf, type Senders } from "../senders/senders";
import { fetchRows } from "../sync/reading";
import { endMessageLink, makeMessageLink } from "./message-links";

const RETRY_AFTER = 5 * MINUTE;
/**
 * Counted apart, so that reminders never crowd out what is urgent. A limit for each group keeps one
 * from using up what a person would hear from their others.
 */
const LIMITS = {
  urgent: {
    name: "notices",
    person: perDay(10),
    personAndGroup: perDay(6),
    reached: "DAILY_NOTICE_LIMIT is reached: no urgent notice goes by SMS or e-mail.",
  },
  mail: {
    name: "reminders",
    person: perDay(4),
    personAndGroup: perDay(3),
    reached: "DAILY_NOTICE_LIMIT is reached: no reminder goes by e-mail.",
  },
};
const SHARE_OF_A_GROUP = 1 / 4;
/** One lock covers the queue and every counter of notices. */
const LOCK = "deliveries";

/** All that waits for one person from one source, and is as urgent. */
interface Waiting extends Parcel {
  /** In order of preference. A deleted account has none. */
  addresses: (string | null)[] | null;
}

/** A message that has left the queue and been counted. */
export interface Delivery extends Waiting {
  address: string;
  dispatch: Dispatch;
  /** Of its links. */
  secret: string;
  spent: Allowance[];
}

export interface Room {
  most: number;
  dailyLimit: number;
  channels: Senders["channels"];
}

/** What is not due yet goes along with what is, since it may undo it. Ids are in order of making. */
async function takeWaiting(tx: Connection, now: number, most: number): Promise<Waiting[]> {
  // A notice that was seen in time must not cut short the wait of a later one.
  await tx.query(
    `delete from deliveries d where "dueAt" <= $1::bigint
       and ((select "seenAt" from notices where id = d."noticeId") is not null
         or not urgent and (select coalesce(email, contact) not like '%@%'
           from accounts where id = d."userId"))`,
    [now],
  );
  return tx.query<Waiting>(
    `with taken as (
       delete from deliveries where ("userId", source, urgent) in (
         select "userId", source, urgent from deliveries where "dueAt" <= $1::bigint
         order by urgent desc, "dueAt" limit $2::int)
       returning *)
     select "userId", source, urgent,
       (select json_build_array(contact, email) from accounts where id = taken."userId") as addresses,
       json_agg("noticeId" order by (select version from notices where id = "noticeId")) as "noticeIds"
     from taken group by "userId", source, urgent order by urgent desc, min("dueAt"), "userId"`,
    [now, most],
  );
}

function allowancesOf(waiting: Waiting, { limits }: Dispatch, dailyLimit: number) {
  const { userId, source, urgent } = waiting;
  const { name, person, personAndGroup, reached } = LIMITS[urgent ? "urgent" : "mail"];
  return [
    { key: name, limit: perDay(dailyLimit), reached },
    { key: `${name}From:${source}`, limit: perDay(Math.ceil(dailyLimit * SHARE_OF_A_GROUP)) },
    { key: `${name}:${userId}`, limit: person },
    { key: `${name}:${userId}:${source}`, limit: personAndGroup },
    ...limits.map((own) => ({ key: `${name}:${userId}:${own.name}`, limit: perDay(own.perDay) })),
  ];
}

function addressFor({ addresses, urgent }: Waiting, channels: Room["channels"]) {
  const usable = channels.filter((channel) => urgent || channel === "email");
  return addresses?.find((address) => address && usable.includes(channelOf(address)));
}

/**
 * Takes the oldest that are due off the queue, so that no other process does. Gives those of them
 * to send, or null if none was due. A crash after this loses a message rather than repeating it.
 */
export async function takeDue(
  database: Database,
  now: number,
  { most, dailyLimit, channels }: Room,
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
      const [address, dispatch] = [addressFor(waiting, channels), dispatches[index]];
      if (!dispatch || !address) continue;
      const spent = allowancesOf(waiting, dispatch, dailyLimit);
      const allowances = await readAllowances(tx, spent, now);
      if (allowances.waitMs > 0) continue;
      await allowances.spend();
      const { userId, urgent } = waiting;
      const noticeIds = dispatch.lines.map(({ noticeId }) => noticeId);
      const secret = await makeMessageLink(tx, { userId, noticeIds, urgent, sentAt: now });
      deliveries.push({ ...waiting, address, dispatch, secret, spent });
    }
    return deliveries;
  });
}

/** A message that did not go counts against no limit, keeps no link, and is judged afresh at its next turn. */
export function putBack(database: Database, delivery: Delivery, now: number): Promise<void> {
  return database.transaction([LOCK], async (tx) => {
    await refund(tx, delivery.spent);
    await endMessageLink(tx, delivery.secret);
    await tx.query(
      `insert into deliveries ("noticeId", "userId", source, urgent, "dueAt")
       select id, "userId", $2::uuid, urgent, $3::bigint from notices where id = any($1::uuid[])`,
      [delivery.noticeIds, delivery.source, now + RETRY_AFTER],
    );
  });
}
