import { describe, expect, it } from "vitest";
import { HOUR } from "../engine/time";
import { atTheCourt } from "../testing/court";
import { quintaWithLists } from "../testing/lists";
import { liveMatchView } from "./live";
import { nightSummaryView } from "./summary";
import { twinGoalsView } from "./twin-goals";

/** P01–P03 against P04–P06. The owner has kicked off, and both admins' phones know it. */
async function twoPhones() {
  const fc = await quintaWithLists({ players: 6, group: { playersPerTeam: 3 } });
  await fc.at("13/05 20:00");
  const ids = { groupId: fc.groupId, sessionId: fc.sessionId };
  const phones = [await fc.p(1).phone(), await fc.p(2).phone()];
  const [a, b] = phones.map((phone) => atTheCourt(fc.backend, phone, ids));
  const everyone = fc.people.map(({ id }) => id);
  a.checkIn(everyone);
  a.draw(everyone);
  a.kickOff();
  const sync = async (order = [0, 1]) => {
    for (const index of [...order, ...order]) await phones[index].sync();
    expect(phones.flatMap((phone) => phone.outbox)).toEqual([]);
  };
  await sync();
  const sight = { db: fc.db, userId: fc.p(1).userId, now: 0 };
  const score = () => {
    const { home, away } = liveMatchView(sight, fc.groupId, fc.sessionId);
    return [home.score, away.score];
  };
  const twins = () => twinGoalsView(sight, fc.sessionId);
  return {
    ...fc,
    phones,
    a,
    b,
    sync,
    score,
    twins,
    summary: () => nightSummaryView(sight, fc.sessionId),
  };
}

describe("keeping the score", () => {
  it("is shown to the second admin, between matches too, who takes it over by choice", async () => {
    const { a, b, sync } = await twoPhones();
    expect([a.live().keptBy, b.live().keptBy?.person.name]).toEqual([null, "P01"]);
    a.end();
    await sync();
    expect(b.live()).toMatchObject({ number: 2, keptBy: { number: 1 } });
    b.tap("takeOverScore", { number: 1 });
    expect(b.live().keptBy).toBeNull();
    await sync();
    expect(a.live().keptBy?.person.name).toBe("P02");
  });

  it("stays with the latest to take it, whichever arrives last", async () => {
    const { a, b, at, sync } = await twoPhones();
    b.tap("takeOverScore", { number: 1 });
    await at("13/05 20:02");
    a.tap("takeOverScore", { number: 1 });
    await sync();
    expect(b.live().keptBy?.person.name).toBe("P01");
  });
});

describe("a goal that both phones record", () => {
  it.each([[[0, 1]], [[1, 0]]])("counts once, and is put to the admins (%j)", async (order) => {
    const fc = await twoPhones();
    // Each of two goals by one player, seen from both phones, and one that only P02 caught.
    for (const clockSec of [60, 100])
      for (const court of [fc.a, fc.b]) court.goal(fc.p(3).id, clockSec);
    fc.b.goal(fc.p(4).id, 110);
    await fc.sync(order);
    expect(fc.score()).toEqual([2, 1]);
    expect(
      fc
        .twins()
        .map(({ first, second }) => [first.clockSec, second.clockSec])
        .sort(),
    ).toEqual([
      [100, 100],
      [60, 60],
    ]);
    expect(fc.told("goals_alike")).toEqual(["P01", "P02"]);
  });

  it("is found though the phones disagree on the scorer and on the time of day", async () => {
    const fc = await twoPhones();
    fc.phones[1].skew = 3 * HOUR;
    fc.a.goal(fc.p(2).id, 60);
    fc.b.goal(fc.p(3).id, 75);
    await fc.at("13/05 23:30");
    await fc.sync();
    expect(fc.twins()).toMatchObject([{ second: { person: { name: "P03" } } }]);
  });

  it.each([
    [true, 1],
    [false, 2],
  ])("keeps its assist when judged the same: %s", async (same, goals) => {
    const fc = await twoPhones();
    fc.a.goal(fc.p(3).id);
    const goalId = fc.b.goal(fc.p(3).id);
    fc.b.tap("recordAssist", {
      eventId: fc.backend.newId(),
      goalId,
      membershipId: fc.p(1).id,
      shirt: 0,
    });
    fc.a.end();
    await fc.sync();
    fc.a.tap("judgeTwinGoal", { eventId: goalId, same });
    fc.b.tap("judgeTwinGoal", { eventId: goalId, same: !same });
    await fc.sync();
    expect(fc.twins()).toEqual([]);
    expect(fc.summary()).toMatchObject({ scorers: { count: goals }, assisters: { count: 1 } });
  });

  it("still counts when the first phone undoes its own", async () => {
    const fc = await twoPhones();
    const eventId = fc.a.goal(fc.p(3).id);
    fc.b.goal(fc.p(3).id);
    await fc.sync();
    fc.a.tap("undoEvent", { eventId });
    await fc.sync();
    expect([fc.score(), fc.twins()]).toEqual([[1, 0], []]);
  });

  it("is not one that the phone had seen, or that came minutes later", async () => {
    const fc = await twoPhones();
    fc.a.goal(fc.p(3).id, 60);
    await fc.sync();
    fc.b.goal(fc.p(3).id, 70);
    await fc.at("13/05 20:05");
    fc.a.goal(fc.p(3).id, 300);
    await fc.sync();
    expect([fc.score(), fc.twins()]).toEqual([[3, 0], []]);
  });
});

it("puts someone on one side only, when two names at a kick-off were since linked", async () => {
  const fc = await quintaWithLists({ players: 3 });
  await fc.at("13/05 20:00");
  const [admin, id] = [fc.p(1), fc.backend.newId()];
  await admin.do("addNameOnlyMembers", { people: [{ id, name: "Zé", keeper: false }] });
  await admin.do("linkPerson", { membershipId: id, memberId: fc.p(3).id });
  const home = { shirt: 0, playerIds: [admin.id, id] };
  const away = { shirt: 1, playerIds: [fc.p(3).id, fc.p(2).id] };
  await admin.do("startMatch", { number: 1, home, away, regulationMin: 10 });
  expect(fc.db.where("matches", {})).toMatchObject([
    { homePlayerIds: [admin.id, fc.p(3).id], awayPlayerIds: [fc.p(2).id] },
  ]);
});
