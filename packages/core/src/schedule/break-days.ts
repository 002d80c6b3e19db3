import type { Context } from "../engine/context";
import { WEEK } from "../engine/time";
import type { Group } from "../people/rows";
import { addDays, instantOf } from "./local-time";
import type { Break, Schedule } from "./rows";

const SLEEPS_AFTER = 8 * WEEK;

export function breakOn(breaks: readonly Break[], date: string): Break | undefined {
  return breaks.find(({ from, to }) => from <= date && date <= to);
}

/** Eight weeks after the group was last opened, with the clock stopped during breaks. */
export function sleepTime(
  { openedAt, breaks }: Pick<Schedule, "openedAt" | "breaks">,
  zone: string,
) {
  let moment = openedAt + SLEEPS_AFTER;
  for (const { from, to } of breaks) {
    const starts = Math.max(instantOf(from, "00:00", zone), openedAt);
    const ends = instantOf(addDays(to, 1), "00:00", zone);
    if (starts < moment && starts < ends) moment += ends - starts;
  }
  return moment;
}

/** Every change to a schedule goes through here, so that it knows when it will fall asleep. */
export function saveSchedule(ctx: Context, group: Group, changes: Partial<Schedule>): void {
  const schedule = { ...ctx.need("schedules", group.id), ...changes };
  const sleepsAt = group.archived || schedule.asleep ? null : sleepTime(schedule, group.zone);
  ctx.update("schedules", group.id, { ...changes, sleepsAt });
}
