import { ApiError, countUse, MINUTE, perDay, waitForUse } from "@pelada/core";
import type { RateCounter, RateLimit } from "@pelada/core";
import type { Clock } from "../clock";

/**
 * For one account on one process. A device sends one request at a time, so only a runaway script
 * comes near them: a month offline is 20 requests of ops, five years of history 60 pages, and a
 * game night adds a few hundred rows.
 */
export const SYNC_LIMITS = {
  requests: { max: 1_200, windowMs: MINUTE },
  ops: { max: 12_000, windowMs: MINUTE },
  newRows: perDay(50_000),
} satisfies Record<string, RateLimit>;

/**
 * Counted in memory: a counter in the database would add a write to every pull. The stores of
 * rate-limiter-flexible and @fastify/rate-limit read the wall clock, and take no injected one.
 */
export function createTally(clock: Clock, limit: RateLimit) {
  const counters = new Map<string, RateCounter>();

  /** Counters are kept in the order in which they end. */
  function forgetEnded(now: number): void {
    for (const [userId, { resetsAt }] of counters) {
      if (resetsAt > now) return;
      counters.delete(userId);
    }
  }

  const waitMs = (userId: string) => waitForUse(counters.get(userId), limit, clock());

  function add(userId: string, uses: number): void {
    if (uses === 0) return;
    const now = clock();
    forgetEnded(now);
    counters.set(userId, countUse(counters.get(userId), limit, now, uses));
  }

  /** Throws `rate_limited` once the account has used it up. */
  function spend(userId: string, uses = 1): void {
    const retryAfterSeconds = uses > 0 ? Math.ceil(waitMs(userId) / 1000) : 0;
    if (retryAfterSeconds > 0) throw new ApiError({ error: "rate_limited", retryAfterSeconds });
    add(userId, uses);
  }

  return { waitMs, add, spend };
}

export type Tally = ReturnType<typeof createTally>;
export type Pace = Record<keyof typeof SYNC_LIMITS, Tally>;

export const createPace = (clock: Clock): Pace => ({
  requests: createTally(clock, SYNC_LIMITS.requests),
  ops: createTally(clock, SYNC_LIMITS.ops),
  newRows: createTally(clock, SYNC_LIMITS.newRows),
});
