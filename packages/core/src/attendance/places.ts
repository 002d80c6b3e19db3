import type { Context } from "../engine/context";
import { byId, query } from "../engine/query";
import type { Query, Reader } from "../engine/query";
import { HOUR } from "../engine/time";
import { aboutGame } from "../notices/facts";
import { notify } from "../notices/notify";
import type { Group, Membership } from "../people/rows";
import type { Session } from "../schedule/rows";
import { log } from "./log";
import { attendanceNotices } from "./notices";
import { isOnList } from "./rows";
import type { Attendance, AttendanceStatus } from "./rows";

/** What nearly every change to a game's list reads. */
export const listReads = (sessionId: string): Query[] => [
  query("attendances", { sessionId }),
  query("logLines", { sessionId }),
];

export function inOrder(db: Reader, sessionId: string, status: AttendanceStatus): Attendance[] {
  return db
    .where("attendances", { sessionId })
    .filter((attendance) => attendance.status === status)
    .sort((a, b) => (a.place ?? 0) - (b.place ?? 0));
}

export function preloadPeople(ctx: Context, listed: readonly Attendance[]): void {
  ctx.preload(listed.map(({ membershipId }) => byId("memberships", membershipId)));
}

/** Until when monthly members come first; null once they no longer do. */
export function monthlyFirstUntil(group: Group, game: Session, now: number): number | null {
  if (group.monthlyFirstHours === null) return null;
  const until = game.startsAt - group.monthlyFirstHours * HOUR;
  return now < until ? until : null;
}

/** Those on the waitlist who may take a free place now, in order. */
export function nextInLine(db: Reader, group: Group, game: Session, now: number): Attendance[] {
  const waiting = inOrder(db, game.id, "waitlist");
  if (monthlyFirstUntil(group, game, now) === null) return waiting;
  return waiting.filter((each) => db.get("memberships", each.membershipId)?.billing === "monthly");
}

function endOf(db: Reader, sessionId: string, status: AttendanceStatus): number {
  return (inOrder(db, sessionId, status).at(-1)?.place ?? 0) + 1;
}

/** A guest's news goes to their host. Nobody is told about a game that is off or over. */
function tell(ctx: Context, game: Session, person: Membership, news: "promoted" | "demoted") {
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

/**
 * Makes the list fit the capacity: the last confirmed go to the head of the waitlist, or the
 * waitlist fills what is free. Gives how many were let in. A device never guesses at this.
 */
export function settlePlaces(ctx: Context, game: Session, newcomerId?: string): number {
  if (ctx.guessing) return 0;
  const confirmed = inOrder(ctx, game.id, "confirmed");
  const free = game.capacity - confirmed.length;
  if (free < 0) {
    const displaced = confirmed.slice(game.capacity).reverse();
    preloadPeople(ctx, displaced);
    for (const attendance of displaced) demote(ctx, game, attendance);
  }
  if (free <= 0) return 0;
  preloadPeople(ctx, inOrder(ctx, game.id, "waitlist"));
  const next = nextInLine(ctx, ctx.need("groups", game.groupId), game, ctx.now).slice(0, free);
  for (const attendance of next) promote(ctx, game, attendance, attendance.id !== newcomerId);
  return next.length;
}

/** Confirming again keeps the place, and shows that they know where they stand. */
export function joinList(ctx: Context, game: Session, attendance: Attendance): void {
  const { id } = attendance;
  ctx.update("attendances", id, { promotionUnseen: false, seenRevision: game.revision });
  if (isOnList(attendance)) return;
  const status = ctx.guessing ? "sending" : "waitlist";
  const place = endOf(ctx, game.id, status);
  ctx.update("attendances", id, { status, place, confirmedAt: ctx.now, away: false });
  if (ctx.guessing) return;
  settlePlaces(ctx, game, id);
  log(ctx, attendance, ctx.need("attendances", id).status === status ? "waitlisted" : "confirmed");
}

const STATUS_AFTER = {
  declined: "declined",
  away: "declined",
  cleared: "none",
  left: "none",
} as const;
export type WayOut = keyof typeof STATUS_AFTER;

/** Gives whether someone took their place. */
export function leaveList(ctx: Context, game: Session, attendance: Attendance, how: WayOut) {
  const status = STATUS_AFTER[how];
  ctx.update("attendances", attendance.id, {
    status,
    place: null,
    confirmedAt: null,
    away: how === "away",
    promotionUnseen: false,
  });
  if (status !== attendance.status) log(ctx, attendance, how);
  return settlePlaces(ctx, game) > 0;
}
