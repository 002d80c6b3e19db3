import { expect, it } from "vitest";
import { hiredMembershipIdOf } from "../keepers/rows";
import { withKeepers } from "../testing/hiring";
import { quintaWithBooks } from "../testing/quinta-with-books";
import { asSeen } from "./seen";
import { duesView } from "./own-views";
import { creditorsView } from "./views";

async function withZe() {
  const fc = await quintaWithBooks();
  const ze = fc.backend.newId();
  await fc.p(1).do("addNameOnlyMembers", { people: [{ id: ze, name: "Zé", keeper: false }] });
  const link = () => fc.p(1).do("linkPerson", { membershipId: ze, memberId: fc.p(13).id });
  return { fc, ze, link };
}

const door = (fc) => ({ membershipId: fc.p(13).id });

function takeCash(fc, phone) {
  phone.tap("checkIn", { ...door(fc), checkedIn: true });
  phone.tap("markPaid", { charges: phone.rows.where("charges", door(fc)).map(asSeen) });
}

it("records cash taken offline after another admin's slip was undone", async () => {
  const fc = await quintaWithBooks();
  await fc.checkIn(fc.p(13));
  const phone = await fc.p(2).phone();
  await fc.payCash(fc.p(13));
  await fc.p(1).do("undoPayments", { paymentIds: fc.db.where("payments", {}).map(({ id }) => id) });
  phone.tap("markPaid", { charges: phone.rows.where("charges", {}).map(asSeen) });
  await phone.sync();
  expect([fc.statesOf(fc.p(13)), fc.month().received]).toEqual([["paid"], 1250]);
});

it("records cash taken offline from someone who was linked meanwhile", async () => {
  const { fc, ze, link } = await withZe();
  const phone = await fc.p(2).phone();
  await link();
  phone.tap("checkIn", { membershipId: ze, checkedIn: true });
  phone.tap("markPaid", { charges: phone.rows.where("charges", {}).map(asSeen) });
  await phone.sync();
  expect([phone.failed, fc.statesOf(fc.p(13))]).toEqual([[], ["paid"]]);
});

it.each([
  ["was made monthly", (fc) => fc.p(1).do("setBilling", { ...door(fc), billing: "monthly" }), 1250],
  [
    "had no fee to pay",
    (fc) => fc.p(1).do("editGroup", { changes: { dailyFeeCents: null } }),
    1250,
  ],
  ["had less to pay", (fc) => fc.p(1).do("editGroup", { changes: { dailyFeeCents: 1000 } }), 250],
  ["had no game", (fc) => fc.p(1).do("cancelGame"), 1250],
])(
  "keeps as credit the cash taken offline from someone who %s by then",
  async (_, meanwhile, credit) => {
    const fc = await quintaWithBooks();
    const phones = [await fc.p(1).phone(), await fc.p(2).phone()];
    await meanwhile(fc);
    for (const phone of phones) {
      takeCash(fc, phone);
      await phone.sync();
      expect(phone.failed.map(({ command }) => command)).not.toContain("markPaid");
    }
    expect(fc.month()).toMatchObject({ received: 1250, expected: 1250 - credit });
    expect(creditorsView(fc.sight(), fc.groupId)).toMatchObject([{ cents: credit }]);
  },
);

it("pays with that credit once a cancelled game is restored and its check-in retried", async () => {
  const fc = await quintaWithBooks();
  const phone = await fc.p(2).phone();
  await fc.p(1).do("cancelGame");
  takeCash(fc, phone);
  await phone.sync();
  await fc.p(1).do("restoreGame");
  await fc.checkIn(fc.p(13));
  expect([fc.statesOf(fc.p(13)), fc.creditOf(fc.p(13))]).toEqual([["paid"], 0]);
});

it("shows a guest's credit to their host, until the guest has an account", async () => {
  const { fc, ze, link } = await withZe();
  const guest = { id: fc.backend.newId() };
  await fc.p(1).do("addGuest", { guestId: guest.id, name: "Gil", hostId: ze, checkedIn: true });
  await fc.payCash(guest);
  await fc.checkIn(guest, { checkedIn: false });
  await link();
  const host = await fc.p(13).phone();
  const dues = () => duesView({ ...fc.sight(), db: host.rows, userId: host.userId }, fc.groupId);
  expect(dues()).toMatchObject({
    creditCents: 0,
    guestCredits: [{ guest: { name: "Gil" }, cents: 1250 }],
  });
  expect((await fc.p(14).phone()).rows.where("shares", {})).toEqual([]);

  await fc.p(1).do("linkPerson", { membershipId: guest.id, memberId: fc.p(14).id });
  expect((await host.sync()).rows.where("shares", {})).toEqual([]);
  expect(fc.creditOf(fc.p(14))).toBe(1250);
});

