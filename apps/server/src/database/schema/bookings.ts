import type { WeeklyBooking } from "@pelada/core";
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { byDueAt, byVersion, dueAt, instant, partOf, version } from "../columns";
import { users } from "./people";

/** Like an invite, it outlives its group: a month may still be unpaid. */
export const weeklyBookings = pgTable(
  "weekly_bookings",
  {
    id: uuid().primaryKey(),
    groupId: uuid().notNull(),
    keeperId: partOf(() => users.id).notNull(),
    seriesId: uuid().notNull(),
    slot: integer().$type<WeeklyBooking["slot"]>().notNull(),
    fromOrdinal: integer().notNull(),
    agreed: jsonb().$type<WeeklyBooking["agreed"]>().notNull(),
    priceCents: integer().notNull(),
    proposal: jsonb().$type<WeeklyBooking["proposal"]>(),
    lateCancelPercent: integer().notNull(),
    payBefore: boolean().notNull(),
    monthly: boolean().notNull(),
    active: boolean().notNull(),
    version: version().notNull(),
    secondVersion: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    byVersion(table.keeperId, table.secondVersion),
    index().on(table.groupId, table.active),
    index().on(table.keeperId, table.active),
  ],
);

export const outsideBookings = pgTable(
  "outside_bookings",
  {
    id: uuid().primaryKey(),
    keeperId: partOf(() => users.id).notNull(),
    client: text().notNull(),
    venueName: text().notNull(),
    date: date().notNull(),
    startTime: text().notNull(),
    durationMin: integer().notNull(),
    priceCents: integer().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    weeks: integer(),
    skipped: jsonb().$type<number[]>().notNull(),
    paid: jsonb().$type<number[]>().notNull(),
    closed: boolean().notNull(),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [
    byVersion(table.keeperId, table.version),
    byDueAt(table.dueAt),
    index().on(table.keeperId, table.closed),
  ],
);
