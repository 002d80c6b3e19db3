import { describe, expect, it } from "vitest";
import { atTheCourt } from "../testing/court";
import { quintaWithLists } from "../testing/lists";
import { matchReportsView } from "./corrections";
import { teamsView } from "./live";
import { nightSummaryView, nightView } from "./summary";
import { rankingView } from "./stats";

const EITHER_ORDER = [[[0, 1]], [[1, 0]]];

/** Three a side: P01–P03, P04–P06 and, waiting, P07–P09. Both admins' phones have the draw. */
async function drawn() {
  const fc = await quintaWithLists({ players: 13, group: { playersPerTeam: 3 } });
  await fc.at("13/05 20:00");
  const ids = { groupId: fc.groupId, sessionId: fc.sessionId };
  const phones = [await fc.p(1).phone(), await fc.p(2).phone()];
  const [a, b] = phones.map((phone) => atTheCourt(fc.backend, phone, ids));
  const id = (n) => fc.p(n).id;
  a.checkIn(fc.range(1, 9).map((each) => each.id));
  a.tap("confirmDraw", { teams: [1, 4, 7].map((n) => [n, n + 1, n + 2].map(id)) });
  const sync = async (order = [0, 1]) => {
    for (const index of [...order, ...order]) await phones[index].sync();
    expect(phones.flatMap((phone) => phone.outbox)).toEqual([]);
  };
  await sync();
  const sight = () => ({ db: fc.db, userId: fc.p(1).userId, now: fc.backend.clock.now() });
  const names = ({ people }) => people.map(({ name }) => name).join(" ");
  const ranking = () =>
    rankingView(sight(), fc.groupId, { season: 2027, sessionId: null, category: "goals" });
  return {
    ...{ ...fc, a, b, id, sync, names, ranking },
    teams: () => teamsView(sight(), fc.sessionId).map(names),
    stage: () => nightView(sight(), fc.groupId, fc.sessionId).stage,
    reports: () => matchReportsView(sight(), fc.sessionId),
    scores: () =>
      nightSummaryView(sight(), fc.sessionId).results.map(
        ({ score }) => `${score.home}-${score.away}`,
      ),
    tally: (n) => ranking().find(({ person }) => person.id === id(n)),
    assist(court, goalId, n) {
      const eventId = fc.backend.newId();
      court.tap("recordAssist", { eventId, goalId, membershipId: id(n), shirt: 0 });
    },
  };
}

describe("a false start", () => {
  it("leaves no result, and the teams can be drawn again", async () => {
    const { a, id, sync, stage, scores, reports, names, ranking } = await drawn();
    a.kickOff();
    a.tap("setAddedTime", { number: 1, addedMin: 2 });
    a.tap("callOffMatch", { number: 1 });
    await sync();
    expect([stage(), reports(), ranking()]).toEqual(["drawn", [], []]);
    a.tap("confirmDraw", { teams: [1, 2, 3].map((n) => [n, n + 3, n + 6].map(id)) });
    a.kickOff();
    expect(a.live().clock.addedSec).toBe(0);
    a.goal(id(7));
    a.end();
    await sync();
    expect([scores(), names(reports()[0].home)]).toEqual([["1-0"], "P01 P04 P07"]);
  });

  it("is called off even after the night has finished by itself, or the match was ended", async () => {
    const { a, at, sync, scores, db, sessionId } = await drawn();
    a.kickOff();
    a.end();
    a.kickOff();
    await sync();
    for (const number of [2, 1]) a.tap("callOffMatch", { number });
    await at("15/05 09:00");
    expect(scores()).toEqual(["0-0", "0-0"]);
    await sync();
    expect([scores(), db.get("sessions", sessionId).hasResult]).toEqual([[], false]);
  });

  it.each(EITHER_ORDER)("stands if another phone holds a goal of it (%j)", async (order) => {
    const { a, b, id, sync } = await drawn();
    a.kickOff();
    await sync();
    b.goal(id(3));
    expect(() => b.tap("callOffMatch", { number: 1 })).toThrow("match_has_goals");
    a.tap("callOffMatch", { number: 1 });
    await sync(order);
    expect(a.live()).toMatchObject({ clock: { state: "running" }, home: { score: 1 } });
  });

  it.each(EITHER_ORDER)("does not take another phone's later 0 × 0 (%j)", async (order) => {
    const { a, b, at, sync, scores } = await drawn();
    for (const court of [a, b]) court.kickOff();
    await at("13/05 20:01");
    a.tap("callOffMatch", { number: 1 });
    await at("13/05 20:10");
    b.end();
    await sync(order);
    expect(scores()).toEqual(["0-0"]);
  });
});

it.each(EITHER_ORDER)("takes added time back, by the later act (%j)", async (order) => {
  const { a, b, at, sync } = await drawn();
  a.kickOff();
  await sync();
  b.tap("setAddedTime", { number: 1, addedMin: 2 });
  await at("13/05 20:05");
  a.tap("setAddedTime", { number: 1, addedMin: 0 });
  await sync(order);
  expect(b.live().clock.addedSec).toBe(0);
});

