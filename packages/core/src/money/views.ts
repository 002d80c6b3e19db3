import type { Reader, Sight } from "../engine/query";
import type { Match } from "../engine/table";
import { isPro } from "../people/plan";
import type { Membership } from "../people/rows";
import { byName, groupView } from "../people/views";
import { localDate } from "../schedule/local-time";
import { asSeen } from "./card-views";
import { MAX_CHARGES, unanswered } from "./cards";
import { dueOn, oldestFirst, periodAt, stands, sumOf } from "./ledger";
import { unchargedAmong } from "./monthly";
import { canUndo } from "./payments";
import type { Charge, ChargeState, Share } from "./rows";

export type ChargeStatus = ChargeState | "late";

export function statusOf({ state, lateAt }: Charge, now: number): ChargeStatus {
  return state === "open" && lateAt !== null && now >= lateAt ? "late" : state;
}

/** A person's status is the first of these that one of their charges has. */
const WORST_FIRST: ChargeStatus[] = ["late", "open", "claimed", "paid", "waived", "void"];

const centsOf = (rows: readonly { cents: number }[]) => sumOf(rows, (row) => row.cents);
const creditOf = (db: Reader, membershipId: string) =>
  db.where("shares", { membershipId, spare: true });

export function groupTodayView({ db, now }: Sight, groupId: string): string {
  return localDate(now, db.get("groups", groupId)?.zone ?? "utc");
}

export function monthSummaryView({ db }: Sight, groupId: string, period: string) {
  const expenses = db
    .where("expenses", { groupId, period, deleted: false })
    .slice()
    .sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
  const received = centsOf(db.where("payments", { groupId, period }));
  const charges = db.where("charges", { groupId, period }).filter(stands);
  const spent = sumOf(expenses, (expense) => expense.amountCents);
  return {
    received,
    expected: sumOf(charges, (charge) => charge.amountCents),
    spent,
    balance: received - spent,
    expenses,
  };
}

/** The month's charges, and the debts that are older than it. */
function chargesOfMonth(db: Reader, whose: Match<Charge>, period: string): Charge[] {
  const older = db.where("charges", { ...whose, owed: true }).filter((c) => c.period < period);
  return [...older, ...db.where("charges", { ...whose, period })].sort(oldestFirst);
}

export interface Standing {
  person: Membership;
  status: ChargeStatus;
  dueCents: number;
  paidCents: number;
  creditCents: number;
}

/** Where each person stands in a month, those who owe first. */
export function standingsView({ db, now }: Sight, groupId: string, period: string): Standing[] {
  const byPerson = new Map<string, Charge[]>();
  for (const charge of chargesOfMonth(db, { groupId }, period)) {
    byPerson.set(charge.membershipId, [...(byPerson.get(charge.membershipId) ?? []), charge]);
  }
  const standings = [...byPerson].flatMap(([membershipId, charges]) => {
    const person = db.get("memberships", membershipId);
    const statuses = charges.map((charge) => statusOf(charge, now));
    const status = WORST_FIRST.find((each) => statuses.includes(each)) ?? "void";
    const creditCents = centsOf(creditOf(db, membershipId));
    if (!person || (status === "void" && creditCents === 0)) return [];
    const paidCents = sumOf(charges, (charge) => charge.paidCents);
    return { person, status, dueCents: sumOf(charges, dueOn), paidCents, creditCents };
  });
  return standings.sort(
    (a, b) =>
      WORST_FIRST.indexOf(a.status) - WORST_FIRST.indexOf(b.status) || byName(a.person, b.person),
  );
}

