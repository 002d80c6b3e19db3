import type { z } from "zod";
import type { OpEvent } from "../engine/command";
import type { Reader } from "../engine/query";
import { parseContact, parseInviteLink, parseSignInCode } from "../input";
import {
  ApiError,
  CODE_DIGITS,
  CODE_LIFETIME_MS,
  codeRequestSchema,
  judgeCode,
  newCode,
  verifyRequestSchema,
} from "../sign-in";
import type { ApiErrorBody, SentCode } from "../sign-in";
import { readSyncRequest } from "../sync/request";
import { memoryBackend } from "./backend";
import { marketplaceRoutes } from "./search-in-memory";
import { StandInRooms } from "./stand-in-rooms";
import type { Listener } from "./stand-in-rooms";

/** A signed-in GET that a topic adds. It gives undefined if the path is not its own. */
export type StandInRoute = (request: {
  db: Reader;
  userId: string;
  now: number;
  path: string;
}) => unknown;

const TOPIC_ROUTES: StandInRoute[] = [marketplaceRoutes];

interface Request {
  token?: string | null;
  body?: unknown;
}

function fail(error: ApiErrorBody["error"]): never {
  throw new ApiError({ error });
}

const read = <T>(schema: z.ZodType<T>, body: unknown): T =>
  schema.safeParse(body).data ?? fail("invalid_request");
const addressOf = (typed: string) => parseContact(typed)?.address ?? fail("invalid_contact");

/** The server's endpoints and socket in memory, over the same commands. It has no rate limits. */
export function createStandIn() {
  const memory = memoryBackend();
  const { service, clock, newId, store } = memory;
  const rooms = new StandInRooms();
  const codes = new Map<string, SentCode>();
  const accounts = new Map<string, string>();
  const tokens = new Map<string, string>();
  let codesSent = 0;
  service.announceIn(rooms);

  function account(contact: string): string {
    const userId = accounts.get(contact) ?? newId();
    accounts.set(contact, userId);
    return userId;
  }

  function openSession(contact: string) {
    const session = { token: newId(), userId: account(contact) };
    tokens.set(session.token, session.userId);
    return session;
  }

  function callerOf(token: Request["token"]) {
    const id = tokens.get(token ?? "") ?? fail("signed_out");
    const own = [...accounts].flatMap(([contact, userId]) => (userId === id ? contact : []));
    const by = (channel: string) => own.find((each) => parseContact(each)?.channel === channel);
    const contacts = { sms: by("sms") ?? null, email: by("email") ?? null };
    return { id, contact: contacts.sms ?? contacts.email ?? fail("account_deleted"), contacts };
  }

  /** Gives the contact that the code was sent to. */
  function spendCode(body: unknown): string {
    const typed = read(verifyRequestSchema, body);
    const contact = addressOf(typed.contact);
    const sent = codes.get(contact);
    const verdict = judgeCode(
      sent,
      parseSignInCode(typed.code) ?? fail("invalid_code"),
      clock.now(),
    );
    if (!verdict.accepted) {
      if (sent) sent.wrongTries = verdict.wrongTries ?? sent.wrongTries;
      throw new ApiError(verdict.refusal);
    }
    codes.delete(contact);
    return contact;
  }

  const removing =
    (channel: "sms" | "email") =>
    async ({ token }: Request) => {
      const { id, contacts } = callerOf(token);
      if (!contacts[channel === "sms" ? "email" : "sms"]) fail("only_contact");
      if (accounts.delete(contacts[channel] ?? "")) await service.gaveUpContact(id);
      return callerOf(token);
    };

  function sync({ token, body }: Request) {
    const { id } = callerOf(token);
    const request = readSyncRequest(body);
    if ("error" in request) throw new ApiError(request);
    return request.userId === id ? service.sync(request) : fail("signed_out");
  }

  const routes: Record<string, (request: Request) => unknown> = {
    "GET /auth/channels": () => ({ channels: ["sms", "email"] }),
    "POST /auth/code": ({ body }) => {
      const contact = addressOf(read(codeRequestSchema, body).contact);
      codes.set(contact, newCode(String(++codesSent).padStart(CODE_DIGITS, "7"), clock.now()));
      return { contact, expiresInSeconds: CODE_LIFETIME_MS / 1000 };
    },
    "POST /auth/verify": async ({ body }) => {
      const session = openSession(spendCode(body));
      return { ...session, firstTime: !(await service.hasProfile(session.userId)) };
    },
    "POST /auth/sign-out": ({ token }) => {
      tokens.delete(token ?? "");
      return { ok: true };
    },
    "GET /me": ({ token }) => callerOf(token),
    "POST /me/contacts": async ({ token, body }) => {
      const [{ id, contacts }, contact] = [callerOf(token), spendCode(body)];
      if ((accounts.get(contact) ?? id) !== id) fail("contact_taken");
      const old = contacts[contact.includes("@") ? "email" : "sms"];
      accounts.delete(old ?? "");
      accounts.set(contact, id);
      if (old && old !== contact) await service.gaveUpContact(id);
      return callerOf(token);
    },
    "DELETE /me/contacts/sms": removing("sms"),
    "DELETE /me/contacts/email": removing("email"),
    "DELETE /me": async ({ token }) => {
      const { id, contacts } = callerOf(token);
      const own = Object.values(contacts).filter((contact) => contact !== null);
      await service.eraseAccount(id, ...own);
      for (const contact of own) accounts.delete(contact);
      return { ok: true };
    },
    "POST /sync": sync,
  };

  async function route(method: string, path: string, request: Request): Promise<unknown> {
    const fixed = routes[`${method} ${path}`];
    if (fixed) return fixed(request);
    if (path.startsWith("/invites/")) {
      const code = parseInviteLink(path.slice("/invites/".length))?.code;
      return (code && (await service.previewInvite(code))) ?? fail("not_found");
    }
    const asked = { db: store.rows, userId: callerOf(request.token).id, now: clock.now(), path };
    return (
      TOPIC_ROUTES.map((answer) => answer(asked)).find((body) => body !== undefined) ??
      fail("not_found")
    );
  }

  async function call(method: string, path: string, request: Request = {}) {
    try {
      return { status: 200, body: await route(method, path, request) };
    } catch (error) {
      if (error instanceof ApiError) return { status: error.status, body: error.body };
      throw error;
    }
  }

  return {
    backend: { ...memory, account: (contact: string) => Promise.resolve(account(contact)) },
    call,
    openSession,
    lastCode: (contact: string) => codes.get(addressOf(contact))?.codeHash ?? "",
    /** Rejects with an ApiError, as the handshake does. */
    async connect(token: string, listener: Listener) {
      const close = rooms.join(listener, await service.roomsOf(callerOf(token).id));
      const send = async (_event: OpEvent, body: unknown) =>
        (await call("POST", "/sync", { token, body })).body;
      return { send, close };
    },
  };
}
