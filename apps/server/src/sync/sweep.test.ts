import { randomUUID } from "node:crypto";
import { DAY, groupIdOf } from "@pelada/core";
import { foundQuinta, QUINTA_FC, requestOf, when } from "@pelada/core/testing";
import { expect, onTestFinished, test, vi } from "vitest";
import { startTestServer } from "../testing/test-server";

const LISTS_OPEN = when("11/05 09:00");

/** Groups of three whose lists are about to open. */
async function eve(groups) {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const founded = [];
  while (founded.length < groups)
    founded.push(await foundQuinta(founded[0] ? server.apart() : server.backend, { players: 3 }));
  await founded[0].at("07/05 09:00");
  const told = async ({ groupId }) => {
    const about = `select from notices where "createdAt" >= $1 and details->>'groupId' = $2`;
    return (await server.database.query(about, [LISTS_OPEN, groupId])).length;
  };
  return { server, founded, told: () => Promise.all(founded.map(told)) };
}

test("a due row that the database fails on is set aside and logged, and the others go out", async () => {
  const logged = vi.spyOn(console, "error").mockImplementation(() => {});
  const { server, founded, told } = await eve(3);
  const { sessionId } = founded[1];
  await server.database.query(`create function damaged() returns trigger language plpgsql
    as $$ begin raise 'invalid page' using errcode = 'XX001'; end $$`);
  await server.database.query(`create trigger damaged before update on roll_calls
    for each row when (new.id = '${sessionId}') execute function damaged()`);
  const triesBy = async (seconds) => {
    await founded[0].at(LISTS_OPEN + seconds * 1000);
    return logged.mock.calls.length;
  };

  expect(await triesBy(0)).toBe(1);
  expect(await told()).toEqual([3, 0, 3]);
  expect(logged.mock.calls[0][0]).toMatch(new RegExp(`${sessionId}[^]*XX001`));
  const tries = [];
  for (const seconds of [9, 10, 29, 30]) tries.push(await triesBy(seconds));
  expect(tries).toEqual([1, 2, 2, 3]);

  await server.database.query("drop trigger damaged on roll_calls");
  await triesBy(70);
  expect(await told()).toEqual([3, 3, 3]);
});

test("a request is answered in the middle of a sweep", async () => {
  const { server, told } = await eve(24);
  const { call } = await server.signIn("ze@example.com");
  server.clock.set(LISTS_OPEN);
  let swept = false;
  const sweeping = server.sync.sweep().then(() => (swept = true));
  expect([(await call("GET", "/me")).status, swept]).toEqual([200, false]);
  await sweeping;
  expect(await told()).toEqual(Array(24).fill(3));
});

test("one account's long batches leave room for another's request", async () => {
  const { server, founded } = await eve(1);
  const [{ token, userId }, other] = [
    await server.signIn(founded[0].p(2).contact),
    await server.signIn("ze@example.com"),
  ];
  const op = (command, input) => ({ id: randomUUID(), command, input, actedAt: server.clock() });
  const ops = Array.from({ length: 20 }, () => randomUUID()).flatMap((key) => [
    op("createGroup", { ...QUINTA_FC, key }),
    op("archiveGroup", { groupId: groupIdOf(userId, key), archived: true }),
  ]);
  const made = async () => (await server.database.query("select from groups")).length - 1;

  const batch = server.call("POST", "/sync", { token, body: requestOf(userId, ops) });
  await vi.waitUntil(made, { interval: 1, timeout: 30_000 });
  expect((await other.call("GET", "/me")).status).toBe(200);
  expect(await made()).toBeLessThan(20);
  await batch;
  expect(await made()).toBe(20);
});

test("old notices expire many to a transaction", async () => {
  const { server, founded } = await eve(10);
  await founded[0].at(LISTS_OPEN);
  const old = () =>
    server.database.query('select from notices where "createdAt" = $1', [LISTS_OPEN]);
  await founded[0].at(LISTS_OPEN + 90 * DAY - 1);
  expect(await old()).toHaveLength(30);

  const transactions = vi.spyOn(server.database, "unhurried");
  await founded[0].at(LISTS_OPEN + 90 * DAY);
  expect([1, 2]).toContain(transactions.mock.calls.length);
  expect(await old()).toHaveLength(0);
});
