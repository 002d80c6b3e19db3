import { randomUUID } from "node:crypto";
import { parseSignInCode } from "@pelada/core";
import type { Backend } from "@pelada/core/testing";
import type { Message, Senders } from "../senders/senders";
import { startServer, type ServerOptions } from "../server";
import { readSettings, type Environment } from "../settings";
import { openSession } from "../sign-in/accounts";
import { redeemCode, sendCode } from "../sign-in/codes";
import { callerOf, type Call } from "./client";
import { withDataDir } from "./data-dir";
import { lastCodeMessage } from "./code-message";
import { createTestClock, type TestClock } from "./test-clock";
import { createTestDatabase, type TestDatabase } from "./test-database";

export interface TestServerOptions extends Pick<ServerOptions, "senders"> {
  clock?: TestClock;
  /** To restart on a database, or share one. Whoever made it removes it. */
  database?: TestDatabase;
  env?: Environment;
}

/** The real server on a free loopback port, with a clock to move and messages kept, not sent. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { clock = createTestClock() } = options;
  const place = options.database ?? (await createTestDatabase());
  const messages: Message[] = [];
  const keeping: Senders = {
    channels: ["sms", "email"],
    send: (message) => Promise.resolve(void messages.push(message)),
  };
  const settings = readSettings({ PORT: "0", ...withDataDir(place.env), ...options.env });
  const server = await startServer({ settings, clock, senders: options.senders ?? keeping });
  const call = callerOf(server.url);

  function lastCode(contact: string): string {
    const message = lastCodeMessage(messages, contact);
    const code = parseSignInCode(message?.text ?? "");
    if (!code) throw new Error(`No code was sent to ${contact}.`);
    return code;
  }

  /** Lets core's made-up people (`Person`, `foundQuinta`) act on this server. */
  const backend: Backend = {
    service: server.sync,
    clock: { now: clock, set: (instant) => clock.set(instant) },
    account: async (contact) => (await openSession(server.database, contact, clock())).userId,
    newId: randomUUID,
  };

  return {
    ...server,
    backend,
    /** For one more made-up group, whose people have accounts of their own. */
    apart(): Backend {
      const prefix = randomUUID();
      return { ...backend, account: (contact) => backend.account(`${prefix}.${contact}`) };
    },
    settings,
    clock,
    place,
    messages,
    call,
    lastCode,
    /** Signs in by code, each contact from an address of its own. Its `call` carries the token. */
    async signIn(contact: string) {
      const parts = {
        database: server.database,
        clock,
        senders: keeping,
        dailyCodeLimit: Infinity,
      };
      const asker = { address: contact };
      await sendCode(parts, { contact }, asker);
      const session = await redeemCode(parts, { contact, code: lastCode(contact) }, asker);
      const callAs: Call = (method, path, rest) =>
        call(method, path, { token: session.token, ...rest });
      return { ...session, call: callAs };
    },
    async close() {
      await server.close();
      if (!options.database) await place.remove();
    },
  };
}
