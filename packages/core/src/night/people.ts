import { hostOf } from "../attendance/list-views";
import { attendanceIdOf } from "../attendance/rows";
import type { Attendance } from "../attendance/rows";
import type { Reader, Sight } from "../engine/query";
import type { Membership } from "../people/rows";

/** Rows keep the id that was recorded; history follows a person by resolving it when read. */
export function whoIs(db: Reader, membershipId: string): Membership | undefined {
  const person = db.get("memberships", membershipId);
  return person?.linkedTo ? whoIs(db, person.linkedTo) : person;
}

/** Each person once, even if two of the ids turned out to be the same one. */
export function whoAre(db: Reader, membershipIds: readonly string[]): Membership[] {
  return [...new Set(membershipIds.flatMap((id) => whoIs(db, id) ?? []))];
}

export const hostView = ({ db }: Sight, guest: Membership) => hostOf(db, guest);

/** In this game, which may not be their usual position. */
export function playsInGoal(db: Reader, sessionId: string, person: Membership): boolean {
  const attendance = db.get("attendances", attendanceIdOf(sessionId, person.id));
  return person.kind === "keeper" || (attendance?.inGoal ?? person.position === "GK");
}

export const isThere = ({ checkedIn, wentHome }: Attendance) => checkedIn && !wentHome;

/** The ids of those who are there, in order of arrival. */
export function arrivals(db: Reader, sessionId: string): string[] {
  return db
    .where("attendances", { sessionId })
    .filter(isThere)
    .sort((a, b) => (a.arrivedAt ?? 0) - (b.arrivedAt ?? 0))
    .map(({ membershipId }) => membershipId);
}
