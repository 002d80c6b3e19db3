import { NO_PROGRESS, PROTOCOL, scopeFor, upgradeOutbox, upgradeRows } from "@pelada/core";
import type {
  Box,
  Cursor,
  KeptOp,
  Packed,
  Progress,
  QueuedOp,
  SavedReplica,
  Sending,
  SyncResponse,
  TableRow,
} from "@pelada/core";
import type { SQLiteDatabase } from "expo-sqlite";
import { reportCrash } from "@/services/crash-reports";
import { openDatabase } from "@/services/database";
import type { OpenDatabase } from "@/services/database";

/** Entry n takes the store from format n to n + 1. Released entries are never edited. */
const MIGRATIONS = [
  `CREATE TABLE rows (
     kind TEXT NOT NULL, id TEXT NOT NULL, scope TEXT NOT NULL,
     -- 'current', the id of the game that it loads with, or 'history'
     loads TEXT NOT NULL,
     json TEXT NOT NULL,
     UNIQUE (kind, id)
   );
   CREATE INDEX rows_by_loads ON rows (loads, kind);
   CREATE TABLE cursors (scope TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE outbox (position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, json TEXT NOT NULL);
   CREATE TABLE owner (userId TEXT NOT NULL, clockOffset INTEGER NOT NULL);`,
  "ALTER TABLE owner ADD protocol INTEGER NOT NULL DEFAULT 1",
  `ALTER TABLE owner ADD progress TEXT;
   CREATE TABLE kept (id TEXT PRIMARY KEY, json TEXT NOT NULL)`,
  // From here on, `loads` is 'current' or the id of the row's box.
  `UPDATE rows SET loads = 'current';
   CREATE TABLE boxes (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   -- A label is never out of date: a box is emptied when one of its rows changes or goes.
   CREATE TRIGGER boxed_row_changed AFTER UPDATE OF json ON rows WHEN old.loads <> 'current'
     BEGIN DELETE FROM boxes WHERE id = old.loads; END;
   CREATE TRIGGER boxed_row_gone AFTER DELETE ON rows WHEN old.loads <> 'current'
     BEGIN DELETE FROM boxes WHERE id = old.loads; END;
   CREATE TRIGGER box_emptied AFTER DELETE ON boxes
     BEGIN UPDATE rows SET loads = 'current' WHERE loads = old.id; END`,
];

const WIPE = ["rows", "cursors", "outbox", "kept", "owner"]
  .map((table) => `DELETE FROM ${table}`)
  .join(";");

/** Each read crosses to the database's thread as one string, however many rows it has. */
const asList = (from: string) =>
  `SELECT '[' || coalesce(group_concat(json), '') || ']' AS list FROM (${from})`;

type OpTable = "outbox" | "kept";

/** By number, since a record that is sent again goes before those that waited. */
const opsIn = (table: OpTable) =>
  `SELECT '[' || coalesce(group_concat(json ORDER BY json ->> 'seq', rowid), '') || ']' AS list FROM ${table}`;

export interface Answer {
  response: SyncResponse;
  clockOffset: number;
  /** Those of its rows that go straight into boxes. */
  packed: readonly Packed[];
}

/** The device's disk. Its caller makes one call at a time: overlapping transactions are unsafe. */
export class LocalStore {
  private readonly sql: SQLiteDatabase;
  /** As it is on disk. */
  private saved: Sending = { outbox: [], kept: [], progress: NO_PROGRESS };

  private constructor(
    private readonly database: OpenDatabase,
    private readonly userId: string,
  ) {
    this.sql = database.sql;
  }

  /** Anything that another person left is cleared, so their ops are never sent as this one's. */
  static async open(userId: string): Promise<LocalStore | null> {
    const database = await openDatabase();
    if (!database) return null;
    const store = new LocalStore(database, userId);
    await store.prepare().catch(async (error: unknown) => {
      await store.close();
      throw error;
    });
    return store;
  }

