import { describe, expect, it } from "vitest";
import { quintaWithBooks } from "../testing/quinta-with-books";
import { paymentIdOf } from "./rows";
import { asSeen } from "./seen";
import { doubtfulCashView } from "./views";

/** Receber, as the app sends it. Gives its Desfazer. */
function collect(fc, phone, { id }, { method = "cash", cents } = {}) {
  const [charge] = phone.rows.where("charges", { membershipId: id, owed: true });
  const markId = fc.backend.newId();
  const seen = { ...asSeen(charge), ...(cents && { cents }) };
  expect(phone.tap("markPaid", { markId, method, charges: [seen] })).toBeNull();
  return () => phone.tap("undoPayments", { paymentIds: [paymentIdOf(markId, 0)], own: true });
}

async function atTheDoor() {
  const fc = await quintaWithBooks();
  await fc.checkIn(fc.p(13));
  return { fc, edu: fc.p(13), a: await fc.p(1).phone(), b: await fc.p(2).phone() };
}

async function syncAll(...phones) {
  for (const phone of phones) expect((await phone.sync()).failed).toEqual([]);
}

const told = (fc, kind) => fc.db.where("notices", { kind }).map(({ userId }) => userId);

describe.each(["A", "B"])("two admins with no signal, of whom %s syncs first", (first) => {
  const inOrder = (a, b) => (first === "A" ? syncAll(a, b) : syncAll(b, a));

  it("record R$ 12,50 when A marks it and B taps Receber, Desfazer, Receber", async () => {
    const { fc, edu, a, b } = await atTheDoor();
    collect(fc, a, edu);
    collect(fc, b, edu)();
    collect(fc, b, edu);
    await inOrder(a, b);
    expect([fc.month().received, fc.statesOf(edu), fc.creditOf(edu)]).toEqual([1250, ["paid"], 0]);
    expect(told(fc, "paid_twice")).toEqual([]);
  });

  it("each take back only their own mark of one payment", async () => {
    const { fc, edu, a, b } = await atTheDoor();
    const undos = [collect(fc, a, edu), collect(fc, b, edu)];
    await inOrder(a, b);
    undos[0]();
    await syncAll(a);
    expect([fc.month().received, fc.statesOf(edu)]).toEqual([1250, ["paid"]]);
    undos[1]();
    await syncAll(b);
    expect([fc.month().received, fc.statesOf(edu)]).toEqual([0, ["open"]]);
  });

  it.each([
    [true, 1250, 0],
    [false, 2500, 1250],
  ])("are asked if equal cash is the same, and say %s", async (same, received, credit) => {
    const { fc, edu, a, b } = await atTheDoor();
    for (const phone of [a, b]) collect(fc, phone, edu);
    await inOrder(a, b);
    expect(told(fc, "marked_twice").sort()).toEqual([a.userId, b.userId].sort());
    const doubts = () => doubtfulCashView({ db: fc.db }, fc.groupId);
    const [{ markId, cents, payer }] = doubts();
    expect([cents, payer.id]).toEqual([1250, edu.id]);

    await fc.p(2).do("settleSecondMark", { markId, same });
    await fc.p(1).do("settleSecondMark", { markId, same });
    expect([fc.month().received, fc.creditOf(edu), doubts()]).toEqual([received, credit, []]);
  });

  it("are not asked about a Pix that both marked", async () => {
    const { fc, edu, a, b } = await atTheDoor();
    for (const phone of [a, b]) collect(fc, phone, edu, { method: "pix" });
    await inOrder(a, b);
    expect([fc.month().received, told(fc, "marked_twice")]).toEqual([1250, []]);
  });

  it("record cash and a Pix as two, with credit, and are both told", async () => {
    const { fc, edu, a, b } = await atTheDoor();
    const undo = collect(fc, a, edu);
    collect(fc, b, edu, { method: "pix" });
    await inOrder(a, b);
    expect([fc.month().received, fc.creditOf(edu)]).toEqual([2500, 1250]);
    expect(told(fc, "paid_twice").sort()).toEqual([a.userId, b.userId].sort());

    undo();
    await syncAll(a);
    expect([fc.month().received, fc.statesOf(edu), fc.creditOf(edu)]).toEqual([1250, ["paid"], 0]);
  });

  it("record two equal parts as two, though both marked both", async () => {
    const { fc, edu, a, b } = await atTheDoor();
    for (const phone of [a, a, b, b]) collect(fc, phone, edu, { cents: 500 });
    await inOrder(a, b);
    expect(fc.chargesOf(edu)).toMatchObject([{ state: "open", paidCents: 1000 }]);
  });

  it("keep a guest's cash beside the Pix of their host", async () => {
    const fc = await quintaWithBooks();
    const [gil, host] = [{ id: fc.backend.newId() }, fc.p(3)];
    await fc
      .p(1)
      .do("addGuest", { guestId: gil.id, name: "Gil", hostId: host.id, checkedIn: true });
    const b = await fc.p(2).phone();
    const card = await fc.postCard(host);
    await host.do("claimPixCard", card);
    const a = await fc.p(1).phone();
    a.tap("confirmPixCard", card);
    collect(fc, b, gil);
    await inOrder(a, b);
    expect(
      fc.db
        .where("payments", {})
        .map(({ method }) => method)
        .sort(),
    ).toEqual(["cash", "pix"]);
    expect([fc.month().received, fc.creditOf(gil)]).toEqual([2500, 1250]);
    expect(told(fc, "paid_twice")).toHaveLength(2);
  });
});

