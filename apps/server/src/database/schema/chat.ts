import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { byDueAt, byVersion, dueAt, instant, partOf, version } from "../columns";
import { groups, users } from "./people";

export const channels = pgTable(
  "channels",
  {
    id: uuid().primaryKey(),
    count: integer().notNull(),
    keeperWrote: integer().notNull().default(0),
    groupWrote: integer().notNull().default(0),
    urgentAt: instant(),
    groupId: uuid().notNull(),
    keeperId: partOf(() => users.id),
    /** A group's own chat goes with the group, while an invite's stays with its keeper. */
    goesWith: partOf(() => groups.id).generatedAlwaysAs(
      sql`case when "keeperId" is null then "groupId" end`,
    ),
    version: version().notNull(),
    secondVersion: version(),
    dueAt: dueAt(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    byVersion(table.keeperId, table.secondVersion),
    index().on(table.goesWith),
    byDueAt(table.dueAt),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    channelId: partOf(() => channels.id).notNull(),
    number: integer().notNull(),
    page: integer().notNull(),
    authorId: partOf(() => users.id).notNull(),
    text: text(),
    createdAt: instant().notNull(),
    groupId: uuid().notNull(),
    keeperId: partOf(() => users.id),
    version: version().notNull(),
    secondVersion: version(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    byVersion(table.keeperId, table.secondVersion),
    uniqueIndex().on(table.channelId, table.number),
    index().on(table.authorId),
  ],
);

export const chatMarks = pgTable(
  "chatMarks",
  {
    id: uuid().primaryKey(),
    userId: partOf(() => users.id).notNull(),
    readUpTo: integer().notNull(),
    burstFrom: instant().notNull(),
    burstCount: integer().notNull(),
    version: version().notNull(),
  },
  (table) => [byVersion(table.userId, table.version)],
);
