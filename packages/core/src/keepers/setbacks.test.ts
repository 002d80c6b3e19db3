import { expect, it } from "vitest";
import { pastChatsView } from "../chat/views";
import { wordingView } from "../overview/inbox";
import { quinta, when } from "../testing";
import { withKeepers } from "../testing/hiring";
import { gameCancellationRefund } from "./game-fees";
import { gameKeepers, hiringOverview } from "./group-views";
import { keeperEarnings, keeperToReceive } from "./keeper-views";
import { hiredMembershipIdOf } from "./rows";

async function booked(terms = {}) {
  const fc = await quinta({ players: 2 });
  const hiring = await withKeepers(fc, { lateCancelPercent: 50, ...terms });
  await fc.at("12/05 09:00");
  const id = await hiring.book(hiring.k1);
  const sight = ({ userId }) => ({ db: fc.db, userId, now: fc.backend.clock.now() });
  return {
    ...{ ...fc, ...hiring, id, sight, owner: fc.p(1) },
    row: () => fc.db.get("invites", id),
    records: () => [
      fc.db.get("keeperProfiles", hiring.k1.userId),
      fc.db.get("ownerRecords", fc.p(1).userId),
    ],
    slots: () => gameKeepers(sight(fc.p(1)), fc.sessionId).slots,
    notices: (kind) => fc.db.where("notices", { kind }),
  };
}

it("leaves nothing unpaid on the owner's record when one of three fees is waived", async () => {
  const fc = await booked();
  const ids = [fc.id];
  for (const week of [2, 3]) ids.push(await fc.book(fc.k1, { sessionId: fc.weekly(week) }));
  await fc.at("29/05 09:00");
  for (const id of ids.slice(1)) await fc.tap(fc.k1, "confirmKeeperPayment", id);
  await fc.tap(fc.k1, "waiveKeeperPayment", fc.id);

  expect(fc.records()).toMatchObject([{ gamesPlayed: 3 }, { hired: 2, paid: 2, overdue: 0 }]);
  expect(await fc.seenBy(fc.k1, fc.id)).toMatchObject({ state: "waived", amountCents: 0 });
});

it("shows 22,97 to come back everywhere, after 45,93 was prepaid and cancelled late at 50%", async () => {
  const fc = await booked({ priceCents: 4593 });
  await fc.tap(fc.k1, "confirmKeeperPayment", fc.id);
  await fc.at("13/05 19:00");
  expect(await fc.seenBy(fc.owner, fc.id)).toMatchObject({
    cancelFeeCents: 2296,
    cancelRefundCents: 2297,
  });
  expect(gameCancellationRefund(fc.sight(fc.owner), fc.sessionId)).toBe(2297);
  await fc.tap(fc.owner, "cancelInvite", fc.id);

  for (const person of [fc.owner, fc.k1])
    expect((await fc.seenBy(person, fc.id)).amountCents).toBe(2297);
  expect(keeperToReceive(fc.sight(fc.k1))).toMatchObject({
    totalCents: 0,
    invites: [],
    refunds: [{ amountCents: 2297 }],
  });
  expect(keeperEarnings(fc.sight(fc.k1))).toMatchObject([{ cents: 2296 }]);
  await fc.tap(fc.owner, "confirmKeeperRefund", fc.id);
  expect(await fc.seenBy(fc.k1, fc.id)).toMatchObject({
    amountCents: 2296,
    invite: { refundedCents: 2297 },
  });
});

it("shows no amount for a booking that was cancelled with nothing paid", async () => {
  const fc = await booked();
  await fc.tap(fc.owner, "cancelInvite", fc.id);
  expect((await fc.seenBy(fc.k1, fc.id)).amountCents).toBe(0);
});

it("puts a game's fee in its own month on both sides, whenever it is confirmed", async () => {
  const fc = await booked();
  await fc.at("01/06 09:00");
  await fc.tap(fc.k1, "confirmKeeperPayment", fc.id);

  expect(keeperEarnings(fc.sight(fc.k1))).toMatchObject([{ month: "2027-05" }]);
  expect(fc.db.where("expenses", {})).toMatchObject([
    { period: "2027-05", date: "2027-05-13", description: "13/05 20:00" },
  ]);
});

it("moves a prepaid fee's expense with its game", async () => {
  const fc = await booked();
  await fc.tap(fc.k1, "confirmKeeperPayment", fc.id);
  await fc.owner.do("changeGame", { changes: { date: "2027-06-01" } });
  expect(fc.db.where("expenses", {})).toMatchObject([
    { period: "2027-06", description: "01/06 20:00" },
  ]);
});

