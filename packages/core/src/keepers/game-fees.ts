import type { Reader, Sight } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { asOf, cancellationFee } from "./lifecycle";

/** What the group would owe its keepers if it called this game off now. */
export function keeperFeeFor(db: Reader, sessionId: string, now: number): number {
  return db
    .where("invites", { sessionId })
    .reduce((sum, invite) => sum + cancellationFee(asOf(invite, now), now), 0);
}

export function gameCancellationFee({ db, now }: Sight, sessionId: string): number {
  return keeperFeeFor(db, sessionId, now);
}

/** Runs before the invites follow their game, while they still say what is due. */
export const cancellingCostsFees = whenSaved("sessions", (ctx, game, before) => {
  if (before?.cancelledAt === null && game.cancelledAt !== null) {
    ctx.budget.spend(keeperFeeFor(ctx, game.id, ctx.now));
  }
});
