import { expect, it } from "vitest";
import { hiredMembershipIdOf } from "../keepers/rows";
import { ownerRecordOf } from "../keepers/records";
import {
  breachesOfPrivacy,
  callFor,
  callsOnBoard,
  quinta,
  searchKeepers,
  withKeepers,
} from "../testing";
import { callHeadline } from "./words";

async function atTwentyToSeven() {
  const fc = await quinta({ players: 3 });
  const hiring = await withKeepers(fc, { lateCancelPercent: 100 });
  await fc.at("13/05 18:40");
  const inviteOf = ({ userId }) => fc.db.where("invites", { keeperId: userId }).at(-1);
  const told = ({ userId }) => fc.db.where("notices", { userId }).map(({ kind }) => kind);
  return { fc, ...hiring, inviteOf, told };
}

it("books a stranger with no profile, and closes the slot's invites", async () => {
  const { fc, k1, k2, invite, attempt, inviteOf, told } = await atTwentyToSeven();
  const rival = await invite(k1);
  const call = await callFor(fc);
  const dida = await fc.stranger("Dida");

  expect(await call.take(dida)).toBeNull();

  expect(inviteOf(dida)).toMatchObject({ booking: "accepted", owedCents: 6000, pix: null });
  expect(fc.db.where("attendances", { status: "hired" })).toMatchObject([
    { membershipId: hiredMembershipIdOf(fc.groupId, dida.userId) },
  ]);
  expect(told(fc.p(2))).toContain("keeper_accepted");
  expect([await attempt(k1, "acceptInvite", rival), await call.take(k2)]).toEqual([
    "slot_filled",
    "slot_filled",
  ]);
  expect(await call.page(k2)).toMatchObject({ state: "filled", call: null });
  const found = searchKeepers(fc.db, fc.p(1).userId, { sessionId: fc.weekly(2) }).keepers;
  expect(found.map(({ name }) => name)).not.toContain("Dida");

  await dida.do("editKeeperProfile", { changes: { pixKey: "dida@example.com" } });
  expect(inviteOf(dida).pix).toMatchObject({ key: "dida@example.com", changed: false });
});

it.each([
  ["13/05 18:54:59", 0],
  ["13/05 18:55", 6000],
])("releases a stranger at %s for %i", async (time, fee) => {
  const { fc, k1, tap, inviteOf } = await atTwentyToSeven();
  await (await callFor(fc)).take(k1);
  await fc.at(time);
  await tap(fc.p(1), "cancelInvite", inviteOf(k1).id);

  expect(inviteOf(k1)).toMatchObject({ booking: "cancelled", owedCents: fee });
  expect(ownerRecordOf(fc.db, fc.p(1).userId).cancelledLate).toBe(fee ? 1 : 0);
  expect(await (await callFor(fc)).take(k1)).toBe("call_not_for_you");
});

it("gives no free release of a favourite, or of someone who was invited", async () => {
  const { fc, k1, k2, invite, inviteOf } = await atTwentyToSeven();
  await fc.p(1).do("favourKeeper", { keeperId: k1.userId, favourite: true });
  const inviteId = await invite(k2);
  await (await callFor(fc, { slot: 2 })).take(k2);
  await (await callFor(fc)).take(k1);

  expect(inviteOf(k1)).toMatchObject({ booking: "accepted", freeUntil: null });
  expect(fc.db.where("invites", { keeperId: k2.userId })).toMatchObject([
    { id: inviteId, booking: "accepted", slot: 2, priceCents: 6000, freeUntil: null },
  ]);
});

it("books the chosen offer at its price, and tells each keeper", async () => {
  const { fc, k1, k2, inviteOf, told } = await atTwentyToSeven();
  const call = await callFor(fc, { choosing: true });
  await call.offer(k1, 7000);
  await call.offer(k2);
  for (const { rows, userId } of await Promise.all(
    [...fc.people, k1, k2].map((each) => each.phone()),
  ))
    expect(breachesOfPrivacy(fc.db, rows, userId)).toEqual([]);
  await call.offer(k1, 7550);
  await k1.do("editKeeperProfile", { changes: { payBefore: true } });

  expect(await call.choose(k1, 7000)).toBe("keeper_price_rose");
  expect(await call.choose(k1, 7550)).toBeNull();

  expect(inviteOf(k1)).toMatchObject({
    booking: "accepted",
    owedCents: 7550,
    payBefore: false,
    freeUntil: null,
  });
  expect([told(k1), told(k2)]).toEqual([["call_won"], ["offer_passed_over"]]);
  expect(fc.db.where("offers", {})).toEqual([]);
});

it("holds nobody to a price or a game that they did not see", async () => {
  const { fc, k1, k2, inviteOf, told } = await atTwentyToSeven();
  const call = await callFor(fc);
  await call.edit({ priceCents: 5000 });
  expect(await call.take(k1)).toBe("call_changed");
  await call.edit({ priceCents: 8000 });
  await call.offer(k2, 9000);
  await fc.p(1).do("changeGame", { changes: { startTime: "21:00" } });
  expect(await call.take(k1)).toBe("game_changed_again");
  expect(told(k2)).toEqual(["offer_outdated"]);

  await fc.at("13/05 20:30");
  await k1.do("takeCall", { ...call.seen, ...(await call.page()).call });
  expect(inviteOf(k1)).toMatchObject({ priceCents: 8000, startTime: "21:00" });
});

