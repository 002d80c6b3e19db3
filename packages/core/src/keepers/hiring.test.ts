import { describe, expect, it } from "vitest";
import { inOrder } from "../attendance/queues";
import { quinta, QUINTA_FC, when } from "../testing";
import { keeperFields, withKeepers } from "../testing/hiring";
import { searchKeepers } from "../testing/search-in-memory";
import { hoursOf } from "./availability";
import { gameCancellationFee } from "./game-fees";
import { gameKeepers } from "./group-views";
import { NEW_KEEPER_RECORD, scoreOf } from "./records";
import { hiredMembershipIdOf } from "./rows";

async function market({ players = 3, ...k1Fields } = {}) {
  const fc = await quinta({ players });
  const hiring = await withKeepers(fc, k1Fields);
  await fc.at("11/05 09:00");
  const sight = () => ({ db: fc.db, userId: fc.p(1).userId, now: fc.backend.clock.now() });
  return {
    ...fc,
    ...hiring,
    sight,
    row: (id) => fc.db.get("invites", id),
    told: (kind) => fc.db.where("notices", { kind }),
    found: (sessionId = fc.sessionId) =>
      searchKeepers(fc.db, fc.p(1).userId, { sessionId })
        .keepers.map(({ name }) => name)
        .sort(),
  };
}

const choice = (...people) =>
  people.map(({ userId }) => ({ keeperId: userId, priceSeenCents: 5000 }));

