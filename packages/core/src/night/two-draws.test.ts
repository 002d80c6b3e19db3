import { describe, expect, it } from "vitest";
import { MINUTE } from "../engine/time";
import { atTheCourt } from "../testing/court";
import { quintaWithLists } from "../testing/lists";
import { matchReportsView } from "./corrections";
import { liveMatchView, teamsView } from "./live";
import type { Lineup } from "./live";
import { rivalMatchesView } from "./rivals";
import { tallyNight } from "./stats";
import { nightSummaryView } from "./summary";

const names = ({ people }: Lineup) => people.map(({ name }) => name.at(-1)).join("");

/** Six are checked in. Then both admins lose their signal: A draws 123 × 456, and B 135 × 246. */
async function twoDraws(drawOfB = [1, 3, 5, 2, 4, 6]) {
  const fc = await quintaWithLists({ players: 6, group: { playersPerTeam: 3 } });
  await fc.at("13/05 20:00");
  for (const { id } of fc.people)
    await fc.p(1).do("checkIn", { membershipId: id, checkedIn: true });
  const phones = [await fc.p(1).phone(), await fc.p(2).phone()];
  const [a, b] = phones.map((phone) =>
    atTheCourt(fc.backend, phone, { groupId: fc.groupId, sessionId: fc.sessionId }),
  );
  a.draw(fc.people.map(({ id }) => id));
  b.draw(drawOfB.map((n) => fc.p(n).id));
  const sight = { db: fc.db, userId: fc.p(1).userId, now: 0 };
  const wait = (minutes: number) => fc.at(fc.backend.clock.now() + minutes * MINUTE);
  return {
    ...fc,
    a,
    b,
    wait,
    async play(court: typeof a, scorer: number) {
      court.kickOff();
      await wait(5);
      court.goal(fc.p(scorer).id);
      court.end();
      await wait(1);
    },
    async sync(order: number[]) {
      for (const index of [...order, ...order]) await phones[index].sync();
      expect(phones.flatMap((phone) => phone.outbox)).toEqual([]);
    },
    results: () =>
      matchReportsView(sight, fc.sessionId).map(
        ({ home, away }) => `${names(home)} ${home.score}-${away.score} ${names(away)}`,
      ),
    teams: () => teamsView(sight, fc.sessionId).map(names),
    rivals: () => rivalMatchesView(sight, fc.sessionId),
  };
}

describe.each([[[0, 1]], [[1, 0]]])("two phones with no signal, which sync as %j", (order) => {
  it("keep each one's matches, in the order of play, and go on with the later teams", async () => {
    const fc = await twoDraws();
    await fc.play(fc.a, 1);
    await fc.play(fc.a, 4);
    await fc.play(fc.b, 2);
    fc.b.kickOff();
    await fc.sync(order);
    fc.b.goal(fc.p(5).id);
    await fc.sync(order);
    expect(fc.results()).toEqual(["123 1-0 456", "123 0-1 456", "135 0-1 246", "135 1-0 246"]);
    expect(fc.b.live()).toMatchObject({ position: 4, keptBy: null });
    expect([fc.teams(), fc.rivals()]).toEqual([["135", "246"], []]);
  });

  it("do not add up two matches of the same teams, played at different times", async () => {
    const fc = await twoDraws([1, 2, 3, 4, 5, 6]);
    await fc.play(fc.a, 1);
    await fc.wait(5);
    await fc.play(fc.b, 4);
    await fc.sync(order);
    expect(fc.results()).toEqual(["123 1-0 456", "123 0-1 456"]);
  });

  it("forget a kick-off that was given up for the other draw", async () => {
    const fc = await twoDraws();
    fc.a.kickOff();
    await fc.wait(2);
    await fc.play(fc.b, 2);
    await fc.sync(order);
    expect([fc.results(), fc.teams()]).toEqual([["135 0-1 246"], ["135", "246"]]);
    expect(fc.told("matches_clash")).toEqual([]);
  });

  it("count only the later of two at one time, until an admin says that both were played", async () => {
    const fc = await twoDraws();
    fc.a.kickOff();
    await fc.wait(1);
    fc.b.kickOff();
    await fc.wait(5);
    for (const court of [fc.a, fc.b]) court.goal(fc.p(2).id);
    for (const court of [fc.a, fc.b]) court.end();
    await fc.sync(order);
    const counted = () => [
      tallyNight(fc.db, fc.sessionId).get(fc.db.get("memberships", fc.p(2).id))?.goals,
      nightSummaryView({ db: fc.db }, fc.sessionId).results.map(({ score }) => score.home),
    ];
    expect(counted()).toEqual([1, [0]]);
    await fc.p(1).do("judgeRivalMatch", { number: fc.rivals()[0].second.number, played: "both" });
    expect(counted()).toEqual([2, [1, 0]]);
  });

  it("count two short matches, and not the long one that clashes with both", async () => {
    const fc = await twoDraws();
    fc.a.kickOff();
    await fc.wait(1);
    fc.b.kickOff();
    for (const court of [fc.a, fc.b]) court.goal(fc.p(2).id);
    await fc.wait(1);
    fc.a.end();
    await fc.wait(1);
    await fc.play(fc.a, 2);
    fc.b.end();
    await fc.sync(order);
    const { results } = nightSummaryView({ db: fc.db }, fc.sessionId);
    expect([results.map(({ score }) => score.home), fc.rivals().length]).toEqual([[1, 1], 2]);
  });

  it.each([
    ["P01", "123 1-0 456", ["123", "456"]],
    ["P02", "135 0-1 246", ["135", "246"]],
  ])("ask which of two at one time was played, and keep %s's", async (name, result, teams) => {
    const fc = await twoDraws();
    fc.a.kickOff();
    await fc.wait(1);
    fc.b.kickOff();
    for (const court of [fc.a, fc.b]) court.goal(fc.p(2).id);
    await fc.sync(order);
    expect(fc.results()).toEqual(["123 1-0 456", "135 0-1 246"]);
    expect(fc.teams()).toEqual(["135", "246"]);
    expect(fc.told("matches_clash")).toEqual(["P01", "P02"]);

    const [{ first, second }] = fc.rivals();
    const played = first.scorer?.name === name ? "first" : "second";
    fc.a.tap("judgeRivalMatch", { number: second.number, played });
    fc.b.tap("judgeRivalMatch", { number: second.number, played: "both" });
    await fc.sync([0, 1]);
    expect([fc.results(), fc.teams(), fc.rivals()]).toEqual([[result], teams, []]);
  });
});

it("an admin's second phone only watches until it takes over", async () => {
  const fc = await twoDraws();
  const [phoneId, otherId] = [fc.backend.newId(), fc.backend.newId()];
  const sight = { db: fc.db, userId: fc.p(1).userId, now: 0 };
  const keptBy = (id: string | null) => liveMatchView(sight, fc.groupId, fc.sessionId, id)?.keptBy;
  fc.a.kickOff({ phoneId });
  await fc.sync([0, 1]);
  expect([keptBy(phoneId), keptBy(null)?.own]).toEqual([null, true]);
  await fc.p(1).do("takeOverScore", { number: 1, phoneId: otherId });
  expect([keptBy(phoneId)?.own, keptBy(otherId)]).toEqual([true, null]);
});
