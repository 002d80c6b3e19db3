import { describe, expect, it } from "vitest";
import { quinta, when } from "../testing";
import { diaryOf } from "../testing/diary";
import { keepOpening } from "../testing/keep-opening";

describe("a break", () => {
  it("set in May cancels the year's last games, and nobody is reminded of them", async () => {
    const fc = await quinta({ players: 3 });
    const diary = diaryOf(fc);
    await fc.p(1).do("takeBreak", { from: "2027-12-20", to: "2028-01-10" });
    await keepOpening(fc, "16/12 22:00");
    expect(diary.games().slice(0, 5)).toEqual([
      "16/12 20:00",
      "x 23/12 20:00",
      "x 30/12 20:00",
      "x 06/01 20:00",
      "13/01 20:00",
    ]);
    expect(diary.next()).toBe("13/01 20:00");
    for (const time of ["20/12 20:00", "22/12 20:00", "23/12 17:00", "05/01/2028 20:00"]) {
      await fc.at(time);
    }
    const reminders = fc.db
      .where("notices", {})
      .filter(({ kind, createdAt }) => kind.startsWith("reminder") && createdAt > when("17/12"));
    // January's fee is charged all the same.
    expect(new Set(reminders.map(({ kind }) => kind))).toEqual(new Set(["reminder_fee_due"]));
  });

  it("includes both ends and extra games, and tells each member once", async () => {
    const fc = await quinta({ players: 3 });
    await fc.at("11/05 09:00");
    await fc.p(1).do("addGame", { id: fc.backend.newId(), date: "2027-05-15" });
    await fc.p(2).do("takeBreak", { from: "2027-05-13", to: "2027-05-20" });
    expect(diaryOf(fc).next()).toBe("27/05 20:00");
    expect(diaryOf(fc).notices("break_taken")).toMatchObject([{ urgent: true }, { urgent: true }]);
  });

  it("ended early brings back its games ahead, but not one cancelled by hand", async () => {
    const fc = await quinta({ players: 2 });
    await fc.p(1).do("cancelGame", { sessionId: fc.weekly(3) });
    await fc.p(1).do("takeBreak", { from: "2027-05-10", to: "2027-08-31" });
    await fc.at("15/05 09:00");
    await fc.p(1).do("endBreak", { date: "2027-06-01" });
    expect(diaryOf(fc).game(1).cancelCause).toBe("break");
    expect(diaryOf(fc).games().slice(0, 3)).toEqual([
      "20/05 20:00",
      "x 27/05 20:00",
      "03/06 20:00",
    ]);
    await fc.at("20/06 09:00");
    expect(diaryOf(fc).games().at(-1)).toBe("12/08 20:00");
  });

  it.each([
    ["2027-06-10", "2027-06-09", "break_backwards"],
    ["2027-04-01", "2027-05-02", "in_the_past"],
    ["2027-12-01", "2029-01-01", "too_far_ahead"],
    ["2027-07-31", "2027-08-10", "breaks_overlap"],
    ["2027-05-02", "2027-05-07", null],
  ])("from %s to %s, beside one in July, gives %s", async (from, to, refusal) => {
    const fc = await quinta({ players: 2 });
    await fc.p(1).do("takeBreak", { from: "2027-07-01", to: "2027-07-31" });
    expect(await fc.p(1).try("takeBreak", { from, to })).toBe(refusal);
  });
});
