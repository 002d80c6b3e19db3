import { z } from "zod";
import { PROTOCOL } from "../engine/protocol";
import { syncRequestSchema } from "./protocol";
import type { SyncRequest } from "./protocol";

const anyRequest = z.union([
  z.object({ protocol: z.int() }),
  // 0.1.0 sent no number.
  z.object({ cursors: z.array(z.unknown()) }).transform(() => ({ protocol: 1 })),
]);

/** Which side must be updated before the two can sync. It is asked before the body is judged. */
export function mismatchOf(body: unknown): "app_outdated" | "server_outdated" | null {
  const protocol = anyRequest.safeParse(body).data?.protocol ?? PROTOCOL;
  if (protocol === PROTOCOL) return null;
  return protocol < PROTOCOL ? "app_outdated" : "server_outdated";
}

/** The request, or why it is turned away. */
export function readSyncRequest(body: unknown): SyncRequest | ReturnType<typeof faultIn> {
  return syncRequestSchema.safeParse(body).data ?? faultIn(body);
}

const faultIn = (body: unknown) =>
  ({ error: mismatchOf(body) ?? "invalid_request", protocol: PROTOCOL }) as const;
