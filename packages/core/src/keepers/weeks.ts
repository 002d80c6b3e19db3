import { dequal } from "dequal/lite";
import type { Reader } from "../engine/query";
import { WEEK } from "../engine/time";
import { addDays, weekdayOf } from "../schedule/local-time";
import { dueCents, engagementOf, isUnpaid } from "./lifecycle";
import type { Invite } from "./rows";
import type { WeeklyEngagement } from "./weekly-rows";

export function weeklyEngagementOf(game: Parameters<typeof engagementOf>[0]): WeeklyEngagement {
  const { date, ...rest } = engagementOf(game);
  return { ...rest, weekday: weekdayOf(date) };
}

/** The first date after a client's last game that is on its weekday and not yet past. */
export function nextOnWeekday(last: string, today: string): string {
  const weeksAgo = Math.ceil((Date.parse(today) - Date.parse(last)) / WEEK);
  return addDays(last, 7 * Math.max(weeksAgo, 1));
}

/** Whether a game is what the keeper agreed to. A shorter one asks nothing more of them. */
export const isAsAgreed = (game: WeeklyEngagement, agreed: WeeklyEngagement) =>
  game.durationMin <= agreed.durationMin &&
  dequal({ ...game, durationMin: 0 }, { ...agreed, durationMin: 0 });

/** A weekly booking's games that are ahead or not paid for, earliest first. */
export function openWeeks(db: Reader, weeklyId: string): Invite[] {
  return [...db.where("invites", { weeklyId, closed: false })].sort(
    (a, b) => a.startsAt - b.startsAt,
  );
}

/** The weekly booking's other games that wait for an answer to the same change. */
export function changedAlike(db: Reader, invite: Invite): Invite[] {
  if (invite.weeklyId === null) return [];
  const terms = weeklyEngagementOf(invite);
  return openWeeks(db, invite.weeklyId).filter(
    (other) =>
      other.id !== invite.id && other.change !== null && dequal(weeklyEngagementOf(other), terms),
  );
}

/** What is unpaid of this game's month, or null while another of its games has yet to fall overdue. */
export function overdueOfMonth(db: Reader, { weeklyId, date }: Invite): number | null {
  const unpaid = openWeeks(db, weeklyId ?? "").filter(
    (week) => week.date.startsWith(date.slice(0, 7)) && isUnpaid(week),
  );
  return unpaid.every(({ pastDue }) => pastDue)
    ? unpaid.reduce((sum, week) => sum + dueCents(week), 0)
    : null;
}
