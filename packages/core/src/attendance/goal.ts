import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import { whenSaved } from "../engine/topic";
import { personIn } from "../people/access";
import { isOvertaken } from "../people/edits";
import type { Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { gameCommand } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { needListOpen } from "./answer";
import { gamesAhead } from "./away";
import { log } from "./log";
import { listReads, takeTurn } from "./places";
import { attendanceIdOf, attendanceOf, isOnList } from "./rows";

/** Where keepers have places of their own, changing sides is joining the other side's list. */
function setInGoal(ctx: Context, game: Session, person: Membership, inGoal: boolean): void {
  const before = attendanceOf(ctx, game, person.id);
  if (before.inGoal === inGoal) return;
  const attendance = ctx.update("attendances", before.id, { inGoal });
  log(ctx, attendance, inGoal ? "toGoal" : "toLine");
  if (game.keeperPlaces > 0 && isOnList(attendance)) takeTurn(ctx, game, attendance);
}

/** For this game only. */
export const playInGoal = gameCommand(
  { membershipId: rowId, inGoal: z.boolean() },
  {
    kind: "request",
    rank: "player",
    reads: ({ sessionId, membershipId }) => [
      byId("memberships", membershipId),
      byId("attendances", attendanceIdOf(sessionId, membershipId)),
      ...listReads(sessionId),
    ],
    run(ctx, { groupId, membershipId, inGoal }, place) {
      const { game, me } = place;
      const person = personIn(ctx, groupId, membershipId);
      const theirs = [person.id, person.hostId].includes(me.id);
      if (person.kind === "keeper" || !(theirs || isAdmin(me))) refuse("not_allowed");
      needListOpen(ctx, place, false);
      const isPresent = ctx.get("attendances", attendanceIdOf(game.id, person.id))?.checkedIn;
      // By then it may decide their fee.
      if (isPresent && !isAdmin(me)) refuse("not_allowed");
      const id = attendanceIdOf(game.id, person.id);
      if (isOvertaken(ctx, { table: "attendances", id, groupId }, "inGoal")) return;
      setInGoal(ctx, game, person, inGoal);
    },
  },
);

/** A new usual position reaches the games ahead, but costs nobody a place that they hold. */
export const goalFollowsPosition = whenSaved("memberships", (ctx, person, before) => {
  const inGoal = person.position === "GK";
  if (!before || !person.active || inGoal === (before.position === "GK")) return;
  for (const game of gamesAhead(ctx, person.groupId, [person.id])) {
    const attendance = ctx.get("attendances", attendanceIdOf(game.id, person.id));
    if (!attendance || (game.keeperPlaces > 0 && isOnList(attendance))) continue;
    ctx.update("attendances", attendance.id, { inGoal });
  }
});