describe("hiring", () => {
  it("replaces a keeper who drops out at 18:40 with the first of two who accept", async () => {
    const fc = await market({ players: 17 });
    await fc.fullList();
    const lists = () =>
      ["confirmed", "waitlist"].map((status) => inOrder(fc.db, fc.sessionId, status));
    const before = lists();
    const first = await fc.book(fc.k1);
    await fc.at("13/05 18:40");

    await fc.tap(fc.k1, "withdrawBooking", first);
    expect(
      fc
        .told("keeper_withdrew")
        .map(({ userId, urgent }) => [userId, urgent])
        .sort(),
    ).toEqual([1, 2].map((n) => [fc.p(n).userId, true]).sort());
    expect(gameKeepers(fc.sight(), fc.sessionId).slots[0]).toMatchObject({
      lost: { invite: { id: first } },
      room: 5,
    });
    const [second, third] = [await fc.invite(fc.k2), await fc.invite(fc.k3)];
    const answers = await Promise.all([
      fc.k2.try("acceptInvite", { inviteId: second, revision: 0 }),
      fc.k3.try("acceptInvite", { inviteId: third, revision: 0 }),
    ]);

    expect(answers).toEqual([null, "slot_filled"]);
    expect((await fc.seenBy(fc.k3, third)).state).toBe("filled");
    expect(gameKeepers(fc.sight(), fc.sessionId).hired.map(({ name }) => name)).toEqual(["K2"]);
    expect(fc.db.get("keeperProfiles", fc.k1.userId).lateWithdrawals).toBe(1);
    expect(lists()).toEqual(before);
  });

  it("never books a keeper for two games closer than their gap", async () => {
    const fc = await market();
    const games = [];
    for (const [n, startTime] of ["20:00", "21:15", "21:30", "20:30"].entries()) {
      const owner = await fc.stranger(`Owner${n}`);
      await owner.do("createGroup", {
        ...QUINTA_FC,
        startTime,
        durationMin: 60,
        key: fc.backend.newId(),
      });
      const [{ groupId, id }] = (await owner.phone()).rows.where("sessions", {
        date: "2027-05-13",
      });
      owner.defaults = { groupId, sessionId: id };
      if (n < 3) await owner.do("inviteKeepers", { slot: 1, keepers: choice(fc.k1) });
      games.push({ owner, id, invite: fc.db.where("invites", { sessionId: id })[0]?.id });
    }

    await fc.tap(fc.k1, "acceptInvite", games[0].invite);

    expect((await fc.seenBy(games[1].owner, games[1].invite)).state).toBe("unavailable");
    expect(await fc.attempt(fc.k1, "acceptInvite", games[2].invite)).toBeNull();
    const { keepers } = searchKeepers(fc.db, games[3].owner.userId, { sessionId: games[3].id });
    expect(keepers.map(({ name }) => name).sort()).toEqual(["K2", "K3"]);
  });

  it("expires an invite after 12 h or at the start, whatever a phone did offline", async () => {
    const fc = await market();
    await fc.at("12/05 09:00");
    const early = await fc.invite(fc.k1);
    await fc.at("12/05 20:59:59");
    expect(fc.row(early).booking).toBe("sent");
    await fc.at("12/05 21:00:00");
    expect(fc.row(early).booking).toBe("expired");

    await fc.at("13/05 15:00");
    const late = await fc.invite(fc.k2);
    expect((await fc.seenBy(fc.k2, late)).minutesLeft).toBe(5 * 60);
    await fc.at("13/05 19:55");
    const phone = await fc.k2.phone();
    phone.tap("acceptInvite", { inviteId: late, revision: 0 });
    expect(phone.rows.get("invites", late).booking).toBe("sent");
    fc.backend.clock.set(when("13/05 20:01"));
    expect((await phone.send()).results).toMatchObject([{ refusal: { code: "invite_expired" } }]);
  });

  it("freezes the price, and keeps the key back until the keeper accepts", async () => {
    const fc = await market();
    const id = await fc.invite(fc.k1);
    await fc.k1.do("saveKeeperProfile", keeperFields("K1", { priceCents: 6000 }));
    expect(JSON.stringify([...(await fc.p(1).phone()).rows.all()])).not.toContain("pix.k1");

    await fc.tap(fc.k1, "acceptInvite", id);
    expect(await fc.seenBy(fc.p(1), id)).toMatchObject({
      pix: { key: "pix.k1@example.com", changed: false },
      dueCents: 4590,
    });

    await fc.k1.do("saveKeeperProfile", keeperFields("Nova"));
    expect((await fc.seenBy(fc.p(1), id)).pix).toMatchObject({
      key: "pix.nova@example.com",
      changed: true,
    });
  });

  it("takes five open invites a slot, from admins, at the price that they saw", async () => {
    const fc = await market();
    const more = [await fc.keeper("K4"), await fc.keeper("K5"), await fc.keeper("K6")];
    const ask = (who, slot, keepers) => who.try("inviteKeepers", { slot, keepers });

    expect(await ask(fc.p(3), 1, choice(fc.k1))).toBe("not_allowed");
    expect(await ask(fc.p(1), 1, [{ keeperId: fc.k1.userId, priceSeenCents: 4589 }])).toBe(
      "keeper_price_rose",
    );
    expect(await ask(fc.p(1), 1, choice(fc.p(3)))).toBe("keepers_unavailable");
    expect(await ask(fc.p(1), 1, choice(fc.k1, fc.k2, fc.k3, more[0], more[1]))).toBeNull();
    expect(await ask(fc.p(2), 1, choice(fc.k1, fc.k2))).toBeNull();
    expect(await ask(fc.p(2), 1, choice(more[2]))).toBe("too_many_invites");
    expect(await ask(fc.p(2), 2, choice(more[2]))).toBeNull();
    expect(fc.db.where("invites", {})).toHaveLength(6);
  });

  it("stops invites on either side's block, and leaves the debt payable", async () => {
    const fc = await market();
    const id = await fc.book(fc.k1);
    const next = await fc.invite(fc.k1, { sessionId: fc.weekly(2) });
    await fc.tap(fc.k1, "blockOtherSide", id);

    expect(fc.row(next).booking).toBe("declined");
    expect(fc.found(fc.weekly(2))).toEqual(["K2", "K3"]);
    expect(await fc.attempt(fc.p(1), "unblockOtherSide", id)).toBe("invite_moved_on");
    expect(await fc.attempt(fc.p(1), "claimKeeperPayment", id)).toBeNull();
    await fc.tap(fc.k1, "unblockOtherSide", id);
    expect(fc.found(fc.weekly(2))).toEqual(["K1", "K2", "K3"]);
    await fc.tap(fc.p(2), "blockOtherSide", id);
    expect(fc.found(fc.weekly(2))).toEqual(["K2", "K3"]);
  });

  it("joins slots across midnight and the end of the week", () => {
    const slots = [
      { weekday: 6, from: "22:00", to: "01:00" },
      { weekday: 0, from: "01:00", to: "02:00" },
    ];
    expect(hoursOf(slots)).toEqual([
      { from: -120, to: 120 },
      { from: 9960, to: 10_200 },
    ]);
  });

  it("does not let one 5 beat forty 4.8s", () => {
    const score = (ratingCount, ratingSum) =>
      scoreOf({ ...NEW_KEEPER_RECORD, ratingCount, ratingSum });
    expect(score(40, 192)).toBeGreaterThan(score(1, 5));
    expect(score(1, 5)).toBeGreaterThan(score(0, 0));
  });
});

