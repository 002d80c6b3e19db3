import {
  bigserial,
  customType,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, version } from "../columns";

/** One row. A restore replaces it, and every device then reloads. */
export const epoch = pgTable("epoch", {
  value: uuid().primaryKey(),
  /** Set just before each backup, so that a backup knows its own time. */
  backedUpAt: instant(),
});

export const scopes = pgTable("scopes", {
  id: uuid().primaryKey(),
  version: version().notNull(),
  /** The latest version of each table, so that a pull reads only the tables that changed. */
  tables: jsonb().notNull(),
});

/** Holds no input, so nothing that anyone typed outlives their account here. */
export const ops = pgTable(
  "ops",
  { userId: uuid().notNull(), id: uuid().notNull(), refusal: jsonb() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const deletions = pgTable(
  "deletions",
  {
    scope: uuid().notNull(),
    version: version().notNull(),
    table: text().notNull(),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scope, table.version] })],
);

/** The shape that @socket.io/postgres-adapter expects. */
export const socketAttachments = pgTable(
  "socket_io_attachments",
  {
    id: bigserial({ mode: "number" }).primaryKey(),
    createdAt: timestamp("created_at", { withTimezone: true }).defaultNow(),
    payload: customType({ dataType: () => "bytea" })(),
  },
  (table) => [index().on(table.createdAt)],
);
