import { z } from "zod";
import { attendanceIdOf } from "../attendance/rows";
import { rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import type { Sight } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { personIn } from "../people/access";
import { isOvertaken } from "../people/edits";
import type { Membership } from "../people/rows";
import { gameState } from "../schedule/game";
import { joinTeam, playersOf } from "./line-ups";
import { nightCommand, shirt } from "./night";
import { whoAre } from "./people";
import { matchesOf, queueOf } from "./queue";

/** They leave the teams, and keep their check-in and so their fee. The later act wins. */
export const setWentHome = nightCommand(
  {
    membershipId: rowId,
    wentHome: z.boolean(),
    /** For an undo: the team to go back to. Anyone else comes back as a latecomer. */
    shirt: shirt.optional(),
  },
  {
    reads: ({ sessionId, membershipId }) => [
      byId("memberships", membershipId),
      query("teams", { sessionId }),
      query("attendances", { sessionId }),
    ],
    run(ctx, { groupId, sessionId, membershipId, wentHome, shirt }, { group }) {
      const person = personIn(ctx, groupId, membershipId);
      const id = attendanceIdOf(sessionId, person.id);
      const attendance = ctx.get("attendances", id);
      if (!attendance?.checkedIn) return;
      if (isOvertaken(ctx, { table: "attendances", id, groupId }, "wentHome")) return;
      ctx.update("attendances", id, { wentHome });
      const team = queueOf(ctx, sessionId).find((each) => each.shirt === shirt);
      const isBack = attendance.wentHome && !wentHome;
      if (isBack && team && team.playerIds.length < group.playersPerTeam)
        joinTeam(ctx, team, person.id);
    },
  },
);

/** So that a later check-in, as on a postponed game's new date, is an arrival. */
export const checkOutForgetsGoingHome = whenSaved("attendances", (ctx, attendance) => {
  if (attendance.wentHome && !attendance.checkedIn && ctx.get("attendances", attendance.id))
    ctx.update("attendances", attendance.id, { wentHome: false });
});

export function wentHomeView({ db }: Sight, sessionId: string): Membership[] {
  const gone = db.where("attendances", { sessionId }).filter(({ wentHome }) => wentHome);
  return whoAre(
    db,
    gone.map(({ membershipId }) => membershipId),
  );
}

/** In any match of a night that is not over. */
export function hasPlayedView(
  { db, now }: Sight,
  sessionId: string,
  membershipId: string,
): boolean {
  const game = db.get("sessions", sessionId);
  if (!game || gameState(game, now) !== "playing") return false;
  return whoAre(db, matchesOf(db, sessionId).flatMap(playersOf)).some(
    ({ id }) => id === membershipId,
  );
}
