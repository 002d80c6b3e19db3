import { HOUR, MINUTE, SIGN_IN_LIMITS } from "@pelada/core";
import type { Op, Refusal, SyncRequest, SyncResponse, SyncService } from "@pelada/core";
import type { Clock } from "../clock";
import { keysOf, readAllowances, refund, type Allowance } from "../database/allowances";
import type { Database } from "../database/database";
import { SYNC_LIMITS, type Pace } from "./pace";

export interface SyncParts {
  sync: SyncService;
  database: Database;
  clock: Clock;
  pace: Pace;
}

const isJoin = ({ command }: Op) => command === "joinGroup";

/**
 * An account can guess at invite codes no faster than an address can. Each try is counted before it
 * runs, or many sent at once would all find room. Gives the joins that did, and why the rest wait.
 */
function countGuesses({ database, clock }: SyncParts, guesses: Allowance[], joins: Op[]) {
  return database.transaction(keysOf(guesses), async (tx) => {
    const allowances = await readAllowances(tx, guesses, clock());
    const counted = joins.slice(0, allowances.left());
    if (counted.length > 0) await allowances.spend(guesses, counted.length);
    const waitMs = allowances.waitMs || SIGN_IN_LIMITS.unknownInvitesPerAddress.windowMs;
    const figures = { minutes: Math.ceil(waitMs / MINUTE) };
    return { counted, refusal: { code: "too_many_links", figures } satisfies Refusal };
  });
}

function tooMuchToday({ pace }: SyncParts, userId: string): Refusal | undefined {
  const hours = Math.ceil(pace.newRows.waitMs(userId) / HOUR);
  const figures = { hours, limit: SYNC_LIMITS.newRows.max };
  return hours > 0 ? { code: "too_much_today", figures } : undefined;
}

/** Syncs, refusing only the ops that are past one of the account's limits. */
export async function syncWithinLimits(
  parts: SyncParts,
  request: SyncRequest,
  token?: string,
): Promise<SyncResponse> {
  const { userId, ops } = request;
  const limit = SIGN_IN_LIMITS.unknownInvitesPerAddress;
  const guesses = [{ key: `unknownInvitesPerUser:${userId}`, limit }];
  const joins = ops.filter(isJoin);
  const guessing = joins.length > 0 ? await countGuesses(parts, guesses, joins) : null;
  const full = tooMuchToday(parts, userId);

  const response = await parts.sync.sync(request, {
    token,
    refusalOf: (op) =>
      full ?? (isJoin(op) && !guessing?.counted.includes(op) ? guessing?.refusal : undefined),
    added: (rows) => parts.pace.newRows.add(userId, rows),
  });

  const wasWrong = (op: Op) =>
    response.results.some(({ id, refusal }) => id === op.id && refusal?.code === "invite_invalid");
  const real = guessing?.counted.filter((op) => !wasWrong(op)).length;
  if (real) await refund(parts.database, guesses, real);
  return response;
}
