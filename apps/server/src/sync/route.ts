import { ApiError, syncRequestSchema, syncResponseSchema } from "@pelada/core";
import type { SyncRequest, SyncResponse, SyncService } from "@pelada/core";
import type { App } from "../http/app";
import { answers, SIGNED_IN } from "../http/openapi";
import { logFailure } from "../log";
import { Outage } from "./store";

/** The one handler of ops, whether they come by HTTP or by the chat's socket events. */
export async function answerSync(
  sync: SyncService,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  // A browser's cookie may have changed hands: one person's ops are never run as another's.
  if (request.userId !== userId) throw new ApiError({ error: "signed_out" });
  return sync.sync(request).catch((error: unknown) => {
    if (!(error instanceof Outage)) throw error;
    logFailure("Syncing", error);
    throw new ApiError({ error: "unavailable" });
  });
}

export function addSyncRoute(app: App, sync: SyncService): void {
  app.post(
    "/sync",
    {
      onRequest: app.signedIn,
      schema: {
        summary: "Run ops in order, then get the rows that changed since the cursors",
        security: SIGNED_IN,
        body: syncRequestSchema,
        response: answers(syncResponseSchema),
      },
      // The schema documents the answer; checking every row again would only slow the hot path.
      serializerCompiler: () => (answer) => JSON.stringify(answer),
    },
    (request) => answerSync(sync, request.userId, request.body),
  );
}
