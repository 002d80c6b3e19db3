import { describe, expect, it } from "vitest";
import { quintaWithLists } from "../testing/lists";

async function awayUntil(lastDate) {
  const fc = await quintaWithLists();
  await fc.fullList();
  const absenceId = fc.backend.newId();
  await fc.p(3).do("markAway", { absenceId, firstDate: "2027-05-13", lastDate });
  const answers = (...ordinals) =>
    ordinals.map((ordinal) => fc.attendance(fc.p(3).id, fc.weekly(ordinal))?.status ?? "none");
  return { ...fc, absenceId, answers };
}

describe("away dates", () => {
  it("decline the games from the first date to the last, and free the place", async () => {
    const fc = await awayUntil("2027-05-27");
    expect(fc.answers(1, 2, 3, 4)).toEqual(["declined", "declined", "declined", "none"]);
    expect(fc.told("promoted")).toEqual(["P16"]);
  });

  it("reach games that are made later, and are forgotten once past", async () => {
    const fc = await awayUntil("2027-07-15");
    await fc.at("30/05 09:00");
    expect(fc.answers(10, 11)).toEqual(["declined", "none"]);
    await fc.at("16/07 00:00");
    expect(fc.db.where("absences", {})).toEqual([]);
  });

  it("follow a game that moves in or out", async () => {
    const fc = await awayUntil("2027-05-20");
    await fc.p(1).do("changeGame", { sessionId: fc.weekly(2), changes: { date: "2027-05-21" } });
    await fc.p(1).do("changeGame", { sessionId: fc.weekly(3), changes: { date: "2027-05-19" } });
    expect(fc.answers(2, 3)).toEqual(["none", "declined"]);
  });

  it("when removed, leave the answers that the person gave themselves", async () => {
    const fc = await awayUntil("2027-05-27");
    await fc.confirm(fc.p(3));
    await fc.p(3).do("answer", { sessionId: fc.weekly(2), going: false });
    expect(await fc.p(4).try("cancelAway", { absenceId: fc.absenceId })).toBe("not_allowed");
    await fc.p(3).do("cancelAway", { absenceId: fc.absenceId });
    expect(fc.answers(1, 2, 3)).toEqual(["waitlist", "declined", "none"]);
  });

  it.each([
    ["2027-05-20", "2027-05-19", "away_backwards"],
    ["2027-04-01", "2027-05-02", "away_in_the_past"],
    ["2027-05-20", "2028-06-01", "away_too_far"],
  ])("refuse %s to %s", async (firstDate, lastDate, code) => {
    const fc = await quintaWithLists({ players: 3 });
    const input = { absenceId: fc.backend.newId(), firstDate, lastDate };
    expect(await fc.p(3).try("markAway", input)).toBe(code);
  });
});
