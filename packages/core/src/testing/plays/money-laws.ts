import type { Reader } from "../../engine/query";
import { DEBT_IS_OLD_AFTER } from "../../money/daily";
import { centsOf, stands, sumOf } from "../../money/ledger";
import { occasionOf } from "../../money/merge";
import { kittyView, monthSummaryView, openBooksView, standingsView } from "../../money/month-views";
import { isReversed } from "../../money/receipts";
import { reversalIdOf } from "../../money/rows";
import type { Books, Charge } from "../../money/rows";
import { must } from "../play";

function checkCharge(db: Reader, charge: Charge): void {
  const { id, state, sessionId, membershipId, paidCents, amountCents } = charge;
  const shares = db.where("shares", { chargeId: id });
  must(centsOf(shares) === paidCents, "a charge is paid by its shares");
  must(
    shares.every((share) => share.membershipId === membershipId),
    "nobody's money pays another's charge",
  );
  must(paidCents <= (state === "void" ? 0 : amountCents), "no charge holds more than it needs");
  must((state === "paid") === (paidCents === amountCents), "paid means paid in full");
  if (charge.claimId) {
    must(db.get("pixCards", charge.claimId)?.state === "claimed", "an admin can answer each claim");
  }
  const alike = db
    .where("charges", { membershipId })
    .filter((c) => occasionOf(c) === occasionOf(charge));
  must(alike.length === 1, "one charge an occasion");
  const standing = db
    .where("payments", { chargeId: id })
    .filter((p) => p.cents > 0 && !isReversed(db, p.id));
  must(
    standing.map((payment) => payment.id).join() === [...charge.paymentIds].sort().join(),
    "a charge knows its payments",
  );
  const hired = db.get("memberships", membershipId)?.kind === "keeper";
  must(!hired || charge.kind === "refund", "a hired keeper is never charged");
  if (!sessionId || !stands(charge)) return;
  const game = db.get("sessions", sessionId);
  must(game?.cancelledAt === null, "a cancelled game charges nothing");
  const [attendance] = db.where("attendances", { sessionId, membershipId });
  const undoneLate =
    (attendance?.checkInAt ?? 0) >= (game?.endsAt ?? 0) + DEBT_IS_OLD_AFTER ||
    db
      .where("notices", { kind: "old_debt_kept" })
      .some(({ details }) => details.sessionId === sessionId);
  must(attendance?.checkedIn === true || undoneLate, "only a check-in or an old debt is charged");
}

function checkTotals(db: Reader, { id: groupId, openingCents, open }: Books): void {
  const sight = { db, userId: "", now: 0 };
  const tables = ["charges", "payments", "incomes", "expenses", "statements"] as const;
  const periods = tables.flatMap((table) => db.where(table, { groupId }).map((row) => row.period));
  let kitty = openingCents;
  for (const period of new Set(periods)) {
    const month = monthSummaryView(sight, groupId, period);
    const rows = standingsView(sight, groupId, period);
    const other = sumOf(month.incomes, (income) => income.amountCents);
    must(sumOf(rows, (row) => row.chargedCents) === month.expected, "the rows add up to expected");
    must(
      sumOf(rows, (row) => row.paidCents) + other === month.received,
      "the rows add up to received",
    );
    kitty += month.balance;
    const shown = openBooksView(sight, groupId, period)?.month ?? month;
    const figures = (of: typeof shown) =>
      [of.expected, of.received, of.spent, ...of.expenses.map(({ id }) => id).sort()].join();
    must(figures(shown) === figures(month), "members see the admins' figures");
  }
  must(kittyView(sight, groupId).cents === kitty, "the kitty is the opening plus every month");
  must(open || db.where("statements", { groupId }).length === 0, "closed books show nothing");
}

export function checkBooks(db: Reader): void {
  for (const books of db.where("books", {})) checkTotals(db, books);
  for (const { paymentId } of db.where("secondMarks", {})) {
    must(
      !!db.get("payments", paymentId) && !isReversed(db, paymentId),
      "a second mark's money counts",
    );
  }
  for (const charge of db.where("charges", {})) checkCharge(db, charge);
  for (const payment of db.where("payments", {}).filter(({ cents }) => cents > 0)) {
    const net = payment.cents + (db.get("payments", reversalIdOf(payment.id))?.cents ?? 0);
    must(
      centsOf(db.where("shares", { paymentId: payment.id })) === net,
      "each cent is in one place",
    );
  }
  const paid = sumOf(db.where("charges", {}), (charge) => charge.paidCents);
  const credit = centsOf(db.where("shares", { spare: true }));
  must(centsOf(db.where("payments", {})) === paid + credit, "received is paid plus credit");
}
