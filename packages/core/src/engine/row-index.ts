import { column } from "./table";
import type { AnyRow } from "./table";

interface Bucket {
  rows: AnyRow[];
  sorted: boolean;
  /** A reader holds `rows`, so the next change is made to a copy. */
  lent: boolean;
}

const NONE: readonly AnyRow[] = Object.freeze([]);

/** Whether the match names these columns and no others. Every read asks, so it makes no list. */
export function isBy(match: object, columns: readonly string[]): boolean {
  let count = 0;
  for (const name in match) {
    if (name !== columns[count++] && !columns.includes(name)) return false;
  }
  return count === columns.length;
}

/** Equal for rows, and matches, that have the same values in these columns. */
function keyOf(row: object, columns: readonly string[]): unknown {
  if (columns.length === 1) return column(row, columns[0] as string);
  return columns.map((name) => column(row, name)).join("\n");
}

/** Where the id belongs among rows that are in id order. */
function placeOf(id: string, rows: readonly AnyRow[]): number {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((rows[middle] as AnyRow).id < id) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** One table's rows by the values of some columns. A bucket is sorted when it is first asked for. */
export class RowIndex {
  private readonly buckets = new Map<unknown, Bucket>();

  constructor(
    readonly columns: readonly string[],
    rows: Iterable<AnyRow>,
  ) {
    for (const row of rows) {
      const bucket = this.toChange(keyOf(row, columns));
      bucket.rows.push(row);
      bucket.sorted = false;
    }
  }

  find(match: object): readonly AnyRow[] {
    const bucket = this.buckets.get(keyOf(match, this.columns));
    if (!bucket) return NONE;
    if (!bucket.sorted) bucket.rows.sort((a, b) => (a.id < b.id ? -1 : 1));
    bucket.sorted = bucket.lent = true;
    return bucket.rows;
  }

  replace(before: AnyRow | undefined, after: AnyRow | undefined): void {
    const key = after && keyOf(after, this.columns);
    if (before) {
      const oldKey = keyOf(before, this.columns);
      const { rows } = this.toChange(oldKey);
      const at = rows.lastIndexOf(before);
      if (after && key === oldKey) return void (rows[at] = after);
      rows.splice(at, 1);
    }
    if (after) this.add(key, after);
  }

  private add(key: unknown, row: AnyRow): void {
    const { rows, sorted } = this.toChange(key);
    rows.splice(sorted ? placeOf(row.id, rows) : rows.length, 0, row);
  }

  private toChange(key: unknown): Bucket {
    let bucket = this.buckets.get(key);
    if (!bucket) this.buckets.set(key, (bucket = { rows: [], sorted: true, lent: false }));
    if (bucket.lent) bucket.rows = [...bucket.rows];
    bucket.lent = false;
    return bucket;
  }
}
