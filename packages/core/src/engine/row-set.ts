import type { Reader } from "./query";
import { column, tableRow } from "./table";
import type { AnyRow, Match, Rows, TableName, TableRow } from "./table";

export interface Change<Row = AnyRow> {
  table: TableName;
  id: string;
  before: Row | undefined;
  after: Row | undefined;
}

interface Bucket {
  rows: Map<string, AnyRow>;
  sorted: AnyRow[] | null;
}

class Index {
  private readonly buckets = new Map<string, Bucket>();

  constructor(private readonly columns: string[]) {}

  private key(row: object): string {
    return this.columns.map((name) => String(column(row, name))).join("\n");
  }

  replace(before: AnyRow | undefined, after: AnyRow | undefined): void {
    if (before) {
      const bucket = this.bucket(before);
      bucket.rows.delete(before.id);
      bucket.sorted = null;
    }
    if (after) {
      const bucket = this.bucket(after);
      bucket.rows.set(after.id, after);
      bucket.sorted = null;
    }
  }

  find(match: object): AnyRow[] {
    const bucket = this.bucket(match);
    return (bucket.sorted ??= [...bucket.rows.values()].sort((a, b) => (a.id < b.id ? -1 : 1)));
  }

  private bucket(row: object): Bucket {
    const key = this.key(row);
    let bucket = this.buckets.get(key);
    if (!bucket) this.buckets.set(key, (bucket = { rows: new Map(), sorted: null }));
    return bucket;
  }
}

interface Shelf {
  rows: Map<string, AnyRow>;
  indexes: Map<string, Index>;
}

/**
 * Rows in memory, indexed on first use. Commands `write` to it, which can be undone; rows that
 * are known to be true are `put`, which cannot.
 */
export class RowSet implements Reader {
  private readonly shelves = new Map<TableName, Shelf>();
  private readonly journal: Change[] = [];

  get<T extends TableName>(table: T, id: string): Rows[T] | undefined {
    return this.shelf(table).rows.get(id) as Rows[T] | undefined;
  }

  /** Gives the very same array until one of its rows changes. */
  where<T extends TableName>(table: T, match: Match<Rows[T]>): readonly Rows[T][] {
    const { rows, indexes } = this.shelf(table);
    const columns = Object.keys(match).sort();
    let index = indexes.get(columns.join());
    if (!index) {
      indexes.set(columns.join(), (index = new Index(columns)));
      for (const row of rows.values()) index.replace(undefined, row);
    }
    return index.find(match) as Rows[T][];
  }

  all(): TableRow[] {
    return [...this.shelves].flatMap(([table, { rows }]) =>
      [...rows.values()].map((row) => tableRow(table, row)),
    );
  }

  put(table: TableName, id: string, row: AnyRow | undefined): void {
    const { rows, indexes } = this.shelf(table);
    const before = rows.get(id);
    if (row) rows.set(id, row);
    else rows.delete(id);
    for (const index of indexes.values()) index.replace(before, row);
  }

  write(table: TableName, id: string, after: AnyRow | undefined): void {
    this.journal.push({ table, id, before: this.get(table, id), after });
    this.put(table, id, after);
  }

  /** A point to undo to, or to list changes from. */
  get mark(): number {
    return this.journal.length;
  }

  undo(mark = 0): void {
    for (const { table, id, before } of this.journal.splice(mark).reverse()) {
      this.put(table, id, before);
    }
  }

  /** The net change to each row written since the mark. */
  changes(mark = 0): Change[] {
    const net = new Map<string, Change>();
    for (const change of this.journal.slice(mark)) {
      const first = net.get(change.table + change.id);
      net.set(change.table + change.id, first ? { ...first, after: change.after } : change);
    }
    return [...net.values()].filter(({ before, after }) => before !== after);
  }

  private shelf(table: TableName): Shelf {
    let shelf = this.shelves.get(table);
    if (!shelf) this.shelves.set(table, (shelf = { rows: new Map(), indexes: new Map() }));
    return shelf;
  }
}
