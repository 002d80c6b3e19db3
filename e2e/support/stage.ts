import { randomUUID } from "node:crypto";
import { subscribe } from "node:diagnostics_channel";
import type { IncomingMessage } from "node:http";
import { parseSignInCode } from "@pelada/core";
import type { Backend } from "@pelada/core/testing";
import type { Browser, BrowserContextOptions, Page } from "@playwright/test";
import type { Message } from "../../apps/server/src/senders/senders";
import { startServer } from "../../apps/server/src/server";
import { readSettings } from "../../apps/server/src/settings";
import type { Environment } from "../../apps/server/src/settings";
import { openSession } from "../../apps/server/src/sign-in/accounts";
import { createCredentials } from "../../apps/server/src/sign-in/credentials";
import { lastCodeMessage } from "../../apps/server/src/testing/code-message";
import { SMALL_PHONE } from "../../scripts/lib/chromium";
import { trackSockets } from "./in-page";

export type Stage = Awaited<ReturnType<typeof startStage>>;

/** The real server in this process, with a clock that runs on from wherever it is set. */
export async function startStage(env: Environment, start: number) {
  let offset = start - Date.now();
  const now = () => Date.now() + offset;
  const messages: Message[] = [];
  const settings = readSettings({ PORT: "0", ...env });
  const server = await startServer({
    settings,
    clock: now,
    senders: {
      channels: ["sms", "email"],
      send: (message) => Promise.resolve(void messages.push(message)),
    },
  });
  const backend: Backend = {
    service: server.sync,
    clock: { now, set: (instant) => void (offset = instant - Date.now()) },
    account: async (contact) => (await openSession(server.database, contact, now())).userId,
    newId: randomUUID,
  };

  /** What a browser holds once this person has signed in. */
  async function signedInState(contact: string): Promise<BrowserContextOptions["storageState"]> {
    const { userId, token } = await openSession(server.database, contact, now());
    const account = { userId, contact, token: null, expired: false };
    const cookie = {
      name: createCredentials(settings).cookieName,
      value: token,
      path: "/",
      expires: -1,
    };
    return {
      cookies: [
        {
          ...cookie,
          domain: new URL(server.url).hostname,
          httpOnly: true,
          secure: false,
          sameSite: "Lax",
        },
      ],
      origins: [
        { origin: server.url, localStorage: [{ name: "account", value: JSON.stringify(account) }] },
      ],
    };
  }

  return {
    ...server,
    backend,
    messages,
    lastCode(contact: string): string {
      const sent = lastCodeMessage(messages, contact);
      return parseSignInCode(sent?.text ?? "") ?? "";
    },
    /** A blank tab on a phone of its own, signed in as this person if there is one. */
    async newPhone(
      browser: Pick<Browser, "newContext">,
      who: { contact: string } | null,
      options: BrowserContextOptions = {},
    ): Promise<Page> {
      const context = await browser.newContext({
        ...SMALL_PHONE,
        baseURL: server.url,
        permissions: ["clipboard-read", "clipboard-write"],
        storageState: who ? await signedInState(who.contact) : undefined,
        ...options,
      });
      await context.addInitScript(trackSockets);
      return context.newPage();
    },
  };
}

const NO_SIGNAL = "no-signal";

// Chromium lets a request slip out as an offline page unloads, so the server drops those too.
subscribe("http.server.request.start", (message) => {
  const { request } = message as { request: IncomingMessage };
  if (!request.headers.cookie?.includes(NO_SIGNAL)) return;
  delete request.headers.cookie;
  request.socket.destroy();
});

export async function cutSignal(page: Page): Promise<void> {
  await page.evaluate(() => window.closeSockets?.());
  await page.context().setOffline(true);
}

/** Cuts the signal, once the app has stored what an offline reload needs. */
export async function goOffline(page: Page): Promise<void> {
  await page.evaluate("navigator.serviceWorker.ready.then(() => true)");
  await cutSignal(page);
  const url = new URL(page.url()).origin;
  await page.context().addCookies([{ name: NO_SIGNAL, value: "1", url }]);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().clearCookies({ name: NO_SIGNAL });
  await page.context().setOffline(false);
}