it("asks again, with the old and the new length, when a game gets longer", async () => {
  const fc = await booked();
  await fc.owner.do("changeGame", { changes: { durationMin: 120 } });
  const seen = (await fc.seenBy(fc.k1, fc.id)).inputs.acceptChange;
  await fc.owner.do("changeGame", { changes: { durationMin: 180 } });

  expect(fc.row()).toMatchObject({
    change: "early",
    was: { durationMin: 90 },
    endsAt: when("13/05 23:00"),
  });
  const texts = fc
    .notices("keeper_game_changed")
    .map((each) => wordingView(fc.sight(fc.k1), each, "pt").text);
  expect(texts.join()).toContain("120 min. Antes: 90 min.");
  expect(await fc.k1.try("acceptChange", seen)).toBe("game_changed_again");
  await fc.tap(fc.k1, "acceptChange", fc.id);
  expect(fc.row()).toMatchObject({ change: null, was: null });
});

it("clears the alarm when a replacement fills the other slot", async () => {
  const fc = await booked();
  await fc.tap(fc.k1, "withdrawBooking", fc.id);
  expect(fc.slots()[0].lost).not.toBeNull();
  await fc.book(fc.k2, { slot: 2 });
  expect(fc.slots()[0].lost).toBeNull();
});

it("keeps one alarm when two keepers leave and one is replaced", async () => {
  const fc = await booked();
  await fc.tap(fc.k2, "withdrawBooking", await fc.book(fc.k2, { slot: 2 }));
  await fc.tap(fc.k1, "withdrawBooking", fc.id);
  await fc.book(fc.k3, { slot: 2 });
  expect(fc.slots()[0].lost).not.toBeNull();
});

it.each([
  ["upholdNoShow", 1],
  ["waiveKeeperPayment", 1],
  ["confirmKeeperPayment", 0],
])("after a contested no-show and %s, both records show %i", async (action, contestedNoShows) => {
  const fc = await booked();
  await fc.at("13/05 20:20");
  await fc.tap(fc.owner, "reportNoShow", fc.id);
  await fc.tap(fc.k1, "contestNoShow", fc.id);
  expect(fc.records()).toMatchObject([{ contestedNoShows: 1 }, { contestedNoShows: 1 }]);
  await fc.tap(action === "upholdNoShow" ? fc.owner : fc.k1, action, fc.id);
  await fc.at("20/05 09:00");

  expect(fc.row().closed).toBe(true);
  expect(fc.records()).toMatchObject([
    { contestedNoShows, noShows: 0 },
    { contestedNoShows, disputed: 0, overdue: 0 },
  ]);
});

it("takes a cancellation during the game for a no-show, which can be contested", async () => {
  const fc = await booked({ lateCancelPercent: 0 });
  await fc.at("13/05 21:10");
  expect((await fc.seenBy(fc.owner, fc.id)).cancelIsNoShow).toBe(true);
  await fc.tap(fc.owner, "cancelInvite", fc.id);
  await fc.tap(fc.k1, "contestNoShow", fc.id);
  expect(fc.row()).toMatchObject({ booking: "noShow", owedCents: 4590 });
});

it("does not take for a no-show a cancellation that was tapped before the start", async () => {
  const fc = await booked({ lateCancelPercent: 0 });
  await fc.at("13/05 19:00");
  const phone = await fc.owner.phone();
  phone.tap("cancelInvite", { inviteId: fc.id, feeSeenCents: 0 });
  await fc.at("13/05 20:10");
  await phone.sync();
  expect(fc.row()).toMatchObject({ booking: "cancelled", noShowReport: null });
});

it("frees a no-show's slot when the game is postponed, and keeps the report", async () => {
  const fc = await booked();
  await fc.at("13/05 20:20");
  await fc.tap(fc.owner, "reportNoShow", fc.id);
  await fc.owner.do("changeGame", { changes: { startTime: "21:00" } });
  await fc.book(fc.k2);
  expect(await fc.seenBy(fc.k1, fc.id)).toMatchObject({ state: "noShow", next: "contestNoShow" });
});

it("gives a no-show's slot to a replacement when the other is booked, and keeps the report", async () => {
  const fc = await booked();
  await fc.book(fc.k2, { slot: 2 });
  await fc.at("13/05 20:20");
  await fc.tap(fc.owner, "reportNoShow", fc.id);
  expect(fc.slots().map(({ room }) => room)).toEqual([5, 0]);
  await fc.book(fc.k3);
  expect(fc.slots()[0].booked.invite.keeperId).toBe(fc.k3.userId);
  expect(await fc.seenBy(fc.k1, fc.id)).toMatchObject({ state: "noShow", next: "contestNoShow" });
});

it.each([
  ["invited", "completed", null],
  ["booked", "cancelled", "contestable"],
])("takes a no-show's late check-in after another is %s", async (other, booking, noShowReport) => {
  const fc = await booked();
  await fc.book(fc.k2, { slot: 2 });
  await fc.at("13/05 20:00");
  const offline = await fc.p(2).phone();
  const membershipId = hiredMembershipIdOf(fc.groupId, fc.k1.userId);
  offline.tap("checkIn", { membershipId, checkedIn: true });
  await fc.at("13/05 20:20");
  await fc.tap(fc.owner, "reportNoShow", fc.id);
  await (other === "booked" ? fc.book(fc.k3) : fc.invite(fc.k3));
  await offline.sync();
  expect(fc.row()).toMatchObject({ booking, noShowReport });
  expect(fc.slots()[0].booked.invite.keeperId).toBe((other === "booked" ? fc.k3 : fc.k1).userId);
  expect(fc.db.where("invites", { booking: "sent" })).toEqual([]);
});

