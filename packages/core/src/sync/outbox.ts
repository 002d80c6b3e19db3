import type { Refusal } from "../engine/refusal";
import { MAX_OPS_PER_REQUEST } from "./protocol";
import type { Op, SyncResponse } from "./protocol";
import { commandOf } from "./step";

/** Half of the server's limit on a body, which leaves room for wide characters and cursors. */
const MAX_REQUEST_CHARACTERS = 250_000;

export interface QueuedOp extends Op {
  /** An accepted op is still replayed until the rows that it changed have arrived. */
  state: "waiting" | "accepted" | "refused";
  refusal: Refusal | null;
}

/** The ops for the next request, from the head of the queue. */
export function nextBatch(outbox: readonly QueuedOp[]): Op[] {
  const batch: Op[] = [];
  let characters = 0;
  for (const { id, command, input, actedAt, state } of outbox) {
    if (state !== "waiting") continue;
    characters += JSON.stringify(input).length;
    if (batch.length > 0 && characters > MAX_REQUEST_CHARACTERS) break;
    if (batch.push({ id, command, input, actedAt }) === MAX_OPS_PER_REQUEST) break;
  }
  return batch;
}

/** The outbox after the server's answer. Ops that it leaves alone keep their identity. */
export function settleOutbox(outbox: readonly QueuedOp[], response: SyncResponse): QueuedOp[] {
  const refusals = new Map(response.results.map(({ id, refusal }) => [id, refusal]));
  return outbox
    .map((op): QueuedOp => {
      const refusal = refusals.get(op.id);
      if (refusal === undefined) return op;
      return { ...op, state: refusal ? "refused" : "accepted", refusal };
    })
    .filter((op) => !(op.state === "accepted" && response.caughtUp))
    .filter((op) => !(op.state === "refused" && commandOf(op)?.quiet));
}
