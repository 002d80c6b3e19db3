import { describe, expect, test } from "vitest";
import { momentOf } from "../schedule/moments";
import { QUINTA_FC } from "../testing";
import { quintaWithLists } from "../testing/lists";

const opensOn = momentOf({ weekday: 1, time: "09:00" }, QUINTA_FC);
const deadlineOn = momentOf({ weekday: 3, time: "12:00" }, QUINTA_FC);

/** P03 and P04 have the two places, and P05 waits. */
async function withDeadline(group = {}) {
  const fc = await quintaWithLists({
    players: 6,
    group: { opensOn, deadlineOn, capacity: 2, ...group },
  });
  await fc.at("10/05 09:00");
  await fc.confirm(...fc.range(3, 5));
  /** The app tells the server that the game was seen as soon as it is opened. */
  async function opensAndDrops(n: number) {
    const { id } = fc.p(n);
    const { revision } = fc.db.get("sessions", fc.sessionId);
    await fc.p(n).do("seeGame", { revision, promotedIds: [id] });
    await fc.p(n).do("answer", { going: false });
    return fc.attendance(id).droppedLate;
  }
  return { ...fc, opensAndDrops };
}

describe("a deadline binds only those who could have kept it", () => {
  test("not someone who was promoted after it", async () => {
    const fc = await withDeadline();
    await fc.at("12/05 18:00");
    expect([await fc.opensAndDrops(3), await fc.opensAndDrops(5)]).toEqual([true, false]);
  });

  test("but someone who was promoted before it", async () => {
    const fc = await withDeadline();
    await fc.opensAndDrops(3);
    await fc.at("12/05 18:00");
    expect(await fc.opensAndDrops(5)).toBe(true);
  });

  test.each([
    ["12/05 18:00", { startTime: "22:00" }],
    ["12/05 18:00", { venueName: "Outra quadra" }],
    ["11/05 18:00", { date: "2027-05-12" }],
  ])("nobody, when on %s the game gets %o", async (moment, changes) => {
    const fc = await withDeadline();
    await fc.at(moment);
    await fc.p(1).do("changeGame", { changes });
    expect(await fc.opensAndDrops(3)).toBe(false);
  });

  test("nobody, when it is set for a moment that has passed", async () => {
    const fc = await withDeadline({ deadlineOn: null });
    await fc.at("12/05 18:00");
    await fc.p(1).do("editGroup", { changes: { deadlineOn } });
    expect(await fc.opensAndDrops(3)).toBe(false);
  });

  test("everyone again, when a later date brings a new one", async () => {
    const fc = await withDeadline();
    await fc.at("12/05 18:00");
    await fc.p(1).do("changeGame", { changes: { startTime: "22:00" } });
    await fc.p(1).do("changeGame", { changes: { date: "2027-05-15" } });
    await fc.at("14/05 13:00");
    expect(await fc.opensAndDrops(3)).toBe(true);
  });
});
