import type { Notice } from "@pelada/core";
import { boolean, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { byVersion, instant, partOf, version } from "../columns";
import { users } from "./people";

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
  },
  (table) => [byVersion(table.userId, table.version)],
);
