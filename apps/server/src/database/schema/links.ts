import type { HeldName, ListLinks, PersonLink, Takeover } from "@pelada/core";
import { boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { byDueAt, byVersion, dueAt, instant, partOf, version } from "../columns";
import { groups } from "./people";

export const listLinks = pgTable("listLinks", {
  id: partOf(() => groups.id).primaryKey(),
  enabled: boolean().notNull(),
  key: uuid().notNull(),
  replaced: jsonb().$type<ListLinks["replaced"]>().notNull(),
  version: version().notNull(),
});

export const heldNames = pgTable(
  "heldNames",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    browser: text().notNull(),
    how: text().$type<HeldName["how"]>().notNull(),
    since: instant().notNull(),
    version: version().notNull(),
  },
  (table) => [byVersion(table.groupId, table.version), index().on(table.browser)],
);

export const personLinks = pgTable(
  "personLinks",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    membershipId: uuid().notNull(),
    kind: text().$type<PersonLink["kind"]>().notNull(),
    sentBy: uuid(),
    asked: jsonb().$type<PersonLink["asked"]>().notNull(),
    expiresAt: instant(),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    index().on(table.groupId, table.kind),
    index().on(table.membershipId),
    index().on(table.sentBy),
    byDueAt(table.dueAt),
  ],
);

export const takeovers = pgTable(
  "takeovers",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    memberId: uuid().notNull(),
    moved: boolean().notNull(),
    was: jsonb().$type<Takeover["was"]>().notNull(),
    answers: jsonb().$type<Takeover["answers"]>().notNull(),
    version: version().notNull(),
  },
  (table) => [byVersion(table.groupId, table.version)],
);
