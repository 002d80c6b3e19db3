import { DAY, HOUR, MINUTE } from "../engine/time";
import { addMonths } from "../money/monthly";
import { instantOf } from "../schedule/local-time";
import type { Booking, CancelReason, Engagement, Invite, InviteEvent, Payment } from "./rows";

const EXPIRES_AFTER = 12 * HOUR;
const LATE_WITHIN = 3 * HOUR;
const COMPLETES_AFTER = 12 * HOUR;
const OVERDUE_AFTER = 24 * HOUR;
const CONTESTABLE_FOR = 48 * HOUR;
const MONTH_OVERDUE_AFTER = 5 * DAY;
const PAID_AHEAD_WITHIN = 48 * HOUR;
const HISTORY_KEPT = 60;

export const isLive = ({ booking }: Invite) => booking === "sent" || booking === "accepted";

export const holdsSlot = ({ booking }: Invite) =>
  booking === "accepted" || booking === "completed" || booking === "noShow";

export const isLate = (invite: Invite, now: number) => invite.startsAt - now < LATE_WITHIN;

/** One that is sent after the kick-off, to replace someone, lasts as long as the game. */
export const expiresAt = ({ sentAt, startsAt, endsAt }: Invite) =>
  Math.min(sentAt + EXPIRES_AFTER, sentAt < startsAt ? startsAt : endsAt);

export function engagementOf({
  date,
  startTime,
  venueName,
  startsAt,
  endsAt,
}: Pick<Invite, "date" | "startTime" | "venueName" | "startsAt" | "endsAt">): Engagement {
  return { date, startTime, venueName, durationMin: (endsAt - startsAt) / MINUTE };
}

/** They gave up a booking, so the group is a keeper short. */
export const leftTheSlot = ({ booking, reason }: Invite) =>
  booking === "withdrawn" || reason === "changeRefused" || reason === "changeUnanswered";

export const lastTimeOf = ({ history }: Invite, event: InviteEvent) =>
  history.filter((step) => step.event === event).at(-1)?.at ?? null;

export const contestableUntil = (invite: Invite) => (invite.endedAt ?? 0) + CONTESTABLE_FOR;

/** A weekly booking's price can fall while a Pix of the old one is on its way. */
export const highestPrice = ({ priceCents, history }: Invite) =>
  Math.max(priceCents, ...history.map(({ event, cents }) => (event === "repriced" && cents) || 0));

export const dueCents = (invite: Invite) => Math.max(invite.owedCents - invite.paidCents, 0);

export const refundCents = (invite: Invite) => Math.max(invite.paidCents - invite.owedCents, 0);

/** Of what was paid or is said to be, the part that this fee would not take. */
export const paidBeyond = (invite: Invite, fee: number) =>
  Math.max(invite.paidCents + invite.claimedCents - fee, 0);

export const isUnpaid = (invite: Invite) => dueCents(invite) > 0 && invite.payment !== "claimed";

export const monthEndsAt = ({ date, zone }: Invite) =>
  instantOf(`${addMonths(date.slice(0, 7), 1)}-01`, "00:00", zone);

/** Under the term "Pix before the game", once the game is near. */
export const isPayableAhead = (invite: Invite, now: number) =>
  invite.payBefore && invite.booking === "accepted" && invite.startsAt - now <= PAID_AHEAD_WITHIN;

/** A keeper who asked for the Pix that was agreed, and did not get it, may leave unmarked. */
export const withdrawsLate = (invite: Invite, now: number) =>
  isLate(invite, now) && !(isUnpaid(invite) && lastTimeOf(invite, "chased") !== null);

const overdueAt = (invite: Invite) =>
  invite.monthly ? monthEndsAt(invite) + MONTH_OVERDUE_AFTER : invite.endsAt + OVERDUE_AFTER;

/** A claim stops the clock until the keeper says that nothing came. */
export const isOverdue = (invite: Invite) =>
  invite.pastDue && dueCents(invite) > 0 && invite.payment !== "claimed";

const lateFee = (invite: Invite) =>
  Math.floor((invite.priceCents * invite.lateCancelPercent) / 100);

export const isOnTrial = ({ booking, freeUntil }: Invite, now: number) =>
  booking === "accepted" && freeUntil !== null && now < freeUntil;

