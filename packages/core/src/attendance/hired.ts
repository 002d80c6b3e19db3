import type { Context } from "../engine/context";
import type { Reader } from "../engine/query";
import type { Session } from "../schedule/rows";
import { settlePlaces } from "./places";
import { attendanceOf } from "./rows";
import type { Attendance } from "./rows";

/** Puts a booked keeper on the game's list, or takes them off it. */
export function setHired(ctx: Context, game: Session, membershipId: string, hired: boolean): void {
  const { id } = attendanceOf(ctx, game, membershipId);
  ctx.update("attendances", id, { status: hired ? "hired" : "none" });
  settlePlaces(ctx, game);
}

export const isExpected = ({ status }: Attendance) => status === "confirmed" || status === "hired";

/** The confirmed, the hired, and whoever else has turned up. */
export function whoIsComing(db: Reader, sessionId: string): Attendance[] {
  return db
    .where("attendances", { sessionId })
    .filter((each) => isExpected(each) || each.checkedIn);
}

export function keepersComing(db: Reader, sessionId: string): number {
  return whoIsComing(db, sessionId).filter(({ status, inGoal }) => status === "hired" || inGoal)
    .length;
}
