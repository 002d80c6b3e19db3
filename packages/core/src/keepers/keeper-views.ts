import type { Sight } from "../engine/query";
import { detailOf, latestFirst, soonestFirst } from "./invite-views";
import type { InviteDetail } from "./invite-views";
import { holdsSlot } from "./lifecycle";
import type { Invite } from "./rows";

const PAST_SHOWN = 30;

const details = (invites: readonly Invite[], now: number) =>
  invites.map((invite) => detailOf(invite, "keeper", now));

const unsettled = ({ db, userId, now }: Sight) =>
  details(db.where("invites", { keeperId: userId, closed: false }), now);

const isWaiting = ({ next }: InviteDetail) => next === "acceptInvite" || next === "acceptChange";

/** Those that wait for an answer, soonest first, and the latest of the rest. */
export function keeperInvitations(sight: Sight) {
  const waiting = unsettled(sight).filter(isWaiting).sort(soonestFirst);
  const latest = sight.db
    .where("invites", { keeperId: sight.userId })
    .filter(({ id }) => !waiting.some(({ invite }) => invite.id === id))
    .sort((a, b) => b.sentAt - a.sentAt)
    .slice(0, PAST_SHOWN);
  return { waiting, past: details(latest, sight.now) };
}

/** Bookings, soonest first: those of one month ("2027-05"), or else all that have not ended. */
export function keeperAgenda({ db, userId, now }: Sight, month?: string): InviteDetail[] {
  const booked = db
    .where("invites", { keeperId: userId })
    .filter((invite) => (month ? invite.date.startsWith(month) : invite.endsAt > now));
  return details(booked, now)
    .filter(({ invite }) => holdsSlot(invite))
    .sort(soonestFirst);
}

/** What is owed for games that are over, and any payment that waits for the keeper's word. */
export function keeperToReceive(sight: Sight) {
  const invites = unsettled(sight)
    .filter(({ invite, dueCents }) => {
      const over = invite.booking !== "accepted" || sight.now >= invite.endsAt;
      return (over && dueCents > 0) || !["open", "paid"].includes(invite.payment);
    })
    .sort(soonestFirst);
  return { totalCents: invites.reduce((sum, each) => sum + each.dueCents, 0), invites };
}

/** What was received, less refunds, by the month of the game. Latest first. */
export function keeperEarnings({ db, userId, now }: Sight) {
  const paid = db.where("invites", { keeperId: userId }).filter(({ paidCents }) => paidCents > 0);
  const months: { month: string; cents: number; invites: InviteDetail[] }[] = [];
  for (const detail of details(paid, now).sort(latestFirst)) {
    const month = detail.invite.date.slice(0, 7);
    let entry = months.find((each) => each.month === month);
    if (!entry) months.push((entry = { month, cents: 0, invites: [] }));
    entry.cents += detail.invite.paidCents;
    entry.invites.push(detail);
  }
  return months;
}
