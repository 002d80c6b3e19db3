import { z } from "zod";
import { cents } from "../engine/fields";
import { dueCents, happen, highestPrice } from "./lifecycle";
import type { Invite } from "./rows";

/** Money that changed hands, and how much its sender knew to have gone that way before. */
export const transferFields = { cents, knewCents: z.int().min(0).default(0) };

export type Transfer = z.output<z.ZodObject<typeof transferFields>>;

export const receivedCents = ({ paidCents, refundedCents }: Invite) => paidCents + refundedCents;

/** Whatever another phone recorded since the tap is the same money, and is not counted twice. */
function unrecorded(invite: Invite, transfer: Transfer, recorded: number, most: number): number {
  if (invite.acceptedAt === null) return 0;
  return Math.min(transfer.cents - Math.max(recorded - transfer.knewCents, 0), most);
}

/** What is owed can fall between the transfer and its record. The excess becomes a refund due. */
function toKeeper(invite: Invite, transfer: Transfer): number {
  const most = invite.keeperName === null ? 0 : highestPrice(invite) - invite.paidCents;
  return unrecorded(invite, transfer, receivedCents(invite), most);
}

/** The steps of a Pix, which are taken for one game or for a month of them. */
export const PAYING = {
  claimKeeperPayment(invite: Invite, now: number, transfer: Transfer) {
    const claimedCents = toKeeper(invite, transfer);
    if (claimedCents <= invite.claimedCents) return invite;
    return happen(invite, "claimed", now, { claimedCents }, claimedCents);
  },
  confirmKeeperPayment(invite: Invite, now: number, transfer: Transfer) {
    const amount = toKeeper(invite, transfer);
    if (amount <= 0) return invite;
    const paidCents = invite.paidCents + amount;
    const claimedCents = Math.max(invite.claimedCents - amount, 0);
    return happen(invite, "received", now, { paidCents, claimedCents, inDispute: false }, amount);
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

export function refunded(invite: Invite, now: number, transfer: Transfer): Invite {
  const amount = unrecorded(invite, transfer, invite.refundedCents, invite.paidCents);
  if (amount <= 0) return invite;
  const paidCents = invite.paidCents - amount;
  const refundedCents = invite.refundedCents + amount;
  return happen(invite, "refunded", now, { paidCents, refundedCents }, amount);
}
