import { z } from "zod";
import { rowId } from "../engine/fields";
import { query } from "../engine/query";
import type { Reader } from "../engine/query";
import { gameCommand } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { guestsOf } from "./answer";
import { isOnList } from "./rows";
import type { Attendance } from "./rows";

/** What someone on the list has yet to learn. Turning up shows that they knew. */
export function unseenBy(attendance: Attendance, game: Session): "promotion" | "change" | null {
  if (!isOnList(attendance) || attendance.checkedIn) return null;
  if (attendance.promotionUnseen) return "promotion";
  return attendance.seenRevision < game.revision ? "change" : null;
}

/** A member's own place and their guests', for whom they hear the news. */
export function placesOf(db: Reader, sessionId: string, memberId: string): Attendance[] {
  const theirs = [memberId, ...guestsOf(db, sessionId, memberId).map(({ id }) => id)];
  return db
    .where("attendances", { sessionId })
    .filter((attendance) => isOnList(attendance) && theirs.includes(attendance.membershipId));
}

/** Sent on opening a game, with what the screen showed: its revision, and who had been promoted. */
export const seeGame = gameCommand(
  { revision: z.int().min(0), promotedIds: z.array(rowId).max(400) },
  {
    kind: "request",
    rank: "player",
    quiet: true,
    reads: ({ sessionId }) => [query("attendances", { sessionId })],
    run(ctx, { revision, promotedIds }, { game, me }) {
      // Learning of it once the ball is rolling must not turn them into a no-show.
      if (ctx.now >= game.startsAt) return;
      for (const attendance of placesOf(ctx, game.id, me.id)) {
        const { id, membershipId, seenRevision, promotionUnseen } = attendance;
        ctx.update("attendances", id, {
          seenRevision: Math.max(seenRevision, Math.min(revision, game.revision)),
          promotionUnseen: promotionUnseen && !promotedIds.includes(membershipId),
        });
      }
    },
  },
);
