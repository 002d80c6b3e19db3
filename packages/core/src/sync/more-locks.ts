import { dequal } from "dequal/lite";
import type { Query } from "../engine/query";
import { countFor, rowsFor } from "../engine/row-set";
import type { RowSet } from "../engine/row-set";
import { column } from "../engine/table";
import { scopeColumns } from "./scopes";
import type { Head, LockedStore } from "./store";

/** Whether nobody can change what it finds without one of these locks. */
function isGuarded(locked: Set<string>, rows: RowSet, read: Query): boolean {
  const known = "id" in read.match ? (rowsFor(rows, read)[0] ?? read.match) : read.match;
  return scopeColumns(read.table).some((name) => locked.has(column(known, name) as string));
}

/**
 * For steps that turn out to write to more scopes, as any notice does. If their locks are free, and
 * what was read without them is still so, the decision stands. Gives their heads if it does.
 */
export async function lockMore(
  store: LockedStore,
  { locked, more }: { locked: Set<string>; more: string[] },
  reads: Query[],
  /** As they were read, with no write. */
  rows: RowSet,
): Promise<Head[] | null> {
  if (store.inTheWay?.() || !(await store.tryLocks(more))) return null;
  const queries = reads.filter((read) => !isGuarded(locked, rows, read));
  const again = await store.fetch({ queries, heads: more });
  const stands =
    again.rows.length === countFor(rows, queries) &&
    again.rows.every(({ table, row }) => dequal(row, rows.get(table, row.id)));
  return stands ? again.heads : null;
}
