import type { Query, Reader } from "./query";
import { isBy, RowIndex } from "./row-index";
import { tableRow } from "./table";
import type { AnyRow, Match, Rows, TableName, TableRow } from "./table";

export interface Change<Row = AnyRow> {
  table: TableName;
  id: string;
  before: Row | undefined;
  after: Row | undefined;
}

interface Write extends Change {
  /** Where the journal has this row's write before, or -1. */
  previous: number;
}

interface Shelf {
  rows: Map<string, AnyRow>;
  indexes: RowIndex[];
  /** Where the journal has each row's latest write. */
  written: Map<string, number>;
}

/**
 * Rows in memory, indexed on first use. Commands `write` to it, which can be undone; rows that
 * are known to be true are `put`, which cannot.
 */
export class RowSet implements Reader {
  private readonly shelves = new Map<TableName, Shelf>();
  private readonly journal: Write[] = [];

  get<T extends TableName>(table: T, id: string): Rows[T] | undefined {
    return this.shelf(table).rows.get(id) as Rows[T] | undefined;
  }

  /** Gives the very same array until one of its rows changes. */
  where<T extends TableName>(table: T, match: Match<Rows[T]>): readonly Rows[T][] {
    const { rows, indexes } = this.shelf(table);
    let index = indexes.find(({ columns }) => isBy(match, columns));
    if (!index) indexes.push((index = new RowIndex(Object.keys(match), rows.values())));
    return index.find(match) as readonly Rows[T][];
  }

  all(): TableRow[] {
    return [...this.shelves].flatMap(([table, { rows }]) =>
      [...rows.values()].map((row) => tableRow(table, row)),
    );
  }

  put(table: TableName, id: string, row: AnyRow | undefined): void {
    const { rows, indexes } = this.shelf(table);
    for (const index of indexes) index.replace(rows.get(id), row);
    if (row) rows.set(id, row);
    else rows.delete(id);
  }

  write(table: TableName, id: string, after: AnyRow | undefined): void {
    const { rows, written } = this.shelf(table);
    const previous = written.get(id) ?? -1;
    written.set(id, this.journal.length);
    this.journal.push({ table, id, before: rows.get(id), after, previous });
    this.put(table, id, after);
  }

  /** A point to undo to, or to list changes from. */
  get mark(): number {
    return this.journal.length;
  }

  undo(mark = 0): void {
    for (const { table, id, before, previous } of this.journal.splice(mark).reverse()) {
      this.put(table, id, before);
      const { written } = this.shelf(table);
      if (previous < 0) written.delete(id);
      else written.set(id, previous);
    }
  }

  /** The net change to each row written since the mark. */
  changes(mark = 0): Change[] {
    const net: Change[] = [];
    // For each write since the mark, where its row is in `net`.
    const places: number[] = [];
    for (let at = mark; at < this.journal.length; at++) {
      const { table, id, before, after, previous } = this.journal[at] as Write;
      const place = previous < mark ? net.length : (places[previous - mark] as number);
      if (place === net.length) net.push({ table, id, before, after });
      else (net[place] as Change).after = after;
      places.push(place);
    }
    return net.filter(({ before, after }) => before !== after);
  }

  private shelf(table: TableName): Shelf {
    let shelf = this.shelves.get(table);
    if (!shelf)
      this.shelves.set(table, (shelf = { rows: new Map(), indexes: [], written: new Map() }));
    return shelf;
  }
}

export function rowsFor(rows: Reader, { table, match }: Query): readonly AnyRow[] {
  if (!("id" in match)) return rows.where(table, match);
  const row = rows.get(table, match.id as string);
  return row ? [row] : [];
}

/** As a store counts them: a row that two queries find, twice. */
export const countFor = (rows: Reader, queries: Query[]) =>
  queries.reduce((sum, query) => sum + rowsFor(rows, query).length, 0);