it("undoes only its author's own goal", async () => {
  const { a, b, id, at, sync, p } = await drawn();
  a.kickOff();
  const own = a.goal(id(3));
  await sync();
  expect(b.live().lastEvent).toBeNull();
  await at("13/05 20:05");
  const eventId = b.goal(id(4), 300);
  await sync();
  expect(a.live().lastEvent.id).toBe(own);
  expect(() => a.tap("undoEvent", { eventId })).toThrow("not_your_event");
  await p(1).do("undoEvent", { eventId });
  await sync();
  expect(a.live().away.score).toBe(1);
});

describe("a correction", () => {
  it("moves, adds and strikes a finished match's goals, and the statistics follow", async () => {
    const { a, b, id, at, sync, scores, tally, assist, backend } = await drawn();
    a.kickOff();
    const [first, second] = [a.goal(id(3)), a.goal(id(3), 200)];
    for (const goalId of [first, second]) assist(a, goalId, 2);
    a.end();
    a.tap("endNight");
    await at("20/05 09:00");
    await sync();
    const byRed = { membershipId: id(4), shirt: 1, own: false };
    b.tap("correctGoal", { eventId: first, membershipId: id(1), shirt: 0, own: false });
    b.tap("correctGoal", { eventId: second, ...byRed });
    b.tap("recordGoal", { number: 1, eventId: backend.newId(), clockSec: 0, ...byRed });
    await sync();
    expect(scores()).toEqual(["1-2"]);
    expect([1, 2, 3, 4].map(tally)).toMatchObject([
      { goals: 1, wins: 0 },
      { assists: 1 },
      { goals: 0 },
      { goals: 2, wins: 1 },
    ]);
    b.tap("strikeEvent", { eventId: first });
    await sync();
    expect([scores(), tally(2).assists]).toEqual([["0-2"], 0]);
  });

  it.each(EITHER_ORDER)("by two admins keeps the later word, and one goal (%j)", async (order) => {
    const { a, b, id, at, sync, reports } = await drawn();
    a.kickOff();
    const goal = { eventId: a.goal(id(3)), shirt: 0, own: false };
    a.end();
    await sync();
    a.tap("correctGoal", { ...goal, membershipId: id(1) });
    await at("13/05 20:30");
    b.tap("correctGoal", { ...goal, membershipId: id(2) });
    await sync(order);
    expect(reports()[0].goals).toMatchObject([{ scorer: { name: "P02" } }]);
  });
});

describe("someone who goes home", () => {
  it("leaves the team and the court, and keeps their goal, fee and attendance", async () => {
    const { a, id, sync, teams, names, tally, owed, present } = await drawn();
    a.kickOff();
    a.goal(id(3));
    a.checkIn([id(13)]);
    for (const n of [3, 13]) a.tap("setWentHome", { membershipId: id(n), wentHome: true });
    expect(names(a.live().home)).toBe("P01 P02");
    a.end();
    await sync();
    expect(teams()).toEqual(["P01 P02", "P04 P05 P06", "P07 P08 P09"]);
    expect(tally(3)).toMatchObject({ goals: 1, wins: 1 });
    expect([present().length, owed()]).toEqual([10, ["P13 1250"]]);
  });

  it("is put back on their own team by an undo, and by a new check-in on the short one", async () => {
    const { a, id, sync, teams, names } = await drawn();
    a.kickOff();
    for (const n of [3, 6]) a.tap("setWentHome", { membershipId: id(n), wentHome: true });
    a.tap("setWentHome", { membershipId: id(6), wentHome: false, shirt: 1 });
    expect([a.live().home, a.live().away].map(names)).toEqual(["P01 P02", "P04 P05 P06"]);
    for (const checkedIn of [false, true]) a.tap("checkIn", { membershipId: id(3), checkedIn });
    await sync();
    expect([teams()[0], names(a.live().home)]).toEqual(["P01 P02 P03", "P01 P02 P03"]);
  });

  it("is covered by a borrowed player, whom a latecomer then replaces", async () => {
    const { a, id, sync, teams, names, tally } = await drawn();
    const borrow = (n, borrowed) =>
      a.tap("borrowPlayer", { number: 1, shirt: 0, membershipId: id(n), borrowed });
    a.kickOff();
    a.tap("setWentHome", { membershipId: id(3), wentHome: true });
    borrow(8, true);
    borrow(8, false);
    borrow(7, true);
    a.goal(id(7));
    expect(names(a.live().home)).toBe("P01 P02 P07");
    a.checkIn([id(10)]);
    await sync();
    expect(names(a.live().home)).toBe("P01 P02 P10");
    a.end();
    await sync();
    expect(teams()).toEqual(["P01 P02 P10", "P04 P05 P06", "P07 P08 P09"]);
    expect([7, 8, 10].map((n) => tally(n)?.wins)).toEqual([1, undefined, 1]);
  });
});

it("marks as keeper whoever is in goal tonight, and puts them first", async () => {
  const { a, p, id, sync, names } = await drawn();
  await p(1).do("answer", { membershipId: id(3), going: true });
  await p(1).do("playInGoal", { membershipId: id(3), inGoal: true });
  await sync();
  expect([a.live().keeperIds, names(a.live().home)]).toEqual([[id(3)], "P03 P01 P02"]);
});
