import type { Context } from "../engine/context";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import type { RefusalCode } from "../engine/refusal";
import { whenSaved } from "../engine/topic";
import type { Group } from "../people/rows";
import { aboutChange, announce } from "./announce";
import { gameChanges, timesOf, whyNotThen, withPin } from "./details";
import type { GameChanges } from "./details";
import { currentGames, gameCommand, hasStarted, isLive, saveGames, scheduleReads } from "./game";
import { addDays, instantOf, weekdayOf } from "./local-time";
import { scheduleNotices } from "./notices";
import type { Pattern, Series, Session } from "./rows";
import { makeGames, patternOf } from "./series";
import { isNews, planSeries } from "./series-plan";
import type { SeriesPlan } from "./series-plan";

declare module "../engine/refusal" {
  interface Refusals {
    not_weekly: true;
    before_previous_game: true;
  }
}

function apply(ctx: Context, { moves, series }: SeriesPlan): void {
  saveGames(
    ctx,
    moves.map(({ after }) => after),
  );
  makeGames(ctx, ctx.update("series", series.id, series));
  const news = moves.filter(isNews);
  const first = news.find(({ after }) => isLive(after)) ?? news[0];
  if (!first) return;
  const games = news.flatMap(({ before, after }) => [before, after]);
  announce(ctx, scheduleNotices.schedule_changed, aboutChange(first.before, first.after), games);
}

export interface FollowingPlan extends SeriesPlan {
  group: Group;
  problem: RefusalCode | null;
}

function whyNotFrom(game: Session, changes: GameChanges, games: Session[], now: number) {
  const { ordinal } = game;
  if (ordinal === null) return "not_weekly";
  if (hasStarted(game, now)) return "game_started";
  const { date, startTime } = changes;
  if (!date && !startTime) return null;
  const moved = { ...game, ...changes };
  const overtakes = games.some(
    (other) => date && (other.ordinal ?? ordinal) < ordinal && (other.weeklyDate ?? "") >= date,
  );
  return (
    whyNotThen({ ...moved, ...timesOf(moved) }, now) ?? (overtakes ? "before_previous_game" : null)
  );
}

export function planFollowing(
  db: Reader,
  { group, series }: { group: Group; series: Series },
  from: Session,
  changes: GameChanges,
  now: number,
): FollowingPlan {
  const { date, ...given } = changes;
  const details = { ...given, ...withPin(given, group.venueName, series.pattern) };
  // A venue always brings its pin, since the games that it reaches may have had another.
  if (details.venueName && details.lat === undefined) Object.assign(details, pinOf(group));
  const edited = { ...group, ...details, weekday: date ? weekdayOf(date) : group.weekday };
  const first = from.ordinal ?? Infinity;
  // What the admin sets here replaces what the chosen game had of its own.
  const own = from.own.filter((detail) => changes[detail] === undefined);
  const games = currentGames(db, group.id).map((game) =>
    game.id === from.id ? { ...game, own } : game,
  );
  const reaches = ({ ordinal, startsAt }: Session) =>
    ordinal === null ? startsAt > from.startsAt : ordinal >= first;
  const anchor = date ? { ordinal: first, date } : undefined;
  const plan = planSeries(games, series, patternOf(edited), { details, anchor, reaches }, now);
  const overlaps = plan.moves.some(
    ({ before, after }) => isLive(before) && after.cancelCause === "overlap",
  );
  const problem = whyNotFrom(from, changes, games, now) ?? (overlaps ? "games_overlap" : null);
  return { ...plan, group: edited, problem };
}

const pinOf = ({ lat, lng }: Group) => ({ lat, lng });

/** `changes.date` is the chosen game's new date, which also gives the new weekday. */
export const changeFollowing = gameCommand(
  { changes: gameChanges },
  {
    kind: "request",
    rank: "admin",
    reads: scheduleReads,
    run(ctx, { groupId, changes }, { group, game }) {
      const series = ctx.need("series", groupId);
      const plan = planFollowing(ctx, { group, series }, game, changes, ctx.now);
      if (plan.problem) refuse(plan.problem);
      // It shows no fee, so a game whose cancellation costs one is cancelled on its own.
      ctx.budget.allow(0, "cancels_booked_game");
      ctx.update("groups", groupId, plan.group);
      apply(ctx, plan);
    },
  },
);

/** The first game ahead goes to the nearest day with the new weekday that is still to come. */
function anchorFor(games: Session[], series: Series, pattern: Pattern, now: number) {
  const isAhead = (date: string, { startTime, zone }: Pattern) =>
    instantOf(date, startTime, zone) > now;
  const [first = { ordinal: series.nextOrdinal, date: series.nextDate }] = games
    .filter((game) => !hasStarted(game, now))
    .flatMap(({ ordinal, weeklyDate: date }) => (ordinal !== null && date ? { ordinal, date } : []))
    .filter(({ date }) => isAhead(date, { ...series.pattern, startTime: "23:59" }))
    .sort((a, b) => a.ordinal - b.ordinal);
  const nearest = addDays(first.date, ((pattern.weekday - weekdayOf(first.date) + 10) % 7) - 3);
  return { ...first, date: isAhead(nearest, pattern) ? nearest : addDays(nearest, 7) };
}

/** What saving the group like this does to its games; null if it leaves them alone. */
export function planGroupEdit(
  db: Reader,
  series: Series,
  group: Group,
  now: number,
): SeriesPlan | null {
  const pattern = patternOf(group);
  const edits = Object.entries(pattern).filter(
    ([field, value]) => series.pattern[field as keyof Pattern] !== value,
  );
  if (edits.length === 0) return null;
  const { weekday, ...edited }: Partial<Pattern> = Object.fromEntries(edits);
  const newVenue = "venueName" in edited || "lat" in edited || "lng" in edited;
  const details = newVenue ? { ...edited, venueName: group.venueName, ...pinOf(group) } : edited;
  const games = currentGames(db, group.id);
  const anchor = weekday === undefined ? undefined : anchorFor(games, series, pattern, now);
  return planSeries(games, series, pattern, { details, anchor, reaches: () => true }, now);
}

export const gamesFollowGroup = whenSaved("groups", (ctx, group, before) => {
  const series = before && ctx.get("series", group.id);
  const plan = series && planGroupEdit(ctx, series, group, ctx.now);
  if (plan) apply(ctx, plan);
});
