import type { Match } from "./rows";

export const REGULATION_MIN = { least: 3, usual: 10, most: 45 } as const;
export const MAX_ADDED_MIN = 30;

/** No clock reads more than a day, however long a match is forgotten. */
export const MAX_CLOCK_SEC = 86_400;

export type MatchClock = Pick<
  Match,
  "state" | "playedMs" | "clockAt" | "regulationSec" | "addedSec"
>;

/** From timestamps alone, so that it survives a locked phone or a restart. */
export function playedMsAt(clock: MatchClock, now: number): number {
  const since = clock.state === "running" ? Math.max(now - clock.clockAt, 0) : 0;
  return Math.min(Math.round(clock.playedMs + since), MAX_CLOCK_SEC * 1000);
}

/** Of regulation and added time together. Negative once they have run out. */
export function msLeftAt(clock: MatchClock, now: number): number {
  return (clock.regulationSec + clock.addedSec) * 1000 - playedMsAt(clock, now);
}
