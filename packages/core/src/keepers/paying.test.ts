import { expect, it } from "vitest";
import { quinta } from "../testing";
import { withKeepers } from "../testing/hiring";
import { answeredInvites, keeperDuties, keeperEarnings, keeperToReceive } from "./keeper-views";
import { hiredMembershipIdOf } from "./rows";

async function booked(k1Fields) {
  const fc = await quinta({ players: 3 });
  const hiring = await withKeepers(fc, k1Fields);
  await fc.at("12/05 09:00");
  const id = await hiring.book(hiring.k1);
  return {
    ...fc,
    ...hiring,
    id,
    row: () => fc.db.get("invites", id),
    profile: () => fc.db.get("keeperProfiles", hiring.k1.userId),
    ownerRecord: () => fc.db.get("ownerRecords", fc.p(1).userId),
    expenses: () => fc.db.where("expenses", {}).map(({ amountCents }) => amountCents),
    k1Sight: () => ({ db: fc.db, userId: hiring.k1.userId, now: fc.backend.clock.now() }),
  };
}

it("shows a dispute on the owner's record until the keeper receives, and books one expense", async () => {
  const fc = await booked();
  await fc.at("14/05 10:00");
  const next = await fc.invite(fc.k2, { sessionId: fc.weekly(2) });
  await fc.tap(fc.p(1), "claimKeeperPayment", fc.id);
  expect(await fc.attempt(fc.p(1), "confirmKeeperPayment", fc.id)).toBe("not_allowed");

  await fc.tap(fc.k1, "disputeKeeperPayment", fc.id);
  await fc.tap(fc.p(1), "claimKeeperPayment", fc.id);
  expect((await fc.seenBy(fc.k2, next)).invite.ownerRecord).toMatchObject({
    hired: 1,
    disputed: 1,
  });
  expect(keeperToReceive(fc.k1Sight()).totalCents).toBe(4590);
  expect(fc.expenses()).toEqual([]);

  await fc.tap(fc.k1, "confirmKeeperPayment", fc.id);
  expect(await fc.attempt(fc.k1, "confirmKeeperPayment", fc.id)).toBeNull();
  expect(fc.ownerRecord()).toMatchObject({ hired: 1, paid: 1, disputed: 0 });
  expect(fc.expenses()).toEqual([4590]);
  expect(keeperToReceive(fc.k1Sight()).totalCents).toBe(0);
  expect(keeperEarnings(fc.k1Sight())).toMatchObject([{ month: "2027-05", cents: 4590 }]);
});

it("puts a claimed payment before the keeper, and never waits on a rating or its reply", async () => {
  const fc = await booked();
  const lists = () => [keeperDuties(fc.k1Sight()).toDo, answeredInvites(fc.k1Sight())];
  await fc.at("14/05 10:00");
  await fc.tap(fc.p(1), "claimKeeperPayment", fc.id);
  expect(lists()).toMatchObject([[{ next: "confirmKeeperPayment" }], []]);
  expect((await fc.seenBy(fc.p(1), fc.id)).waitingFor).toBe("confirmKeeperPayment");

  await fc.tap(fc.k1, "confirmKeeperPayment", fc.id);
  expect((await fc.seenBy(fc.k1, fc.id)).waitingFor).toBeNull();
  await fc.tap(fc.p(1), "rateKeeper", fc.id, { stars: 5, comment: "" });
  expect(lists()).toMatchObject([[], [{ next: "replyToRating" }]]);
  expect((await fc.seenBy(fc.p(1), fc.id)).waitingFor).toBeNull();
});

it.each([
  ["13/05 19:40", 2295],
  ["13/05 17:00", 0],
  ["13/05 16:59", 0],
])("a cancellation on %s owes %i, shown first, and allows no rating", async (time, cents) => {
  const fc = await booked({ lateCancelPercent: 50 });
  await fc.at(time);
  expect((await fc.seenBy(fc.p(1), fc.id)).cancelFeeCents).toBe(cents);

  await fc.tap(fc.p(1), "cancelInvite", fc.id);

  expect(fc.row().owedCents).toBe(cents);
  expect(fc.ownerRecord()?.cancelledLate ?? 0).toBe(Number(cents > 0));
  expect(await fc.attempt(fc.p(1), "rateKeeper", fc.id, { stars: 1, comment: "" })).toBe(
    "invite_moved_on",
  );
});

