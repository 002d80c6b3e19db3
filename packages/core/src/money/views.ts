import { hostOf } from "../attendance/list-views";
import { fromMonth } from "../engine/query";
import type { Reader, Sight } from "../engine/query";
import { whoIs } from "../night/people";
import type { Membership } from "../people/rows";
import { byName, groupView } from "../people/views";
import { localDate } from "../schedule/local-time";
import { guestOn } from "./card-views";
import { unanswered } from "./cards";
import { described } from "./charging-views";
import { canCancel } from "./extras";
import {
  centsOf,
  creditOf,
  dueOn,
  oldestFirst,
  periodAt,
  stands,
  statusOf,
  sumOf,
  worstOf,
} from "./ledger";
import { canUndo } from "./payments";
import { isReversed } from "./receipts";
import type { Charge } from "./rows";
import { asSeen, MAX_CHARGES } from "./seen";
import type { SeenCharge } from "./seen";

export function groupTodayView({ db, now }: Sight, groupId: string): string {
  return localDate(now, db.get("groups", groupId)?.zone ?? "utc");
}

/** Oldest first, and no more than one tap can pay. */
const debtsOf = (db: Reader, membershipId: string) =>
  [...db.where("charges", { membershipId, owed: true })].sort(oldestFirst).slice(0, MAX_CHARGES);

/** Everyone who owes, from any month, by name. Whoever made one of these payments stays too. */
export function debtorsView({ db, now }: Sight, groupId: string, paymentIds: string[]) {
  const keptIds = paymentIds.flatMap((id) => {
    const payment = db.get("payments", db.get("secondMarks", id)?.paymentId ?? id);
    return payment && !isReversed(db, payment.id) ? payment.membershipId : [];
  });
  const owing = db.where("charges", { groupId, owed: true }).map((charge) => charge.membershipId);
  return [...new Set([...owing, ...keptIds])]
    .flatMap((id) => db.get("memberships", id) ?? [])
    .sort(byName)
    .map((person) => {
      const debts = debtsOf(db, person.id);
      return {
        ...described(db, person),
        status: worstOf(debts.map((charge) => statusOf(charge, now))),
        dueCents: sumOf(debts, dueOn),
        charges: debts.map(asSeen),
      };
    });
}

export type Debtor = ReturnType<typeof debtorsView>[number];

/** Everyone whom the kitty owes, by name. */
export function creditorsView({ db }: Sight, groupId: string) {
  const spare = db.where("shares", { groupId, spare: true });
  return [...new Set(spare.map(({ membershipId }) => membershipId))]
    .flatMap((id) => db.get("memberships", id) ?? [])
    .sort(byName)
    .map((person) => ({ ...described(db, person), cents: centsOf(creditOf(db, person.id)) }));
}

/** Those of these charges for which someone says that they sent a Pix, each with the amount sent. */
export function claimedView({ db }: Sight, charges: SeenCharge[]): SeenCharge[] {
  return charges.flatMap((seen) => {
    const card = db.get("pixCards", db.get("charges", seen.chargeId)?.claimId ?? "");
    const line = card?.claim.find(({ chargeId }) => chargeId === seen.chargeId);
    return line ? { ...seen, cents: line.cents } : [];
  });
}

/** The standing payments among these, each with the marks of it that this admin may take back. */
function paymentsOf({ db, now }: Sight, me: Membership, zone: string, ids: readonly string[]) {
  return [...new Set(ids)]
    .flatMap((id) => db.get("payments", id) ?? [])
    .filter(({ id, cents }) => cents > 0 && !isReversed(db, id))
    .sort((a, b) => b.createdAt - a.createdAt)
    .map((payment) => {
      const marks = [payment, ...db.where("secondMarks", { paymentId: payment.id })];
      return {
        payment,
        date: localDate(payment.createdAt, zone),
        admins: marks.flatMap(({ recordedBy }) => db.get("memberships", recordedBy) ?? []),
        undoIds: marks.filter((mark) => canUndo(me, mark, now)).map(({ id }) => id),
      };
    });
}

/** The charges that were made in one go with this one, itself included. */
function madeWith(db: Reader, charge: Charge): string[] {
  const { groupId, period, kind, description, chargedAt } = charge;
  if (kind !== "extra") return [charge.id];
  return db
    .where("charges", { groupId, period })
    .filter(
      (each) => stands(each) && each.description === description && each.chargedAt === chargedAt,
    )
    .map(({ id }) => id);
}

/** One person as an admin manages them: a month's charges and payments, and all that they owe. */
export function accountView(sight: Sight, groupId: string, membershipId: string, period: string) {
  const { db, now } = sight;
  const place = groupView(sight, groupId);
  const person = db.get("memberships", membershipId);
  if (!place || !person) return null;
  const { group, me } = place;
  // An older debt stays in sight once it is paid, so that the payment can be found and undone.
  const paidSince = ({ paidAt }: Charge) =>
    paidAt !== null && periodAt(paidAt, group.zone) >= period;
  const charges = fromMonth(sight, period)
    .db.where("charges", { membershipId })
    .filter((c) => c.owed || c.period === period || (c.period < period && paidSince(c)))
    .filter((charge) => charge.state !== "void" || charge.createdBy === null);
  const credit = creditOf(db, membershipId);
  const shares = [...credit, ...charges.flatMap(({ id }) => db.where("shares", { chargeId: id }))];
  const ofMonth = db.where("payments", { membershipId, period }).map(({ id }) => id);
  return {
    ...place,
    person,
    host: hostOf(db, person),
    creditCents: centsOf(credit),
    debts: debtsOf(db, membershipId).map(asSeen),
    charges: charges.sort(oldestFirst).map((charge) => ({
      charge,
      status: statusOf(charge, now),
      cancelIds: stands(charge) && canCancel(me, charge, now) ? madeWith(db, charge) : [],
    })),
    payments: paymentsOf(sight, me, group.zone, [...ofMonth, ...shares.map((s) => s.paymentId)]),
  };
}

export type PersonAccount = NonNullable<ReturnType<typeof accountView>>;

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

/** Cash that two admins marked, and that counts once until one of them says otherwise. */
export function doubtfulCashView({ db }: Sight, groupId: string) {
  const whose = (id: string) => whoIs(db, id) ?? null;
  return db.where("secondMarks", { groupId, inDoubt: true }).flatMap((mark) => {
    const payment = db.get("payments", mark.paymentId);
    if (!payment) return [];
    return {
      markId: mark.id,
      payer: whose(payment.membershipId),
      cents: payment.cents,
      first: whose(payment.recordedBy),
      second: whose(mark.recordedBy),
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
