import { expect, it } from "vitest";
import { quinta } from "../testing";
import { OWN_CLIENT, withKeepers } from "../testing/hiring";
import { searchKeepers } from "../testing/search-in-memory";
import { keeperEarnings, keeperToReceive } from "./keeper-views";
import { outsideAgenda, outsideAhead, outsideDebts } from "./outside-views";

async function keeper() {
  const fc = await quinta({ players: 1 });
  const hiring = await withKeepers(fc);
  const bookingId = fc.backend.newId();
  const { k1 } = hiring;
  return {
    ...{ ...fc, ...hiring, bookingId },
    sight: () => ({ db: fc.db, userId: k1.userId, now: fc.backend.clock.now() }),
    add: (own = {}) =>
      k1.try("addOutsideBooking", { ...OWN_CLIENT, bookingId, date: "2027-05-06", ...own }),
    mark: (week, mark) => k1.try("markOutsideGame", { bookingId, week, mark }),
    isFound: (week) =>
      searchKeepers(fc.db, fc.p(1).userId, { sessionId: fc.weekly(week) }).keepers.some(
        ({ id }) => id === k1.userId,
      ),
  };
}

it.each([
  ["18:30", true],
  ["18:31", false],
  ["21:59", false],
  ["22:00", true],
])("takes only its own hours and the gap: at %s, free for 20:00 is %s", async (startTime, free) => {
  const fc = await keeper();
  await fc.add({ startTime });
  expect(fc.isFound(3)).toBe(free);
});

it("frees a week that is skipped, and those after its end", async () => {
  const fc = await keeper();
  await fc.add();
  await fc.mark(1, "skipped");
  await fc.k1.do("endOutsideBooking", { bookingId: fc.bookingId, week: 3 });
  expect([0, 1, 2, 3].map(fc.isFound)).toEqual([false, true, false, true]);
  expect(outsideAgenda(fc.sight(), "2027-05").map(({ mark }) => mark)).toEqual([
    "open",
    "skipped",
    "open",
  ]);
});

it("lists a weekly client's games ahead with none missing", async () => {
  const fc = await keeper();
  await fc.add();
  await fc.mark(2, "skipped");
  await fc.at("07/05 09:00");
  expect(outsideAhead(fc.sight(), 3).map(({ week }) => week)).toEqual([1, 3, 4]);
});

it("marks and ends games up to a year ahead, and no further", async () => {
  const fc = await keeper();
  await fc.add();
  expect(await fc.mark(52, "skipped")).toBeNull();
  expect(await fc.mark(5000, "paid")).toBe("too_far_ahead");
  const end = { bookingId: fc.bookingId, week: 5000 };
  expect(await fc.k1.try("endOutsideBooking", end)).toBe("too_far_ahead");
});

it("never double-books", async () => {
  const fc = await keeper();
  const waiting = await fc.invite(fc.k1, { sessionId: fc.weekly(2) });
  await fc.add();
  expect(fc.db.get("invites", waiting).reason).toBe("unavailable");
  expect(await fc.add({ bookingId: fc.backend.newId(), date: "2027-09-02", weekly: false })).toBe(
    "keeper_busy",
  );
  await fc.mark(1, "skipped");
  await fc.book(fc.k1);
  expect(await fc.mark(1, "open")).toBe("keeper_busy");
});

it("counts in the keeper's earnings, and on no record", async () => {
  const fc = await keeper();
  await fc.add();
  await fc.at("21/05 09:00");
  await fc.mark(0, "paid");
  expect(keeperToReceive(fc.sight()).totalCents).toBe(14_000);
  await fc.k1.do("endOutsideBooking", { bookingId: fc.bookingId, week: 0 });
  expect(keeperEarnings(fc.sight())).toMatchObject([{ month: "2027-05", cents: 7000 }]);
  expect(fc.db.get("keeperProfiles", fc.k1.userId).gamesPlayed).toBe(0);
});

it("is the keeper's alone, and goes with their account", async () => {
  const fc = await keeper();
  await fc.add();
  expect(await fc.k2.try("endOutsideBooking", { bookingId: fc.bookingId, week: 0 })).toBe(
    "not_found",
  );
  await fc.backend.service.eraseAccount(fc.k1.userId);
  expect(fc.db.where("outsideBookings", {})).toEqual([]);
});

it("changes a client's time and price from one week on, or for that week alone", async () => {
  const fc = await keeper();
  await fc.add();
  await fc.mark(3, "skipped");
  const edit = (week, date, own) =>
    fc.k1.try("editOutsideBooking", {
      ...{ ...OWN_CLIENT, bookingId: fc.bookingId, newId: fc.backend.newId(), week, date },
      ...own,
    });
  const later = { startTime: "22:00", priceCents: 8000 };
  expect(await edit(1, "2027-05-14", { weekly: false })).toBeNull();
  expect(await edit(2, "2027-05-20", later)).toBeNull();
  expect(await edit(2, "2027-05-20", later)).toBe("client_game_changed");
  expect([0, 1, 2].map(fc.isFound)).toEqual([false, true, true]);

  await fc.at("04/06 09:00");
  const [debt, another] = outsideDebts(fc.sight());
  expect([debt.cents, another]).toEqual([30_000, undefined]);
  expect(debt.games.map(({ date }) => date.slice(5))).toEqual(["05-06", "05-14", "05-20", "06-03"]);
});
