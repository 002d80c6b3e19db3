import { describe, expect, it } from "vitest";
import { quinta } from "../testing";
import { diaryOf } from "../testing/diary";
import { isDormant } from "./game";

const dormantAt = async (fc, time) => {
  await fc.at(time);
  return isDormant(fc.db, fc.groupId);
};

describe("a group that nobody opens", () => {
  it("sleeps after eight weeks, tells its admins once and makes no more games", async () => {
    const fc = await quinta({ players: 3 });
    expect(await dormantAt(fc, "28/06 08:59")).toBe(false);
    expect(await dormantAt(fc, "28/06 09:00")).toBe(true);
    await fc.at("01/08 09:00");
    expect(diaryOf(fc).games().at(-1)).toBe("19/08 20:00");
    const told = diaryOf(fc).notices("group_asleep");
    const admins = fc.range(1, 2).map(({ userId }) => userId);
    expect(told.map(({ userId }) => userId).sort()).toEqual(admins.sort());
  });

  it("stays awake eight weeks from any member's opening, counted once a day", async () => {
    const fc = await quinta({ players: 3 });
    await fc.at("10/05 09:00");
    await fc.p(3).do("openGroup");
    await fc.at("10/05 23:00");
    await fc.p(2).do("openGroup");
    expect(await dormantAt(fc, "05/07 08:59")).toBe(false);
    expect(await dormantAt(fc, "05/07 09:00")).toBe(true);
  });

  it("does not count the days of a break", async () => {
    const fc = await quinta({ players: 2 });
    await fc.p(1).do("takeBreak", { from: "2027-06-01", to: "2027-06-30" });
    expect(await dormantAt(fc, "28/07 08:59")).toBe(false);
    expect(await dormantAt(fc, "28/07 09:00")).toBe(true);
  });

  it("is woken only by an admin, and gets no games for the weeks that it slept", async () => {
    const fc = await quinta({ players: 3 });
    await fc.at("01/11 09:00");
    await fc.p(3).do("openGroup");
    expect(await fc.p(3).try("wakeGroup")).toBe("not_allowed");
    const extra = { id: fc.backend.newId(), date: "2027-11-06" };
    expect((await fc.p(1).phone()).tap("addGame", extra)?.code).toBe("group_asleep");
    expect(diaryOf(fc).games()).toEqual([]);
    await fc.p(2).do("wakeGroup");
    expect(await dormantAt(fc, "01/11 09:01")).toBe(false);
    expect(diaryOf(fc).games()).toHaveLength(8);
    expect([15, 16].map((n) => diaryOf(fc).game(n).date)).toEqual(["2027-08-19", "2027-11-04"]);
  });
});

describe("archiving", () => {
  it("calls off the games ahead and makes no more; reopening resumes", async () => {
    const fc = await quinta({ players: 3 });
    const diary = diaryOf(fc);
    await fc.at("11/05 09:00");
    await fc.p(1).do("cancelGame", { sessionId: fc.weekly(7) });
    await fc.p(1).do("archiveGroup", { archived: true });
    expect(diary.next()).toBeNull();
    expect(diary.game(0).cancelledAt).toBeNull();
    expect(diary.notices("group_archived")).toHaveLength(2);
    expect(await dormantAt(fc, "14/06 09:00")).toBe(true);
    expect(diary.games()).toEqual(["x 17/06 20:00", "x 24/06 20:00", "x 01/07 20:00"]);

    await fc.p(1).do("archiveGroup", { archived: false });
    expect(diary.games().slice(0, 4)).toEqual([
      "17/06 20:00",
      "x 24/06 20:00",
      "01/07 20:00",
      "08/07 20:00",
    ]);
    expect(await dormantAt(fc, "01/08 09:00")).toBe(false);
  });
});
