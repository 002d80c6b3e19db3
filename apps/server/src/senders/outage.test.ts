import { once } from "node:events";
import { createServer } from "node:http";
import { createServer as createSocketServer } from "node:net";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { readSettings } from "../settings";
import { startTestServer } from "../testing/test-server";
import { createSenders } from "./senders";

/** More than the server has connections to its database. */
const CROWD = 12;

// Both keep their callers waiting until a test hangs up on them.
const waiting = [];
const mail = createSocketServer((socket) => waiting.push(socket));
const gateway = createServer(({ socket }) => waiting.push(socket));

let server;
beforeAll(async () => {
  await Promise.all([mail, gateway].map((each) => once(each.listen(0, "127.0.0.1"), "listening")));
  const settings = readSettings({
    SMTP_URL: `smtp://127.0.0.1:${mail.address().port}`,
    SMS_WEBHOOK_URL: `http://127.0.0.1:${gateway.address().port}`,
  });
  server = await startTestServer({ senders: createSenders(settings, 120_000) });
});
afterAll(async () => {
  await server.close();
  for (const each of [mail, gateway]) each.close();
});

const ask = (contact) => server.call("POST", "/auth/code", { body: { contact } });
const FAILED = { status: 502, body: { error: "sender_failed" } };

describe.each([
  ["a mail server", mail, (n) => `p${n}@example.com`],
  ["an SMS gateway", gateway, (n) => `11 98765-43${10 + n}`],
])("%s", (_name, sender, contactOf) => {
  test("that is slow holds up only those who wait for a code", async () => {
    vi.spyOn(console, "error").mockImplementation(() => undefined);
    const { userId, call } = await server.signIn("ze@example.com");
    const asked = Array.from({ length: CROWD }, (_, n) => ask(contactOf(n)));
    await expect.poll(() => waiting.length).toBe(CROWD);

    const { status } = await call("POST", "/sync", { body: { userId, ops: [], cursors: [] } });
    expect(status).toBe(200);
    for (const socket of waiting.splice(0)) socket.destroy();
    expect(await Promise.all(asked)).toMatchObject(Array(CROWD).fill(FAILED));
  });

  test("that is down is named as the cause, and the server stays healthy", async () => {
    vi.spyOn(console, "error").mockImplementation(() => undefined);
    const hangUp = (socket) => socket.destroy();
    sender.on("connection", hangUp);
    expect(await ask(contactOf(0))).toMatchObject(FAILED);
    expect((await server.call("GET", "/health")).status).toBe(200);
    waiting.length = 0;
  });
});
