import { expect, it } from "vitest";
import { quinta } from "../testing";
import { offerWeekly, OWN_CLIENT, withKeepers } from "../testing/hiring";
import { keeperDebtView } from "./debt";
import { hiringOverview } from "./group-views";
import { keeperDuties } from "./keeper-views";
import { weeklyDetail } from "./weekly-views";

/** K1 is offered every Thursday from 13/05, and accepts after whatever `before` does. */
async function regular({ before = async (_) => {}, offer = {} } = {}) {
  const fc = await quinta({ players: 2 });
  const hiring = await withKeepers(fc, { lateCancelPercent: 50 });
  await fc.at("12/05 09:00");
  await before({ ...fc, ...hiring });
  const weeklyId = await offerWeekly(fc, hiring.k1, offer);
  await hiring.tap(hiring.k1, "acceptInvite", weeklyId);
  const sight = ({ userId }) => ({ db: fc.db, userId, now: fc.backend.clock.now() });
  const weeks = (match = {}) =>
    fc.db.where("invites", { weeklyId, ...match }).toSorted((a, b) => a.startsAt - b.startsAt);
  const may = (person) => weeklyDetail(sight(person), weeklyId).months[0];
  return {
    ...{ ...fc, ...hiring, weeklyId, sight, weeks, may, owner: fc.p(1) },
    days: () => weeks({ booking: "accepted" }).map(({ date }) => date.slice(5)),
    notices: (kind) => fc.db.where("notices", { kind }),
    settle: (person, name) =>
      person.do(
        "settleKeeperMonth",
        may(person).steps.find(({ step }) => step === name),
      ),
  };
}

it("books every game ahead at its own price with one answer, and each new one", async () => {
  const fc = await regular();
  expect(fc.days()).toEqual([
    "05-13",
    "05-20",
    "05-27",
    "06-03",
    "06-10",
    "06-17",
    "06-24",
    "07-01",
  ]);
  expect(fc.notices("keeper_accepted")).toHaveLength(2);
  await fc.at("14/05 09:00");
  expect(fc.weeks().at(-1)).toMatchObject({
    date: "2027-07-08",
    booking: "accepted",
    owedCents: 4000,
  });
  expect(
    await fc.owner.try("offerWeeklyBooking", {
      keeperId: fc.k1.userId,
      priceCents: 1,
      monthly: false,
    }),
  ).toBe("already_weekly");
});

it("begins after a game that the keeper is booked for already", async () => {
  const fc = await regular({ before: ({ book, k1 }) => book(k1) });
  expect(fc.days()[0]).toBe("05-20");
});

it("leaves out, and tells of, a week that the keeper or both slots are taken for", async () => {
  const fc = await regular({
    async before({ k1, k2, k3, book, weekly, backend }) {
      await k1.do("addOutsideBooking", {
        ...OWN_CLIENT,
        bookingId: backend.newId(),
        date: "2027-05-20",
        weekly: false,
      });
      await book(k2, { sessionId: weekly(3) });
      await book(k3, { sessionId: weekly(3), slot: 2 });
      await book(k2, { sessionId: weekly(4) });
    },
  });
  expect(fc.days().slice(0, 2)).toEqual(["05-13", "06-03"]);
  expect(fc.weeks()[1].slot).toBe(2);
  expect(fc.notices("keeper_week_missed")).toHaveLength(2 * 3);
});

it("follows a break and its end, and never brings back a week that was skipped", async () => {
  const fc = await regular();
  await fc.tap(fc.k1, "withdrawBooking", fc.weeks()[1].id);
  await fc.tap(fc.owner, "cancelInvite", fc.weeks()[2].id);
  for (const week of [2, 3, 4]) await fc.owner.do("cancelGame", { sessionId: fc.weekly(week) });
  await fc.owner.do("takeBreak", { from: "2027-06-08", to: "2027-06-20" });
  expect(fc.days()).toEqual(["05-13", "06-24", "07-01"]);
  for (const week of [2, 3, 4]) await fc.owner.do("restoreGame", { sessionId: fc.weekly(week) });
  await fc.owner.do("endBreak", { date: "2027-06-08" });
  expect(fc.days()).toEqual(["05-13", "06-03", "06-10", "06-17", "06-24", "07-01"]);
});

