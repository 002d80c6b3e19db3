import { parse } from "csv-parse/sync";
import fast from "fast-check";
import { describe, expect, it } from "vitest";
import { parseMoney } from "../input";
import { quintaWithBooks } from "../testing/quinta-with-books";
import { courtRentView, missesView } from "./charging-views";
import { splitCents } from "./extras";
import { kittyView, openBooksView, standingsView, statementView } from "./month-views";
import { asSeen, spreadOver } from "./seen";
import { csvOf, sheetView } from "./sheets";
import { accountView } from "./views";

const kitty = (fc) => kittyView(fc.sight(), fc.groupId).cents;
const entry = (description, amountCents, date) => ({ description, amountCents, date });
const spend = (fc, ...terms) => ({ expenseId: fc.backend.newId(), ...entry(...terms) });

function charge(fc, people, cents, { date = "2027-05-13", by = fc.p(1) } = {}) {
  const each = people.map(({ id }) => ({ membershipId: id, cents }));
  return by.do("addCharges", {
    key: fc.backend.newId(),
    description: "Churrasco",
    date,
    people: each,
  });
}

function pay(fc, who, cents) {
  const debts = fc.chargesOf(who).filter(({ owed }) => owed);
  return fc.p(1).do("markPaid", { charges: spreadOver(debts.map(asSeen), cents) });
}

const payBack = (fc, { id }, cents) => ({ refundId: fc.backend.newId(), membershipId: id, cents });

describe("the kitty", () => {
  it("runs on from month to month, and is what the spreadsheet sums to", async () => {
    const fc = await quintaWithBooks({ players: 3, group: { monthlyFeeCents: null } });
    await fc.p(1).do("editBooks", { changes: { openingCents: 64_000 } });
    await charge(fc, fc.range(2, 3), 3000);
    await pay(fc, fc.p(2), 5000);
    await fc
      .p(2)
      .do("addIncome", { incomeId: fc.backend.newId(), ...entry("Rifa", 1001, "2027-05-13") });
    await fc.p(2).do("addExpense", spend(fc, "Quadra", 18_000, "2027-05-13"));
    await fc.at("02/06 09:00");
    await fc.p(1).do("payBack", payBack(fc, fc.p(2), 1500));

    expect(kittyView(fc.sight(), fc.groupId)).toEqual({ cents: 50_501, owedCents: 3000 });
    expect(
      ["2027-05", "2027-06"].map((p) => statementView(fc.sight(), fc.groupId, p)),
    ).toMatchObject([
      { before: 64_000, expected: 6000, received: 6001, spent: 18_000, after: 52_001 },
      { before: 52_001, expected: 0, received: -1500, spent: 0, after: 50_501 },
    ]);
    const words = new Proxy({}, { get: (_, word) => word });
    const csv = await csvOf(sheetView(fc.sight(), fc.groupId, "finance", words));
    const cash = parse(csv, { bom: true, delimiter: ";", columns: true }).map(({ cash }) =>
      cash.startsWith("-") ? -parseMoney(cash.slice(1)) : (parseMoney(cash) ?? 0),
    );
    expect(cash.reduce((sum, cents) => sum + cents)).toBe(50_501);
  });

  it("lists June's fee in June, and its payment in the July that it came", async () => {
    const fc = await quintaWithBooks({ players: 1 });
    await fc.at("01/06 09:00");
    await fc.p(1).do("setBilling", { billing: "daily" });
    await fc.at("02/07 09:00");
    await fc.payCash(fc.p(1));
    expect(
      ["2027-06", "2027-07"].map((p) => standingsView(fc.sight(), fc.groupId, p)),
    ).toMatchObject([
      [{ chargedCents: 6000, paidCents: 0, status: "paid" }],
      [{ chargedCents: 0, paidCents: 6000 }],
    ]);
  });
});

