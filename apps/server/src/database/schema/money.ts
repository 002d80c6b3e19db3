import type { Charge, ChargePayment, Expense, PixCard } from "@pelada/core";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { byDueAt, byVersion, dueAt, instant, oneOf, partOf, version } from "../columns";
import { groups, memberships } from "./people";

export const books = pgTable(
  "books",
  {
    id: partOf(() => groups.id).primaryKey(),
    nextPeriod: text().notNull(),
    chargeAt: instant().notNull(),
    keyVersion: integer().notNull(),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [byDueAt(table.dueAt)],
);

export const charges = pgTable(
  "charges",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    membershipId: partOf(() => memberships.id).notNull(),
    payerId: uuid().notNull(),
    hostId: uuid(),
    kind: text().$type<Charge["kind"]>().notNull(),
    period: text().notNull(),
    date: date().notNull(),
    sessionId: uuid(),
    amountCents: integer().notNull(),
    paidCents: integer().notNull(),
    state: text().$type<Charge["state"]>().notNull(),
    owed: boolean().notNull(),
    calledOff: boolean().notNull(),
    claimId: uuid(),
    round: integer().notNull(),
    chargedAt: instant().notNull(),
    lateAt: instant(),
    paidAt: instant(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    uniqueIndex().on(table.sessionId, table.membershipId),
    index().on(table.membershipId, table.owed),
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
    chargeId: partOf(() => charges.id).notNull(),
    cents: integer().notNull(),
    method: text().$type<ChargePayment["method"]>().notNull(),
    period: text().notNull(),
    recordedBy: uuid().notNull(),
    createdAt: instant().notNull(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    index().on(table.chargeId),
    check("payments_cents", sql`${table.cents} <> 0`),
  ],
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
  (table) => [byVersion(table.groupId, table.version), index().on(table.groupId, table.state)],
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
