import { z } from "zod";
import type { Context } from "../engine/context";
import { clockTime, isoDate } from "../engine/fields";
import { derivedId } from "../engine/ids";
import type { Reader, Sight } from "../engine/query";
import { refuse } from "../engine/refusal";
import { DAY } from "../engine/time";
import type { GroupCommand } from "../people/access";
import { isAdmin } from "../people/viewer";
import { timesOf } from "./details";
import { backOn, calledOff, gameCommand, isLive } from "./game";
import type { InGame } from "./game";
import { DETAILS } from "./rows";
import type { Session } from "./rows";

/** No game is ever moved further. */
const FURTHEST_MOVE = 2 * 366 * DAY;

const gameSeen = z.object({ date: isoDate, startTime: clockTime, revision: z.int().min(0) });
export type GameSeen = z.infer<typeof gameSeen>;

/** The game that holds what happened on a date which this one has left. */
export const leftBehindId = (sessionId: string, date: string) =>
  derivedId("left behind", sessionId, date);

function leaveBehind(ctx: Context, game: Session, { date, startTime }: GameSeen): Session {
  const { venueName = game.venueName, durationMin = game.durationMin } = game.was;
  const pin = venueName === game.venueName ? {} : { lat: null, lng: null };
  const details = { ...backOn(game), date, startTime, venueName, durationMin, ...pin };
  const times = timesOf(details);
  if (Math.abs(times.startsAt - game.startsAt) > FURTHEST_MOVE) refuse("invalid");
  const left: Session = {
    ...details,
    ...times,
    id: leftBehindId(game.id, date),
    movedToId: game.id,
    ordinal: null,
    weeklyDate: null,
    own: [...DETAILS],
    was: {},
    finishedAt: null,
    drawn: false,
    matchRunning: false,
    hasResult: false,
    closed: false,
  };
  return ctx.insert("sessions", calledOff(left, "admin", ctx.now));
}

/**
 * The game on the date that its user saw. If it has moved since, that date gets a game of its own,
 * cancelled like any that was called off, and the one that moved is left alone.
 */
export function gameAsSeen(ctx: Context, { game, me }: InGame, saw: GameSeen | undefined): Session {
  if (!saw || (saw.date === game.date && saw.revision === game.revision)) return game;
  const left = ctx.get("sessions", leftBehindId(game.id, saw.date));
  // A game that came back to its date must not take the second half of a night from the first.
  if (saw.date === game.date) return left && saw.revision < left.revision ? left : game;
  if (!left && !isAdmin(me) && saw.date !== game.was.date) refuse("not_allowed");
  return left ?? leaveBehind(ctx, game, saw);
}

export function gameSeenIn(db: Reader, sessionId: string): GameSeen | undefined {
  const game = db.get("sessions", sessionId);
  return game && { date: game.date, startTime: game.startTime, revision: game.revision };
}

/** Where the night is that a screen opened on this date. */
export function nightOnView({ db }: Sight, sessionId: string, date: string | undefined): string {
  const hasLeft = date !== undefined && db.get("sessions", sessionId)?.date !== date;
  return (hasLeft && db.get("sessions", leftBehindId(sessionId, date))?.id) || sessionId;
}

export const sawGame = gameSeen.optional();

export type GameRecordInput<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>> & {
  groupId: string;
  sessionId: string;
  saw?: GameSeen;
};

/** Something that happened at a game. It stays on its date, even if the game was called off. */
export function gameRecord<Shape extends z.ZodRawShape>(
  shape: Shape,
  definition: Omit<GroupCommand<GameRecordInput<Shape>, InGame>, "kind">,
) {
  const record: GroupCommand<GameRecordInput<Shape>, InGame> = {
    ...definition,
    kind: "record",
    sees: (sight, input, opId) =>
      ({
        saw: gameSeenIn(sight.db, input.sessionId),
        ...definition.sees?.(sight, input, opId),
      }) as Partial<GameRecordInput<Shape>>,
    run(ctx, input, place) {
      const game = gameAsSeen(ctx, place, input.saw);
      // The news may reach the court with the ball rolling, and that match can still be finished.
      if (!isLive(game) && !game.matchRunning) ctx.object("game_cancelled");
      definition.run(ctx, { ...input, sessionId: game.id }, { ...place, game });
    },
  };
  return gameCommand({ ...shape, saw: sawGame }, record as GroupCommand<object, InGame>);
}
