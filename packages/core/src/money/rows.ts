import { derivedId } from "../engine/ids";
import type { Table, Viewer } from "../engine/table";

export type ChargeState = "open" | "claimed" | "paid" | "waived" | "void";

export interface Charge {
  id: string;
  groupId: string;
  membershipId: string;
  /** Who is asked for it: the person, or a guest's host. */
  payerId: string;
  /** Who brought the guest. They keep sight of it after the guest is linked to an account. */
  hostId: string | null;
  kind: "monthly" | "daily";
  /** "YYYY-MM", in the group's zone. */
  period: string;
  /** The game's date, or the 1st. */
  date: string;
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
  /** How many payments were made for it. Two admins who saw the same number mean one payment. */
  round: number;
  /** When the server made it, or took the check-in that brought it back. */
  chargedAt: number;
  lateAt: number | null;
  paidAt: number | null;
}

/** Money that came in or, when negative, the undoing of that. Never changed or removed. */
export interface Payment {
  id: string;
  groupId: string;
  membershipId: string;
  /** What it was made for. Its shares say what it pays for now. */
  chargeId: string;
  cents: number;
  method: "cash" | "pix";
  /** The month that it counts in. A reversal counts in its payment's. */
  period: string;
  /** The admin's membership. */
  recordedBy: string;
  createdAt: number;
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
  /** A keeper's has no description, so that it holds nobody's name. */
  kind: "typed" | "keeper";
  description: string;
  amountCents: number;
  date: string;
  period: string;
  createdBy: string | null;
  deleted: boolean;
}

/** One for each group, with the group's id. */
export interface Books {
  id: string;
  /** The month whose monthly charges are made next, and when. */
  nextPeriod: string;
  chargeAt: number;
  /** Counts the changes of Pix key, so that older cards can say so. */
  keyVersion: number;
}

declare module "../engine/table" {
  interface Rows {
    charges: Charge;
    payments: Payment;
    shares: Share;
    pixCards: PixCard;
    expenses: Expense;
    books: Books;
  }
}

export const paymentIdOf = (chargeId: string, round: number) =>
  derivedId("payment", chargeId, round);

export const reversalIdOf = (paymentId: string) => derivedId("reversal", paymentId);

function toAdminsAnd<Row>(row: Row, viewer: Viewer, ...people: (string | null)[]): Row | null {
  const theirs = viewer.membershipId !== null && people.includes(viewer.membershipId);
  return viewer.access === "admin" || theirs ? row : null;
}

export const charges: Table<Charge> = {
  scopes: ["groupId"],
  lookups: [
    ["sessionId"],
    ["sessionId", "membershipId"],
    ["membershipId"],
    ["membershipId", "owed"],
    ["groupId", "period"],
  ],
  current: { owed: true },
  show: (charge, viewer) => toAdminsAnd(charge, viewer, charge.membershipId, charge.hostId),
};

export const payments: Table<Payment> = { scopes: ["groupId"], show: toAdminsAnd };

export const shares: Table<Share> = {
  scopes: ["groupId"],
  lookups: [["paymentId"], ["chargeId"], ["membershipId"], ["membershipId", "spare"]],
  current: { spare: true },
  show: (share, viewer) => toAdminsAnd(share, viewer, share.membershipId, share.hostId),
};

export const pixCards: Table<PixCard> = {
  scopes: ["groupId"],
  current: { state: "claimed" },
  show: (card, viewer) => toAdminsAnd(card, viewer, card.payerId),
};

export const expenses: Table<Expense> = { scopes: ["groupId"], show: toAdminsAnd };

export const books: Table<Books> = { scopes: ["id"], current: {}, show: (row) => row };
