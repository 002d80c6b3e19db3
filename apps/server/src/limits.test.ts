import { randomUUID } from "node:crypto";
import { DAY, MINUTE } from "@pelada/core";
import { foundQuinta, requestOf } from "@pelada/core/testing";
import { io } from "socket.io-client";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { SYNC_LIMITS } from "./sync/pace";
import { startTestServer } from "./testing/test-server";

let server, fc;
beforeAll(async () => {
  server = await startTestServer();
  fc = await foundQuinta(server.backend, { players: 3 });
});
afterAll(() => server.close());

const next = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

async function deviceOf({ contact, userId }) {
  const { call, token } = await server.signIn(contact);
  const request = (ops = []) => requestOf(userId, ops);
  return {
    request,
    post: (ops) => call("POST", "/sync", { body: request(ops) }),
    connect() {
      const options = { transports: ["websocket"], auth: { token }, reconnection: false };
      const socket = io(server.url, { ...options, forceNew: true });
      onTestFinished(() => void socket.close());
      return socket;
    },
  };
}

it("gives an account 1,200 requests a minute, by HTTP and socket together", async () => {
  const device = await deviceOf(fc.p(3));
  const socket = device.connect();
  await next(socket, "connect");
  for (let count = 0; count < 1198; count++) {
    expect(await socket.emitWithAck("message:send", null)).toMatchObject({
      error: "invalid_request",
    });
  }
  expect((await device.post()).status).toBe(200);

  server.clock.advance(20_000);
  const tooFast = { error: "rate_limited", retryAfterSeconds: 40 };
  const { status, headers, body } = await device.post();
  expect([status, headers.get("retry-after"), body]).toEqual([429, "40", tooFast]);
  expect(await socket.emitWithAck("message:send", device.request())).toEqual(tooFast);
  expect((await next(device.connect(), "connect_error")).message).toBe("rate_limited");
  expect((await (await deviceOf(fc.p(2))).post()).status).toBe(200);

  server.clock.advance(40_000);
  expect((await device.post()).status).toBe(200);
});

it("gives an account 12,000 ops a minute, and past that still its pulls", async () => {
  const device = await deviceOf(fc.p(2));
  const op = (input) => ({ id: randomUUID(), command: "setRating", input, actedAt: 0 });
  const batch = Array(100).fill(op(null));
  for (let count = 0; count < 120; count++) expect((await device.post(batch)).status).toBe(200);

  const rating = op({ ...fc.p(3).defaults, rating: 5 });
  expect((await device.post([rating])).status).toBe(429);
  expect((await device.post()).status).toBe(200);
  server.clock.advance(MINUTE);
  expect((await device.post([rating])).body.results).toEqual([{ id: rating.id, refusal: null }]);
});

it("closes a socket that sends more than 1 MB at once", async () => {
  const socket = (await deviceOf(fc.p(1))).connect();
  await next(socket, "connect");
  socket.emit("message:send", "a".repeat(2 ** 20 + 1), () => {});
  expect(await next(socket, "disconnect")).toMatch(/^transport/);
});

it("takes a text up to its length, and refuses a longer one", async () => {
  const add = (name) =>
    fc.p(1).try("addNameOnlyMembers", { people: [{ id: randomUUID(), name, keeper: false }] });
  const cancel = (reason) => fc.p(1).try("cancelGame", { sessionId: fc.weekly(2), reason });
  for (const [send, limit] of [
    [add, 60],
    [cancel, 120],
  ]) {
    expect(await send("a".repeat(limit + 1))).toBe("invalid");
    expect(await send("a".repeat(limit))).toBeNull();
  }
});

it("holds 300 people on a roster, by name or by link", async () => {
  const group = await foundQuinta(
    { ...server.backend, account: (contact) => server.backend.account(`full.${contact}`) },
    { players: 1 },
  );
  const add = (count) =>
    group.p(1).try("addNameOnlyMembers", {
      people: Array.from({ length: count }, (_, n) => ({
        id: randomUUID(),
        name: `Jogador ${n}`,
        keeper: false,
      })),
    });
  expect(await add(200)).toBeNull();
  expect(await add(100)).toBe("group_full");
  expect(await add(99)).toBeNull();
  const late = await group.stranger("Late");
  expect(await late.try("joinGroup", { code: group.inviteCode })).toBe("group_full");
});

it("refuses an account that has added its day's rows, and nobody else", async () => {
  const { max } = SYNC_LIMITS.newRows;
  SYNC_LIMITS.newRows.max = 150;
  onTestFinished(() => void (SYNC_LIMITS.newRows.max = max));
  server.clock.advance(DAY);
  const [owner, admin] = [await deviceOf(fc.p(1)), await deviceOf(fc.p(2))];
  async function paste(device, count) {
    const people = Array.from({ length: count }, () => {
      const id = randomUUID();
      return { id, name: id, keeper: false };
    });
    const input = { groupId: fc.groupId, people };
    const op = { id: randomUUID(), command: "addNameOnlyMembers", input, actedAt: server.clock() };
    return (await device.post([op])).body.results[0].refusal;
  }

  expect([await paste(owner, 100), await paste(owner, 100)]).toEqual([null, null]);
  const refusal = { code: "too_much_today", figures: { limit: 150, hours: 24 } };
  expect(await paste(owner, 1)).toEqual(refusal);
  expect((await owner.post()).status).toBe(200);
  expect(await paste(admin, 1)).toBeNull();
  server.clock.advance(DAY);
  expect(await paste(owner, 1)).toBeNull();
});

it("counts an account's searches, ratings and board together", async () => {
  const { max } = SYNC_LIMITS.requests;
  SYNC_LIMITS.requests.max = 3;
  onTestFinished(() => void (SYNC_LIMITS.requests.max = max));
  const { call } = await server.signIn(fc.p(1).contact);
  const search = `keepers?sessionId=${fc.sessionId}`;
  const reviews = `reviews?groupId=${fc.groupId}&keeperId=${randomUUID()}`;
  const statuses = [];
  for (const path of [search, "calls", reviews, search, "calls", reviews])
    statuses.push((await call("GET", `/marketplace/${path}`)).status);
  expect(statuses).toEqual([200, 200, 404, 429, 429, 429]);
  server.clock.advance(MINUTE);
  expect((await call("GET", `/marketplace/${search}`)).status).toBe(200);
});
