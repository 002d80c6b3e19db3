import type { Notice } from "@pelada/core";
import { sql } from "drizzle-orm";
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
  (table) => [
    byVersion(table.userId, table.version),
    byDueAt(table.dueAt),
    index()
      .on(table.createdAt)
      .where(sql`${table.urgent} and ${table.seenAt} is null`),
  ],
);

export const noticeSettings = pgTable("noticeSettings", {
  id: partOf(() => users.id).primaryKey(),
  muted: jsonb().$type<string[]>().notNull(),
  urgentByContact: boolean().notNull(),
  calendarKey: uuid(),
  version: version().notNull(),
});

/** An urgent notice that some process has taken on. No device sees this table. */
export const noticeClaims = pgTable("noticeClaims", {
  noticeId: partOf(() => notices.id).primaryKey(),
  /** Set only after the sender failed. */
  retryAt: instant(),
});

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
