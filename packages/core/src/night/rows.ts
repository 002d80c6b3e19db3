import { derivedId } from "../engine/ids";
import { toMembers } from "../engine/table";
import type { Table } from "../engine/table";

export const MAX_TEAMS = 100;
export const MAX_TEAM_SIZE = 22;

export interface Team {
  id: string;
  groupId: string;
  sessionId: string;
  /** Which team of the night it is, from 0. Its colour follows from this. */
  shirt: number;
  playerIds: string[];
  /** The two lowest are on court. */
  queuePos: number;
}

/** Made at kick-off: until then a match is only the head of the queue. Events hold its score. */
export interface Match {
  id: string;
  groupId: string;
  sessionId: string;
  /** Names it within its night. Matches from two phones may have been played in another order. */
  number: number;
  /** One from each phone that kicked it off. */
  kickOffIds: string[];
  /** The match that another phone recorded at the same time, with its players in other teams. */
  rivalId: string | null;
  homeShirt: number;
  awayShirt: number;
  /** Who played, borrowed players included. Teams change during a night; these keep everyone. */
  homePlayerIds: string[];
  awayPlayerIds: string[];
  /** Those of them who came off: they went home, or were borrowed until a latecomer came. */
  offIds: string[];
  regulationSec: number;
  addedSec: number;
  state: "running" | "paused" | "ended";
  startedAt: number;
  endedAt: number | null;
  /** The clock read `playedMs` at the instant `clockAt`. */
  playedMs: number;
  clockAt: number;
  /** The admin who keeps its score: whoever kicked off, until another takes over. */
  scorerId: string | null;
  /** Which of that admin's phones. */
  scorerPhoneId: string | null;
  /** A false start counts for nothing. Its row stays for the goals that another phone may hold. */
  calledOffAt: number | null;
}

export interface MatchEvent {
  id: string;
  groupId: string;
  sessionId: string;
  matchId: string;
  type: "goal" | "assist" | "own_goal";
  playerId: string;
  /** The team that the player was on, also for an own goal. */
  shirt: number;
  clockSec: number;
  linkedGoalId: string | null;
  /** The goal from another phone that this looks like. It counts only once an admin says that it is another. */
  twinOf: string | null;
  /** The admin who recorded it, and alone can undo it. Null where that was not kept. */
  recordedBy: string | null;
  deleted: boolean;
  createdAt: number;
}

/** Inside the declaration below, `Match` is the engine's type of that name. */
type MatchRow = Match;

declare module "../engine/table" {
  interface Rows {
    teams: Team;
    matches: MatchRow;
    matchEvents: MatchEvent;
  }
}

const ofANight = { scopes: ["groupId"], current: "with its game", show: toMembers } as const;

export const teams: Table<Team> = { ...ofANight, lookups: [["sessionId"]] };
export const matches: Table<Match> = { ...ofANight, lookups: [["sessionId"]] };
export const matchEvents: Table<MatchEvent> = { ...ofANight, lookups: [["matchId"]] };

export const teamIdOf = (sessionId: string, shirt: number) => derivedId("team", sessionId, shirt);

export const matchIdOf = (sessionId: string, number: number) =>
  derivedId("match", sessionId, number);
