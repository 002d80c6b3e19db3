import type { Reader, Sight } from "../engine/query";
import type { Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { REGULATION_MIN } from "./clock";
import type { MatchClock } from "./clock";
import { isKeeper, whoAre, whoIs } from "./people";
import { matchesOf, queueOf, whoLeaves } from "./queue";
import type { Match, MatchEvent } from "./rows";
import { scoreOf, standingEvents } from "./score";

export interface Lineup {
  shirt: number;
  people: Membership[];
}

export interface Side extends Lineup {
  score: number;
}

export interface Goal {
  id: string;
  own: boolean;
  /** The team of the player who put it in. */
  shirt: number;
  clockSec: number;
  scorer: Membership;
  assister: Membership | null;
}

export interface LiveMatch {
  number: number;
  /** Null until kick-off. */
  clock: MatchClock | null;
  /** The length of the night's latest match. */
  regulationMin: number;
  home: Side;
  away: Side;
  /** Oldest first. */
  goals: Goal[];
  lastEvent: (MatchEvent & { person: Membership }) | null;
  waiting: Lineup[];
  /** Before kick-off: the team that just left, from which a short team may borrow. */
  lenders: Membership[];
  /** The shirt that leaves if the match ends now; null if an admin has to choose. */
  leaving: number | null;
  /** The group plays "first to 2", and a team is there. */
  decided: boolean;
  /** Another admin who is keeping the score, and the match in which to take over from them. */
  keptBy: { person: Membership; number: number } | null;
}

function lineupOf(db: Reader, shirt: number, playerIds: readonly string[]): Lineup {
  const people = whoAre(db, playerIds).sort((a, b) => Number(isKeeper(b)) - Number(isKeeper(a)));
  return { shirt, people };
}

const byTime = (a: MatchEvent, b: MatchEvent) =>
  a.createdAt - b.createdAt || Number(a.type === "assist") - Number(b.type === "assist");

function goalsOf(db: Reader, standing: readonly MatchEvent[]): Goal[] {
  return [...standing].sort(byTime).flatMap(({ id, type, shirt, clockSec, playerId }) => {
    const scorer = whoIs(db, playerId);
    if (type === "assist" || !scorer) return [];
    const assist = standing.find(({ linkedGoalId }) => linkedGoalId === id);
    const assister = (assist && whoIs(db, assist.playerId)) ?? null;
    return [{ id, own: type === "own_goal", shirt, clockSec, scorer, assister }];
  });
}

function keptByAnother(db: Reader, userId: string, latest: Match | undefined): LiveMatch["keptBy"] {
  const person = latest?.scorerId ? db.get("memberships", latest.scorerId) : undefined;
  if (!latest || !person || person.userId === userId || !isAdmin(person)) return null;
  return { person, number: latest.number };
}

/** The match under way, or else the next one. It reads this night's rows and no others. */
export function liveMatchView(
  { db, userId }: Sight,
  groupId: string,
  sessionId: string,
): LiveMatch | null {
  const queue = queueOf(db, sessionId).map((team) => lineupOf(db, team.shirt, team.playerIds));
  const played = matchesOf(db, sessionId);
  const latest = played.at(-1);
  const regulationMin = latest ? latest.regulationSec / 60 : REGULATION_MIN.usual;
  const keptBy = keptByAnother(db, userId, latest);

  if (!latest || latest.state === "ended") {
    const [home, away, ...waiting] = queue;
    if (!home || !away) return null;
    const justLeft = waiting.find(({ shirt }) =>
      [latest?.homeShirt, latest?.awayShirt].includes(shirt),
    );
    return {
      number: (latest?.number ?? 0) + 1,
      clock: null,
      regulationMin,
      home: { ...home, score: 0 },
      away: { ...away, score: 0 },
      goals: [],
      lastEvent: null,
      waiting,
      lenders: justLeft?.people ?? [],
      leaving: null,
      decided: false,
      keptBy,
    };
  }

  const { state, playedMs, clockAt, regulationSec, addedSec, homeShirt, awayShirt } = latest;
  const events = standingEvents(db, latest.id).sort(byTime);
  const score = scoreOf(latest, events);
  const last = events.at(-1);
  const person = last && whoIs(db, last.playerId);
  const firstToTwo = db.get("groups", groupId)?.firstToTwo ?? false;
  return {
    number: latest.number,
    clock: { state, playedMs, clockAt, regulationSec, addedSec },
    regulationMin,
    home: { ...lineupOf(db, homeShirt, latest.homePlayerIds), score: score.home },
    away: { ...lineupOf(db, awayShirt, latest.awayPlayerIds), score: score.away },
    goals: goalsOf(db, events),
    lastEvent: last && person ? { ...last, person } : null,
    waiting: queue.filter(({ shirt }) => shirt !== homeShirt && shirt !== awayShirt),
    lenders: [],
    leaving: whoLeaves(played.slice(0, -1), latest, score),
    decided: firstToTwo && Math.max(score.home, score.away) >= 2,
    keptBy,
  };
}

export type Scoreline = Record<"home" | "away", Pick<Side, "shirt" | "score">>;

export function scorelineView(sight: Sight, groupId: string, sessionId: string): Scoreline | null {
  const live = liveMatchView(sight, groupId, sessionId);
  const figures = ({ shirt, score }: Side) => ({ shirt, score });
  return live && { home: figures(live.home), away: figures(live.away) };
}
