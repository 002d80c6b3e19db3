import { HOUR, MINUTE, perDay, URGENT_WITHIN } from "@pelada/core";
import type { Language } from "@pelada/core";
import { eq } from "drizzle-orm";
import { readAllowances, refund } from "../database/allowances";
import type { Allowance } from "../database/allowances";
import type { Connection, Database } from "../database/database";
import { noticeClaims } from "../database/schema/notices";
import { isInvite } from "./message";

const UNSEEN_FOR = MINUTE;
/** After downtime, news this old would only confuse. It is still in the inbox. */
const STALE_AFTER = HOUR;
const RETRY_AFTER = 5 * MINUTE;
const PER_PERSON = perDay(10);
const INVITES_PER_PERSON = perDay(5);
/** One lock covers the claims and every counter of notices. */
const LOCK = "urgent notices";

interface DueNotice {
  id: string;
  userId: string;
  kind: string;
  language: Language;
  /** Null when the person turned these off, or has deleted their account. */
  address: string | null;
  /** Where the invite that it is about stands now. */
  booking: string | null;
  /** Whether its game, or a near one that its break or archiving called off, is still cancelled. */
  cancelled: boolean;
  /** Whether the person has a place in its game. */
  confirmed: boolean;
}

export interface Claim extends DueNotice {
  address: string;
  spent: Allowance[];
}

function findDue(sql: Connection, now: number, most: number): Promise<DueNotice[]> {
  return sql.query<DueNotice>(
    `select n.id, n."userId", n.kind, u.language,
       case when s."urgentByContact" is not false then a.contact end as address,
       i.booking,
       case when g.id is not null then g."cancelledAt" is not null else exists (
         select from sessions near
         where near."groupId" = (n.details ->> 'groupId')::uuid and not near.closed
           and near."cancelledAt" = n."createdAt" and near."startsAt" <= n."createdAt" + $5
       ) end as cancelled,
       exists (
         select from attendances p join memberships m on m.id = p."membershipId"
         where p."sessionId" = g.id and m."userId" = n."userId" and p.status = 'confirmed'
       ) as confirmed
     from notices n
     join users u on u.id = n."userId"
     left join accounts a on a.id = n."userId"
     left join "noticeSettings" s on s.id = n."userId"
     left join invites i on i.id = (n.details ->> 'inviteId')::uuid
     left join sessions g on g.id = (n.details ->> 'sessionId')::uuid
     left join "noticeClaims" c on c."noticeId" = n.id
     where n.urgent and n."seenAt" is null and n."createdAt" between $1 and $2
       and (c."noticeId" is null or c."retryAt" <= $3)
     order by n."createdAt", n.id limit $4`,
    [now - STALE_AFTER, now - UNSEEN_FOR, now, most, URGENT_WITHIN],
  );
}

const CALLS_OFF: string[] = ["game_cancelled", "break_taken", "group_archived"];

/** An invite that has closed, a place that was lost, or an undone cancellation is no longer true. */
function isOvertaken({ kind, booking, cancelled, confirmed }: DueNotice): boolean {
  if (isInvite(kind)) return booking !== "sent";
  if (kind === "promoted") return !confirmed;
  return CALLS_OFF.includes(kind) && !cancelled;
}

function allowancesOf({ userId, kind }: DueNotice, dailyLimit: number): Allowance[] {
  return [
    { key: "notices", limit: perDay(dailyLimit) },
    { key: `notices:${userId}`, limit: PER_PERSON },
    ...(isInvite(kind) ? [{ key: `inviteNotices:${userId}`, limit: INVITES_PER_PERSON }] : []),
  ];
}

/**
 * Takes on the `most` oldest notices that are due, so that no other process does. Gives those of
 * them to send, or null if none was due. A crash after this loses a message rather than repeating it.
 */
export async function claimDue(
  database: Database,
  now: number,
  {
    most,
    dailyLimit,
    canReach,
  }: { most: number; dailyLimit: number; canReach: (address: string) => boolean },
): Promise<Claim[] | null> {
  if ((await findDue(database, now, 1)).length === 0) return null;
  return database.transaction([LOCK], async (tx) => {
    const claims: Claim[] = [];
    const due = await findDue(tx, now, most);
    if (due.length === 0) return null;
    await tx.orm
      .insert(noticeClaims)
      .values(due.map(({ id }) => ({ noticeId: id })))
      .onConflictDoUpdate({ target: noticeClaims.noticeId, set: { retryAt: null } });
    for (const notice of due) {
      const { address } = notice;
      if (!address || !canReach(address) || isOvertaken(notice)) continue;
      const spent = allowancesOf(notice, dailyLimit);
      const allowances = await readAllowances(tx, spent, now);
      if (allowances.waitMs > 0) continue;
      await allowances.spend();
      claims.push({ ...notice, address, spent });
    }
    return claims;
  });
}

/** A message that did not go counts against no limit, and is tried again until it is stale. */
export function giveBack(database: Database, claim: Claim, now: number): Promise<void> {
  return database.transaction([LOCK], async (tx) => {
    await refund(tx, claim.spent);
    await tx.orm
      .update(noticeClaims)
      .set({ retryAt: now + RETRY_AFTER })
      .where(eq(noticeClaims.noticeId, claim.id));
  });
}
