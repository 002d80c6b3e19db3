import { ApiError, countUse, MINUTE, waitForUse } from "@pelada/core";
import type { RateCounter, RateLimit } from "@pelada/core";
import type { Clock } from "../clock";

/**
 * For one account on one process. A device sends one request at a time, so only a runaway script
 * comes near them: a month offline is 20 requests of ops, and five years of history 60 pages.
 */
export const SYNC_LIMITS = {
  requests: { max: 1_200, windowMs: MINUTE },
  ops: { max: 12_000, windowMs: MINUTE },
} satisfies Record<string, RateLimit>;

export type Pace = ReturnType<typeof createPace>;

/**
 * Counted in memory: a counter in the database would add a write to every pull. The stores of
 * rate-limiter-flexible and @fastify/rate-limit read the wall clock, and take no injected one.
 */
export function createPace(clock: Clock) {
  const counters = new Map<string, RateCounter>();

  /** Counters are kept in the order in which they end. */
  function forgetEnded(now: number): void {
    for (const [key, { resetsAt }] of counters) {
      if (resetsAt > now) return;
      counters.delete(key);
    }
  }

  /** Throws `rate_limited` once the account has used up its minute. */
  return function spend(userId: string, what: keyof typeof SYNC_LIMITS, uses = 1): void {
    if (uses === 0) return;
    const now = clock();
    forgetEnded(now);
    const key = `${what}:${userId}`;
    const counter = counters.get(key);
    const waitMs = waitForUse(counter, SYNC_LIMITS[what], now);
    if (waitMs > 0) {
      throw new ApiError({ error: "rate_limited", retryAfterSeconds: Math.ceil(waitMs / 1000) });
    }
    const { count, resetsAt } = countUse(counter, SYNC_LIMITS[what], now);
    counters.set(key, { count: count + uses - 1, resetsAt });
  };
}