it("lets a replacement be called, and come, after a withdrawal during the game", async () => {
  const fc = await booked();
  await fc.at("13/05 20:05");
  expect(fc.slots()[1].room).toBe(0);
  await fc.tap(fc.k1, "withdrawBooking", fc.id);
  expect(hiringOverview(fc.sight(fc.owner)).games[0].slots[0]).toMatchObject({
    room: 5,
    lost: { invite: { id: fc.id } },
  });
  const second = await fc.invite(fc.k2);
  await fc.at("13/05 20:20");
  await fc.tap(fc.k2, "acceptInvite", second);
  expect(await fc.attempt(fc.owner, "reportNoShow", second)).toBe("no_show_too_early");
});

it("keeps a declined invite's chat in reach once it is read", async () => {
  const fc = await booked();
  const channelId = await fc.invite(fc.k2, { slot: 2 });
  await fc.k2.do("sendMessage", { channelId, id: fc.backend.newId(), text: "Meu irmão pode" });
  await fc.tap(fc.k2, "declineInvite", channelId);
  await fc.owner.do("readChat", { channelId, upTo: 1 });
  expect(pastChatsView(fc.sight(fc.owner), "group")).toMatchObject([{ invite: { id: channelId } }]);
});

it("books a counter-offer at its price in one tap, and closes its rivals", async () => {
  const fc = await booked();
  const [second, third] = [
    await fc.invite(fc.k2, { slot: 2 }),
    await fc.invite(fc.k3, { slot: 2 }),
  ];
  await fc.tap(fc.k2, "counterOffer", second, { cents: 6550 });
  await fc.tap(fc.k3, "counterOffer", third, { cents: 6000 });
  expect(await fc.seenBy(fc.owner, second)).toMatchObject({
    next: "acceptCounterOffer",
    amountCents: 6550,
  });
  await fc.tap(fc.owner, "acceptCounterOffer", second);

  expect(fc.db.get("invites", second)).toMatchObject({
    booking: "accepted",
    priceCents: 6550,
    owedCents: 6550,
  });
  expect(await fc.attempt(fc.owner, "acceptCounterOffer", third)).toBe("slot_filled");
  expect(fc.notices("keeper_counter_accepted")).toMatchObject([
    { userId: fc.k2.userId, urgent: true },
  ]);
});

it("drops a counter-offer when its game changes", async () => {
  const fc = await booked();
  const id = await fc.invite(fc.k2, { slot: 2 });
  await fc.tap(fc.k2, "counterOffer", id, { cents: 6550 });
  await fc.owner.do("changeGame", { changes: { startTime: "21:00" } });
  expect(await fc.owner.try("acceptCounterOffer", { inviteId: id, cents: 6550 })).toBe(
    "invite_moved_on",
  );
});

it("asks for the Pix before the game, and lets a keeper who chased it in vain leave unmarked", async () => {
  const fc = await booked({ payBefore: true });
  expect(await fc.seenBy(fc.owner, fc.id)).toMatchObject({
    next: "claimKeeperPayment",
    payNow: true,
  });
  await fc.at("13/05 18:00");
  expect((await fc.seenBy(fc.k1, fc.id)).withdrawalIsLate).toBe(true);
  await fc.tap(fc.k1, "chaseKeeperPayment", fc.id);
  await fc.tap(fc.k1, "withdrawBooking", fc.id);
  expect(fc.records()[0].lateWithdrawals).toBe(0);
});

it("chases what is overdue once a day, urgently", async () => {
  const fc = await booked();
  await fc.at("15/05 09:00");
  await fc.tap(fc.k1, "chaseKeeperPayment", fc.id);
  expect(await fc.attempt(fc.k1, "chaseKeeperPayment", fc.id)).toBe("invite_moved_on");
  expect(fc.notices("keeper_payment_chased")).toMatchObject([{ urgent: true }, { urgent: true }]);
  await fc.at("16/05 09:00");
  expect(await fc.attempt(fc.k1, "chaseKeeperPayment", fc.id)).toBeNull();
});

it("erases the organizer's name and each side's WhatsApp with their accounts", async () => {
  const fc = await booked();
  await fc.tap(fc.k1, "shareWhatsApp", fc.id, { phone: "+5511999990001" });
  await fc.tap(fc.owner, "shareWhatsApp", fc.id, { phone: "+5511999990002" });
  expect((await fc.seenBy(fc.k1, fc.id)).invite).toMatchObject({
    organizerName: "P01",
    city: "São Paulo",
    groupPhone: "+5511999990002",
  });
  for (const { userId } of [fc.owner, fc.k1]) await fc.backend.service.eraseAccount(userId);
  expect(fc.row()).toMatchObject({ organizerName: null, groupPhone: null, keeperPhone: null });
});
