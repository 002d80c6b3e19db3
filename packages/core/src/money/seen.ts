import { z } from "zod";
import { cents, isoDate, rowId } from "../engine/fields";
import { dueOn } from "./ledger";
import type { Charge } from "./rows";

/** The most that one card or one tap covers. */
export const MAX_CHARGES = 100;
const MAX_PAYMENTS_OF_A_CHARGE = 1000;

/** Charges as their user saw them, which may be older than what the server has. */
export const seenCharges = z
  .array(
    z.object({
      chargeId: rowId,
      /** The money for it, which need not be what it asks. */
      cents,
      /** The payments that it had. Any other that is like this one is the same money. */
      knew: z.array(rowId).max(MAX_PAYMENTS_OF_A_CHARGE),
      /** Whose it is and for which game, since it may be only a phone's guess. */
      membershipId: rowId.nullable(),
      sessionId: rowId.nullable(),
      /** Of that game, which may have left it since. */
      date: isoDate.optional(),
    }),
  )
  .min(1)
  .max(MAX_CHARGES);

export type SeenCharge = z.output<typeof seenCharges>[number];

export const asSeen = (charge: Charge): SeenCharge => ({
  chargeId: charge.id,
  cents: dueOn(charge),
  knew: charge.paymentIds,
  membershipId: charge.membershipId,
  sessionId: charge.sessionId,
  date: charge.date,
});

/** Lays an amount over charges in their order. The last one that it reaches takes all that is left. */
export function spreadOver(charges: readonly SeenCharge[], amount: number): SeenCharge[] {
  let left = amount;
  return charges.flatMap((charge, index) => {
    const cents = index === charges.length - 1 ? left : Math.min(left, charge.cents);
    left -= cents;
    return cents > 0 ? { ...charge, cents } : [];
  });
}
