import type { Sight } from "../engine/query";
import { isAdmin } from "../people/viewer";
import { groupView } from "../people/views";
import { breakOn } from "./break-days";
import { whyNotCancel, whyNotRestore } from "./cancel";
import { lastDate } from "./details";
import { currentGames, gameState, hasStarted, isDropped, isLive, nextGame } from "./game";
import { holidayOn } from "./holidays";
import { datesOfMonth, localDate, weekdayOf } from "./local-time";
import { whyNotChange } from "./one-game";
import { weekliesOf } from "./pattern";
import type { Session } from "./rows";
import { foreseenGames } from "./series";

/** The frame of the Schedule screen, which opens on the named game or else the next. */
export function scheduleView(sight: Sight, groupId: string, sessionId?: string) {
  const { db, now } = sight;
  const place = groupView(sight, groupId);
  const [first, ...others] = weekliesOf(db, groupId).map(({ series, usual }) => ({
    ...usual,
    seriesId: series.id,
  }));
  if (!place?.me.active || !first) return null;
  const { group, me } = place;
  const today = localDate(now, group.zone);
  const named = sessionId ? db.get("sessions", sessionId) : undefined;
  const shown = named?.groupId === groupId ? named : nextGame(db, groupId, now);
  const ahead = currentGames(db, groupId).find(({ date }) => date >= today);
  return {
    group,
    days: [first, ...others] as const,
    mayChange: isAdmin(me) && !group.archived,
    today,
    lastDate: lastDate(now, group.zone),
    opensOn: (shown ?? ahead)?.date ?? today,
  };
}

export type ScheduleFrame = NonNullable<ReturnType<typeof scheduleView>>;

const isWeekend = (weekday: number) => weekday === 0 || weekday === 6;

/** The day that an extra game starts as a copy of: on the same weekday, or else that part of the week. */
export function likeliestDay({ days }: ScheduleFrame, date: string) {
  const weekday = weekdayOf(date);
  return (
    days.find((day) => day.weekday === weekday) ??
    days.find((day) => isWeekend(day.weekday) === isWeekend(weekday)) ??
    days[0]
  );
}

export type DayKind =
  "game" | "changed" | "moved" | "cancelled" | "played" | "foreseen" | "break" | "holiday";

function kindOf(game: Session, now: number): DayKind {
  if (!isLive(game)) return "cancelled";
  if (gameState(game, now) === "finished") return "played";
  return Object.keys(game.was).length > 0 ? "changed" : "game";
}

export function dayView({ db, now }: Sight, groupId: string, date: string) {
  const group = db.get("groups", groupId);
  const games = db
    .where("sessions", { groupId, date })
    .filter((game) => !isDropped(game))
    .sort((a, b) => a.startsAt - b.startsAt)
    .map((game) => ({
      game,
      kind: kindOf(game, now),
      mayCancel: isLive(game) && !whyNotCancel(game, now),
      mayRestore: !isLive(game) && !whyNotRestore(game, now),
      mayChange: !whyNotChange(game, now),
      mayChangeFollowing: game.ordinal !== null && !hasStarted(game, now),
    }));
  return {
    games,
    /** The game that was on this day and is now on another. */
    left:
      db.where("sessions", { groupId, closed: false }).find(({ was }) => was.date === date) ?? null,
    /** A weekly game more than eight weeks away, which does not exist yet. */
    foreseen: foreseenGames(db, groupId, date, now).find(isLive) ?? null,
    onBreak: breakOn(db.get("schedules", groupId)?.breaks ?? [], date) ?? null,
    holiday: group ? holidayOn(date, group.state) : null,
  };
}

export type Day = ReturnType<typeof dayView>;
export type DayGame = Day["games"][number];

/** What marks each day of a month ("2027-05"). Plain days are left out. */
export function monthView(sight: Sight, groupId: string, month: string) {
  return datesOfMonth(month).flatMap((date) => {
    const { games, left, foreseen, onBreak, holiday } = dayView(sight, groupId, date);
    const kinds = games.map(({ kind }) => kind);
    if (left && games.length === 0) kinds.push("moved");
    if (foreseen) kinds.push("foreseen");
    if (holiday) kinds.push("holiday");
    if (onBreak && !games.some(({ game }) => isLive(game))) kinds.push("break");
    return kinds.length > 0 ? { date, kinds } : [];
  });
}

export const gameView = ({ db }: Sight, sessionId: string) => db.get("sessions", sessionId) ?? null;

export const breakOnView = ({ db }: Sight, groupId: string, date: string) =>
  breakOn(db.get("schedules", groupId)?.breaks ?? [], date) ?? null;
