import { parse } from "csv-parse/sync";
import { describe, expect, it } from "vitest";
import { DAY } from "../engine/time";
import { quintaWithBooks } from "../testing/quinta-with-books";
import { csvOf, sheetView } from "./sheets";

const rent = (fc) => ({
  expenseId: fc.backend.newId(),
  description: "Quadra",
  amountCents: 18_000,
  date: "2027-05-13",
});

describe("a month's books", () => {
  it("add up, and only the owner waives or deletes", async () => {
    const fc = await quintaWithBooks();
    for (const person of fc.range(13, 15)) await fc.checkIn(person);
    await fc.payCash(fc.p(13), fc.p(2));
    const expense = rent(fc);
    await fc.p(2).do("addExpense", expense);
    const waiver = { chargeId: fc.chargesOf(fc.p(14))[0].id, waived: true };
    expect(await fc.p(2).try("waiveCharge", waiver)).toBe("not_allowed");
    expect(await fc.p(2).try("deleteExpense", { ...expense, deleted: true })).toBe("not_allowed");
    expect(await fc.p(3).try("addExpense", rent(fc))).toBe("not_allowed");

    await fc.p(1).do("waiveCharge", waiver);
    expect(fc.month()).toMatchObject({
      received: 1250,
      expected: 2500,
      spent: 18_000,
      balance: -16_750,
    });
    await fc.p(1).do("deleteExpense", { ...expense, deleted: true });
    expect(fc.month().balance).toBe(1250);
    expect((await fc.p(3).phone()).rows.where("expenses", {})).toEqual([]);
  });

  it("let a co-admin take back only their own slip, that same night", async () => {
    const fc = await quintaWithBooks();
    for (const person of fc.range(13, 15)) await fc.checkIn(person);
    await fc.payCash(fc.p(13));
    for (const person of fc.range(14, 15)) await fc.payCash(person, fc.p(2));
    const undo = (admin, { id }) =>
      admin.try("undoPayments", {
        paymentIds: [fc.db.where("payments", { membershipId: id })[0].id],
      });

    expect(await undo(fc.p(2), fc.p(13))).toBe("not_allowed");
    expect(await undo(fc.p(2), fc.p(14))).toBeNull();
    await fc.at("01/06 09:00");
    expect(await undo(fc.p(2), fc.p(15))).toBe("not_allowed");
    expect(await undo(fc.p(1), fc.p(15))).toBeNull();
    expect([fc.month().received, fc.month("2027-06").received]).toEqual([1250, 0]);
  });
});

describe("the export", () => {
  const words = new Proxy({}, { get: (_, word) => word });
  const names = { 13: "=1+1", 14: 'João; "Zé"' };

  it("tells apart two members who share a nickname", async () => {
    const fc = await quintaWithBooks({ profile: (n) => (names[n] ? { nickname: "Zé" } : {}) });
    for (const person of fc.range(13, 14)) await fc.checkIn(person);
    for (const name of ["finance", "attendance"]) {
      const cells = sheetView(fc.sight(), fc.groupId, name, words).rows.flat();
      expect(cells).toEqual(expect.arrayContaining(["Zé (P13)", "Zé (P14)"]));
    }
  });

  it("opens in a Brazilian Excel, with formulas as text and amounts as numbers", async () => {
    const fc = await quintaWithBooks({ profile: (n) => (names[n] ? { name: names[n] } : {}) });
    for (const person of fc.range(13, 14)) await fc.checkIn(person);
    await fc.payCash(fc.p(13));
    await fc.p(1).do("addExpense", { ...rent(fc), description: "@Quadra" });
    const read = async (name) => {
      const csv = await csvOf(sheetView(fc.sight(), fc.groupId, name, words));
      expect(csv).toMatch(/^\uFEFFdate;.*\r\n/);
      return parse(csv, { bom: true, delimiter: ";", from: 2 });
    };

    const finance = await read("finance");
    expect(finance.map((row) => row.slice(2).join("|")).sort()).toEqual([
      "charge|'=1+1|daily|paid|12,50|",
      'charge|João; "Zé"|daily|open|12,50|',
      "expense||'@Quadra|||-180,00",
      "payment|'=1+1|byCash|||12,50",
    ]);
    expect(finance[0].slice(0, 2)).toEqual(["13/05/2027", "05/2027"]);
    expect((await read("attendance"))[1].join("|")).toMatch(
      /^13\/05\/2027\|Arena Lapa\|João.*\|yes\|19:30$/,
    );
  });
});

describe("a grant of Pro", () => {
  it("lasts a year at most, and never shortens an earlier one", async () => {
    const fc = await quintaWithBooks({ players: 1 });
    const now = fc.backend.clock.now();
    await fc.p(1).do("grantPro", { until: now + 9000 * DAY });
    await fc.p(1).do("grantPro", { until: now + DAY });
    expect(fc.db.get("users", fc.p(1).userId).proUntil).toBe(now + 366 * DAY);
  });
});
