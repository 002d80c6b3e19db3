import { paysOffTheGame } from "./actions";
import { inviteCommand } from "./invite-command";
import { end, happen } from "./lifecycle";
import { PAYING, refunded, transferFields } from "./paying";

export const claimKeeperPayment = inviteCommand(
  "claimKeeperPayment",
  transferFields,
  (ctx, invite, transfer) => {
    const played = paysOffTheGame(invite, ctx.actedAt) ? end(invite, "completed", ctx.now) : invite;
    return PAYING.claimKeeperPayment(played, ctx.now, transfer);
  },
  { event: "pixcard:claim" },
);

export const takeBackKeeperClaim = inviteCommand("takeBackKeeperClaim", {}, (ctx, invite) =>
  PAYING.takeBackKeeperClaim(invite, ctx.now),
);

export const confirmKeeperPayment = inviteCommand(
  "confirmKeeperPayment",
  transferFields,
  (ctx, invite, transfer) => PAYING.confirmKeeperPayment(invite, ctx.now, transfer),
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
  transferFields,
  (ctx, invite, transfer) => refunded(invite, ctx.now, transfer),
);
