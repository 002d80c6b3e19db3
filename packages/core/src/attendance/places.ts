import type { Context } from "../engine/context";
import type { Reader } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { currentGames } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { attendanceIdOf } from "./rows";
import type { Attendance, AttendanceStatus } from "./rows";

export function inOrder(db: Reader, sessionId: string, status: AttendanceStatus): Attendance[] {
  return db
    .where("attendances", { sessionId })
    .filter((attendance) => attendance.status === status)
    .sort((a, b) => (a.place ?? 0) - (b.place ?? 0));
}

/** Promotes the waitlist, in order, into whatever is free. A device never guesses at this. */
function fillPlaces(ctx: Context, game: Session): void {
  if (ctx.guessing) return;
  const free = game.capacity - inOrder(ctx, game.id, "confirmed").length;
  for (const { id } of inOrder(ctx, game.id, "waitlist").slice(0, Math.max(free, 0))) {
    ctx.update("attendances", id, { status: "confirmed" });
  }
}

export function joinList(ctx: Context, game: Session, attendance: Attendance): void {
  if (attendance.place !== null) return;
  const places = ctx.where("attendances", { sessionId: game.id }).map(({ place }) => place ?? 0);
  ctx.update("attendances", attendance.id, {
    status: ctx.guessing ? "sending" : "waitlist",
    place: Math.max(0, ...places) + 1,
    confirmedAt: ctx.now,
  });
  fillPlaces(ctx, game);
}

export function leaveList(
  ctx: Context,
  game: Session,
  attendance: Attendance,
  status: "declined" | "none",
): void {
  ctx.update("attendances", attendance.id, { status, place: null, confirmedAt: null });
  fillPlaces(ctx, game);
}

export const leaversGiveUpPlaces = whenSaved("memberships", (ctx, person, before) => {
  if (person.active || !before?.active) return;
  for (const game of currentGames(ctx, person.groupId)) {
    const attendance = ctx.get("attendances", attendanceIdOf(game.id, person.id));
    if (attendance && game.startsAt > ctx.now) leaveList(ctx, game, attendance, "none");
  }
});