  private async prepare(): Promise<void> {
    const { sql, userId } = this;
    // Erased names and messages must not linger in the file's free pages.
    await sql.execAsync("PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY");
    const format = await sql.getFirstAsync<{ user_version: number }>("PRAGMA user_version");
    const due = MIGRATIONS.slice(format?.user_version ?? 0);
    if (due.length > 0) {
      await sql.withTransactionAsync(() =>
        sql.execAsync([...due, `PRAGMA user_version = ${MIGRATIONS.length}`].join(";")),
      );
    }
    const owner = await sql.getFirstAsync<{ protocol: number }>(
      "SELECT protocol FROM owner WHERE userId = ?",
      userId,
    );
    if (owner?.protocol === PROTOCOL) return;
    await sql.withTransactionAsync(async () => {
      if (owner) return this.upgrade(owner.protocol);
      await sql.execAsync(WIPE);
      await sql.runAsync(
        "INSERT INTO owner (userId, clockOffset, protocol) VALUES (?, 0, ?)",
        userId,
        PROTOCOL,
      );
    });
  }

  /** Unsent ops are stored data too, so the server need not know any shape but today's. */
  private async upgrade(from: number): Promise<void> {
    if (from > PROTOCOL) throw new Error("A newer version of the app wrote this store");
    const { sql, userId } = this;
    const rows = upgradeRows(from, await this.list<TableRow>(asList("SELECT json FROM rows")));
    const upgraded = async (table: OpTable) =>
      upgradeOutbox(
        from,
        { userId, rows, outbox: await this.list<QueuedOp>(opsIn(table)) },
        reportCrash,
      );
    const [outbox, kept] = [await upgraded("outbox"), await upgraded("kept")];
    await sql.execAsync("DELETE FROM rows; DELETE FROM outbox; DELETE FROM kept");
    await this.putRows(rows.map((entry) => ({ entry, scope: scopeFor(userId, entry) ?? "" })));
    await this.saveOps("outbox", [], outbox);
    await this.saveOps("kept", [], kept);
    await sql.runAsync("UPDATE owner SET protocol = ?", PROTOCOL);
  }

  /** The rows that are in no box, and the boxes' labels. One statement, since a start waits for it. */
  async loadCurrent(): Promise<SavedReplica & { clockOffset: number }> {
    const found = await this.sql.getFirstAsync<Record<string, string | null>>(
      `SELECT
         (SELECT progress FROM owner) AS progress,
         (SELECT clockOffset FROM owner) AS clockOffset,
         (${asList("SELECT json FROM rows WHERE loads = 'current'")}) AS rows,
         (${asList("SELECT json FROM boxes")}) AS boxes,
         (${asList("SELECT json FROM cursors")}) AS cursors,
         (${opsIn("outbox")}) AS outbox,
         (${opsIn("kept")}) AS kept`,
    );
    const list = <T>(name: string) => JSON.parse(found?.[name] ?? "[]") as T[];
    const [outbox, kept] = [list<QueuedOp>("outbox"), list<KeptOp>("kept")];
    const progress = found?.progress ? (JSON.parse(found.progress) as Progress) : NO_PROGRESS;
    this.saved = { outbox, kept, progress };
    return {
      ...{ outbox, kept, progress },
      rows: list<TableRow>("rows"),
      boxes: list<Box>("boxes"),
      cursors: list<Cursor>("cursors"),
      clockOffset: Number(found?.clockOffset ?? 0),
    };
  }

  rowsIn(boxes: readonly Box[]): Promise<TableRow[]> {
    return this.list(
      asList("SELECT json FROM rows WHERE loads IN (SELECT value FROM json_each(?))"),
      JSON.stringify(boxes.map(({ id }) => id)),
    );
  }

  /** The next start leaves these rows on the disk. */
  async putAway(packed: readonly Packed[]): Promise<void> {
    if (packed.length === 0) return;
    await this.sql.withTransactionAsync(async () => {
      await this.putLabels(packed);
      await this.each(
        packed.flatMap(({ box, rowIds }) => rowIds.map((id) => [box.id, box.table, id])),
        `UPDATE rows SET loads = value ->> 0 FROM json_each(?)
         WHERE (rows.kind, rows.id) = (value ->> 1, value ->> 2)`,
      );
    });
  }

