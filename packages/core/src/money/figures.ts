import type { Reader } from "../engine/query";
import { centsOf, stands, sumOf } from "./ledger";
import type { Charge, Expense, Figures, Income, Payment } from "./rows";

/** All that the books add up. */
export interface Entries {
  charges: readonly Charge[];
  payments: readonly Payment[];
  incomes: readonly Income[];
  expenses: readonly Expense[];
}

export function entriesOf(db: Reader, match: { groupId: string; period?: string }): Entries {
  return {
    charges: db.where("charges", match),
    payments: db.where("payments", match),
    incomes: db.where("incomes", match),
    expenses: db.where("expenses", match),
  };
}

export function expectedFrom(charge: Charge): number {
  if (charge.kind === "refund") return 0;
  return stands(charge) ? charge.amountCents : charge.paidCents;
}

export const paidBackBy = (charge: Charge) =>
  stands(charge) && charge.kind === "refund" ? charge.amountCents : 0;

const amountOf = ({ deleted, amountCents }: Income) => (deleted ? 0 : amountCents);

/** The one place that says what counts as expected, received and spent. */
export function figuresOf(entries: Partial<Entries>): Figures {
  const { charges = [], payments = [], incomes = [], expenses = [] } = entries;
  return {
    expected: sumOf(charges, expectedFrom),
    received: centsOf(payments) + sumOf(incomes, amountOf) - sumOf(charges, paidBackBy),
    spent: sumOf(expenses, amountOf),
  };
}

export const balanceOf = ({ received, spent }: Figures) => received - spent;

export const newestFirst = (a: { date: string }, b: { date: string }) =>
  a.date === b.date ? 0 : a.date < b.date ? 1 : -1;