it("asks the keeper about a game that comes back on its day", async () => {
  const fc = await regular();
  await fc.owner.do("cancelGame");
  await fc.at("13/05 09:00");
  await fc.owner.do("restoreGame");
  expect(fc.weeks({ booking: "accepted" })[0]).toMatchObject({
    date: "2027-05-13",
    change: "early",
  });
});

it("asks once about a change to every week, and books later games as changed", async () => {
  const fc = await regular();
  await fc.owner.do("editGroup", { changes: { startTime: "21:00" } });
  const { waiting } = keeperDuties(fc.sight(fc.k1));
  expect(waiting).toHaveLength(1);
  expect(fc.notices("keeper_game_changed")).toHaveLength(1);
  await fc.tap(fc.k1, "acceptChange", waiting[0].invite.id);
  await fc.at("21/05 09:00");
  expect(fc.weeks().filter(({ change }) => change)).toEqual([]);
  expect(fc.weeks().at(-1)).toMatchObject({
    date: "2027-07-15",
    startTime: "21:00",
    booking: "accepted",
  });
});

it("ends when a change to every week is refused, but not over one game's", async () => {
  const fc = await regular();
  await fc.owner.do("changeGame", { changes: { venueName: "Pompeia" } });
  await fc.tap(fc.k1, "refuseChange", fc.weeklyId);
  expect(fc.days()).toHaveLength(7);
  await fc.owner.do("editGroup", { changes: { startTime: "21:00" } });
  await fc.tap(fc.k1, "refuseChange", fc.weeks({ booking: "accepted" })[0].id);
  await fc.at("21/05 09:00");
  expect(fc.days()).toEqual([]);
});

it.each(["k1", "owner"])(
  "is ended by %s at no cost, but for a game that is about to start",
  async (who) => {
    const fc = await regular();
    await fc.at("13/05 19:00");
    await fc[who].do("endWeeklyBooking", { weeklyId: fc.weeklyId });
    await fc.at("13/05 21:00");
    expect(fc.days()).toEqual(["05-13"]);
    expect(fc.weeks({ closed: false })).toHaveLength(1);
  },
);

it.each([
  ["a block", (fc) => fc.tap(fc.k1, "blockOtherSide", fc.weeks()[2].id)],
  ["the keeper's account", (fc) => fc.backend.service.eraseAccount(fc.k1.userId)],
  ["the group", (fc) => fc.owner.do("archiveGroup", { archived: true })],
])("ends with %s", async (_, act) => {
  const fc = await regular();
  await act(fc);
  await fc.at("21/05 09:00");
  expect(fc.days()).toEqual([]);
  expect(fc.db.get("weeklyBookings", fc.weeklyId).active).toBe(false);
});

it("is paid in one Pix for the games of a month, which are not overdue meanwhile", async () => {
  const fc = await regular();
  await fc.tap(fc.k1, "withdrawBooking", fc.weeks()[1].id);
  await fc.at("26/05 09:00");
  expect(fc.may(fc.owner)).toMatchObject({
    month: "2027-05",
    cents: 8000,
    due: false,
    state: "open",
  });
  expect(fc.db.get("ownerRecords", fc.owner.userId)).toBeUndefined();
  await fc.at("06/06 09:00");
  expect(fc.may(fc.owner)).toMatchObject({ due: true, state: "overdue" });
  expect(fc.notices("keeper_payment_overdue").map(({ details }) => details.cents)).toEqual([
    8000, 8000, 8000,
  ]);
  await fc.settle(fc.k1, "chaseKeeperPayment");
  const [{ details }] = fc.notices("keeper_payment_chased");
  const { cents, claim } = keeperDebtView(fc.sight(fc.owner), details.inviteId).toPay;
  expect(cents).toBe(8000);
  await fc.owner.do(claim.command, claim.input);
  await fc.settle(fc.k1, "confirmKeeperPayment");

  expect(fc.notices("keeper_payment_claimed")).toMatchObject([{ details: { cents: 8000 } }]);
  expect(fc.db.where("expenses", { period: "2027-05" })).toMatchObject([
    { amountCents: 4000 },
    { amountCents: 4000 },
  ]);
  expect(fc.db.get("ownerRecords", fc.owner.userId)).toMatchObject({
    hired: 2,
    paid: 2,
    overdue: 0,
  });
});

