import type { Context } from "../engine/context";
import { derivedId } from "../engine/ids";
import { toMembers } from "../engine/table";
import type { Table } from "../engine/table";
import type { Session } from "../schedule/rows";

/** "sending" exists only on a device: a confirmation that the server has not placed yet. */
export type AttendanceStatus = "none" | "confirmed" | "waitlist" | "declined" | "sending";

export interface Attendance {
  id: string;
  groupId: string;
  sessionId: string;
  membershipId: string;
  status: AttendanceStatus;
  /** Order of arrival at the server, among the confirmed and the waiting. */
  place: number | null;
  confirmedAt: number | null;
  checkedIn: boolean;
  /** When and by whom the check-in, or its undoing, was made. The later one wins. */
  checkInAt: number | null;
  checkInBy: string | null;
}

declare module "../engine/table" {
  interface Rows {
    attendances: Attendance;
  }
}

export const attendances: Table<Attendance> = {
  scopes: ["groupId"],
  lookups: [["sessionId"], ["membershipId"]],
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
      checkedIn: false,
      checkInAt: null,
      checkInBy: null,
    })
  );
}
