import { PROTOCOL, upgradeOutbox } from "@pelada/core";
import type { QueuedOp, SavedReplica } from "@pelada/core";
import { reportCrash } from "@/services/crash-reports";

/** How the outbox on screen differs from the one on disk. */
export interface Unsaved {
  /** Missing if 0.1.0 left them. */
  protocol?: number;
  added: QueuedOp[];
  removed: string[];
}

export function unsavedOf(shown: readonly QueuedOp[], saved: readonly QueuedOp[]): Unsaved | null {
  const lackedBy = (ops: readonly QueuedOp[]) => {
    const ids = new Set(ops.map(({ id }) => id));
    return ({ id }: QueuedOp) => !ids.has(id);
  };
  const added = shown.filter(lackedBy(saved));
  const removed = saved.filter(lackedBy(shown)).map(({ id }) => id);
  return added.length + removed.length > 0 ? { protocol: PROTOCOL, added, removed } : null;
}

/** The stored outbox, with what had not reached the disk. */
export function outboxWith(userId: string, saved: SavedReplica, changes: (Unsaved | null)[]) {
  const ops = new Map(saved.outbox.map((op) => [op.id, op]));
  for (const unsaved of changes) {
    if (!unsaved) continue;
    const held = { userId, rows: saved.rows, outbox: unsaved.added };
    const added = upgradeOutbox(unsaved.protocol ?? 1, held, reportCrash);
    for (const op of added) if (!ops.has(op.id)) ops.set(op.id, op);
    for (const id of unsaved.removed) ops.delete(id);
  }
  return [...ops.values()];
}
