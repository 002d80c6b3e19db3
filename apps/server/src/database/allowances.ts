import { inArray, sql } from "drizzle-orm";
import { ApiError, countUse, waitForUse, type RateLimit } from "@pelada/core";
import type { Connection } from "./connection";
import { counters } from "./schema/sign-in";

/** One rate limit as it applies to one contact, address or server. */
export interface Allowance {
  key: string;
  limit: RateLimit;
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
      await connection.orm
        .insert(counters)
        .values(spent.map(({ key, limit }) => ({ key, ...countUse(counterOf(key), limit, now) })))
        .onConflictDoUpdate({
          target: counters.key,
          set: { count: sql`excluded.count`, resetsAt: sql`excluded."resetsAt"` },
        });
    },
  };
}

/** Gives back a use that came to nothing. */
export async function refund(tx: Connection, allowances: readonly Allowance[]): Promise<void> {
  await tx.orm
    .update(counters)
    .set({ count: sql`greatest(${counters.count} - 1, 0)` })
    .where(inArray(counters.key, keysOf(allowances)));
}
