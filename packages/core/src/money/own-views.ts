import type { Reader, Sight } from "../engine/query";
import { groupView } from "../people/views";
import { guestOn } from "./card-views";
import { centsOf, chargesOfMonth, creditOf, dueOn, oldestFirst, statusOf, sumOf } from "./ledger";
import { MAX_CHARGES } from "./seen";

/** What a host paid for guests and was not needed. It pays only that guest's next charge. */
function guestCredits(db: Reader, hostId: string) {
  const spare = db.where("shares", { hostId, spare: true });
  return [...new Set(spare.map(({ membershipId }) => membershipId))].flatMap((id) => {
    const guest = db.get("memberships", id);
    return guest ? { guest, cents: centsOf(creditOf(db, id)) } : [];
  });
}

/** The month's charges that are this person's to pay: their own and their guests'. */
export function ownChargesView({ db, now }: Sight, payerId: string, period: string) {
  return chargesOfMonth(db, { payerId }, period).map((charge) => ({
    charge,
    status: statusOf(charge, now),
    guest: guestOn(db, charge),
  }));
}

export function duesView(sight: Sight, groupId: string) {
  const { db, now } = sight;
  const place = groupView(sight, groupId);
  if (!place) return null;
  const owed = db.where("charges", { payerId: place.me.id, owed: true }).slice().sort(oldestFirst);
  const open = owed.filter(({ state }) => state === "open");
  return {
    ...place,
    openCharges: open.slice(0, MAX_CHARGES),
    openCents: sumOf(open, dueOn),
    claimedCents: sumOf(owed, dueOn) - sumOf(open, dueOn),
    creditCents: centsOf(creditOf(db, place.me.id)),
    guestCredits: guestCredits(db, place.me.id),
    late: open.some((charge) => statusOf(charge, now) === "late"),
  };
}

export type Dues = NonNullable<ReturnType<typeof duesView>>;

/** What the user owes to each group, also those that they left. */
export function ownDebtsView(sight: Sight): Dues[] {
  return sight.db
    .where("memberships", { userId: sight.userId })
    .flatMap(({ groupId }) => duesView(sight, groupId) ?? [])
    .filter(({ openCents, claimedCents }) => openCents + claimedCents > 0);
}
