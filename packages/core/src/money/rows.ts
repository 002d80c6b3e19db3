import { derivedId } from "../engine/ids";
import { isMember, toAdmins, toMembers } from "../engine/table";
import type { Table, Viewer } from "../engine/table";
import type { Billing } from "../people/rows";

export type ChargeState = "open" | "claimed" | "paid" | "waived" | "void";

export interface Charge {
  id: string;
  groupId: string;
  membershipId: string;
  /** Who is asked for it: the person, or a guest's host. */
  payerId: string;
  /** Who brought the guest. They keep sight of it after the guest is linked to an account. */
  hostId: string | null;
  /**
   * A refund is credit that was handed back. It is a charge so that the credit pays it, and so that
   * the person owes it if that credit turns out not to be there.
   */
  kind: "monthly" | "daily" | "extra" | "fine" | "refund";
  /** What an extra charge is for. Empty for the other kinds. */
  description: string;
  /** "YYYY-MM", in the group's zone. */
  period: string;
  /** The game's date, the 1st, or the day that an admin gave it. */
  date: string;
  /** Of a daily charge only. */
  sessionId: string | null;
  amountCents: number;
  /** The sum of its shares. */
  paidCents: number;
  state: ChargeState;
  /** Open or claimed, so that debts are found without reading history. */
  owed: boolean;
  /** Voided by its game's cancellation, so undoing that restores it. */
  calledOff: boolean;
  /** The card whose "I paid" no admin has answered. It outlives a voiding. */
  claimId: string | null;
  /** The payments made for it and not undone, which tell what an admin knew when marking another. */
  paymentIds: string[];
  /** The admin who made it by hand. */
  createdBy: string | null;
  /** When the server made it, or took the check-in that brought it back. */
  chargedAt: number;
  lateAt: number | null;
  paidAt: number | null;
}

export const METHODS = ["cash", "pix"] as const;
export type Method = (typeof METHODS)[number];

/** Money that came in or, when negative, the undoing of that. Never changed or removed. */
export interface Payment {
  id: string;
  groupId: string;
  membershipId: string;
  /** What it was made for, if anything. Its shares say what it pays for now. */
  chargeId: string | null;
  cents: number;
  method: Method;
  /** The month that it counts in. A reversal counts in its payment's. */
  period: string;
  /** The admin's membership. */
  recordedBy: string;
  /** When the admin took it, which may be long before the server heard. */
  createdAt: number;
  /** When the server heard. No phone's clock can move it. */
  arrivedAt: number;
}

/**
 * An admin's mark of a payment that another had recorded first. It has the id that their phone gave
 * the payment, and takes that payment's place if its author undoes it.
 */
export interface SecondMark {
  id: string;
  groupId: string;
  paymentId: string;
  recordedBy: string;
  createdAt: number;
  arrivedAt: number;
  /** Two admins may each have been handed this cash, and none has said yet. */
  inDoubt: boolean;
}

/** A change between monthly and daily, so that a game is charged by how someone paid then. */
export interface BillingChange {
  id: string;
  groupId: string;
  membershipId: string;
  was: Billing;
  wasDays: string[] | null;
  at: number;
  /** Orders one person's changes. */
  turn: number;
}

/** Where a payment's cents are now: on one charge, or spare, as the person's credit. */
export interface Share {
  id: string;
  groupId: string;
  membershipId: string;
  /** Who brought the guest whose money it is. They paid it, so they see it. */
  hostId: string | null;
  paymentId: string;
  chargeId: string | null;
  spare: boolean;
  cents: number;
}

export interface CardLine {
  chargeId: string;
  cents: number;
}

/** A request to pay some charges. It holds no key: its code is built from the group's own. */
export interface PixCard {
  id: string;
  groupId: string;
  payerId: string;
  chargeIds: string[];
  state: "open" | "claimed" | "rejected" | "confirmed";
  /** What the payer last said that they paid. */
  claim: CardLine[];
  keyVersion: number;
  createdAt: number;
}

export interface Expense {
  id: string;
  groupId: string;
  /** A keeper's is described by its game's day and time, so that it holds nobody's name. */
  kind: "typed" | "keeper";
  description: string;
  amountCents: number;
  date: string;
  period: string;
  createdBy: string | null;
  deleted: boolean;
}

/** Money that came in from no charge, such as a raffle's or a sponsor's. */
export type Income = Omit<Expense, "kind">;

