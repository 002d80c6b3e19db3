// Not rate-limiter-flexible or @fastify/rate-limit: they count one key at a time, outside the
// caller's transaction and by the wall clock. A code is judged and counted against several limits
// in one transaction, all or none, by the server's injected clock.
import { inArray, sql } from "drizzle-orm";
import { ApiError, countUse, usesLeft, waitForUse, type RateLimit } from "@pelada/core";
import type { Connection } from "./connection";
import { counters } from "./schema/sign-in";

/** One rate limit as it applies to one contact, address or server. */
export interface Allowance {
  key: string;
  limit: RateLimit;
  /** For a limit of the whole server: what the log says, once a window, when it is used up. */
  reached?: string;
}

/** The locks to hold from `readAllowances` to `spend`. */
export function keysOf(allowances: readonly Allowance[]): string[] {
  return allowances.map(({ key }) => key);
}

export async function readAllowances(
  connection: Connection,
  allowances: readonly Allowance[],
  now: number,
) {
  const rows = await connection.orm
    .select()
    .from(counters)
    .where(inArray(counters.key, keysOf(allowances)));
  const counterOf = (key: string) => rows.find((row) => row.key === key);
  const waitFor = (some: readonly Allowance[]) =>
    Math.max(...some.map(({ key, limit }) => waitForUse(counterOf(key), limit, now)));
  const left = (some = allowances) =>
    Math.min(...some.map(({ key, limit }) => usesLeft(counterOf(key), limit, now)));

  // Each takes some of the allowances that were read, or else all of them.
  return {
    /** How long until every allowance has room: 0 if they have it now. */
    waitMs: waitFor(allowances),
    /** How many uses they all have room for. */
    left,
    /** Whether there are any, and they have room. */
    hasReserve: (some: readonly Allowance[]) => some.length > 0 && left(some) > 0,
    refuseIfSpent(some = allowances): void {
      const waitMs = waitFor(some);
      if (waitMs === 0) return;
      throw new ApiError({ error: "rate_limited", retryAfterSeconds: Math.ceil(waitMs / 1000) });
    },
    async spend(some = allowances, times = 1): Promise<void> {
      const uses = some.map((each) => ({
        ...each,
        ...countUse(counterOf(each.key), each.limit, now, times),
      }));
      await connection.orm
        .insert(counters)
        .values(uses.map(({ key, count, resetsAt }) => ({ key, count, resetsAt })))
        .onConflictDoUpdate({
          target: counters.key,
          set: { count: sql`excluded.count`, resetsAt: sql`excluded."resetsAt"` },
        });
      for (const use of uses) if (use.count >= use.limit.max) await logReached(connection, use);
    },
  };
}

/** A refund can take a limit back under its mark, so a row remembers that this window was logged. */
async function logReached(
  connection: Connection,
  { key, reached, resetsAt }: Allowance & { resetsAt: number },
): Promise<void> {
  if (!reached) return;
  const first = await connection.orm
    .insert(counters)
    .values({ key: `reached:${key}:${resetsAt}`, count: 1, resetsAt })
    .onConflictDoNothing()
    .returning();
  if (first.length > 0)
    console.warn(`${reached} It resets at ${new Date(resetsAt).toISOString()}.`);
}

/** Gives back a use that came to nothing. */
export async function refund(
  tx: Connection,
  allowances: readonly Allowance[],
  times = 1,
): Promise<void> {
  await tx.orm
    .update(counters)
    .set({ count: sql`greatest(${counters.count} - ${times}, 0)` })
    .where(inArray(counters.key, keysOf(allowances)));
}
