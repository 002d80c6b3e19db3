import { LOG_ACTS } from "@pelada/core";
import type { Attendance } from "@pelada/core";
import {
  boolean,
  date,
  index,
  integer,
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
import { sessions } from "./schedule";

export const attendances = pgTable(
  "attendances",
  {
    id: uuid().primaryKey(),
    groupId: byWayOfParent(),
    sessionId: partOf(() => sessions.id).notNull(),
    membershipId: partOf(() => memberships.id).notNull(),
    status: text().$type<Attendance["status"]>().notNull(),
    place: integer(),
    confirmedAt: instant(),
    answeredAt: instant(),
    away: boolean().notNull(),
    byDefault: boolean().notNull().default(false),
    inGoal: boolean().notNull().default(false),
    promotionUnseen: boolean().notNull(),
    seenRevision: integer().notNull(),
    droppedLate: boolean().notNull(),
    checkedIn: boolean().notNull(),
    arrivedAt: instant(),
    wentHome: boolean().notNull().default(false),
    checkInAt: instant(),
    checkInBy: uuid(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    uniqueIndex().on(table.sessionId, table.membershipId),
    index().on(table.membershipId),
    oneOf("attendances_status", table.status, [
      "none",
      "confirmed",
      "waitlist",
      "declined",
      "hired",
    ]),
  ],
);

export const logLines = pgTable(
  "log_lines",
  {
    id: uuid().primaryKey(),
    groupId: byWayOfParent(),
    sessionId: partOf(() => sessions.id).notNull(),
    membershipId: uuid().notNull(),
    act: text({ enum: LOG_ACTS }).notNull(),
    byId: uuid(),
    at: instant().notNull(),
    turn: integer().notNull(),
    undone: boolean().notNull().default(false),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    index().on(table.sessionId),
    oneOf("log_lines_act", table.act, LOG_ACTS),
  ],
);

export const absences = pgTable(
  "absences",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    membershipId: uuid().notNull(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    endsAt: instant().notNull(),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [byVersion(table.groupId, table.version), byDueAt(table.dueAt)],
);

export const rollCalls = pgTable(
  "roll_calls",
  {
    id: partOf(() => sessions.id).primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    sessionId: uuid().notNull(),
    remindersDone: integer().notNull(),
    remindAt: instant(),
    releaseAt: instant(),
    nudgedAt: instant(),
    postponedAt: instant(),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    byDueAt(table.dueAt),
    index().on(table.sessionId),
  ],
);
