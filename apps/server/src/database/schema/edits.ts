import type { Edits } from "@pelada/core";
import { jsonb, pgTable, uuid } from "drizzle-orm/pg-core";
import { byVersion, partOf, version } from "../columns";
import { groups } from "./people";

export const edits = pgTable(
  "edits",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id),
    userId: uuid(),
    editedAt: jsonb().$type<Edits["editedAt"]>().notNull(),
    version: version(),
    secondVersion: version(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    byVersion(table.userId, table.secondVersion),
  ],
);
