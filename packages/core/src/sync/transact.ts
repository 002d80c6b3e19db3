import { queryKey, Unloaded } from "../engine/query";
import type { Query } from "../engine/query";
import type { Refusal } from "../engine/refusal";
import { RowSet } from "../engine/row-set";
import type { Change } from "../engine/row-set";
import type { AnyRow, TableName } from "../engine/table";
import { timers } from "../rulebook";
import type { OpResult } from "./protocol";
import { scopesOf } from "./scopes";
import { runStep } from "./step";
import type { Step } from "./step";
import type { Commit, Head, LockedStore, Store } from "./store";

export interface Outcome {
  /** One for each step. */
  refusals: (Refusal | null)[];
  commit: Commit;
}

/**
 * Runs one user's steps in one transaction: lock, fetch, decide in memory, write. If they write to
 * scopes that were not locked, it starts again with those locked too.
 */
export async function transact(store: Store, steps: Step[], clock: () => number): Promise<Outcome> {
  const locks = new Set(steps.flatMap((step) => step.scopes));
  const reads = new Map(steps.flatMap((step) => step.reads).map((read) => [queryKey(read), read]));
  for (;;) {
    const outcome = await store.transaction([...locks], (locked) =>
      attempt(locked, steps, locks, reads, clock()),
    );
    if (outcome) return outcome;
  }
}

async function attempt(
  store: LockedStore,
  steps: Step[],
  locks: Set<string>,
  reads: Map<string, Query>,
  now: number,
): Promise<Outcome | null> {
  const userId = steps[0]?.userId ?? null;
  const opIds = steps.flatMap((step) => step.opId ?? []);
  const first = await store.fetch({
    queries: [...reads.values()],
    heads: [...locks],
    results: userId ? { userId, opIds } : undefined,
  });
  // The server's own steps come back to the same row, so the scopes' versions tell them apart.
  const moment = first.heads.reduce((sum, head) => sum + head.version, 0);
  const seeded = steps.map((step) =>
    step.opId ? step : { ...step, seed: `${step.seed}/${moment}/${now}` },
  );
  const rows = new RowSet();
  let fetched = first.rows;
  for (;;) {
    for (const { table, row } of fetched) rows.put(table, row.id, row);
    const { refusals, results, missing } = decide(seeded, rows, reads, first.results, now);
    if (missing.size > 0) {
      rows.undo();
      for (const [key, read] of missing) reads.set(key, read);
      fetched = (await store.fetch({ queries: [...missing.values()] })).rows;
      continue;
    }
    const changes = rows.changes();
    const locked = locks.size;
    for (const scope of changes.flatMap(scopesOfChange)) if (scope) locks.add(scope);
    if (locks.size > locked) return null;
    const commit = { ...versioned(changes, first.heads), userId, results };
    if (changes.length + results.length > 0) await store.write(commit);
    return { refusals, commit };
  }
}

/** Goes on past a step that lacks rows, so that one fetch serves the whole run. */
function decide(
  steps: Step[],
  rows: RowSet,
  reads: Map<string, Query>,
  recorded: OpResult[],
  now: number,
) {
  const isLoaded = (read: Query) => reads.has(queryKey(read));
  const known = new Map(recorded.map((result) => [result.id, result.refusal]));
  const missing = new Map<string, Query>();
  const results: OpResult[] = [];
  const refusals = steps.map((step) => {
    const earlier = step.opId ? known.get(step.opId) : undefined;
    if (earlier !== undefined) return earlier;
    try {
      const refusal = runStep(step, rows, isLoaded, { now, guessing: false });
      if (step.opId) {
        known.set(step.opId, refusal);
        results.push({ id: step.opId, refusal });
      }
      return refusal;
    } catch (error) {
      if (error instanceof Unloaded) {
        for (const read of error.queries) missing.set(queryKey(read), read);
      } else if (missing.size === 0) throw error;
      return null;
    }
  });
  return { refusals, results, missing };
}

export function scopesOfChange({ table, before, after }: Change): (string | null)[] {
  const row = after ?? before;
  return row ? scopesOf(table, row) : [];
}

/** Versions are taken under the lock, so a late commit can never fall behind a cursor. */
function versioned(changes: Change[], before: Head[]): Pick<Commit, "changes" | "heads"> {
  const stored = new Map(before.map((head) => [head.id, head]));
  const heads = new Map<string, Head>();
  const advance = (id: string, table: TableName) => {
    const head = heads.get(id) ?? stored.get(id) ?? { id, version: 0, tables: {} };
    const version = head.version + 1;
    heads.set(id, { id, version, tables: { ...head.tables, [table]: version } });
    return version;
  };
  return {
    changes: changes.map((change) => ({
      ...change,
      versions: scopesOfChange(change).map((scope) =>
        scope ? advance(scope, change.table) : null,
      ),
      dueAt: change.after ? nextDue(change.table, change.after) : null,
    })),
    heads: [...heads.values()],
  };
}

function nextDue(table: TableName, row: AnyRow): number | null {
  const times = timers.flatMap((timer) => (timer.table === table ? (timer.dueAt(row) ?? []) : []));
  return times.length > 0 ? Math.min(...times) : null;
}
