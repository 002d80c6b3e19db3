import { describe, expect, it } from "vitest";
import { quintaWithBooks } from "../testing/quinta-with-books";
import { asSeen } from "./seen";
import { doorMoneyView } from "./views";

describe("daily charges", () => {
  it("are made for daily players at check-in, and not for monthly ones or with no fee", async () => {
    const fc = await quintaWithBooks();
    for (const n of [3, 13, 13]) await fc.checkIn(fc.p(n));
    expect(fc.db.where("charges", {})).toMatchObject([
      { membershipId: fc.p(13).id, amountCents: 1250, state: "open", period: "2027-05" },
    ]);

    const free = await quintaWithBooks({ group: { dailyFeeCents: null } });
    await free.checkIn(free.p(13));
    expect(free.db.where("charges", {})).toEqual([]);
  });

  it("Rain-out: what was paid is credit for the next game, and is received once", async () => {
    const fc = await quintaWithBooks();
    for (const person of fc.range(13, 14)) await fc.checkIn(person);
    await fc.payCash(fc.p(13));
    await fc.at("13/05 19:40");
    await fc.p(1).do("cancelGame", { reason: "Chuva" });
    expect(fc.statesOf(fc.p(14))).toEqual(["void"]);
    expect(fc.creditOf(fc.p(13))).toBe(1250);

    await fc.at("20/05 19:50");
    await fc.checkIn(fc.p(13), { sessionId: fc.weekly(2) });
    expect(fc.statesOf(fc.p(13))).toEqual(["void", "paid"]);
    expect(fc.creditOf(fc.p(13))).toBe(0);
    expect(fc.month()).toMatchObject({ received: 1250, expected: 1250 });
  });

  it("come back with their game: paid if the credit is still there, else open", async () => {
    const fc = await quintaWithBooks();
    for (const person of fc.range(13, 15)) await fc.checkIn(person);
    for (const person of fc.range(13, 14)) await fc.payCash(person);
    await fc.checkIn(fc.p(15), { checkedIn: false });
    await fc.p(1).do("cancelGame");
    await fc.checkIn(fc.p(14), { sessionId: fc.weekly(2) });
    await fc.p(1).do("restoreGame");

    expect(fc.range(13, 15).map(fc.statesOf)).toEqual([["paid"], ["open", "paid"], ["void"]]);
  });

  it("use credit for a part of a larger charge, and undoing the payment reaches it", async () => {
    const fc = await quintaWithBooks();
    await fc.checkIn(fc.p(13));
    await fc.payCash(fc.p(13));
    const [payment] = fc.db.where("payments", {});
    await fc.checkIn(fc.p(13), { checkedIn: false });
    await fc.p(1).do("setBilling", { membershipId: fc.p(13).id, billing: "monthly" });
    await fc.p(1).do("chargeMonth", { membershipId: fc.p(13).id, period: "2027-05" });
    expect(fc.chargesOf(fc.p(13))[0]).toMatchObject({ state: "open", paidCents: 1250 });

    await fc.p(1).do("undoPayments", { paymentIds: [payment.id] });
    expect(fc.chargesOf(fc.p(13))[0]).toMatchObject({ state: "open", paidCents: 0 });
    expect(
      fc.db
        .where("payments", {})
        .map(({ cents }) => cents)
        .sort(),
    ).toEqual([-1250, 1250]);
  });

  it("follow their game into another month", async () => {
    const fc = await quintaWithBooks({ game: 3 });
    await fc.checkIn(fc.p(13));
    await fc.p(1).do("changeGame", { changes: { date: "2027-06-01" } });
    expect(fc.chargesOf(fc.p(13))).toMatchObject([{ state: "void", period: "2027-06" }]);
    await fc.checkIn(fc.p(13));
    expect([fc.month().expected, fc.month("2027-06").expected]).toEqual([0, 1250]);
  });

  it.each([
    [0, 1],
    [1, 0],
  ])(
    "Two admins, no signal: three charges, and cash marked twice counts once (%i, %i)",
    async (...order) => {
      const fc = await quintaWithBooks();
      const phones = [await fc.p(1).phone(), await fc.p(2).phone()];
      const seenBy = [[...fc.range(1, 8), fc.p(13)], fc.range(7, 15)];
      phones.forEach((phone, index) => {
        for (const { id } of seenBy[index])
          phone.tap("checkIn", { membershipId: id, checkedIn: true });
        const { toCollect } = doorMoneyView({ db: phone.rows }, fc.sessionId, fc.p(13).id);
        expect(phone.tap("markPaid", { charges: [toCollect] })).toBeNull();
      });
      await phones[order[0]].send();
      for (const index of order) await phones[index].sync();

      expect(fc.db.where("charges", {})).toHaveLength(3);
      expect(fc.month()).toMatchObject({ expected: 3750, received: 1250 });
      expect(phones.flatMap(({ failed }) => failed)).toEqual([]);
    },
  );

  it("Wrong check-in: the later undoing wins, and cash taken meanwhile is credit", async () => {
    const fc = await quintaWithBooks();
    const who = { membershipId: fc.p(13).id };
    const phone = await fc.p(1).phone();
    await fc.at("13/05 19:55");
    phone.tap("checkIn", { ...who, checkedIn: true });
    phone.tap("markPaid", { charges: phone.rows.where("charges", who).map(asSeen) });
    await fc.p(2).do("checkIn", { ...who, checkedIn: true });
    await fc.at("13/05 20:05");
    await fc.p(2).do("checkIn", { ...who, checkedIn: false });
    await fc.at("13/05 20:06");
    await phone.sync();

    expect(fc.statesOf(fc.p(13))).toEqual(["void"]);
    expect(fc.creditOf(fc.p(13))).toBe(1250);
  });

  it("show as earlier debt at the next game's door", async () => {
    const fc = await quintaWithBooks();
    await fc.checkIn(fc.p(13));
    await fc.at("20/05 19:50");
    await fc.checkIn(fc.p(13), { sessionId: fc.weekly(2) });
    expect(doorMoneyView(fc.sight(), fc.weekly(2), fc.p(13).id)).toMatchObject({
      toCollect: { cents: 1250 },
      earlierCents: 1250,
    });
  });
});

