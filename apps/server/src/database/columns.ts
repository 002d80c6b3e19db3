import { sql } from "drizzle-orm";
import { bigint, check, index, uuid } from "drizzle-orm/pg-core";
import type { AnyPgColumn, ExtraConfigColumn } from "drizzle-orm/pg-core";

/** Epoch milliseconds, from the injected clock. */
export const instant = () => bigint({ mode: "number" });

/** A row goes with what it belongs to: deleting a group empties its scope. */
export const partOf = (parent: () => AnyPgColumn) =>
  uuid().references(parent, { onDelete: "cascade" });

/**
 * The group of a row that nearly every op writes, and that is part of a game or a member. It goes
 * with that one, so a key of its own would only be one more to check for each row.
 */
export const byWayOfParent = () => uuid().notNull();

/** The row's version in the scope of its first scope column. */
export const version = () => bigint({ mode: "number" });

/** For a table with timers: when the sweep next needs the row. */
export const dueAt = () => instant();

/** Serves pulls. Every synced table has one for each of its scope columns. */
export const byVersion = (scope: ExtraConfigColumn, itsVersion: ExtraConfigColumn) =>
  index().on(scope, itsVersion);

export const byDueAt = (column: ExtraConfigColumn) =>
  index()
    .on(column)
    .where(sql`${column} is not null`);

export const oneOf = (name: string, column: ExtraConfigColumn, values: readonly string[]) =>
  check(name, sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(", "))})`);