describe("when the game changes", () => {
  const move = (fc) => fc.p(2).do("changeGame", { changes: { venueName: "Quadra Pompeia" } });

  it("tells the keeper once, holds the slot and asks them to accept again", async () => {
    const fc = await market();
    const id = await fc.book(fc.k1);
    await fc.at("12/05 09:00");
    await move(fc);

    expect(fc.told("keeper_game_changed")).toMatchObject([{ userId: fc.k1.userId, urgent: true }]);
    expect(await fc.seenBy(fc.k1, id)).toMatchObject({
      next: "acceptChange",
      invite: { venueName: "Quadra Pompeia", lat: null },
    });
    expect(await fc.p(1).try("inviteKeepers", { slot: 1, keepers: choice(fc.k2) })).toBe(
      "slot_filled",
    );
    expect(await fc.k1.try("acceptChange", { inviteId: id, revision: 0 })).toBe(
      "game_changed_again",
    );
    await fc.tap(fc.k1, "acceptChange", id);
    expect((await fc.seenBy(fc.p(1), id)).state).toBe("accepted");
  });

  it.each([
    ["12/05 09:00", "refuses", 0],
    ["13/05 18:00", "refuses", 2295],
    ["12/05 09:00", "never answers", 0],
    ["13/05 18:00", "never answers", 2295],
  ])(
    "counts a change on %s that the keeper %s as the group's cancellation",
    async (time, answer, owedCents) => {
      const fc = await market({ lateCancelPercent: 50 });
      const id = await fc.book(fc.k1);
      await fc.at(time);
      await move(fc);
      await fc.at("13/05 19:00");
      if (answer === "refuses") await fc.tap(fc.k1, "refuseChange", id);
      await fc.at("13/05 20:00");

      expect(fc.row(id)).toMatchObject({ booking: "cancelled", owedCents });
      expect(fc.db.get("keeperProfiles", fc.k1.userId).lateWithdrawals).toBe(0);
    },
  );

  it("takes a check-in as accepting, and never charges the keeper", async () => {
    const fc = await market();
    const id = await fc.book(fc.k1);
    await move(fc);
    await fc.at("13/05 19:50");
    await fc.p(1).do("checkIn", {
      membershipId: hiredMembershipIdOf(fc.groupId, fc.k1.userId),
      checkedIn: true,
    });
    await fc.at("13/05 20:20");

    expect(fc.row(id)).toMatchObject({ booking: "accepted", change: null });
    expect(await fc.attempt(fc.p(1), "reportNoShow", id)).toBe("invite_moved_on");
    expect(fc.db.where("charges", { sessionId: fc.sessionId })).toEqual([]);
  });

  it("shows the fee before the game is cancelled, and offers the same keepers after an undo", async () => {
    const fc = await market({ lateCancelPercent: 50 });
    const id = await fc.book(fc.k1);
    const open = await fc.at("13/05 19:40").then(() => fc.invite(fc.k2, { slot: 2 }));
    expect(gameCancellationFee(fc.sight(), fc.sessionId)).toBe(2295);
    expect(await fc.p(1).try("cancelGame", { feeSeenCents: 0 })).toBe("fee_has_risen");

    await fc.p(1).do("cancelGame", { feeSeenCents: 2295 });
    await fc.p(1).do("restoreGame");

    expect(fc.row(id)).toMatchObject({ booking: "cancelled", owedCents: 2295 });
    const { slots, hired } = gameKeepers(fc.sight(), fc.sessionId);
    expect(slots).toMatchObject([{ calledOff: [{ id }] }, { calledOff: [{ id: open }] }]);
    expect(hired).toEqual([]);
  });
});

describe("deleting an account", () => {
  it("gives up a keeper's bookings and leaves no name, key or text", async () => {
    const fc = await market();
    const gil = await fc.keeper("Gilmar", { bio: "Gilmar pega tudo" });
    const played = await fc.book(gil);
    const ahead = await fc.book(gil, { sessionId: fc.weekly(2) });
    await fc.at("14/05 10:00");
    await fc.tap(gil, "confirmKeeperPayment", played);
    await fc.tap(fc.p(1), "rateKeeper", played, { stars: 5, comment: "Gilmar fechou o gol" });
    await fc.tap(gil, "replyToRating", played, { reply: "Abraço do Gilmar" });

    await fc.backend.service.eraseAccount(gil.userId);

    expect(JSON.stringify([...fc.db.all()])).not.toMatch(/gilmar/i);
    expect(fc.row(ahead)).toMatchObject({ booking: "withdrawn" });
    expect(fc.db.where("expenses", {})).toMatchObject([{ amountCents: 4590 }]);
  });

  it("erases an admin's comment, and keeps the keeper's earnings when the group goes too", async () => {
    const fc = await market({ players: 1 });
    const played = await fc.book(fc.k1);
    const ahead = await fc.book(fc.k1, { sessionId: fc.weekly(2) });
    await fc.at("14/05 10:00");
    await fc.tap(fc.p(1), "rateKeeper", played, { stars: 4, comment: "Boa" });

    await fc.backend.service.eraseAccount(fc.p(1).userId);

    expect(fc.db.get("groups", fc.groupId)).toBeUndefined();
    expect(fc.row(ahead).booking).toBe("cancelled");
    await fc.tap(fc.k1, "confirmKeeperPayment", played);
    expect(fc.row(played)).toMatchObject({ stars: 4, comment: null, paidCents: 4590 });
  });
});