it("gives a guest's charge to the account that their host is linked to", async () => {
  const { fc, ze, link } = await withZe();
  const guest = { guestId: fc.backend.newId(), name: "Gil", hostId: ze, checkedIn: true };
  await fc.p(1).do("addGuest", guest);
  await link();
  const { rows } = await fc.p(13).phone();
  expect(rows.where("charges", {})).toMatchObject([{ payerId: fc.p(13).id, state: "open" }]);
});

it("holds a waiver until the owner lifts it", async () => {
  const fc = await quintaWithBooks();
  await fc.checkIn(fc.p(13));
  const chargeId = fc.chargesOf(fc.p(13))[0].id;
  await fc.p(1).do("waiveCharge", { chargeId, waived: true });
  for (const command of ["cancelGame", "restoreGame"]) await fc.p(2).do(command);
  for (const checkedIn of [false, true]) await fc.checkIn(fc.p(13), { checkedIn });
  expect(fc.statesOf(fc.p(13))).toEqual(["waived"]);

  await fc.p(2).do("cancelGame");
  await fc.p(1).do("waiveCharge", { chargeId, waived: false });
  expect(fc.statesOf(fc.p(13))).toEqual(["void"]);
  await fc.p(2).do("restoreGame");
  expect(fc.statesOf(fc.p(13))).toEqual(["open"]);
});

it("undoes a postponed game's check-ins, and keeps what was paid as credit", async () => {
  const fc = await quintaWithBooks();
  const keepers = await withKeepers(fc);
  await keepers.book(keepers.k1);
  await fc.checkIn({ id: hiredMembershipIdOf(fc.groupId, keepers.k1.userId) });
  await fc.checkIn(fc.p(13));
  await fc.payCash(fc.p(13));
  await fc.p(1).do("changeGame", { changes: { date: "2027-05-15" } });
  expect(fc.db.where("attendances", { checkedIn: true })).toEqual([]);
  expect(fc.db.where("logLines", { act: "checkedOut" })).toHaveLength(2);
  expect([fc.statesOf(fc.p(13)), fc.creditOf(fc.p(13))]).toEqual([["void"], 1250]);
});

it("keeps an admin's payment when another takes back a slip on the same charge", async () => {
  const fc = await quintaWithBooks();
  await fc.checkIn(fc.p(13));
  const phone = await fc.p(1).phone();
  await fc.payCash(fc.p(13), fc.p(2));
  phone.tap("markPaid", { charges: phone.rows.where("charges", {}).map(asSeen) });
  const paymentIds = phone.rows.where("payments", {}).map(({ id }) => id);
  phone.tap("undoPayments", { paymentIds, own: true });
  await phone.sync();
  expect([phone.failed, fc.statesOf(fc.p(13)), fc.month().received]).toEqual([[], ["paid"], 1250]);
});

it("asks nothing of someone who left for a guest of theirs who comes back", async () => {
  const fc = await quintaWithBooks();
  const gil = { id: fc.backend.newId() };
  await fc.p(1).do("addGuest", { guestId: gil.id, name: "Gil", hostId: fc.p(13).id });
  await fc.at("13/05 22:00");
  await fc.p(13).do("leaveGroup");
  await fc.checkIn(gil);
  await fc.at("20/05 19:50");
  await fc.p(1).do("answer", { sessionId: fc.weekly(2), membershipId: gil.id, going: true });
  await fc.checkIn(gil, { sessionId: fc.weekly(2) });
  const { rows } = await fc.p(13).phone();
  expect(fc.statesOf(gil)).toEqual(["open", "open"]);
  expect(rows.where("charges", { sessionId: fc.weekly(2) })).toEqual([]);
});

it("charges a corrected game by how each person paid then", async () => {
  const fc = await quintaWithBooks();
  await fc.p(1).do("chargeMonth", { membershipId: fc.p(3).id, period: "2027-05" });
  await fc.checkIn(fc.p(13));
  await fc.payCash(fc.p(13));
  await fc.at("31/05 09:00");
  await fc.p(1).do("setBilling", { membershipId: fc.p(3).id, billing: "daily" });
  await fc.p(1).do("setBilling", { ...door(fc), billing: "monthly" });

  await fc.checkIn(fc.p(3));
  for (const checkedIn of [false, true]) await fc.checkIn(fc.p(13), { checkedIn });
  expect(fc.chargesOf(fc.p(3))).toMatchObject([{ kind: "monthly" }]);
  expect([fc.statesOf(fc.p(13)), fc.creditOf(fc.p(13))]).toEqual([["paid"], 0]);
});
