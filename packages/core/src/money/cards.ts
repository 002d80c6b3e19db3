import { z } from "zod";
import type { Context } from "../engine/context";
import { cents, newRowId, rowId } from "../engine/fields";
import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { notify } from "../notices/notify";
import { adminsOf, groupCommand, ofGroup } from "../people/access";
import type { InGroup } from "../people/access";
import { centsOf, isPaidSince, receive, saveCharge } from "./ledger";
import { moneyNotices } from "./notices";
import type { CardLine, PixCard } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    no_pix_key: true;
    claim_answered: true;
  }
}

/** The most that one card or one tap covers. */
export const MAX_CHARGES = 100;

/** Charges as their user saw them, which may be older than what the server has. */
export const seenCharges = z
  .array(
    z.object({
      chargeId: rowId,
      round: z.int().min(0).max(1_000_000),
      cents,
      /** Whose daily charge it is, since the server may have made it under another id. */
      daily: z.object({ sessionId: rowId, membershipId: rowId }).optional(),
    }),
  )
  .min(1)
  .max(MAX_CHARGES);

export type SeenCharge = z.output<typeof seenCharges>[number];

/** The part of a card's claim that no admin has answered. */
export function unanswered(db: Reader, card: PixCard): CardLine[] {
  return card.claim.filter(({ chargeId }) => db.get("charges", chargeId)?.claimId === card.id);
}

function cardIn(ctx: Context, groupId: string, cardId: string): PixCard {
  const card = ofGroup(ctx.get("pixCards", cardId), groupId);
  ctx.preload([
    ...card.chargeIds.map((id) => byId("charges", id)),
    byId("memberships", card.payerId),
  ]);
  return card;
}

const reads = ({ cardId }: { cardId: string }) => [byId("pixCards", cardId)];

/** Posting a card again brings it to the end of the chat. */
export const postPixCard = groupCommand(
  { cardId: newRowId, chargeIds: z.array(rowId).min(1).max(MAX_CHARGES) },
  {
    kind: "request",
    rank: "former",
    reads: (input) => [
      ...reads(input),
      byId("books", input.groupId),
      ...input.chargeIds.map((id) => byId("charges", id)),
    ],
    run(ctx, { groupId, cardId, chargeIds }, { group, me }) {
      if (!group.pixKey) refuse("no_pix_key");
      const charges = [...new Set(chargeIds)].map((id) => ofGroup(ctx.get("charges", id), groupId));
      if (charges.some(({ payerId }) => payerId !== me.id)) refuse("not_found");
      if (ctx.get("pixCards", cardId)?.payerId === me.id) {
        ctx.update("pixCards", cardId, { createdAt: ctx.now });
        return;
      }
      ctx.insert("pixCards", {
        id: cardId,
        groupId,
        payerId: me.id,
        chargeIds: charges.map(({ id }) => id),
        state: "open",
        claim: [],
        keyVersion: ctx.need("books", groupId).keyVersion,
        createdAt: ctx.now,
      });
    },
  },
);

/** "I paid". It holds even for a charge voided meanwhile, since the money has left the payer. */
export const claimPixCard = groupCommand(
  { cardId: rowId, charges: seenCharges },
  {
    kind: "request",
    rank: "former",
    event: "pixcard:claim",
    reads,
    run(ctx, { groupId, cardId, charges }, { me }) {
      const card = cardIn(ctx, groupId, cardId);
      if (card.payerId !== me.id) refuse("not_allowed");
      if (card.state === "claimed") return;
      const claim: CardLine[] = [];
      for (const { chargeId, round, cents } of charges) {
        if (!card.chargeIds.includes(chargeId)) refuse("not_found");
        const charge = ctx.need("charges", chargeId);
        if (cents > charge.amountCents) refuse("not_allowed");
        if (isPaidSince(ctx, charge, round) || charge.claimId) continue;
        saveCharge(ctx, chargeId, { claimId: cardId });
        claim.push({ chargeId, cents });
      }
      if (claim.length === 0) return;
      ctx.update("pixCards", cardId, { state: "claimed", claim });
      notify(ctx, adminsOf(ctx, groupId), moneyNotices.charge_claimed, {
        groupId,
        membershipId: me.id,
        cents: centsOf(claim),
        tab: "finance",
      });
    },
  },
);

/** Once each of a claim's charges has its payment, the card is confirmed and its payer is told. */
export function closeAnsweredClaim(ctx: Context, cardId: string, { group }: InGroup): void {
  const card = cardIn(ctx, group.id, cardId);
  if (unanswered(ctx, card).length > 0) return;
  ctx.update("pixCards", cardId, { state: "confirmed" });
  notify(ctx, [ctx.need("memberships", card.payerId)], moneyNotices.claim_confirmed, {
    groupId: group.id,
    cents: centsOf(card.claim),
    tab: "finance",
  });
}

export const confirmPixCard = groupCommand(
  { cardId: rowId },
  {
    kind: "record",
    rank: "admin",
    event: "pixcard:confirm",
    reads,
    run(ctx, { groupId, cardId }, place) {
      const card = cardIn(ctx, groupId, cardId);
      if (card.state === "confirmed") return;
      if (card.state !== "claimed") refuse("claim_answered");
      for (const { chargeId, cents } of unanswered(ctx, card)) {
        receive(ctx, place, chargeId, { cents, method: "pix" });
      }
      closeAnsweredClaim(ctx, cardId, place);
    },
  },
);

export const rejectPixCard = groupCommand(
  { cardId: rowId },
  {
    kind: "request",
    rank: "admin",
    reads,
    run(ctx, { groupId, cardId }) {
      const card = cardIn(ctx, groupId, cardId);
      if (card.state === "rejected") return;
      if (card.state !== "claimed") refuse("claim_answered");
      const lines = unanswered(ctx, card);
      for (const { chargeId } of lines) saveCharge(ctx, chargeId, { claimId: null });
      ctx.update("pixCards", cardId, { state: "rejected" });
      notify(ctx, [ctx.need("memberships", card.payerId)], moneyNotices.claim_rejected, {
        groupId,
        cents: centsOf(lines),
        tab: "finance",
      });
    },
  },
);
