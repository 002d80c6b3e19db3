import fastCheck from "fast-check";
import { describe, expect, it } from "vitest";
import { MINUTE } from "../engine/time";
import { nextGame } from "../schedule/game";
import { quinta } from "../testing";
import { when } from "../testing/quinta";
import { archiveView } from "./archive";
import { msLeftAt } from "./clock";
import { entrantsView } from "./form";
import { liveMatchView } from "./live";
import { advanceQueue, queueOf } from "./queue";
import { playerHistoryView, rankingView } from "./stats";
import { nightSummaryView, nightView } from "./summary";

/** Three a side, drawn in order: P01–P03 wear shirt 0, P04–P06 shirt 1, and so on. */
async function drawnNight({ present = 9, group = {} } = {}) {
  const fc = await quinta({ players: 13, group: { playersPerTeam: 3, ...group } });
  const admin = fc.p(1);
  const sight = () => ({ db: fc.db, userId: admin.userId, now: fc.backend.clock.now() });
  const live = () => liveMatchView(sight(), fc.groupId, admin.defaults.sessionId);
  const checkIn = (membershipId, checkedIn = true) =>
    admin.do("checkIn", { membershipId, checkedIn });
  const lineUp = ({ shirt, people }) => ({ shirt, playerIds: people.map(({ id }) => id) });
  const shirtOf = (id) =>
    [live().home, live().away].find(({ people }) => people.some((each) => each.id === id)).shirt;
  const night = {
    ...fc,
    sight,
    live,
    checkIn,
    game: () => fc.db.get("sessions", fc.sessionId),
    teams: () =>
      queueOf(fc.db, fc.sessionId).map(({ playerIds }) =>
        playerIds.map((id) => fc.db.get("memberships", id).name),
      ),
    ranking: (category = "goals", sessionId = null) =>
      rankingView(sight(), fc.groupId, { season: 2027, sessionId, category }),
    async draw() {
      const ids = fc.range(1, present).map(({ id }) => id);
      for (const id of ids) await checkIn(id);
      const teams = [0, 3, 6, 9].map((from) => ids.slice(from, from + 3));
      await admin.do("confirmDraw", { teams: teams.filter((team) => team.length > 0) });
    },
    fixture: () => ({
      number: live().number,
      home: lineUp(live().home),
      away: lineUp(live().away),
      regulationMin: 10,
    }),
    start: () => admin.do("startMatch", night.fixture()),
    goalBy: (membershipId, own = false) => ({
      number: live().number,
      eventId: fc.backend.newId(),
      membershipId,
      shirt: shirtOf(membershipId),
      own,
      clockSec: 60,
    }),
    async goal(membershipId, own = false) {
      const goal = night.goalBy(membershipId, own);
      await admin.do("recordGoal", goal);
      return goal;
    },
    assistBy: (membershipId, goal) => ({
      eventId: fc.backend.newId(),
      goalId: goal.eventId,
      membershipId,
      shirt: shirtOf(membershipId),
    }),
    end() {
      const { number, home, away, waiting, leaving } = live();
      const pairing = { homeShirt: home.shirt, awayShirt: away.shirt };
      const queue = advanceQueue(
        waiting.map(({ shirt }) => shirt),
        pairing,
        leaving ?? home.shirt,
      );
      return admin.do("endMatch", { number, queue });
    },
    order: () => queueOf(fc.db, fc.sessionId).map(({ shirt }) => shirt),
  };
  await fc.at("13/05 20:00");
  await night.draw();
  return night;
}

