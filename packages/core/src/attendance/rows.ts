import type { Context } from "../engine/context";
import { derivedId } from "../engine/ids";
import { isMember, toMembers } from "../engine/table";
import type { Table, Viewer } from "../engine/table";
import type { Session } from "../schedule/rows";

/**
 * "hired" is a booked keeper, who takes only a keeper's place. "sending" exists only on a device: a
 * confirmation that the server has not placed yet.
 */
export type AttendanceStatus = "none" | "confirmed" | "waitlist" | "declined" | "hired" | "sending";

export interface Attendance {
  id: string;
  groupId: string;
  sessionId: string;
  membershipId: string;
  status: AttendanceStatus;
  /** Orders the confirmed among themselves, and the waiting among themselves. */
  place: number | null;
  /** When they joined the list. Hidden from the other players. */
  confirmedAt: number | null;
  /** When the answer that stands was given, by them or for them. Hidden from the other players. */
  answeredAt: number | null;
  /** Declined by their away dates, not by an answer to this game. */
  away: boolean;
  /** On the list as a regular who has not answered. Hidden from the other players. */
  byDefault: boolean;
  /** For this game. It starts as their usual position. */
  inGoal: boolean;
  promotionUnseen: boolean;
  /** The game's `revision` when they last looked at it. */
  seenRevision: number;
  /** Hidden from the other players. */
  droppedLate: boolean;
  checkedIn: boolean;
  /** The first check-in since the last undoing. */
  arrivedAt: number | null;
  /** Left before the end. They stay checked in, and are on no team. */
  wentHome: boolean;
  /** When and by whom the last check-in, or its undoing, was made. The later one wins. */
  checkInAt: number | null;
  checkInBy: string | null;
}

export const LOG_ACTS = [
  "confirmed",
  "waitlisted",
  "declined",
  "away",
  "cleared",
  "left",
  "promoted",
  "demoted",
  "seated",
  "unseated",
  "movedUp",
  "swappedIn",
  "swappedOut",
  "toGoal",
  "toLine",
  "checkedIn",
  "checkedOut",
] as const;
export type LogAct = (typeof LOG_ACTS)[number];

export interface LogLine {
  id: string;
  groupId: string;
  sessionId: string;
  membershipId: string;
  act: LogAct;
  /** The member who did it; null when it followed from the rules. */
  byId: string | null;
  at: number;
  /** Orders the lines of one instant. */
  turn: number;
  /** Its author took this check-in or check-out back, so it counts for nothing. */
  undone: boolean;
}

/** A range of dates, both included, in which someone will not play. */
export interface Absence {
  id: string;
  groupId: string;
  membershipId: string;
  firstDate: string;
  lastDate: string;
  endsAt: number;
}

/** The timed side of one game's list. Its id is the game's. */
export interface RollCall {
  id: string;
  groupId: string;
  sessionId: string;
  /** How many of the game's reminders are behind, sent or dropped. */
  remindersDone: number;
  remindAt: number | null;
  /** When places next change hands by the clock: the regulars are put in, or stop coming first. */
  releaseAt: number | null;
  nudgedAt: number | null;
  /** When the game last moved to another date, which undid every check-in made before. */
  postponedAt: number | null;
}

declare module "../engine/table" {
  interface Rows {
    attendances: Attendance;
    logLines: LogLine;
    absences: Absence;
    rollCalls: RollCall;
  }
}

function toOwnerAndAdmins<Row extends { membershipId: string }>(row: Row, viewer: Viewer) {
  if (viewer.access === "admin") return row;
  return isMember(viewer) && row.membershipId === viewer.membershipId ? row : null;
}

export const attendances: Table<Attendance> = {
  scopes: ["groupId"],
  lookups: [["sessionId"], ["membershipId"]],
  current: "with its game",
  show: (row, viewer) =>
    toOwnerAndAdmins(row, viewer) ??
    toMembers(
      { ...row, byDefault: false, droppedLate: false, answeredAt: null, confirmedAt: null },
      viewer,
    ),
};

export const logLines: Table<LogLine> = {
  scopes: ["groupId"],
  lookups: [["sessionId"]],
  current: "with its game",
  show: toOwnerAndAdmins,
};

export const absences: Table<Absence> = {
  scopes: ["groupId"],
  lookups: [["groupId"]],
  current: {},
  show: toOwnerAndAdmins,
};

export const rollCalls: Table<RollCall> = {
  scopes: ["groupId"],
  current: "with its game",
  show: toMembers,
};

export function attendanceIdOf(sessionId: string, membershipId: string): string {
  return derivedId("attendance", sessionId, membershipId);
}

/** The person's one attendance at the game, made blank if they have none yet. */
export function attendanceOf(ctx: Context, game: Session, membershipId: string): Attendance {
  const id = attendanceIdOf(game.id, membershipId);
  return (
    ctx.get("attendances", id) ??
    ctx.insert("attendances", {
      id,
      groupId: game.groupId,
      sessionId: game.id,
      membershipId,
      status: "none",
      place: null,
      confirmedAt: null,
      answeredAt: null,
      away: false,
      byDefault: false,
      inGoal: ctx.get("memberships", membershipId)?.position === "GK",
      promotionUnseen: false,
      seenRevision: game.revision,
      droppedLate: false,
      checkedIn: false,
      arrivedAt: null,
      wentHome: false,
      checkInAt: null,
      checkInBy: null,
    })
  );
}

/** Confirmed, waiting, or about to be one of the two. */
export const isOnList = (attendance: Attendance | undefined) =>
  attendance !== undefined && attendance.place !== null;
