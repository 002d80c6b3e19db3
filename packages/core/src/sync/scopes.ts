import type { Query } from "../engine/query";
import { column, tableRow } from "../engine/table";
import type { AnyRow, Table, TableName, TableRow, Viewer } from "../engine/table";
import { tables } from "../rulebook";
import { EncodedRow } from "./encoded";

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

/** Finds the scope's current rows of a table, unless that has none but a game's. */
export function currentIn(scope: string, table: TableName): Query[] {
  const { current } = definitionOf(table);
  if (typeof current !== "object") return [];
  return scopeColumns(table).map((name) => ({ table, match: { ...current, [name]: scope } }));
}

/** A row that two scopes carry reaches a user by one: their own, if it is among them. */
export function scopeFor(userId: string, { table, row }: TableRow): string | undefined {
  const scopes = scopesOf(table, row);
  return scopes.includes(userId) ? userId : scopes.find((scope) => scope !== null);
}

function looked(): never {
  throw new Error("The rule looks at the row");
}

/** Stands for any row. A rule that gives it back has not looked at it, and so would give any back. */
const ANY_ROW = new Proxy(
  {},
  { get: looked, has: looked, ownKeys: looked, getOwnPropertyDescriptor: looked },
);

const verdicts = new WeakMap<Viewer, Partial<Record<TableName, boolean>>>();

function showsAll(table: TableName, viewer: Viewer): boolean {
  try {
    return (
      scopeColumns(table).length === 1 && definitionOf(table).show(ANY_ROW, viewer) === ANY_ROW
    );
  } catch {
    return false;
  }
}

/** Whether the viewer sees each of the table's rows whole, whatever it holds. */
function seesAll(table: TableName, viewer: Viewer): boolean {
  let known = verdicts.get(viewer);
  if (!known) verdicts.set(viewer, (known = {}));
  return (known[table] ??= showsAll(table, viewer));
}

/** The one gate for rows that leave the server. An encoded row must come from the scope's range. */
export function visibleRow(entry: TableRow, scope: string, viewer: Viewer): TableRow | null {
  const isEncoded = entry instanceof EncodedRow;
  if (isEncoded && seesAll(entry.table, viewer)) return entry;
  if (scopeFor(viewer.userId, entry) !== scope) return null;
  const shown = definitionOf(entry.table).show(entry.row as AnyRow, viewer);
  if (isEncoded && shown === entry.row) return entry;
  return shown && tableRow(entry.table, shown as AnyRow);
}
