import type { Query } from "../engine/query";
import { QuerySet } from "../engine/query-set";
import { countFor, rowsFor } from "../engine/row-set";
import type { Change } from "../engine/row-set";
import type { Held } from "./busy-scopes";
import { decide, oldQueueIds, sentOf } from "./decide";
import type { Outcome, SentStep } from "./decide";
import { recordAfter } from "./devices";
import type { Store } from "./store";
import { scopesOfChange, standingAfter, versioned } from "./versions";

/**
 * Decides a device's ops as if the held rows were all there is, and has the store write the result
 * only if that was so. It takes one round trip. Null means that nothing was written.
 */
export async function presume(
  store: Store,
  held: Held,
  steps: SentStep[],
  now: number,
): Promise<Outcome | null> {
  const { epoch, head, rows } = held;
  const userId = steps[0]?.userId;
  const sent = sentOf(steps);
  const [first] = sent;
  // After a request's first transaction, the device's record is ahead of its mark.
  if (!userId || !first?.isFirst || first.seq <= first.mark.seq) return null;
  const reads = new QuerySet();
  const changes = changesFrom(held, steps, reads, now);
  const staysInside = (change: Change) =>
    change.after && scopesOfChange(change).every((scope) => !scope || scope === head.id);
  if (!changes?.length || !changes.every(staysInside)) return null;

  const { mark, token } = first;
  const answered = sent.map(({ id, seq }) => ({ id, seq, refusal: null }));
  const commit = {
    now,
    userId,
    device: recordAfter(mark, answered),
    ...versioned(changes, [head]),
  };
  // The head vouches for a row that was found by its id.
  const queries = reads.all.filter((read) => !("id" in read.match && rowsFor(rows, read)[0]));
  const count = countFor(rows, queries);
  const opIds = sent.map(({ id }) => id);
  const sender = { userId, mark, token, opIds, oldOpIds: oldQueueIds(sent) };
  const standing = await store.writeIf({ epoch, head, queries, count, ...sender }, commit);
  if (!standing) return null;
  return { refusals: steps.map(() => null), commit, standing: standingAfter(commit, standing) };
}

/** A refusal, a fault or no change may only mean that a row is not held, so the lock decides those. */
function changesFrom({ rows, tables }: Held, steps: SentStep[], reads: QuerySet, now: number) {
  function isLoaded(read: Query): boolean {
    reads.add([read]);
    return tables.get(read.table) === true;
  }
  try {
    const { refusals, missing } = decide(steps, rows, isLoaded, [], now);
    return missing.length > 0 || refusals.some(Boolean) ? null : rows.changes();
  } catch {
    return null;
  } finally {
    rows.undo();
  }
}
