import { deliveriesOf, scopesOfChange, TABLE_NAMES } from "@pelada/core";
import type { Commit, VersionedChange } from "@pelada/core";
import type { Transaction } from "../database/database";
import { LAYOUTS } from "./tables";

/** Many tables in one statement: one round trip, and foreign keys are checked at its end. */
class Statement {
  private readonly parts: string[] = [];
  private readonly values: unknown[] = [];

  /** Each row is JSON. */
  insert(table: string, columns: string[], rows: string[], onConflict = ""): void {
    if (rows.length === 0) return;
    const json = `$${this.values.push(`[${rows.join()}]`)}::text::json`;
    this.parts.push(`insert into ${table} (${columns.join()})
      select ${columns.join()} from json_populate_recordset(null::${table}, ${json}) ${onConflict}`);
  }

  /** By upsert, which always goes through the primary key. */
  replace(table: string, columns: string[], rows: string[]): void {
    const set = columns
      .filter((name) => name !== '"id"')
      .map((name) => `${name} = excluded.${name}`);
    this.insert(table, columns, rows, `on conflict (id) do update set ${set.join()}`);
  }

  delete(table: string, ids: string[]): void {
    if (ids.length === 0) return;
    this.parts.push(`delete from ${table} where id = any($${this.values.push(ids)}::uuid[])`);
  }

  sendWith(tx: Transaction): void {
    if (this.parts.length === 0) return;
    const steps = this.parts.map((part, index) => `step${index} as (${part})`);
    tx.withCommit(`with ${steps.join()} select`, this.values);
  }
}

const encoded = (row: object) => JSON.stringify(row);

/** The change keeps its row's JSON, for the answer to the request. */
function stored(change: VersionedChange): string {
  const [version = null, second = null] = change.versions;
  change.json = JSON.stringify(change.after);
  const more = second === null ? "" : `"secondVersion":${second},`;
  const due = change.dueAt === null ? "" : `"dueAt":${change.dueAt},`;
  return `{"version":${String(version)},${more}${due}${change.json.slice(1)}`;
}

export function writeCommit(tx: Transaction, commit: Commit): void {
  const { changes, heads, now, userId, device } = commit;
  const saving = new Statement();
  const deleting = new Statement();
  const touched = new Set(changes.map(({ table }) => table));
  for (const table of TABLE_NAMES.filter((each) => touched.has(each))) {
    const { name, columns } = LAYOUTS[table];
    const own = changes.filter((change) => change.table === table);
    const saved = own.filter(({ after }) => after);
    saving.insert(name, columns, saved.filter(({ before }) => !before).map(stored));
    saving.replace(name, columns, saved.filter(({ before }) => before).map(stored));
    deleting.delete(
      name,
      own.filter(({ after }) => !after).map(({ id }) => id),
    );
  }
  saving.insert(
    "deletions",
    ["scope", "version", '"table"', "id", "audience", "at"],
    changes
      .filter(({ after }) => !after)
      .flatMap((change) => tombstones(change, now))
      .map(encoded),
  );
  saving.insert(
    "deliveries",
    ['"noticeId"', '"userId"', "source", "urgent", '"dueAt"'],
    deliveriesOf(changes).map(encoded),
  );
  saving.replace("scopes", ['"id"', "version", "tables"], heads.map(encoded));
  // Never backwards: a number that falls is taken for a restore.
  saving.insert(
    "devices",
    ['"userId"', "id", "seq", "recent"],
    device ? [encoded({ userId, ...device })] : [],
    `on conflict ("userId", id) do update set seq = excluded.seq, recent = excluded.recent
     where devices.seq < excluded.seq`,
  );
  saving.sendWith(tx);
  // Deleting comes last, so that its cascades also reach the rows just saved.
  deleting.sendWith(tx);
}

function tombstones(change: VersionedChange, at: number): object[] {
  const { table, id, versions, audience } = change;
  return scopesOfChange(change).flatMap((scope, index) =>
    scope ? { scope, version: versions[index], table, id, audience, at } : [],
  );
}
