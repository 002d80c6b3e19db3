import type { Reader } from "./query";
import { RowIndex, sameColumns } from "./row-index";
import { tableRow } from "./table";
import type { AnyRow, Match, Rows, TableName, TableRow } from "./table";

export interface Change<Row = AnyRow> {
  table: TableName;
  id: string;
  before: Row | undefined;
  after: Row | undefined;
}

interface Shelf {
  rows: Map<string, AnyRow>;
  indexes: RowIndex[];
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
    const columns = Object.keys(match);
    let index = indexes.find((each) => sameColumns(each.columns, columns));
    if (!index) indexes.push((index = new RowIndex(columns, rows.values())));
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
    const net: Change[] = [];
    const byId = new Map<string, Change[]>();
    for (const { table, id, before, after } of this.journal.slice(mark)) {
      // Rows of different tables may share an id.
      let namesakes = byId.get(id);
      if (!namesakes) byId.set(id, (namesakes = []));
      const first = namesakes.find((each) => each.table === table);
      if (first) first.after = after;
      else {
        const change = { table, id, before, after };
        namesakes.push(change);
        net.push(change);
      }
    }
    return net.filter(({ before, after }) => before !== after);
  }

  private shelf(table: TableName): Shelf {
    let shelf = this.shelves.get(table);
    if (!shelf) this.shelves.set(table, (shelf = { rows: new Map(), indexes: [] }));
    return shelf;
  }
}
