import { expect, it } from "vitest";
import { attendanceIdOf } from "../attendance/rows";
import { quinta, QUINTA_FC } from "../testing";
import { keeperFields, withKeepers } from "../testing/hiring";
import { searchKeepers } from "../testing/search-in-memory";
import { gameKeepers, hiringOverview, replacementsAmong } from "./group-views";
import { groupsBlocked } from "./keeper-views";
import { hiredMembershipIdOf } from "./rows";

async function booked(lateCancelPercent = 50) {
  const fc = await quinta({ players: 14 });
  const hiring = await withKeepers(fc, { lateCancelPercent });
  await fc.at("12/05 09:00");
  const id = await hiring.book(hiring.k1);
  return {
    ...fc,
    ...hiring,
    id,
    arrival: { membershipId: hiredMembershipIdOf(fc.groupId, hiring.k1.userId), checkedIn: true },
    row: () => fc.db.get("invites", id),
    ownerRecord: () => fc.db.get("ownerRecords", fc.p(1).userId),
    change: (changes) => fc.p(1).do("changeGame", { changes }),
  };
}

it("asks a checked-in keeper again when the date changes, but not the venue", async () => {
  const fc = await booked();
  await fc.at("13/05 19:40");
  await fc.p(1).do("checkIn", fc.arrival);
  await fc.change({ venueName: "Pompeia" });
  expect(fc.row().change).toBeNull();
  await fc.change({ date: "2027-05-15" });
  expect(fc.row().change).toBe("late");
  expect(await fc.attempt(fc.k1, "refuseChange", fc.id)).toBeNull();
});

it("reopens a booking that was completed at check-in, if its game is then postponed", async () => {
  const fc = await booked();
  await fc.at("13/05 19:40");
  await fc.p(1).do("checkIn", fc.arrival);
  await fc.tap(fc.p(1), "completeBooking", fc.id);
  await fc.change({ venueName: "Pompeia" });
  expect(fc.row().booking).toBe("completed");
  await fc.change({ date: "2027-05-15" });
  expect(fc.row()).toMatchObject({
    booking: "accepted",
    change: "late",
    date: "2027-05-15",
    checkedIn: false,
  });
  expect(fc.db.where("notices", { kind: "keeper_game_changed" })).toHaveLength(1);
  expect(fc.ownerRecord().hired).toBe(0);
});

it("lets a longer game be accepted only if it does not run into the keeper's next one", async () => {
  const fc = await booked();
  const other = await fc.stranger("Other");
  const later = { ...QUINTA_FC, startTime: "22:15", durationMin: 45, key: fc.backend.newId() };
  await other.do("createGroup", later);
  const [{ groupId, id }] = (await other.phone()).rows.where("sessions", { date: "2027-05-13" });
  const keepers = [{ keeperId: fc.k1.userId, priceSeenCents: 4590 }];
  await other.do("inviteKeepers", { groupId, sessionId: id, slot: 1, keepers });
  await fc.tap(fc.k1, "acceptInvite", fc.db.where("invites", { sessionId: id })[0].id);

  await fc.change({ durationMin: 120 });
  expect(fc.row().change).toBe("early");
  expect(await fc.attempt(fc.k1, "acceptChange", fc.id)).toBe("keeper_busy");
  await fc.change({ durationMin: 90 });
  expect(await fc.attempt(fc.k1, "acceptChange", fc.id)).toBeNull();
});

it("lets an admin choose a keeper who said no, but leaves them out of the one tap", async () => {
  const fc = await booked();
  await fc.tap(fc.k2, "declineInvite", await fc.invite(fc.k2, { slot: 2 }));
  await fc.tap(fc.k1, "withdrawBooking", fc.id);
  const { userId } = fc.p(1);
  const keepers = gameKeepers({ db: fc.db, userId, now: fc.backend.clock.now() }, fc.sessionId);
  const found = searchKeepers(fc.db, userId, { sessionId: fc.sessionId }).keepers;

  expect(keepers.askedIds).toEqual([]);
  expect(replacementsAmong(found, keepers, keepers.slots[0])).toMatchObject([{ name: "K3" }]);
});

it("asks nothing of the keeper once the game has started", async () => {
  const fc = await booked();
  await fc.at("13/05 20:02");
  await fc.change({ venueName: "Quadra 2" });
  await fc.at("13/05 20:03");
  expect(fc.row()).toMatchObject({ booking: "accepted", change: null, venueName: "Quadra 2" });
});

