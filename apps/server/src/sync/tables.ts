import { scopeColumns, TABLE_NAMES } from "@pelada/core";
import type { Rows, TableName } from "@pelada/core";
import { getTableColumns, getTableName } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import * as attendance from "../database/schema/attendance";
import * as bookings from "../database/schema/bookings";
import * as chat from "../database/schema/chat";
import * as edits from "../database/schema/edits";
import * as keepers from "../database/schema/keepers";
import * as links from "../database/schema/links";
import * as market from "../database/schema/market";
import * as match from "../database/schema/match";
import * as money from "../database/schema/money";
import * as notices from "../database/schema/notices";
import * as people from "../database/schema/people";
import * as schedule from "../database/schema/schedule";

/** The compiler checks that each of core's tables is here, with every field of its rows. */
export const SCHEMA: { [T in TableName]: PgTable & { $inferSelect: Rows[T] } } = {
  ...people,
  ...edits,
  ...schedule,
  ...attendance,
  ...money,
  ...links,
  ...keepers,
  ...market,
  ...bookings,
  ...match,
  ...chat,
  ...notices,
};

const VERSION_COLUMNS = ["version", "secondVersion"];
const BOOKKEEPING = [...VERSION_COLUMNS, "dueAt"];

export const quoted = (name: string) => `"${name}"`;

export interface Layout {
  /** Quoted, like the columns below. */
  name: string;
  columns: string[];
  /** The columns of core's row, without the server's bookkeeping. */
  fields: string;
  scopes: { scope: string; version: string }[];
  timed: boolean;
}

function layoutOf(table: TableName): Layout {
  // The database computes generated columns, which serve searches and are no part of the row.
  const columns = Object.values(getTableColumns(SCHEMA[table] as PgTable))
    .filter((column) => !column.generated)
    .map((column) => column.name);
  return {
    name: quoted(getTableName(SCHEMA[table])),
    columns: columns.map(quoted),
    fields: columns
      .filter((column) => !BOOKKEEPING.includes(column))
      .map(quoted)
      .join(),
    scopes: scopeColumns(table).map((scope, index) => ({
      scope: quoted(scope),
      version: quoted(VERSION_COLUMNS[index] ?? ""),
    })),
    timed: columns.includes("dueAt"),
  };
}

export const LAYOUTS = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, layoutOf(table)]),
) as Record<TableName, Layout>;
