import type { Context } from "../engine/context";
import type { Reader } from "../engine/query";
import type { Billing, Membership } from "../people/rows";
import type { Session } from "../schedule/rows";
import { chargesIn, periodOf, stands } from "./ledger";

/** Oldest first. */
export const billingChangesOf = (db: Reader, membershipId: string) =>
  [...db.where("billingChanges", { membershipId })].sort((a, b) => a.turn - b.turn);

/** Gives the moment from which it counts. */
export function dateBillingChange(ctx: Context, person: Membership, was: Billing): number {
  const last = billingChangesOf(ctx, person.id).at(-1);
  const at = Math.max(ctx.actedAt, last?.at ?? 0);
  const turn = (last?.turn ?? 0) + 1;
  ctx.append("billingChanges", { groupId: person.groupId, membershipId: person.id, was, at, turn });
  return at;
}

/**
 * Whether someone owes a game's fee. It goes by how things stood as the game ended, so it is the
 * same whenever their check-in arrives. A month that they were charged for has its games paid.
 */
export function paysFor(db: Reader, game: Session, person: Membership): boolean {
  if (person.kind === "guest" || person.kind === "keeper") return person.kind === "guest";
  const changes = billingChangesOf(db, person.id);
  if (changes.length === 0) {
    // A charge for the game shows that they paid by the game then, even with no change on record.
    if (db.where("charges", { sessionId: game.id, membershipId: person.id })[0]) return true;
    if (!game.closed) return person.billing === "daily";
  }
  const billing = changes.find(({ at }) => at > game.endsAt)?.was ?? person.billing;
  if (billing === "monthly") return false;
  return !chargesIn(db, person.id, periodOf(game.date)).some(
    (charge) => charge.kind === "monthly" && stands(charge) && charge.chargedAt <= game.endsAt,
  );
}