describe("cash", () => {
  it("counts in the month in which it was taken, and its undoing is judged as of then", async () => {
    const { fc, edu, b } = await atTheDoor();
    collect(fc, b, edu, { cents: 2000 })();
    collect(fc, b, edu);
    await fc.at("02/06 09:00");
    await syncAll(b);
    expect([fc.month().received, fc.month("2027-06").received]).toEqual([1250, 0]);
  });

  it("is kept on a game that was cancelled, and pays for it if it comes back", async () => {
    const fc = await quintaWithBooks();
    const [edu, b] = [fc.p(13), await fc.p(2).phone()];
    await fc.p(1).do("cancelGame");
    b.tap("checkIn", { membershipId: edu.id, checkedIn: true });
    collect(fc, b, edu);
    await syncAll(b);
    expect([fc.month().received, fc.creditOf(edu)]).toEqual([1250, 1250]);
    await fc.p(1).do("restoreGame");
    expect([fc.statesOf(edu), fc.creditOf(edu)]).toEqual([["paid"], 0]);
  });

  it("is one payment when two admins took it, and the game was postponed between their syncs", async () => {
    const { fc, edu, a, b } = await atTheDoor();
    b.tap("checkIn", { membershipId: edu.id, checkedIn: true });
    for (const phone of [a, b]) collect(fc, phone, edu);
    await syncAll(a);
    await fc.p(1).do("changeGame", { changes: { date: "2027-05-15" } });
    await syncAll(b);
    expect(fc.month().received).toBe(1250);
  });

  it("is one payment too if the game was brought forward to the day on which they took it", async () => {
    const fc = await quintaWithBooks();
    await fc.at("18/05 10:00");
    const edu = fc.p(13);
    const sessionId = fc.db.where("sessions", {}).find(({ date }) => date === "2027-05-20").id;
    await fc.p(1).do("checkIn", { sessionId, membershipId: edu.id, checkedIn: true });
    const [a, b] = [await fc.p(1).phone(), await fc.p(2).phone()];
    const charges = fc.db.where("charges", { sessionId }).map(asSeen);
    b.tap("checkIn", { sessionId, membershipId: edu.id, checkedIn: true });
    for (const phone of [a, b]) phone.tap("markPaid", { charges });
    await syncAll(a);
    await fc.p(1).do("changeGame", { sessionId, changes: { date: "2027-05-18" } });
    await syncAll(b);
    expect(fc.db.where("payments", { method: "cash" })).toHaveLength(1);
  });

  it("still pays for Henrique when another admin taps Marcar todos, then Desfazer", async () => {
    const fc = await quintaWithBooks();
    const [henrique, a, b] = [fc.p(13), await fc.p(1).phone(), await fc.p(2).phone()];
    b.tap("checkIn", { membershipId: henrique.id, checkedIn: true });
    collect(fc, b, henrique);
    await syncAll(b);
    await fc.at("13/05 19:35");
    const membershipIds = [henrique.id, fc.p(14).id];
    for (const checkedIn of [true, false]) a.tap("checkInMany", { membershipIds, checkedIn });
    await syncAll(a);
    expect([henrique, fc.p(14)].map(fc.statesOf)).toEqual([["paid"], ["void"]]);
    expect([fc.month().received, fc.creditOf(henrique)]).toEqual([1250, 0]);
  });

  it("is credit when it was taken for a month that the server never charged", async () => {
    const fc = await quintaWithBooks();
    const [caio, a] = [fc.p(3), await fc.p(1).phone()];
    await fc.p(1).do("setBilling", { membershipId: caio.id, billing: "daily" });
    a.tap("chargeMonth", { membershipId: caio.id, period: "2027-05" });
    collect(fc, a, caio);
    await syncAll(a);
    expect([fc.month().received, fc.creditOf(caio)]).toEqual([6000, 6000]);
  });

  it("is taken, like a Pix, for an archived group's debts", async () => {
    const { fc, edu } = await atTheDoor();
    await fc.checkIn(fc.p(14));
    await fc.at("14/05 12:00");
    await fc.p(1).do("archiveGroup", { archived: true });
    const card = await fc.postCard(fc.p(14));
    await fc.p(14).do("claimPixCard", card);
    const b = await fc.p(2).phone();
    expect(b.tap("confirmPixCard", card)).toBeNull();
    collect(fc, b, edu);
    await syncAll(b);
    expect([edu, fc.p(14)].map(fc.statesOf)).toEqual([["paid"], ["paid"]]);
  });
});

