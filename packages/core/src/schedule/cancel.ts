import { z } from "zod";
import type { Context } from "../engine/context";
import { line } from "../engine/fields";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { aboutGame } from "../notices/facts";
import { isOvertaken } from "../people/edits";
import { announce } from "./announce";
import {
  backOn,
  calledOff,
  currentGames,
  gameCommand,
  gameState,
  hasStarted,
  isLive,
  overlapping,
  saveGames,
  scheduleReads,
} from "./game";
import { scheduleNotices } from "./notices";
import type { Session } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    game_has_result: true;
  }
}

export const MAX_REASON_LENGTH = 120;

/** What the admin was shown that the keepers would be owed. */
export const feeSeen = z.int().min(0).default(0);

const isDecidedSince = (ctx: Context, { id, groupId }: Session) =>
  isOvertaken(ctx, { table: "sessions", id, groupId }, "cancelledAt");

export function whyNotCancel(game: Session, now: number): "game_has_result" | "game_over" | null {
  if (game.hasResult) return "game_has_result";
  return gameState(game, now) === "finished" ? "game_over" : null;
}

export const cancelGame = gameCommand(
  { reason: line(MAX_REASON_LENGTH, 0).default(""), feeSeenCents: feeSeen },
  {
    kind: "request",
    rank: "admin",
    tellsEveryone: true,
    reads: scheduleReads,
    run(ctx, { reason, feeSeenCents }, { game }) {
      if (isDecidedSince(ctx, game) || !isLive(game)) return;
      const why = whyNotCancel(game, ctx.now);
      if (why) refuse(why);
      ctx.budget.allow(feeSeenCents);
      saveGames(ctx, [{ ...calledOff(game, "admin", ctx.now), cancelReason: reason || null }]);
      announce(ctx, scheduleNotices.game_cancelled, aboutGame(game), [game]);
    },
  },
);

export function whyNotRestore(game: Session, now: number): "game_over" | null {
  return game.cancelCause === "ended" || gameState(backOn(game), now) === "finished"
    ? "game_over"
    : null;
}

export const restoreGame = gameCommand(
  {},
  {
    kind: "request",
    rank: "admin",
    tellsEveryone: true,
    reads: scheduleReads,
    run(ctx, { groupId }, { game }) {
      if (isDecidedSince(ctx, game) || isLive(game)) return;
      const why = whyNotRestore(game, ctx.now);
      if (why) refuse(why);
      if (overlapping(game, currentGames(ctx, groupId))) refuse("games_overlap");
      saveGames(ctx, [backOn(game)]);
      announce(ctx, scheduleNotices.game_restored, aboutGame(game), [game]);
    },
  },
);

/** The games that are on and have not started. */
export function gamesAhead(db: Reader, groupId: string, now: number): Session[] {
  return currentGames(db, groupId).filter((game) => isLive(game) && !hasStarted(game, now));
}

/** The cancelled games ahead that `returns` picks, back on, but for those whose time was taken. */
export function gamesBackOn(
  db: Reader,
  groupId: string,
  now: number,
  returns: (game: Session) => boolean,
): Session[] {
  const games = currentGames(db, groupId);
  const restored: Session[] = [];
  for (const game of games.filter((each) => returns(each) && !hasStarted(each, now))) {
    const taken = overlapping(game, [...games, ...restored]);
    restored.push(taken ? { ...game, cancelCause: "overlap" } : backOn(game));
  }
  return restored;
}
