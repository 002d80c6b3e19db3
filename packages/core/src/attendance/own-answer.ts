import type { Reader } from "../engine/query";
import { logOf } from "./log";
import type { Attendance, LogAct } from "./rows";

const ANSWERS: readonly LogAct[] = ["confirmed", "waitlisted", "declined", "cleared"];

/** Whether the answer that stands is the person's, or a guest's host's, and not an admin's for them. */
export function isOwnAnswer(db: Reader, attendance: Attendance): boolean {
  const { sessionId, membershipId, answeredAt, status, away } = attendance;
  if (away) return true;
  if (answeredAt === null || status === "none") return false;
  const last = logOf(db, sessionId, membershipId).findLast(({ act }) => ANSWERS.includes(act));
  const themselves = [membershipId, db.get("memberships", membershipId)?.hostId];
  // Saying again what an admin had said for them leaves no line.
  return !last || last.at < answeredAt || (last.byId !== null && themselves.includes(last.byId));
}
