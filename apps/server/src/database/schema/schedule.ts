import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { byDueAt, byVersion, dueAt, instant, partOf, version } from "../columns";
import { groups } from "./people";

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    ordinal: integer(),
    date: date().notNull(),
    startTime: text().notNull(),
    zone: text().notNull(),
    durationMin: integer().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    opensAt: instant().notNull(),
    venueName: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    capacity: integer().notNull(),
    dailyFeeCents: integer(),
    revision: integer().notNull(),
    cancelledAt: instant(),
    finishedAt: instant(),
    drawn: boolean().notNull(),
    matchRunning: boolean().notNull(),
    hasResult: boolean().notNull(),
    closed: boolean().notNull(),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    byDueAt(table.dueAt),
    index().on(table.groupId, table.closed),
    uniqueIndex().on(table.groupId, table.ordinal),
  ],
);

export const series = pgTable(
  "series",
  {
    id: partOf(() => groups.id).primaryKey(),
    nextOrdinal: integer().notNull(),
    nextDate: date().notNull(),
    makeAt: instant(),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [byDueAt(table.dueAt)],
);
