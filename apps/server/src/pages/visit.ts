import { randomUUID } from "node:crypto";
import type { FastifyReply, FastifyRequest } from "fastify";
import { ApiError } from "@pelada/core";
import type { CommandName, InputOf, Language, Refusal, SyncService } from "@pelada/core";
import { digest } from "../digest";
import { addressOf } from "../http/app";
import { findBearer, renewToken } from "../sign-in/accounts";
import type { CodeParts } from "../sign-in/codes";
import type { Credentials } from "../sign-in/credentials";
import type { Tally } from "../sync/pace";
import type { Page } from "./frame";

export interface PageParts extends CodeParts {
  sync: SyncService;
  credentials: Credentials;
  origin: () => string;
}

export type Visit = Awaited<ReturnType<typeof visitOf>>;

/** Thrown by a step, such as signing in, that must show a page of its own before the rest goes on. */
export class Detour extends Error {
  constructor(readonly page: Page) {
    super("Another page comes first");
  }
}

export const languageOf = ({ headers }: FastifyRequest): Language =>
  /^en\b/i.test(headers["accept-language"] ?? "") ? "en" : "pt";

/** Whichever site the link was tapped on: a page changes something only after `isOwnForm`. */
async function signedInUser(parts: PageParts, request: FastifyRequest, reply: FastifyReply) {
  const { credentials, database, clock } = parts;
  const token = request.cookies[credentials.cookieName];
  if (!token) return null;
  try {
    const { userId, renewsAt } = await findBearer(database, token, clock());
    if (clock() >= renewsAt && request.method === "POST") {
      await renewToken(database, token, clock());
      credentials.setCookie(reply, token);
    }
    return userId;
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

/** What is refused does not count, or asking for someone's name would use up their changes. */
async function counted(changed: Tally, actor: string, change: () => Promise<Refusal | null>) {
  const retryAfterSeconds = Math.ceil(changed.waitMs(actor) / 1000);
  if (retryAfterSeconds > 0) throw new ApiError({ error: "rate_limited", retryAfterSeconds });
  const refusal = await change();
  if (!refusal) changed.add(actor, 1);
  return refusal;
}

type Errand = Parameters<SyncService["attempt"]>[0] & { userId: string };

/** One request for a page: who asks, and what the page can do for them. */
export async function visitOf(
  parts: PageParts,
  changed: Tally,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const sent = parts.credentials.browserKey(request.headers);
  // A form gives no new key: another site's form comes with no cookies, and would replace the old.
  const key = sent ?? (request.method === "POST" ? null : randomUUID());
  if (key) parts.credentials.keepBrowserKey(reply, key);
  return {
    ...parts,
    request,
    reply,
    language: languageOf(request),
    address: addressOf(request),
    /** The page's own address, without its query. */
    path: request.url.replace(/\?.*/, ""),
    params: request.params as Record<string, string | undefined>,
    query: request.query as Record<string, unknown>,
    /** Names this browser without giving its cookie away. Null if it has sent none. */
    browser: sent ? digest(sent) : null,
    /** What only a page that this browser was given can know. */
    seal: key ? digest(`form ${key}`) : "",
    userId: await signedInUser(parts, request, reply),
    /** Runs one of core's commands. Gives its refusal, or null. */
    act<Name extends CommandName>(userId: string, command: Name, input: InputOf<Name>) {
      const op = { id: randomUUID(), command, input, actedAt: parts.clock() };
      return counted(changed, userId, async () => {
        const [result] = await parts.sync.push(userId, [op]);
        return result?.refusal ?? null;
      });
    },
    /** The same for one of core's errands. */
    attempt: (errand: Errand) => counted(changed, errand.userId, () => parts.sync.attempt(errand)),
  };
}
