import {
  bigint,
  bigserial,
  customType,
  index,
  json,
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

/** One row, which shows whether the database is the one that began the epoch: see sync/epoch.ts. */
export const seal = pgTable("seal", {
  /** Signs the receipts that devices hold. */
  secret: text().primaryKey(),
  /** When the epoch was first served. */
  since: instant(),
  writtenBy: text().notNull(),
});

export const scopes = pgTable("scopes", {
  id: uuid().primaryKey(),
  version: version().notNull(),
  /** The latest version of each table, so that a pull reads only the tables that changed. */
  tables: jsonb().notNull(),
  /** Tombstones up to this version may be gone. */
  forgotten: version().notNull().default(0),
});

/** Holds no input, so nothing that anyone typed outlives their account here. */
export const devices = pgTable(
  "devices",
  {
    userId: uuid().notNull(),
    id: uuid().notNull(),
    seq: bigint({ mode: "number" }).notNull(),
    recent: json().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** What 0.1.0 ran, which a phone that lost an answer before its update sends again. Only read. */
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
    /** Who is told. Null for all who pull the scope. */
    audience: text().array(),
    at: instant().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.scope, table.version] }), index().on(table.at)],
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
