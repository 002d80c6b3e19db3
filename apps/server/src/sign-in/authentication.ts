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
  }
  interface FastifyRequest {
    userId: string;
  }
}

export interface Caller {
  userId: string;
  /** Names the token without giving it away, so that its sockets can be found at sign-out. */
  sessionId: string;
}

export type Authentication = ReturnType<typeof createAuthentication>;

export function createAuthentication(database: Database, clock: Clock, credentials: Credentials) {
  async function identify(headers: IncomingHttpHeaders) {
    const presented = credentials.read(headers);
    if (!presented) throw new ApiError({ error: "signed_out" });
    return { ...presented, ...(await findBearer(database, presented.token, clock())) };
  }

  return {
    /** For a socket's handshake. Throws an ApiError; renews nothing, as it cannot set a cookie. */
    authenticate: async (headers: IncomingHttpHeaders): Promise<Caller> => {
      const { userId, token } = await identify(headers);
      return { userId, sessionId: digest(token) };
    },
    signedIn: async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
      const { userId, token, inCookie, dueForRenewal } = await identify(request.headers);
      request.userId = userId;
      if (!dueForRenewal) return;
      await renewToken(database, token, clock());
      if (inCookie) credentials.setCookie(reply, token);
    },
  };
}