describe("the teams", () => {
  it("need two full sides and an admin", async () => {
    const fc = await drawnNight();
    const ids = fc.people.map(({ id }) => id);
    const phone = await fc.p(2).phone();
    const draw = (teams) => phone.tap("confirmDraw", { teams })?.code;
    expect(draw([ids.slice(0, 3), ids.slice(3, 5)])).toBe("too_few_to_draw");
    expect(draw([ids.slice(0, 3), ids.slice(2, 5)])).toBe("invalid");
    expect(await fc.p(3).try("startMatch", fc.fixture())).toBe("not_allowed");
  });

  it("take a latecomer into the short team, or start one that a wrong check-in leaves no trace of", async () => {
    const fc = await drawnNight({ present: 8 });
    await fc.checkIn(fc.p(9).id);
    await fc.checkIn(fc.p(10).id);
    expect(fc.teams().slice(2)).toEqual([["P07", "P08", "P09"], ["P10"]]);
    await fc.checkIn(fc.p(10).id, false);
    expect(fc.order()).toEqual([0, 1, 2]);
  });

  it.each(["before", "after"])(
    "are drawn afresh for a postponed game, whose draw arrived %s the postponement",
    async (order) => {
      const fc = await drawnNight();
      const offline = await fc.p(2).phone();
      const teams = queueOf(fc.db, fc.sessionId).map(({ playerIds }) => playerIds);
      offline.tap("confirmDraw", { teams });
      await fc.p(1).do("changeGame", { changes: { date: "2027-05-15" } });
      if (order === "after") await offline.sync();
      await fc.at("15/05 19:50");
      await fc.checkIn(fc.p(1).id);
      expect(fc.teams()).toEqual([]);
      expect(nightView(fc.sight(), fc.groupId, fc.sessionId).stage).toBe("gathering");
    },
  );

  it("can still be drawn when a match of the old date arrives after the postponement", async () => {
    const fc = await drawnNight();
    const offline = await fc.p(2).phone();
    offline.tap("startMatch", fc.fixture());
    offline.tap("endMatch", { number: 1, queue: [0, 2, 1] });
    await fc.p(1).do("changeGame", { changes: { date: "2027-05-15" } });
    await offline.sync();
    await fc.at("15/05 19:50");
    expect(nightView(fc.sight(), fc.groupId, fc.sessionId).stage).toBe("gathering");
    await fc.draw();
    expect(fc.live()).toMatchObject({ number: 1, home: { people: { length: 3 } } });
  });

  it("stand when another admin's draw arrives after kick-off", async () => {
    const fc = await drawnNight({ present: 6 });
    const other = await fc.p(2).phone();
    other.tap("confirmDraw", {
      teams: [
        [1, 3, 5],
        [2, 4, 6],
      ].map((team) => team.map((n) => fc.p(n).id)),
    });
    await fc.start();
    expect((await other.sync()).failed).toEqual([]);
    expect(fc.teams()[0]).toEqual(["P01", "P02", "P03"]);
  });
});

describe("the queue", () => {
  it("asks who leaves a tie between teams that came on together, else sends off the longer stayer", async () => {
    const fc = await drawnNight();
    await fc.start();
    expect(fc.live().leaving).toBeNull();
    await fc.goal(fc.p(4).id);
    await fc.end();
    expect(fc.order()).toEqual([1, 2, 0]);
    expect(fc.live().waiting[0].people.map(({ name }) => name)).toEqual(["P01", "P02", "P03"]);
    await fc.start();
    await fc.end();
    expect(fc.order()).toEqual([2, 0, 1]);
  });

  it.each([
    [0, 1],
    [1, 0],
  ])("follows the latest end, whichever phone syncs first (%i, %i)", async (...order) => {
    const fc = await drawnNight();
    const phones = [await fc.p(1).phone(), await fc.p(2).phone()];
    for (const phone of phones) phone.tap("startMatch", fc.fixture());
    await fc.at("13/05 20:10");
    phones[0].tap("endMatch", { number: 1, queue: [0, 2, 1] });
    await fc.at("13/05 20:11");
    phones[1].tap("endMatch", { number: 1, queue: [1, 2, 0] });
    for (const index of order) await phones[index].sync();
    expect(fc.db.where("matches", {})).toMatchObject([{ endedAt: when("13/05 20:11") }]);
    expect(fc.order()).toEqual([1, 2, 0]);
  });
});

