import type { Context } from "../engine/context";
import { byId, query } from "../engine/query";
import type { Query, Reader } from "../engine/query";
import { aboutGame } from "../notices/facts";
import { notify } from "../notices/notify";
import { roster } from "../people/access";
import type { Membership } from "../people/rows";
import { byName } from "../people/views";
import { hasStarted, isDormant, isLive } from "../schedule/game";
import { isRegular } from "../schedule/pattern";
import type { Session } from "../schedule/rows";
import { log } from "./log";
import { attendanceNotices } from "./notices";
import {
  freePlaces,
  hasFixedPlaces,
  inOrder,
  isRegularAt,
  nextInLine,
  pastCapacity,
  regularsGoAhead,
  sidesOf,
  withStatus,
} from "./queues";
import { attendanceIdOf, attendanceOf, isOnList } from "./rows";
import type { Attendance, AttendanceStatus } from "./rows";

/** What nearly every change to a game's list reads. */
export const listReads = (sessionId: string): Query[] => [
  query("attendances", { sessionId }),
  query("logLines", { sessionId }),
];

export function preloadPeople(ctx: Context, listed: readonly Attendance[]): void {
  ctx.preload(listed.map(({ membershipId }) => byId("memberships", membershipId)));
}

function endOf(db: Reader, sessionId: string, status: AttendanceStatus): number {
  const places = withStatus(db, sessionId, status).map(({ place }) => place ?? 0);
  return (places.length > 0 ? Math.max(...places) : 0) + 1;
}

/** A guest's news goes to their host. Nobody is told about a game that is off or over. */
export function tell(
  ctx: Context,
  game: Session,
  person: Membership,
  news: "promoted" | "demoted" | "swapped_out",
) {
  if (game.cancelledAt !== null || game.finishedAt !== null || ctx.now >= game.endsAt) return;
  if (person.hostId === null) {
    notify(ctx, [person], attendanceNotices[news], aboutGame(game));
    return;
  }
  const host = ctx.need("memberships", person.hostId);
  const details = { ...aboutGame(game), membershipId: person.id };
  if (host.active) notify(ctx, [host], attendanceNotices[`guest_${news}`], details);
}

function promote(ctx: Context, game: Session, attendance: Attendance, isNews: boolean): void {
  ctx.update("attendances", attendance.id, {
    status: "confirmed",
    place: endOf(ctx, game.id, "confirmed"),
    promotionUnseen: isNews,
    droppedLate: false,
  });
  if (!isNews) return;
  log(ctx, attendance, "promoted");
  tell(ctx, game, ctx.need("memberships", attendance.membershipId), "promoted");
}

function demote(ctx: Context, game: Session, attendance: Attendance): void {
  const place = (inOrder(ctx, game.id, "waitlist")[0]?.place ?? 1) - 1;
  ctx.update("attendances", attendance.id, { status: "waitlist", place, promotionUnseen: false });
  log(ctx, attendance, "demoted");
  tell(ctx, game, ctx.need("memberships", attendance.membershipId), "demoted");
}

/** To the end of the waitlist or, for a regular before the deadline, ahead of the daily players. */
function enqueue(ctx: Context, game: Session, attendance: Attendance, asOf = ctx.now): void {
  const status = ctx.guessing ? "sending" : "waitlist";
  let place = endOf(ctx, game.id, status);
  if (!ctx.guessing && regularsGoAhead(game, asOf) && isRegularAt(ctx, game, attendance)) {
    const waiting = inOrder(ctx, game.id, "waitlist");
    preloadPeople(ctx, waiting);
    const overtaken = waiting.slice(
      waiting.findLastIndex((each) => isRegularAt(ctx, game, each)) + 1,
    );
    place = overtaken[0]?.place ?? place;
    for (const each of overtaken)
      ctx.update("attendances", each.id, { place: (each.place ?? 0) + 1 });
  }
  ctx.update("attendances", attendance.id, { status, place, confirmedAt: ctx.now, away: false });
}

export function strike(ctx: Context, attendance: Attendance, how: WayOut): void {
  const status = STATUS_AFTER[how];
  ctx.update("attendances", attendance.id, {
    status,
    place: null,
    confirmedAt: null,
    away: how === "away",
    byDefault: false,
    promotionUnseen: false,
  });
  if (status !== attendance.status) log(ctx, attendance, how);
}

/** A server that was down opens the list late, and the regulars still have the turn that was theirs. */
function seatedAsOf(ctx: Context, game: Session): number {
  if (regularsGoAhead(game, ctx.now)) return ctx.now;
  return ctx.get("rollCalls", game.id)?.releaseAt === game.opensAt ? game.opensAt : ctx.now;
}

