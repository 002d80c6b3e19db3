import { cents } from "../engine/fields";
import { refuse } from "../engine/refusal";
import { inviteCommand } from "./invite-command";
import { dueCents, happen, refundCents } from "./lifecycle";
import type { Invite } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    keeper_amount_changed: true;
  }
}

/** What is owed can fall between the transfer and the tap. The excess becomes a refund due. */
function needCovering(invite: Invite, amount: number): void {
  if (amount < dueCents(invite) || amount > invite.priceCents) refuse("keeper_amount_changed");
}

export const claimKeeperPayment = inviteCommand(
  "claimKeeperPayment",
  { cents },
  (ctx, invite, input) => {
    needCovering(invite, input.cents);
    return happen(invite, "claimed", ctx.now, { claimedCents: input.cents }, input.cents);
  },
  { event: "pixcard:claim" },
);

export const takeBackKeeperClaim = inviteCommand("takeBackKeeperClaim", {}, (ctx, invite) =>
  happen(invite, "claimTakenBack", ctx.now, { claimedCents: 0 }),
);

export const confirmKeeperPayment = inviteCommand(
  "confirmKeeperPayment",
  { cents },
  (ctx, invite, input) => {
    if (input.cents !== invite.claimedCents) needCovering(invite, input.cents);
    const patch = { paidCents: invite.paidCents + input.cents, claimedCents: 0, inDispute: false };
    return happen(invite, "received", ctx.now, patch, input.cents);
  },
  { event: "pixcard:confirm" },
);

export const disputeKeeperPayment = inviteCommand("disputeKeeperPayment", {}, (ctx, invite) =>
  happen(invite, "notReceived", ctx.now, { claimedCents: 0, inDispute: true }, invite.claimedCents),
);

/** With nothing left to pay, the group ends a dispute by accepting the keeper's word. */
export const concedeDispute = inviteCommand("concedeDispute", {}, (ctx, invite) =>
  happen(invite, "conceded", ctx.now, { inDispute: false }),
);

export const waiveKeeperPayment = inviteCommand("waiveKeeperPayment", {}, (ctx, invite) => {
  const patch = { owedCents: 0, waived: true, inDispute: false };
  return happen(invite, "waived", ctx.now, patch, invite.owedCents);
});

export const confirmKeeperRefund = inviteCommand(
  "confirmKeeperRefund",
  { cents },
  (ctx, invite, input) => {
    if (input.cents !== refundCents(invite)) refuse("keeper_amount_changed");
    const patch = {
      paidCents: invite.owedCents,
      refundedCents: invite.refundedCents + input.cents,
    };
    return happen(invite, "refunded", ctx.now, patch, input.cents);
  },
);
