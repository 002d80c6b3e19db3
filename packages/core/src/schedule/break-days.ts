import { WEEK } from "../engine/time";
import { addDays, instantOf } from "./local-time";
import type { Break, Series } from "./rows";

const SLEEPS_AFTER = 8 * WEEK;

export function breakOn(breaks: readonly Break[], date: string): Break | undefined {
  return breaks.find(({ from, to }) => from <= date && date <= to);
}

/** Eight weeks after the group was last opened, with the clock stopped during breaks. */
export function sleepsAt({ openedAt, breaks, pattern: { zone } }: Series): number {
  let moment = openedAt + SLEEPS_AFTER;
  for (const { from, to } of breaks) {
    const starts = Math.max(instantOf(from, "00:00", zone), openedAt);
    const ends = instantOf(addDays(to, 1), "00:00", zone);
    if (starts < moment && starts < ends) moment += ends - starts;
  }
  return moment;
}
