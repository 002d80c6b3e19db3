import type { Notice } from "@pelada/core";
import { boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { byDueAt, byVersion, dueAt, instant, partOf, version } from "../columns";
import { groups, memberships, users } from "./people";

export const notices = pgTable(
  "notices",
  {
    id: uuid().primaryKey(),
    userId: partOf(() => users.id).notNull(),
    kind: text().$type<Notice["kind"]>().notNull(),
    details: jsonb().$type<Notice["details"]>().notNull(),
    urgent: boolean().notNull(),
    createdAt: instant().notNull(),
    seenAt: instant(),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [byVersion(table.userId, table.version), byDueAt(table.dueAt)],
);

export const noticeSettings = pgTable("noticeSettings", {
  id: partOf(() => users.id).primaryKey(),
  muted: jsonb().$type<string[]>().notNull(),
  urgentByContact: boolean().notNull(),
  mailOff: boolean().notNull().default(false),
  calendarKey: uuid(),
  version: version().notNull(),
});

/** The notices that wait to leave by SMS or e-mail. No device sees this table. */
export const deliveries = pgTable(
  "deliveries",
  {
    noticeId: partOf(() => notices.id).primaryKey(),
    userId: uuid().notNull(),
    source: uuid().notNull(),
    urgent: boolean().notNull().default(true),
    dueAt: instant().notNull(),
  },
  (table) => [index().on(table.dueAt), index().on(table.userId, table.source)],
);

/** The link in one SMS or e-mail. No device sees this table, and the secret is only in the message. */
export const messageLinks = pgTable(
  "messageLinks",
  {
    secretHash: text().primaryKey(),
    userId: uuid().notNull(),
    noticeIds: jsonb().$type<readonly string[]>().notNull(),
    urgent: boolean().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.sentAt)],
);

export const aliases = pgTable(
  "aliases",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    membershipId: partOf(() => memberships.id).notNull(),
    name: text().notNull(),
    version: version().notNull(),
  },
  (table) => [byVersion(table.groupId, table.version), index().on(table.membershipId)],
);
