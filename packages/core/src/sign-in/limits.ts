import { DAY, HOUR } from "../engine/time";

/** At most `max` uses in a window that starts with the first of them. */
export interface RateLimit {
  max: number;
  windowMs: number;
}

export interface RateCounter {
  count: number;
  resetsAt: number;
}

export function perDay(max: number): RateLimit {
  return { max, windowMs: DAY };
}

/** An address is a whole Wi-Fi, or a carrier's gateway, so its limits leave room for a crowd. */
export const SIGN_IN_LIMITS = {
  codesPerContactHourly: { max: 10, windowMs: HOUR },
  codesPerContactDaily: perDay(20),
  codesPerAddressHourly: { max: 200, windowMs: HOUR },
  codesPerAddressDaily: perDay(500),
  wrongTriesPerContact: perDay(20),
  wrongTriesPerAddress: { max: 300, windowMs: HOUR },
  /** Kept for the devices on which an account has been signed in, whatever others have used up. */
  codesOnKnownDevices: perDay(10),
  wrongTriesOnKnownDevices: perDay(5),
  unknownInvitesPerAddress: { max: 60, windowMs: HOUR },
} satisfies Record<string, RateLimit>;

/** Milliseconds until one more use is allowed: 0 if it is allowed now. */
export function waitForUse(
  counter: RateCounter | undefined,
  limit: RateLimit,
  now: number,
): number {
  if (!counter || now >= counter.resetsAt) return limit.max > 0 ? 0 : limit.windowMs;
  return counter.count < limit.max ? 0 : counter.resetsAt - now;
}

export function usesLeft(counter: RateCounter | undefined, limit: RateLimit, now: number): number {
  return Math.max(0, limit.max - (counter && now < counter.resetsAt ? counter.count : 0));
}

export function countUse(
  counter: RateCounter | undefined,
  limit: RateLimit,
  now: number,
  times = 1,
): RateCounter {
  return counter && now < counter.resetsAt
    ? { count: counter.count + times, resetsAt: counter.resetsAt }
    : { count: times, resetsAt: now + limit.windowMs };
}