it("keeps a replacement's call open for the game's first half hour", async () => {
  const { fc, k1, k2, book, tap } = await atTwentyToSeven();
  await tap(k1, "withdrawBooking", await book(k1));
  const call = await callFor(fc);
  await fc.at("13/05 20:29");
  expect(await call.offer(k2)).toBeNull();
  await fc.at("13/05 20:30");
  expect(await call.take(k2)).toBe("call_closed");
});

it("lists a call for those who play in its city and are free then", async () => {
  const { fc, k1, k2, keeper, book } = await atTwentyToSeven();
  const osasco = { city: "Osasco", otherCities: [] };
  const [away, visitor] = [await keeper("Away", osasco), await keeper("Visitor", osasco)];
  await visitor.do("editKeeperProfile", {
    changes: { otherCities: [{ city: "sao paulo", state: "SP" }] },
  });
  const mornings = await keeper("Mornings", {
    slots: [{ weekday: 4, from: "06:00", to: "12:00" }],
  });
  await book(k2, { slot: 2 });
  await callFor(fc, { sessionId: fc.weekly(2) });
  await callFor(fc, { listed: true });
  const { callId } = await callFor(fc, { listed: true });
  const board = ({ userId }) =>
    callsOnBoard(fc.db, userId, fc.backend.clock.now()).calls.map(({ id }) => id);

  expect([k1, visitor].map(board)).toEqual([[callId], [callId]]);
  expect([k2, away, mornings, fc.p(3)].flatMap(board)).toEqual([]);
  await fc.p(1).do("inviteKeepers", {
    slot: 1,
    keepers: [{ keeperId: visitor.userId, priceSeenCents: 4590 }],
  });
});

it("leaves nothing of a keeper who deletes their account", async () => {
  const { fc, k1 } = await atTwentyToSeven();
  await k1.do("editKeeperProfile", { changes: { otherCities: [{ city: "Osasco", state: "SP" }] } });
  await (await callFor(fc)).offer(k1);
  await fc.backend.service.eraseAccount(k1.userId);
  expect([...fc.db.where("offers", {}), ...fc.db.where("keeperTowns", {})]).toEqual([]);
});

it.each([
  ["2027-05-13", "20:00", 6000, "Hoje 20h, Arena Pompeia, R$ 60"],
  ["2027-05-14", "09:30", 4590, "Amanhã 9h30, Arena Pompeia, R$ 45,90"],
  ["2027-05-20", "00:00", 10_000, "Quinta-feira, 20/05 0h, Arena Pompeia, R$ 100"],
])("words a call for %s at %s", (date, startTime, priceCents, text) => {
  const call = { date, startTime, priceCents, venueName: "Arena Pompeia" };
  expect(callHeadline(call, "2027-05-13", "pt").replace(/\s/g, " ")).toBe(text);
});

it("keeps one notice of a keeper's offers, with the latest price, however often he changes it", async () => {
  const { fc, k1, k2 } = await atTwentyToSeven();
  const call = await callFor(fc);
  for (const cents of [7000, 7100, 7200]) await call.offer(k1, cents);
  await k1.do("withdrawOffer", call.seen);
  await call.offer(k1, 6500);
  await call.offer(k2, 8000);
  const notices = fc.db.where("notices", { userId: fc.p(1).userId, kind: "call_offered" });
  expect(notices.map(({ details }) => details.cents).sort()).toEqual([6500, 8000]);
});

it("tells three times a day of what one person does and takes back again and again", async () => {
  const { fc, k1, invite, tap, told } = await atTwentyToSeven();
  await fc.confirm(fc.p(3));
  for (let time = 0; time < 5; time++) {
    await tap(fc.p(1), "cancelInvite", await invite(k1));
    for (const membershipId of [fc.p(3).id, null]) await fc.p(1).do("offerGroup", { membershipId });
    for (const going of [false, true])
      await fc.p(3).do("answer", { membershipId: fc.p(3).id, going });
  }
  const count = (who, kind) => told(who).filter((each) => each === kind).length;
  expect([
    count(k1, "keeper_invited"),
    count(k1, "keeper_cancelled"),
    count(fc.p(3), "group_offered"),
    count(fc.p(1), "late_drop_out"),
  ]).toEqual([3, 3, 3, 3]);
});

it("tells afresh of an offer on a second call, after the first keeper has withdrawn", async () => {
  const { fc, k1, k2, tap, inviteOf, told } = await atTwentyToSeven();
  const first = await callFor(fc, { choosing: true });
  for (const keeper of [k1, k2]) await first.offer(keeper);
  await first.choose(k1);
  await tap(k1, "withdrawBooking", inviteOf(k1).id);
  await (await callFor(fc, { choosing: true })).offer(k2);
  expect(told(fc.p(1)).filter((kind) => kind === "call_offered")).toHaveLength(3);
});

it("tells of every cancellation of a booking that the keeper had accepted", async () => {
  const { fc, k1, book, tap, told } = await atTwentyToSeven();
  for (let time = 0; time < 4; time++) await tap(fc.p(1), "cancelInvite", await book(k1));
  expect(told(k1).filter((kind) => kind === "keeper_cancelled")).toHaveLength(4);
});
