import { describe, expect, test } from "vitest";
import { pastePreview } from "../lists/preview";
import { standingOfNewcomer } from "../lists/standings";
import { paysFor } from "../money/billing";
import { changePreview, nearbyGamesView } from "../overview";
import { quinta, QUINTA_FC } from "../testing";
import { diaryOf } from "../testing/diary";
import { keepOpening } from "../testing/keep-opening";
import { quintaWithLists } from "../testing/lists";
import { dayView, likeliestDay, monthView, scheduleView } from "./calendar";
import { forGood } from "./details";
import { patternFields } from "./pattern";
import { weeklyGameId } from "./series";
import { headlineOf } from "./series-plan";
import { daysAsView, playingDays } from "./views";

const SATURDAY = patternFields.parse({
  ...QUINTA_FC,
  ...{ weekday: 6, startTime: "09:00", venueName: "Campinho", capacity: 10, dailyFeeCents: 2000 },
});

async function withSaturdays({ pattern = {}, group = {}, ...input } = {}) {
  const fc = await quintaWithLists({ players: 14, group });
  await fc.at("10/05 09:00");
  const id = fc.backend.newId();
  await fc
    .p(1)
    .do("addDay", { id, pattern: { ...SATURDAY, ...pattern }, monthlyToo: false, ...input });
  return { ...fc, seriesId: id, saturday: weeklyGameId(id, 0), diary: diaryOf(fc) };
}

