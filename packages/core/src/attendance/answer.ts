import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { HOUR } from "../engine/time";
import { aboutGame } from "../notices/facts";
import { notify } from "../notices/notify";
import { adminsOf, personIn } from "../people/access";
import type { Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { gameCommand } from "../schedule/game";
import type { InGame } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { logOf } from "./log";
import { attendanceNotices } from "./notices";
import { isHired, joinList, leaveList, listReads } from "./places";
import { attendanceIdOf, attendanceOf, isOnList } from "./rows";
import type { Attendance, LogAct } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    list_not_open: true;
    list_closed: true;
    guests_not_allowed: true;
    one_guest_each: true;
    too_many_guests: true;
    already_hired: true;
    guest_is_here: true;
  }
}

const LATE_WITHIN = 3 * HOUR;

const GIVEN_A_PLACE: readonly LogAct[] = ["seated", "promoted", "swappedIn"];

/** A firm deadline binds only those who knew of their place, and of the game as it is, in time. */
function missedDeadline(db: Reader, game: Session, attendance: Attendance, now: number): boolean {
  const { firmDeadline, deadlineAt } = game;
  if (!firmDeadline || deadlineAt === null || now <= deadlineAt) return false;
  if (attendance.promotionUnseen || attendance.seenRevision < game.revision) return false;
  return !logOf(db, game.id, attendance.membershipId).some(
    ({ act, at }) => at > deadlineAt && GIVEN_A_PLACE.includes(act),
  );
}

/** Whether giving up this place now is a late drop-out. */
export function isLateToDrop(
  db: Reader,
  game: Session,
  attendance: Attendance,
  now: number,
): boolean {
  if (attendance.status !== "confirmed" || game.cancelledAt !== null || now >= game.startsAt) {
    return false;
  }
  return now > game.startsAt - LATE_WITHIN || missedDeadline(db, game, attendance, now);
}

export function decline(
  ctx: Context,
  game: Session,
  attendance: Attendance,
  how: "declined" | "away",
): void {
  const replaced = leaveList(ctx, game, attendance, how);
  if (!isLateToDrop(ctx, game, attendance, ctx.now)) return;
  ctx.update("attendances", attendance.id, { droppedLate: true });
  if (replaced) return;
  const details = { ...aboutGame(game), membershipId: attendance.membershipId };
  notify(ctx, adminsOf(ctx, game.groupId), attendanceNotices.late_drop_out, details);
}

/** Notes when this answer was given. False if a later one has arrived first, which stands. */
export function isLatestAnswer(ctx: Context, { id, answeredAt }: Attendance): boolean {
  if (ctx.actedAt < (answeredAt ?? 0)) return false;
  ctx.update("attendances", id, { answeredAt: ctx.actedAt });
  return true;
}

/** Sets anyone's answer. The caller has judged who may, and when. */
export function setAnswer(
  ctx: Context,
  game: Session,
  person: Membership,
  given: "going" | "declined" | "none",
): void {
  if (person.kind === "keeper") refuse("not_allowed");
  if (given === "going" && isHired(ctx, game, person)) return;
  const attendance = attendanceOf(ctx, game, person.id);
  if (!isLatestAnswer(ctx, attendance)) return;
  if (given === "going") joinList(ctx, game, attendance);
  else if (given === "declined") decline(ctx, game, attendance, "declined");
  else leaveList(ctx, game, attendance, "cleared");
}

/** The guests that this member has on the game's list. */
export function guestsOf(db: Reader, sessionId: string, hostId: string): Membership[] {
  const listed = db.where("attendances", { sessionId }).filter(isOnList);
  const ids = new Set(listed.map(({ membershipId }) => membershipId));
  return db.where("memberships", { hostId }).filter(({ id }) => ids.has(id));
}

/** Admins may answer at any time; players, while the list takes that answer. */
export function needListOpen(ctx: Context, { game, me }: InGame, going: boolean): void {
  if (game.cancelledAt !== null) ctx.object("game_cancelled");
  if (isAdmin(me)) return;
  if (ctx.now >= game.startsAt) refuse("list_closed");
  if (going && ctx.now < game.opensAt) refuse("list_not_open");
}

export function needRightToBring(ctx: Context, { group, game, me }: InGame, guestId: string) {
  if (isAdmin(me)) return;
  if (!group.guestsAllowed) refuse("guests_not_allowed");
  const others = guestsOf(ctx, game.id, me.id).filter(({ id }) => id !== guestId);
  if (others.length < group.guestsEach) return;
  if (group.guestsEach === 1) refuse("one_guest_each");
  refuse("too_many_guests", { limit: group.guestsEach });
}

export const answer = gameCommand(
  // `revision` is the game's as the phone had it, which may be behind by the time this arrives.
  { membershipId: rowId, going: z.boolean(), revision: z.int().min(0).optional() },
  {
    kind: "request",
    rank: "player",
    reads: ({ sessionId, membershipId }) => [
      byId("memberships", membershipId),
      byId("attendances", attendanceIdOf(sessionId, membershipId)),
      ...listReads(sessionId),
    ],
    run(ctx, { groupId, membershipId, going, revision }, place) {
      const { game, me } = place;
      const person = personIn(ctx, groupId, membershipId);
      if (!isAdmin(me) && ![person.id, person.hostId].includes(me.id)) refuse("not_allowed");
      if (!person.active && ["member", "nameOnly"].includes(person.kind)) refuse("person_left");
      needListOpen(ctx, place, going);
      if (going && isHired(ctx, game, person)) refuse("already_hired");
      const isHere = ctx.get("attendances", attendanceIdOf(game.id, person.id))?.checkedIn;
      if (!going && isHere && person.kind === "guest" && !isAdmin(me)) refuse("guest_is_here");
      if (going && person.kind === "guest") needRightToBring(ctx, place, person.id);
      setAnswer(ctx, game, person, going ? "going" : "declined");
      if (revision !== undefined && revision < game.revision) {
        ctx.update("attendances", attendanceIdOf(game.id, person.id), { seenRevision: revision });
      }
    },
  },
);
