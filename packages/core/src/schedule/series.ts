import type { Context } from "../engine/context";
import { derivedId } from "../engine/ids";
import { byId } from "../engine/query";
import { WEEK } from "../engine/time";
import { timer, whenSaved } from "../engine/topic";
import { capacityOf } from "../people/group";
import type { Group } from "../people/rows";
import { breakOn, sleepsAt } from "./break-days";
import { timesOf } from "./details";
import { calledOff, currentGames, isDormant, overlapping } from "./game";
import { addDays, instantOf, localDate, weekdayOf } from "./local-time";
import type { Pattern, Series, Session } from "./rows";

const MADE_AHEAD = 8 * WEEK;

export function weeklyGameId(groupId: string, ordinal: number): string {
  return derivedId("game", groupId, ordinal);
}

export function patternOf(group: Group): Pattern {
  const { weekday, startTime, zone, durationMin, venueName, lat, lng, dailyFeeCents } = group;
  const capacity = capacityOf(group);
  return { weekday, startTime, zone, durationMin, venueName, lat, lng, capacity, dailyFeeCents };
}

/** A game like the weekly ones, but outside the series. */
export function newGame(id: string, groupId: string, date: string, pattern: Pattern): Session {
  const { startTime, zone, durationMin, venueName, lat, lng, capacity, dailyFeeCents } = pattern;
  return {
    ...{ id, groupId, date, startTime, zone, durationMin, venueName, lat, lng, capacity },
    ...timesOf({ date, startTime, zone, durationMin }),
    dailyFeeCents,
    ordinal: null,
    weeklyDate: null,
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

/** The weekly game that is not made yet, so many weeks after the first such. */
function unmadeGame(series: Series, weeks: number, now: number): Session {
  const ordinal = series.nextOrdinal + weeks;
  const date = addDays(series.nextDate, 7 * weeks);
  const id = weeklyGameId(series.id, ordinal);
  const game = { ...newGame(id, series.id, date, series.pattern), ordinal, weeklyDate: date };
  return breakOn(series.breaks, date) ? calledOff(game, "break", now) : game;
}

/** The weekly game that will be made for this date, when its time comes. */
export function foreseenGame(series: Series, date: string, now: number): Session | undefined {
  // Date-only strings parse as UTC, where every week is as long as any other.
  const weeks = (Date.parse(date) - Date.parse(series.nextDate)) / WEEK;
  const foreseen = series.makeAt !== null && weeks >= 0 && Number.isInteger(weeks);
  return foreseen ? unmadeGame(series, weeks, now) : undefined;
}

/** The first date with this weekday, from today, whose start is not behind. */
export function firstDate({ weekday, startTime, zone }: Pattern, now: number): string {
  const today = localDate(now, zone);
  const date = addDays(today, (weekday - weekdayOf(today) + 7) % 7);
  return instantOf(date, startTime, zone) >= now ? date : addDays(date, 7);
}

export function makeGames(ctx: Context, series: Series): void {
  if (isDormant(ctx, series.id)) {
    ctx.update("series", series.id, { makeAt: null });
    return;
  }
  // A late sweep makes just the games that a punctual one would have made.
  const horizon = Math.min(ctx.now, sleepsAt(series)) + MADE_AHEAD;
  const games: Session[] = [];
  let next = unmadeGame(series, 0, ctx.now);
  while (next.startsAt <= horizon) {
    games.push(next);
    next = unmadeGame(series, games.length, ctx.now);
  }
  ctx.preload(games.map((game) => byId("sessions", game.id)));
  const others = currentGames(ctx, series.id);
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

export const startSeries = whenSaved("groups", (ctx, group, before) => {
  if (before) return;
  const pattern = patternOf(group);
  const series = ctx.insert("series", {
    id: group.id,
    nextOrdinal: 0,
    nextDate: firstDate(pattern, ctx.now),
    makeAt: null,
    pattern,
    breaks: [],
    openedAt: ctx.now,
    asleep: false,
  });
  makeGames(ctx, series);
});

export const extendSeries = timer("series", { dueAt: (row) => row.makeAt, run: makeGames });
