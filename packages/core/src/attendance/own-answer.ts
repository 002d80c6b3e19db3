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
  const person = db.get("memberships", membershipId);
  if (last?.byId && [membershipId, person?.hostId].includes(last.byId)) return true;
  // Saying again what an admin, or a fixed place, had said for them leaves no line.
  return person?.kind === "member" && (last?.at ?? 0) < answeredAt;
}
