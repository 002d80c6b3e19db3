import { describe, expect, it } from "vitest";
import { quintaWithLists } from "../testing/lists";
import { listView, newsView } from "./list-views";
import { recordView } from "./record";

const checkIn = (fc, n) => fc.p(1).do("checkIn", { membershipId: fc.p(n).id, checkedIn: true });

async function openTheGame(fc, phone) {
  phone.tap("seeGame", newsView(fc.sight(phone), fc.groupId, fc.sessionId));
  await phone.sync();
}

async function unseenFor(fc, viewer) {
  const { confirmed } = listView(fc.sight(await viewer.phone()), fc.groupId, fc.sessionId);
  return confirmed.flatMap(({ person, unseen }) => (unseen ? `${person.name} ${unseen}` : []));
}

async function fullList() {
  const fc = await quintaWithLists();
  await fc.fullList();
  return fc;
}

describe("each person's record", () => {
  it("unseen promotion: whoever never knew that they were in is no no-show", async () => {
    const fc = await fullList();
    await fc.at("13/05 18:40");
    await fc.p(3).do("answer", { going: false });
    expect(await unseenFor(fc, fc.p(2))).toEqual(["P16 promotion"]);
    expect(await unseenFor(fc, fc.p(4))).toEqual([]);
    await fc.at("13/05 20:00");
    await checkIn(fc, 17);
    await fc.p(16).do("seeGame", { revision: 0, promotedIds: [fc.p(16).id] });
    expect(fc.record(fc.p(15).id).noShows).toBe(0);

    await fc.at("14/05 09:30");
    expect(fc.record(fc.p(16).id).noShows).toBe(0);
    expect(fc.record(fc.p(15).id).noShows).toBe(1);
    expect(fc.record(fc.p(3).id)).toMatchObject({ lateDropOuts: 1, noShows: 0 });
    expect(fc.told("late_drop_out")).toEqual([]);
    expect(fc.owed()).toEqual(["P17 1250"]);
  });

  it("counts a no-show once the promotion was seen, until the game is corrected", async () => {
    const fc = await fullList();
    await fc.p(3).do("answer", { going: false });
    await openTheGame(fc, await fc.p(16).phone());
    await fc.at("13/05 20:00");
    await checkIn(fc, 1);
    await fc.at("20/05 09:00");
    expect(fc.record(fc.p(16).id).misses).toMatchObject([{ date: "2027-05-13", mark: "noShow" }]);
    expect(fc.record(fc.p(3).id).misses).toEqual([]);
    await checkIn(fc, 16);
    expect(fc.record(fc.p(16).id)).toMatchObject({ played: 1, noShows: 0 });
  });

  it("marks who has not seen a change, going by what their phone showed", async () => {
    const fc = await quintaWithLists();
    await fc.at("11/05 09:00");
    await fc.confirm(fc.p(3), fc.p(4), fc.p(5));
    const offline = await fc.p(6).phone();
    offline.tap("answer", { going: true, revision: 0 });
    await fc.p(2).do("changeGame", { changes: { venueName: "Quadra Pompeia" } });
    const behind = await fc.p(4).phone();
    await fc.p(2).do("changeGame", { changes: { startTime: "20:30" } });
    await openTheGame(fc, await fc.p(3).phone());
    await openTheGame(fc, behind);
    await offline.sync();
    expect(await unseenFor(fc, fc.p(1))).toEqual(["P04 change", "P05 change", "P06 change"]);

    await fc.at("13/05 20:30");
    await checkIn(fc, 1);
    await fc.at("15/05 09:00");
    expect([3, 5].map((n) => fc.record(fc.p(n).id).noShows)).toEqual([1, 0]);
  });

  it("counts nothing for a game with no check-ins, or one that was cancelled", async () => {
    const fc = await fullList();
    await fc.at("13/05 19:00");
    await fc.p(3).do("answer", { going: false });
    await fc.p(1).do("cancelGame");
    expect(fc.record(fc.p(3).id).lateDropOuts).toBe(0);
    await fc.p(1).do("restoreGame");
    await fc.at("15/05 09:00");
    expect(fc.record(fc.p(4).id).noShows).toBe(0);
  });

  it("is late only under 3 h before, tells the admins if nobody steps in, and forgives a return", async () => {
    const fc = await quintaWithLists();
    await fc.at("13/05 17:00");
    await fc.confirm(fc.p(3), fc.p(4));
    await fc.p(3).do("answer", { going: false });
    await fc.at("13/05 17:00:01");
    await fc.p(4).do("answer", { going: false });
    expect([3, 4].map((n) => fc.record(fc.p(n).id).lateDropOuts)).toEqual([0, 1]);
    expect(fc.told("late_drop_out")).toEqual(["P01", "P02"]);
    await fc.confirm(fc.p(4));
    expect(fc.record(fc.p(4).id).lateDropOuts).toBe(0);
  });

  it("reaches only its owner and the admins", async () => {
    const fc = await fullList();
    await fc.at("13/05 18:40");
    await fc.p(3).do("answer", { going: false });
    const [own, other] = [await fc.p(3).phone(), await fc.p(4).phone()];
    expect(recordView(fc.sight(own), fc.groupId, fc.p(3).id).lateDropOuts).toBe(1);
    expect(recordView(fc.sight(other), fc.groupId, fc.p(3).id)).toBeNull();
    expect(other.rows.where("attendances", { droppedLate: true })).toEqual([]);
  });
});
