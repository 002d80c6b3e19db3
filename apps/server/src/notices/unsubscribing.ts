import { randomUUID } from "node:crypto";
import type { onRequestHookHandler } from "fastify";
import { z } from "zod";
import { ApiError, PAGES_ROOT, type SyncService } from "@pelada/core";
import type { Clock } from "../clock";
import type { Database } from "../database/database";
import type { App } from "../http/app";
import { findMessageLink, MESSAGE_PAGES } from "./message-links";

export interface UnsubscribeParts {
  database: Database;
  clock: Clock;
  sync: Pick<SyncService, "push">;
}

/** Sets the switch that a message came under. False if the secret is no message's. */
export async function setWanted(parts: UnsubscribeParts, secret: string, on: boolean) {
  const { database, clock, sync } = parts;
  const link = await findMessageLink(database, secret, "stop", clock());
  if (!link) return false;
  const command = link.urgent ? "setUrgentByContact" : "setRemindersByMail";
  await sync.push(link.userId, [{ id: randomUUID(), command, input: { on }, actedAt: clock() }]);
  return true;
}

/** RFC 8058: a mail service posts here with no cookie, in either encoding, and takes no redirect. */
export function addOneClickUnsubscribe(
  app: App,
  parts: UnsubscribeParts,
  limit: onRequestHookHandler,
): void {
  const path = `${PAGES_ROOT}${MESSAGE_PAGES.stopAtOnce}/:secret`;
  const secretIn = (params: unknown) => z.object({ secret: z.string() }).parse(params).secret;
  const options = { schema: { hide: true }, bodyLimit: 1024, onRequest: limit };
  void app.register((scope, _options, done) => {
    scope.addContentTypeParser("*", { parseAs: "string" }, (_request, body, next) =>
      next(null, body),
    );
    scope.post(path, options, async ({ params }) => {
      if (await setWanted(parts, secretIn(params), false)) return { ok: true };
      throw new ApiError({ error: "not_found" });
    });
    // A mail program that does not know the one click opens the address instead.
    scope.get(path, options, ({ params }, reply) =>
      reply.redirect(`${PAGES_ROOT}${MESSAGE_PAGES.stop}/${encodeURIComponent(secretIn(params))}`),
    );
    done();
  });
}
