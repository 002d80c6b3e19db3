import type { Sight } from "../engine/query";
import type { Group, Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { groupView } from "../people/views";
import { gameState } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { missingForDraw } from "./draw";
import { arrivals } from "./people";
import { matchesOf } from "./queue";
import { scoreOf, standingEvents } from "./score";
import type { Score } from "./score";
import { rank } from "./stats";

export interface Night {
  group: Group;
  game: Session;
  admin: boolean;
  stage: "cancelled" | "gathering" | "drawn" | "playing" | "over";
  /** How many more must check in before a draw. */
  missing: number;
}

const STAGES = {
  cancelled: "cancelled",
  scheduled: "gathering",
  open: "gathering",
  drawn: "drawn",
  playing: "playing",
  finished: "over",
} as const;

export function nightView(sight: Sight, groupId: string, sessionId: string): Night | null {
  const place = groupView(sight, groupId);
  const game = sight.db.get("sessions", sessionId);
  if (!place || game?.groupId !== groupId) return null;
  return {
    group: place.group,
    game,
    admin: isAdmin(place.me) && !place.group.archived,
    stage: STAGES[gameState(game, sight.now)],
    missing: missingForDraw(arrivals(sight.db, sessionId).length, place.group.playersPerTeam),
  };
}

/** Everyone who is level at the top. Nobody, if the count is 0. */
export interface Leaders {
  people: Membership[];
  count: number;
}

export interface NightSummary {
  results: { number: number; homeShirt: number; awayShirt: number; score: Score }[];
  scorers: Leaders;
  assisters: Leaders;
}

export function nightSummaryView({ db }: Sight, sessionId: string): NightSummary {
  const game = db.get("sessions", sessionId);
  function leaders(category: "goals" | "assists"): Leaders {
    const top = rank(db, game ? [game] : [], category).filter(
      (line) => line.rank === 1 && line[category] > 0,
    );
    return { people: top.map(({ person }) => person), count: top[0]?.[category] ?? 0 };
  }
  const results = matchesOf(db, sessionId)
    .filter(({ state }) => state === "ended")
    .map((match) => ({
      number: match.number,
      homeShirt: match.homeShirt,
      awayShirt: match.awayShirt,
      score: scoreOf(match, standingEvents(db, match.id)),
    }));
  return { results, scorers: leaders("goals"), assisters: leaders("assists") };
}