describe("several days", () => {
  test("each has its own games, and changes by itself", async () => {
    const fc = await withSaturdays();
    expect(fc.diary.games().slice(0, 3)).toEqual(["13/05 20:00", "15/05 09:00", "20/05 20:00"]);
    expect(fc.diary.notices("day_added")).toHaveLength(13);
    await fc.p(1).do("editGroup", { seriesId: fc.seriesId, changes: { startTime: "10:00" } });
    await fc.p(1).do("changeFollowing", { changes: { date: "2027-05-14" } });
    expect(fc.diary.games().slice(0, 3)).toEqual(["14/05 20:00", "15/05 10:00", "21/05 20:00"]);
    expect(fc.db.get("sessions", fc.saturday)).toMatchObject({ capacity: 10, dailyFeeCents: 2000 });
  });

  test("one can be every other week, from either week, and keeps its turn while asleep", async () => {
    const fc = await withSaturdays({ pattern: { everyWeeks: 2 }, startsOn: "2027-05-22" });
    const saturdays = () => fc.diary.games().filter((entry) => entry.endsWith("09:00"));
    expect(saturdays()).toEqual(["22/05 09:00", "05/06 09:00", "19/06 09:00", "03/07 09:00"]);
    await fc.at("15/10 09:00");
    await fc.p(1).do("wakeGroup");
    expect(saturdays().slice(0, 2)).toEqual(["23/10 09:00", "06/11 09:00"]);
  });

  test.each([false, true])(
    "whoever becomes monthly later has the days that the fee covers: %s",
    async (monthlyToo) => {
      const fc = await withSaturdays({ monthlyToo });
      const sight = { db: fc.db, userId: fc.p(1).userId, now: 0 };
      const days = monthlyToo ? null : [fc.groupId];
      expect(daysAsView(sight, fc.db.get("memberships", fc.p(14).id), "monthly")).toEqual(days);
      const pasted = pastePreview(sight, "Mensalistas\nTadeu\nBento", fc.groupId);
      expect(standingOfNewcomer(pasted, pasted.entries[0])).toEqual({ billing: "monthly", days });
    },
  );

  test("an invite names them all", async () => {
    const fc = await withSaturdays({ pattern: { everyWeeks: 2 } });
    expect((await fc.backend.service.previewInvite(fc.inviteCode))?.days).toEqual([
      { weekday: 4, startTime: "20:00", everyWeeks: 1 },
      { weekday: 6, startTime: "09:00", everyWeeks: 2 },
    ]);
  });

  test("an extra game copies the day that it is most like, with its fee", async () => {
    const fc = await withSaturdays();
    const frame = scheduleView({ db: fc.db, userId: fc.p(1).userId, now: 0 }, fc.groupId);
    expect(likeliestDay(frame, "2027-05-18").weekday).toBe(4);
    const { seriesId } = likeliestDay(frame, "2027-05-16");
    const id = fc.backend.newId();
    await fc.p(1).do("addGame", { id, date: "2027-05-16", seriesId });
    const game = fc.db.get("sessions", id);
    expect(game).toMatchObject({ startTime: "09:00", venueName: "Campinho", dailyFeeCents: 2000 });
    expect(paysFor(fc.db, game, fc.db.get("memberships", fc.p(3).id))).toBe(true);
  });

  test("the next game leads to a later one whose list is open too", async () => {
    const fc = await withSaturdays();
    const alsoOpen = async (time: string) => {
      await fc.at(time);
      const sight = { db: fc.db, userId: fc.p(3).userId, now: fc.backend.clock.now() };
      return nearbyGamesView(sight, fc.groupId, fc.sessionId).open?.id;
    };
    expect([await alsoOpen("12/05 08:59"), await alsoOpen("12/05 09:00")]).toEqual([
      undefined,
      fc.saturday,
    ]);
  });

  test("a break holds for all of them, and two cannot share an hour", async () => {
    const fc = await withSaturdays();
    await fc.p(1).do("takeBreak", { from: "2027-05-13", to: "2027-05-16" });
    expect(fc.diary.games().slice(0, 3)).toEqual(["x 13/05 20:00", "x 15/05 09:00", "20/05 20:00"]);
    const pattern = { ...SATURDAY, startTime: "09:30" };
    const input = { id: fc.backend.newId(), pattern, monthlyToo: true };
    expect(await fc.p(1).try("addDay", input)).toBe("games_overlap");
  });

  test("a day cannot be moved onto another, but extra games do not stop a new one", async () => {
    const fc = await withSaturdays();
    const changes = { weekday: 6, startTime: "09:30" };
    expect(await fc.p(1).try("editGroup", { changes })).toBe("games_overlap");
    for (const date of ["2027-05-16", "2027-05-23"]) {
      await fc.p(1).do("addGame", { id: fc.backend.newId(), date, startTime: "09:00" });
    }
    const input = {
      id: fc.backend.newId(),
      pattern: { ...SATURDAY, weekday: 0 },
      monthlyToo: true,
    };
    expect(await fc.p(1).try("addDay", input)).toBeNull();
  });

  test("a day that has ended does not keep the monthly from a new one", async () => {
    const fc = await withSaturdays();
    await fc.p(1).do("endDay", { seriesId: fc.seriesId });
    const id = fc.backend.newId();
    const pattern = { ...SATURDAY, weekday: 0, capacity: 14, placeRule: "monthlyIn" };
    await fc.p(1).do("addDay", { id, pattern, monthlyToo: true });
    await fc.at("15/05 09:00");
    expect(fc.names("confirmed", weeklyGameId(id, 0))).toHaveLength(12);
  });

  test("whoever was monthly only on a day that ends is not billed both ways", async () => {
    const fc = await withSaturdays();
    const membershipId = fc.p(13).id;
    await fc.p(1).do("setBilling", { membershipId, billing: "monthly", days: [fc.seriesId] });
    await fc.p(1).do("endDay", { seriesId: fc.seriesId });
    const billing = (n) => fc.db.get("memberships", fc.p(n).id).billing;
    expect([billing(13), billing(3)]).toEqual(["daily", "monthly"]);
  });

  test("someone who came as monthly for one day pays by the game on another", async () => {
    const fc = await withSaturdays();
    const newcomer = { ...fc.db.get("memberships", fc.p(3).id), id: fc.backend.newId() };
    const pays = (id) => paysFor(fc.db, fc.db.get("sessions", id), newcomer);
    expect([pays(fc.sessionId), pays(fc.saturday)]).toEqual([false, true]);
  });

  test("one game's own venue is not given as where the group plays", async () => {
    const fc = await withSaturdays();
    await fc.p(1).do("changeGame", { sessionId: fc.saturday, changes: { venueName: "Ginásio" } });
    expect(playingDays(fc.db, fc.groupId, fc.backend.clock.now())[1].venueName).toBe("Campinho");
  });

  test("a monthly member pays by the game, and has no fixed place, on a day that is not theirs", async () => {
    const fc = await withSaturdays({ pattern: { placeRule: "monthlyIn" } });
    await fc.p(1).do("setBilling", { membershipId: fc.p(4).id, billing: "monthly", days: null });
    await fc
      .p(1)
      .do("setBilling", { membershipId: fc.p(13).id, billing: "exempt", days: [fc.groupId] });
    await fc.at("15/05 08:50");
    expect(fc.names("confirmed", fc.saturday)).toEqual(["P04"]);
    const membershipIds = [3, 4, 13, 14].map((n) => fc.p(n).id);
    await fc.p(1).do("checkInMany", { sessionId: fc.saturday, membershipIds, checkedIn: true });
    const charged = fc.db.where("charges", { sessionId: fc.saturday, owed: true });
    expect(charged.map(({ membershipId }) => membershipId).sort()).toEqual(
      [fc.p(3).id, fc.p(14).id].sort(),
    );
    await fc.p(1).do("checkInMany", { membershipIds, checkedIn: true });
    expect(fc.owed()).toEqual(["P14 1250"]);
  });

  test("keepers can play free, by who is in goal that night", async () => {
    const fc = await quintaWithLists({ players: 14, group: { keepersPlayFree: true } });
    await fc.at("13/05 19:50");
    await fc.p(13).do("playInGoal", { inGoal: true });
    await fc.p(1).do("checkInMany", { membershipIds: [fc.p(13).id, fc.p(14).id], checkedIn: true });
    expect(fc.owed()).toEqual(["P14 1250"]);
    expect(await fc.p(14).try("playInGoal", { inGoal: true })).toBe("not_allowed");
    await fc.p(1).do("playInGoal", { membershipId: fc.p(13).id, inGoal: false });
    await fc.p(1).do("playInGoal", { membershipId: fc.p(14).id, inGoal: true });
    expect(fc.owed()).toEqual(["P13 1250"]);
  });

  test("a day can end, leaving nothing on the calendar, but the last one cannot", async () => {
    const fc = await withSaturdays();
    await fc.p(1).do("endDay", { seriesId: fc.groupId });
    expect(await fc.p(1).try("endDay", { seriesId: fc.seriesId })).toBe("last_day");
    const days = monthView(fc.diary.sight(fc.p(1).userId), fc.groupId, "2027-06");
    const played = days.filter(({ kinds }) => kinds.some((kind) => kind !== "holiday"));
    expect(played.map(({ date }) => date.slice(8))).toEqual(["05", "12", "19", "26"]);
    await keepOpening(fc, fc.backend.clock.now() + 70 * 86_400_000);
    expect(fc.diary.games().filter((entry) => entry.endsWith("20:00"))).toEqual([]);
  });
});

