import type { Query } from "../engine/query";
import { RowSet } from "../engine/row-set";
import type { AnyRow, TableName, TableRow } from "../engine/table";
import { currentIn, definitionOf, scopesOf } from "./scopes";
import type { Commit, Head } from "./store";

/** Rows in all, counting one for each scope. */
const ROOM = 30_000;
/** A row counts once more for each time that its JSON is this long. */
const LONG_ROW = 1_000;
/** Loading rows is wasted on a scope that is seldom written to, or that another process writes to. */
const BUSY_AFTER = 3;

/** Some of a scope's rows, all as they were at its head. Any of them may be missing. */
export interface Held {
  epoch: string;
  head: Head;
  /** Those that ops have read, and whether holding them has seemed to be of use. */
  tables: Map<TableName, boolean>;
  rows: RowSet;
  size: number;
  /** How many of this process's transactions have followed each other with no other's between. */
  streak: number;
}

/** What a device's transaction read under the lock of its one scope. */
export interface Reading {
  epoch: string;
  head: Head;
  /** Those that it loaded the current rows of. */
  tables: TableName[];
  rows: TableRow[];
}

/**
 * Ops come in bursts: a list opens, people arrive, a match is played. So a process holds the
 * current rows of the scopes that it keeps writing to. Nothing here is trusted: see `presume`.
 */
export class BusyScopes {
  /** The longest unused first. */
  private readonly byScope = new Map<string, Held>();
  private readonly underWay = new Map<string, number>();
  private size = 0;

  constructor(private readonly room = ROOM) {}

  /** The work gets what is held, unless another transaction is about to outdate it. */
  async using<T>(scope: string, work: (held?: Held) => Promise<T>): Promise<T> {
    const others = this.underWay.get(scope) ?? 0;
    this.underWay.set(scope, others + 1);
    try {
      return await work(others === 0 ? this.byScope.get(scope) : undefined);
    } finally {
      const left = (this.underWay.get(scope) ?? 1) - 1;
      if (left === 0) this.underWay.delete(scope);
      else this.underWay.set(scope, left);
    }
  }

  /** What to fetch with these queries, so that the next ops of their kind need no fetch. */
  toLoad(scope: string, queries: readonly Query[]): { tables: TableName[]; queries: Query[] } {
    const held = this.byScope.get(scope);
    const asked = held && held.streak >= BUSY_AFTER ? queries.map(({ table }) => table) : [];
    const tables = [...new Set(asked)].filter((table) => !held?.tables.has(table));
    return { tables, queries: tables.flatMap((table) => currentIn(scope, table)) };
  }

  /** After the transaction has committed, and before its commit is followed. */
  learn({ epoch, head, tables, rows }: Reading): void {
    const old = this.take(head.id);
    const stands = old?.epoch === epoch && old.head.version === head.version;
    const held: Held = stands
      ? { ...old, head, streak: old.streak + 1 }
      : { epoch, head, tables: new Map(), rows: new RowSet(), size: 1, streak: 1 };
    if (stands) for (const table of tables) held.tables.set(table, true);
    for (const { table, row } of rows) {
      if (!held.tables.get(table) || held.rows.get(table, row.id)) continue;
      // Ops that read history, or another scope, would go on finding rows that are not held.
      const isCurrent = definitionOf(table).current && scopesOf(table, row).includes(head.id);
      if (isCurrent) hold(held, table, row);
      else held.tables.set(table, false);
    }
    this.keep(held);
  }

  follow({ changes, heads }: Commit): void {
    for (const head of heads) {
      const held = this.take(head.id);
      if (!held) continue;
      // What is deleted takes other rows with it, which are no changes of their own.
      const saved = changes.flatMap(({ table, after, json }) =>
        after && scopesOf(table, after).includes(head.id) ? { table, after, json } : [],
      );
      // Each change takes the next version, so this shows that there were no others.
      if (held.head.version + saved.length !== head.version) continue;
      for (const { table, after, json } of saved) hold(held, table, after, json);
      this.keep({ ...held, head });
    }
  }

  private take(scope: string): Held | undefined {
    const held = this.byScope.get(scope);
    this.byScope.delete(scope);
    this.size -= held?.size ?? 0;
    return held;
  }

  private keep(held: Held): void {
    this.byScope.set(held.head.id, held);
    this.size += held.size;
    for (const scope of this.byScope.keys()) {
      if (this.size <= this.room) return;
      this.take(scope);
    }
  }
}

function hold(held: Held, table: TableName, row: AnyRow, json?: string): void {
  if (!held.tables.has(table)) return;
  if (!held.rows.get(table, row.id)) held.size++;
  // Even if it replaces a long one, which only lets the scope go sooner.
  held.size += Math.floor((json ?? JSON.stringify(row)).length / LONG_ROW);
  held.rows.put(table, row.id, row);
}
