import type { Refusal } from "../engine/refusal";
import { DAY } from "../engine/time";
import { MAX_OPS_PER_REQUEST } from "./protocol";
import type { DeviceMark, NumberedOp, SyncResponse } from "./protocol";
import { staysFailed } from "./refusals";
import { commandOf } from "./step";

/** Half of the server's limit on a body, which leaves room for wide characters and cursors. */
const MAX_REQUEST_CHARACTERS = 250_000;

/** A day longer than the server's seven daily snapshots reach back. */
export const RECORDS_KEPT_FOR = 8 * DAY;

export interface QueuedOp extends NumberedOp {
  /** An accepted op is still replayed until the rows that it changed have arrived. */
  state: "waiting" | "accepted" | "refused";
  refusal: Refusal | null;
  /** Its rule reads rows that were on the disk at the tap. It is not sent until it has been run. */
  unjudged?: true;
}

/** A record that the server has, held in case a restore loses it. */
export interface KeptOp extends QueuedOp {
  keptAt: number;
}

/** How far a device has got with the server. */
export interface Progress {
  /** Null until an op has been answered. */
  device: DeviceMark | null;
  /** The server's, when it last answered. */
  epoch: string | null;
  /** The time of that answer. Whatever the device does next is later, whatever its clock says. */
  heardAt?: number;
  /** The server was put back to an earlier copy, and the person has yet to be told. */
  wentBack: boolean;
}

export const NO_PROGRESS: Progress = { device: null, epoch: null, wentBack: false };

export interface Sending {
  outbox: readonly QueuedOp[];
  kept: readonly KeptOp[];
  progress: Progress;
}

export const isSendable = ({ state, unjudged }: QueuedOp) => state === "waiting" && !unjudged;

/** The ops for the next request, from the head of the queue. */
export function nextBatch(outbox: readonly QueuedOp[]): NumberedOp[] {
  const batch: NumberedOp[] = [];
  let characters = 0;
  for (const { id, seq, command, input, actedAt, state, unjudged } of outbox) {
    if (state !== "waiting") continue;
    if (unjudged) break;
    characters += JSON.stringify(input).length;
    if (batch.length > 0 && characters > MAX_REQUEST_CHARACTERS) break;
    if (batch.push({ id, seq, command, input, actedAt }) === MAX_OPS_PER_REQUEST) break;
  }
  return batch;
}

/** A whole request's worth of ops, or more, is waiting. */
export const isLong = (outbox: readonly QueuedOp[]) =>
  outbox.at(-MAX_OPS_PER_REQUEST)?.state === "waiting";

export function nextSeq({ outbox, progress }: Sending): number {
  return outbox.reduce((last, { seq }) => Math.max(last, seq), progress.device?.seq ?? 0) + 1;
}

const isRecord = (op: QueuedOp) => commandOf(op)?.kind === "record";

/** After the server's answer. Ops that it leaves alone keep their identity. */
export function settle(before: Sending, response: SyncResponse): Sending {
  const { device, epoch, now, caughtUp } = response;
  const was = before.progress;
  const lost = device !== null && device.id === was.device?.id && device.seq < was.device.seq;
  const { outbox, kept } = lost ? sendingAgain(before, device.seq) : before;
  const refusals = new Map(response.results.map(({ id, refusal }) => [id, refusal]));
  const judged = outbox.map((op): QueuedOp => {
    const refusal = refusals.get(op.id);
    if (refusal === undefined) return op;
    return { ...op, state: refusal ? "refused" : "accepted", refusal };
  });
  const isDone = (op: QueuedOp) => op.state === "accepted" && caughtUp;
  return {
    outbox: judged.filter(
      (op) => !isDone(op) && (op.state !== "refused" || staysFailed(op, judged)),
    ),
    kept: [
      ...kept.filter(({ keptAt }) => now - keptAt < RECORDS_KEPT_FOR),
      ...judged.filter((op) => isDone(op) && isRecord(op)).map((op) => ({ ...op, keptAt: now })),
    ],
    progress: {
      device,
      epoch,
      heardAt: now,
      wentBack: was.wentBack || lost || (was.epoch ?? epoch) !== epoch,
    },
  };
}

/**
 * Records past the server's last op wait again, in their first order and under their first numbers.
 * Requests do not: what was asked for days ago may not be wanted now.
 */
function sendingAgain({ outbox, kept }: Sending, serverHas: number): Omit<Sending, "progress"> {
  const isLost = (op: QueuedOp) => op.state === "accepted" && op.seq > serverHas;
  const again = [...kept, ...outbox]
    .filter((op) => isLost(op) && isRecord(op))
    .map((op): QueuedOp => ({ ...op, state: "waiting" }));
  return {
    outbox: [...again, ...outbox.filter((op) => !isLost(op))],
    kept: kept.filter((op) => !isLost(op)),
  };
}
