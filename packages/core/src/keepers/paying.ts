import { refuse } from "../engine/refusal";
import { dueCents, happen } from "./lifecycle";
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

/** The steps of a Pix, which are taken for one game or for a month of them. */
export const PAYING = {
  claimKeeperPayment(invite: Invite, now: number, cents: number) {
    needCovering(invite, cents);
    return happen(invite, "claimed", now, { claimedCents: cents }, cents);
  },
  confirmKeeperPayment(invite: Invite, now: number, cents: number) {
    if (cents !== invite.claimedCents) needCovering(invite, cents);
    const patch = { paidCents: invite.paidCents + cents, claimedCents: 0, inDispute: false };
    return happen(invite, "received", now, patch, cents);
  },
  chaseKeeperPayment: (invite: Invite, now: number) =>
    happen(invite, "chased", now, {}, dueCents(invite)),
  disputeKeeperPayment: (invite: Invite, now: number) =>
    happen(invite, "notReceived", now, { claimedCents: 0, inDispute: true }, invite.claimedCents),
  takeBackKeeperClaim: (invite: Invite, now: number) =>
    happen(invite, "claimTakenBack", now, { claimedCents: 0 }),
};

export type PayingStep = keyof typeof PAYING;

export const PAYING_STEPS = Object.keys(PAYING) as PayingStep[];
