import { randomUUID } from "node:crypto";
import getPort from "get-port";
import { expect, onTestFinished, test } from "vitest";
import { readSettings } from "../settings";
import { createTestDatabase } from "../testing/test-database";
import { openDatabase } from "./database";

async function openFresh({ count = 1, migrated = true } = {}) {
  const place = await createTestDatabase({ migrated });
  const databases = await Promise.all(
    Array.from({ length: count }, () => openDatabase(readSettings(place.env))),
  );
  onTestFinished(async () => {
    await Promise.all(databases.map((database) => database.close()));
    await place.remove();
  });
  return databases;
}

test("several servers can migrate an empty database at once", async () => {
  for (const database of await openFresh({ count: 4, migrated: false })) {
    expect(await database.query("select count(*) from accounts")).toEqual([{ count: 0 }]);
  }
});

test("a lock holds up only those who name it", async () => {
  const [database] = await openFresh();
  const order = [];
  let waiting;
  await database.transaction(["quinta"], async () => {
    waiting = database.transaction(["quinta"], async () => order.push("same lock"));
    await database.transaction(["domingo"], async () => order.push("other lock"));
    const waiters =
      "select from pg_locks where not granted and database = (select oid from pg_database where datname = current_database())";
    await expect.poll(() => database.query(waiters)).toHaveLength(1);
    order.push("holder");
  });
  await waiting;
  expect(order).toEqual(["other lock", "holder", "same lock"]);
});

test("a transaction gets further locks only if all are free, and keeps them", async () => {
  const [database] = await openFresh();
  const areFree = (...locks) => database.transaction([], (tx) => tx.tryLocks(locks));
  await database.transaction(["quinta"], async (tx) => {
    expect(await areFree("domingo", "quinta")).toBe(false);
    expect(await tx.tryLocks(["domingo", "sábado"])).toBe(true);
    expect(await areFree("sábado")).toBe(false);
  });
  expect(await areFree("domingo", "quinta", "sábado")).toBe(true);
});

test("dropped connections fail the transaction under way, and nothing after it", async () => {
  const [database, operator] = await openFresh({ count: 2 });
  const attempt = database.transaction(["quinta"], async (tx) => {
    await database.query("select 'an idle connection too'");
    await operator.query(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`,
    );
    await tx.query("select 1");
  });
  await expect(attempt).rejects.toThrow();
  expect(await database.transaction(["quinta"], (tx) => tx.query("select 1 as up"))).toEqual([
    { up: 1 },
  ]);
});

test("a statement is prepared once, and only so many are kept", async () => {
  const [database] = await openFresh();
  await database.transaction([], async (tx) => {
    const prepared = async () =>
      (await tx.query("select count(*) from pg_prepared_statements"))[0].count;
    for (let n = 0; n < 3; n++) await tx.query("select $1::int", [n]);
    expect(await prepared()).toBe(2);
    for (let n = 0; n < 600; n++) expect(await tx.query(`select ${n} as n`)).toEqual([{ n }]);
    expect(await prepared()).toBe(500);
  });
});

test("a statement is planned once, and for its index even while its table is empty", async () => {
  const [database] = await openFresh();
  await database.query("vacuum analyze scopes");
  await database.transaction([], async (tx) => {
    const probe = "select from scopes where id = $1";
    for (let n = 0; n < 10; n++) await tx.query(probe, [randomUUID()]);
    expect(
      await tx.query(
        `select custom_plans, pg_stat_get_xact_numscans('scopes_pkey'::regclass) as probes
         from pg_prepared_statements where statement = $1`,
        [probe],
      ),
    ).toEqual([{ custom_plans: 0, probes: 10 }]);
  });
});

test("an unreachable database is named, without its password", async () => {
  const settings = readSettings({
    DATABASE_URL: `postgres://ze:segredo@127.0.0.1:${await getPort()}/pelada`,
  });
  const error = await openDatabase(settings).catch((caught) => caught);
  expect(error.message).toMatch(/^Cannot connect to DATABASE_URL: .*ECONNREFUSED/);
  expect(error.message).not.toContain("segredo");
});
