import type { Sight } from "../engine/query";
import { zoneOfState } from "../input";
import { localDate } from "../schedule/local-time";
import { isDuty } from "./actions";
import { blockedBy, detailOf, latestFirst, soonestFirst } from "./invite-views";
import type { InviteDetail } from "./invite-views";
import { holdsSlot } from "./lifecycle";
import type { Invite, KeeperProfile } from "./rows";

const PAST_SHOWN = 30;
const OWN_RATINGS_SHOWN = 10;

const details = (invites: readonly Invite[], now: number) =>
  invites.map((invite) => detailOf(invite, "keeper", now));

const unsettled = ({ db, userId, now }: Sight) =>
  details(db.where("invites", { keeperId: userId, closed: false }), now);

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
    .filter(({ next }) => isDuty(next))
    .sort(soonestFirst);
  return { waiting: duties.filter(isWaiting), toDo: duties.filter((each) => !isWaiting(each)) };
}

/** The latest of the invites that need nothing from the keeper. */
export function answeredInvites({ db, userId, now }: Sight): InviteDetail[] {
  const latest = [...db.where("invites", { keeperId: userId })]
    .sort((a, b) => b.sentAt - a.sentAt)
    .slice(0, PAST_SHOWN);
  return details(latest, now).filter(({ next }) => !isDuty(next));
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
