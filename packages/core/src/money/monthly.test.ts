import { describe, expect, it } from "vitest";
import { BRAZIL_ZONES } from "../input";
import { when } from "../testing";
import { quintaWithBooks } from "../testing/quinta-with-books";
import { monthOfferView } from "./charging-views";
import { standingsView } from "./month-views";

describe("monthly charges", () => {
  it.each(BRAZIL_ZONES)("are made once, at midnight on the 1st in %s", async (zone) => {
    const fc = await quintaWithBooks({ players: 3, group: { zone } });
    const midnight = when("01/06 00:00", zone);
    await fc.at(midnight - 1);
    expect(fc.db.where("charges", {})).toEqual([]);
    await fc.at(midnight);
    await fc.at(midnight + 1);
    expect(fc.month("2027-06").expected).toBe(3 * 6000);
  });

  it("Zones: a Manaus group's June is charged at 04:00Z, and its game of 31/05 is May's", async () => {
    const fc = await quintaWithBooks({ group: { zone: "America/Manaus" }, game: 3 });
    await fc.p(1).do("changeGame", { changes: { date: "2027-05-31", startTime: "22:00" } });
    await fc.at(Date.parse("2027-06-01T03:59:59Z"));
    await fc.checkIn(fc.p(13));
    await fc.payCash(fc.p(13));
    expect(fc.month()).toMatchObject({ expected: 1250, received: 1250 });
    expect(fc.month("2027-06").expected).toBe(0);
    await fc.at(Date.parse("2027-06-01T04:00:00Z"));
    expect(fc.month("2027-06").expected).toBe(12 * 6000);
  });

  it("are late after the 10th, and count as received in the month of paying", async () => {
    const fc = await quintaWithBooks({ players: 1 });
    const status = () => standingsView(fc.sight(), fc.groupId, "2027-06")[0].status;
    await fc.at("10/06 23:59:59");
    expect(status()).toBe("open");
    await fc.at("11/06 00:00");
    expect(status()).toBe("late");
    await fc.p(1).do("openGroup");
    await fc.at("02/07 10:00");
    await fc.payCash(fc.p(1));
    expect([fc.month("2027-06").received, fc.month("2027-07").received]).toEqual([0, 12_000]);
  });

  it("stop while the group is archived or asleep, and with no fee", async () => {
    const archived = await quintaWithBooks({ players: 2 });
    await archived.p(1).do("archiveGroup", { archived: true });
    const free = await quintaWithBooks({ players: 2, group: { monthlyFeeCents: null } });
    const asleep = await quintaWithBooks({ players: 2 });
    for (const fc of [archived, free, asleep]) {
      for (const day of ["01/06", "30/06", "31/07", "01/08"]) await fc.at(`${day} 09:00`);
      expect(fc.month("2027-08").expected).toBe(0);
    }
    expect([archived, free, asleep].map((fc) => fc.month("2027-06").expected)).toEqual([
      0, 0, 12_000,
    ]);
  });

  it("are offered for the current month to someone made monthly, once", async () => {
    const fc = await quintaWithBooks();
    const who = { membershipId: fc.p(13).id };
    const offer = () => monthOfferView(fc.sight(), fc.groupId, fc.p(13).id);
    expect(offer()).toBeNull();
    await fc.p(1).do("setBilling", { ...who, billing: "monthly" });
    expect(offer()).toEqual({ period: "2027-05", cents: 6000 });

    for (let tap = 0; tap < 2; tap++)
      await fc.p(1).do("chargeMonth", { ...who, period: "2027-05" });
    expect(fc.statesOf(fc.p(13))).toEqual(["open"]);
    expect(offer()).toBeNull();
  });

  it("give some days to pay when the month is charged late", async () => {
    const fc = await quintaWithBooks({ players: 1 });
    await fc.at("24/05 09:00");
    await fc.p(1).do("chargeMonth", { period: "2027-05" });
    const status = () => standingsView(fc.sight(), fc.groupId, "2027-05")[0].status;
    expect(status()).toBe("open");
    await fc.at("29/05 09:00");
    expect(status()).toBe("late");
  });

  it("cover a name-only member's nights, also once they are linked to a daily account", async () => {
    const fc = await quintaWithBooks();
    const tiao = { id: fc.backend.newId() };
    await fc.p(1).do("addNameOnlyMembers", { people: [{ ...tiao, name: "Tião", keeper: false }] });
    await fc.p(1).do("setBilling", { membershipId: tiao.id, billing: "monthly" });
    await fc.checkIn(tiao);
    await fc.at("13/05 22:00");
    await fc.p(1).do("setBilling", { membershipId: tiao.id, billing: "daily" });
    await fc.p(1).do("linkPerson", { membershipId: tiao.id, memberId: fc.p(14).id });
    expect(fc.db.where("attendances", { membershipId: fc.p(14).id, checkedIn: true })).toHaveLength(
      1,
    );
    expect(fc.db.where("charges", {})).toEqual([]);
  });
});
