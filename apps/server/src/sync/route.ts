import type { IncomingHttpHeaders } from "node:http";
import {
  ApiError,
  encodeAnswer,
  mismatchOf,
  PROTOCOL,
  syncRequestSchema,
  syncResponseSchema,
} from "@pelada/core";
import type { SyncRequest, SyncResponse } from "@pelada/core";
import type { FastifyReply } from "fastify";
import type { App } from "../http/app";
import { answers, SIGNED_IN } from "../http/openapi";
import { logFailure } from "../log";
import { Outage, TokenEnded } from "./outage";
import { syncWithinLimits, type SyncParts } from "./within-limits";

/** The one handler of ops, whether they come by HTTP or by the chat's socket events. */
export async function answerSync(
  parts: SyncParts,
  userId: string,
  request: SyncRequest,
  token?: string,
): Promise<SyncResponse> {
  // A browser's cookie may have changed hands: one person's ops are never run as another's.
  if (request.userId !== userId) throw new ApiError({ error: "signed_out" });
  parts.pace.ops.spend(userId, request.ops.length);
  return syncWithinLimits(parts, request, token).catch((error: unknown) => {
    if (!(error instanceof Outage) || error instanceof TokenEnded) throw error;
    logFailure("Syncing", error);
    throw new ApiError({ error: "unavailable" });
  });
}

/** One copy of each row. Joining the pieces first would make three, of a page that is large. */
function bytesOf(pieces: string[]): Buffer {
  const bytes = Buffer.allocUnsafe(pieces.reduce((sum, each) => sum + Buffer.byteLength(each), 0));
  let at = 0;
  for (const piece of pieces) at += bytes.write(piece, at);
  return bytes;
}

export function addSyncRoute(
  app: App,
  parts: SyncParts,
  afterSync: (request: SyncRequest, headers: IncomingHttpHeaders) => Promise<void>,
): void {
  app.post(
    "/sync",
    {
      onRequest: async (request, reply) => {
        await app.signedInLately(request, reply);
        parts.pace.requests.spend(request.userId);
      },
      // Before the schema, or an app of another version would take a 400 for a fault of its ops.
      preValidation: (request, _reply, next) => {
        const error = mismatchOf(request.body);
        next(error ? new ApiError({ error, protocol: PROTOCOL }) : undefined);
      },
      schema: {
        summary: "Run ops in order, then get the rows that changed since the cursors",
        security: SIGNED_IN,
        body: syncRequestSchema,
        response: answers(syncResponseSchema),
      },
    },
    async (request, reply) => {
      const { userId, body, bearer } = request;
      const answer = await answerSync(parts, userId, body, bearer?.tokenHash).catch(
        async (error: unknown) => {
          // It says whether the person signed out or deleted the account.
          if (error instanceof TokenEnded) await app.signedIn(request, reply);
          throw error;
        },
      );
      bearer?.stillGood();
      await afterSync(request.body, request.headers);
      // The schema only documents the answer. Bytes are sent as they are.
      const raw: FastifyReply = reply;
      return raw.type("application/json; charset=utf-8").send(bytesOf(encodeAnswer(answer)));
    },
  );
}