const isListOpen = (game: Session, now: number) =>
  isLive(game) && !hasStarted(game, now) && now >= game.opensAt;

/** Who has a fixed place on an open list, and is not on it yet, in the order that they go in. */
export function regularsToSeat(db: Reader, game: Session, now: number): Membership[] {
  if (!isListOpen(game, now) || !hasFixedPlaces(game) || isDormant(db, game.groupId)) return [];
  const answered = new Set(
    db
      .where("attendances", { sessionId: game.id })
      .flatMap((a) => (a.status === "none" ? [] : a.membershipId)),
  );
  return roster(db, game.groupId)
    .filter((each) => isRegular(each, game) && !answered.has(each.id) && !isHired(db, game, each))
    .sort((a, b) => a.joinedAt - b.joinedAt || byName(a, b));
}

/**
 * While a list with fixed places is open, every regular who has said nothing is on it, and nobody
 * else is there without having asked. Gives the attendances that it put on.
 */
function seatRegulars(ctx: Context, game: Session): string[] {
  if (!isListOpen(game, ctx.now)) return [];
  const defaulted = ctx.where("attendances", { sessionId: game.id }).filter((a) => a.byDefault);
  if (!hasFixedPlaces(game) && defaulted.length === 0) return [];
  const { groupId } = game;
  ctx.preload([query("memberships", { groupId, active: true }), byId("schedules", groupId)]);
  const regulars = roster(ctx, groupId).filter(
    (each) => hasFixedPlaces(game) && isRegular(each, game),
  );
  for (const each of defaulted) {
    if (each.checkedIn || regulars.some(({ id }) => id === each.membershipId)) continue;
    strike(ctx, each, "unseated");
  }
  const silent = regularsToSeat(ctx, game, ctx.now);
  ctx.preload(silent.map(({ id }) => byId("attendances", attendanceIdOf(game.id, id))));
  return silent.map(({ id }) => {
    const attendance = attendanceOf(ctx, game, id);
    enqueue(ctx, game, attendance, seatedAsOf(ctx, game));
    ctx.update("attendances", attendance.id, { byDefault: true, seenRevision: game.revision });
    log(ctx, attendance, "seated");
    return attendance.id;
  });
}

/** A member who is this game's hired keeper takes no place as a player too. */
export function isHired(db: Reader, game: Session, { userId }: Membership): boolean {
  const hired = userId === null ? [] : inOrder(db, game.id, "hired");
  return hired.some(({ membershipId }) => db.get("memberships", membershipId)?.keeperId === userId);
}

/**
 * Makes the list fit its places: the last confirmed go to the head of the waitlist, or the
 * waitlist fills what is free. Gives how many were let in. A device never guesses at this.
 */
export function settlePlaces(ctx: Context, game: Session, newcomerId?: string): number {
  if (ctx.guessing) return 0;
  const newcomers = [newcomerId, ...seatRegulars(ctx, game)];
  const displaced = pastCapacity(ctx, game).reverse();
  preloadPeople(ctx, displaced);
  for (const attendance of displaced) demote(ctx, game, attendance);
  const next = sidesOf(game).flatMap((side) => {
    const free = freePlaces(ctx, game, side);
    if (free === 0) return [];
    preloadPeople(ctx, inOrder(ctx, game.id, "waitlist"));
    return nextInLine(ctx, game, side, ctx.now).slice(0, free);
  });
  for (const attendance of next) promote(ctx, game, attendance, !newcomers.includes(attendance.id));
  return next.length;
}

/** Goes to the end of their side's list, from wherever they were. */
export function takeTurn(ctx: Context, game: Session, attendance: Attendance): void {
  enqueue(ctx, game, attendance);
  if (ctx.guessing) return;
  settlePlaces(ctx, game, attendance.id);
  const waits = ctx.need("attendances", attendance.id).status === "waitlist";
  log(ctx, attendance, waits ? "waitlisted" : "confirmed");
}

/** Confirming again keeps the place, and shows that they know where they stand. */
export function joinList(ctx: Context, game: Session, attendance: Attendance): void {
  const knowing = { byDefault: false, promotionUnseen: false, seenRevision: game.revision };
  ctx.update("attendances", attendance.id, knowing);
  if (!isOnList(attendance)) takeTurn(ctx, game, attendance);
}

const STATUS_AFTER = {
  declined: "declined",
  away: "declined",
  cleared: "none",
  left: "none",
  unseated: "none",
} as const;
export type WayOut = keyof typeof STATUS_AFTER;

/** Gives whether someone took their place. */
export function leaveList(ctx: Context, game: Session, attendance: Attendance, how: WayOut) {
  strike(ctx, attendance, how);
  return settlePlaces(ctx, game) > 0;
}
