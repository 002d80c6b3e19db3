import { describe, expect, it } from "vitest";
import { inOrder } from "../attendance/queues";
import { changePreview } from "../overview/previews";
import { quinta, when } from "../testing";
import { diaryOf } from "../testing/diary";
import { forGood } from "./details";
import { weekdayOf } from "./local-time";

const FRIDAYS = { date: "2027-05-14", startTime: "21:00" };

async function onTuesday(players = 3) {
  const fc = await quinta({ players });
  await fc.at("11/05 09:00");
  return { fc, diary: diaryOf(fc) };
}

describe("changing this and all following", () => {
  it("moves the games to Fridays in order, with their lists, as the preview said", async () => {
    const { fc, diary } = await onTuesday(28);
    await fc.fullList();
    await fc.p(1).do("cancelGame", { sessionId: fc.weekly(3) });
    const past = diary.game(0);
    const { moves } = changePreview(diary.sight(fc.p(1).userId), fc.sessionId, FRIDAYS, true);
    await fc.p(1).do("changeFollowing", { changes: FRIDAYS });

    for (const { after } of moves) expect(fc.db.get("sessions", after.id)).toEqual(after);
    expect(diary.games().slice(0, 3)).toEqual(["14/05 21:00", "21/05 21:00", "28/05 21:00"]);
    expect(inOrder(fc.db, fc.sessionId, "confirmed")).toHaveLength(15);
    expect(diary.game(0)).toEqual(past);
    expect(diary.notices("schedule_changed")).toHaveLength(27);
    expect([diary.game(1).was, diary.game(2).was]).toEqual([
      { date: "2027-05-13", startTime: "20:00" },
      {},
    ]);
    await fc.at("20/06 09:00");
    const ahead = fc.db.where("sessions", { closed: false });
    expect(ahead.map(({ date }) => weekdayOf(date))).toEqual(Array(8).fill(5));
  });

  it("leaves the earlier games alone, though a co-admin's change becomes the group's", async () => {
    const { fc, diary } = await onTuesday();
    const changes = { date: "2027-05-25", venueName: "Pompeia" };
    await fc.p(2).do("changeFollowing", { sessionId: fc.weekly(3), changes });
    expect(diary.games().slice(0, 4)).toEqual([
      "13/05 20:00",
      "20/05 20:00",
      "25/05 20:00",
      "01/06 20:00",
    ]);
    expect(diary.game(2)).toMatchObject({ venueName: "Arena Lapa", revision: 0 });
    expect(fc.db.get("series", fc.groupId).pattern).toMatchObject({ weekday: 2, lat: null });
    expect(diary.notices("schedule_changed")).toMatchObject([{ urgent: false }, { urgent: false }]);
  });

  it("keeps what was changed singly", async () => {
    const { fc, diary } = await onTuesday();
    await fc.p(1).do("changeGame", { sessionId: fc.weekly(2), changes: { venueName: "Pompeia" } });
    await fc.p(1).do("changeGame", { sessionId: fc.weekly(3), changes: { date: "2027-05-29" } });
    await fc.p(1).do("changeFollowing", { changes: { ...FRIDAYS, venueName: "Clube" } });
    expect([1, 2, 3].map((n) => diary.game(n).venueName)).toEqual(["Clube", "Pompeia", "Clube"]);
    expect(diary.games().slice(1, 4)).toEqual(["21/05 21:00", "29/05 20:00", "04/06 21:00"]);
  });

  it("can make one night's venue the usual one, with its pin", async () => {
    const { fc, diary } = await onTuesday();
    const venue = { venueName: "Pompeia", lat: -23.53, lng: -46.68 };
    await fc.p(1).do("changeGame", { changes: venue });
    await fc.p(1).do("changeFollowing", { changes: forGood(diary.game(1), {}) });
    expect(diary.game(5)).toMatchObject(venue);
    expect(diary.game(1).own).toEqual([]);
  });

  it("leaves a break on its dates", async () => {
    const { fc, diary } = await onTuesday();
    await fc.p(1).do("takeBreak", { from: "2027-05-20", to: "2027-05-26" });
    await fc.p(1).do("changeFollowing", { changes: { date: "2027-05-21" } });
    expect(diary.games().slice(0, 2)).toEqual(["x 21/05 20:00", "28/05 20:00"]);
  });

  it("refuses a past date, one before the previous game, and another game's time", async () => {
    const { fc } = await onTuesday();
    const from = (ordinal, date) =>
      fc.p(1).try("changeFollowing", { sessionId: fc.weekly(ordinal), changes: { date } });
    const id = fc.backend.newId();
    await fc.p(1).do("addGame", { id, date: "2027-05-29" });
    expect(await from(1, "2027-05-10")).toBe("in_the_past");
    expect(await from(0, "2027-05-12")).toBe("game_started");
    expect(await from(3, "2027-05-18")).toBe("before_previous_game");
    expect(await from(1, "2027-05-15")).toBe("games_overlap");
    const changes = { capacity: 9 };
    expect(await fc.p(1).try("changeFollowing", { sessionId: id, changes })).toBe("not_weekly");
  });
});

describe("editing the group", () => {
  it("changes the games that have not started, and no other", async () => {
    const { fc, diary } = await onTuesday();
    await fc.at("13/05 20:10");
    const tonight = diary.game(1);
    const changes = { startTime: "19:00", playersPerTeam: 6, dailyFeeCents: 1500, durationMin: 60 };
    await fc.p(1).do("editGroup", { changes });
    expect(diary.game(1)).toEqual(tonight);
    expect(diary.game(2)).toMatchObject({
      endsAt: when("20/05 20:00"),
      capacity: 18,
      dailyFeeCents: 1500,
    });
    expect(diary.notices("schedule_changed")).toHaveLength(2);
  });

  it.each([
    [5, "14/05 20:00"],
    [2, "11/05 20:00"],
    [1, "17/05 20:00"],
    [0, "16/05 20:00"],
  ])("to weekday %i takes the game to the nearest such day ahead, %s", async (weekday, next) => {
    const { fc, diary } = await onTuesday();
    await fc.p(1).do("editGroup", { changes: { weekday } });
    expect(diary.games()[0]).toBe(next);
  });

  it("does not move tonight's game to an hour that has passed", async () => {
    const { fc, diary } = await onTuesday();
    await fc.at("13/05 19:30");
    await fc.p(1).do("editGroup", { changes: { startTime: "19:00" } });
    expect(diary.games().slice(0, 2)).toEqual(["13/05 20:00", "20/05 19:00"]);
  });

  it("to another zone keeps the hour on the wall", async () => {
    const { fc, diary } = await onTuesday();
    await fc.p(1).do("editGroup", { changes: { zone: "America/Manaus" } });
    expect(diary.game(1)).toMatchObject({ startTime: "20:00", startsAt: when("13/05 21:00") });
  });

  it("calls off a weekly game that lands on an extra one", async () => {
    const { fc, diary } = await onTuesday();
    await fc.p(1).do("addGame", { id: fc.backend.newId(), date: "2027-05-21" });
    await fc.p(1).do("editGroup", { changes: { weekday: 5 } });
    expect(diary.game(2)).toMatchObject({ date: "2027-05-21", cancelCause: "overlap" });
  });

  it("tells nobody of a new name, fee or pin", async () => {
    const { fc, diary } = await onTuesday();
    await fc.p(1).do("editGroup", { changes: { name: "Quinta", dailyFeeCents: 900, lat: -23 } });
    expect(diary.game(1)).toMatchObject({ dailyFeeCents: 900, lat: -23, revision: 0 });
    expect(diary.notices("schedule_changed")).toEqual([]);
  });
});