describe("a payment of any amount", () => {
  it("pays the oldest charges first, leaves the rest open, and keeps any more as credit", async () => {
    const fc = await quintaWithBooks({ players: 3 });
    await charge(fc, [fc.p(3)], 4000, { date: "2027-02-01" });
    await charge(fc, [fc.p(3)], 3000);
    await pay(fc, fc.p(3), 5000);
    expect(fc.chargesOf(fc.p(3))).toMatchObject([
      { state: "paid" },
      { state: "open", paidCents: 1000 },
    ]);
    await pay(fc, fc.p(3), 2500);
    expect([fc.statesOf(fc.p(3)), fc.creditOf(fc.p(3))]).toEqual([["paid", "paid"], 500]);
  });

  it("stays paid when the owner waives the rest, unless its game is then cancelled", async () => {
    const fc = await quintaWithBooks();
    const edu = fc.p(13);
    await fc.checkIn(edu);
    await pay(fc, edu, 1000);
    await fc.p(1).do("waiveCharge", { chargeId: fc.chargesOf(edu)[0].id, waived: true });
    expect([fc.statesOf(edu), fc.creditOf(edu), fc.month().expected]).toEqual([
      ["waived"],
      0,
      1000,
    ]);
    await fc.p(1).do("cancelGame");
    expect([fc.statesOf(edu), fc.creditOf(edu), fc.month().expected]).toEqual([
      ["waived"],
      1000,
      0,
    ]);
  });

  it("can come before any charge, which then uses it", async () => {
    const fc = await quintaWithBooks({ players: 3 });
    const advance = { paymentId: fc.backend.newId(), cents: 10_000, method: "pix" };
    await fc.p(2).do("takeAdvance", { ...advance, membershipId: fc.p(3).id });
    await fc.at("01/06 09:00");
    expect([fc.statesOf(fc.p(3)), fc.creditOf(fc.p(3)), kitty(fc)]).toEqual([
      ["paid"],
      4000,
      10_000,
    ]);
  });

  it("is owed again if it is paid back after its credit was used, until that is undone", async () => {
    const fc = await quintaWithBooks({ players: 3 });
    await charge(fc, [fc.p(3)], 1000);
    await pay(fc, fc.p(3), 3000);
    const [phone, refund] = [await fc.p(2).phone(), payBack(fc, fc.p(3), 2000)];
    phone.tap("payBack", refund);
    await charge(fc, [fc.p(3)], 500);
    await phone.sync();
    expect(kittyView(fc.sight(), fc.groupId)).toEqual({ cents: 1000, owedCents: 500 });
    expect(fc.db.where("notices", { kind: "paid_back_too_much" })).toHaveLength(2);

    await fc.p(2).do("cancelCharges", { chargeIds: [refund.refundId] });
    expect([kitty(fc), fc.creditOf(fc.p(3))]).toEqual([3000, 1500]);
  });
});

describe("a new charge", () => {
  it("splits to the cent", () => {
    expect(splitCents(10_000, 3)).toEqual([3334, 3333, 3333]);
    const sizes = [fast.integer({ min: 1, max: 100_000_000 }), fast.integer({ min: 1, max: 300 })];
    const property = fast.property(...sizes, (total, people) => {
      const parts = splitCents(total, people);
      expect(parts.reduce((sum, cents) => sum + cents)).toBe(total);
      expect(parts[0] - parts.at(-1)).toBeLessThanOrEqual(1);
    });
    fast.assert(property, { seed: 1 });
  });

  it("is told to its people, and taken back for all by the owner or, that night, by its author", async () => {
    const fc = await quintaWithBooks({ players: 4 });
    await charge(fc, fc.range(3, 4), 3000, { by: fc.p(2) });
    await pay(fc, fc.p(4), 3000);
    expect(fc.db.where("notices", { kind: "charge_added" })).toHaveLength(2);
    const { cancelIds: chargeIds } = accountView(fc.sight(), fc.groupId, fc.p(3).id, "2027-05")
      .charges[0];

    await fc.at("15/05 09:00");
    expect(await fc.p(2).try("cancelCharges", { chargeIds })).toBe("not_allowed");
    await fc.p(1).do("cancelCharges", { chargeIds });
    expect([fc.month().expected, fc.creditOf(fc.p(4))]).toEqual([0, 3000]);
  });
});

it("offers the group's fine on a no-show, and charges it once and only when asked", async () => {
  const fc = await quintaWithBooks({ players: 4 });
  const offer = () => missesView(fc.sight(), fc.groupId, "2027-05");
  await fc.confirm(fc.p(3), fc.p(4));
  await fc.checkIn(fc.p(3));
  await fc.at("14/05 12:00");
  expect(offer()).toBeNull();
  await fc.p(1).do("editBooks", { changes: { fineCents: 1000 } });
  expect(offer().misses).toMatchObject([
    { person: { id: fc.p(4).id }, mark: "noShow", fined: false },
  ]);
  expect(fc.month().expected).toBe(0);

  for (const admin of fc.range(1, 2))
    await admin.do("chargeFine", { membershipId: fc.p(4).id, cents: 1000 });
  expect([fc.month().expected, offer().misses[0].fined]).toEqual([1000, true]);
});

