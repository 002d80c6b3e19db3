import type {
  BillingChange,
  Charge,
  ChargePayment,
  Expense,
  ExpenseLine,
  PixCard,
} from "@pelada/core";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import {
  byDueAt,
  byVersion,
  byWayOfParent,
  dueAt,
  instant,
  oneOf,
  partOf,
  version,
} from "../columns";
import { groups, memberships } from "./people";

export const books = pgTable(
  "books",
  {
    id: partOf(() => groups.id).primaryKey(),
    nextPeriod: text().notNull(),
    chargeAt: instant().notNull(),
    keyVersion: integer().notNull(),
    openingCents: integer().notNull().default(0),
    fineCents: integer(),
    open: boolean().notNull().default(false),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [byDueAt(table.dueAt)],
);

export const charges = pgTable(
  "charges",
  {
    id: uuid().primaryKey(),
    groupId: byWayOfParent(),
    membershipId: partOf(() => memberships.id).notNull(),
    payerId: uuid().notNull(),
    hostId: uuid(),
    kind: text().$type<Charge["kind"]>().notNull(),
    description: text().notNull().default(""),
    period: text().notNull(),
    date: date().notNull(),
    sessionId: uuid(),
    amountCents: integer().notNull(),
    paidCents: integer().notNull(),
    state: text().$type<Charge["state"]>().notNull(),
    owed: boolean().notNull(),
    calledOff: boolean().notNull(),
    claimId: uuid(),
    paymentIds: jsonb().$type<Charge["paymentIds"]>().notNull().default([]),
    createdBy: uuid(),
    chargedAt: instant().notNull(),
    lateAt: instant(),
    paidAt: instant(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    uniqueIndex().on(table.sessionId, table.membershipId),
    index().on(table.membershipId, table.owed),
    index().on(table.membershipId, table.period),
    index().on(table.payerId, table.owed),
    index().on(table.groupId, table.period),
    index().on(table.groupId, table.owed),
    oneOf("charges_state", table.state, ["open", "claimed", "paid", "waived", "void"]),
    check("charges_amount", sql`${table.amountCents} > 0`),
    check("charges_paid", sql`${table.paidCents} between 0 and ${table.amountCents}`),
  ],
);

export const payments = pgTable(
  "payments",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    membershipId: uuid().notNull(),
    chargeId: partOf(() => charges.id),
    cents: integer().notNull(),
    method: text().$type<ChargePayment["method"]>().notNull(),
    period: text().notNull(),
    recordedBy: uuid().notNull(),
    createdAt: instant().notNull(),
    arrivedAt: instant().notNull(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    index().on(table.chargeId),
    check("payments_cents", sql`${table.cents} <> 0`),
  ],
);

export const secondMarks = pgTable(
  "second_marks",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    paymentId: partOf(() => payments.id).notNull(),
    recordedBy: uuid().notNull(),
    createdAt: instant().notNull(),
    arrivedAt: instant().notNull(),
    inDoubt: boolean().notNull().default(false),
    version: version().notNull(),
  },
  (table) => [byVersion(table.groupId, table.version), index().on(table.paymentId)],
);

export const billingChanges = pgTable(
  "billing_changes",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    membershipId: partOf(() => memberships.id).notNull(),
    was: text().$type<BillingChange["was"]>().notNull(),
    wasDays: json().$type<BillingChange["wasDays"]>(),
    at: instant().notNull(),
    turn: integer().notNull(),
    version: version().notNull(),
  },
  (table) => [byVersion(table.groupId, table.version), index().on(table.membershipId)],
);

export const shares = pgTable(
  "shares",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    membershipId: uuid().notNull(),
    hostId: uuid(),
    paymentId: partOf(() => payments.id).notNull(),
    chargeId: partOf(() => charges.id),
    spare: boolean().notNull(),
    cents: integer().notNull(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    index().on(table.paymentId),
    index().on(table.chargeId),
    index().on(table.membershipId, table.spare),
    index().on(table.groupId, table.spare),
    check("shares_cents", sql`${table.cents} > 0`),
    check("shares_spare", sql`${table.spare} = (${table.chargeId} is null)`),
  ],
);

export const pixCards = pgTable(
  "pix_cards",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    payerId: uuid().notNull(),
    chargeIds: jsonb().$type<PixCard["chargeIds"]>().notNull(),
    state: text().$type<PixCard["state"]>().notNull(),
    claim: jsonb().$type<PixCard["claim"]>().notNull(),
    keyVersion: integer().notNull(),
    createdAt: instant().notNull(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    index().on(table.groupId, table.state),
    index().on(table.payerId, table.state),
  ],
);

export const expenses = pgTable(
  "expenses",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    kind: text().$type<Expense["kind"]>().notNull(),
    description: text().notNull(),
    amountCents: integer().notNull(),
    date: date().notNull(),
    period: text().notNull(),
    createdBy: uuid(),
    deleted: boolean().notNull(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    check("expenses_amount", sql`${table.amountCents} > 0`),
  ],
);

export const fixedExpenses = pgTable(
  "fixed_expenses",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    description: text().notNull(),
    amountCents: integer().notNull(),
    firstDate: date().notNull(),
    nextDate: date().notNull(),
    nextAt: instant().notNull(),
    createdBy: uuid().notNull(),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [byVersion(table.groupId, table.version), byDueAt(table.dueAt)],
);

export const incomes = pgTable(
  "incomes",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    description: text().notNull(),
    amountCents: integer().notNull(),
    date: date().notNull(),
    period: text().notNull(),
    createdBy: uuid(),
    deleted: boolean().notNull(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    check("incomes_amount", sql`${table.amountCents} > 0`),
  ],
);

/** A month's sums can pass what one amount's column holds. */
const total = () => bigint({ mode: "number" }).notNull();

export const statements = pgTable(
  "statements",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    period: text().notNull(),
    expected: total(),
    received: total(),
    spent: total(),
    expenses: jsonb().$type<ExpenseLine[]>().notNull(),
    version: version().notNull(),
  },
  (table) => [byVersion(table.groupId, table.version)],
);
