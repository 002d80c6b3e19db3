import { hasNamesake, hostOf } from "../attendance/list-views";
import type { Sight } from "../engine/query";
import type { Membership } from "../people/rows";
import { byName, groupView } from "../people/views";
import { localDate } from "../schedule/local-time";
import { asSeen, guestOn } from "./card-views";
import { unanswered } from "./cards";
import {
  centsOf,
  chargesOfMonth,
  creditOf,
  dueOn,
  oldestFirst,
  periodAt,
  stands,
  statusOf,
  sumOf,
} from "./ledger";
import type { ChargeStatus } from "./ledger";
import { unchargedAmong } from "./monthly";
import { canUndo } from "./payments";
import type { Charge, Share } from "./rows";

/** A person's status is the first of these that one of their charges has. */
const WORST_FIRST: ChargeStatus[] = ["late", "open", "claimed", "paid", "waived", "void"];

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

export interface Standing {
  person: Membership;
  namesake: boolean;
  host: Membership | null;
  /** "void" for someone who has only credit. */
  status: ChargeStatus;
  dueCents: number;
  paidCents: number;
  creditCents: number;
}

/** Where each person stands in a month, those who owe first. */
export function standingsView({ db, now }: Sight, groupId: string, period: string): Standing[] {
  const inCredit = db.where("shares", { groupId, spare: true });
  const byPerson = new Map<string, Charge[]>(inCredit.map((share) => [share.membershipId, []]));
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
    const dueCents = sumOf(charges, dueOn);
    return {
      person,
      namesake: hasNamesake(db, person),
      host: hostOf(db, person),
      status,
      dueCents,
      paidCents,
      creditCents,
    };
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
  const { group, me } = place;
  const undoable = (shares: readonly Share[]) => {
    const payments = [...new Set(shares.map(({ paymentId }) => paymentId))]
      .flatMap((id) => db.get("payments", id) ?? [])
      .filter((payment) => canUndo(me, payment, now));
    const own = payments.every(({ recordedBy }) => recordedBy === me.id);
    return { groupId, paymentIds: payments.map(({ id }) => id), own };
  };
  // An older debt stays in sight once it is paid, so that the payment can be found and undone.
  const wasOwed = ({ owed, paidAt }: Charge) =>
    owed || (paidAt !== null && periodAt(paidAt, group.zone) >= period);
  const charges = db
    .where("charges", { membershipId })
    .filter((charge) => charge.period === period || (charge.period < period && wasOwed(charge)));
  const credit = creditOf(db, membershipId);
  return {
    ...place,
    person,
    host: hostOf(db, person),
    credit: { cents: centsOf(credit), undo: undoable(credit) },
    charges: charges.sort(oldestFirst).map((charge) => ({
      charge,
      status: statusOf(charge, now),
      undo: undoable(db.where("shares", { chargeId: charge.id })),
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
        lines: lines
          .flatMap(({ chargeId }) => db.get("charges", chargeId) ?? [])
          .map((charge) => ({ charge, guest: guestOn(db, charge) })),
      };
    });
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
