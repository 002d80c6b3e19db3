import { distanceKm, KEEPER_SORTS } from "@pelada/core";
import {
  foundQuinta,
  keeperFields,
  memoryBackend,
  OWN_CLIENT,
  QUINTA_FC,
  searchKeepers,
  withKeepers,
} from "@pelada/core/testing";
import fc from "fast-check";
import { afterEach, beforeEach, expect, it } from "vitest";
import { startTestServer } from "../testing/test-server";

let server;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.close());

async function searcher(person) {
  const { call } = await server.signIn(person.contact);
  return (query, path = "keepers") =>
    call("GET", `/marketplace/${path}?${new URLSearchParams(query)}`);
}

const names = ({ keepers }) => keepers.map(({ name }) => name);

const slot = fc.record({
  weekday: fc.constantFrom(3, 4, 4),
  from: fc.constantFrom("00:00", "18:00", "20:00", "20:01"),
  to: fc.constantFrom("00:00", "01:00", "21:29", "21:30"),
});

const profile = fc.record({
  city: fc.constantFrom("São Paulo", " sao  PAULO", "Osasco", "Guarulhos", "Barueri"),
  otherCities: fc.subarray([
    { city: "são paulo", state: "SP" },
    { city: "Santos", state: "SP" },
  ]),
  slots: fc.array(slot, { minLength: 2, maxLength: 6 }),
  blockedDates: fc.constantFrom([], [], [], ["2027-05-20"], ["2027-05-13"]),
  paused: fc.constantFrom(false, false, false, false, false, true),
  gapMin: fc.constantFrom(0, 30, 31),
  radiusKm: fc.integer({ min: 5, max: 40 }),
  lat: fc.option(fc.integer({ min: -2370, max: -2335 }).map((n) => n / 100)),
  lng: fc.integer({ min: -4690, max: -4650 }).map((n) => n / 100),
});

/** The same made-up market on any backend: 70 keepers, some booked, blocked or favoured. */
async function market(backend) {
  const quinta = await foundQuinta(backend, { players: 3 });
  const { keeper, invite, tap, k1, k2, k3, book } = await withKeepers(quinta);
  const profiles = fc.sample(fc.noBias(profile), { seed: 5, numRuns: 70 });
  for (const [n, own] of profiles.entries()) {
    const person = await keeper(`G${n}`, { ...own, priceCents: 3001 + ((n * 37) % 70) * 50 });
    if (n % 4 === 0) {
      const bookingId = backend.newId();
      const startTime = ["18:30", "20:00", "22:00"][n % 3];
      await person.do("addOutsideBooking", {
        ...OWN_CLIENT,
        bookingId,
        startTime,
        date: "2027-05-06",
        weekly: n % 5 > 0,
      });
      if (n % 7 === 4) await person.try("markOutsideGame", { bookingId, week: 1, mark: "skipped" });
    }
    if (n % 9 === 0)
      await quinta.p(1).do("favourKeeper", { keeperId: person.userId, favourite: true });
  }
  await quinta.p(2).do("saveKeeperProfile", keeperFields("Admin"));
  await quinta.p(3).do("saveKeeperProfile", keeperFields("Player", { priceCents: 100 }));
  await book(k1);
  await tap(k2, "blockOtherSide", await invite(k2, { slot: 2 }));
  await tap(quinta.p(1), "blockOtherSide", await invite(k3, { slot: 2 }));
  return quinta;
}

it("lists, sorts and pages exactly the keepers whom the rules find available", async () => {
  const memory = memoryBackend();
  const [real, model] = [await market(server.backend), await market(memory)];
  const search = await searcher(real.p(1));
  async function all(ask, page = 0) {
    const { keepers, more } = await ask(page);
    return more ? [...keepers, ...(await all(ask, page + 1))] : keepers;
  }

  for (const sort of KEEPER_SORTS) {
    const found = await all(
      async (page) => (await search({ sessionId: real.sessionId, sort, page })).body,
    );
    const expected = await all((page) =>
      searchKeepers(memory.store.rows, model.p(1).userId, {
        sessionId: model.sessionId,
        sort,
        page,
      }),
    );
    const [got, wanted] = [names({ keepers: found }), names({ keepers: expected })];
    expect(got.toSorted()).toEqual(wanted.toSorted());
    expect(got.length).toBeGreaterThan(20);
    expect(got.filter((name) => !name.startsWith("G"))).toEqual(["P03"]);
    expect(found.some(({ city }) => city === "Osasco")).toBe(true);
    if (sort === "price") expect(got).toEqual(wanted);
    if (sort !== "distance") continue;
    const km = (keeper) => (keeper.lat === null ? 999 : distanceKm(keeper, QUINTA_FC));
    found.forEach((keeper, at) => expect(km(keeper)).toBeCloseTo(km(expected[at]), 1));
  }
}, 120_000);

