import { randomUUID } from "node:crypto";
import { createSyncService, DAY } from "@pelada/core";
import { foundQuinta } from "@pelada/core/testing";
import type { Person, Phone, Quinta } from "@pelada/core/testing";
import { afterAll, beforeAll, expect, it } from "vitest";
import { startTestServer } from "../testing/test-server";
import { forgetOldSyncing, TOMBSTONES_KEPT_FOR } from "./forgetting";
import { openStore } from "./store";

let server: Awaited<ReturnType<typeof startTestServer>>;
let fc: Quinta;
beforeAll(async () => {
  server = await startTestServer();
  fc = await foundQuinta(server.backend, { players: 6 });
});
afterAll(() => server.close());

const count = async (from: string) => (await server.database.query(`select from ${from}`)).length;
const rate = (phone: Phone, rating: number) =>
  phone.tap("setRating", { membershipId: fc.p(3).id, rating });
const ratingOn = ({ rows }: Phone) => rows.get("memberships", fc.p(3).id)?.rating;

async function markAway(person: Person) {
  const absenceId = randomUUID();
  await person.do("markAway", { absenceId, firstDate: "2027-12-01", lastDate: "2027-12-02" });
  return { absenceId };
}

it("keeps one row for a device, however many ops it sends", async () => {
  const phone = await fc.p(1).phone();
  for (const rating of [1, 2, 4]) {
    rate(phone, rating);
    await phone.sync();
  }
  const devices = await server.database.query(
    "select seq, json_array_length(recent) as recent from devices",
  );
  expect([devices, await count("ops")]).toEqual([[{ seq: 3, recent: 1 }], 0]);
});

it("does not run again what 0.1.0 ran before a phone's update", async () => {
  const phone = await fc.p(1).phone();
  const before = ratingOn(phone);
  rate(phone, 5);
  await server.database.query("insert into ops values ($1, $2)", [
    phone.userId,
    phone.outbox[0]?.id,
  ]);
  await phone.sync();
  expect([ratingOn(phone), phone.outbox]).toEqual([before, []]);
});

it("tells of a deletion only those who could see the row", async () => {
  const away = await markAway(fc.p(4));
  await fc.p(1).do("removeMember", { membershipId: fc.p(6).id });
  const phones = await Promise.all([1, 4, 5, 6].map((n) => fc.p(n).phone()));
  await fc.p(4).do("cancelAway", away);

  const answers = await Promise.all(phones.map((phone) => phone.send()));
  const told = answers.map(({ pages }) => pages.flatMap(({ gone }) => gone.map(({ id }) => id)));
  expect(told).toEqual([[away.absenceId], [away.absenceId], [], []]);
});

it("loads again what another edition of the server sent, so a backfill reaches every phone", async () => {
  const phone = await fc.p(1).phone();
  const store = await openStore(server.database);
  const older = createSyncService({ store, clock: server.clock, report: expect.unreachable });
  await server.database.query("update memberships set rating = 2 where id = $1", [fc.p(3).id]);
  for (let more = true; more;) {
    const response = await older.sync(phone.request());
    phone.receive(response);
    more = response.more;
  }
  expect(ratingOn(phone)).toBe(2);
  expect((await phone.send()).pages.map(({ reload }) => reload)).toEqual([true, true]);
});

it("forgets old tombstones: a phone away that long reloads, and still sends each op once", async () => {
  const away = await markAway(fc.p(4));
  const [absent, present] = [await fc.p(1).phone(), await fc.p(2).phone()];
  rate(absent, 5);
  await absent.send();
  await fc.p(2).do("setRating", { membershipId: fc.p(3).id, rating: 1 });
  await fc.p(4).do("cancelAway", away);
  await present.sync();
  const tombstones = `deletions where "table" = 'absences'`;

  await forgetOldSyncing(server.database, server.clock() + TOMBSTONES_KEPT_FOR);
  await forgetOldSyncing(server.database, server.clock() + TOMBSTONES_KEPT_FOR + 2 * DAY);
  expect(await count(tombstones)).toBeGreaterThan(0);
  await forgetOldSyncing(server.database, server.clock() + TOMBSTONES_KEPT_FOR + 2 * DAY);
  expect(await count(tombstones)).toBe(0);

  await absent.sync();
  expect([absent.rows.get("absences", away.absenceId), ratingOn(absent)]).toEqual([undefined, 1]);
  expect((await present.send()).pages.filter(({ cursor }) => cursor.scope === fc.groupId)).toEqual(
    [],
  );
});

it("forgets a deleted account's devices", async () => {
  const { call, userId } = await server.signIn(fc.p(5).contact);
  const phone = await fc.p(5).phone();
  phone.tap("leaveGroup");
  await phone.sync();
  const theirs = `devices where "userId" = '${userId}'`;
  expect(await count(theirs)).toBe(1);
  await call("DELETE", "/me");
  await forgetOldSyncing(server.database, server.clock());
  expect(await count(theirs)).toBe(0);
});