describe("a match", () => {
  it("keeps its time by timestamps, through a pause and the same added minute from two admins", async () => {
    const fc = await drawnNight();
    await fc.start();
    await fc.at("13/05 20:04");
    await fc.p(1).do("setMatchClock", { number: 1, running: false, playedMs: 4 * MINUTE });
    await fc.at("13/05 20:30");
    await fc.p(1).do("setMatchClock", { number: 1, running: true, playedMs: 4 * MINUTE });
    for (const n of [1, 2]) await fc.p(n).do("setAddedTime", { number: 1, addedMin: 1 });
    expect(msLeftAt(fc.live().clock, when("13/05 20:32"))).toBe(5 * MINUTE);
  });

  it("takes an assist only for a teammate's goal, and undoes it with the goal for good", async () => {
    const fc = await drawnNight();
    await fc.start();
    const [goal, own] = [await fc.goal(fc.p(1).id), await fc.goal(fc.p(2).id, true)];
    const phone = await fc.p(1).phone();
    for (const [n, what] of [
      [1, goal],
      [4, goal],
      [3, own],
    ]) {
      expect(phone.tap("recordAssist", fc.assistBy(fc.p(n).id, what))?.code).toBe(
        "assist_needs_goal",
      );
    }
    await fc.p(1).do("recordAssist", fc.assistBy(fc.p(2).id, goal));
    await fc.p(1).do("undoEvent", { eventId: goal.eventId });
    await fc.p(1).do("recordGoal", goal);
    await fc.p(2).do("recordAssist", fc.assistBy(fc.p(3).id, goal));
    expect(fc.db.where("matchEvents", { deleted: false })).toMatchObject([{ type: "own_goal" }]);
    expect(fc.live()).toMatchObject({ home: { score: 0 }, away: { score: 1 } });
  });

  it.each([true, false])(
    "is decided at two goals only if the group plays so (%s)",
    async (firstToTwo) => {
      const fc = await drawnNight({ group: { firstToTwo } });
      await fc.start();
      await fc.goal(fc.p(1).id);
      expect(fc.live().decided).toBe(false);
      await fc.goal(fc.p(2).id);
      expect(fc.live().decided).toBe(firstToTwo);
    },
  );

  it("is taken days late, with its own times", async () => {
    const fc = await drawnNight();
    const phone = await fc.p(2).phone();
    phone.tap("startMatch", fc.fixture());
    phone.tap("recordGoal", fc.goalBy(fc.p(1).id));
    await fc.at("13/05 20:10");
    phone.tap("endMatch", { number: 1, queue: [0, 2, 1] });
    await fc.at("18/05 09:00");
    expect((await phone.sync()).failed).toEqual([]);
    expect(fc.db.where("matches", {})).toMatchObject([{ endedAt: when("13/05 20:10") }]);
    expect(fc.ranking()[0]).toMatchObject({ person: { name: "P01" }, goals: 1, wins: 1 });
  });
});

describe("the schedule", () => {
  it("keeps the game as the next one while a match runs, until the night is ended", async () => {
    const fc = await drawnNight();
    const next = () => nextGame(fc.db, fc.groupId, fc.backend.clock.now()).id;
    await fc.start();
    await fc.at("13/05 21:45");
    expect(next()).toBe(fc.sessionId);
    await fc.p(2).do("endNight");
    expect(next()).toBe(fc.weekly(2));
    expect(fc.game()).toMatchObject({ finishedAt: when("13/05 21:45"), hasResult: true });
  });

  it("ends a forgotten match when the game finishes by itself", async () => {
    const fc = await drawnNight();
    await fc.start();
    await fc.at("14/05 09:30");
    expect(fc.game()).toMatchObject({ matchRunning: false, hasResult: true });
  });

  it("cannot cancel a game with a finished match", async () => {
    const fc = await drawnNight();
    await fc.start();
    await fc.end();
    expect(await fc.p(1).try("cancelGame")).toBe("game_has_result");
  });

  it("keeps the unfinished match of a cancelled game, for when it is restored", async () => {
    const fc = await drawnNight();
    const phone = await fc.p(2).phone();
    phone.tap("startMatch", fc.fixture());
    phone.tap("recordGoal", fc.goalBy(fc.p(1).id));
    await fc.p(1).do("cancelGame");
    expect((await phone.sync()).failed).toEqual([]);
    expect(fc.game().cancelledAt).not.toBeNull();
    await fc.p(1).do("restoreGame");
    expect(fc.live().home.score).toBe(1);
  });
});

