import type { Reader } from "../engine/query";
import type { Match, Team } from "./rows";
import type { Score } from "./score";

/** The night's teams: the two on court, then those who wait. */
export function queueOf(db: Reader, sessionId: string): Team[] {
  return [...db.where("teams", { sessionId })].sort((a, b) => a.queuePos - b.queuePos);
}

/** In the order of play, without those that were called off. */
export function matchesOf(db: Reader, sessionId: string): Match[] {
  return db
    .where("matches", { sessionId })
    .filter(({ calledOffAt }) => calledOffAt === null)
    .sort((a, b) => a.startedAt - b.startedAt || a.number - b.number);
}

type Pairing = Pick<Match, "homeShirt" | "awayShirt">;

const plays = (match: Pairing, shirt: number) =>
  match.homeShirt === shirt || match.awayShirt === shirt;

/** The loser; on a tie, whoever has stayed on longer; null if they came on together. */
export function whoLeaves(
  earlier: readonly Pairing[],
  match: Pairing,
  score: Score,
): number | null {
  const stay = (shirt: number) =>
    earlier.length - 1 - earlier.findLastIndex((each) => !plays(each, shirt));
  const homeIsAhead = score.home - score.away || stay(match.awayShirt) - stay(match.homeShirt);
  if (homeIsAhead === 0) return null;
  return homeIsAhead > 0 ? match.awayShirt : match.homeShirt;
}

/** The queue after a match. With nobody waiting, the same two play again. */
export function advanceQueue(queue: readonly number[], match: Pairing, leaving: number): number[] {
  const waiting = queue.filter((shirt) => !plays(match, shirt));
  if (waiting.length === 0) return [match.homeShirt, match.awayShirt];
  return [leaving === match.homeShirt ? match.awayShirt : match.homeShirt, ...waiting, leaving];
}
