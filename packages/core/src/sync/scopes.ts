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

const UNSEEN = { get: looked, has: looked, ownKeys: looked, getOwnPropertyDescriptor: looked };

const NAMING: PropertyKey[] = ["membershipId", "hostId", "payerId"];

/** Stands for any row. A rule that gives it back has not looked at it, and so would give any back. */
const ANY_ROW = new Proxy({}, UNSEEN);

/** Likewise, for any row whose columns that name a member all name others. */
const ANOTHERS_ROW = new Proxy(
  {},
  { ...UNSEEN, get: (_, name) => (NAMING.includes(name) ? "another" : looked()) },
);

/** Each row whole, whatever it holds; none that does not name them; or it depends. */
type Sees = "all" | "own" | "some";

const verdicts = new WeakMap<Viewer, Partial<Record<TableName, Sees>>>();

function gives(table: TableName, viewer: Viewer, row: typeof ANY_ROW, shown: object | null) {
  try {
    return definitionOf(table).show(row, viewer) === shown;
  } catch {
    return false;
  }
}

function judge(table: TableName, viewer: Viewer): Sees {
  if (scopeColumns(table).length === 1 && gives(table, viewer, ANY_ROW, ANY_ROW)) return "all";
  return gives(table, viewer, ANOTHERS_ROW, null) ? "own" : "some";
}

function sees(table: TableName, viewer: Viewer): Sees {
  let known = verdicts.get(viewer);
  if (!known) verdicts.set(viewer, (known = {}));
  return (known[table] ??= judge(table, viewer));
}

/** The one gate for rows that leave the server. An encoded row must come from the scope's range. */
export function visibleRow(entry: TableRow, scope: string, viewer: Viewer): TableRow | null {
  const isEncoded = entry instanceof EncodedRow;
  if (isEncoded) {
    const seen = sees(entry.table, viewer);
    if (seen === "all") return entry;
    if (seen === "own" && !entry.json.includes(viewer.membershipId ?? "")) return null;
  }
  if (scopeFor(viewer.userId, entry) !== scope) return null;
  const shown = definitionOf(entry.table).show(entry.row as AnyRow, viewer);
  if (isEncoded && shown === entry.row) return entry;
  return shown && tableRow(entry.table, shown as AnyRow);
}
