import type { Change } from "../engine/row-set";
import type { AnyRow, TableName } from "../engine/table";
import { timers } from "../rulebook";
import { EncodedRow } from "./encoded";
import { scopesOf } from "./scopes";
import type { Commit, Head, UserStanding, VersionedRow, VersionRange } from "./store";
import { audienceOf } from "./tombstones";

export function scopesOfChange({ table, before, after }: Change): (string | null)[] {
  const row = after ?? before;
  return row ? scopesOf(table, row) : [];
}

/** Versions are taken under the lock, so a late commit can never fall behind a cursor. */
export function versioned(changes: Change[], stored: Head[]): Pick<Commit, "changes" | "heads"> {
  const heads = new Map<string, Head>();
  const before = new Map(stored.map((head) => [head.id, head]));
  function advance(id: string, table: TableName): number {
    let head = heads.get(id);
    if (!head) {
      const { version = 0, tables, forgotten } = before.get(id) ?? {};
      heads.set(id, (head = { id, version, tables: { ...tables }, forgotten }));
    }
    return (head.tables[table] = ++head.version);
  }
  return {
    changes: changes.map((change) => {
      const { table, id, before, after } = change;
      const versions = scopesOfChange(change).map((scope) =>
        scope ? advance(scope, table) : null,
      );
      const dueAt = after ? nextDue(table, after) : null;
      const audience = before && !after ? audienceOf(table, before) : undefined;
      return { table, id, before, after, versions, dueAt, audience, json: undefined };
    }),
    heads: [...heads.values()],
  };
}

function nextDue(table: TableName, row: AnyRow): number | null {
  let next: number | null = null;
  for (const timer of timers) {
    const dueAt = timer.table === table ? timer.dueAt(row) : null;
    if (dueAt !== null) next = Math.min(dueAt, next ?? dueAt);
  }
  return next;
}

/** Unknown after a change to a membership, which can give or take a scope. */
export function standingAfter(commit: Commit, before: UserStanding): UserStanding | undefined {
  if (commit.changes.some(({ table }) => table === "memberships" || table === "groups"))
    return undefined;
  const untouched = before.heads.filter(({ id }) => !commit.heads.some((head) => head.id === id));
  return { ...before, heads: [...untouched, ...commit.heads] };
}

/**
 * The range, if it is exactly what this commit wrote to the scope, and so need not be read back.
 * Each change takes the next version, so counting them shows that nobody else's lies between.
 */
export function rangeWrittenBy(commit: Commit, range: VersionRange): VersionedRow[] | undefined {
  const { scope, after, upTo, limit, history } = range;
  if (history || commit.heads.find(({ id }) => id === scope)?.version !== upTo) return undefined;
  const written: VersionedRow[] = [];
  for (const change of commit.changes) {
    const version = change.versions[scopesOfChange(change).indexOf(scope)];
    const { table, id, audience, json, after: row } = change;
    if (!version) continue;
    written.push(
      json
        ? new EncodedRow(table, version, `{"table":"${table}","row":${json}}`, row)
        : { table, id, version, row: row ?? null, audience },
    );
  }
  return written.length === upTo - after ? written.slice(0, limit) : undefined;
}
