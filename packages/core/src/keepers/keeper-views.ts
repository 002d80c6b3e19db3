import type { Sight } from "../engine/query";
import { zoneOfState } from "../input";
import { localDate } from "../schedule/local-time";
import { isDuty } from "./actions";
import { blockedBy, detailOf, isRoutine, latestFirst, soonestFirst } from "./invite-views";
import type { InviteDetail } from "./invite-views";
import { holdsSlot } from "./lifecycle";
import { outsidePaid, outsideUnpaid } from "./outside-views";
import type { OutsideGame } from "./outside-views";
import type { KeeperProfile } from "./profile-rows";
import type { Invite } from "./rows";
import { changedAlike } from "./weeks";

const PAST_SHOWN = 30;
const OWN_RATINGS_SHOWN = 10;

const details = (invites: readonly Invite[], now: number) =>
  invites.map((invite) => detailOf(invite, "keeper", now));

const unsettled = ({ db, userId, now }: Sight) =>
  details(db.where("invites", { keeperId: userId, closed: false }), now);

/** A month is chased as a whole, from its weekly booking. */
export const canChase = ({ actions, invite }: InviteDetail) =>
  actions.includes("chaseKeeperPayment") && !invite.monthly;

const isWaiting = ({ next }: InviteDetail) => next === "acceptInvite" || next === "acceptChange";

export function ownKeeperProfile({ db, userId }: Sight): KeeperProfile | null {
  return db.get("keeperProfiles", userId) ?? null;
}

export function keeperToday(sight: Sight): string {
  return localDate(sight.now, zoneOfState(ownKeeperProfile(sight)?.state ?? "SP"));
}

/** Soonest first: the invites that wait for an answer, and those that need something else. */
export function keeperDuties(sight: Sight) {
  const duties = unsettled(sight)
    .filter((each) => isDuty(each.next) || canChase(each))
    // A change to every week is asked about once, at the first.
    .filter(
      ({ invite }) =>
        !invite.change ||
        changedAlike(sight.db, invite).every(({ startsAt }) => startsAt > invite.startsAt),
    )
    .sort(soonestFirst);
  return { waiting: duties.filter(isWaiting), toDo: duties.filter((each) => !isWaiting(each)) };
}

/** The latest of the invites that need nothing from the keeper. */
export function answeredInvites({ db, userId, now }: Sight): InviteDetail[] {
  const latest = db
    .where("invites", { keeperId: userId })
    .filter(({ id, weeklyId, startsAt }) => weeklyId === null || weeklyId === id || startsAt < now)
    .sort((a, b) => b.sentAt - a.sentAt)
    .slice(0, PAST_SHOWN);
  return details(latest, now).filter(
    (each) => !isDuty(each.next) && !canChase(each) && !isRoutine(each),
  );
}

export function groupsBlocked({ db, userId, now }: Sight): InviteDetail[] {
  return blockedBy("keeper", db.where("invites", { keeperId: userId }), now);
}

export function latestRated({ db, userId }: Sight): Invite[] {
  const rated = db.where("invites", { keeperId: userId }).filter(({ stars }) => stars !== null);
  return rated.sort((a, b) => b.startsAt - a.startsAt).slice(0, OWN_RATINGS_SHOWN);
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

const total = (cents: number[]) => cents.reduce((sum, each) => sum + each, 0);
const priceOf = ({ booking }: OutsideGame) => booking.priceCents;

/** What is owed for games that are over, any payment that waits for the keeper's word, and refunds. */
export function keeperToReceive(sight: Sight) {
  const open = unsettled(sight).sort(soonestFirst);
  const invites = open.filter(({ invite, dueCents }) => {
    const over = invite.booking !== "accepted" || sight.now >= invite.endsAt;
    return (over && dueCents > 0) || invite.payment === "claimed" || invite.payment === "disputed";
  });
  const outside = outsideUnpaid(sight);
  return {
    totalCents: total([...invites.map(({ dueCents }) => dueCents), ...outside.map(priceOf)]),
    invites,
    outside,
    refunds: open.filter(({ invite }) => invite.payment === "refundDue"),
  };
}

/** What the keeper was paid and keeps, by the month of the game. Latest first. */
export function keeperEarnings(sight: Sight) {
  const { db, userId, now } = sight;
  const paid = db.where("invites", { keeperId: userId }).filter(({ paidCents }) => paidCents > 0);
  const booked = details(paid, now)
    .map((detail) => ({ ...detail, amountCents: detail.invite.paidCents - detail.refundCents }))
    .filter(({ amountCents }) => amountCents > 0)
    .sort(latestFirst);
  const own = outsidePaid(sight).reverse();
  const dates = [...booked.map(({ invite }) => invite.date), ...own.map(({ date }) => date)];
  const months = [...new Set(dates.map((date) => date.slice(0, 7)))].sort().reverse();
  return months.map((month) => {
    const invites = booked.filter(({ invite }) => invite.date.startsWith(month));
    const outside = own.filter(({ date }) => date.startsWith(month));
    const cents = total([
      ...invites.map(({ amountCents }) => amountCents),
      ...outside.map(priceOf),
    ]);
    return { month, cents, invites, outside };
  });
}
