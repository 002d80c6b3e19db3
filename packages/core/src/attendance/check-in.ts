import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import type { Sight } from "../engine/query";
import { refuse } from "../engine/refusal";
import { HOUR, MINUTE } from "../engine/time";
import { personIn } from "../people/access";
import { membershipIdOf } from "../people/rows";
import type { Group } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { timesOf } from "../schedule/details";
import type { InGame } from "../schedule/game";
import { gameRecord } from "../schedule/game-record";
import type { GameSeen } from "../schedule/game-record";
import type { Session } from "../schedule/rows";
import { doorLog, isIn, setCheckIn, takeBack } from "./presence";
import { attendanceIdOf } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    self_check_in_closed: true;
  }
}

const SELF_CHECK_IN_FROM = 30 * MINUTE;
/** Long enough to take back a slip, too short to play and then dodge the fee. */
export const SELF_UNDO_WITHIN = 5 * MINUTE;
/** After that, checking many out is an act of its own. */
const UNDO_ALL_WITHIN = HOUR;
const EARLY_BEFORE = 3 * HOUR;
const MAX_AT_ONCE = 300;

export const isEarlyToCheckIn = (game: Session, now: number) => now < game.startsAt - EARLY_BEFORE;

const isTimeToArrive = (game: Pick<Session, "startsAt" | "endsAt">, at: number) =>
  at >= game.startsAt - SELF_CHECK_IN_FROM && at <= game.endsAt;

export function isSelfCheckInOpen(group: Group, game: Session, at: number): boolean {
  const playable = game.cancelledAt === null && game.finishedAt === null;
  return group.selfCheckIn && playable && isTimeToArrive(game, at);
}

function needRightToCheckSelf(ctx: Context, { group, game }: InGame, saw: GameSeen | undefined) {
  if (!group.selfCheckIn) refuse("not_allowed");
  const times = saw && saw.revision < game.revision ? timesOf({ ...game, ...saw }) : game;
  if (!isTimeToArrive(times, ctx.actedAt)) refuse("self_check_in_closed");
  if (game.finishedAt !== null) ctx.object("self_check_in_closed");
}

/** A player's only way out is to take back their own slip. */
function needRightToUndo(ctx: Context, { game, me }: InGame) {
  const own = doorLog(ctx, game.id, me.id).find((line) => line.byId === me.id);
  if (!own || ctx.actedAt - own.at > SELF_UNDO_WITHIN) refuse("not_allowed");
}

type Tap = { groupId: string; sessionId: string; membershipId: string; checkedIn: boolean };

/** A second tap soon after one's own first is its undoing, unless that would change nothing. */
function isSecondTap(
  { db, userId, now }: Sight,
  { groupId, sessionId, membershipId, checkedIn }: Tap,
) {
  const lines = doorLog(db, sessionId, membershipId);
  const [last, before] = [lines.at(-1), lines.at(-2)];
  const isSlip =
    last?.byId === membershipIdOf(groupId, userId) && now - last.at <= SELF_UNDO_WITHIN;
  return isSlip && isIn(last) !== checkedIn && isIn(before) === checkedIn;
}

const readsFor = (sessionId: string, membershipIds: string[]) => [
  query("logLines", { sessionId }),
  ...membershipIds.flatMap((id) => [
    byId("memberships", id),
    byId("attendances", attendanceIdOf(sessionId, id)),
  ]),
];

export const checkIn = gameRecord(
  {
    membershipId: rowId,
    checkedIn: z.boolean(),
    /** Takes back the sender's own last tap, and so leaves standing what another admin did. */
    undoes: z.boolean().optional(),
  },
  {
    rank: "player",
    sees: (sight, input) => (isSecondTap(sight, input) ? { undoes: true } : {}),
    reads: ({ sessionId, membershipId }) => readsFor(sessionId, [membershipId]),
    run(ctx, { groupId, membershipId, checkedIn, undoes, saw }, place) {
      const byPlayer = !isAdmin(place.me);
      if (byPlayer) {
        if (membershipId !== place.me.id) refuse("not_allowed");
        needRightToCheckSelf(ctx, place, saw);
        if (!checkedIn) needRightToUndo(ctx, place);
      }
      const person = personIn(ctx, groupId, membershipId);
      if (byPlayer ? !checkedIn : undoes) takeBack(ctx, place, person, !checkedIn);
      else setCheckIn(ctx, place, person, checkedIn);
    },
  },
);

/** "Check in all confirmed", and its undoing. It names those whom the admin saw as confirmed. */
export const checkInMany = gameRecord(
  { membershipIds: z.array(rowId).min(1).max(MAX_AT_ONCE), checkedIn: z.boolean() },
  {
    rank: "admin",
    reads: ({ sessionId, membershipIds }) => readsFor(sessionId, membershipIds),
    run(ctx, { groupId, sessionId, membershipIds, checkedIn }, place) {
      for (const person of new Set(membershipIds.map((id) => personIn(ctx, groupId, id)))) {
        const own = doorLog(ctx, sessionId, person.id).findLast(({ byId }) => byId === place.me.id);
        const undoes = !checkedIn && isIn(own) && ctx.actedAt - (own?.at ?? 0) <= UNDO_ALL_WITHIN;
        if (undoes) takeBack(ctx, place, person, true);
        else setCheckIn(ctx, place, person, checkedIn);
      }
    },
  },
);
