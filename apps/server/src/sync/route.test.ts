import { randomUUID } from "node:crypto";
import { HOUR } from "@pelada/core";
import { foundQuinta, requestOf } from "@pelada/core/testing";
import { io } from "socket.io-client";
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from "vitest";
import { startTestServer } from "../testing/test-server";
import { beginEpoch } from "./epoch";

let server, fc;
beforeAll(async () => {
  server = await startTestServer();
  fc = await foundQuinta(server.backend, { players: 5 });
});
afterAll(() => server.close());

const op = (command, input) => ({ id: randomUUID(), command, input, actedAt: server.clock() });

async function senderFor({ contact, userId }) {
  const { call } = await server.signIn(contact);
  return (...ops) => call("POST", "/sync", { body: requestOf(userId, ops) });
}

const codesOf = ({ body }) => body.results.map(({ refusal }) => refusal?.code ?? null);
const rate = (n, rating) => op("setRating", { ...fc.p(n).defaults, rating });
const ratingOf = async (n) => (await fc.p(1).phone()).rows.get("memberships", fc.p(n).id).rating;

it("throttles guessing at invite codes, and only the join waits", async () => {
  const send = await senderFor(await fc.stranger("Guesser"));
  const join = (code) => op("joinGroup", { code });
  await send(...Array.from({ length: 60 }, (_, n) => join(`AAAAA${200 + n}`)));

  server.clock.advance(HOUR / 2);
  const other = op("setUrgentByContact", { on: false });
  const { body } = await send(join(fc.inviteCode), other);
  expect(body.results.map(({ refusal }) => refusal)).toEqual([
    { code: "too_many_links", figures: { minutes: 30 } },
    null,
  ]);
  expect(body.pages).not.toEqual([]);
  server.clock.advance(HOUR / 2);
  expect(codesOf(await send(join(fc.inviteCode)))).toEqual([null]);
});

it("counts guesses that are sent at once, and no real code", async () => {
  const send = await senderFor(await fc.stranger("Hasty"));
  const join = (code) => op("joinGroup", { code });
  const guesses = (count) => Array.from({ length: count }, (_, n) => join(`BBBBB${200 + n}`));
  expect(codesOf(await send(join(fc.inviteCode)))).toEqual([null]);
  const answers = await Promise.all([1, 2, 3, 4].map(() => send(...guesses(25))));
  expect(answers.flatMap(codesOf).sort()).toEqual([
    ...Array(60).fill("invite_invalid"),
    ...Array(40).fill("too_many_links"),
  ]);
});

it("refuses an op that the database rejects, and runs those around it", async () => {
  const logged = vi.spyOn(console, "error").mockImplementation(() => {});
  await server.database.query("alter table memberships add constraint fault check (rating <> 4.5)");
  const send = await senderFor(fc.p(1));
  const ops = [rate(3, 1), rate(4, 4.5), rate(5, 2)];

  expect(codesOf(await send(...ops))).toEqual([null, "failed", null]);
  await server.database.query("alter table memberships drop constraint fault");
  expect(codesOf(await send(...ops))).toEqual([null, "failed", null]);
  expect([await ratingOf(3), await ratingOf(4), await ratingOf(5)]).toEqual([1, 3, 2]);
  expect(logged).toHaveBeenCalledOnce();
  logged.mockRestore();
});

it("answers 503 while the database is at fault, and takes the same op afterwards", async () => {
  const logged = vi.spyOn(console, "error").mockImplementation(() => {});
  const send = await senderFor(fc.p(1));
  const rating = rate(4, 5);

  await server.database.query("alter table devices rename to away");
  expect((await send(rating)).status).toBe(503);
  await server.database.query("alter table away rename to devices");
  expect(codesOf(await send(rating))).toEqual([null]);
  expect(await ratingOf(4)).toBe(5);
  logged.mockRestore();
});

it("turns a token away on its first use after it ended, and runs none of its ops", async () => {
  for (const ops of [[], [rate(2, 1)]]) {
    const { call } = await server.signIn(fc.p(1).contact);
    const send = (...sent) => call("POST", "/sync", { body: requestOf(fc.p(1).userId, sent) });
    expect((await send()).status).toBe(200);
    await call("POST", "/auth/sign-out");
    expect((await send(...ops)).body).toEqual({ error: "signed_out" });
  }
  expect(await ratingOf(2)).toBe(3);
});

it("has every device reconnect and reload when another process begins an epoch", async () => {
  const phone = await fc.p(3).phone();
  const { token } = await server.signIn(fc.p(3).contact);
  const socket = io(server.url, { transports: ["websocket"], auth: { token }, forceNew: true });
  onTestFinished(() => void socket.close());
  const connected = () => new Promise<void>((resolve) => socket.once("connect", resolve));
  await connected();

  const again = connected();
  await beginEpoch(server.database);
  await server.sync.sweep();
  await again;
  expect((await phone.send()).pages.map(({ reload }) => reload)).toEqual([true, true]);
});

it("sends the answer as compressed JSON", async () => {
  const { headers, body } = await (await senderFor(fc.p(1)))();
  expect(headers.get("content-type")).toBe("application/json; charset=utf-8");
  expect(headers.get("content-encoding")).toMatch(/^(br|gzip)$/);
  expect(JSON.stringify(body)).toContain("São Paulo");
});

it("describes /sync in the OpenAPI document", async () => {
  const { body } = await server.call("GET", "/openapi.json");
  const { schema } = body.paths["/sync"].post.requestBody.content["application/json"];
  expect(schema.properties.ops.maxItems).toBe(100);
});
