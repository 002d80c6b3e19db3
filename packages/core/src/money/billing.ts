import { attendanceIdOf } from "../attendance/rows";
import type { Context } from "../engine/context";
import type { Reader } from "../engine/query";
import type { Membership } from "../people/rows";
import { isRegular } from "../schedule/pattern";
import type { Session } from "../schedule/rows";
import { expectedFrom } from "./figures";
import { chargesIn, periodOf } from "./ledger";

/** Oldest first. */
export const billingChangesOf = (db: Reader, membershipId: string) =>
  [...db.where("billingChanges", { membershipId })].sort((a, b) => a.turn - b.turn);

/** Gives the moment from which it counts. */
export function dateBillingChange(ctx: Context, person: Membership, before: Membership): number {
  const last = billingChangesOf(ctx, person.id).at(-1);
  const at = Math.max(ctx.actedAt, last?.at ?? 0);
  const turn = (last?.turn ?? 0) + 1;
  ctx.append("billingChanges", {
    groupId: person.groupId,
    membershipId: person.id,
    was: before.billing,
    wasDays: before.days,
    at,
    turn,
  });
  return at;
}

function playsFree(db: Reader, game: Session, person: Membership): boolean {
  const inGoal = db.get("attendances", attendanceIdOf(game.id, person.id))?.inGoal;
  return (
    person.kind === "keeper" || (!!inGoal && !!db.get("groups", game.groupId)?.keepersPlayFree)
  );
}

/**
 * Whether someone owes a game's fee. It goes by how things stood as the game ended, so it is the
 * same whenever their check-in arrives. A month that they were charged for has its games paid.
 */
export function paysFor(db: Reader, game: Session, person: Membership): boolean {
  if (playsFree(db, game, person)) return false;
  if (person.kind === "guest") return true;
  const changes = billingChangesOf(db, person.id);
  if (changes.length === 0) {
    // A charge for the game shows that they paid by the game then, even with no change on record.
    if (db.where("charges", { sessionId: game.id, membershipId: person.id })[0]) return true;
    if (!game.closed && person.billing === "daily") return true;
  }
  const later = changes.find(({ at }) => at > game.endsAt);
  const then = later ? { billing: later.was, days: later.wasDays } : person;
  if (then.billing !== "daily") return then.billing === "monthly" && !isRegular(then, game);
  const days = changes.findLast(({ was, at }) => was === "monthly" && at <= game.endsAt)?.wasDays;
  if (days && !days.includes(game.seriesId)) return true;
  return !chargesIn(db, person.id, periodOf(game.date)).some(
    (charge) =>
      charge.kind === "monthly" && expectedFrom(charge) > 0 && charge.chargedAt <= game.endsAt,
  );
}
