import type { Context } from "../engine/context";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import type { RefusalCode } from "../engine/refusal";
import { notOvertaken } from "../people/edits";
import { aboutChange, announce } from "./announce";
import { gameChanges, timesOf, VENUE, whyNotThen, withPin } from "./details";
import type { GameChanges } from "./details";
import { currentGames, gameCommand, hasStarted, isLive, saveGames, scheduleReads } from "./game";
import { weekdayOf } from "./local-time";
import { scheduleNotices } from "./notices";
import { weeklyOf } from "./pattern";
import type { Weekly } from "./pattern";
import type { Session } from "./rows";
import { makeGames } from "./series";
import { headlineOf, isNews, planSeries } from "./series-plan";
import type { SeriesPlan } from "./series-plan";

declare module "../engine/refusal" {
  interface Refusals {
    not_weekly: true;
    before_previous_game: true;
    cancels_booked_game: true;
  }
}

export function applyPlan(ctx: Context, groupId: string, { moves, series }: SeriesPlan): void {
  // It shows no fee, so a game whose cancellation costs one is cancelled on its own.
  ctx.budget.allow(0, "cancels_booked_game");
  saveGames(
    ctx,
    moves.map(({ after }) => after),
  );
  for (const each of series) ctx.update("series", each.id, each);
  makeGames(ctx, groupId);
  const news = moves.filter(isNews);
  const first = headlineOf(moves);
  if (!first) return;
  const games = news.flatMap(({ before, after }) => [before, after]);
  announce(ctx, scheduleNotices.schedule_changed, aboutChange(first.before, first.after), games);
}

export interface FollowingPlan extends SeriesPlan {
  problem: RefusalCode | null;
}

function whyNotFrom(game: Session, changes: GameChanges, games: Session[], now: number) {
  const { ordinal } = game;
  if (ordinal === null || game.cancelCause === "ended") return "not_weekly";
  if (hasStarted(game, now)) return "game_started";
  const { date, startTime } = changes;
  if (!date && !startTime) return null;
  const moved = { ...game, ...changes };
  const overtakes = games.some(
    (other) =>
      date &&
      other.seriesId === game.seriesId &&
      (other.ordinal ?? ordinal) < ordinal &&
      (other.weeklyDate ?? "") >= date,
  );
  return (
    whyNotThen({ ...moved, ...timesOf(moved) }, now) ?? (overtakes ? "before_previous_game" : null)
  );
}

export function planFollowing(
  db: Reader,
  { series, schedule }: Weekly,
  from: Session,
  changes: GameChanges,
  now: number,
): FollowingPlan {
  const { date, ...given } = changes;
  const { pattern: old } = series;
  const details = { ...given, ...withPin(given, old.venueName, old) };
  // A venue always brings its pin, since the games that it reaches may have had another.
  if (details.venueName && details.lat === undefined) {
    Object.assign(details, { lat: old.lat, lng: old.lng });
  }
  const pattern = { ...old, ...details, weekday: date ? weekdayOf(date) : old.weekday };
  const first = from.ordinal ?? Infinity;
  // What the admin sets here replaces what the chosen game had of its own.
  const own = from.own.filter((detail) => changes[detail] === undefined);
  const games = currentGames(db, series.groupId).map((game) =>
    game.id === from.id ? { ...game, own } : game,
  );
  const reaches = ({ ordinal, startsAt }: Session) =>
    ordinal === null ? startsAt > from.startsAt : ordinal >= first;
  const anchor = date ? { ordinal: first, date } : undefined;
  const change = { series: { ...series, pattern }, details, anchor, reaches, chosenId: from.id };
  const plan = planSeries(games, schedule.breaks, [change], now);
  const overlaps = plan.moves.some(
    ({ before, after }) => isLive(before) && after.cancelCause === "overlap",
  );
  const problem = whyNotFrom(from, changes, games, now) ?? (overlaps ? "games_overlap" : null);
  return { ...plan, problem };
}

/** Editing the group and "this and following" change the same weekly game. */
export function latestOfSeries<Changes extends object>(
  ctx: Context,
  groupId: string,
  id: string,
  changes: Changes,
) {
  return notOvertaken(ctx, { table: "series", id, groupId, together: VENUE }, changes);
}

/** `changes.date` is the chosen game's new date, which also gives the new weekday. */
export const changeFollowing = gameCommand(
  { changes: gameChanges },
  {
    kind: "request",
    rank: "admin",
    tellsEveryone: true,
    reads: scheduleReads,
    run(ctx, { groupId, changes }, { game }) {
      const weekly = weeklyOf(ctx, groupId, game.seriesId) ?? refuse("not_found");
      const plan = planFollowing(
        ctx,
        weekly,
        game,
        latestOfSeries(ctx, groupId, game.seriesId, changes),
        ctx.now,
      );
      if (plan.problem) refuse(plan.problem);
      applyPlan(ctx, groupId, plan);
    },
  },
);
