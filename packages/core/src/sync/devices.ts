import { derivedId } from "../engine/ids";
import { MAX_OPS_PER_REQUEST } from "./protocol";
import type { DeviceMark, NumberedOp, OpResult } from "./protocol";

/** All that the server keeps of a device's ops, however many it has sent. */
export interface DeviceRecord {
  id: string;
  /** The number of the last op that was run. */
  seq: number;
  /** The results that the device may not have heard. */
  recent: (OpResult & { seq: number })[];
}

/** The device and the server disagree on what was sent. Nothing runs until it takes this mark. */
export class OutOfStep extends Error {
  constructor(readonly mark: DeviceMark) {
    super("The device is out of step");
  }
}

type Numbered = Pick<NumberedOp, "id" | "seq">;

/** Where the device must carry on from, if the server has lost ops that it had answered. */
export function markAfterLoss(mark: DeviceMark, stored?: DeviceRecord): DeviceMark | undefined {
  const seq = stored?.seq ?? 0;
  return seq < mark.seq ? { id: mark.id, seq } : undefined;
}

/**
 * A number that was used for another op means that the device's store was copied, as by an
 * iPhone's backup. The copy goes on as a device of its own.
 */
export function checkStep(mark: DeviceMark, ops: Numbered[], stored?: DeviceRecord): void {
  const lost = markAfterLoss(mark, stored);
  if (lost) throw new OutOfStep(lost);
  const clash = ops.find(
    ({ id, seq }) => stored && seq <= stored.seq && !stored.recent.some((each) => each.id === id),
  );
  if (clash) throw new OutOfStep({ id: derivedId("device", mark.id, clash.id), seq: 0 });
}

/** Undefined if all of these ops had been run before. */
export function recordAfter(
  mark: DeviceMark,
  answered: DeviceRecord["recent"],
  stored?: DeviceRecord,
): DeviceRecord | undefined {
  const fresh = answered.filter(({ seq }) => seq > (stored?.seq ?? 0));
  const last = fresh.at(-1);
  if (!last) return undefined;
  const unheard = stored?.recent.filter(({ seq }) => seq > mark.seq) ?? [];
  return { id: mark.id, seq: last.seq, recent: [...unheard, ...fresh].slice(-MAX_OPS_PER_REQUEST) };
}

/** Up to the first op whose number does not rise. The rest are not answered, and so come again. */
export function inOrder(ops: NumberedOp[]): NumberedOp[] {
  const end = ops.findIndex(({ seq }, index) => seq <= (ops[index - 1]?.seq ?? 0));
  return end === -1 ? ops : ops.slice(0, end);
}
