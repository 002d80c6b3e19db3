import { CANCEL_CAUSES, PLACE_RULES } from "@pelada/core";
import type { Schedule, Series, Session } from "@pelada/core";
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { byDueAt, byVersion, dueAt, instant, oneOf, partOf, version } from "../columns";
import { groups } from "./people";

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    seriesId: uuid().notNull(),
    ordinal: integer(),
    weeklyDate: date(),
    movedToId: uuid(),
    date: date().notNull(),
    startTime: text().notNull(),
    zone: text().notNull(),
    durationMin: integer().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    opensAt: instant().notNull(),
    deadlineAt: instant(),
    placeRule: text({ enum: PLACE_RULES }).notNull().default("firstCome"),
    keeperPlaces: integer().notNull().default(0),
    opensOn: integer(),
    deadlineOn: integer(),
    firmDeadline: boolean().notNull().default(true),
    venueName: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    capacity: integer().notNull(),
    dailyFeeCents: integer(),
    revision: integer().notNull(),
    own: json().$type<Session["own"]>().notNull(),
    was: json().$type<Session["was"]>().notNull(),
    cancelledAt: instant(),
    cancelCause: text({ enum: CANCEL_CAUSES }),
    cancelReason: text(),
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
    // For the calendar feed.
    index().on(table.groupId, table.endsAt),
    uniqueIndex().on(table.seriesId, table.ordinal),
    oneOf("sessions_cancel_cause", table.cancelCause, CANCEL_CAUSES),
  ],
);

export const series = pgTable(
  "series",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    pattern: json().$type<Series["pattern"]>().notNull(),
    monthlyToo: boolean().notNull().default(true),
    nextOrdinal: integer().notNull(),
    nextDate: date().notNull(),
    makeAt: instant(),
    ended: boolean().notNull().default(false),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [byVersion(table.groupId, table.version), byDueAt(table.dueAt)],
);

export const schedules = pgTable(
  "schedules",
  {
    id: partOf(() => groups.id).primaryKey(),
    breaks: json().$type<Schedule["breaks"]>().notNull(),
    openedAt: instant().notNull(),
    sleepsAt: instant(),
    asleep: boolean().notNull(),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [byDueAt(table.dueAt)],
);
