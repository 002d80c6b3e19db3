import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { HOUR } from "../engine/time";
import { groupCommand, hasRank, ofGroup, personIn } from "../people/access";
import type { Membership } from "../people/rows";
import { closeAnsweredClaim, MAX_CHARGES, seenCharges } from "./cards";
import type { SeenCharge } from "./cards";
import { chargeAtTheDoor, liftWaiver } from "./daily";
import { dropCharge, isPaidSince, isReversed, receive, reverse } from "./ledger";
import { paymentIdOf, reversalIdOf } from "./rows";
import type { Charge, Payment } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    charge_settled: true;
  }
}

/** A daily charge may be only a phone's guess, which the server made under another id, or not at all. */
function chargeMeant(
  ctx: Context,
  groupId: string,
  { chargeId, daily, cents }: SeenCharge,
): Charge {
  const charge = ctx.get("charges", chargeId);
  if (charge || !daily) return ofGroup(charge, groupId);
  const game = ofGroup(ctx.get("sessions", daily.sessionId), groupId);
  const person = personIn(ctx, groupId, daily.membershipId);
  return ofGroup(chargeAtTheDoor(ctx, game, person, cents), groupId);
}

/** The money is in hand, so it is always recorded. What its charge does not need is credit. */
export const markPaid = groupCommand(
  { charges: seenCharges },
  {
    kind: "record",
    rank: "admin",
    reads: ({ charges }) =>
      charges.flatMap(({ chargeId, round }) => [
        byId("charges", chargeId),
        byId("payments", paymentIdOf(chargeId, round)),
      ]),
    run(ctx, { groupId, charges }, place) {
      for (const seen of charges) {
        const { round, cents } = seen;
        const charge = chargeMeant(ctx, groupId, seen);
        // Another admin has already recorded this very payment.
        if (isPaidSince(ctx, charge, round)) continue;
        receive(ctx, place, charge.id, { cents, method: charge.claimId ? "pix" : "cash" });
        if (charge.claimId) closeAnsweredClaim(ctx, charge.claimId, place);
      }
    },
  },
);

const OWN_SLIP_WINDOW = 12 * HOUR;

/** Co-admins delete nothing, but may take back a wrong tap of their own that same night. */
export function canUndo(me: Membership, payment: Payment, now: number): boolean {
  if (hasRank(me, "owner")) return true;
  return payment.recordedBy === me.id && now < payment.createdAt + OWN_SLIP_WINDOW;
}

export const undoPayments = groupCommand(
  {
    paymentIds: z.array(rowId).min(1).max(MAX_CHARGES),
    /** The admin saw them as their own. One that is another's got there first, and is no slip. */
    own: z.boolean().default(false),
  },
  {
    kind: "record",
    rank: "admin",
    reads: ({ paymentIds }) =>
      paymentIds.flatMap((paymentId) => [
        byId("payments", paymentId),
        byId("payments", reversalIdOf(paymentId)),
        query("shares", { paymentId }),
      ]),
    run(ctx, { groupId, paymentIds, own }, { me }) {
      for (const paymentId of paymentIds) {
        const payment = ofGroup(ctx.get("payments", paymentId), groupId);
        if (own && payment.recordedBy !== me.id) continue;
        if (payment.cents < 0 || !canUndo(me, payment, ctx.now)) refuse("not_allowed");
        if (!isReversed(ctx, paymentId)) reverse(ctx, payment, me);
      }
    },
  },
);

export const waiveCharge = groupCommand(
  { chargeId: rowId, waived: z.boolean() },
  {
    kind: "request",
    rank: "owner",
    reads: ({ chargeId }) => [byId("charges", chargeId)],
    run(ctx, { groupId, chargeId, waived }) {
      const charge = ofGroup(ctx.get("charges", chargeId), groupId);
      if (waived === (charge.state === "waived")) return;
      if (!waived) liftWaiver(ctx, charge);
      else if (charge.owed) dropCharge(ctx, chargeId, "waived");
      else refuse("charge_settled");
    },
  },
);
