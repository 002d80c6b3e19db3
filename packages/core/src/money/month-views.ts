import { hostOf } from "../attendance/list-views";
import { fromMonth } from "../engine/query";
import type { Reader, Sight } from "../engine/query";
import { personIn } from "../people/access";
import type { Membership } from "../people/rows";
import { byName } from "../people/views";
import { balanceOf, entriesOf, expectedFrom, figuresOf, newestFirst, paidBackBy } from "./figures";
import { centsOf, dueOn, statusOf, sumOf, worstOf } from "./ledger";
import type { ChargeStatus } from "./ledger";
import type { Charge, ExpenseLine, Figures, Payment } from "./rows";

const END_OF_TIME = "9999-13";

const openingOf = (db: Reader, groupId: string) => db.get("books", groupId)?.openingCents ?? 0;

/** What the kitty held as a month began, or holds now. A closed box counts by its label. */
function cashOf(sight: Sight, groupId: string, before = END_OF_TIME): number {
  const { db, boxes } = fromMonth(sight, END_OF_TIME);
  const counted = <Row extends { period: string }>(rows: readonly Row[]) =>
    rows.filter(({ period }) => period < before);
  const figures = figuresOf({
    charges: counted(db.where("charges", { groupId, kind: "refund" })),
    payments: counted(db.where("payments", { groupId })),
    incomes: counted(db.where("incomes", { groupId })),
    expenses: counted(db.where("expenses", { groupId })),
  });
  const boxed = boxes.filter(({ scope, folder }) => scope === groupId && folder < before);
  return openingOf(db, groupId) + balanceOf(figures) + sumOf(boxed, ({ worth }) => worth);
}

/** What the kitty holds, and what is still owed to it. */
export function kittyView(sight: Sight, groupId: string) {
  return {
    cents: cashOf(sight, groupId),
    owedCents: sumOf(sight.db.where("charges", { groupId, owed: true }), dueOn),
  };
}

const listed = <Row extends { date: string; deleted: boolean }>(rows: readonly Row[]) =>
  rows.filter(({ deleted }) => !deleted).sort(newestFirst);

export function monthSummaryView({ db }: Sight, groupId: string, period: string) {
  const entries = entriesOf(db, { groupId, period });
  const figures = figuresOf(entries);
  return {
    ...figures,
    balance: balanceOf(figures),
    expenses: listed(entries.expenses),
    incomes: listed(entries.incomes),
  };
}

export interface Standing {
  person: Membership;
  host: Membership | null;
  /** Of the month's charges; "void" for someone who has none. */
  status: ChargeStatus;
  /** Their part of the month's expected. */
  chargedCents: number;
  /** Their part of the month's received, whichever month it was for. */
  paidCents: number;
}

/** Each person's part in a month's figures. With its other income, they add up to them. */
export function standingsView({ db, now }: Sight, groupId: string, period: string): Standing[] {
  const parts = new Map<Membership, { charges: Charge[]; payments: Payment[] }>();
  const partOf = (membershipId: string) => {
    const person = personIn(db, groupId, membershipId);
    const part = parts.get(person) ?? { charges: [], payments: [] };
    parts.set(person, part);
    return part;
  };
  const { charges, payments } = entriesOf(db, { groupId, period });
  for (const charge of charges) partOf(charge.membershipId).charges.push(charge);
  for (const payment of payments) partOf(payment.membershipId).payments.push(payment);
  return [...parts]
    .map(([person, part]) => {
      const asked = part.charges.filter(({ kind, owed }) => kind !== "refund" || owed);
      return {
        person,
        host: hostOf(db, person),
        status: worstOf(asked.map((charge) => statusOf(charge, now))),
        chargedCents: sumOf(part.charges, expectedFrom),
        paidCents: centsOf(part.payments) - sumOf(part.charges, paidBackBy),
      };
    })
    .filter(({ status, paidCents }) => status !== "void" || paidCents !== 0)
    .sort((a, b) => byName(a.person, b.person));
}

export interface MonthStatement extends Figures {
  balance: number;
  /** What the kitty held as the month began, and as it ended. */
  before: number;
  after: number;
  expenses: ExpenseLine[];
}

/** A month as it is told to the group. It names nobody. */
export function statementView(sight: Sight, groupId: string, period: string): MonthStatement {
  const month = monthSummaryView(sight, groupId, period);
  const before = cashOf(sight, groupId, period);
  return { ...month, before, after: before + month.balance };
}

/** What a member is shown of the books, if the owner has opened them. */
export function openBooksView({ db }: Sight, groupId: string, period: string) {
  if (!db.get("books", groupId)?.open) return null;
  const months = db.where("statements", { groupId });
  const blank = { expected: 0, received: 0, spent: 0, expenses: [] };
  const month = months.find((each) => each.period === period) ?? blank;
  return {
    kittyCents: openingOf(db, groupId) + sumOf(months, balanceOf),
    month: { ...month, balance: balanceOf(month), expenses: [...month.expenses].sort(newestFirst) },
  };
}

export const booksView = ({ db }: Sight, groupId: string) => db.get("books", groupId) ?? null;

export function fixedExpensesView({ db }: Sight, groupId: string) {
  return [...db.where("fixedExpenses", { groupId })].sort((a, b) => a.nextAt - b.nextAt);
}
