import type { IncomingHttpHeaders } from "node:http";
import type { FastifyReply, FastifyRequest } from "fastify";
import { ApiError } from "@pelada/core";
import type { Clock } from "../clock";
import type { Database } from "../database/database";
import { digest } from "../digest";
import { findBearer, renewToken } from "./accounts";
import type { Credentials } from "./credentials";

declare module "fastify" {
  interface FastifyInstance {
    /** A route's `onRequest` hook: answers 401, 403 or 410, or else sets `request.userId`. */
    signedIn: (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
    /**
     * The same with no round trip, for a token whose last use was good. The route must check
     * `request.bearer` with its own first read, before it does or tells anything.
     */
    signedInLately: (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
  }
  interface FastifyRequest {
    userId: string;
    bearer: { tokenHash: string; stillGood(): void } | null;
  }
}

const MAX_RECENT_TOKENS = 10_000;

export interface Caller {
  userId: string;
  /** Names the token without giving it away, so that its sockets can be found at sign-out. */
  sessionId: string;
}

export type Authentication = ReturnType<typeof createAuthentication>;

export function createAuthentication(database: Database, clock: Clock, credentials: Credentials) {
  /** A use takes the token out until it has been checked, so an ended one gets past only once. */
  const recent = new Map<string, { userId: string; renewsAt: number }>();

  function presentedIn(headers: IncomingHttpHeaders) {
    const presented = credentials.read(headers);
    if (!presented) throw new ApiError({ error: "signed_out" });
    return presented;
  }

  async function checkAndRenew(request: FastifyRequest, reply: FastifyReply) {
    const { token, inCookie } = presentedIn(request.headers);
    const bearer = await findBearer(database, token, clock());
    if (clock() >= bearer.renewsAt) {
      await renewToken(database, token, clock());
      if (inCookie) credentials.setCookie(reply, token);
    }
    return bearer;
  }

  return {
    /** For a socket's handshake. Throws an ApiError; renews nothing, as it cannot set a cookie. */
    authenticate: async (headers: IncomingHttpHeaders): Promise<Caller> => {
      const { token } = presentedIn(headers);
      const { userId } = await findBearer(database, token, clock());
      return { userId, sessionId: digest(token) };
    },
    signedIn: async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
      request.userId = (await checkAndRenew(request, reply)).userId;
    },
    signedInLately: async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
      const tokenHash = digest(presentedIn(request.headers).token);
      const known = recent.get(tokenHash);
      recent.delete(tokenHash);
      const bearer =
        known && clock() < known.renewsAt ? known : await checkAndRenew(request, reply);
      function stillGood(): void {
        if (recent.size === MAX_RECENT_TOKENS) recent.clear();
        recent.set(tokenHash, bearer);
      }
      request.userId = bearer.userId;
      request.bearer = { tokenHash, stillGood };
    },
  };
}
