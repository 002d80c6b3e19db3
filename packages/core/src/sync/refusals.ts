import { dequal } from "dequal/lite";
import type { QueuedOp } from "./outbox";
import { commandOf } from "./step";

type Input = Record<string, unknown>;

export function isNews(op: QueuedOp): boolean {
  return !!op.refusal && !!commandOf(op)?.news?.includes(op.refusal.code);
}

/**
 * Whether the accepted op is the refused one, done again. A request must be about the same things,
 * and change the same fields. A record must also say the same, or something would be lost.
 */
function redoes(accepted: QueuedOp, refused: QueuedOp): boolean {
  if (accepted.command !== refused.command || accepted.seq < refused.seq) return false;
  const [again, first] = [accepted.input, refused.input] as [Input, Input];
  const agrees = (name: string) => dequal(again[name], first[name]);
  const names = Object.keys(first);
  if (commandOf(refused)?.kind === "record") return names.every(agrees);
  const changed = ({ changes }: Input) => Object.keys(changes ?? {});
  return (
    names.filter((name) => /Ids?$/.test(name)).every(agrees) &&
    changed(first).every((name) => changed(again).includes(name))
  );
}

/** Whether a refused op still needs its user: it is not housekeeping or news, and was not redone. */
export function staysFailed(refused: QueuedOp, outbox: readonly QueuedOp[]): boolean {
  if (commandOf(refused)?.quiet || isNews(refused)) return false;
  return !outbox.some((op) => op.state === "accepted" && redoes(op, refused));
}