/** One person's charges as an admin manages them, with the payments that this admin may undo. */
export function accountView(sight: Sight, groupId: string, membershipId: string, period: string) {
  const { db, now } = sight;
  const place = groupView(sight, groupId);
  const person = db.get("memberships", membershipId);
  if (!place || !person) return null;
  const undoable = (shares: readonly Share[]) =>
    [...new Set(shares.map(({ paymentId }) => paymentId))].filter((id) => {
      const payment = db.get("payments", id);
      return payment && canUndo(place.me, payment, now);
    });
  const credit = creditOf(db, membershipId);
  return {
    ...place,
    person,
    host: (person.hostId && db.get("memberships", person.hostId)) || null,
    credit: { cents: centsOf(credit), paymentIds: undoable(credit) },
    charges: chargesOfMonth(db, { membershipId }, period).map((charge) => ({
      charge,
      status: statusOf(charge, now),
      paymentIds: undoable(db.where("shares", { chargeId: charge.id })),
    })),
  };
}

export function claimsView({ db }: Sight, groupId: string) {
  return db
    .where("pixCards", { groupId, state: "claimed" })
    .slice()
    .sort((a, b) => a.createdAt - b.createdAt)
    .map((card) => {
      const lines = unanswered(db, card);
      return {
        cardId: card.id,
        payer: db.get("memberships", card.payerId) ?? null,
        cents: centsOf(lines),
        charges: lines.flatMap(({ chargeId }) => db.get("charges", chargeId) ?? []),
      };
    });
}

/** The month's charges that are this person's to pay: their own and their guests'. */
export function ownChargesView({ db, now }: Sight, payerId: string, period: string) {
  return chargesOfMonth(db, { payerId }, period).map((charge) => ({
    charge,
    status: statusOf(charge, now),
    guest:
      charge.membershipId === payerId ? null : (db.get("memberships", charge.membershipId) ?? null),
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
    chargeIds: open.slice(0, MAX_CHARGES).map(({ id }) => id),
    openCents: sumOf(open, dueOn),
    claimedCents: sumOf(owed, dueOn) - sumOf(open, dueOn),
    creditCents: centsOf(creditOf(db, place.me.id)),
    late: open.some((charge) => statusOf(charge, now) === "late"),
  };
}

export type Dues = NonNullable<ReturnType<typeof duesView>>;

/** What the user owes to each group, also those that they left. An archived one takes no payment. */
export function ownDebtsView(sight: Sight): Dues[] {
  return sight.db
    .where("memberships", { userId: sight.userId })
    .flatMap(({ groupId }) => duesView(sight, groupId) ?? [])
    .filter(
      ({ group, openCents, claimedCents }) => !group.archived && openCents + claimedCents > 0,
    );
}

/** For one row of the check-in list. It reads only that person's rows, so only it redraws. */
export function doorMoneyView({ db }: Sight, sessionId: string, membershipId: string) {
  const [tonight] = db.where("charges", { sessionId, membershipId });
  const earlier = db.where("charges", { membershipId, owed: true }).filter((c) => c !== tonight);
  return {
    person: db.get("memberships", membershipId) ?? null,
    /** The month of the newest of these charges. */
    period: [tonight, ...earlier].reduce((last, c) => (c && c.period > last ? c.period : last), ""),
    toCollect: tonight?.owed ? asSeen(tonight) : null,
    paid: tonight?.state === "paid",
    earlierCents: sumOf(earlier, dueOn),
  };
}

/** The current month's fee, if this monthly member has not been charged for it. */
export function monthOfferView({ db, now }: Sight, groupId: string, membershipId: string) {
  const group = db.get("groups", groupId);
  const person = db.get("memberships", membershipId);
  if (!person?.active || !group?.monthlyFeeCents) return null;
  const period = periodAt(now, group.zone);
  const uncharged = unchargedAmong(db, groupId, period, [person]).length > 0;
  return uncharged ? { period, cents: group.monthlyFeeCents } : null;
}

/** The last day of the user's Pro, in Brasília time; null on the free plan. */
export function proUntilView({ db, userId, now }: Sight): string | null {
  const user = db.get("users", userId);
  return user?.proUntil && isPro(user, now) ? localDate(user.proUntil, "America/Sao_Paulo") : null;
}
