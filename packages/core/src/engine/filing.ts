import type { Sight } from "./query";
import type { Rows, TableName } from "./table";

/** How a device puts a table's old rows away. No answer depends on it, only how soon it comes. */
export interface Filing<Row> {
  /** Old rows of one folder share a box. Null keeps a row at hand. `since` is last month. */
  folder(row: Row, sight: Sight, since: string): string | null;
  /** What a box's label lists besides ids. A read by other columns opens all of the table's boxes. */
  by: readonly (keyof Row & string)[];
  /** What the row adds to the kitty. */
  worth?(row: Row): number;
}

export type Filings = { [T in TableName]?: Filing<Rows[T]> };

/** The label of some old rows of one table, which stay on a device's disk until they are read. */
export interface Box {
  id: string;
  scope: string;
  table: TableName;
  folder: string;
  /** The sum of its rows'. */
  worth: number;
  by: readonly string[];
  /** A hash of each value that its rows have in those columns, in rising order. */
  keys: number[];
}

/** Thrown in place of an answer that would have come from part of the history. */
export class Boxed extends Error {
  constructor(readonly boxes: readonly Box[]) {
    super("Rows are still on the disk");
  }
}
