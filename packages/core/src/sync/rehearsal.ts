import { dequal } from "dequal/lite";
import type { Change } from "../engine/row-set";
import type { QueuedOp } from "./outbox";
import type { Op } from "./protocol";

/** Longer than a finger rests on a control, and too short for the time to matter to a rule. */
const GOOD_FOR_MS = 500;

/** An op that was run ahead of its tap and taken back, with all that it did. */
export interface Rehearsal {
  tapped: Op;
  judged: QueuedOp;
  changes: Change[];
  /** The outbox that it came after. */
  queue: readonly QueuedOp[];
}

/** Whether the tap may be given the rehearsal's result, rows being as they were. */
export function standsFor({ tapped, queue }: Rehearsal, tap: Op, outbox: readonly QueuedOp[]) {
  const since = tap.actedAt - tapped.actedAt;
  return (
    queue === outbox &&
    since >= 0 &&
    since < GOOD_FOR_MS &&
    tapped.command === tap.command &&
    dequal(tapped.input, tap.input)
  );
}
