import {
  callFor,
  callsOnBoard,
  foundQuinta,
  memoryBackend,
  withKeepers,
} from "@pelada/core/testing";
import { afterEach, beforeEach, expect, it } from "vitest";
import { startTestServer } from "../testing/test-server";
import { announceCalls } from "./announcing";

let server;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.close());

/** The same made-up market on any backend: calls for five weeks, of which one is not listed. */
async function market(backend) {
  const fc = await foundQuinta(backend, { players: 2 });
  const { k1, k2, k3, keeper, book, invite, tap } = await withKeepers(fc, {
    blockedDates: ["2027-05-20"],
  });
  const others = [
    await keeper("Visitor", { city: "Osasco", otherCities: [{ city: "São Paulo", state: "SP" }] }),
    await keeper("Away", { city: "Osasco", lat: -23.53, lng: -46.79, radiusKm: 40 }),
    await keeper("Mornings", { slots: [{ weekday: 4, from: "06:00", to: "12:00" }] }),
    await keeper("Paused", { paused: true }),
  ];
  await book(k2, { slot: 2 });
  await tap(k3, "blockOtherSide", await invite(k3));
  for (const week of [0, 1, 2, 3, 4])
    await callFor(fc, { sessionId: fc.weekly(week), listed: week < 4, priceCents: 6000 + week });
  await fc.at("06/05 20:00");
  return [k1, k2, k3, ...others, fc.p(1)];
}

const withoutIds = ({ calls }) => calls.map((call) => ({ ...call, id: "" }));

it("shows each keeper the calls that the rules do, and nothing private", async () => {
  const memory = memoryBackend();
  const [real, model] = [await market(server.backend), await market(memory)];
  const counts = [];
  for (const [n, { contact }] of real.entries()) {
    const { body } = await (await server.signIn(contact)).call("GET", "/marketplace/calls");
    expect(withoutIds(body)).toEqual(
      withoutIds(callsOnBoard(memory.store.rows, model[n].userId, memory.clock.now())),
    );
    expect(JSON.stringify(body)).not.toMatch(/example\.com|P01|23\.5|inviteCode|groupId|6004/);
    counts.push(body.calls.length);
  }
  expect(counts).toEqual([2, 2, 0, 3, 0, 0, 3, 0]);
  expect((await server.call("GET", "/marketplace/calls")).status).toBe(401);
});

it("tells keepers of five of a group's calls a day at most", async () => {
  const fc = await foundQuinta(server.backend, { players: 1 });
  const { k1 } = await withKeepers(fc);
  for (let week = 0; week < 7; week++)
    await callFor(fc, { sessionId: fc.weekly(week), listed: true });
  await announceCalls(server.database, server.backend.service, server.clock());

  expect((await k1.phone()).rows.where("notices", { kind: "call_listed" })).toHaveLength(5);
});

it("tells the free keepers of a listed call, once", async () => {
  const people = await market(server.backend);
  const announce = () => announceCalls(server.database, server.backend.service, server.clock());
  await Promise.all([announce(), announce()]);
  await announce();

  const told = [];
  for (const person of people) {
    const notices = (await person.phone()).rows.where("notices", { kind: "call_listed" });
    told.push(notices.filter(({ details }) => details.date > "2027-05-06").length);
  }
  expect(told).toEqual([2, 2, 0, 3, 0, 0, 0, 0]);
});