  private putLabels(packed: readonly Packed[]): Promise<void> {
    return this.each(
      packed.map(({ box }) => box),
      "INSERT INTO boxes SELECT value ->> 'id', value FROM json_each(?)",
    );
  }

  /** Makes the disk match, together with the server's answer if there is one. */
  async save({ outbox, kept, progress }: Sending, answer?: Answer) {
    const { saved, sql } = this;
    if (outbox === saved.outbox && progress === saved.progress && !answer) return;
    await sql.withTransactionAsync(async () => {
      await this.saveOps("outbox", saved.outbox, outbox);
      await this.saveOps("kept", saved.kept, kept);
      if (!answer && progress === saved.progress) return;
      if (answer) await this.savePages(answer);
      await sql.runAsync(
        "UPDATE owner SET progress = ?, clockOffset = coalesce(?, clockOffset)",
        JSON.stringify(progress),
        answer?.clockOffset ?? null,
      );
    });
    this.saved = { outbox, kept, progress };
  }

  private async saveOps(table: OpTable, before: readonly QueuedOp[], after: readonly QueuedOp[]) {
    if (before === after) return;
    const [unchanged, staying] = [new Set(before), new Set(after.map(({ id }) => id))];
    await this.each(
      before.flatMap(({ id }) => (staying.has(id) ? [] : id)),
      `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
    );
    await this.each(
      after.filter((op) => !unchanged.has(op)).map((op) => [op.id, JSON.stringify(op)]),
      `INSERT INTO ${table} (id, json) SELECT value ->> 0, value ->> 1 FROM json_each(?) ORDER BY key
       ON CONFLICT (id) DO UPDATE SET json = excluded.json`,
    );
  }

  private async savePages({ response: { pages, dropped }, packed }: Answer): Promise<void> {
    const cleared = [
      ...dropped,
      ...pages.flatMap(({ reload, cursor }) => (reload ? cursor.scope : [])),
    ];
    await this.each(cleared, "DELETE FROM rows WHERE scope IN (SELECT value FROM json_each(?))");
    await this.each(dropped, "DELETE FROM cursors WHERE scope IN (SELECT value FROM json_each(?))");
    await this.each(
      pages.flatMap(({ gone }) => gone.map(({ table, id }) => [table, id])),
      "DELETE FROM rows WHERE (kind, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))",
    );
    await this.putRows(
      pages.flatMap(({ rows, cursor }) => rows.map((entry) => ({ entry, scope: cursor.scope }))),
      packed,
    );
    await this.each(
      pages.map(({ cursor }) => cursor),
      "INSERT OR REPLACE INTO cursors SELECT value ->> 'scope', value FROM json_each(?)",
    );
  }

  private async putRows(
    rows: { entry: TableRow; scope: string }[],
    packed: readonly Packed[] = [],
  ) {
    const boxOf = new Map(
      packed.flatMap(({ box, rowIds }) => rowIds.map((id) => [box.table + id, box.id])),
    );
    await this.each(
      rows.map(({ entry, scope }) => {
        const { table, row } = entry;
        return [table, row.id, scope, boxOf.get(table + row.id) ?? "current", entry];
      }),
      `INSERT INTO rows
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value -> 4 FROM json_each(?) WHERE true
       ON CONFLICT (kind, id) DO UPDATE
       SET scope = excluded.scope, loads = excluded.loads, json = excluded.json`,
    );
    await this.putLabels(packed);
  }

  wipe(): Promise<void> {
    return this.sql.withTransactionAsync(() => this.sql.execAsync(WIPE));
  }

  close(): Promise<void> {
    return this.database.close();
  }

  /** One statement for all the items. */
  private async each(items: unknown[], statement: string): Promise<void> {
    if (items.length > 0) await this.sql.runAsync(statement, JSON.stringify(items));
  }

  private async list<T>(query: string, ...parameters: string[]): Promise<T[]> {
    const found = await this.sql.getFirstAsync<{ list: string }>(query, parameters);
    return JSON.parse(found?.list ?? "[]") as T[];
  }
}