it("repeats an expense on its day, or a shorter month's last, until it is stopped", async () => {
  const fc = await quintaWithBooks({ players: 1 });
  const rent = spend(fc, "Quadra", 18_000, "2027-05-31");
  await fc.p(1).do("addExpense", { ...rent, monthly: true });
  for (const day of ["29/06", "30/06", "31/07"]) {
    await fc.p(1).do("openGroup");
    await fc.at(`${day} 00:00`);
  }
  await fc.p(1).do("stopRepeating", { expenseId: rent.expenseId });
  await fc.at("01/09 09:00");
  const dates = fc.db.where("expenses", {}).map(({ date }) => date);
  expect(dates.sort()).toEqual(["2027-05-31", "2027-06-30", "2027-07-31"]);
});

it("shows members the totals and expenses only while the owner allows, and never a debt", async () => {
  const fc = await quintaWithBooks({ players: 4 });
  await fc.p(1).do("editBooks", { changes: { openingCents: 64_000 } });
  await charge(fc, [fc.p(4)], 3000);
  await pay(fc, fc.p(4), 1000);
  const phone = await fc.p(3).phone();
  const seen = async () => openBooksView({ db: (await phone.sync()).rows }, fc.groupId, "2027-05");
  const held = () =>
    ["charges", "payments", "shares", "statements"].map((t) => phone.rows.where(t, {}).length);
  expect(await fc.p(2).try("editBooks", { changes: { open: true } })).toBe("not_allowed");

  await fc.p(1).do("editBooks", { changes: { open: true } });
  await fc.p(2).do("addExpense", spend(fc, "Bola", 4590, "2027-05-13"));
  expect(await seen()).toMatchObject({
    kittyCents: 60_410,
    month: { expected: 3000, received: 1000, spent: 4590, expenses: [{ description: "Bola" }] },
  });
  expect(held()).toEqual([0, 0, 0, 1]);

  await fc.p(1).do("editBooks", { changes: { open: false } });
  expect([await seen(), held()]).toEqual([null, [0, 0, 0, 0]]);
  expect(phone.rows.get("books", fc.groupId).openingCents).toBe(0);
});

it("lets no older act of the owner's override a newer one", async () => {
  const fc = await quintaWithBooks({ players: 3 });
  await charge(fc, [fc.p(3)], 3000);
  const ball = spend(fc, "Bola", 4590, "2027-05-13");
  await fc.p(1).do("addExpense", ball);
  const acts = (on) => [
    ["editBooks", { changes: { open: on } }],
    ["waiveCharge", { chargeId: fc.chargesOf(fc.p(3))[0].id, waived: on }],
    ["deleteExpense", { expenseId: ball.expenseId, deleted: on }],
  ];
  const tablet = await fc.p(1).phone();
  for (const act of acts(true)) tablet.tap(...act);
  await fc.at("13/05 19:40");
  for (const act of [...acts(true), ...acts(false)]) await fc.p(1).do(...act);
  await tablet.sync();
  expect(fc.month()).toMatchObject({ expected: 3000, spent: 4590 });
  expect(fc.db.get("books", fc.groupId).open).toBe(false);
});

it("offers each playing day its own court's rent, until that is entered", async () => {
  const fc = await quintaWithBooks();
  await fc.at("22/05 11:00");
  const add = (...terms) => fc.p(1).do("addExpense", spend(fc, ...terms));
  const offered = (date) => courtRentView(fc.sight(), fc.groupId, date).missing?.amountCents;
  await add("Quadra", 12_000, "2027-05-13");
  await add("Bola", 9000, "2027-05-13");
  await add("Quadra", 15_000, "2027-05-15");
  expect(["2027-05-20", "2027-05-21", "2027-05-22"].map(offered)).toEqual([
    12_000,
    undefined,
    15_000,
  ]);
  await add("quadra", 12_000, "2027-05-20");
  expect(offered("2027-05-20")).toBeUndefined();
});