describe("a change to the weekly game", () => {
  async function planned() {
    const fc = await quinta({ players: 3 });
    await fc.at("10/05 09:00");
    const diary = diaryOf(fc);
    return { ...fc, diary, sight: () => diary.sight(fc.p(1).userId) };
  }

  test("marks the day that the game left", async () => {
    const fc = await planned();
    await fc.p(1).do("changeFollowing", { changes: { date: "2027-05-15" } });
    expect(dayView(fc.sight(), fc.groupId, "2027-05-13").left).toMatchObject({
      date: "2027-05-15",
    });
    expect(monthView(fc.sight(), fc.groupId, "2027-05")).toContainEqual({
      date: "2027-05-13",
      kinds: ["moved"],
    });
    expect(fc.diary.notices("schedule_changed")[0].details.was).toMatchObject({
      date: "2027-05-13",
    });
  });

  test("shows in the header and the invite only once it has begun", async () => {
    const fc = await planned();
    await fc
      .p(1)
      .do("changeFollowing", { sessionId: fc.weekly(3), changes: { date: "2027-05-28" } });
    const invite = () => fc.backend.service.previewInvite(fc.inviteCode);
    expect(playingDays(fc.db, fc.groupId, fc.backend.clock.now())).toMatchObject([{ weekday: 4 }]);
    expect(await invite()).toMatchObject({ weekday: 4 });
    await fc.at("21/05 09:00");
    expect(await invite()).toMatchObject({ weekday: 5 });
  });

  test("that starts inside a break is told by the first game that is on", async () => {
    const fc = await planned();
    await fc.p(1).do("takeBreak", { from: "2027-05-14", to: "2027-05-16" });
    const { moves } = changePreview(fc.sight(), fc.sessionId, { date: "2027-05-15" }, true);
    expect(headlineOf(moves).after.date).toBe("2027-05-22");
  });

  test("leaves a holiday's cancellation on its date", async () => {
    const fc = await planned();
    await fc.p(1).do("cancelGame", { sessionId: fc.weekly(3), reason: "Feriado" });
    await fc.p(1).do("changeFollowing", { changes: { date: "2027-05-20" } });
    expect(fc.diary.games().slice(0, 3)).toEqual(["20/05 20:00", "x 27/05 20:00", "03/06 20:00"]);
    expect(fc.diary.game(2).cancelReason).toBe("Feriado");
    await fc.p(1).do("editGroup", { changes: { weekday: 2 } });
    expect(fc.diary.games().slice(0, 3)).toEqual(["18/05 20:00", "25/05 20:00", "01/06 20:00"]);
  });

  test("from a game that was moved by itself changes only what was typed", async () => {
    const fc = await planned();
    await fc.p(1).do("changeGame", { changes: { date: "2027-05-12" } });
    const changes = forGood(fc.diary.game(1), { venueName: "Pompeia", startTime: "21:00" });
    await fc.p(1).do("changeFollowing", { changes });
    expect(fc.diary.games().slice(0, 2)).toEqual(["12/05 21:00", "20/05 21:00"]);
  });

  test("says which break ended", async () => {
    const fc = await planned();
    await fc.p(1).do("takeBreak", { from: "2027-05-19", to: "2027-05-21" });
    await fc.p(1).do("takeBreak", { from: "2027-06-01", to: "2027-06-20" });
    await fc.p(1).do("endBreak", { date: "2027-06-20" });
    expect(fc.diary.notices("break_ended")[0].details).toMatchObject({
      from: "2027-06-01",
      to: "2027-06-20",
    });
  });
});
