import type { FastifyRequest } from "fastify";
import { z } from "zod";
import {
  channelsAnswerSchema,
  codeAnswerSchema,
  codeRequestSchema,
  meAnswerSchema,
  verifyAnswerSchema,
  verifyRequestSchema,
  type SyncService,
} from "@pelada/core";
import type { Remember } from "../backup/revocations";
import { digest } from "../digest";
import { addressOf, type App } from "../http/app";
import { answers, SIGNED_IN } from "../http/openapi";
import { closeAccount, revokeToken } from "./accounts";
import { redeemCode, sendCode, type CodeParts } from "./codes";
import { addContactRoutes } from "./contact-routes";
import { addressesOf, asMe, readAccount } from "./contacts";
import type { Credentials } from "./credentials";
import { rememberDevice } from "./known-devices";

export interface SignInParts extends CodeParts {
  credentials: Credentials;
  remember: Remember;
  game: Pick<SyncService, "hasProfile" | "eraseAccount" | "gaveUpContact">;
  /** Told the `sessionId` of a token that was revoked, to close its sockets. */
  onSignedOut?: (sessionId: string) => void;
}

const done = z.object({ ok: z.literal(true) });

export function addSignInRoutes(app: App, parts: SignInParts): void {
  const { database, clock, senders, credentials, game } = parts;
  const askerOf = (request: FastifyRequest) => ({
    address: addressOf(request),
    deviceKey: credentials.deviceKey(request.headers),
  });

  app.get(
    "/auth/channels",
    {
      schema: {
        summary: "Which kinds of contact can get a code",
        response: answers(channelsAnswerSchema),
      },
    },
    () => ({ channels: [...senders.channels] }),
  );

  app.post(
    "/auth/code",
    {
      schema: {
        summary: "Send a sign-in code to a Brazilian mobile or an e-mail address",
        body: codeRequestSchema,
        response: answers(codeAnswerSchema),
      },
    },
    (request) => sendCode(parts, request.body, askerOf(request)),
  );

  app.post(
    "/auth/verify",
    {
      schema: {
        summary: "Exchange a code for a token, which is also set as a cookie",
        body: verifyRequestSchema,
        response: answers(verifyAnswerSchema),
      },
    },
    async (request, reply) => {
      const asker = askerOf(request);
      const { token, userId } = await redeemCode(parts, request.body, asker);
      const firstTime = !(await game.hasProfile(userId));
      credentials.setCookie(reply, token);
      credentials.keepDeviceKey(reply, asker.deviceKey);
      return { token, firstTime, userId };
    },
  );

  app.post(
    "/auth/sign-out",
    {
      schema: {
        summary: "Revoke this device's token. It succeeds also if that is already done",
        security: SIGNED_IN,
        response: answers(done),
      },
    },
    async (request, reply) => {
      const presented = credentials.read(request.headers);
      if (!presented) return { ok: true } as const;
      credentials.clearCookie(reply);
      const userId = await database.transaction([], async (tx) => {
        const owner = await revokeToken(tx, presented.token);
        if (owner) await parts.remember([{ kind: "token", id: digest(presented.token) }]);
        return owner;
      });
      if (userId) {
        parts.onSignedOut?.(digest(presented.token));
        // Its sign-in may be older than a cookie lasts, and now is when it will need a code again.
        const deviceKey = credentials.deviceKey(request.headers);
        await rememberDevice(database, userId, deviceKey, clock());
        credentials.keepDeviceKey(reply, deviceKey);
      }
      return { ok: true } as const;
    },
  );

  app.get(
    "/me",
    {
      onRequest: app.signedIn,
      schema: {
        summary: "Who is signed in",
        security: SIGNED_IN,
        response: answers(meAnswerSchema),
      },
    },
    async ({ userId }) => asMe(await readAccount(database, userId)),
  );

  addContactRoutes(app, parts, askerOf);

  app.delete(
    "/me",
    {
      onRequest: app.signedIn,
      schema: { summary: "Delete my account", security: SIGNED_IN, response: answers(done) },
    },
    async ({ userId }, reply) => {
      // In this order, a failure leaves an account that can still ask again.
      await game.eraseAccount(userId, ...addressesOf(await readAccount(database, userId)));
      await parts.remember([{ kind: "account", id: userId }]);
      await closeAccount(database, userId, clock());
      credentials.clearCookie(reply);
      return { ok: true } as const;
    },
  );
}