it("asks again when the fee has risen since the admin saw it, and rounds it down", async () => {
  const fc = await booked({ lateCancelPercent: 50, priceCents: 4591 });
  await fc.at("13/05 17:01");
  expect(await fc.p(1).try("cancelInvite", { inviteId: fc.id, feeSeenCents: 0 })).toBe(
    "fee_has_risen",
  );
  expect(await fc.p(1).try("cancelInvite", { inviteId: fc.id, feeSeenCents: 2295 })).toBeNull();
});

it("makes a prepaid no-show a refund due, which counts on the profile after 48 h", async () => {
  const fc = await booked();
  await fc.tap(fc.k1, "confirmKeeperPayment", fc.id);
  await fc.at("13/05 20:10");
  expect(await fc.attempt(fc.p(1), "reportNoShow", fc.id)).toBe("no_show_too_early");
  await fc.at("13/05 20:15");
  await fc.tap(fc.p(1), "reportNoShow", fc.id);
  expect(await fc.seenBy(fc.p(1), fc.id)).toMatchObject({ state: "refundDue", refundCents: 4590 });

  await fc.at("15/05 20:14:59");
  expect(fc.profile().noShows).toBe(0);
  await fc.at("15/05 20:15");
  expect(fc.profile().noShows).toBe(1);
  await fc.tap(fc.p(2), "confirmKeeperRefund", fc.id);
  expect(fc.row()).toMatchObject({ payment: "refunded", closed: true });
  expect(fc.expenses()).toEqual([]);
});

it("makes a contested no-show a disputed payment, with no mark", async () => {
  const fc = await booked();
  await fc.at("13/05 20:15");
  await fc.tap(fc.p(1), "reportNoShow", fc.id);
  await fc.tap(fc.k1, "contestNoShow", fc.id);
  await fc.at("16/05 09:00");

  expect(await fc.seenBy(fc.p(1), fc.id)).toMatchObject({ state: "disputed", dueCents: 4590 });
  expect(fc.profile().noShows).toBe(0);
});

it("overturns a no-show when the keeper's check-in arrives after it", async () => {
  const fc = await booked();
  await fc.at("13/05 19:55");
  const offline = await fc.p(2).phone();
  offline.tap("checkIn", {
    membershipId: hiredMembershipIdOf(fc.groupId, fc.k1.userId),
    checkedIn: true,
  });
  await fc.at("13/05 20:15");
  await fc.tap(fc.p(1), "reportNoShow", fc.id);

  await offline.sync();

  expect(fc.row()).toMatchObject({ booking: "completed", owedCents: 4590, noShowReport: null });
});

it("reduces the expense to the fee when a prepaid booking is cancelled late and refunded", async () => {
  const fc = await booked({ lateCancelPercent: 50 });
  await fc.tap(fc.p(1), "claimKeeperPayment", fc.id);
  await fc.at("13/05 19:40");
  await fc.tap(fc.p(1), "cancelInvite", fc.id);
  await fc.tap(fc.k1, "confirmKeeperPayment", fc.id);
  expect(fc.expenses()).toEqual([4590]);

  await fc.tap(fc.p(1), "confirmKeeperRefund", fc.id);
  expect(fc.expenses()).toEqual([2295]);
});

