import { Unloaded } from "../engine/query";
import type { Query } from "../engine/query";
import { QuerySet } from "../engine/query-set";
import type { Refusal } from "../engine/refusal";
import { RowSet } from "../engine/row-set";
import { checkStep, recordAfter } from "./devices";
import { MAX_OPS_PER_REQUEST } from "./protocol";
import type { DeviceMark, OpResult } from "./protocol";
import { runStep } from "./step";
import type { Step } from "./step";
import type { Commit, Fetch, LockedStore, UserStanding, Store } from "./store";
import { scopesOfChange, standingAfter, versioned } from "./versions";

/** A step that a device sent, which runs once however often it comes. */
export interface SentStep extends Step {
  sent?: { mark: DeviceMark; id: string; seq: number; token?: string };
}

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
export async function transact(
  store: Store,
  steps: SentStep[],
  clock: () => number,
): Promise<Outcome> {
  const locks = new Set<string>();
  const reads = new QuerySet();
  for (const step of steps) {
    for (const scope of step.scopes) locks.add(scope);
    reads.add(step.reads);
  }
  if (steps.some((step) => step.tellsEveryone)) {
    const unlocked = { fetch: (wanted: Fetch) => store.fetch(wanted), write: () => undefined };
    await attempt(unlocked, steps, locks, reads, clock);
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
  steps: SentStep[],
  locks: Set<string>,
  reads: QuerySet,
  clock: () => number,
): Promise<Outcome | null> {
  const userId = steps[0]?.userId ?? null;
  const sent = steps.map((step) => step.sent).filter((each) => each !== undefined);
  const { mark, token } = sent[0] ?? {};
  // The head of a queue that 0.1.0 left may have been run, and its answer lost.
  const opIds = sent.filter(({ seq }) => seq <= MAX_OPS_PER_REQUEST).map(({ id }) => id);
  const first = await store.fetch({
    queries: reads.all,
    heads: [...locks],
    ...(userId && mark && { device: { userId, id: mark.id }, standingOf: userId, token }),
    ...(userId && opIds.length > 0 && { results: { userId, opIds } }),
  });
  if (mark) checkStep(mark, sent, first.device);
  const recorded = [...first.results, ...(first.device?.recent ?? [])];
  const now = clock();
  // The server's own steps come back to the same row, so their scope's version tells them apart.
  const momentOf = ({ scopes }: Step) => first.heads.find(({ id }) => id === scopes[0])?.version;
  const seeded = steps.map((step) =>
    step.opId ? step : { ...step, seed: `${step.seed}/${momentOf(step) ?? 0}/${now}` },
  );
  const rows = new RowSet();
  let fetched = first.rows;
  for (;;) {
    for (const { table, row } of fetched) rows.put(table, row.id, row);
    const { refusals, missing } = decide(seeded, rows, reads, recorded, now);
    if (missing.length > 0) {
      rows.undo();
      reads.add(missing);
      // The next attempt fetches all that this one found, so it gets further.
      if (store.inTheWay?.()) return null;
      fetched = (await store.fetch({ queries: missing })).rows;
      continue;
    }
    const changes = rows.changes();
    const locked = locks.size;
    for (const change of changes) {
      for (const scope of scopesOfChange(change)) if (scope) locks.add(scope);
    }
    if (locks.size > locked) return null;
    const answered = sent.map(({ id, seq }, at) => ({ id, seq, refusal: refusals[at] ?? null }));
    const device = mark && recordAfter(mark, answered, first.device);
    const commit = { now, userId, device, ...versioned(changes, first.heads) };
    if (changes.length > 0 || device) store.write(commit);
    return { refusals, commit, standing: first.standing && standingAfter(commit, first.standing) };
  }
}

/** Goes on past a step that lacks rows, so that one fetch serves the whole run. */
function decide(steps: Step[], rows: RowSet, reads: QuerySet, recorded: OpResult[], now: number) {
  const isLoaded = (read: Query) => reads.has(read);
  const known = new Map(recorded.map((result) => [result.id, result.refusal]));
  const missing = new QuerySet();
  const refusals = steps.map((step) => {
    const earlier = step.opId ? known.get(step.opId) : undefined;
    if (earlier !== undefined) return earlier;
    try {
      const refusal = runStep(step, rows, isLoaded, { now, guessing: false });
      if (step.opId) known.set(step.opId, refusal);
      return refusal;
    } catch (error) {
      if (error instanceof Unloaded) missing.add(error.queries);
      else if (missing.all.length === 0) throw error;
      return null;
    }
  });
  return { refusals, missing: missing.all };
}
