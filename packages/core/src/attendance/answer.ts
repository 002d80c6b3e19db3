import { z } from "zod";
import { rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { onRoster } from "../people/members";
import { isAdmin } from "../people/viewer";
import { gameCommand } from "../schedule/game";
import { joinList, leaveList } from "./places";
import { attendanceIdOf, attendanceOf } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    list_not_open: true;
    list_closed: true;
  }
}

export const answer = gameCommand(
  { membershipId: rowId, going: z.boolean() },
  {
    rank: "player",
    reads: ({ sessionId, membershipId }) => [
      byId("memberships", membershipId),
      byId("attendances", attendanceIdOf(sessionId, membershipId)),
      query("attendances", { sessionId }),
    ],
    run(ctx, { groupId, membershipId, going }, { game, me }) {
      const person = onRoster(ctx, groupId, membershipId);
      if (game.cancelledAt !== null) refuse("game_cancelled");
      if (!isAdmin(me)) {
        if (person.id !== me.id) refuse("not_allowed");
        if (ctx.now >= game.startsAt) refuse("list_closed");
        if (going && ctx.now < game.opensAt) refuse("list_not_open");
      }
      const attendance = attendanceOf(ctx, game, person.id);
      if (going) joinList(ctx, game, attendance);
      else leaveList(ctx, game, attendance, "declined");
    },
  },
);
