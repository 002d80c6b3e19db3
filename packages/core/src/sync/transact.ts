import type { Query } from "../engine/query";
import { QuerySet } from "../engine/query-set";
import { RowSet } from "../engine/row-set";
import type { BusyScopes, Reading } from "./busy-scopes";
import { decide, oldQueueIds, sentOf } from "./decide";
import type { Outcome, SentStep } from "./decide";
import { checkStep, recordAfter } from "./devices";
import { lockMore } from "./more-locks";
import { presume } from "./presume";
import type { Step } from "./step";
import type { Fetch, LockedStore, Store } from "./store";
import { scopesOfChange, standingAfter, versioned } from "./versions";

/** A longer run has paid for its round trip, and holding its rows would only slow it. */
const FEW_STEPS = 10;

interface Work {
  steps: SentStep[];
  clock: () => number;
  /** It grows from one attempt to the next, and so do the reads. */
  locks: Set<string>;
}

const isSmall = ({ steps, locks }: Work) => locks.size === 1 && steps.length <= FEW_STEPS;

/** Runs one user's steps in one transaction: from held rows if it can, and else under the locks. */
export async function transact(
  store: Store,
  busy: BusyScopes,
  steps: SentStep[],
  clock: () => number,
): Promise<Outcome> {
  const locks = new Set(steps.flatMap(({ scopes }) => scopes));
  const [scope = ""] = locks;
  const work = { steps, clock, locks };
  return busy.using(scope, async (held) => {
    const canPresume = held && held.tables.size > 0 && isSmall(work);
    const outcome =
      (canPresume && (await presume(store, held, steps, clock()))) ||
      (await underLocks(store, busy, work));
    busy.follow(outcome.commit);
    return outcome;
  });
}

/**
 * Lock, fetch, decide in memory, write. If the steps write to other scopes, which it cannot lock
 * there and then, it starts again with those locked too.
 */
async function underLocks(store: Store, busy: BusyScopes, work: Work): Promise<Outcome> {
  const { steps, locks } = work;
  const reads = new QuerySet();
  for (const step of steps) reads.add(Array.isArray(step.reads) ? step.reads : step.reads());
  if (steps.some((step) => step.tellsEveryone)) {
    const unlocked: LockedStore = {
      fetch: (wanted) => store.fetch(wanted),
      tryLocks: () => Promise.resolve(false),
      write: () => undefined,
    };
    await attempt(unlocked, busy, work, reads);
  }
  for (;;) {
    const done = await store.transaction([...locks], (locked) =>
      attempt(locked, busy, work, reads),
    );
    if (done?.reading) busy.learn(done.reading);
    if (done) return done.outcome;
  }
}

async function attempt(
  store: LockedStore,
  busy: BusyScopes,
  work: Work,
  reads: QuerySet,
): Promise<{ outcome: Outcome; reading?: Reading } | null> {
  const { steps, clock, locks } = work;
  const userId = steps[0]?.userId ?? null;
  const sent = sentOf(steps);
  const { mark, token } = sent[0] ?? {};
  const opIds = oldQueueIds(sent);
  const [scope = ""] = locks;
  const teaches = mark && isSmall(work);
  const read: Pick<Reading, "tables" | "rows"> = { tables: [], rows: [] };
  const rows = new RowSet();
  async function fetch(wanted: Fetch) {
    const more = busy.toLoad(scope, teaches ? wanted.queries : []);
    const fetched = await store.fetch({ ...wanted, queries: wanted.queries.concat(more.queries) });
    for (const { table, row } of fetched.rows) rows.put(table, row.id, row);
    read.tables.push(...more.tables);
    read.rows = read.rows.concat(fetched.rows);
    return fetched;
  }

  const first = await fetch({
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
  const isLoaded = (query: Query) => reads.has(query);
  let decided = decide(seeded, rows, isLoaded, recorded, now);
  while (decided.missing.length > 0) {
    rows.undo();
    reads.add(decided.missing);
    // The next attempt fetches all that this one found, so it gets further.
    if (store.inTheWay?.()) return null;
    await fetch({ queries: decided.missing });
    decided = decide(seeded, rows, isLoaded, recorded, now);
  }

  const { refusals } = decided;
  const changes = rows.changes();
  const locked = new Set(locks);
  for (const change of changes) {
    for (const each of scopesOfChange(change)) if (each) locks.add(each);
  }
  let { heads } = first;
  if (locks.size > locked.size) {
    rows.undo();
    const more = [...locks].slice(locked.size);
    const theirs = await lockMore(store, { locked, more }, reads.all, rows);
    if (!theirs) return null;
    heads = heads.concat(theirs);
  }

  const answered = sent.map(({ id, seq }, at) => ({ id, seq, refusal: refusals[at] ?? null }));
  const device = mark && recordAfter(mark, answered, first.device);
  const commit = { now, userId, device, ...versioned(changes, heads) };
  if (changes.length > 0 || device) store.write(commit);
  const { standing } = first;
  const [head] = first.heads;
  return {
    outcome: { refusals, commit, standing: standing && standingAfter(commit, standing) },
    reading: teaches && standing && head ? { ...read, epoch: standing.epoch, head } : undefined,
  };
}
