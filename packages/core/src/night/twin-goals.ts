import type { Reader, Sight } from "../engine/query";
import type { Membership } from "../people/rows";
import { whoIs } from "./people";
import { matchesOf } from "./queue";
import type { MatchEvent } from "./rows";
import { heldBy, liveEvents } from "./score";

/** Two people who saw one goal reach for their phones this far apart, at most. */
const ALIKE_WITHIN_SEC = 90;
export const MAX_KNOWN_GOALS = 50;

export function latestGoals(db: Reader, matchId: string): MatchEvent[] {
  return liveEvents(db, matchId)
    .filter(({ type }) => type !== "assist")
    .sort((a, b) => a.createdAt - b.createdAt)
    .slice(-MAX_KNOWN_GOALS);
}

/** By the time of day or by the match's clock: a phone may be wrong about either. */
const secondsApart = (a: MatchEvent, b: MatchEvent) =>
  Math.min(Math.abs(a.createdAt - b.createdAt) / 1000, Math.abs(a.clockSec - b.clockSec));

const countForOneTeam = (a: MatchEvent, b: MatchEvent) =>
  (a.shirt === b.shirt) === (a.type === b.type);

/** The goal from another phone that this one most looks like. Each has at most one twin. */
export function twinOf(db: Reader, goal: MatchEvent, knownIds: readonly string[]) {
  const goals = latestGoals(db, goal.matchId);
  const taken = new Set([...knownIds, ...goals.map((each) => each.twinOf)]);
  const byAnother = (each: MatchEvent) => Number(each.playerId !== goal.playerId);
  const onTheClock = (each: MatchEvent) => Math.abs(each.clockSec - goal.clockSec);
  return goals
    .filter((each) => !taken.has(each.id) && !heldBy(db, each) && countForOneTeam(each, goal))
    .filter((each) => secondsApart(each, goal) <= ALIKE_WITHIN_SEC)
    .sort((a, b) => byAnother(a) - byAnother(b) || onTheClock(a) - onTheClock(b))[0];
}

type Sighting = Pick<MatchEvent, "id" | "type" | "clockSec"> & { person: Membership | null };

export interface TwinGoals {
  /** The match, in the order of play. */
  position: number;
  /** The one that counts, and the one that waits for an admin. */
  first: Sighting;
  second: Sighting;
}

/** The night's goals that two phones may both have recorded. */
export function twinGoalsView({ db }: Sight, sessionId: string): TwinGoals[] {
  const sighting = ({ id, type, clockSec, playerId }: MatchEvent): Sighting => ({
    ...{ id, type, clockSec },
    person: whoIs(db, playerId) ?? null,
  });
  return matchesOf(db, sessionId).flatMap(({ id }, index) =>
    latestGoals(db, id).flatMap((goal) => {
      const first = heldBy(db, goal);
      return first ? { position: index + 1, first: sighting(first), second: sighting(goal) } : [];
    }),
  );
}
