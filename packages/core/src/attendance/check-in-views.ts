import type { Sight } from "../engine/query";
import { foldText } from "../input";
import { roster } from "../people/access";
import type { Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { displayName } from "../people/views";
import { isEarlyToCheckIn } from "./check-in";
import { isExpected } from "./hired";
import { gameInSight, hostOf } from "./list-views";
import { placesOn, sideOnList, sidesOf } from "./queues";
import { playersNeeded } from "./reminders";
import { isOnList } from "./rows";
import type { Attendance, AttendanceStatus } from "./rows";

export const DOOR_SECTIONS = ["expected", "waiting", "others"] as const;

const SECTION_OF = {
  confirmed: "expected",
  hired: "expected",
  sending: "expected",
  waitlist: "waiting",
  declined: "others",
  none: "others",
} as const satisfies Record<AttendanceStatus, (typeof DOOR_SECTIONS)[number]>;

const sortKeys = new WeakMap<Membership, string>();

/** Remembered, since the list is worked out again at every tap. The id keeps namesakes in order. */
function sortKey(person: Membership): string {
  const key = sortKeys.get(person) ?? `${foldText(displayName(person) ?? "~")}\n${person.id}`;
  sortKeys.set(person, key);
  return key;
}

export interface AtTheDoor {
  person: Membership;
  host: Membership | null;
  status: AttendanceStatus;
  section: (typeof DOOR_SECTIONS)[number];
}

/**
 * Everyone who could turn up, by section and name. It says nothing of who has, so that a check-in neither
 * moves a row nor redraws the list.
 */
export function doorView(sight: Sight, groupId: string, sessionId: string) {
  const place = gameInSight(sight, groupId, sessionId);
  if (!place || !isAdmin(place.me)) return null;
  const { db } = sight;
  const people = new Map<Membership, AttendanceStatus>(
    roster(db, groupId).map((person) => [person, "none"]),
  );
  for (const attendance of db.where("attendances", { sessionId })) {
    const person = db.get("memberships", attendance.membershipId);
    const belongs = isOnList(attendance) || isExpected(attendance) || attendance.checkInAt !== null;
    if (person && (person.active || belongs)) people.set(person, attendance.status);
  }
  const rows = [...people].map(([person, status]): AtTheDoor => ({
    person,
    status,
    host: hostOf(db, person),
    section: SECTION_OF[status],
  }));
  rows.sort(
    (a, b) =>
      DOOR_SECTIONS.indexOf(a.section) - DOOR_SECTIONS.indexOf(b.section) ||
      (sortKey(a.person) < sortKey(b.person) ? -1 : 1),
  );
  return { group: place.group, game: place.game, rows };
}

/** Whether each typed word is in the name or nickname, whatever the case and accents. */
export function answersTo({ name, nickname }: Membership, typed: string): boolean {
  const names = foldText(`${name ?? ""} ${nickname}`);
  return foldText(typed)
    .split(" ")
    .every((word) => names.includes(word));
}

/** Null until they are checked in. */
export function arrivalView({ db }: Sight, attendanceId: string): number | null {
  return db.get("attendances", attendanceId)?.arrivedAt ?? null;
}

export function doorProgressView({ db }: Sight, groupId: string, sessionId: string) {
  const group = db.get("groups", groupId);
  return {
    present: db.where("attendances", { sessionId, checkedIn: true }).length,
    needed: group ? playersNeeded(group) : 0,
  };
}

/** The confirmed who are not checked in. */
export function awaitedView({ db }: Sight, sessionId: string): string[] {
  return db
    .where("attendances", { sessionId, status: "confirmed", checkedIn: false })
    .map(({ membershipId }) => membershipId);
}

export const anyAwaitedView = (sight: Sight, sessionId: string) =>
  awaitedView(sight, sessionId).length > 0;

/** Someone's id, or a guest who is about to be added. */
export type Arriving = string | { inGoal: boolean };

/** What an admin is asked about before checking these people in, if anything. */
export function checkInDoubtsView(
  { db, now }: Sight,
  sessionId: string,
  arriving: readonly Arriving[],
) {
  const game = db.get("sessions", sessionId);
  if (!game) return null;
  const attendances = db.where("attendances", { sessionId });
  const placed = (each: Attendance) => (each.status === "hired" ? [] : sideOnList(game, each));
  const coming = arriving.flatMap((who) => {
    if (typeof who !== "string") return sideOnList(game, who);
    const attendance = attendances.find(({ membershipId }) => membershipId === who);
    if (attendance) return placed(attendance);
    return sideOnList(game, { inGoal: db.get("memberships", who)?.position === "GK" });
  });
  const sides = [...attendances.filter(({ checkedIn }) => checkedIn).flatMap(placed), ...coming];
  const over = sidesOf(game).find(
    (side) =>
      coming.includes(side) && sides.filter((each) => each === side).length > placesOn(game, side),
  );
  const early = isEarlyToCheckIn(game, now);
  return early || over ? { game, early, over: over ?? null } : null;
}
