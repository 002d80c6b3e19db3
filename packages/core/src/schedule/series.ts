import type { Context } from "../engine/context";
import { derivedId } from "../engine/ids";
import { byId } from "../engine/query";
import { MINUTE, WEEK } from "../engine/time";
import { timer, whenSaved } from "../engine/topic";
import { capacityOf } from "../people/group";
import type { Group } from "../people/rows";
import { LIST_OPENS_BEFORE } from "./game";
import { addDays, instantOf, localDate, weekdayOf } from "./local-time";
import type { Series, Session } from "./rows";

const WEEKS_AHEAD = 8;

export function weeklyGameId(groupId: string, ordinal: number): string {
  return derivedId("game", groupId, ordinal);
}

function weeklyGame(group: Group, ordinal: number, date: string): Session {
  const { id: groupId, startTime, zone, durationMin, venueName, lat, lng, dailyFeeCents } = group;
  const startsAt = instantOf(date, startTime, zone);
  return {
    ...{ groupId, ordinal, date, startTime, zone, durationMin, venueName, lat, lng, dailyFeeCents },
    id: weeklyGameId(groupId, ordinal),
    startsAt,
    endsAt: startsAt + durationMin * MINUTE,
    opensAt: startsAt - LIST_OPENS_BEFORE,
    capacity: capacityOf(group),
    revision: 0,
    cancelledAt: null,
    finishedAt: null,
    drawn: false,
    matchRunning: false,
    hasResult: false,
    closed: false,
  };
}

/** The first of the group's weekdays whose start is not behind. */
function firstDate(group: Group, now: number): string {
  const today = localDate(now, group.zone);
  const date = addDays(today, (group.weekday - weekdayOf(today) + 7) % 7);
  return instantOf(date, group.startTime, group.zone) >= now ? date : addDays(date, 7);
}

function makeGames(ctx: Context, { id, nextOrdinal, nextDate }: Series): void {
  const group = ctx.need("groups", id);
  const games: Session[] = [];
  let next = weeklyGame(group, nextOrdinal, nextDate);
  while (next.startsAt <= ctx.now + WEEKS_AHEAD * WEEK) {
    games.push(next);
    next = weeklyGame(group, nextOrdinal + games.length, addDays(next.date, 7));
  }
  ctx.preload(games.map((game) => byId("sessions", game.id)));
  for (const game of games) ctx.insert("sessions", game);
  ctx.update("series", id, {
    nextOrdinal: nextOrdinal + games.length,
    nextDate: next.date,
    makeAt: next.startsAt - WEEKS_AHEAD * WEEK,
  });
}

export const startSeries = whenSaved("groups", (ctx, group, before) => {
  if (before) return;
  const nextDate = firstDate(group, ctx.now);
  makeGames(ctx, ctx.insert("series", { id: group.id, nextOrdinal: 0, nextDate, makeAt: null }));
});

export const extendSeries = timer("series", { dueAt: (row) => row.makeAt, run: makeGames });
