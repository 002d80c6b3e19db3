import { z } from "zod";
import type { Context } from "../engine/context";
import { byId, query } from "../engine/query";
import { whenSaved } from "../engine/topic";
import type { GroupCommand } from "../people/access";
import type { InGame } from "../schedule/game";
import { gameRecord } from "../schedule/game-record";
import type { GameRecordInput } from "../schedule/game-record";
import { playedMsAt } from "./clock";
import { matchesOf } from "./queue";
import { MAX_TEAMS } from "./rows";
import type { Match } from "./rows";

export const shirt = z
  .int()
  .min(0)
  .max(MAX_TEAMS - 1);
export const MAX_MATCHES = 200;
export const matchNumber = z.int().min(1).max(MAX_MATCHES);

/** For admins. It is taken however late it arrives, and whatever became of the game. */
export function nightCommand<Shape extends z.ZodRawShape>(
  shape: Shape,
  definition: Pick<GroupCommand<GameRecordInput<Shape>, InGame>, "sees" | "reads" | "run">,
) {
  return gameRecord(shape, {
    ...definition,
    rank: "admin",
    reads: (input, userId) => [
      query("matches", { sessionId: input.sessionId }),
      ...(definition.reads?.(input, userId) ?? []),
    ],
  });
}

export function preloadPeople(ctx: Context, membershipIds: readonly string[]): void {
  ctx.preload(membershipIds.map((id) => byId("memberships", id)));
}

export function blowWhistle(ctx: Context, match: Match, at: number): void {
  ctx.update("matches", match.id, {
    state: "ended",
    endedAt: at,
    playedMs: playedMsAt(match, at),
    clockAt: at,
  });
}

function unfinished(ctx: Context, sessionId: string): Match[] {
  return matchesOf(ctx, sessionId).filter(({ state }) => state !== "ended");
}

/** Keeps the game's flags, which the schedule reads, true to its matches. */
function settle(ctx: Context, sessionId: string): void {
  if (ctx.need("sessions", sessionId).finishedAt !== null) {
    // At its last known act, so that the real end wins if it is still on its way.
    for (const match of unfinished(ctx, sessionId)) blowWhistle(ctx, match, match.clockAt);
  }
  ctx.update("sessions", sessionId, {
    matchRunning: unfinished(ctx, sessionId).length > 0,
    hasResult: matchesOf(ctx, sessionId).some(({ state }) => state === "ended"),
  });
}

export const gameFollowsMatches = whenSaved("matches", (ctx, match, before) => {
  if (match.state !== before?.state || match.calledOffAt !== before.calledOffAt)
    settle(ctx, match.sessionId);
});

export const finishedGameEndsMatches = whenSaved("sessions", (ctx, game) => {
  if (game.finishedAt !== null && game.matchRunning) settle(ctx, game.id);
});

export const endNight = nightCommand(
  {},
  {
    run(ctx, _, { game }) {
      for (const match of unfinished(ctx, game.id)) {
        blowWhistle(ctx, match, Math.max(ctx.actedAt, match.clockAt));
      }
      ctx.update("sessions", game.id, { finishedAt: game.finishedAt ?? ctx.actedAt });
    },
  },
);
