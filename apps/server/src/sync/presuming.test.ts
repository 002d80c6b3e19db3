import { randomUUID } from "node:crypto";
import { foundQuinta, requestOf } from "@pelada/core/testing";
import { afterAll, afterEach, beforeAll, expect, inject, it, vi } from "vitest";
import { readRevocations } from "../backup/revocations";
import { startTestServer } from "../testing/test-server";
import { beginEpoch } from "./epoch";
import { createSync } from "./service";

let server, otherProcess;
beforeAll(async () => {
  server = await startTestServer();
  otherProcess = await createSync(server);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

/** A group whose co-admin has answered often enough for the server to hold its rows. */
async function busyGroup(before = async (_fc) => {}) {
  const fc = await foundQuinta(server.apart(), { players: 5 });
  await before(fc);
  const { userId } = fc.p(2);
  const [{ contact }] = await server.database.query("select contact from accounts where id = $1", [
    userId,
  ]);
  const { call } = await server.signIn(contact);
  let [device, since] = [null, []];
  const op = (command, n, input) => ({
    id: randomUUID(),
    command,
    input: { ...fc.p(n).defaults, ...input },
    actedAt: server.clock(),
  });
  const requestFor = (one) => ({
    ...requestOf(userId, [], since),
    device,
    ops: [{ ...one, seq: (device?.seq ?? 0) + 1 }],
  });
  async function send(one) {
    const { body } = await call("POST", "/sync", { body: requestFor(one) });
    device = body.device;
    since = [...(body.pages ?? []).map(({ cursor }) => cursor), ...since];
    return body;
  }
  const answer = (n, going = true, more = {}) => op("answer", n, { going, ...more });
  for (const going of [true, false, true, false, true]) await send(answer(1, going));
  const elsewhere = (n, one) => otherProcess.push(fc.p(n).userId, [one]);
  const placesAt = async (sessionId = fc.sessionId) => {
    const rows = await server.database.query(
      'select "membershipId" as id, place from attendances where "sessionId" = $1',
      [sessionId],
    );
    return fc.people.map(({ id }) => rows.find((row) => row.id === id)?.place ?? null);
  };
  const queries = vi.spyOn(server.database, "query");
  const locked = vi.spyOn(server.database, "transaction");
  const trips = () => ({
    tries: queries.mock.calls.filter(([text]) => text.startsWith("with advanced")).length,
    locked: locked.mock.calls.length,
  });
  return { ...fc, call, op, answer, requestFor, send, elsewhere, placesAt, trips };
}

it("takes a busy group's op in one round trip, about anyone, and answers with its rows", async () => {
  const fc = await busyGroup();
  const { pages, caughtUp } = await fc.send(fc.answer(4));
  expect(fc.trips()).toEqual({ tries: 1, locked: 0 });
  expect(caughtUp).toBe(true);
  expect(pages[0].rows.map(({ table }) => table)).toEqual(["attendances", "logLines"]);
  expect(await fc.placesAt()).toEqual([1, null, null, 2, null]);
});

it("decides again when another process has changed a row that it holds", async () => {
  const fc = await busyGroup();
  await fc.elsewhere(1, fc.op("setRole", 2, { role: "player" }));
  const { results } = await fc.send(fc.answer(4));
  expect(results[0].refusal).toEqual({ code: "not_allowed" });
  expect(fc.trips().tries).toBe(1);
  expect(await fc.placesAt()).toEqual([1, null, null, null, null]);
});

it("decides again when there are rows that it does not hold", async () => {
  const fc = await busyGroup((fc) =>
    fc.p(1).do("answer", { sessionId: fc.weekly(2), going: true }),
  );
  await fc.send(fc.answer(4, true, { sessionId: fc.weekly(2) }));
  expect(fc.trips()).toEqual({ tries: 1, locked: 1 });
  await fc.send(fc.answer(5, true, { sessionId: fc.weekly(2) }));
  expect(fc.trips()).toEqual({ tries: 2, locked: 1 });
  expect(await fc.placesAt(fc.weekly(2))).toEqual([1, null, null, 2, 3]);
});

it("runs no op twice, under its old number or a new one", async () => {
  const fc = await busyGroup();
  const going = fc.answer(4);
  const lost = fc.requestFor(going);
  await fc.send(going);
  await fc.p(1).do("answer", { membershipId: fc.p(4).id, going: false });
  const repeat = await fc.call("POST", "/sync", { body: lost });
  expect(repeat.body.results).toEqual([{ id: going.id, refusal: null }]);
  await fc.send(going);
  expect(fc.trips().tries).toBe(3);
  expect(await fc.placesAt()).toEqual([1, null, null, null, null]);
});

it("writes nothing for a token that has ended", async () => {
  const fc = await busyGroup();
  await fc.call("POST", "/auth/sign-out");
  expect(await fc.send(fc.answer(4))).toEqual({ error: "signed_out" });
  expect(fc.trips().tries).toBe(1);
  expect(await fc.placesAt()).toEqual([1, null, null, null, null]);
});

it("trusts nothing from before a restore, though the version is the same", async () => {
  const fc = await busyGroup();
  await server.database.query('update attendances set place = 7 where "groupId" = $1', [
    fc.groupId,
  ]);
  await beginEpoch(server.database);
  await fc.send(fc.answer(4));
  await fc.send(fc.answer(5));
  expect(await fc.placesAt()).toEqual([7, null, null, 8, 9]);
});

it("remembers that a link was ended only if it was", async () => {
  const fc = await busyGroup();
  const ended = async () =>
    (await readRevocations(server.settings.dataDir)).revocations.filter(
      ({ id }) => id === fc.groupId,
    );
  const replace = () => fc.op("replaceInviteLink", 2, { linkKey: randomUUID() });
  await fc.send(replace());
  await fc.send(replace());
  await fc.elsewhere(1, fc.op("setRole", 2, { role: "player" }));
  await fc.send(replace());
  expect(await ended()).toHaveLength(2);
});

it("gives each person a place of their own when two processes answer at once", async () => {
  const fc = await busyGroup();
  await Promise.all([
    fc.send(fc.answer(2)).then(() => fc.send(fc.answer(3))),
    fc.elsewhere(1, fc.answer(4)).then(() => fc.elsewhere(1, fc.answer(5))),
  ]);
  expect((await fc.placesAt()).sort()).toEqual([1, 2, 3, 4, 5]);
});

it("rewrites the head of a scope that it locked, even for a refusal", async () => {
  const fc = await busyGroup();
  const headOf = () =>
    server.database.query("select xmin::text, version from scopes where id = $1", [fc.groupId]);
  const [before] = await headOf();
  await fc.send(fc.op("setRole", 3, { role: "coadmin" }));
  const [after] = await headOf();
  expect(after.version).toBe(before.version);
  expect(after.xmin).not.toBe(before.xmin);
});

// The embedded database runs one transaction at a time.
it.runIf(inject("template").driver === "postgres").each([
  ["holds the lock", true],
  ["rewrites the head after the statement has begun", false],
])("decides again when another transaction %s", async (_, holdsLock) => {
  const fc = await busyGroup();
  const waiting = () =>
    server.database.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
  let sending;
  await server.database.transaction(holdsLock ? [fc.groupId] : [], async (tx) => {
    await tx.query('update attendances set place = 7 where "groupId" = $1', [fc.groupId]);
    if (!holdsLock)
      await tx.query("update scopes set version = version where id = $1", [fc.groupId]);
    sending = fc.send(fc.answer(4));
    await expect.poll(waiting).toHaveLength(1);
  });
  await sending;
  expect(fc.trips().tries).toBe(1);
  expect(await fc.placesAt()).toEqual([7, null, null, 8, null]);
});