it("completes by itself, falls overdue, and takes one rating and one reply", async () => {
  const fc = await booked();
  const stateAt = (time) => fc.at(time).then(async () => (await fc.seenBy(fc.k1, fc.id)).state);
  expect(await stateAt("14/05 09:29:59")).toBe("accepted");
  expect(await stateAt("14/05 09:30")).toBe("completed");
  expect(await stateAt("14/05 21:29:59")).toBe("completed");
  expect(await stateAt("14/05 21:30")).toBe("overdue");
  expect(fc.ownerRecord().overdue).toBe(1);

  const rate = (who, comment) => fc.attempt(who, "rateKeeper", fc.id, { stars: 4, comment });
  const reply = () => fc.attempt(fc.k1, "replyToRating", fc.id, { reply: "Valeu" });
  expect(await rate(fc.p(1), "a".repeat(281))).toBe("invalid");
  expect(await rate(fc.p(1), "a".repeat(280))).toBeNull();
  expect(await rate(fc.p(2), "De novo")).toBe("already_rated");
  expect([await reply(), await reply()]).toEqual([null, "invite_moved_on"]);

  const again = await fc.book(fc.k1, { sessionId: fc.weekly(2) });
  await fc.at("21/05 10:00");
  await fc.tap(fc.p(2), "rateKeeper", again, { stars: 5, comment: "" });
  expect(fc.profile()).toMatchObject({ ratingCount: 2, ratingSum: 9, raters: 1, gamesPlayed: 2 });
});

/** Taps on a phone with no signal. Gives a function that syncs it, and gives what was refused. */
async function tapOffline(fc, person, action) {
  const phone = await person.phone();
  expect(phone.tap(action, (await fc.seenBy(person, fc.id)).inputs[action])).toBeNull();
  return async () => (await phone.sync()).failed;
}

it("keeps a Pix that three phones recorded with no signal, and counts it once", async () => {
  const fc = await booked();
  const late = [
    await tapOffline(fc, fc.p(1), "claimKeeperPayment"),
    await tapOffline(fc, fc.p(2), "claimKeeperPayment"),
    await tapOffline(fc, fc.k1, "confirmKeeperPayment"),
  ];
  await fc.tap(fc.k1, "confirmKeeperPayment", fc.id);
  for (const sync of late) expect(await sync()).toEqual([]);
  expect(fc.row()).toMatchObject({ payment: "paid", paidCents: 4590, claimedCents: 0 });
  expect(fc.expenses()).toEqual([4590]);
});

it("keeps a Pix received with no signal for a game since cancelled, and its refund once", async () => {
  const fc = await booked();
  const received = await tapOffline(fc, fc.k1, "confirmKeeperPayment");
  await fc.tap(fc.p(1), "cancelInvite", fc.id);
  expect(await received()).toEqual([]);
  expect(fc.row().payment).toBe("refundDue");

  const refunded = await tapOffline(fc, fc.p(2), "confirmKeeperRefund");
  await fc.tap(fc.p(1), "confirmKeeperRefund", fc.id);
  expect(await refunded()).toEqual([]);
  expect(fc.row()).toMatchObject({ paidCents: 0, refundedCents: 4590, closed: true });
});

it("keeps a “Já paguei” that arrives after the keeper withdrew", async () => {
  const fc = await booked();
  const claimed = await tapOffline(fc, fc.p(1), "claimKeeperPayment");
  await fc.tap(fc.k1, "withdrawBooking", fc.id);
  expect(await claimed()).toEqual([]);
  expect(fc.row()).toMatchObject({ booking: "withdrawn", claimedCents: 4590 });
});

it("asks only for the Pix once a keeper has been checked in, which completes the booking", async () => {
  const fc = await booked();
  await fc.at("13/05 19:55");
  const membershipId = hiredMembershipIdOf(fc.groupId, fc.k1.userId);
  await fc.p(1).do("checkIn", { membershipId, checkedIn: true });
  await fc.at("13/05 21:40");
  expect((await fc.seenBy(fc.p(1), fc.id)).next).toBe("claimKeeperPayment");
  expect((await fc.seenBy(fc.k1, fc.id)).next).toBeNull();
  await fc.tap(fc.p(1), "claimKeeperPayment", fc.id);
  expect(await fc.seenBy(fc.p(1), fc.id)).toMatchObject({ state: "claimed", next: "rateKeeper" });
});

it("puts an overdue payment before the keeper until it is chased", async () => {
  const fc = await booked();
  await fc.at("15/05 10:00");
  expect(keeperDuties(fc.k1Sight()).toDo).toMatchObject([{ state: "overdue" }]);
  await fc.tap(fc.k1, "chaseKeeperPayment", fc.id);
  expect(keeperDuties(fc.k1Sight()).toDo).toEqual([]);
  expect(answeredInvites(fc.k1Sight())).toMatchObject([{ state: "overdue" }]);
});
