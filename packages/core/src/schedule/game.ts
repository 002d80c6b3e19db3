import type { z } from "zod";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { HOUR } from "../engine/time";
import { timer } from "../engine/topic";
import { groupCommand, ofGroup } from "../people/access";
import type { GroupCommand, InGroup } from "../people/access";
import type { Session } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    game_cancelled: true;
  }
}

export const LIST_OPENS_BEFORE = 72 * HOUR;
const FINISHES_AFTER = 12 * HOUR;

export type GameState = "scheduled" | "open" | "drawn" | "playing" | "finished" | "cancelled";

export function gameState(game: Session, now: number): GameState {
  if (game.cancelledAt !== null) return "cancelled";
  if (game.finishedAt !== null || now >= game.endsAt + FINISHES_AFTER) return "finished";
  if (game.matchRunning || game.hasResult) return "playing";
  if (game.drawn) return "drawn";
  return now >= game.opensAt ? "open" : "scheduled";
}

/** The games that are not history yet, earliest first. */
export function currentGames(db: Reader, groupId: string): Session[] {
  return [...db.where("sessions", { groupId, closed: false })].sort(
    (a, b) => a.startsAt - b.startsAt,
  );
}

export function nextGame(db: Reader, groupId: string, now: number): Session | null {
  const isAhead = (game: Session) =>
    !["cancelled", "finished"].includes(gameState(game, now)) &&
    (now < game.endsAt || game.matchRunning);
  return currentGames(db, groupId).find(isAhead) ?? null;
}

export const closeGames = timer("sessions", {
  dueAt: (game) => (game.closed ? null : game.endsAt + FINISHES_AFTER),
  run(ctx, game) {
    const played = game.cancelledAt === null;
    const finishedAt = game.finishedAt ?? (played ? game.endsAt + FINISHES_AFTER : null);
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
      ...definition,
      reads: (input, userId) => [
        byId("sessions", (input as Input).sessionId),
        ...(definition.reads?.(input as Input, userId) ?? []),
      ],
      run(ctx, input, place) {
        const game = ofGroup(ctx.get("sessions", (input as Input).sessionId), place.group.id);
        definition.run(ctx, input as Input, { ...place, game });
      },
    },
  );
}
