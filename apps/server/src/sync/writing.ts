import { deliveriesOf, scopesOfChange, TABLE_NAMES } from "@pelada/core";
import type { Commit, Head, Presumed, VersionedChange } from "@pelada/core";
import type { Transaction } from "../database/database";
import { advanceIf } from "./presuming";
import type { Bind } from "./reading";
import { LAYOUTS } from "./tables";

/** The parts of an insert that never change. */
function target(table: string, columns: string[]) {
  const set = columns.filter((name) => name !== '"id"').map((name) => `${name} = excluded.${name}`);
  return {
    upToRows: `insert into ${table} (${columns.join()})
      select ${columns.join()} from json_populate_recordset(null::${table}, `,
    // By upsert, which always goes through the primary key.
    replacing: `on conflict (id) do update set ${set.join()}`,
  };
}
type Target = ReturnType<typeof target>;

const SYNCED = new Map(
  TABLE_NAMES.map((table) => [table, target(LAYOUTS[table].name, LAYOUTS[table].columns)]),
);
const DELETIONS = target("deletions", ["scope", "version", '"table"', "id", "audience", "at"]);
const DELIVERIES = target("deliveries", ['"noticeId"', '"userId"', "source", "urgent", '"dueAt"']);
const SCOPES = target("scopes", ['"id"', "version", "tables"]);
const DEVICES = target("devices", ['"userId"', "id", "seq", "recent"]);

/** Many tables in one statement: one round trip, and foreign keys are checked at its end. */
class Statement {
  readonly parts: string[] = [];
  readonly values: unknown[] = [];
  readonly bind: Bind = (value) => `$${this.values.push(value)}`;

  /** The condition follows each insert's rows. */
  constructor(private readonly condition = "") {}

  /** Each row is JSON. */
  insert({ upToRows }: Target, rows: string[], onConflict = ""): void {
    if (rows.length === 0) return;
    const json = this.bind(`[${rows.join()}]`);
    this.parts.push(`${upToRows}${json}::text::json) ${this.condition} ${onConflict}`);
  }

  get steps(): string {
    return this.parts.map((part, index) => `step${index} as (${part})`).join();
  }

  sendWith(tx: Transaction): void {
    if (this.parts.length > 0) tx.withCommit(`with ${this.steps} select`, this.values);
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

/** All but the heads and the deleting. */
function save(statement: Statement, { changes, now, userId, device }: Commit): void {
  const touched = new Set(changes.map(({ table }) => table));
  for (const [table, into] of SYNCED) {
    if (!touched.has(table)) continue;
    const saved = changes.filter((change) => change.table === table && change.after);
    statement.insert(into, saved.filter(({ before }) => !before).map(stored));
    statement.insert(into, saved.filter(({ before }) => before).map(stored), into.replacing);
  }
  const deleted = changes.filter(({ after }) => !after);
  statement.insert(DELETIONS, deleted.flatMap((change) => tombstones(change, now)).map(encoded));
  statement.insert(DELIVERIES, deliveriesOf(changes).map(encoded));
  // Never backwards: a number that falls is taken for a restore.
  statement.insert(
    DEVICES,
    device ? [encoded({ userId, ...device })] : [],
    `on conflict ("userId", id) do update set seq = excluded.seq, recent = excluded.recent
     where devices.seq < excluded.seq`,
  );
}

export function writeCommit(tx: Transaction, locked: string[], commit: Commit): void {
  const saving = new Statement();
  save(saving, commit);
  saving.insert(SCOPES, commit.heads.map(encoded), SCOPES.replacing);
  // Every locked scope's head is rewritten, for `advanceIf` to see.
  const changed = new Set(commit.heads.map(({ id }) => id));
  const others = locked.filter((id) => !changed.has(id));
  if (others.length > 0)
    saving.parts.push(
      `update scopes set version = version where id = any(${saving.bind(others)}::uuid[])`,
    );
  saving.sendWith(tx);

  // Deleting comes last, so that its cascades also reach the rows just saved.
  const deleting = new Statement();
  const deleted = commit.changes.filter(({ after }) => !after);
  for (const table of deleted.length > 0 ? TABLE_NAMES : []) {
    const ids = deleted.filter((change) => change.table === table).map(({ id }) => id);
    if (ids.length > 0)
      deleting.parts.push(
        `delete from ${LAYOUTS[table].name} where id = any(${deleting.bind(ids)}::uuid[])`,
      );
  }
  deleting.sendWith(tx);
}

/** A whole transaction in one statement, for a commit that changes one scope and deletes nothing. */
export function guardedWrite(presumed: Presumed, commit: Commit): [string, unknown[]] {
  const statement = new Statement("where exists (select from advanced)");
  const advance = advanceIf(presumed, commit.heads[0] as Head, statement.bind);
  save(statement, commit);
  return [`with advanced as (${advance}), ${statement.steps} table advanced`, statement.values];
}

function tombstones(change: VersionedChange, at: number): object[] {
  const { table, id, versions, audience } = change;
  return scopesOfChange(change).flatMap((scope, index) =>
    scope ? { scope, version: versions[index], table, id, audience, at } : [],
  );
}
