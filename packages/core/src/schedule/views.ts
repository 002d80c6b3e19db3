import type { Reader, Sight } from "../engine/query";
import { isAdmin } from "../people/viewer";
import { groupView } from "../people/views";
import { breakOn } from "./break-days";
import { awaitsOpening } from "./dormancy";
import { currentGames } from "./game";
import { localDate, weekdayOf } from "./local-time";
import { weekliesOf, weeklyOf } from "./pattern";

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

/** What the group's form starts from. */
export function groupFieldsView({ db }: Sight, groupId: string) {
  const group = db.get("groups", groupId);
  const weekly = weeklyOf(db, groupId);
  return group && weekly ? { ...group, ...weekly.series.pattern } : null;
}

/** When the group plays these days: a change that starts in some weeks does not show yet. */
export function playingDays(db: Reader, groupId: string, now: number) {
  const games = currentGames(db, groupId);
  return weekliesOf(db, groupId).map(({ series: { id, pattern } }) => {
    const next = games.find(
      ({ seriesId, own, endsAt }) =>
        seriesId === id && now < endsAt && !own.includes("date") && !own.includes("startTime"),
    );
    const { startTime, venueName } = next ?? pattern;
    return { id, weekday: next ? weekdayOf(next.date) : pattern.weekday, startTime, venueName };
  });
}

export const playingDaysView = ({ db, now }: Sight, groupId: string) =>
  playingDays(db, groupId, now);
