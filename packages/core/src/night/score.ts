import type { Reader } from "../engine/query";
import type { Match, MatchEvent } from "./rows";

export interface Score {
  home: number;
  away: number;
}

/** The events of a match that have not been undone. */
export function liveEvents(db: Reader, matchId: string): MatchEvent[] {
  return db.where("matchEvents", { matchId }).filter(({ deleted }) => !deleted);
}

/** The goal that keeps this one, or this assist, from counting until an admin has judged them. */
export function heldBy(db: Reader, { twinOf }: MatchEvent): MatchEvent | undefined {
  const first = twinOf ? db.get("matchEvents", twinOf) : undefined;
  return first?.deleted ? undefined : first;
}

/** The events of a match that count. */
export function standingEvents(db: Reader, matchId: string): MatchEvent[] {
  return liveEvents(db, matchId).filter((event) => !heldBy(db, event));
}

export function scoreOf(match: Match, standing: readonly MatchEvent[]): Score {
  const goals = (shirt: number, opponent: number) =>
    standing.filter((event) =>
      event.type === "own_goal"
        ? event.shirt === opponent
        : event.type === "goal" && event.shirt === shirt,
    ).length;
  return {
    home: goals(match.homeShirt, match.awayShirt),
    away: goals(match.awayShirt, match.homeShirt),
  };
}

export const isOwnAct = ({ recordedBy }: MatchEvent, membershipId: string) =>
  (recordedBy ?? membershipId) === membershipId;