describe("history", () => {
  it("follows a guest who is later linked to a member", async () => {
    const fc = await drawnNight({ present: 6 });
    const guestId = fc.backend.newId();
    await fc.p(1).do("addGuest", { guestId, name: "Zé", hostId: null });
    await fc.checkIn(fc.p(3).id, false);
    await fc.checkIn(guestId);
    await fc.start();
    await fc.goal(guestId);
    await fc.end();
    await fc.p(1).do("linkPerson", { membershipId: guestId, memberId: fc.p(13).id });
    expect(fc.teams()[0]).toEqual(["P01", "P02", "P13"]);
    expect(playerHistoryView(fc.sight(), fc.groupId, fc.p(13).id, "all").totals).toMatchObject({
      goals: 1,
      wins: 1,
    });
    expect(nightSummaryView(fc.sight(), fc.sessionId).scorers).toMatchObject({
      people: [{ name: "P13" }],
      count: 1,
    });
  });

  it("scores a player by rating and by the form of their last eight nights", async () => {
    const fc = await drawnNight({ present: 6 });
    const score = (n) =>
      entrantsView(fc.sight(), fc.p(1).defaults.sessionId).find(({ id }) => id === fc.p(n).id)
        .score;
    async function nextWeek(ordinal) {
      fc.p(1).defaults.sessionId = fc.weekly(ordinal);
      await fc.p(1).do("openGroup");
      await fc.at(fc.db.get("sessions", fc.weekly(ordinal)).startsAt);
      await fc.draw();
    }
    await fc.p(1).do("setRating", { membershipId: fc.p(2).id, rating: 4 });
    expect(score(2)).toBe(4);
    await fc.start();
    for (let goals = 0; goals < 8; goals++) await fc.goal(fc.p(2).id);
    await fc.end();
    await nextWeek(2);
    expect([score(2), score(3)]).toEqual([4.4, 2.2]);
    for (let ordinal = 3; ordinal <= 9; ordinal++) await nextWeek(ordinal);
    expect(score(2)).toBe(3.2);
    await nextWeek(10);
    expect(score(2)).toBe(2.8);
  });

  it("enters the archive when the year ends in the group's zone", async () => {
    const fc = await drawnNight();
    await fc.start();
    await fc.end();
    const archive = (time) => archiveView({ ...fc.sight(), now: when(time) }, fc.groupId);
    expect(archive("31/12 23:59")).toEqual({ open: false, seasons: [] });
    expect(archive("01/01/2028 00:00").seasons).toEqual([2027]);
  });
});

it("never loses a team from the queue, and counts what a plain recount of any night does", async () => {
  const { array, boolean, nat, record } = fastCheck;
  const goals = record({ scorer: nat(5), own: boolean(), assisted: boolean(), undone: boolean() });
  const nights = array(array(goals, { maxLength: 5 }), { minLength: 1, maxLength: 6 });
  const property = fastCheck.asyncProperty(
    fastCheck.constantFrom(6, 9, 12),
    nights,
    async (present, matches) => {
      const fc = await drawnNight({ present });
      const shirts = fc.order();
      const recount = { goals: {}, assists: {}, wins: {}, matches: {} };
      const add = (what, { name }) => (recount[what][name] = (recount[what][name] ?? 0) + 1);
      for (const events of matches) {
        await fc.start();
        const sides = [fc.live().home.people, fc.live().away.people];
        const score = [0, 0];
        for (const { scorer, own, assisted, undone } of events) {
          const side = scorer % 2;
          const [player, mate] = [sides[side][scorer % 3], sides[side][(scorer + 1) % 3]];
          const goal = await fc.goal(player.id, own);
          if (assisted && !own) await fc.p(2).do("recordAssist", fc.assistBy(mate.id, goal));
          if (undone) {
            await fc.p(1).do("undoEvent", { eventId: goal.eventId });
            continue;
          }
          score[own ? 1 - side : side]++;
          if (!own) add("goals", player);
          if (assisted && !own) add("assists", mate);
        }
        await fc.end();
        for (const person of sides.flat()) add("matches", person);
        if (score[0] !== score[1])
          for (const person of sides[Number(score[1] > score[0])]) add("wins", person);
        expect(fc.order().sort()).toEqual(shirts);
      }
      for (const [what, counts] of Object.entries(recount)) {
        const lines = fc.ranking().filter((line) => line[what] > 0);
        expect(Object.fromEntries(lines.map((line) => [line.person.name, line[what]]))).toEqual(
          counts,
        );
      }
      const wins = fc.ranking("wins").map((line) => line.wins);
      expect(wins).toEqual(wins.toSorted((a, b) => b - a));
      expect(fc.ranking("goals", fc.weekly(0))).toEqual([]);
    },
  );
  await fastCheck.assert(property, { seed: 1, numRuns: 25 });
}, 30_000);
