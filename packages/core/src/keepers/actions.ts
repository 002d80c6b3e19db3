import { DAY } from "../engine/time";
import {
  dueCents,
  GRACE,
  isLate,
  isLive,
  isOverdue,
  isPayableAhead,
  isUnpaid,
  lastTimeOf,
} from "./lifecycle";
import { isBlocked } from "./rows";
import type { Invite, InviteSide } from "./rows";

const CHASED_EVERY = DAY;

interface Rule {
  sides: readonly InviteSide[];
  when(invite: Invite, now: number, side: InviteSide): boolean;
}

const keeper = (when: Rule["when"]): Rule => ({ sides: ["keeper"], when });
const group = (when: Rule["when"]): Rule => ({ sides: ["group"], when });
const either = (when: Rule["when"]): Rule => ({ sides: ["keeper", "group"], when });

const isBooked = ({ booking, change }: Invite) => booking === "accepted" && change === null;
const expectedAt = ({ startsAt, acceptedAt }: Invite) => Math.max(startsAt, acceptedAt ?? 0);

function mayChase(invite: Invite, now: number): boolean {
  const missedTheTerm =
    invite.payBefore && isBooked(invite) && isLate(invite, now) && isUnpaid(invite);
  const rested = now >= (lastTimeOf(invite, "chased") ?? 0) + CHASED_EVERY;
  return (isOverdue(invite) || missedTheTerm) && rested;
}

const phoneOf = (invite: Invite, side: InviteSide) =>
  side === "keeper" ? invite.keeperPhone : invite.groupPhone;

export const hasBlocked = (invite: Invite, side: InviteSide) =>
  side === "keeper" ? invite.blockedByKeeper : invite.blockedByGroup;

/** Who may do what, and when. Each key is a command: it and the screens both ask this table. */
const RULES = {
  acceptInvite: keeper(({ booking }) => booking === "sent"),
  declineInvite: keeper(({ booking }) => booking === "sent"),
  counterOffer: keeper(({ booking, counterCents }) => booking === "sent" && counterCents === null),
  acceptCounterOffer: group(
    ({ booking, counterCents }) => booking === "sent" && counterCents !== null,
  ),
  acceptChange: keeper(({ change }) => change !== null),
  refuseChange: keeper(({ change }) => change !== null),
  withdrawBooking: keeper(
    (invite, now) => isBooked(invite) && !invite.checkedIn && now < invite.endsAt,
  ),
  // Once the keeper has played, cancelling would only be a way not to pay.
  cancelInvite: group(
    (invite, now) => isLive(invite) && now < (invite.checkedIn ? invite.startsAt : invite.endsAt),
  ),
  completeBooking: either(
    (invite, now, side) =>
      isBooked(invite) &&
      (side === "keeper" ? now >= invite.endsAt : invite.checkedIn || now >= invite.startsAt),
  ),
  reportNoShow: group(
    (invite, now) => isBooked(invite) && !invite.checkedIn && now >= expectedAt(invite) + GRACE,
  ),
  contestNoShow: keeper(({ noShowReport }) => noShowReport === "contestable"),
  upholdNoShow: group(
    ({ noShowReport, payment }) => noShowReport === "contested" && payment === "disputed",
  ),
  chaseKeeperPayment: keeper(mayChase),
  claimKeeperPayment: group(isUnpaid),
  takeBackKeeperClaim: group(({ payment }) => payment === "claimed"),
  confirmKeeperPayment: keeper(
    (invite) =>
      invite.payment === "claimed" ||
      dueCents(invite) > 0 ||
      (invite.payment === "disputed" && invite.paidCents === 0),
  ),
  disputeKeeperPayment: keeper(({ payment }) => payment === "claimed"),
  concedeDispute: group((invite) => invite.payment === "disputed" && dueCents(invite) === 0),
  waiveKeeperPayment: keeper(
    (invite) => !isLive(invite) && (isUnpaid(invite) || invite.payment === "disputed"),
  ),
  confirmKeeperRefund: group(({ payment }) => payment === "refundDue"),
  rateKeeper: group(
    ({ booking, stars, keeperName }) =>
      booking === "completed" && stars === null && keeperName !== null,
  ),
  replyToRating: keeper(({ stars, reply }) => stars !== null && reply === null),
  shareWhatsApp: either(
    (invite, _, side) =>
      invite.booking === "accepted" && !isBlocked(invite) && phoneOf(invite, side) === null,
  ),
  hideWhatsApp: either((invite, _, side) => phoneOf(invite, side) !== null),
  blockOtherSide: either(
    (invite, _, side) => invite.keeperName !== null && !hasBlocked(invite, side),
  ),
  unblockOtherSide: either((invite, _, side) => hasBlocked(invite, side)),
} satisfies Record<string, Rule>;

export type InviteAction = keyof typeof RULES;

export const INVITE_ACTIONS = Object.keys(RULES) as InviteAction[];

export const isTheirs = (action: InviteAction, side: InviteSide) =>
  RULES[action].sides.includes(side);

export function allows(invite: Invite, action: InviteAction, side: InviteSide, now: number) {
  return isTheirs(action, side) && RULES[action].when(invite, now, side);
}

const MONEY_MOVED: InviteAction[] = [
  "claimKeeperPayment",
  "confirmKeeperPayment",
  "confirmKeeperRefund",
];

/** It says that money has moved, which stays true whatever has become of the debt. */
export const isRecord = (action: InviteAction) => MONEY_MOVED.includes(action);

/** A keeper who was checked in came, so paying them completes the booking with no tap of its own. */
export const paysOffTheGame = (invite: Invite, now: number) =>
  isBooked(invite) && invite.checkedIn && now >= invite.startsAt && isUnpaid(invite);

/** What moves an invite on, most pressing first. The others are ways out. A month of a weekly
 * booking is paid as a whole, and only its first game asks for a rating. */
const NEXT_STEPS = [
  ["acceptInvite", ({ counterCents }: Invite) => counterCents === null],
  ["acceptCounterOffer"],
  ["acceptChange"],
  ["contestNoShow"],
  ["confirmKeeperPayment", ({ payment, monthly }: Invite) => payment === "claimed" && !monthly],
  [
    "completeBooking",
    (invite: Invite, _: number, side: InviteSide) =>
      side === "group" && !(invite.checkedIn && (invite.monthly || isUnpaid(invite))),
  ],
  [
    "claimKeeperPayment",
    (invite: Invite, now: number) =>
      !invite.monthly &&
      (!isLive(invite) || isPayableAhead(invite, now) || paysOffTheGame(invite, now)),
  ],
  ["confirmKeeperRefund"],
  ["concedeDispute"],
  ["rateKeeper", ({ id, weeklyId }: Invite) => weeklyId === null || weeklyId === id],
  ["replyToRating"],
] as const satisfies [InviteAction, Rule["when"]?][];

export type NextStep = (typeof NEXT_STEPS)[number][0];

/** A step that the other side is waiting for. Nobody is owed a rating or a reply. */
export type Duty = Exclude<NextStep, "rateKeeper" | "replyToRating">;

export const isDuty = (step: NextStep | null): step is Duty =>
  step !== null && step !== "rateKeeper" && step !== "replyToRating";

export function nextStep(invite: Invite, side: InviteSide, now: number): NextStep | null {
  const step = NEXT_STEPS.find(
    ([action, pressing]) =>
      allows(invite, action, side, now) && (pressing?.(invite, now, side) ?? true),
  );
  return step?.[0] ?? null;
}
