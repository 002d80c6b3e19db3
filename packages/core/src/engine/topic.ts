import type { z } from "zod";
import type { Command } from "./command";
import type { Context } from "./context";
import type { Query } from "./query";
import type { AnyRow, Rows, TableName, Tables } from "./table";

/** What follows from a change to a row, whichever command or timer made it. */
export interface Reaction<Row = AnyRow> {
  table: TableName;
  run(ctx: Context, after: Row, before: Row | undefined): void;
}

export function whenSaved<T extends TableName>(table: T, run: Reaction<Rows[T]>["run"]): Reaction {
  return { table, run };
}

/** What the sweep does to a row at a time. Running must move `dueAt` on, or clear it. */
export interface Timer<Row = AnyRow> {
  table: TableName;
  /** Only tidies one row away. It waits for the other timers, and shares a transaction with many. */
  housekeeping?: true;
  /** What to fetch together with the row. Any other read costs one more round trip. */
  reads?(id: string, scope: string): Query[];
  dueAt(row: Row): number | null;
  run(ctx: Context, row: Row): void;
}

export function timer<T extends TableName>(
  table: T,
  definition: Omit<Timer<Rows[T]>, "table">,
): Timer {
  return { table, ...definition };
}

/** What a topic's reactions read after a lower topic's command, to be fetched with its lock. */
export interface FurtherReads {
  command: Command;
  reads(input: unknown, userId: string): Query[];
}

export function readsAfter<Schema extends z.ZodType>(
  command: Command<Schema>,
  reads: (input: z.output<Schema>, userId: string) => Query[],
): FurtherReads {
  return { command, reads };
}

export interface Topic {
  tables: Partial<Tables>;
  commands: Record<string, Command>;
  reactions: Reaction[];
  timers: Timer[];
  reads?: FurtherReads[];
}
