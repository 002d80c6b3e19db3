import type { Context } from "../engine/context";
import { derivedId } from "../engine/ids";
import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { WEEK } from "../engine/time";
import { timer } from "../engine/topic";
import { breakOn } from "./break-days";
import { timesOf } from "./details";
import { calledOff, currentGames, overlapping, scheduleReads } from "./game";
import { addDays, instantOf, localDate, weekdayOf } from "./local-time";
import { weekliesOf } from "./pattern";
import type { Usual, Weekly } from "./pattern";
import type { Series, Session } from "./rows";

const MADE_AHEAD = 8 * WEEK;

export function weeklyGameId(seriesId: string, ordinal: number): string {
  return derivedId("game", seriesId, ordinal);
}

/** A game like the weekly ones, but outside the series. */
export function newGame(id: string, date: string, { series, usual }: Weekly): Session {
  const { weekday: _, everyWeeks: __, ...details } = usual;
  return {
    ...{ id, groupId: series.groupId, seriesId: series.id, date },
    ...details,
    ...timesOf({ ...details, date }),
    ordinal: null,
    weeklyDate: null,
    movedToId: null,
    revision: 0,
    own: [],
    was: {},
    cancelledAt: null,
    cancelCause: null,
    cancelReason: null,
    finishedAt: null,
    drawn: false,
    matchRunning: false,
    hasResult: false,
    closed: false,
  };
}

/** The weekly game that is not made yet, so many turns after the first such. */
function unmadeGame(weekly: Weekly, turns: number, now: number): Session {
  const { series, schedule } = weekly;
  const ordinal = series.nextOrdinal + turns;
  const date = addDays(series.nextDate, 7 * series.pattern.everyWeeks * turns);
  const game = {
    ...newGame(weeklyGameId(series.id, ordinal), date, weekly),
    ordinal,
    weeklyDate: date,
  };
  return breakOn(schedule.breaks, date) ? calledOff(game, "break", now) : game;
}

/** How many of the series' games fit between its next unmade one and this date. */
export function turnsUntil({ nextDate, pattern }: Series, date: string): number {
  // Date-only strings parse as UTC, where every week is as long as any other.
  return (Date.parse(date) - Date.parse(nextDate)) / (pattern.everyWeeks * WEEK);
}

/** The weekly games that will be made for this date, when their time comes. */
export function foreseenGames(db: Reader, groupId: string, date: string, now: number): Session[] {
  return weekliesOf(db, groupId).flatMap((weekly) => {
    const turns = turnsUntil(weekly.series, date);
    const foreseen = weekly.series.makeAt !== null && turns >= 0 && Number.isInteger(turns);
    return foreseen ? unmadeGame(weekly, turns, now) : [];
  });
}

/** The first date with this weekday, from today, whose start is not behind. */
export function firstDate({ weekday, startTime, zone }: Usual, now: number): string {
  const today = localDate(now, zone);
  const date = addDays(today, (weekday - weekdayOf(today) + 7) % 7);
  return instantOf(date, startTime, zone) >= now ? date : addDays(date, 7);
}

function extend(ctx: Context, weekly: Weekly): void {
  const { series, schedule } = weekly;
  if (schedule.sleepsAt === null) {
    ctx.update("series", series.id, { makeAt: null });
    return;
  }
  // A late sweep makes just the games that a punctual one would have made.
  const horizon = Math.min(ctx.now, schedule.sleepsAt) + MADE_AHEAD;
  const games: Session[] = [];
  let next = unmadeGame(weekly, 0, ctx.now);
  while (next.startsAt <= horizon) {
    games.push(next);
    next = unmadeGame(weekly, games.length, ctx.now);
  }
  ctx.preload(games.map((game) => byId("sessions", game.id)));
  const others = currentGames(ctx, series.groupId);
  for (const game of games) {
    const clashes = game.cancelledAt === null && overlapping(game, others);
    ctx.insert("sessions", clashes ? calledOff(game, "overlap", ctx.now) : game);
  }
  ctx.update("series", series.id, {
    nextOrdinal: series.nextOrdinal + games.length,
    nextDate: next.date,
    makeAt: next.startsAt - MADE_AHEAD,
  });
}

/** Brings each of the group's series to eight weeks ahead or, if it is dormant, stops them. */
export function makeGames(ctx: Context, groupId: string): void {
  ctx.preload([byId("groups", groupId), ...scheduleReads({ groupId })]);
  for (const weekly of weekliesOf(ctx, groupId)) extend(ctx, weekly);
}

export function startSeries(
  ctx: Context,
  series: Pick<Series, "id" | "groupId" | "pattern" | "monthlyToo">,
  nextDate: string,
): void {
  ctx.insert("series", { ...series, nextOrdinal: 0, nextDate, makeAt: null, ended: false });
  makeGames(ctx, series.groupId);
}

export const extendSeries = timer("series", {
  dueAt: (series) => series.makeAt,
  run: (ctx, { groupId }) => makeGames(ctx, groupId),
});
