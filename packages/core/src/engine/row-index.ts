import { column } from "./table";
import type { AnyRow } from "./table";

interface Bucket {
  rows: AnyRow[];
  sorted: boolean;
  /** A reader holds `rows`, so the next change is made to a copy. */
  lent: boolean;
}

const NONE: readonly AnyRow[] = Object.freeze([]);

/** One table's rows by the values of some columns. Rows are sorted only when they are asked for. */
export class RowIndex {
  private readonly buckets = new Map<unknown, Bucket>();

  constructor(
    private readonly columns: readonly string[],
    rows: Iterable<AnyRow>,
  ) {
    for (const row of rows) this.add(this.key(row), row);
  }

  isBy(columns: readonly string[]): boolean {
    return (
      columns.length === this.columns.length && columns.every((name) => this.columns.includes(name))
    );
  }

  find(match: object): readonly AnyRow[] {
    const bucket = this.buckets.get(this.key(match));
    if (!bucket) return NONE;
    if (!bucket.sorted) bucket.rows.sort((a, b) => (a.id < b.id ? -1 : 1));
    bucket.sorted = bucket.lent = true;
    return bucket.rows;
  }

  replace(before: AnyRow | undefined, after: AnyRow | undefined): void {
    const key = after && this.key(after);
    if (before) {
      const oldKey = this.key(before);
      const { rows } = this.toChange(oldKey);
      const at = rows.lastIndexOf(before);
      if (after && key === oldKey) return void (rows[at] = after);
      rows.splice(at, 1);
    }
    if (after) this.add(key, after);
  }

  private add(key: unknown, row: AnyRow): void {
    const bucket = this.toChange(key);
    bucket.rows.push(row);
    bucket.sorted = false;
  }

  private key(row: object): unknown {
    const { columns } = this;
    if (columns.length === 1) return column(row, columns[0] as string);
    return columns.map((name) => column(row, name)).join("\n");
  }

  private toChange(key: unknown): Bucket {
    let bucket = this.buckets.get(key);
    if (!bucket) this.buckets.set(key, (bucket = { rows: [], sorted: true, lent: false }));
    if (bucket.lent) bucket.rows = [...bucket.rows];
    bucket.lent = false;
    return bucket;
  }
}
