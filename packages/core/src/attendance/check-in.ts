import { z } from "zod";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import { personIn } from "../people/access";
import { gameCommand } from "../schedule/game";
import { attendanceIdOf, attendanceOf } from "./rows";
import type { Attendance } from "./rows";

/** The later act wins. At the same instant one person's acts keep their order; else "out" wins. */
function overrules(attendance: Attendance, checkedIn: boolean, at: number, by: string): boolean {
  if (attendance.checkInAt === null || at > attendance.checkInAt) return true;
  return at === attendance.checkInAt && (by === attendance.checkInBy || !checkedIn);
}

export const checkIn = gameCommand(
  { membershipId: rowId, checkedIn: z.boolean() },
  {
    rank: "admin",
    reads: ({ sessionId, membershipId }) => [
      byId("memberships", membershipId),
      byId("attendances", attendanceIdOf(sessionId, membershipId)),
    ],
    run(ctx, { groupId, membershipId, checkedIn }, { game, me }) {
      if (game.cancelledAt !== null) refuse("game_cancelled");
      const attendance = attendanceOf(ctx, game, personIn(ctx, groupId, membershipId).id);
      if (!overrules(attendance, checkedIn, ctx.actedAt, me.id)) return;
      ctx.update("attendances", attendance.id, {
        checkedIn,
        checkInAt: ctx.actedAt,
        checkInBy: me.id,
      });
    },
  },
);