/** Moving a game at the last minute and then cancelling it is still a late cancellation. */
const cancelsLate = (invite: Invite, now: number) =>
  invite.booking === "accepted" &&
  !isOnTrial(invite, now) &&
  (invite.change === "late" || isLate(invite, now));

export const cancellationFee = (invite: Invite, now: number) =>
  cancelsLate(invite, now) ? lateFee(invite) : 0;

/** Whoever is booked during the game has this long to get there, as others have after the start. */
export const GRACE = 15 * MINUTE;

/** Sending away a keeper who was never checked in, with the game under way, says that they did not come. */
export function cancelsAsNoShow(invite: Invite, at: number): boolean {
  const { booking, checkedIn, acceptedAt, startsAt } = invite;
  if (booking !== "accepted" || checkedIn || acceptedAt === null) return false;
  return !isOnTrial(invite, at) && at >= (acceptedAt > startsAt ? acceptedAt + GRACE : startsAt);
}

function paymentOf(invite: Invite): Payment {
  if (invite.claimedCents > 0) return "claimed";
  if (invite.inDispute) return "disputed";
  if (refundCents(invite) > 0) return "refundDue";
  if (dueCents(invite) > 0) return "open";
  if (invite.refundedCents > 0) return "refunded";
  if (invite.waived) return "waived";
  return invite.paidCents > 0 ? "paid" : "open";
}

/** Every change of state goes through here, so history, payment and `closed` always agree. */
export function happen(
  before: Invite,
  event: InviteEvent,
  at: number,
  patch: Partial<Invite> = {},
  cents: number | null = null,
): Invite {
  const history = [...before.history, { event, at, cents }].slice(-HISTORY_KEPT);
  const invite = { ...before, ...patch, history };
  const outstanding =
    invite.owedCents !== invite.paidCents || invite.claimedCents > 0 || invite.inDispute;
  return {
    ...invite,
    was: invite.change ? invite.was : null,
    payment: paymentOf(invite),
    closed: !isLive(invite) && !outstanding && invite.noShowReport !== "contestable",
  };
}

export function end(
  invite: Invite,
  booking: Exclude<Booking, "sent" | "accepted" | "cancelled">,
  at: number,
  patch: Partial<Invite> = {},
): Invite {
  const owedCents = booking === "completed" ? invite.priceCents : 0;
  return happen(invite, booking, at, { booking, endedAt: at, change: null, owedCents, ...patch });
}

export function cancel(invite: Invite, reason: CancelReason, at: number): Invite {
  const overTheChange = reason === "changeRefused" || reason === "changeUnanswered";
  const late = overTheChange ? invite.change === "late" : cancelsLate(invite, at);
  const owedCents = late ? lateFee(invite) : 0;
  const patch = { booking: "cancelled", reason, endedAt: at, change: null, late } as const;
  return happen(invite, reason, at, { ...patch, owedCents }, owedCents || null);
}

interface Deadline {
  at: number;
  pass: (at: number) => Invite;
}

function deadlines(invite: Invite): Deadline[] {
  const { booking, change, startsAt, endsAt } = invite;
  if (booking === "sent") {
    return [{ at: expiresAt(invite), pass: (at) => end(invite, "expired", at) }];
  }
  if (booking === "accepted") {
    return change
      ? [{ at: startsAt, pass: (at) => cancel(invite, "changeUnanswered", at) }]
      : [{ at: endsAt + COMPLETES_AFTER, pass: (at) => end(invite, "completed", at) }];
  }
  const found: Deadline[] = [];
  if (!invite.pastDue && dueCents(invite) > 0) {
    const at = Math.max(overdueAt(invite), invite.history.at(-1)?.at ?? 0);
    const late = { pastDue: true };
    const pass = () =>
      invite.payment === "claimed" ? { ...invite, ...late } : happen(invite, "overdue", at, late);
    found.push({ at, pass });
  }
  if (invite.noShowReport === "contestable") {
    const pass = (at: number) => happen(invite, "noShowStands", at, { noShowReport: "stands" });
    found.push({ at: contestableUntil(invite), pass });
  }
  return found.sort((a, b) => a.at - b.at);
}

export const nextDeadline = (invite: Invite) => deadlines(invite)[0]?.at ?? null;

/** The invite once its deadlines up to now have passed, whether or not the sweep has run. */
export function asOf(invite: Invite, now: number): Invite {
  const [next] = deadlines(invite);
  return next && next.at <= now ? asOf(next.pass(next.at), now) : invite;
}
