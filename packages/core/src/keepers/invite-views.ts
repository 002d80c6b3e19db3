import type { Sight } from "../engine/query";
import { MINUTE } from "../engine/time";
import { allows, hasBlocked, INVITE_ACTIONS, isDuty, nextStep } from "./actions";
import type { Duty, InviteAction, NextStep } from "./actions";
import {
  asOf,
  cancellationFee,
  cancelsAsNoShow,
  contestableUntil,
  dueCents,
  expiresAt,
  isLive,
  isOverdue,
  isPayableAhead,
  paidBeyond,
  refundCents,
  withdrawsLate,
} from "./lifecycle";
import { receivedCents } from "./paying";
import { isBlocked } from "./rows";
import type { Booking, Invite, InviteSide } from "./rows";
import { sideOf } from "./side";

export type InviteState =
  | Booking
  | "filled"
  | "unavailable"
  | "countered"
  | "changed"
  | "waived"
  | "claimed"
  | "paid"
  | "disputed"
  | "refundDue"
  | "overdue";

export interface InviteDetail {
  invite: Invite;
  side: InviteSide;
  /** The booking and its payment in one word: whichever matters more now. */
  state: InviteState;
  /** Sent or accepted. */
  live: boolean;
  /** To answer it, or to contest a no-show. */
  minutesLeft: number | null;
  /** The one amount that matters now: what must still change hands, else what was paid. */
  amountCents: number;
  dueCents: number;
  refundCents: number;
  /** Null unless there is something to pay. */
  pix: Invite["pix"];
  /** The time to pay has come. Before it, paying is possible and nobody waits for it. */
  payNow: boolean;
  cancelFeeCents: number;
  /** What cancelling now would send back, of what was paid or is said to be. */
  cancelRefundCents: number;
  cancelIsNoShow: boolean;
  withdrawalIsLate: boolean;
  blocked: boolean;
  blockedByMe: boolean;
  actions: InviteAction[];
  next: NextStep | null;
  /** What the other side has to do. */
  waitingFor: Duty | null;
  /** For each action, its command's input with the figures that this view shows. */
  inputs: ReturnType<typeof inputsOf>;
}

function stateOf(invite: Invite): InviteState {
  const { booking, payment, reason } = invite;
  if (invite.change) return "changed";
  if (booking === "sent" && invite.counterCents !== null) return "countered";
  if (payment === "claimed" || payment === "disputed" || payment === "refundDue") return payment;
  if (isOverdue(invite)) return "overdue";
  if (payment === "paid" && (booking === "accepted" || booking === "completed")) return "paid";
  if (payment === "waived" && booking === "completed") return "waived";
  if (reason === "postponed" || reason === "replaced") return "noShow";
  return reason === "filled" || reason === "unavailable" ? reason : booking;
}

function deadlineOf(invite: Invite): number | null {
  if (invite.booking === "sent") return expiresAt(invite);
  return invite.noShowReport === "contestable" ? contestableUntil(invite) : null;
}

/** An invite that never became a booking has only its price to show. */
function amountOf(invite: Invite): number {
  if (invite.acceptedAt === null) return invite.counterCents ?? invite.priceCents;
  return invite.claimedCents || refundCents(invite) || dueCents(invite) || invite.paidCents;
}

function inputsOf(invite: Invite, now: number) {
  const plain = { inviteId: invite.id };
  const seen = { ...plain, revision: invite.revision };
  const paying = { ...plain, knewCents: receivedCents(invite) };
  const lastClaim = invite.history.filter(({ event }) => event === "claimed").at(-1)?.cents ?? 0;
  return {
    ...(Object.fromEntries(INVITE_ACTIONS.map((action) => [action, plain])) as Record<
      InviteAction,
      typeof plain
    >),
    acceptInvite: seen,
    acceptChange: seen,
    counterOffer: seen,
    acceptCounterOffer: { ...plain, cents: invite.counterCents ?? 0 },
    cancelInvite: { ...plain, feeSeenCents: cancellationFee(invite, now) },
    claimKeeperPayment: { ...paying, cents: dueCents(invite) },
    confirmKeeperPayment: {
      ...paying,
      cents: invite.claimedCents || dueCents(invite) || lastClaim,
    },
    confirmKeeperRefund: { ...plain, cents: refundCents(invite), knewCents: invite.refundedCents },
  };
}

export function detailOf(stored: Invite, side: InviteSide, now: number): InviteDetail {
  const invite = asOf(stored, now);
  const cents = dueCents(invite);
  const deadline = deadlineOf(invite);
  const cancelIsNoShow = cancelsAsNoShow(invite, now);
  const fee = cancelIsNoShow ? 0 : cancellationFee(invite, now);
  const hasCome = !isLive(invite) || invite.checkedIn || now >= invite.startsAt;
  const theirs = nextStep(invite, side === "keeper" ? "group" : "keeper", now);
  return {
    invite,
    side,
    state: stateOf(invite),
    live: isLive(invite),
    minutesLeft: deadline === null ? null : Math.ceil((deadline - now) / MINUTE),
    amountCents: amountOf(invite),
    dueCents: cents,
    refundCents: refundCents(invite),
    pix: cents > 0 ? invite.pix : null,
    payNow: cents > 0 && (hasCome || isPayableAhead(invite, now)),
    cancelFeeCents: fee,
    cancelRefundCents: paidBeyond(invite, fee),
    cancelIsNoShow,
    withdrawalIsLate: withdrawsLate(invite, now),
    blocked: isBlocked(invite),
    blockedByMe: hasBlocked(invite, side),
    actions: INVITE_ACTIONS.filter((action) => allows(invite, action, side, now)),
    next: nextStep(invite, side, now),
    waitingFor: isDuty(theirs) ? theirs : null,
    inputs: inputsOf(invite, now),
  };
}

export function inviteDetail({ db, userId, now }: Sight, inviteId: string): InviteDetail | null {
  const invite = db.get("invites", inviteId);
  const side = invite && sideOf(db, invite, userId);
  return invite && side ? detailOf(invite, side, now) : null;
}

/** The games of a weekly booking that are ahead are listed with it, unless they need something. */
export const isRoutine = ({ invite, next }: InviteDetail) =>
  invite.weeklyId !== null &&
  next === null &&
  (invite.booking === "accepted" || invite.monthly || invite.reason === "weeklyEnded") &&
  invite.acceptedAt !== null;

export const soonestFirst = (a: InviteDetail, b: InviteDetail) =>
  a.invite.startsAt - b.invite.startsAt;

export const latestFirst = (a: InviteDetail, b: InviteDetail) =>
  b.invite.startsAt - a.invite.startsAt || b.invite.sentAt - a.invite.sentAt;

/** A block is lifted from an invite, so each keeper or group that is blocked keeps one in sight. */
export function blockedBy(side: InviteSide, invites: readonly Invite[], now: number) {
  const blocked = invites
    .filter((each) => hasBlocked(each, side))
    .sort((a, b) => a.sentAt - b.sentAt);
  const latest = new Map(blocked.map((each) => [each.groupId + each.keeperId, each]));
  return [...latest.values()].map((invite) => detailOf(invite, side, now));
}
