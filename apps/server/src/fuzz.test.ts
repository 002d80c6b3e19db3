import { randomUUID } from "node:crypto";
import { commands, OP_EVENTS } from "@pelada/core";
import { foundQuinta, requestOf } from "@pelada/core/testing";
import fc from "fast-check";
import { io } from "socket.io-client";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { startTestServer } from "./testing/test-server";

const AWKWARD = [
  "",
  "\u0000",
  "\ud800",
  "'; --",
  "%",
  "../..",
  "__proto__",
  "9".repeat(30),
  "2027-02-30",
  "0000-01-01",
  "9999-12-31",
  "23:59",
  "2027-05",
];
const NUMBERS = [0, 1, 2, 5, -1, 0.5, 1250, 2 ** 31, Number.MAX_SAFE_INTEGER];
const junk = fc.oneof(fc.constantFrom(...AWKWARD, ...NUMBERS), fc.jsonValue({ maxDepth: 2 }));

let server, group, owner;
beforeAll(async () => {
  server = await startTestServer();
  group = await foundQuinta(server.backend, { players: 3 });
  await group.at("13/05 19:00");
  owner = await server.signIn(group.p(1).contact);
});
afterAll(() => server.close());

it("answers junk at every documented route without a 5xx", async () => {
  const { paths } = (await server.call("GET", "/openapi.json")).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, spec]) => ({ path, method: method.toUpperCase(), spec })),
  );
  for (const { path, method, spec } of routes) {
    const { token } = method === "GET" ? owner : await server.signIn(`${randomUUID()}@example.com`);
    const fields = Object.keys(
      spec.requestBody?.content["application/json"].schema.properties ?? {},
    );
    const queries = (spec.parameters ?? [])
      .filter((each) => each.in === "query")
      .map(({ name }) => name);
    const plausible = fc.oneof(junk, fc.constantFrom(group.groupId, group.sessionId, owner.userId));
    const shaped = (names) => fc.record(Object.fromEntries(names.map((name) => [name, plausible])));
    const text = (value) =>
      typeof value === "string" ? value.toWellFormed() : JSON.stringify(value);
    const request = fc.asyncProperty(
      fc.oneof(junk, shaped(fields)),
      shaped(queries),
      plausible,
      async (body, query, part) => {
        const search = new URLSearchParams(
          Object.entries(query).map(([name, value]) => [name, text(value)]),
        );
        const address = `${path.replace(/\{.*?\}/g, encodeURIComponent(text(part)))}?${search}`;
        const { status } = await server.call(method, address, {
          token,
          body: method === "GET" ? undefined : body,
        });
        expect(status, `${method} ${address}`).toBeLessThan(500);
      },
    );
    await fc.assert(request, { seed: 1, numRuns: 25, endOnFailure: true });
  }
}, 180_000);

it("gives every command an awkward input in each field, and none fails inside the server", async () => {
  const defaults = group.p(1).defaults;
  const value = fc.oneof(
    junk,
    fc.constantFrom(true, false, null, [], defaults.membershipId),
    fc.uuid({ version: 4 }),
  );
  for (const [command, { input }] of Object.entries(commands)) {
    const field = ([name, rule]) => {
      const accepted = fc
        .sample(value, { seed: 2, numRuns: 300 })
        .filter((each) => rule.safeParse(each).success);
      return [
        name,
        name in defaults
          ? fc.constant(defaults[name])
          : accepted.length > 0
            ? fc.constantFrom(...accepted)
            : value,
      ];
    };
    const inputs = fc.sample(
      fc.record(Object.fromEntries(Object.entries(input.shape).map(field))),
      { seed: 3, numRuns: 12 },
    );
    const ops = inputs.map((each) => ({
      id: randomUUID(),
      command,
      input: each,
      actedAt: server.clock(),
    }));
    const { status, body } = await owner.call("POST", "/sync", {
      body: requestOf(owner.userId, ops),
    });
    expect(status, command).toBe(200);
    expect(
      inputs.filter((_, index) => body.results[index].refusal?.code === "failed"),
      command,
    ).toEqual([]);
    await group.p(1).try("archiveGroup", { archived: false });
    await group.p(1).try("restoreGame");
  }
}, 180_000);

it("answers junk on each socket event with an error, and stays connected", async () => {
  const socket = io(server.url, {
    transports: ["websocket"],
    auth: { token: owner.token },
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  for (const event of OP_EVENTS) {
    for (const body of fc.sample(junk, { seed: 4, numRuns: 20 })) {
      socket.emit(event, body).emit("join", group.groupId);
      expect(await socket.emitWithAck(event, body)).toMatchObject({ error: "invalid_request" });
    }
  }
});
