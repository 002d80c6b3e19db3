import { cents } from "../engine/fields";
import { refuse } from "../engine/refusal";
import { inviteCommand } from "./invite-command";
import { happen, refundCents } from "./lifecycle";
import { PAYING } from "./paying";

export const claimKeeperPayment = inviteCommand(
  "claimKeeperPayment",
  { cents },
  (ctx, invite, input) => PAYING.claimKeeperPayment(invite, ctx.now, input.cents),
  { event: "pixcard:claim" },
);

export const takeBackKeeperClaim = inviteCommand("takeBackKeeperClaim", {}, (ctx, invite) =>
  PAYING.takeBackKeeperClaim(invite, ctx.now),
);

export const confirmKeeperPayment = inviteCommand(
  "confirmKeeperPayment",
  { cents },
  (ctx, invite, input) => PAYING.confirmKeeperPayment(invite, ctx.now, input.cents),
  { event: "pixcard:confirm" },
);

export const disputeKeeperPayment = inviteCommand("disputeKeeperPayment", {}, (ctx, invite) =>
  PAYING.disputeKeeperPayment(invite, ctx.now),
);

export const chaseKeeperPayment = inviteCommand("chaseKeeperPayment", {}, (ctx, invite) =>
  PAYING.chaseKeeperPayment(invite, ctx.now),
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