describe("linking a guest to an account", () => {
  async function withGuest() {
    const fc = await quintaWithBooks();
    const guest = { id: fc.backend.newId() };
    await fc
      .p(1)
      .do("addGuest", { guestId: guest.id, name: "Zé", hostId: fc.p(5).id, checkedIn: true });
    const link = (to) => fc.p(1).do("linkPerson", { membershipId: guest.id, memberId: to.id });
    return { fc, guest, link };
  }

  it("hands the charge from the host to the member", async () => {
    const { fc, link } = await withGuest();
    await link(fc.p(14));
    expect(fc.db.where("charges", {})).toMatchObject([
      { membershipId: fc.p(14).id, payerId: fc.p(14).id, state: "open" },
    ]);

    await fc.at("13/05 19:45");
    await fc.checkIn(fc.p(14), { checkedIn: false });
    expect(fc.statesOf(fc.p(14))).toEqual(["void"]);
  });

  it("leaves one charge for a game that both were checked in to, with the money", async () => {
    const { fc, guest, link } = await withGuest();
    await fc.checkIn(fc.p(14));
    await fc.payCash(guest);
    await link(fc.p(14));
    expect(fc.statesOf(fc.p(14))).toEqual(["paid"]);
    expect(fc.month()).toMatchObject({ expected: 1250, received: 1250 });
  });

  it("brings their credit along", async () => {
    const { fc, guest, link } = await withGuest();
    await fc.payCash(guest);
    await fc.checkIn(guest, { checkedIn: false });
    await link(fc.p(14));
    expect(fc.statesOf(fc.p(14))).toEqual(["void"]);
    expect(fc.creditOf(fc.p(14))).toBe(1250);
  });
});
