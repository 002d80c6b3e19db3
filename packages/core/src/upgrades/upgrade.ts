import type { Reader } from "../engine/query";
import type { Rows, TableName, TableRow } from "../engine/table";
import type { Op } from "../sync/protocol";

/** A row or an input in a shape that today's types no longer describe. */
export type Old = Record<string, unknown>;

/** The phone's rows before the upgrade. */
export interface OldRows {
  get(table: string, id: string): Old | undefined;
  where(table: string, match: object): readonly Old[];
}

/** The phone as its user saw it: the upgraded rows, with the ops before this one on top. */
export interface AtTheTap {
  db: Reader;
  userId: string;
  op: Op;
}

/** Declared as a method, so that each one may annotate its input with the old shape. */
interface Input {
  upgrade(input: Old, at: AtTheTap): object;
}

/** What one topic's stored data becomes, from one protocol to the next. */
export interface Upgrade {
  /**
   * By table, a row that a phone holds, as it is shown until the phone can reload: what the
   * server's migration makes of it, as far as a phone can tell. Null drops it.
   */
  rows?: { [T in TableName]?: (row: Rows[T] & Old, old: OldRows) => Rows[T] | null };
  /** The rows of a new table that take over part of an old row. */
  adds?(old: OldRows): TableRow[];
  /** By the command's old name, the input of an op that a phone holds. */
  inputs?: Record<string, Input["upgrade"]>;
  /** Runs on every op after `inputs`: to rename a command, or change many alike. Null drops it. */
  op?(op: Op, at: AtTheTap): Op | null;
}
