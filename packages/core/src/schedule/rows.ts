import { toMembers } from "../engine/table";
import type { Table } from "../engine/table";

/** "admin" is a person's decision about one game; the others follow from something else. */
export const CANCEL_CAUSES = ["admin", "break", "archive", "overlap", "ended"] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

/** What an admin can change about a game. The pin goes with the venue. */
export const DETAILS = ["date", "startTime", "durationMin", "venueName", "capacity"] as const;
export type Detail = (typeof DETAILS)[number];

/** Monthly members have no privilege, come first until the deadline, or are in unless they say no. */
export const PLACE_RULES = ["firstCome", "monthlyFirst", "monthlyIn"] as const;

/** How a game's list works. The two moments are those of `moments.ts`. */
export interface ListRules {
  placeRule: (typeof PLACE_RULES)[number];
  /** Places in goal, besides the capacity. With none, a keeper takes a place like anyone. */
  keeperPlaces: number;
  /** Null is 72 hours before. */
  opensOn: number | null;
  deadlineOn: number | null;
  /** Dropping out after the deadline is late, and the silent are reminded before it. */
  firmDeadline: boolean;
}

/** One game. It keeps its own details, so that editing the group never rewrites the past. */
export interface Session extends ListRules {
  id: string;
  groupId: string;
  /** The weekly game that it is one of or, for an extra game, a copy of. */
  seriesId: string;
  /** Its place in the weekly series; null for an extra game. */
  ordinal: number | null;
  /** The date that the series gives it, even if it was moved singly. */
  weeklyDate: string | null;
  /** For a game that holds what happened on a date which another game left: that other game. */
  movedToId: string | null;
  /** The date and time in `zone`. */
  date: string;
  startTime: string;
  zone: string;
  durationMin: number;
  startsAt: number;
  endsAt: number;
  /** When players can start confirming. */
  opensAt: number;
  deadlineAt: number | null;
  venueName: string;
  lat: number | null;
  lng: number | null;
  capacity: number;
  dailyFeeCents: number | null;
  /** Counts the changes of date, time or venue, so that each person can be behind or not. */
  revision: number;
  /** The details that were set for this game alone, which the series leaves as they are. */
  own: Detail[];
  /** What the details that changed used to be. */
  was: Partial<Pick<Session, Detail>>;
  cancelledAt: number | null;
  cancelCause: CancelCause | null;
  cancelReason: string | null;
  finishedAt: number | null;
  /** Kept by the match rules: teams exist; a match is under way; a match has ended. */
  drawn: boolean;
  matchRunning: boolean;
  hasResult: boolean;
  /** History: 12 h past its end. Rules that walk a group's games leave these alone. */
  closed: boolean;
}

/** What the games of a series are like. */
export interface Pattern
  extends
    ListRules,
    Pick<Session, "startTime" | "durationMin" | "venueName" | "lat" | "lng" | "dailyFeeCents"> {
  /** 0 is Sunday. */
  weekday: number;
  /** 2 is every other week. */
  everyWeeks: number;
  /** Null means three teams. */
  capacity: number | null;
}

/** Both ends included. */
export interface Break {
  from: string;
  to: string;
}

/** One of a group's weekly games, and how far it has been made. The first has the group's id. */
export interface Series {
  id: string;
  groupId: string;
  pattern: Pattern;
  /** Whether someone who becomes monthly is so on this day too. */
  monthlyToo: boolean;
  nextOrdinal: number;
  nextDate: string;
  /** When that game comes within eight weeks; null while no games are being made. */
  makeAt: number | null;
  /** The group no longer plays on this day. The row stays for the games that were played. */
  ended: boolean;
}

/** What holds for all of a group's games. Its id is the group's. */
export interface Schedule {
  id: string;
  /** Earliest first. They never overlap. */
  breaks: Break[];
  /** When a member last opened the group, to within a day. */
  openedAt: number;
  /** When it falls asleep if nobody opens it; null while it is asleep or archived. */
  sleepsAt: number | null;
  asleep: boolean;
}

declare module "../engine/table" {
  interface Rows {
    sessions: Session;
    series: Series;
    schedules: Schedule;
  }
}

export const sessions: Table<Session> = {
  scopes: ["groupId"],
  lookups: [["groupId", "closed"]],
  current: { closed: false },
  show: toMembers,
};

export const series: Table<Series> = {
  scopes: ["groupId"],
  lookups: [["groupId"]],
  current: {},
  show: toMembers,
};

export const schedules: Table<Schedule> = { scopes: ["id"], current: {}, show: toMembers };
