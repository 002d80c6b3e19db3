import { toMembers } from "../engine/table";
import type { Table } from "../engine/table";

/** One game. It keeps its own details, so that editing the group never rewrites the past. */
export interface Session {
  id: string;
  groupId: string;
  /** Its place in the weekly series; null for an extra game. */
  ordinal: number | null;
  /** The date and time in `zone`. */
  date: string;
  startTime: string;
  zone: string;
  durationMin: number;
  startsAt: number;
  endsAt: number;
  /** When players can start confirming. */
  opensAt: number;
  venueName: string;
  lat: number | null;
  lng: number | null;
  capacity: number;
  dailyFeeCents: number | null;
  /** Counts the changes of date, time or venue, so that each person can be behind or not. */
  revision: number;
  cancelledAt: number | null;
  finishedAt: number | null;
  /** Kept by the match rules: teams exist; a match is under way; a match has ended. */
  drawn: boolean;
  matchRunning: boolean;
  hasResult: boolean;
  /** History: 12 h past its end. Rules that walk a group's games leave these alone. */
  closed: boolean;
}

/** How far a group's weekly games have been made. Its id is the group's. */
export interface Series {
  id: string;
  nextOrdinal: number;
  nextDate: string;
  /** When that game comes within eight weeks; null while no games are being made. */
  makeAt: number | null;
}

declare module "../engine/table" {
  interface Rows {
    sessions: Session;
    series: Series;
  }
}

export const sessions: Table<Session> = {
  scopes: ["groupId"],
  lookups: [["groupId", "closed"]],
  current: { closed: false },
  show: toMembers,
};

export const series: Table<Series> = { scopes: ["id"], current: {}, show: toMembers };