it("takes an 'I paid' that arrives after a withdrawal, and makes it a refund due", async () => {
  const fc = await booked();
  const phone = await fc.p(1).phone();
  phone.tap("claimKeeperPayment", { inviteId: fc.id, cents: 4590 });
  await fc.tap(fc.k1, "withdrawBooking", fc.id);
  expect(await fc.seenBy(fc.p(2), fc.id)).toMatchObject({ next: null, pix: null });
  await phone.sync();
  await fc.tap(fc.k1, "confirmKeeperPayment", fc.id);
  expect(await fc.seenBy(fc.p(1), fc.id)).toMatchObject({ state: "refundDue", refundCents: 4590 });
});

it("restores a booking whose change was answered by an offline check-in", async () => {
  const fc = await booked();
  await fc.at("13/05 19:00");
  await fc.change({ venueName: "Pompeia" });
  const phone = await fc.p(2).phone();
  phone.tap("checkIn", fc.arrival);
  await fc.at("13/05 21:45");
  expect(fc.ownerRecord().cancelledLate).toBe(1);
  await phone.sync();
  await fc.at("14/05 10:00");
  expect(fc.row()).toMatchObject({ booking: "completed", reason: null, owedCents: 4590 });
  expect(fc.ownerRecord()).toMatchObject({ hired: 1, cancelledLate: 0 });
});

it("does not restore it once another keeper has the slot", async () => {
  const fc = await booked();
  await fc.change({ venueName: "Pompeia" });
  await fc.at("13/05 20:05");
  await fc.change({ startTime: "21:00" });
  await fc.book(fc.k2);
  await fc.p(1).do("checkIn", fc.arrival);
  expect(fc.row().reason).toBe("changeUnanswered");
});

it.each(["overdue", "disputed"])("settles what is %s when the keeper is erased", async (mark) => {
  const fc = await booked();
  await fc.at("16/05 10:00");
  if (mark === "disputed") {
    await fc.tap(fc.p(1), "claimKeeperPayment", fc.id);
    await fc.tap(fc.k1, "disputeKeeperPayment", fc.id);
  }
  expect(fc.ownerRecord()[mark]).toBe(1);
  await fc.backend.service.eraseAccount(fc.k1.userId);
  expect(fc.row()).toMatchObject({ payment: "waived", closed: true });
  expect(fc.ownerRecord()).toMatchObject({ overdue: 0, disputed: 0 });
});

it("keeps a check-in when the keeper is booked again for a restored game", async () => {
  const fc = await booked(0);
  await fc.at("13/05 19:30");
  await fc.p(1).do("checkIn", fc.arrival);
  await fc.p(1).do("cancelGame");
  await fc.p(1).do("restoreGame");
  const again = await fc.book(fc.k1);
  await fc.at("13/05 20:20");
  expect(await fc.attempt(fc.p(1), "reportNoShow", again)).toBe("invite_moved_on");
});

it.each([false, true])("frees a hired member's own place (checked in: %s)", async (checkedIn) => {
  const fc = await booked();
  const member = fc.p(13);
  await member.do("saveKeeperProfile", keeperFields("P13"));
  await member.do("answer", { going: true });
  await fc.at("13/05 19:30");
  if (checkedIn) await fc.p(1).do("checkIn", { membershipId: member.id, checkedIn });
  const id = await fc.book(member, { slot: 2 });
  const own = fc.db.get("attendances", attendanceIdOf(fc.sessionId, member.id));
  expect(own).toMatchObject({ status: "none", checkedIn: false });
  expect(fc.db.get("invites", id).checkedIn).toBe(checkedIn);
  expect(fc.db.where("charges", { sessionId: fc.sessionId, state: "open" })).toEqual([]);
});

it("a member who is already the hired keeper cannot also take a player's place", async () => {
  const fc = await quinta({ players: 3 });
  await fc.at("12/05 09:00");
  await fc.p(3).do("saveKeeperProfile", keeperFields("P03"));
  await (await withKeepers(fc)).book(fc.p(3));
  expect(await fc.p(3).try("answer", { going: true })).toBe("already_hired");
});

it("keeps an invite in sight for lifting each block, even one that was never accepted", async () => {
  const fc = await quinta({ players: 1 });
  const { k1, k2, invite, tap } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  const [first, second] = [await invite(k1), await invite(k2)];
  await tap(fc.p(1), "blockOtherSide", first);
  await tap(k2, "blockOtherSide", second);
  const sightOf = ({ userId }) => ({ db: fc.db, userId, now: fc.backend.clock.now() });

  expect(hiringOverview(sightOf(fc.p(1))).blocked).toMatchObject([{ invite: { id: first } }]);
  expect(groupsBlocked(sightOf(k2))).toMatchObject([{ invite: { id: second } }]);
  expect(groupsBlocked(sightOf(k1))).toEqual([]);
});
