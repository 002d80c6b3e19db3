import { column, tableRow } from "../engine/table";
import type { AnyRow, Table, TableName, TableRow, Viewer } from "../engine/table";
import { tables } from "../rulebook";

export const TABLE_NAMES = Object.keys(tables) as TableName[];

export function definitionOf(table: TableName): Table<Record<string, unknown>> {
  return tables[table] as unknown as Table<Record<string, unknown>>;
}

export function scopeColumns(table: TableName): string[] {
  return definitionOf(table).scopes as readonly string[] as string[];
}

/** The row's scopes, one for each scope column of its table. */
export function scopesOf(table: TableName, row: AnyRow): (string | null)[] {
  return scopeColumns(table).map((name) => column(row, name) as string | null);
}

/** A row that two scopes carry reaches a user by one: their own, if it is among them. */
export function scopeFor(userId: string, { table, row }: TableRow): string | undefined {
  const scopes = scopesOf(table, row);
  return scopes.includes(userId) ? userId : scopes.find((scope) => scope !== null);
}

/** The one gate for rows that leave the server, by pull or by socket. */
export function visibleRow(entry: TableRow, scope: string, viewer: Viewer): TableRow | null {
  if (scopeFor(viewer.userId, entry) !== scope) return null;
  const shown = definitionOf(entry.table).show(entry.row as AnyRow, viewer);
  return shown && tableRow(entry.table, shown as AnyRow);
}