describe.each(["13/05 22:00", "14/05 12:00", "20/06 12:00"])("a check-in synced on %s", (time) => {
  const owedFor = (fc, who) =>
    fc
      .chargesOf(who)
      .flatMap(({ kind, period, owed }) => (owed && period === "2027-05" ? kind : []));

  it("is one bill for someone charged for May and since made daily", async () => {
    const fc = await quintaWithBooks();
    const who = { membershipId: fc.p(3).id };
    await fc.p(1).do("chargeMonth", { ...who, period: "2027-05" });
    await fc.p(1).do("setBilling", { ...who, billing: "daily" });
    const b = await fc.p(2).phone();
    b.tap("checkIn", { ...who, checkedIn: true });
    await fc.at(time);
    await syncAll(b);
    expect(owedFor(fc, fc.p(3))).toEqual(["monthly"]);

    await fc.p(1).do("waiveCharge", { chargeId: fc.chargesOf(fc.p(3))[0].id, waived: true });
    expect(owedFor(fc, fc.p(3))).toEqual(["daily"]);
  });

  it("is charged by how each person paid as the game ended", async () => {
    const fc = await quintaWithBooks();
    const b = await fc.p(2).phone();
    for (const n of [3, 13]) b.tap("checkIn", { membershipId: fc.p(n).id, checkedIn: true });
    await fc.at("13/05 21:45");
    await fc.p(1).do("setBilling", { membershipId: fc.p(3).id, billing: "daily" });
    await fc.p(1).do("setBilling", { membershipId: fc.p(13).id, billing: "monthly" });
    await fc.at(time);
    await syncAll(b);
    expect([owedFor(fc, fc.p(3)), owedFor(fc, fc.p(13))]).toEqual([[], ["daily"]]);
  });

  it("is charged alike when it is the change of billing that comes late", async () => {
    const fc = await quintaWithBooks();
    const a = await fc.p(1).phone();
    a.tap("setBilling", { membershipId: fc.p(3).id, billing: "daily" });
    a.tap("setBilling", { membershipId: fc.p(13).id, billing: "monthly" });
    for (const n of [3, 13]) await fc.checkIn(fc.p(n));
    await fc.at(time);
    await syncAll(a);
    expect([owedFor(fc, fc.p(3)), owedFor(fc, fc.p(13))]).toEqual([["daily"], []]);
  });
});

describe("a debt of five weeks ago", () => {
  async function owing() {
    const fc = await quintaWithBooks();
    const who = { membershipId: fc.p(2).id };
    await fc.p(1).do("setBilling", { ...who, billing: "daily" });
    await fc.p(2).do("checkIn", { ...who, checkedIn: true });
    return { fc, who, b: await fc.p(2).phone() };
  }

  it("outlasts a co-admin's undoing of the check-in, and the owner is told", async () => {
    const { fc, who } = await owing();
    await fc.at("17/06 19:00");
    await fc.p(2).do("checkIn", { ...who, checkedIn: false });
    expect(fc.db.where("attendances", { checkedIn: true })).toEqual([]);
    expect([fc.statesOf(fc.p(2)), told(fc, "old_debt_kept")]).toEqual([["open"], [fc.p(1).userId]]);
  });

  it("is voided by the owner's", async () => {
    const { fc } = await owing();
    await fc.at("17/06 19:00");
    await fc.checkIn(fc.p(2), { checkedIn: false });
    expect(fc.statesOf(fc.p(2))).toEqual(["void"]);
  });

  it("outlasts one that is dated that night and arrives now, and the owner is told", async () => {
    const { fc, who, b } = await owing();
    await fc.at("13/05 19:40");
    b.tap("checkIn", { ...who, checkedIn: false });
    await fc.at("17/06 19:00");
    await syncAll(b);
    expect([fc.statesOf(fc.p(2)), told(fc, "old_debt_kept")]).toEqual([["open"], [fc.p(1).userId]]);
  });
});

describe("an undoing that is dated in time, and reaches the server too late", () => {
  it("leaves a co-admin's payment standing, and tells him and the owner", async () => {
    const { fc, edu, b } = await atTheDoor();
    const undo = collect(fc, b, edu);
    await syncAll(b);
    expect(undo()).toBeNull();
    await fc.at("15/05 09:00");
    await syncAll(b);
    expect(fc.statesOf(edu)).toEqual(["paid"]);
    expect(told(fc, "undo_came_late").sort()).toEqual([fc.p(1).userId, fc.p(2).userId].sort());
  });

  it("still takes back a payment that waited for a signal with it", async () => {
    const { fc, edu, b } = await atTheDoor();
    collect(fc, b, edu)();
    await fc.at("15/05 09:00");
    await syncAll(b);
    expect([fc.statesOf(edu), told(fc, "undo_came_late")]).toEqual([["open"], []]);
  });

  it("leaves a co-admin's refund standing, and is refused with the reason", async () => {
    const { fc, edu, b } = await atTheDoor();
    const refundId = fc.backend.newId();
    b.tap("payBack", { refundId, membershipId: edu.id, cents: 500 });
    await syncAll(b);
    expect(b.tap("cancelCharges", { chargeIds: [refundId] })).toBeNull();
    await fc.at("15/05 09:00");
    expect((await b.sync()).failed).toMatchObject([{ refusal: { code: "slip_too_old" } }]);
  });
});
