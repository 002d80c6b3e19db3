import type { Reader, Sight } from "../engine/query";
import { membershipIdOf } from "../people/rows";
import type { Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { REGULATION_MIN } from "./clock";
import type { MatchClock } from "./clock";
import { onCourt } from "./line-ups";
import type { End } from "./line-ups";
import { playsInGoal, whoAre, whoIs } from "./people";
import { matchesOf, queueOf, whoLeaves } from "./queue";
import type { Match, MatchEvent } from "./rows";
import { isOwnAct, liveEvents, scoreOf, standingEvents } from "./score";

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
  assistId: string | null;
}

export interface LiveMatch {
  number: number;
  /** In the order of play, from 1. */
  position: number;
  /** Null until kick-off. */
  clock: MatchClock | null;
  /** The length of the night's latest match. */
  regulationMin: number;
  home: Side;
  away: Side;
  /** Oldest first. */
  goals: Goal[];
  /** The latest that this admin recorded, which is all that they can undo. */
  lastEvent: (MatchEvent & { person: Membership }) | null;
  waiting: Lineup[];
  /** Who plays in goal tonight. */
  keeperIds: string[];
  /** The shirt that leaves if the match ends now; null if an admin has to choose. */
  leaving: number | null;
  /** The group plays "first to 2", and a team is there. */
  decided: boolean;
  /** Who keeps the score on another phone, and the match in which to take over from them. */
  keptBy: { person: Membership; own: boolean; number: number } | null;
}

function lineupOf(db: Reader, sessionId: string, shirt: number, playerIds: readonly string[]) {
  const people = whoAre(db, playerIds);
  const keepers = people.filter((person) => playsInGoal(db, sessionId, person));
  return { shirt, people: [...new Set([...keepers, ...people])], keepers };
}

const byTime = (a: MatchEvent, b: MatchEvent) =>
  a.createdAt - b.createdAt || Number(a.type === "assist") - Number(b.type === "assist");

export function goalsOf(db: Reader, standing: readonly MatchEvent[]): Goal[] {
  const inOrder = [...standing].sort((a, b) => a.clockSec - b.clockSec || byTime(a, b));
  return inOrder.flatMap(({ id, type, shirt, clockSec, playerId }) => {
    const scorer = whoIs(db, playerId);
    if (type === "assist" || !scorer) return [];
    const assist = standing.find(({ linkedGoalId }) => linkedGoalId === id);
    const assister = (assist && whoIs(db, assist.playerId)) ?? null;
    return [
      {
        id,
        own: type === "own_goal",
        shirt,
        clockSec,
        scorer,
        assister,
        assistId: assist?.id ?? null,
      },
    ];
  });
}

type Holder = { userId: string; phoneId: string | null };

function keptByAnother(db: Reader, me: Holder, latest: Match | undefined): LiveMatch["keptBy"] {
  const person = latest?.scorerId ? db.get("memberships", latest.scorerId) : undefined;
  if (!latest || !person || !isAdmin(person)) return null;
  const own = person.userId === me.userId;
  const isThisPhone = own && (latest.scorerPhoneId ?? me.phoneId) === me.phoneId;
  return isThisPhone ? null : { person, own, number: latest.number };
}

/** The match under way, or else the next one. It reads this night's rows and no others. */
export function liveMatchView(
  { db, userId }: Sight,
  groupId: string,
  sessionId: string,
  phoneId: string | null = null,
): LiveMatch | null {
  const queue = queueOf(db, sessionId).map(({ shirt, playerIds }) =>
    lineupOf(db, sessionId, shirt, playerIds),
  );
  const played = matchesOf(db, sessionId);
  const latest = played.at(-1);
  const either = {
    regulationMin: latest ? latest.regulationSec / 60 : REGULATION_MIN.usual,
    keeperIds: queue.flatMap(({ keepers }) => keepers.map(({ id }) => id)),
    keptBy: keptByAnother(db, { userId, phoneId }, latest),
  };

  if (!latest || latest.state === "ended") {
    const [home, away, ...waiting] = queue;
    if (!home || !away) return null;
    return {
      ...either,
      number: Math.max(0, ...played.map(({ number }) => number)) + 1,
      position: played.length + 1,
      clock: null,
      home: { ...home, score: 0 },
      away: { ...away, score: 0 },
      goals: [],
      lastEvent: null,
      waiting,
      leaving: null,
      decided: false,
    };
  }

  const { state, playedMs, clockAt, regulationSec, addedSec, homeShirt, awayShirt } = latest;
  const events = standingEvents(db, latest.id);
  const score = scoreOf(latest, events);
  const side = (end: End): Side => ({
    ...lineupOf(db, sessionId, latest[`${end}Shirt`], onCourt(db, latest, end)),
    score: score[end],
  });
  const myId = membershipIdOf(groupId, userId);
  const own = liveEvents(db, latest.id).filter((event) => isOwnAct(event, myId));
  const last = own.sort(byTime).at(-1);
  const person = last && whoIs(db, last.playerId);
  const firstToTwo = db.get("groups", groupId)?.firstToTwo ?? false;
  return {
    ...either,
    number: latest.number,
    position: played.length,
    clock: { state, playedMs, clockAt, regulationSec, addedSec },
    home: side("home"),
    away: side("away"),
    goals: goalsOf(db, events),
    lastEvent: last && person ? { ...last, person } : null,
    waiting: queue.filter(({ shirt }) => shirt !== homeShirt && shirt !== awayShirt),
    leaving: whoLeaves(played.slice(0, -1), latest, score),
    decided: firstToTwo && Math.max(score.home, score.away) >= 2,
  };
}

/** Each team's own players, by shirt. */
export function teamsView({ db }: Sight, sessionId: string) {
  return queueOf(db, sessionId)
    .sort((a, b) => a.shirt - b.shirt)
    .map(({ shirt, playerIds }) => lineupOf(db, sessionId, shirt, playerIds));
}

export type Scoreline = Record<End, Pick<Side, "shirt" | "score">>;

/** Reads no people, since a goal's tap waits for it. */
export function scorelineView({ db }: Sight, sessionId: string): Scoreline | null {
  const latest = matchesOf(db, sessionId).at(-1);
  if (!latest || latest.state === "ended") {
    const [home, away] = queueOf(db, sessionId).map(({ shirt }) => ({ shirt, score: 0 }));
    return home && away ? { home, away } : null;
  }
  const { home, away } = scoreOf(latest, standingEvents(db, latest.id));
  return {
    home: { shirt: latest.homeShirt, score: home },
    away: { shirt: latest.awayShirt, score: away },
  };
}
