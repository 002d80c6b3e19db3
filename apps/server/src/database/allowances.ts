// Not rate-limiter-flexible or @fastify/rate-limit: they count one key at a time, outside the
// caller's transaction and by the wall clock. A code is judged and counted against several limits
// in one transaction, all or none, by the server's injected clock.
import { inArray, sql } from "drizzle-orm";
import { ApiError, countUse, waitForUse, type RateLimit } from "@pelada/core";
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
  const waitMs = Math.max(
    ...allowances.map(({ key, limit }) => waitForUse(counterOf(key), limit, now)),
  );

  return {
    /** How long until every allowance has room: 0 if they have it now. */
    waitMs,
    refuseIfSpent(): void {
      if (waitMs === 0) return;
      throw new ApiError({ error: "rate_limited", retryAfterSeconds: Math.ceil(waitMs / 1000) });
    },
    /** Counts one use of each of `spent`, which must be among those read. */
    async spend(spent = allowances): Promise<void> {
      const uses = spent.map((each) => ({
        ...each,
        ...countUse(counterOf(each.key), each.limit, now),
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
export async function refund(tx: Connection, allowances: readonly Allowance[]): Promise<void> {
  await tx.orm
    .update(counters)
    .set({ count: sql`greatest(${counters.count} - 1, 0)` })
    .where(inArray(counters.key, keysOf(allowances)));
}
