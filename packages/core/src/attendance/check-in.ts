import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { HOUR, MINUTE } from "../engine/time";
import { personIn } from "../people/access";
import type { Group, Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { gameCommand } from "../schedule/game";
import type { InGame } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { log, logOf } from "./log";
import { attendanceIdOf, attendanceOf } from "./rows";
import type { Attendance } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    self_check_in_closed: true;
  }
}

const SELF_CHECK_IN_FROM = 30 * MINUTE;
/** Long enough to take back a slip, too short to play and then dodge the fee. */
export const SELF_UNDO_WITHIN = 5 * MINUTE;
const EARLY_BEFORE = 3 * HOUR;
const MAX_AT_ONCE = 300;

export const isEarlyToCheckIn = (game: Session, now: number) => now < game.startsAt - EARLY_BEFORE;

export function isSelfCheckInOpen(group: Group, game: Session, at: number): boolean {
  const playable = game.cancelledAt === null && game.finishedAt === null;
  const onTime = at >= game.startsAt - SELF_CHECK_IN_FROM && at <= game.endsAt;
  return group.selfCheckIn && playable && onTime;
}

/** The later act wins. At the same instant one person's acts keep their order; else "out" wins. */
function overrules(attendance: Attendance, checkedIn: boolean, at: number, by: string): boolean {
  if (attendance.checkInAt === null || at > attendance.checkInAt) return true;
  return at === attendance.checkInAt && (by === attendance.checkInBy || !checkedIn);
}

/** Read from the log, so that it is the same in whatever order several phones sync. */
function arrivalOf(ctx: Context, { sessionId, membershipId, checkInAt }: Attendance) {
  const lines = logOf(ctx, sessionId, membershipId);
  const lastOut = lines.map(({ act }) => act).lastIndexOf("checkedOut");
  return lines.slice(lastOut + 1).find(({ act }) => act === "checkedIn")?.at ?? checkInAt;
}

export function setCheckIn(
  ctx: Context,
  { game, me }: InGame,
  person: Membership,
  checkedIn: boolean,
): void {
  if (game.cancelledAt !== null) refuse("game_cancelled");
  let attendance = attendanceOf(ctx, game, person.id);
  // Made offline for the old date: the postponement would have undone it, had it arrived in time.
  if (ctx.actedAt < (ctx.get("rollCalls", game.id)?.postponedAt ?? -Infinity)) return;
  log(ctx, attendance, checkedIn ? "checkedIn" : "checkedOut", ctx.actedAt);
  if (overrules(attendance, checkedIn, ctx.actedAt, me.id)) {
    const act = { checkedIn, checkInAt: ctx.actedAt, checkInBy: me.id };
    attendance = ctx.update("attendances", attendance.id, act);
  }
  const arrivedAt = attendance.checkedIn ? arrivalOf(ctx, attendance) : null;
  ctx.update("attendances", attendance.id, { arrivedAt });
}

function needRightToCheckSelf(ctx: Context, { group, game, me }: InGame, checkedIn: boolean) {
  if (!group.selfCheckIn) refuse("not_allowed");
  if (game.cancelledAt !== null) refuse("game_cancelled");
  // Judged by when it was tapped: the court may have no signal.
  if (!isSelfCheckInOpen(group, game, ctx.actedAt)) refuse("self_check_in_closed");
  if (checkedIn) return;
  const { arrivedAt, checkInBy } = attendanceOf(ctx, game, me.id);
  const recent = arrivedAt !== null && ctx.actedAt - arrivedAt <= SELF_UNDO_WITHIN;
  if (checkInBy !== me.id || !recent) refuse("not_allowed");
}

const readsFor = (sessionId: string, membershipIds: string[]) => [
  query("logLines", { sessionId }),
  byId("rollCalls", sessionId),
  ...membershipIds.flatMap((id) => [
    byId("memberships", id),
    byId("attendances", attendanceIdOf(sessionId, id)),
  ]),
];

export const checkIn = gameCommand(
  { membershipId: rowId, checkedIn: z.boolean() },
  {
    kind: "record",
    rank: "player",
    reads: ({ sessionId, membershipId }) => readsFor(sessionId, [membershipId]),
    run(ctx, { groupId, membershipId, checkedIn }, place) {
      if (!isAdmin(place.me)) {
        if (membershipId !== place.me.id) refuse("not_allowed");
        needRightToCheckSelf(ctx, place, checkedIn);
      }
      setCheckIn(ctx, place, personIn(ctx, groupId, membershipId), checkedIn);
    },
  },
);

/** "Check in all confirmed", and its undoing. It names those whom the admin saw as confirmed. */
export const checkInMany = gameCommand(
  { membershipIds: z.array(rowId).min(1).max(MAX_AT_ONCE), checkedIn: z.boolean() },
  {
    kind: "record",
    rank: "admin",
    reads: ({ sessionId, membershipIds }) => readsFor(sessionId, membershipIds),
    run(ctx, { groupId, membershipIds, checkedIn }, place) {
      for (const id of new Set(membershipIds)) {
        setCheckIn(ctx, place, personIn(ctx, groupId, id), checkedIn);
      }
    },
  },
);
