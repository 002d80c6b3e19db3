import { Unloaded } from "../engine/query";
import type { Query } from "../engine/query";
import { QuerySet } from "../engine/query-set";
import type { Refusal } from "../engine/refusal";
import { RowSet } from "../engine/row-set";
import type { OpResult } from "./protocol";
import { runStep } from "./step";
import type { Step } from "./step";
import type { Commit, LockedStore, UserStanding, Store } from "./store";
import { scopesOfChange, standingAfter, versioned } from "./versions";

export interface Outcome {
  /** One for each step. */
  refusals: (Refusal | null)[];
  commit: Commit;
  /** Of the user whose ops these were, just after the commit, if that is known without a read. */
  standing?: UserStanding;
}

/**
 * Runs one user's steps in one transaction: lock, fetch, decide in memory, write. If they write to
 * scopes that were not locked, it starts again with those locked too.
 */
export async function transact(store: Store, steps: Step[], clock: () => number): Promise<Outcome> {
  const locks = new Set<string>();
  const reads = new QuerySet();
  for (const step of steps) {
    for (const scope of step.scopes) locks.add(scope);
    reads.add(step.reads);
  }
  for (;;) {
    const outcome = await store.transaction([...locks], (locked) =>
      attempt(locked, steps, locks, reads, clock),
    );
    if (outcome) return outcome;
  }
}

async function attempt(
  store: LockedStore,
  steps: Step[],
  locks: Set<string>,
  reads: QuerySet,
  clock: () => number,
): Promise<Outcome | null> {
  const userId = steps[0]?.userId ?? null;
  const opIds = steps.flatMap((step) => step.opId ?? []);
  const first = await store.fetch({
    queries: reads.all,
    heads: [...locks],
    results: userId ? { userId, opIds } : undefined,
    standingOf: userId && opIds.length > 0 ? userId : undefined,
  });
  const now = clock();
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
    if (missing.length > 0) {
      rows.undo();
      reads.add(missing);
      fetched = (await store.fetch({ queries: missing })).rows;
      continue;
    }
    const changes = rows.changes();
    const locked = locks.size;
    for (const change of changes) {
      for (const scope of scopesOfChange(change)) if (scope) locks.add(scope);
    }
    if (locks.size > locked) return null;
    const commit = { userId, results, ...versioned(changes, first.heads) };
    if (changes.length + results.length > 0) store.write(commit);
    return { refusals, commit, standing: first.standing && standingAfter(commit, first.standing) };
  }
}

/** Goes on past a step that lacks rows, so that one fetch serves the whole run. */
function decide(steps: Step[], rows: RowSet, reads: QuerySet, recorded: OpResult[], now: number) {
  const isLoaded = (read: Query) => reads.has(read);
  const known = new Map(recorded.map((result) => [result.id, result.refusal]));
  const missing = new QuerySet();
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
      if (error instanceof Unloaded) missing.add(error.queries);
      else if (missing.all.length === 0) throw error;
      return null;
    }
  });
  return { refusals, results, missing: missing.all };
}
