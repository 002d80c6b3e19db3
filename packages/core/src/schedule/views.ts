import type { Reader, Sight } from "../engine/query";
import type { Billing, Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { groupView } from "../people/views";
import { breakOn } from "./break-days";
import { awaitsOpening } from "./dormancy";
import { currentGames, isAtUsualTime } from "./game";
import { addDays, localDate, weekdayOf } from "./local-time";
import { coveredDays, weekliesOf, weeklyOf } from "./pattern";
import type { Pattern } from "./rows";
import { firstDate } from "./series";

/** Why a group may have no next game. */
export function lullView(sight: Sight, groupId: string) {
  const place = groupView(sight, groupId);
  const schedule = sight.db.get("schedules", groupId);
  if (!place || !schedule) return null;
  const today = localDate(sight.now, place.group.zone);
  const ahead = currentGames(sight.db, groupId).find(({ date }) => date >= today);
  return {
    archived: place.group.archived,
    asleep: schedule.asleep,
    onBreak:
      breakOn(schedule.breaks, today) ?? (ahead && breakOn(schedule.breaks, ahead.date)) ?? null,
    admin: isAdmin(place.me),
  };
}

export function awaitsOpeningView({ db, now }: Sight, groupId: string): boolean {
  const schedule = db.get("schedules", groupId);
  return !!schedule && awaitsOpening(schedule, now);
}

/** What the group's form starts from, for one of its days or else the first. */
export function groupFieldsView({ db }: Sight, groupId: string, seriesId?: string) {
  const group = db.get("groups", groupId);
  const series = weeklyOf(db, groupId, seriesId)?.series;
  return group && series && !series.ended
    ? { ...group, ...series.pattern, seriesId: series.id }
    : null;
}

/** The next two dates on which a new day could start. */
export function firstDatesView(
  { db, now }: Sight,
  groupId: string,
  day: Pick<Pattern, "weekday" | "startTime">,
) {
  const weekly = weeklyOf(db, groupId);
  const first = weekly && firstDate({ ...weekly.usual, ...day }, now);
  return first ? [first, addDays(first, 7)] : [];
}

/** When the group plays these days: a change that starts in some weeks does not show yet. */
export function playingDays(db: Reader, groupId: string, now: number) {
  const games = currentGames(db, groupId);
  return weekliesOf(db, groupId).map(({ series: { id, pattern } }) => {
    const ahead = games.filter(
      (game) => game.seriesId === id && now < game.endsAt && isAtUsualTime(game),
    );
    const [next] = ahead;
    const { startTime } = next ?? pattern;
    const { venueName } = ahead.find(({ own }) => !own.includes("venueName")) ?? pattern;
    const weekday = next ? weekdayOf(next.date) : pattern.weekday;
    return { id, weekday, startTime, venueName, everyWeeks: pattern.everyWeeks };
  });
}

export const playingDaysView = ({ db, now }: Sight, groupId: string) =>
  playingDays(db, groupId, now);

/** On which days this person would be a regular, once they pay this way. */
export function daysAsView({ db }: Sight, person: Membership, billing: Billing): string[] | null {
  if (billing === "daily") return null;
  return person.billing === "daily" ? coveredDays(db, person.groupId) : person.days;
}
