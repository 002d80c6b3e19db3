import { dequal } from "dequal/lite";
import { Budget } from "./budget";
import { idFromName } from "./ids";
import { byId, Unloaded } from "./query";
import type { Query, Reader } from "./query";
import { refuse } from "./refusal";
import type { RefusalCode } from "./refusal";
import { isBy } from "./row-index";
import type { RowSet } from "./row-set";
import { column } from "./table";
import type { AnyRow, Match, Rows, TableName, Tables } from "./table";

export interface Occasion<UserId extends string | null = string | null> {
  /** Unique to this op or sweep step; the ids of appended rows are derived from it. */
  seed: string;
  /** Who acts; null for the sweep. */
  userId: UserId;
  /** The server's time, for every deadline, fee and mark. */
  now: number;
  /** When the person acted, never after `now`. Records go by it, and so does which act is newer. */
  actedAt: number;
  /** True on a device, whose result is a guess from the rows that its user can see. */
  guessing: boolean;
  /** True for a record after its tap: what it says has happened, whatever the rows say now. */
  happened: boolean;
}

/** All that a rule can read, write and know. */
export class Context<UserId extends string | null = string | null> implements Reader {
  readonly userId: UserId;
  readonly now: number;
  readonly actedAt: number;
  readonly guessing: boolean;
  readonly budget = new Budget();
  private readonly happened: boolean;
  private readonly seed: string;
  private readonly made = new Map<string, number>();

  constructor(
    private readonly tables: Tables,
    private readonly rows: RowSet,
    private readonly isLoaded: (query: Query) => boolean,
    occasion: Occasion<UserId>,
  ) {
    this.userId = occasion.userId;
    this.now = occasion.now;
    this.actedAt = occasion.actedAt;
    this.guessing = occasion.guessing;
    this.happened = occasion.happened;
    this.seed = occasion.seed;
  }

  /**
   * Says no because of how things stand. That stops a request, and a record at its tap. A record
   * that has been made goes on, so the code that follows must find it a place.
   */
  object(code: RefusalCode, figures?: Record<string, number>): void {
    if (!this.happened) refuse(code, figures);
  }

  get<T extends TableName>(table: T, id: string): Rows[T] | undefined {
    const row = this.rows.get(table, id);
    if (!row) this.preload([byId(table, id)]);
    return row;
  }

  need<T extends TableName>(table: T, id: string): Rows[T] {
    return this.get(table, id) ?? refuse("not_found");
  }

  where<T extends TableName>(table: T, match: Match<Rows[T]>): readonly Rows[T][] {
    const lookups: readonly (readonly string[])[] = this.tables[table].lookups ?? [];
    if (!lookups.some((lookup) => isBy(match, lookup)))
      throw new Error(`${table} declares no lookup by ${Object.keys(match).join(", ")}`);
    this.preload([{ table, match }]);
    return this.rows.where(table, match);
  }

  /** Has several reads fetched in one round trip, before a loop that would make them singly. */
  preload(queries: readonly Query[]): void {
    if (queries.every(this.isLoaded)) return;
    throw new Unloaded(queries.filter((query) => !this.isLoaded(query)));
  }

  /** Creating never overwrites. */
  insert<T extends TableName>(table: T, row: Rows[T]): Rows[T] {
    if (this.get(table, row.id)) refuse("already_exists");
    this.rows.write(table, row.id, row);
    return row;
  }

  /** Adds a row whose id nobody needs to know beforehand, such as a notice or a log line. */
  append<T extends TableName>(table: T, fields: Omit<Rows[T], "id">): Rows[T] {
    // `fields` may be a copy of another row, id included. Adding a key after a spread is ten times
    // slower in V8 than setting one that is there.
    const row: AnyRow = { id: "", ...fields };
    row.id = this.freshId(table);
    this.rows.write(table, row.id, row);
    return row as Rows[T];
  }

  /** Writes nothing when the patch changes nothing. */
  update<T extends TableName>(table: T, id: string, patch: Partial<Rows[T]>): Rows[T] {
    const before = this.need(table, id);
    const unchanged = Object.keys(patch).every((name) =>
      dequal(column(before, name), column(patch, name)),
    );
    if (unchanged) return before;
    const after = { ...before, ...patch };
    this.rows.write(table, id, after);
    return after;
  }

  remove(table: TableName, id: string): void {
    if (this.get(table, id)) this.rows.write(table, id, undefined);
  }

  /** An id that only this occasion makes, the same on the device and on the server. */
  freshId(purpose: string): string {
    const count = this.made.get(purpose) ?? 0;
    this.made.set(purpose, count + 1);
    return idFromName(`${this.seed}/${purpose}/${count}`);
  }
}
