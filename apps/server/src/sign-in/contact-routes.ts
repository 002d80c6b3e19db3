import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { ApiError, channelSchema, meAnswerSchema, verifyRequestSchema } from "@pelada/core";
import type { SyncService } from "@pelada/core";
import type { Remember } from "../backup/revocations";
import type { Connection } from "../database/database";
import type { App } from "../http/app";
import { answers, SIGNED_IN } from "../http/openapi";
import { channelOf } from "../senders/senders";
import { accountWith } from "./accounts";
import type { Asker } from "./code-limits";
import { spendCode, type CodeParts } from "./codes";
import { asMe, markOf, putContact, readAccount } from "./contacts";

export function addContactRoutes(
  app: App,
  parts: CodeParts & { remember: Remember; game: Pick<SyncService, "gaveUpContact"> },
  askerOf: (request: FastifyRequest) => Asker,
): void {
  const { database, clock, senders, remember, game } = parts;

  async function change(tx: Connection, id: string, to: Parameters<typeof putContact>[2]) {
    const account = await readAccount(tx, id);
    const { [to.channel]: old, ...others } = asMe(account).contacts;
    if (old === to.address) return { me: asMe(account), ended: [] };
    const canSignIn = Object.values<string | null>({ ...others, new: to.address }).some(
      (address) => address && senders.channels.includes(channelOf(address)),
    );
    if (!canSignIn) throw new ApiError({ error: "only_contact" });
    const changed = await putContact(tx, account, to, clock());
    const ended = { kind: "contact", id, secret: markOf(account, to.channel) } as const;
    return { me: asMe(changed), ended: old ? [ended] : [] };
  }

  /** After the commit: the record of a change that failed would end a contact that is still theirs. */
  async function recorded({ me, ended }: Awaited<ReturnType<typeof change>>) {
    await remember(ended);
    if (ended.length > 0) await game.gaveUpContact(me.id);
    return me;
  }

  app.post(
    "/me/contacts",
    {
      onRequest: app.signedIn,
      schema: {
        summary:
          "Add or replace my phone number or e-mail address, with a code sent to the new one",
        security: SIGNED_IN,
        body: verifyRequestSchema,
        response: answers(meAnswerSchema),
      },
    },
    (request) =>
      spendCode(parts, request.body, askerOf(request), async (tx, address) => {
        // Said only to someone who has the code, so it tells no stranger who has an account.
        const owner = await accountWith(tx, address);
        if (owner && owner !== request.userId) throw new ApiError({ error: "contact_taken" });
        return change(tx, request.userId, { channel: channelOf(address), address });
      }).then(recorded),
  );

  app.delete(
    "/me/contacts/:channel",
    {
      onRequest: app.signedIn,
      schema: {
        summary: "Remove one of my two contacts",
        security: SIGNED_IN,
        params: z.object({ channel: channelSchema }),
        response: answers(meAnswerSchema),
      },
    },
    ({ userId, params: { channel } }) =>
      database
        .transaction([], (tx) => change(tx, userId, { channel, address: null }))
        .then(recorded),
  );
}
