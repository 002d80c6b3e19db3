import type { Context } from "../engine/context";
import { byId } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { absencesOf } from "./away";
import { listReads, settlePlaces } from "./places";
import { attendanceIdOf } from "./rows";
import type { Attendance, AttendanceStatus } from "./rows";

const BEST_FIRST: AttendanceStatus[] = ["confirmed", "waitlist", "sending", "declined", "none"];

const byStanding = (a: Attendance, b: Attendance) =>
  BEST_FIRST.indexOf(a.status) - BEST_FIRST.indexOf(b.status) || (a.place ?? 0) - (b.place ?? 0);

const byPresence = (a: Attendance, b: Attendance) =>
  Number(b.checkedIn) - Number(a.checkedIn) || (b.checkInAt ?? 0) - (a.checkInAt ?? 0);

/** The better place of the two; and present, if either was. */
function merged(own: Attendance, other: Attendance): Attendance {
  const placed = byStanding(own, other) <= 0 ? own : other;
  const { checkedIn, arrivedAt, checkInAt, checkInBy } = byPresence(own, other) <= 0 ? own : other;
  return { ...placed, checkedIn, arrivedAt, checkInAt, checkInBy };
}

function moveAttendance(ctx: Context, old: Attendance, membershipId: string): void {
  const { sessionId } = old;
  const id = attendanceIdOf(sessionId, membershipId);
  const own = ctx.get("attendances", id);
  ctx.remove("attendances", old.id);
  if (own) ctx.update("attendances", id, { ...merged(own, old), id, membershipId });
  else ctx.insert("attendances", { ...old, id, membershipId });
  for (const line of ctx.where("logLines", { sessionId })) {
    if (line.membershipId === old.membershipId) ctx.update("logLines", line.id, { membershipId });
  }
  // Having been on the list twice, they free a place. History stays as it was.
  const game = ctx.get("sessions", sessionId);
  if (own && game && !game.closed) settlePlaces(ctx, game);
}

export const historyFollowsLink = whenSaved("memberships", (ctx, person, before) => {
  const membershipId = person.linkedTo;
  if (membershipId === null || before?.linkedTo !== null) return;
  const history = ctx.where("attendances", { membershipId: person.id });
  ctx.preload(
    history.flatMap(({ sessionId }) => [
      byId("sessions", sessionId),
      byId("attendances", attendanceIdOf(sessionId, membershipId)),
      ...listReads(sessionId),
    ]),
  );
  for (const { id } of ctx.where("memberships", { hostId: person.id })) {
    ctx.update("memberships", id, { hostId: membershipId });
  }
  for (const { id } of absencesOf(ctx, person.groupId, person.id)) {
    ctx.update("absences", id, { membershipId });
  }
  for (const attendance of history) moveAttendance(ctx, attendance, membershipId);
});
