import { randomUUID } from "node:crypto";
import { callFor, foundQuinta, QUINTA_FC, requestOf, withKeepers } from "@pelada/core/testing";
import { afterAll, beforeAll, expect, it } from "vitest";
import { startServerProcess } from "../testing/server-process";
import { startTestServer } from "../testing/test-server";

let server, fc, hiring, keepers, processes;
const tokens = new Map();

beforeAll(async () => {
  server = await startTestServer();
  fc = await foundQuinta(server.backend, { players: 2 });
  hiring = await withKeepers(fc);
  keepers = [hiring.k1, hiring.k2, hiring.k3, await hiring.keeper("K4"), await hiring.keeper("K5")];
  for (const keeper of keepers) tokens.set(keeper, (await server.signIn(keeper.contact)).token);
  const start = () => startServerProcess({ database: server.place, now: server.clock() });
  processes = await Promise.all([start(), start()]);
}, 120_000);

afterAll(async () => {
  await Promise.all(processes.map((each) => each.close()));
  await server.close();
});

/** All at once, through the two processes in turn. Gives each one's refusal, or null. */
function race(taps) {
  return Promise.all(
    taps.map(async ([keeper, command, input], n) => {
      const op = { id: randomUUID(), command, input, actedAt: 0 };
      const { body } = await processes[n % 2].call("POST", "/sync", {
        token: tokens.get(keeper),
        body: requestOf(keeper.userId, [op]),
      });
      return body.results[0].refusal?.code ?? null;
    }),
  );
}

const accepting = (keeper, inviteId) => [keeper, "acceptInvite", { inviteId, revision: 0 }];

const count = async (rows, ...values) =>
  (await server.database.query(`select count(*)::int as n from ${rows}`, values))[0].n;

it.each([1, 2, 3, 4])(
  "books one of five keepers who accept at once, in week %i",
  async (week) => {
    const sessionId = fc.weekly(week);
    const acceptances = [];
    for (const keeper of keepers)
      acceptances.push(accepting(keeper, await hiring.invite(keeper, { sessionId })));

    const answers = await race(acceptances);

    expect(answers.filter((code) => code !== "slot_filled")).toEqual([null]);
    expect(await count(`invites where "sessionId" = $1 and booking = 'accepted'`, sessionId)).toBe(
      1,
    );
    expect(await count(`invites where "sessionId" = $1 and reason = 'filled'`, sessionId)).toBe(4);
    expect(await count(`attendances where "sessionId" = $1 and status = 'hired'`, sessionId)).toBe(
      1,
    );
  },
  60_000,
);

it("books a keeper once when they accept four groups' clashing invites at once", async () => {
  const { k1 } = hiring;
  for (let n = 0; n < 4; n++) {
    const owner = await fc.stranger(`Owner${n}`);
    await owner.do("createGroup", { ...QUINTA_FC, key: randomUUID() });
    const [{ groupId, id }] = (await owner.phone()).rows.where("sessions", { date: "2027-05-06" });
    const chosen = [{ keeperId: k1.userId, priceSeenCents: 4590 }];
    await owner.do("inviteKeepers", { groupId, sessionId: id, slot: 1, keepers: chosen });
  }
  const invites = (await k1.phone()).rows.where("invites", { date: "2027-05-06" });

  const answers = await race(invites.map(({ id }) => accepting(k1, id)));

  expect(answers.filter((code) => code !== "invite_moved_on")).toEqual([null]);
  expect(await count(`invites where date = '2027-05-06' and reason = 'unavailable'`)).toBe(3);
}, 60_000);

it("books one keeper when twenty take a call while another accepts an invite", async () => {
  const strangers = [];
  for (let n = 0; n < 20; n++) strangers.push(await fc.stranger(`Stranger${n}`));
  for (const each of strangers) tokens.set(each, (await server.signIn(each.contact)).token);

  // The invite is sent first in one race, and last in the other.
  for (const [week, place] of [
    [6, 0],
    [7, 20],
  ]) {
    const sessionId = fc.weekly(week);
    const { seen } = await callFor(fc, { sessionId });
    const invited = accepting(hiring.k2, await hiring.invite(hiring.k2, { sessionId }));

    const answers = await race(
      strangers.map((each) => [each, "takeCall", seen]).toSpliced(place, 0, invited),
    );

    expect(answers.filter((code) => code !== "slot_filled")).toEqual([null]);
    expect(
      await count(`invites where "sessionId" = $1 and "acceptedAt" is not null`, sessionId),
    ).toBe(1);
    expect(await count(`attendances where "sessionId" = $1 and status = 'hired'`, sessionId)).toBe(
      1,
    );
    expect(await count(`calls where "sessionId" = $1 and state = 'filled'`, sessionId)).toBe(1);
  }
}, 120_000);

it("has the database itself refuse a second keeper in a slot", async () => {
  const sessionId = fc.weekly(5);
  await hiring.invite(hiring.k2, { sessionId });
  await hiring.book(hiring.k1, { sessionId });

  await expect(
    server.database.query(`update invites set booking = 'accepted' where "sessionId" = $1`, [
      sessionId,
    ]),
  ).rejects.toThrow(/invites_one_keeper_a_slot/);
});
