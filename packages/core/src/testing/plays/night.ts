import { playedMsAt } from "../../night/clock";
import { matchReportsView } from "../../night/corrections";
import { drawTeams, missingForDraw } from "../../night/draw";
import { entrantsView } from "../../night/form";
import { wentHomeView } from "../../night/going-home";
import { liveMatchView } from "../../night/live";
import type { Lineup } from "../../night/live";
import { arrivals, whoAre } from "../../night/people";
import { advanceQueue, matchesOf } from "../../night/queue";
import { rivalMatchesView } from "../../night/rivals";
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

/** A goal of any of the night's matches. */
function anyGoal(turn: Turn) {
  const ids = idsOf(turn);
  const match = ids && turn.dice.pick(matchReportsView(turn, ids.sessionId));
  const goal = match && turn.dice.pick(match.goals);
  return goal ? { ids, match, goal } : undefined;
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
    setWentHome(turn) {
      const live = court(turn);
      if (!live) return null;
      const { shirt, people } = turn.dice.pick([live.home, live.away, ...live.waiting]);
      const back = turn.dice.pick(wentHomeView(turn, live.ids.sessionId));
      const membershipId = (back ?? turn.dice.pick(people))?.id;
      return membershipId ? { ...live.ids, membershipId, wentHome: !back, shirt } : null;
    },
    callOffMatch(turn) {
      const ids = idsOf(turn);
      const match = ids && turn.dice.pick(matchReportsView(turn, ids.sessionId));
      if (!match || match.goals.length > 0 || turn.dice.chance(60)) return null;
      return { ...ids, number: match.number };
    },
    borrowPlayer(turn) {
      const live = underWay(turn);
      const membershipId = turn.dice.pick(live?.waiting.at(-1)?.people ?? [])?.id;
      if (!live || !membershipId) return null;
      const { shirt } = turn.dice.pick([live.home, live.away]);
      return { ...live.aim, shirt, membershipId, borrowed: turn.dice.chance(70) };
    },
    setMatchClock(turn) {
      const live = underWay(turn);
      return live && { ...live.aim, running: turn.dice.chance(50), playedMs: live.playedMs };
    },
    setAddedTime(turn) {
      const live = underWay(turn);
      return live && { ...live.aim, addedMin: turn.dice.between(0, 3) };
    },
    recordGoal(turn) {
      const live = underWay(turn);
      if (!live) return null;
      const { shirt, people } = turn.dice.pick([live.home, live.away]);
      const membershipId = turn.dice.pick(people)?.id;
      if (!membershipId) return null;
      const clockSec = Math.floor(live.playedMs / 1000);
      const own = turn.dice.chance(15);
      // As from a second phone, which has not heard of the other goals.
      const unaware = turn.dice.chance(50) && { knownGoalIds: [] };
      return { ...live.aim, eventId: turn.newId(), membershipId, shirt, own, clockSec, ...unaware };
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
    strikeEvent(turn) {
      const found = turn.dice.chance(50) ? anyGoal(turn) : undefined;
      return found && { ...found.ids, eventId: found.goal.assistId ?? found.goal.id };
    },
    correctGoal(turn) {
      const found = anyGoal(turn);
      if (!found) return null;
      const { shirt, people } = turn.dice.pick([found.match.home, found.match.away]);
      const membershipId = turn.dice.pick(people)?.id;
      if (!membershipId) return null;
      const own = turn.dice.chance(20);
      return { ...found.ids, eventId: found.goal.id, membershipId, shirt, own };
    },
    judgeTwinGoal(turn) {
      const ids = idsOf(turn);
      const twins = ids && turn.dice.pick(twinGoalsView(turn, ids.sessionId));
      return twins && { ...ids, eventId: twins.second.id, same: turn.dice.chance(60) };
    },
    judgeRivalMatch(turn) {
      const live = court(turn);
      if (!live) return null;
      // Rivals are rare, and a word on a match that has none must change nothing.
      const rivals = turn.dice.pick(rivalMatchesView(turn, live.ids.sessionId));
      const number = rivals?.second.number ?? (live.clock && live.number);
      const played = turn.dice.pick(["first", "second", "both"] as const);
      return number ? { ...live.ids, number, played } : null;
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
      const states = matchesOf(db, game.id).map(({ state }) => state);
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
        "the teams hold exactly those who are there",
      );
    }
    for (const { id, calledOffAt, homePlayerIds, awayPlayerIds } of db.where("matches", {})) {
      const goals = db.where("matchEvents", { matchId: id, deleted: false });
      must(calledOffAt === null || goals.length === 0, "a match with a goal counts");
      must(!homePlayerIds.some((each) => awayPlayerIds.includes(each)), "one side a player");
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
