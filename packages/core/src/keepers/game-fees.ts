import type { Reader, Sight } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { asOf, cancellationFee, isLive, paidBeyond } from "./lifecycle";
import { invitesOf } from "./sending";

/** What the group would owe its keepers if it called this game off now. */
export function keeperFeeFor(db: Reader, sessionId: string, now: number): number {
  return db
    .where("invites", { sessionId })
    .reduce((sum, invite) => sum + cancellationFee(asOf(invite, now), now), 0);
}

export function gameCancellationFee({ db, now }: Sight, sessionId: string): number {
  return keeperFeeFor(db, sessionId, now);
}

/** What its keepers would send back, of what they were paid ahead. */
export function gameCancellationRefund({ db, now }: Sight, sessionId: string): number {
  return invitesOf(db, sessionId, now)
    .filter(isLive)
    .reduce((sum, invite) => sum + paidBeyond(invite, cancellationFee(invite, now)), 0);
}

/** Runs before the invites follow their game, while they still say what is due. */
export const cancellingCostsFees = whenSaved("sessions", (ctx, game, before) => {
  if (before?.cancelledAt === null && game.cancelledAt !== null) {
    ctx.budget.spend(keeperFeeFor(ctx, game.id, ctx.now));
  }
});
