import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { DAY, Replica } from "@pelada/core";
import { foundQuinta, requestOf } from "@pelada/core/testing";
import { expect, inject, it, onTestFinished, vi } from "vitest";
import { startPostgresCluster } from "./testing/postgres-cluster";
import { startServerProcess } from "./testing/server-process";
import { createTestDatabase } from "./testing/test-database";
import { startTestServer } from "./testing/test-server";

const KILLS = 20;

/** A phone that keeps adding expenses of 1, 2, 3… cents over HTTP, and resends what got no answer. */
async function bookkeeper(server) {
  const fc = await foundQuinta(server.backend, { players: 1 });
  const { token, userId } = await server.signIn(fc.p(1).contact);
  const replica = new Replica(userId, { rows: [], cursors: [], outbox: [] }, expect.unreachable);
  let added = 0;
  async function exchange(call) {
    const answer = await call("POST", "/sync", { token, body: replica.request() }).catch(
      () => null,
    );
    if (answer?.status === 200) replica.receive(answer.body);
    return answer?.status === 200 && answer.body;
  }
  async function drain(call) {
    await vi.waitFor(async () => expect(await exchange(call)).toBeTruthy(), { timeout: 20_000 });
    while ((await exchange(call)).more || replica.outbox.some(({ state }) => state !== "refused"));
  }
  function add() {
    const expense = {
      expenseId: randomUUID(),
      description: "Bola",
      amountCents: ++added,
      date: "2027-05-03",
    };
    const op = {
      id: randomUUID(),
      command: "addExpense",
      input: { groupId: fc.groupId, ...expense },
      actedAt: server.clock(),
    };
    expect(replica.dispatch(op)).toBeNull();
  }
  await drain(server.call);
  return {
    add,
    drain,
    /** Writes until `fault`, which starts after the first acknowledgement, has run its course. */
    async writeThrough(call, fault) {
      add();
      await drain(call);
      let over = false;
      const ended = fault().finally(() => (over = true));
      while (!over) {
        if (replica.outbox.length < 5) add();
        if (!(await exchange(call))) await pause(10);
      }
      await ended;
    },
    async expectEachOnce(database) {
      const stored = await database.query('select "amountCents" as cents from expenses order by 1');
      expect(replica.outbox).toEqual([]);
      expect(stored.map(({ cents }) => cents)).toEqual(
        Array.from({ length: added }, (_, n) => n + 1),
      );
      expect(replica.rows.where("expenses", {})).toHaveLength(added);
    },
  };
}

it(`loses and doubles no op over ${KILLS} kills under writes, and restarts unaided`, async () => {
  const database = await createTestDatabase();
  const first = await startTestServer({ database });
  const phone = await bookkeeper(first);
  await first.close();

  for (let kill = 0; kill < KILLS; kill++) {
    const server = await startServerProcess({ database, now: first.clock(), shortLived: true });
    await phone.writeThrough(server.call, () => pause(20 + 7 * kill).then(server.kill));
  }

  const last = await startTestServer({ database, clock: first.clock });
  onTestFinished(() => last.close().then(database.remove));
  await phone.drain(last.call);
  await phone.expectEachOnce(last.database);
}, 600_000);

it("takes 2,000 ops from a device that was offline for a month", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const phone = await bookkeeper(server);
  for (let count = 0; count < 2000; count++) phone.add();
  server.clock.advance(30 * DAY);
  await server.sync.sweep();

  await phone.drain(server.call);
  await phone.expectEachOnce(server.database);
}, 120_000);

it("finishes the ops of a device that has hung up before it shuts down", async () => {
  const logged = vi.spyOn(console, "error").mockClear();
  onTestFinished(() => logged.mockRestore());
  const database = await createTestDatabase();
  const first = await startTestServer({ database });
  const { token, userId } = await first.signIn("ze@example.com");
  const input = { name: "Zé", position: "MID" };
  const op = { id: randomUUID(), command: "saveProfile", input, actedAt: first.clock() };
  const hangUp = new AbortController();
  const sync = first.sync.sync;
  first.sync.sync = async (...request) => {
    hangUp.abort();
    void first.close();
    for (let turn = 0; turn < 20; turn++) await first.database.query("select pg_sleep(0.01)");
    return sync(...request);
  };
  await fetch(`${first.url}/sync`, {
    method: "POST",
    headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
    body: JSON.stringify(requestOf(userId, [op])),
    signal: hangUp.signal,
  }).catch(() => null);
  await first.close();

  const last = await startTestServer({ database, clock: first.clock });
  onTestFinished(() => last.close().then(database.remove));
  expect(await last.database.query("select seq from devices")).toHaveLength(1);
  expect(logged).not.toHaveBeenCalled();
});

// The embedded database has no life apart from its server's, which the kills above cover.
if (inject("template").driver !== "pglite") {
  it("rides out a crash of its database under load", async () => {
    const logged = vi.spyOn(console, "error").mockImplementation(() => {});
    const cluster = await startPostgresCluster();
    const server = await startTestServer({ database: { env: { DATABASE_URL: cluster.url } } });
    onTestFinished(() =>
      server
        .close()
        .then(cluster.stop)
        .finally(() => logged.mockRestore()),
    );
    const phone = await bookkeeper(server);

    for (let crash = 0; crash < 4; crash++)
      await phone.writeThrough(server.call, cluster.crashAndRestart);
    await phone.drain(server.call);
    await phone.expectEachOnce(server.database);
  }, 120_000);
}
