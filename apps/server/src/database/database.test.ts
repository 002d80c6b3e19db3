import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { readSettings } from "../settings";
import { createTestDatabase } from "../testing/test-database";
import { openDatabase } from "./database";
import { accounts } from "./schema/sign-in";

let place, database;
beforeAll(async () => {
  place = await createTestDatabase();
  database = await openDatabase(readSettings(place.env));
});
afterAll(async () => {
  await database.close();
  await place.remove();
});

const addAccount = (tx, id) => tx.orm.insert(accounts).values({ id, createdAt: 1.8e12 });
const findAccount = (id) => database.orm.select().from(accounts).where(eq(accounts.id, id));

test("both drivers take and give the same values", async () => {
  const id = randomUUID();
  const rows = await database.query(
    `select count(*) as count, $1::bigint as instant, $2::bigint[] as instants, $3::uuid[] as ids,
       $4::text[] as names, $5::text::json as body, $6::date as day`,
    [1.8e12, [1.8e12, null], [id], ['Zé "10", {o}'], JSON.stringify([{ a: 1 }]), "2027-05-13"],
  );
  expect(rows).toEqual([
    {
      count: 1,
      instant: 1.8e12,
      instants: [1.8e12, null],
      ids: [id],
      names: ['Zé "10", {o}'],
      body: [{ a: 1 }],
      day: "2027-05-13",
    },
  ]);
});

test("a transaction commits and gives its result", async () => {
  const id = randomUUID();
  const result = await database.transaction([id, "o'brien@example.com"], async (tx) => {
    await addAccount(tx, id);
    return "done";
  });
  expect(result).toBe("done");
  expect(await findAccount(id)).toMatchObject([{ createdAt: 1.8e12 }]);
});

test("a transaction that throws leaves nothing", async () => {
  const id = randomUUID();
  const attempt = database.transaction([], async (tx) => {
    await addAccount(tx, id);
    throw new Error("changed my mind");
  });
  await expect(attempt).rejects.toThrow("changed my mind");
  expect(await findAccount(id)).toEqual([]);
});

test("a transaction that swallows a failed statement is not reported as committed", async () => {
  const id = randomUUID();
  const attempt = database.transaction([], async (tx) => {
    await addAccount(tx, id);
    await tx.query("select 1 / 0").catch(() => undefined);
  });
  await expect(attempt).rejects.toThrow();
  expect(await findAccount(id)).toEqual([]);
});

test("locks named in any order serialise their holders without deadlock", async () => {
  await database.query("create table tally as select 0 as goals");
  const score = (locks) =>
    database.transaction(locks, async (tx) => {
      const [{ goals }] = await tx.query("select goals from tally");
      await tx.query("update tally set goals = $1", [goals + 1]);
    });
  await Promise.all(
    Array.from({ length: 40 }, (_, turn) => score(turn % 2 ? ["a", "b"] : ["b", "a", "b"])),
  );
  expect(await database.query("select goals from tally")).toEqual([{ goals: 40 }]);
});

const ADD_ACCOUNT = 'insert into accounts (id, "createdAt") values ($1, 0)';

test("statements sent with the commit stand or fall with it", async () => {
  const [id, other] = [randomUUID(), randomUUID()];
  await database.transaction([], async (tx) => tx.withCommit(ADD_ACCOUNT, [id]));
  expect(await findAccount(id)).toHaveLength(1);
  const clash = database.transaction([], async (tx) => {
    tx.withCommit(ADD_ACCOUNT, [other]);
    tx.withCommit(ADD_ACCOUNT, [id]);
    tx.withCommit("select $1::int", [1]);
  });
  await expect(clash).rejects.toMatchObject({ code: "23505" });
  expect(await findAccount(other)).toEqual([]);
});

test("an eager transaction's first query sees what the lock's last holder wrote", async () => {
  await database.query("create table eager_tally as select 0 as goals");
  const score = async (tx) => {
    const [{ goals }] = await tx.query("select goals from eager_tally");
    tx.withCommit("update eager_tally set goals = $1", [goals + 1]);
  };
  await Promise.all(
    Array.from({ length: 40 }, () => database.transaction(["a"], score, { eager: true })),
  );
  expect(await database.query("select goals from eager_tally")).toEqual([{ goals: 40 }]);
});
