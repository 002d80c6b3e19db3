import {
  ApiError,
  mismatchOf,
  PROTOCOL,
  SIGN_IN_LIMITS,
  syncRequestSchema,
  syncResponseSchema,
} from "@pelada/core";
import type { Op, SyncRequest, SyncResponse, SyncService } from "@pelada/core";
import type { Clock } from "../clock";
import { keysOf, readAllowances, refund } from "../database/allowances";
import type { Database } from "../database/database";
import type { App } from "../http/app";
import { answers, SIGNED_IN } from "../http/openapi";
import { logFailure } from "../log";
import { Outage } from "./outage";
import type { Pace } from "./pace";

export interface SyncParts {
  sync: SyncService;
  database: Database;
  clock: Clock;
  pace: Pace;
}

const isJoin = ({ command }: Op) => command === "joinGroup";

/** The one handler of ops, whether they come by HTTP or by the chat's socket events. */
export async function answerSync(
  parts: SyncParts,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  // A browser's cookie may have changed hands: one person's ops are never run as another's.
  if (request.userId !== userId) throw new ApiError({ error: "signed_out" });
  parts.pace(userId, "ops", request.ops.length);
  return (
    request.ops.some(isJoin) ? syncCountingGuesses(parts, request) : parts.sync.sync(request)
  ).catch((error: unknown) => {
    if (!(error instanceof Outage)) throw error;
    logFailure("Syncing", error);
    throw new ApiError({ error: "unavailable" });
  });
}

/**
 * An account can guess at invite codes no faster than an address can. Each try is counted before it
 * runs, or many sent at once would all find room, and is given back if the code was real.
 */
async function syncCountingGuesses({ sync, database, clock }: SyncParts, request: SyncRequest) {
  const guesses = [
    {
      key: `unknownInvitesPerUser:${request.userId}`,
      limit: SIGN_IN_LIMITS.unknownInvitesPerAddress,
    },
  ];
  const joins = new Set(request.ops.filter(isJoin).map(({ id }) => id));
  await database.transaction(keysOf(guesses), async (tx) => {
    for (let count = 0; count < joins.size; count++) {
      const allowances = await readAllowances(tx, guesses, clock());
      allowances.refuseIfSpent();
      await allowances.spend();
    }
  });
  const response = await sync.sync(request);
  for (const { id, refusal } of response.results) {
    if (joins.delete(id) && refusal?.code !== "invite_invalid") await refund(database, guesses);
  }
  return response;
}

export function addSyncRoute(app: App, parts: SyncParts): void {
  app.post(
    "/sync",
    {
      onRequest: async (request, reply) => {
        await app.signedIn(request, reply);
        parts.pace(request.userId, "requests");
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
      // The schema documents the answer; checking every row again would only slow the hot path.
      serializerCompiler: () => (answer) => JSON.stringify(answer),
    },
    (request) => answerSync(parts, request.userId, request.body),
  );
}
