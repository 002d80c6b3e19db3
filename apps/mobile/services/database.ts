import { openDatabaseAsync } from "expo-sqlite";
import type { SQLiteDatabase } from "expo-sqlite";

export interface OpenDatabase {
  sql: SQLiteDatabase;
  close(): Promise<void>;
}

/** Browser tabs share one database by turns. */
export interface Turns {
  /** The tab was hidden, or a newer one wants the database. It must close it. */
  leave(why: "hidden" | "taken"): void;
  comeBack(): void;
}

export const canStore: boolean = true;

/** Null only in a browser: one with no disk, or whose disk a frozen tab is holding. */
export async function openDatabase(): Promise<OpenDatabase | null> {
  const sql = await openDatabaseAsync("pelada.db");
  await sql.execAsync("PRAGMA journal_mode = WAL");
  return { sql, close: () => sql.closeAsync() };
}

/** Only a browser deletes an app's files when space runs low. */
export function askNotToEvict(): void {}

/** A phone runs one copy of the app, whose turn never ends. */
export const watchTurns: (turns: Turns) => void = () => undefined;
export const isHidden = (): boolean => false;
