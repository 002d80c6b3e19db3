import { once } from "node:events";
import { createServer } from "node:http";
import { createServer as createSocketServer } from "node:net";
import { requestOf } from "@pelada/core/testing";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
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

    const { status } = await call("POST", "/sync", { body: requestOf(userId) });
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

async function listening(sender) {
  await once(sender.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void sender.close());
  return `127.0.0.1:${sender.address().port}`;
}

test("a gateway that takes each SMS and answers too late sends a number ten codes, not forty", async () => {
  vi.spyOn(console, "error").mockImplementation(() => undefined);
  let taken = 0;
  const host = await listening(createServer(() => taken++));
  const settings = readSettings({ SMS_WEBHOOK_URL: `http://${host}` });
  const own = await startTestServer({ senders: createSenders(settings, 200) });
  onTestFinished(() => own.close());

  const statuses = [];
  for (let count = 0; count < 40; count++) {
    const body = { contact: "11 98765-4321" };
    statuses.push((await own.call("POST", "/auth/code", { body })).status);
  }
  expect(statuses).toEqual([...Array(10).fill(502), ...Array(30).fill(429)]);
  expect(taken).toBeGreaterThan(0);
  expect(taken).toBeLessThanOrEqual(10);
});

test("a mail server that never ends its answer gets a 502, and is hung up on", async () => {
  vi.spyOn(console, "error").mockImplementation(() => undefined);
  const trickling = createSocketServer({ allowHalfOpen: true }, (socket) => {
    socket.write("220 ready\r\n");
    const lines = setInterval(() => socket.write("250-one moment\r\n"), 20);
    socket.on("error", () => undefined).on("close", () => clearInterval(lines));
  });
  const settings = readSettings({ SMTP_URL: `smtp://${await listening(trickling)}` });
  const own = await startTestServer({ senders: createSenders(settings, 500) });
  const asked = own.call("POST", "/auth/code", { body: { contact: "ze@example.com" } });
  const [socket] = await once(trickling, "connection");

  // As at SIGTERM, with the request under way.
  await own.close();
  expect(await asked).toMatchObject(FAILED);
  await expect.poll(() => socket.closed).toBe(true);
});
