import type { Context } from "../engine/context";
import { byId } from "../engine/query";
import { whenSaved } from "../engine/topic";
import type { Membership } from "../people/rows";
import type { PassedAnswer } from "../people/takeovers";
import { absencesOf, gamesAhead } from "./away";
import { isOwnAnswer } from "./own-answer";
import { isHired, listReads, settlePlaces, takeTurn } from "./places";
import { attendanceIdOf, attendanceOf, isOnList } from "./rows";
import type { Attendance, AttendanceStatus } from "./rows";

const BEST_FIRST: AttendanceStatus[] = ["confirmed", "waitlist", "sending", "declined", "none"];

const byStanding = (a: Attendance, b: Attendance) =>
  BEST_FIRST.indexOf(a.status) - BEST_FIRST.indexOf(b.status) || (a.place ?? 0) - (b.place ?? 0);

const byPresence = (a: Attendance, b: Attendance) =>
  Number(b.checkedIn) - Number(a.checkedIn) || (b.checkInAt ?? 0) - (a.checkInAt ?? 0);

/**
 * Of one person's two attendances, the one whose answer stands: the latest that they gave
 * themselves, or else an admin's latest. If that is a yes, they have the better place of the two.
 */
function standingOf(ctx: Context, own: Attendance, other: Attendance): Attendance {
  const best = byStanding(own, other) <= 0 ? own : other;
  if (ctx.get("sessions", own.sessionId)?.closed) return best;
  const theirs = (each: Attendance) => Number(isOwnAnswer(ctx, each));
  const [latest] = [own, other]
    .filter(({ status }) => status !== "none")
    .sort((a, b) => theirs(b) - theirs(a) || (b.answeredAt ?? 0) - (a.answeredAt ?? 0));
  if (!latest || !isOnList(latest)) return latest ?? best;
  return { ...best, answeredAt: latest.answeredAt, byDefault: latest.byDefault };
}

/** The answer that stands; and present, if either was. */
function merged(ctx: Context, own: Attendance, other: Attendance): Attendance {
  const present = byPresence(own, other) <= 0 ? own : other;
  const { checkedIn, arrivedAt, wentHome, checkInAt, checkInBy } = present;
  return { ...standingOf(ctx, own, other), checkedIn, arrivedAt, wentHome, checkInAt, checkInBy };
}

const NO_ANSWER = {
  status: "none",
  place: null,
  confirmedAt: null,
  answeredAt: null,
  away: false,
  byDefault: false,
  promotionUnseen: false,
} as const;

/** Without when it was given, which would make it the new holder's own word. */
function placeOf({
  status,
  place,
  confirmedAt,
  away,
  byDefault,
  inGoal,
  seenRevision,
}: Attendance) {
  return { ...NO_ANSWER, status, place, confirmedAt, away, byDefault, inGoal, seenRevision };
}

/** Gives a member a name's answers for the games ahead, and leaves the name everything else. */
export function passAnswers(ctx: Context, name: Membership, member: Membership): PassedAnswer[] {
  return gamesAhead(ctx, name.groupId, [name.id, member.id]).flatMap((game) => {
    const old = ctx.get("attendances", attendanceIdOf(game.id, name.id));
    if (!old || old.status === "none") return [];
    const own = attendanceOf(ctx, game, member.id);
    const standing = standingOf(ctx, own, old);
    const lent = standing.id === old.id && !isHired(ctx, game, member);
    const answeredAt = isOwnAnswer(ctx, own) && isOnList(standing) ? own.answeredAt : null;
    if (lent) ctx.update("attendances", own.id, { ...placeOf(standing), answeredAt });
    ctx.update("attendances", old.id, NO_ANSWER);
    settlePlaces(ctx, game);
    return { sessionId: game.id, going: isOnList(old), lent };
  });
}

/** The name has its answers again, and its places where the member has not given them up. */
export function returnAnswers(
  ctx: Context,
  name: Membership,
  member: Membership,
  passed: PassedAnswer[],
) {
  for (const game of gamesAhead(ctx, name.groupId, [name.id, member.id])) {
    const own = ctx.get("attendances", attendanceIdOf(game.id, member.id));
    // A place that they were given since, as a regular, was the name's too.
    const asRegular = own?.byDefault ? { going: true, lent: true } : undefined;
    const { going, lent } =
      passed.find(({ sessionId }) => sessionId === game.id) ?? asRegular ?? {};
    if (!own || going === undefined) continue;
    const isOwn = isOwnAnswer(ctx, own) && own.answeredAt !== null;
    const old = attendanceOf(ctx, game, name.id);
    const handsBack = lent && (going ? isOnList(own) : !isOwn);
    if (handsBack) {
      ctx.update(
        "attendances",
        old.id,
        going ? placeOf(own) : { status: "declined", away: own.away },
      );
      const cleared = ctx.update("attendances", own.id, {
        ...NO_ANSWER,
        answeredAt: own.answeredAt,
      });
      if (isOwn && member.active) takeTurn(ctx, game, cleared);
    } else if (going) takeTurn(ctx, game, old);
    else ctx.update("attendances", old.id, { status: "declined" });
    settlePlaces(ctx, game);
  }
}

function moveAttendance(ctx: Context, old: Attendance, membershipId: string): void {
  const { sessionId } = old;
  const id = attendanceIdOf(sessionId, membershipId);
  const own = ctx.get("attendances", id);
  ctx.remove("attendances", old.id);
  if (own) ctx.update("attendances", id, { ...merged(ctx, own, old), id, membershipId });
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
