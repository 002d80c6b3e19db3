import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

export interface Connection {
  orm: PgDatabase<PgQueryResultHKT>;
  /** One statement, prepared once per connection. A bigint comes back as a number, a date as text. */
  query<Row>(text: string, values?: unknown[]): Promise<Row[]>;
}

export interface Transaction extends Connection {
  /** Keeps a statement to send with the commit, which saves its round trip and fails if it does. */
  withCommit(text: string, values: unknown[]): void;
  /** Takes more locks, without waiting. Gives whether all were free. */
  tryLocks(locks: readonly string[]): Promise<boolean>;
}

export interface Session extends Connection {
  /** For unhurried work: whether a request is waiting for the connection that it holds. */
  inTheWay?: () => boolean;
  /**
   * Runs `work` at READ COMMITTED while holding the named locks, which are taken in one fixed
   * order. Resolves only after the commit, and rolls back if `work` throws. Inside, use only `tx`.
   *
   * `eager` work starts before the locks are held, so that its first query travels with them. The
   * query runs after them; until it has answered, the work must do nothing else.
   */
  transaction<T>(
    locks: readonly string[],
    work: (tx: Transaction) => Promise<T>,
    options?: { eager: boolean },
  ): Promise<T>;
}

export interface Database extends Session {
  /** Runs work that can wait, a few pieces at a time, on a session that gives way to requests. */
  unhurried: <T>(work: (session: Session) => Promise<T>) => Promise<T>;
  /** How many pieces that is. */
  lanes: number;
  /** How many groups' timers one transaction can take without holding up a request for long. */
  sweepBatch: number;
  /** Throws if the embedded database's disk is too full to write to. */
  checkRoom?: () => Promise<void>;
  /** Resolves once nothing is using it, or about to use it again. */
  whenIdle(): Promise<void>;
  close(): Promise<void>;
}