/** An expense that is added again every month. */
export interface FixedExpense {
  id: string;
  groupId: string;
  description: string;
  amountCents: number;
  /** The first one's date. A shorter month takes its last day. */
  firstDate: string;
  nextDate: string;
  nextAt: number;
  createdBy: string;
}

export interface Figures {
  expected: number;
  received: number;
  spent: number;
}

export type ExpenseLine = Pick<Expense, "id" | "kind" | "description" | "amountCents" | "date">;

/** All that members see of a month. It exists only while the owner keeps the books open. */
export interface Statement extends Figures {
  id: string;
  groupId: string;
  period: string;
  expenses: ExpenseLine[];
}

/** One for each group, with the group's id. */
export interface Books {
  id: string;
  /** The month whose monthly charges are made next, and when. */
  nextPeriod: string;
  chargeAt: number;
  /** Counts the changes of Pix key, so that older cards can say so. */
  keyVersion: number;
  /** What the kitty held before these books began. */
  openingCents: number;
  /** Offered on a no-show or a late drop-out. */
  fineCents: number | null;
  /** Whether members see the totals and expenses. */
  open: boolean;
}

declare module "../engine/table" {
  interface Rows {
    charges: Charge;
    payments: Payment;
    secondMarks: SecondMark;
    billingChanges: BillingChange;
    shares: Share;
    pixCards: PixCard;
    expenses: Expense;
    fixedExpenses: FixedExpense;
    incomes: Income;
    statements: Statement;
    books: Books;
  }
}

/** One tap can take money for several charges, and makes a payment for each. */
export const paymentIdOf = (markId: string, line: number) => derivedId("marked", markId, line);

export const reversalIdOf = (paymentId: string) => derivedId("reversal", paymentId);

/** For `show`: the admins, and the members that these columns name. */
const toAdminsAnd =
  <Row>(...columns: (keyof Row)[]) =>
  (row: Row, { access, membershipId }: Viewer) =>
    access === "admin" || (membershipId && columns.some((name) => row[name] === membershipId))
      ? row
      : null;

export const charges: Table<Charge> = {
  scopes: ["groupId"],
  lookups: [
    ["sessionId"],
    ["sessionId", "membershipId"],
    ["membershipId"],
    ["membershipId", "owed"],
    ["membershipId", "period"],
    ["payerId", "owed"],
    ["groupId"],
    ["groupId", "period"],
  ],
  current: { owed: true },
  show: toAdminsAnd("membershipId", "hostId"),
};

export const payments: Table<Payment> = {
  scopes: ["groupId"],
  lookups: [["groupId"]],
  show: toAdmins,
};

export const secondMarks: Table<SecondMark> = {
  scopes: ["groupId"],
  lookups: [["paymentId"]],
  current: { inDoubt: true },
  show: toAdmins,
};

export const billingChanges: Table<BillingChange> = {
  scopes: ["groupId"],
  lookups: [["membershipId"]],
  current: {},
  show: toAdminsAnd("membershipId"),
};

export const shares: Table<Share> = {
  scopes: ["groupId"],
  lookups: [["paymentId"], ["chargeId"], ["membershipId"], ["membershipId", "spare"]],
  current: { spare: true },
  show: toAdminsAnd("membershipId", "hostId"),
};

export const pixCards: Table<PixCard> = {
  scopes: ["groupId"],
  lookups: [["payerId"], ["payerId", "state"]],
  current: { state: "claimed" },
  show: toAdminsAnd("payerId"),
};

export const expenses: Table<Expense> = {
  scopes: ["groupId"],
  lookups: [["groupId"]],
  show: toAdmins,
};

export const fixedExpenses: Table<FixedExpense> = {
  scopes: ["groupId"],
  current: {},
  show: toAdmins,
};

export const incomes: Table<Income> = {
  scopes: ["groupId"],
  lookups: [["groupId"]],
  show: toAdmins,
};

export const statements: Table<Statement> = {
  scopes: ["groupId"],
  lookups: [["groupId"]],
  current: {},
  show: toMembers,
};

export const books: Table<Books> = {
  scopes: ["id"],
  current: {},
  show(row, viewer) {
    if (!isMember(viewer)) return { ...row, openingCents: 0, fineCents: null, open: false };
    return row.open || viewer.access === "admin" ? row : { ...row, openingCents: 0 };
  },
};
