import { z } from "zod";
import type { Context } from "../engine/context";
import { newRowId, rowId } from "../engine/fields";
import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { notify } from "../notices/notify";
import { adminsOf, groupCommand, ofGroup } from "../people/access";
import { centsOf, saveCharge } from "./ledger";
import { moneyNotices } from "./notices";
import { markBy, receive, sameAs } from "./receipts";
import type { CardLine, PixCard } from "./rows";
import { MAX_CHARGES, seenCharges } from "./seen";

declare module "../engine/refusal" {
  interface Refusals {
    no_pix_key: true;
    claim_answered: true;
  }
}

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
    whenArchived: true,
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

/** "I paid". It holds even for a charge voided or paid in cash meanwhile: the money has left the payer. */
export const claimPixCard = groupCommand(
  { cardId: rowId, charges: seenCharges },
  {
    kind: "request",
    rank: "former",
    whenArchived: true,
    event: "pixcard:claim",
    reads,
    run(ctx, { groupId, cardId, charges }, { me }) {
      const card = cardIn(ctx, groupId, cardId);
      if (card.payerId !== me.id) refuse("not_allowed");
      if (card.state === "claimed") return;
      const claim: CardLine[] = [];
      for (const { chargeId, knew, cents } of charges) {
        if (!card.chargeIds.includes(chargeId)) refuse("not_found");
        const charge = ctx.need("charges", chargeId);
        if (cents > charge.amountCents) refuse("not_allowed");
        if (charge.claimId || sameAs(ctx, charge, { cents, method: "pix" }, knew)) continue;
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
function closeAnsweredClaim(ctx: Context, groupId: string, cardId: string): void {
  const card = cardIn(ctx, groupId, cardId);
  if (unanswered(ctx, card).length > 0) return;
  ctx.update("pixCards", cardId, { state: "confirmed" });
  notify(ctx, [ctx.need("memberships", card.payerId)], moneyNotices.claim_confirmed, {
    groupId,
    cents: centsOf(card.claim),
    tab: "finance",
  });
}

/** A Pix that covers what was claimed for a charge is that claim's. */
export function answerClaim(ctx: Context, chargeId: string, cents: number): void {
  const { groupId, claimId } = ctx.need("charges", chargeId);
  const line = claimId && ctx.get("pixCards", claimId)?.claim.find((l) => l.chargeId === chargeId);
  if (!line || cents < line.cents) return;
  saveCharge(ctx, chargeId, { claimId: null });
  closeAnsweredClaim(ctx, groupId, claimId);
}

/** The admin saw the money in the bank, so it is recorded even if another did not find it. */
export const confirmPixCard = groupCommand(
  { cardId: rowId },
  {
    kind: "record",
    rank: "admin",
    whenArchived: true,
    event: "pixcard:confirm",
    reads,
    run(ctx, { groupId, cardId }, { group, me }) {
      const card = cardIn(ctx, groupId, cardId);
      if (card.state === "confirmed") return;
      if (card.state === "open") refuse("not_found");
      const rejected = card.state === "rejected";
      for (const { chargeId, cents } of rejected ? card.claim : unanswered(ctx, card)) {
        const charge = ctx.need("charges", chargeId);
        const money = { cents, method: "pix" } as const;
        if (rejected && sameAs(ctx, charge, money, [])) continue;
        const mark = markBy(ctx, me, ctx.freshId("payments"));
        receive(ctx, group, { ...mark, ...money, chargeId, membershipId: charge.membershipId });
        answerClaim(ctx, chargeId, cents);
      }
      if (ctx.need("pixCards", cardId).state !== "confirmed")
        closeAnsweredClaim(ctx, groupId, cardId);
    },
  },
);

export const rejectPixCard = groupCommand(
  { cardId: rowId },
  {
    kind: "request",
    rank: "admin",
    whenArchived: true,
    reads,
    run(ctx, { groupId, cardId }) {
      const card = cardIn(ctx, groupId, cardId);
      if (card.state === "rejected") return;
      if (card.state !== "claimed") refuse("claim_answered");
      const lines = unanswered(ctx, card);
      for (const { chargeId } of lines) saveCharge(ctx, chargeId, { claimId: null });
      ctx.update("pixCards", cardId, { state: "rejected", claim: lines });
      notify(ctx, [ctx.need("memberships", card.payerId)], moneyNotices.claim_rejected, {
        groupId,
        cents: centsOf(lines),
        tab: "finance",
      });
    },
  },
);
