import type { Context } from "../engine/context";
import type { Reader } from "../engine/query";
import type { Session } from "../schedule/rows";
import { attendanceOf } from "./rows";
import type { Attendance } from "./rows";

/** Puts a booked keeper on the game's list, where they take no place, or takes them off it. */
export function setHired(ctx: Context, game: Session, membershipId: string, hired: boolean): void {
  const { id } = attendanceOf(ctx, game, membershipId);
  ctx.update("attendances", id, { status: hired ? "hired" : "none" });
}

export const isExpected = ({ status }: Attendance) => status === "confirmed" || status === "hired";

/** The confirmed, the hired, and whoever else has turned up. */
export function whoIsComing(db: Reader, sessionId: string): Attendance[] {
  return db
    .where("attendances", { sessionId })
    .filter((each) => isExpected(each) || each.checkedIn);
}

export function keepersComing(db: Reader, sessionId: string): number {
  return whoIsComing(db, sessionId).filter(
    ({ status, membershipId }) =>
      status === "hired" || db.get("memberships", membershipId)?.position === "GK",
  ).length;
}