it("lets only the keeper say that a month's Pix came", async () => {
  const fc = await regular();
  const [claim] = fc.may(fc.owner).steps;
  expect(await fc.owner.try("settleKeeperMonth", { ...claim, step: "confirmKeeperPayment" })).toBe(
    "not_allowed",
  );
  expect(await fc.k2.try("settleKeeperMonth", claim)).toBe("not_found");
});

it("can be paid by the game", async () => {
  const fc = await regular({ offer: { monthly: false } });
  await fc.at("14/05 10:00");
  expect(await fc.seenBy(fc.owner, fc.weeklyId)).toMatchObject({
    next: "claimKeeperPayment",
    dueCents: 4000,
  });
});

it("keeps a month's Pix that was marked with no signal, whatever became of its games", async () => {
  const fc = await regular();
  const phone = await fc.owner.phone();
  phone.tap("settleKeeperMonth", fc.may(fc.owner).steps[0]);
  await fc.tap(fc.k1, "confirmKeeperPayment", fc.weeks()[0].id);
  await fc.tap(fc.k1, "withdrawBooking", fc.weeks()[1].id);
  expect((await phone.sync()).failed).toEqual([]);
  expect(fc.may(fc.k1)).toMatchObject({ state: "claimed", cents: 8000 });
});

it("changes the price once the other side agrees, for the games not played or paid", async () => {
  const fc = await regular();
  const { weeklyId } = fc;
  await fc.tap(fc.k1, "confirmKeeperPayment", fc.weeks()[1].id);
  await fc.at("14/05 09:00");
  const answer = (who, cents) => who.try("answerWeeklyPrice", { weeklyId, cents, accept: true });
  await fc.k1.do("proposeWeeklyPrice", { weeklyId, cents: 5000 });
  expect(await answer(fc.k1, 5000)).toBe("not_allowed");
  await fc.k1.do("proposeWeeklyPrice", { weeklyId, cents: 5500 });
  expect(await answer(fc.owner, 5000)).toBe("keeper_amount_changed");
  expect(fc.weeks().at(-1).priceCents).toBe(4000);

  expect([await answer(fc.owner, 5500), await answer(fc.p(2), 5500)]).toEqual([null, null]);
  await fc.at("21/05 09:00");
  const owed = fc.weeks().map(({ owedCents }) => owedCents);
  expect(owed).toEqual([4000, 4000, ...Array(8).fill(5500)]);
  expect(fc.notices("keeper_price_agreed")).toMatchObject([{ userId: fc.k1.userId }]);
});

it("keeps the whole of a Pix that was sent at the old price", async () => {
  const fc = await regular();
  const phone = await fc.owner.phone();
  phone.tap("settleKeeperMonth", fc.may(fc.owner).steps[0]);
  const lower = { weeklyId: fc.weeklyId, cents: 3000 };
  await fc.p(2).do("proposeWeeklyPrice", lower);
  await fc.k1.do("answerWeeklyPrice", { ...lower, accept: true });
  await phone.sync();
  await fc.settle(fc.k1, "confirmKeeperPayment");
  expect(fc.weeks()[0]).toMatchObject({ paidCents: 4000, payment: "refundDue" });
});

it("leaves a month's games out of the group's debt by the game", async () => {
  const fc = await regular();
  await fc.at("21/05 09:00");
  expect(hiringOverview(fc.sight(fc.owner))).toMatchObject({
    toDo: expect.arrayContaining([expect.objectContaining({ next: "rateKeeper" })]),
    debtCents: 0,
  });
});

it("puts a week's contested no-show before the group, though its month is not due", async () => {
  const fc = await regular();
  const { id } = fc.weeks()[0];
  await fc.at("13/05 20:20");
  await fc.tap(fc.owner, "reportNoShow", id);
  await fc.tap(fc.k1, "contestNoShow", id);
  expect(hiringOverview(fc.sight(fc.owner)).toDo).toMatchObject([{ state: "disputed" }]);
});
