import type { Reader } from "../engine/query";
import { isRegular } from "../schedule/pattern";
import type { Session } from "../schedule/rows";
import type { Attendance, AttendanceStatus } from "./rows";

/** A game with keeper places has two lists, each with its own waitlist. */
export type Side = "line" | "goal";

export const sidesOf = (game: Session): Side[] =>
  game.keeperPlaces > 0 ? ["line", "goal"] : ["line"];

export const sideOnList = (game: Session, { inGoal }: Pick<Attendance, "inGoal">): Side =>
  game.keeperPlaces > 0 && inGoal ? "goal" : "line";

export const placesOn = (game: Session, side: Side) =>
  side === "goal" ? game.keeperPlaces : game.capacity;

/** In no order, which spares a sort where only their number or the last place matters. */
export const withStatus = (db: Reader, sessionId: string, status: AttendanceStatus) =>
  db.where("attendances", { sessionId }).filter((attendance) => attendance.status === status);

export function inOrder(db: Reader, sessionId: string, status: AttendanceStatus): Attendance[] {
  return withStatus(db, sessionId, status).sort((a, b) => (a.place ?? 0) - (b.place ?? 0));
}

export function queueOf(db: Reader, game: Session, status: AttendanceStatus, side: Side) {
  return inOrder(db, game.id, status).filter((each) => sideOnList(game, each) === side);
}

/** Negative when more are confirmed than there are places. */
const placesLeft = (db: Reader, game: Session, side: Side) =>
  placesOn(game, side) -
  withStatus(db, game.id, "confirmed").filter((each) => sideOnList(game, each) === side).length;

/** A hired keeper fills a keeper's place that is free, and takes nobody's. */
export function freePlaces(db: Reader, game: Session, side: Side): number {
  const hired = side === "goal" ? withStatus(db, game.id, "hired").length : 0;
  return Math.max(0, placesLeft(db, game, side) - hired);
}

/** The last confirmed, for whom the game has no places. */
export function pastCapacity(db: Reader, game: Session): Attendance[] {
  return sidesOf(game)
    .filter((side) => placesLeft(db, game, side) < 0)
    .flatMap((side) => queueOf(db, game, "confirmed", side).slice(placesOn(game, side)));
}

/** Until when free places on the line are kept for the regulars; null once they are not. */
export function monthlyFirstUntil({ placeRule, deadlineAt }: Session, now: number): number | null {
  return placeRule === "monthlyFirst" && deadlineAt !== null && now < deadlineAt
    ? deadlineAt
    : null;
}

/** How many wait only for the deadline, and will then be let in if there is room. */
export function heldForDeadline(db: Reader, game: Session, now: number): number {
  return monthlyFirstUntil(game, now) ? queueOf(db, game, "waitlist", "line").length : 0;
}

/** Whether a regular who has to wait goes ahead of the daily players who are waiting. */
export function regularsGoAhead(game: Session, now: number) {
  const { placeRule, firmDeadline, deadlineAt, startsAt } = game;
  const favoured = placeRule === "monthlyIn" || (placeRule === "monthlyFirst" && firmDeadline);
  return favoured && now < (deadlineAt ?? startsAt);
}

export function isRegularAt(db: Reader, game: Session, { membershipId }: Attendance): boolean {
  const person = db.get("memberships", membershipId);
  return !!person && isRegular(person, game);
}

/** Those on the waitlist who may take a free place now, in order. */
export function nextInLine(db: Reader, game: Session, side: Side, now: number): Attendance[] {
  const waiting = queueOf(db, game, "waitlist", side);
  if (side === "goal" || monthlyFirstUntil(game, now) === null) return waiting;
  return waiting.filter((each) => isRegularAt(db, game, each));
}

/** Nobody is taken to be in for an extra game, which is not their usual one. */
export const hasFixedPlaces = (game: Session) =>
  game.placeRule === "monthlyIn" && game.ordinal !== null;
