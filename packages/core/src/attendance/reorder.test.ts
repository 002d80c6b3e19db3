import { expect, test } from "vitest";
import { toDoView } from "../overview";
import { nextGame } from "../schedule/game";
import { when } from "../testing";
import { quintaWithLists } from "../testing/lists";

async function full() {
  const fc = await quintaWithLists();
  await fc.fullList();
  await fc.confirm(fc.p(18));
  return fc;
}

test("an admin moves someone up the waitlist, and the log says who did", async () => {
  const fc = await full();
  await fc.p(2).do("moveUpWaitlist", { membershipId: fc.p(18).id, otherId: fc.p(16).id });
  expect(fc.names("waitlist")).toEqual(["P18", "P16", "P17"]);
  expect(fc.logAbout(fc.p(18).id).at(-1)).toMatchObject({ act: "movedUp", by: "P02" });
});

test("a swap tells both, and a second one that crosses it changes nothing", async () => {
  const fc = await full();
  const pair = { membershipId: fc.p(17).id, otherId: fc.p(5).id };
  await fc.p(2).do("swapPlaces", pair);
  expect(await fc.p(1).try("swapPlaces", pair)).toBe("list_has_changed");
  expect(fc.names("confirmed")[4]).toBe("P17");
  expect(fc.names("waitlist")).toEqual(["P16", "P05", "P18"]);
  expect([fc.told("promoted"), fc.told("swapped_out")]).toEqual([["P17"], ["P05"]]);
  expect(fc.logAbout(fc.p(5).id).at(-1)).toMatchObject({ act: "swappedOut", by: "P02" });
});

test("a guest's new host is charged for this game, and the old one keeps the old debt", async () => {
  const fc = await quintaWithLists({ players: 5, game: 0 });
  const [caio, ana, guestId] = [fc.p(3), fc.p(4), fc.backend.newId()];
  await fc.at("06/05 19:50");
  await fc.p(1).do("addGuest", { guestId, name: "Ivo", hostId: caio.id, checkedIn: true });
  await fc.at("13/05 19:50");
  const tonight = { sessionId: fc.weekly(1), membershipId: guestId };
  await fc.p(1).do("checkIn", { ...tonight, checkedIn: true });
  const phone = await caio.phone();
  await fc.p(1).do("setHost", { membershipId: guestId, hostId: ana.id });

  const payers = (db) =>
    db
      .where("charges", { membershipId: guestId, owed: true })
      .map(({ date, payerId }) => [date, payerId])
      .sort();
  expect(payers(fc.db)).toEqual([
    ["2027-05-06", caio.id],
    ["2027-05-13", ana.id],
  ]);
  expect(payers((await phone.sync()).rows)).toEqual([["2027-05-06", caio.id]]);
  expect(await ana.try("answer", { ...tonight, going: false })).toBe("guest_is_here");
  await fc.p(1).do("checkIn", { ...tonight, checkedIn: false });
  expect(payers(fc.db)).toEqual([["2027-05-06", caio.id]]);
});

test("the game's screen leads with what needs doing", async () => {
  const fc = await quintaWithLists({
    group: { keeperPlaces: 1 },
    profile: (n) => (n === 28 ? { position: "GK" } : {}),
  });
  const toDo = async (n) => toDoView(fc.sight(await fc.p(n).phone()), fc.groupId, fc.sessionId);
  await fc.at("11/05 09:00");
  await fc.confirm(...fc.range(1, 6), fc.p(28));
  expect(await toDo(2)).toEqual([
    { kind: "short", count: 3 },
    { kind: "silent", count: 21 },
  ]);
  await fc.at("13/05 18:40");
  await fc.p(28).do("answer", { going: false });
  expect((await toDo(2))[0]).toMatchObject({
    kind: "keepers",
    count: 1,
    droppedOut: { name: "P28" },
  });
  await fc.p(1).do("checkIn", { membershipId: fc.p(13).id, checkedIn: true });
  expect(await toDo(13)).toEqual([{ kind: "debt", cents: 1250 }]);
});

test("a night that runs late stays the next game until it is ended", async () => {
  const fc = await quintaWithLists({ players: 6, group: { playersPerTeam: 3 } });
  const late = when("13/05 22:15");
  const game = fc.db.get("sessions", fc.sessionId);
  await fc.at(late);
  const next = () => nextGame(fc.db, fc.groupId, late).id;
  expect(next()).toBe(fc.weekly(2));
  fc.db.put("sessions", game.id, { ...game, drawn: true, hasResult: true });
  expect(next()).toBe(fc.sessionId);
  await fc.p(1).do("endNight");
  expect(next()).toBe(fc.weekly(2));
});

test("a group says how many guests each member may bring", async () => {
  const fc = await quintaWithLists({ players: 3, group: { guestsAllowed: true, guestsEach: 2 } });
  await fc.at("11/05 09:00");
  const bring = (name) => fc.p(3).try("addGuest", { guestId: fc.backend.newId(), name });
  expect([await bring("Ivo"), await bring("Rui"), await bring("Téo")]).toEqual([
    null,
    null,
    "too_many_guests",
  ]);
});
