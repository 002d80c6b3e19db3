import type { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import type { Reader } from "../engine/query";
import { HOUR } from "../engine/time";
import { timer } from "../engine/topic";
import { groupCommand, ofGroup } from "../people/access";
import type { GroupCommand, InGroup } from "../people/access";
import type { CancelCause, Session } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    game_cancelled: true;
  }
}

export const FINISHES_AFTER = 12 * HOUR;

export type GameState = "scheduled" | "open" | "drawn" | "playing" | "finished" | "cancelled";

/** When a night that nobody ends is over. */
export const finishesAt = (game: Session) => game.endsAt + FINISHES_AFTER;

export function gameState(game: Session, now: number): GameState {
  if (game.cancelledAt !== null) return "cancelled";
  if (game.finishedAt !== null || now >= finishesAt(game)) return "finished";
  if (game.matchRunning || game.hasResult) return "playing";
  if (game.drawn) return "drawn";
  return now >= game.opensAt ? "open" : "scheduled";
}

export const isLive = (game: Session) => game.cancelledAt === null;

/** Of a day that has ended, and never open: as if it had not been made. */
export const isDropped = ({ cancelCause, cancelledAt, opensAt }: Session) =>
  cancelCause === "ended" && (cancelledAt ?? 0) < opensAt;

export function hasStarted(game: Session, now: number): boolean {
  return now >= game.startsAt || game.finishedAt !== null || game.matchRunning || game.hasResult;
}

/** The game among these that is played at the same time as this one. */
export function overlapping(game: Session, others: readonly Session[]): Session | undefined {
  return others.find(
    (other) =>
      other.id !== game.id &&
      isLive(other) &&
      other.startsAt < game.endsAt &&
      game.startsAt < other.endsAt,
  );
}

/** At the day and hour that its series gives it. */
export const isAtUsualTime = ({ own }: Session) =>
  !own.includes("date") && !own.includes("startTime");

/** Whether these games were put at the usual time of another weekly day, as they would be every week. */
export function daysClash(all: readonly Session[], placed: readonly Session[]): boolean {
  return placed.some((game) => {
    const others = all.filter((each) => each.seriesId !== game.seriesId && isAtUsualTime(each));
    return game.cancelCause === "overlap" && isAtUsualTime(game) && !!overlapping(game, others);
  });
}

export function calledOff(game: Session, cause: CancelCause, now: number): Session {
  return { ...game, cancelledAt: now, cancelCause: cause };
}

export function backOn(game: Session): Session {
  return { ...game, cancelledAt: null, cancelCause: null, cancelReason: null };
}

export function saveGames(ctx: Context, games: readonly Session[]): void {
  for (const game of games) ctx.update("sessions", game.id, game);
}

/** What most changes to a schedule read. */
export const scheduleReads = ({ groupId }: { groupId: string }) => [
  byId("schedules", groupId),
  query("series", { groupId }),
  query("sessions", { groupId, closed: false }),
  query("memberships", { groupId, active: true }),
];

/** Archived or asleep: no new games, charges or reminders. */
export function isDormant(db: Reader, groupId: string): boolean {
  return !!db.get("groups", groupId)?.archived || !!db.get("schedules", groupId)?.asleep;
}

/** The games that are not history yet, earliest first. */
export function currentGames(db: Reader, groupId: string): Session[] {
  return [...db.where("sessions", { groupId, closed: false })].sort(
    (a, b) => a.startsAt - b.startsAt,
  );
}

/** A night that nobody ended gives way when the group's next game is this close. */
const GIVES_WAY_BEFORE = 3 * HOUR;

/** The earliest that is still to be played, or is being played, however late it runs. */
export function nextGame(db: Reader, groupId: string, now: number): Session | null {
  const games = currentGames(db, groupId).filter(
    (game) => !["cancelled", "finished"].includes(gameState(game, now)),
  );
  const ahead = games.find((game) => now < game.endsAt || game.matchRunning);
  if (ahead && now >= ahead.startsAt - GIVES_WAY_BEFORE) return ahead;
  return games.find((game) => game === ahead || game.drawn || game.hasResult) ?? null;
}

export const closeGames = timer("sessions", {
  dueAt: (game) => (game.closed ? null : finishesAt(game)),
  run(ctx, game) {
    const played = game.cancelledAt === null;
    const finishedAt = game.finishedAt ?? (played ? finishesAt(game) : null);
    ctx.update("sessions", game.id, { closed: true, finishedAt });
  },
});

export interface InGame extends InGroup {
  game: Session;
}

/** A command about one game of a group. Its input gains `groupId` and `sessionId`. */
export function gameCommand<Shape extends z.ZodRawShape>(
  shape: Shape,
  definition: GroupCommand<
    z.output<z.ZodObject<Shape>> & { groupId: string; sessionId: string },
    InGame
  >,
) {
  type Input = Parameters<typeof definition.run>[1];
  return groupCommand(
    { ...shape, sessionId: rowId },
    {
      ...(definition as GroupCommand<object, InGame>),
      reads: (input, userId) => [
        byId("sessions", (input as Input).sessionId),
        ...(definition.reads?.(input as Input, userId) ?? []),
      ],
      run(ctx, input, place) {
        const game = ofGroup(ctx.get("sessions", (input as Input).sessionId), place.group.id);
        definition.run(ctx, input as Input, { game, ...place });
      },
    },
  );
}
