import { playedMsAt } from "../../night/clock";
import { drawTeams, missingForDraw } from "../../night/draw";
import { entrantsView } from "../../night/form";
import { liveMatchView } from "../../night/live";
import type { Lineup } from "../../night/live";
import { arrivals, whoAre } from "../../night/people";
import { advanceQueue } from "../../night/queue";
import type { night } from "../../night/topic";
import { twinGoalsView } from "../../night/twin-goals";
import { must } from "../play";
import type { Play, Turn } from "../play";

const idsOf = ({ place }: Turn) =>
  place?.game && { groupId: place.group.id, sessionId: place.game.id };

function court(turn: Turn) {
  const ids = idsOf(turn);
  const live = ids && liveMatchView(turn, ids.groupId, ids.sessionId);
  return live ? { ...live, ids, aim: { ...ids, number: live.number } } : undefined;
}

function underWay(turn: Turn) {
  const live = court(turn);
  return live?.clock ? { ...live, playedMs: playedMsAt(live.clock, turn.now) } : undefined;
}

const sent = ({ shirt, people }: Lineup) => ({ shirt, playerIds: people.map(({ id }) => id) });

export const nightPlay: Play<typeof night> = {
  async setUp(fc) {
    await fc.at("13/05 19:45");
    for (const { id } of fc.range(1, 7)) {
      await fc.p(1).do("checkIn", { membershipId: id, checkedIn: true });
    }
    return [];
  },
  moves: {
    confirmDraw(turn) {
      const ids = idsOf(turn);
      if (!ids || !turn.place || (turn.place.game?.drawn && turn.dice.chance(80))) return null;
      const { playersPerTeam } = turn.place.group;
      const entrants = entrantsView(turn, ids.sessionId);
      if (missingForDraw(entrants.length, playersPerTeam) > 0) return null;
      const random = () => turn.dice.between(0, 999) / 1000;
      return { ...ids, teams: drawTeams({ entrants, playersPerTeam }, random) };
    },
    startMatch(turn) {
      const live = court(turn);
      if (!live || live.clock) return null;
      const home = sent(live.home);
      const away = sent(live.away);
      return { ...live.aim, home, away, regulationMin: turn.dice.between(3, 45) };
    },
    setMatchClock(turn) {
      const live = underWay(turn);
      return live && { ...live.aim, running: turn.dice.chance(50), playedMs: live.playedMs };
    },
    setAddedTime(turn) {
      const live = underWay(turn);
      return live && { ...live.aim, addedMin: turn.dice.between(1, 3) };
    },
    recordGoal(turn) {
      const live = underWay(turn);
      if (!live) return null;
      const { shirt, people } = turn.dice.pick([live.home, live.away]);
      const membershipId = turn.dice.pick(people)?.id;
      if (!membershipId) return null;
      const clockSec = Math.floor(live.playedMs / 1000);
      const own = turn.dice.chance(15);
      return { ...live.aim, eventId: turn.newId(), membershipId, shirt, own, clockSec };
    },
    recordAssist(turn) {
      const live = underWay(turn);
      const goal = live?.goals.at(-1);
      if (!live || !goal) return null;
      const { shirt, people } = goal.shirt === live.home.shirt ? live.home : live.away;
      const membershipId = turn.dice.pick(people)?.id;
      if (!membershipId) return null;
      return { ...live.ids, eventId: turn.newId(), goalId: goal.id, membershipId, shirt };
    },
    undoEvent(turn) {
      const live = underWay(turn);
      return live?.lastEvent && { ...live.ids, eventId: live.lastEvent.id };
    },
    judgeTwinGoal(turn) {
      const ids = idsOf(turn);
      const twins = ids && turn.dice.pick(twinGoalsView(turn, ids.sessionId));
      return twins && { ...ids, eventId: twins.second.id, same: turn.dice.chance(60) };
    },
    takeOverScore(turn) {
      const live = court(turn);
      return live?.keptBy && { ...live.ids, number: live.keptBy.number };
    },
    endMatch(turn) {
      const live = underWay(turn);
      if (!live || turn.dice.chance(40)) return null;
      const pairing = { homeShirt: live.home.shirt, awayShirt: live.away.shirt };
      const waiting = live.waiting.map(({ shirt }) => shirt);
      return {
        ...live.aim,
        queue: advanceQueue(waiting, pairing, live.leaving ?? live.home.shirt),
      };
    },
    endNight: (turn) => (turn.place?.game?.hasResult && turn.dice.chance(20) ? idsOf(turn) : null),
  },
  check(db) {
    for (const game of db.where("sessions", {})) {
      const teams = db.where("teams", { sessionId: game.id });
      const states = db.where("matches", { sessionId: game.id }).map(({ state }) => state);
      must(game.drawn === teams.length >= 2, "a drawn game has teams");
      must(game.hasResult === states.includes("ended"), "hasResult follows the matches");
      must(game.matchRunning === states.some((each) => each !== "ended"), "so does matchRunning");
      must(game.finishedAt === null || !game.matchRunning, "no match outlasts its night");
      must(new Set(teams.map((team) => team.queuePos)).size === teams.length, "one team a turn");
      if (!game.drawn || game.cancelledAt !== null) continue;
      const seated = whoAre(
        db,
        teams.flatMap((team) => team.playerIds),
      ).map(({ id }) => id);
      must(
        seated.sort().join() === arrivals(db, game.id).sort().join(),
        "the teams hold exactly those who are checked in",
      );
    }
    const assisted = db
      .where("matchEvents", { type: "assist", deleted: false })
      .map(({ linkedGoalId }) => db.get("matchEvents", linkedGoalId ?? ""));
    must(new Set(assisted).size === assisted.length, "one assist a goal");
    must(
      assisted.every((goal) => goal?.type === "goal" && !goal.deleted),
      "an assist has a goal",
    );
  },
};
