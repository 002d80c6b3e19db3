import type { Context } from "../engine/context";
import { query } from "../engine/query";
import type { Reader, Sight } from "../engine/query";
import { refuse } from "../engine/refusal";
import { asOf, cancellationFee } from "./lifecycle";

declare module "../engine/refusal" {
  interface Refusals {
    fee_has_risen: true;
  }
}

/** What the group would owe its keepers if it called this game off now. */
export function keeperFeeFor(db: Reader, sessionId: string, now: number): number {
  return db
    .where("invites", { sessionId })
    .reduce((sum, invite) => sum + cancellationFee(asOf(invite, now), now), 0);
}

export function gameCancellationFee({ db, now }: Sight, sessionId: string): number {
  return keeperFeeFor(db, sessionId, now);
}

/** Call it before cancelling: an admin never owes more than they were shown. */
export function needFeeSeen(ctx: Context, sessionIds: readonly string[], feeSeenCents: number) {
  ctx.preload(sessionIds.map((sessionId) => query("invites", { sessionId })));
  const cents = sessionIds.reduce((sum, id) => sum + keeperFeeFor(ctx, id, ctx.now), 0);
  if (cents > feeSeenCents) refuse("fee_has_risen", { cents });
}
