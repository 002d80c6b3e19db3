import type { Reader } from "../engine/query";
import type { Match, MatchEvent } from "./rows";

export interface Score {
  home: number;
  away: number;
}

/** The events of a match that have not been undone. */
export function standingEvents(db: Reader, matchId: string): MatchEvent[] {
  return db.where("matchEvents", { matchId }).filter(({ deleted }) => !deleted);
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
