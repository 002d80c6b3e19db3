import type { Sight } from "../engine/query";
import type { Group } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { groupView } from "../people/views";
import { gameState } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { missingForDraw } from "./draw";
import { countedMatches } from "./kick-offs";
import { arrivals } from "./people";
import { scoreOf, standingEvents } from "./score";
import type { Score } from "./score";
import { leadersOf, rank } from "./stats";
import type { Leaders } from "./stats";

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
  const stage = STAGES[gameState(game, sight.now)];
  return {
    group: place.group,
    game,
    admin: isAdmin(place.me) && !place.group.archived,
    // A match can arrive from an offline phone after a postponement has undone its teams.
    stage: stage === "playing" && !game.drawn ? "gathering" : stage,
    missing: missingForDraw(arrivals(sight.db, sessionId).length, place.group.playersPerTeam),
  };
}

export interface NightSummary {
  results: { number: number; homeShirt: number; awayShirt: number; score: Score }[];
  scorers: Leaders;
  assisters: Leaders;
}

export function nightSummaryView({ db }: Sight, sessionId: string): NightSummary {
  const game = db.get("sessions", sessionId);
  const lines = rank(db, game ? [game] : [], "goals");
  const results = countedMatches(db, sessionId).map((match) => ({
    number: match.number,
    homeShirt: match.homeShirt,
    awayShirt: match.awayShirt,
    score: scoreOf(match, standingEvents(db, match.id)),
  }));
  return { results, scorers: leadersOf(lines, "goals"), assisters: leadersOf(lines, "assists") };
}
