import type { Box } from "./filing";
import type { Match, Rows, TableName } from "./table";

export interface Query {
  table: TableName;
  match: object;
}

export function query<T extends TableName>(table: T, match: Match<Rows[T]>): Query {
  return { table, match };
}

export function byId(table: TableName, id: string): Query {
  return { table, match: { id } };
}

/** What views and commands read from. `where` answers in id order. */
export interface Reader {
  get<T extends TableName>(table: T, id: string): Rows[T] | undefined;
  where<T extends TableName>(table: T, match: Match<Rows[T]>): readonly Rows[T][];
}

/** Reads as a command does: by id or a declared lookup, with `preload` to spare round trips. */
export interface ServerReader extends Reader {
  preload(queries: readonly Query[]): void;
}

/** What a view is given: one user's rows, at one moment. */
export interface Sight {
  db: Reader;
  userId: string;
  now: number;
  /** Missing where no rows are in closed boxes. See `fromMonth`. */
  from?: (month: string) => { db: Reader; boxes: readonly Box[] };
  /** Likewise. Has several reads opened together, before a loop that would make them singly. */
  preload?: (queries: readonly Query[]) => void;
}

/** For a view that can do without old rows: a reader that skips the closed boxes of earlier months, and their labels. */
export const fromMonth = ({ db, from }: Sight, month: string) => from?.(month) ?? { db, boxes: [] };

/** Thrown by a read of rows that the server has not fetched: it fetches them and starts again. */
export class Unloaded extends Error {
  constructor(readonly queries: readonly Query[]) {
    super("Rows are not loaded");
  }
}
