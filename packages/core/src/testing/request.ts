import { PROTOCOL } from "../engine/protocol";
import type { Cursor, Op, SyncRequest } from "../sync/protocol";

/** The first request of a new device. Made again from the same ops, it is a repeat. */
export function requestOf(userId: string, ops: Op[] = [], since: Cursor[] = []): SyncRequest {
  const numbered = ops.map((op, index) => ({ ...op, seq: index + 1 }));
  return { protocol: PROTOCOL, userId, device: null, ops: numbered, since };
}
