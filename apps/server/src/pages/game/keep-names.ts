import { keepNamesErrands } from "@pelada/core";
import type { SyncRequest, SyncService } from "@pelada/core";
import { digest } from "../../digest";

/** Someone who answered by link, and now signs up or joins in the app in the same browser. */
export async function keepNames(sync: SyncService, request: SyncRequest, browserKey?: string) {
  const arrives = request.ops.some(({ command }) => ["saveProfile", "joinGroup"].includes(command));
  if (!arrives || !browserKey) return;
  const errands = await sync.look((db) => keepNamesErrands(db, request.userId, digest(browserKey)));
  for (const errand of errands) await sync.attempt(errand);
}
