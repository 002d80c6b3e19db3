/** What a notice is about. These say where a tap leads, and which names its words may use. */
export interface Subject {
  groupId?: string;
  sessionId?: string;
  membershipId?: string;
  inviteId?: string;
  weeklyId?: string;
  callId?: string;
  tab?: string;
}

export interface GameDetails {
  date?: string;
  startTime?: string;
  zone?: string;
  venueName?: string;
  durationMin?: number;
  capacity?: number;
}

/**
 * What was so when a notice was sent: ids, dates and figures, and never a person's name, so that
 * deleting an account reaches it. A kind may add its own. A stored notice may lack any of them.
 */
export interface Facts extends Subject, GameDetails {
  cents?: number;
  /** The first and last day of a period. */
  from?: string;
  to?: string;
  /** What the details that changed used to be. */
  was?: GameDetails;
  /** When it was done, if before it reached the server. Orders notices that were made at once. */
  actedAt?: number;
}

export type OfGroup = Facts & { groupId: string };
export type OfGame = OfGroup & { sessionId: string };

/** The facts of any notice about this game. */
export function aboutGame(game: { id: string; groupId: string; date: string; startTime: string }) {
  const { groupId, id: sessionId, date, startTime } = game;
  return { groupId, sessionId, date, startTime } satisfies OfGame;
}

const GAME_DETAILS = ["date", "startTime", "zone", "venueName", "durationMin", "capacity"] as const;

/** Those of the earlier details that are now otherwise. */
export function whatWas(before: GameDetails, after: GameDetails): GameDetails {
  const changed = GAME_DETAILS.filter(
    (name) => before[name] !== undefined && before[name] !== after[name],
  );
  return Object.fromEntries(changed.map((name) => [name, before[name]]));
}

/** What differs between the game as it is and as it was before the change that these facts tell. */
export const changedSince = (facts: Facts, game: GameDetails) =>
  whatWas({ ...facts, ...facts.was }, game);
