import { derivedId } from "../../engine/ids";
import type { Reader } from "../../engine/query";
import { reversalIdOf } from "../../money/rows";
import type { SeenCharge } from "../../money/seen";
import type { Upgrade } from "../upgrade";

/** A payment's id came from its charge, and from how many payments that had had. */
const oldPaymentId = (chargeId: string, round: number) => derivedId("payment", chargeId, round);
const oldPaymentIds = (chargeId: string, rounds: number) =>
  Array.from({ length: rounds }, (_, round) => oldPaymentId(chargeId, round));

type OldSeen = {
  chargeId: string;
  cents: number;
  daily?: { sessionId: string; membershipId: string };
};

function seenNow(db: Reader, { chargeId, cents, daily }: OldSeen): SeenCharge {
  const charge = db.get("charges", chargeId);
  return {
    chargeId,
    cents,
    knew: charge?.paymentIds ?? [],
    membershipId: daily?.membershipId ?? charge?.membershipId ?? null,
    sessionId: daily?.sessionId ?? null,
  };
}

/** The id that an unsent payment has now, given the one that it had. */
function renamed(db: Reader, groupId: string, oldId: string): string[] {
  if (db.get("payments", oldId)) return [];
  const charge = db.where("charges", { groupId }).find(({ id, paymentIds }) => {
    const rounds = paymentIds.length && db.where("payments", { chargeId: id }).length;
    return oldPaymentIds(id, rounds).includes(oldId);
  });
  return charge?.paymentIds.slice(-1) ?? [];
}

export const money: Upgrade = {
  rows: {
    books: (row) => ({ ...row, openingCents: 0, fineCents: null, open: false }),
    charges: ({ round, ...row }, old) => ({
      ...row,
      description: "",
      createdBy: null,
      paymentIds: oldPaymentIds(row.id, round as number).filter(
        (id) => !old.get("payments", reversalIdOf(id)),
      ),
    }),
    payments: (row) => ({ ...row, arrivedAt: row.createdAt }),
  },
  inputs: {
    markPaid: (input: { charges: OldSeen[] }, { db, op }) => ({
      ...input,
      markId: op.id,
      // Marking someone who had said "I paid" meant that their Pix had arrived.
      method: input.charges.every((c) => db.get("charges", c.chargeId)?.claimId) ? "pix" : "cash",
      charges: input.charges.map((seen) => seenNow(db, seen)),
    }),
    claimPixCard: (input: { charges: OldSeen[] }, { db }) => ({
      ...input,
      charges: input.charges.map((seen) => seenNow(db, seen)),
    }),
    // The old id stays, since the server may have taken that payment and its answer been lost.
    undoPayments: (input: { groupId: string; paymentIds: string[] }, { db }) => ({
      ...input,
      paymentIds: input.paymentIds.flatMap((id) => [id, ...renamed(db, input.groupId, id)]),
    }),
  },
};