it("puts favourites and past hires first, shows ratings, and answers admins only", async () => {
  const quinta = await foundQuinta(server.backend, { players: 3 });
  const { k1, k2, book, tap } = await withKeepers(quinta);
  const inviteId = await book(k2);
  await quinta.at("13/05 21:40");
  await tap(quinta.p(1), "completeBooking", inviteId);
  await tap(quinta.p(1), "rateKeeper", inviteId, { stars: 2, comment: "Chegou tarde" });
  await tap(k2, "replyToRating", inviteId, { reply: "E não me pagaram" });
  await tap(quinta.p(1), "claimKeeperPayment", inviteId);
  await tap(k2, "disputeKeeperPayment", inviteId);
  await quinta.p(1).do("favourKeeper", { keeperId: k1.userId, favourite: true });
  const next = { sessionId: quinta.weekly(2), sort: "price" };
  const reviews = { groupId: quinta.groupId, keeperId: k2.userId };

  const asAdmin = await searcher(quinta.p(2));
  expect(names((await asAdmin(next)).body)).toEqual(["K1", "K2", "K3"]);
  expect((await asAdmin(reviews, "reviews")).body).toMatchObject({
    keeper: { ratingCount: 1, ratingSum: 2, raters: 1, gamesPlayed: 1 },
    ratings: [
      {
        month: "2027-05",
        stars: 2,
        comment: "Chegou tarde",
        reply: "E não me pagaram",
        disputed: true,
      },
    ],
  });
  expect((await asAdmin({ ...next, page: 50 })).status).toBe(400);

  for (const outsider of [quinta.p(3), k1]) {
    const ask = await searcher(outsider);
    expect([(await ask(next)).status, (await ask(reviews, "reviews")).status]).toEqual([404, 404]);
  }
  expect(
    (await server.call("GET", `/marketplace/keepers?sessionId=${next.sessionId}`)).status,
  ).toBe(401);
});

it("says whether an empty list means nobody here or nobody free", async () => {
  const quinta = await foundQuinta(server.backend, { players: 1 });
  const search = await searcher(quinta.p(1));
  const found = async () => (await search({ sessionId: quinta.sessionId })).body;
  const dida = await quinta.stranger("Dida");
  await quinta.p(1).do("saveKeeperProfile", keeperFields("Admin"));
  await dida.do(
    "saveKeeperProfile",
    keeperFields("Dida", { city: "Osasco", blockedDates: ["2027-05-13"] }),
  );
  expect(await found()).toMatchObject({ keepers: [], anyHere: false });

  await dida.do("editKeeperProfile", {
    changes: { otherCities: [{ city: "São Paulo", state: "SP" }] },
  });
  expect(await found()).toMatchObject({ keepers: [], anyHere: true });
  await dida.do("editKeeperProfile", { changes: { blockedDates: [] } });
  expect(names(await found())).toEqual(["Dida"]);
});

it("finds a keeper who typed ' manaus ', and gives no home address, contact or key", async () => {
  const manaus = { city: "Manaus", state: "AM", zone: "America/Manaus", lat: null, lng: null };
  const quinta = await foundQuinta(server.backend, { players: 1, group: manaus });
  await withKeepers(quinta, { city: " manaus ", state: "AM", lat: -3.10194, lng: -60.02481 });

  const search = await searcher(quinta.p(1));
  const { body } = await search({ sessionId: quinta.sessionId, sort: "distance" });

  expect(body.keepers).toMatchObject([{ name: "K1", lat: -3.1, lng: -60.02 }]);
  expect(JSON.stringify(body)).not.toMatch(/3\.101|60\.024|example\.com/);
});
