import type { Topic } from "../engine/topic";
import { correctGoal, strikeEvent } from "./corrections";
import { judgeTwinGoal, recordAssist, recordGoal, undoEvent } from "./events";
import { checkOutForgetsGoingHome, setWentHome } from "./going-home";
import { borrowPlayer } from "./line-ups";
import { callOffMatch, endMatch, setAddedTime, setMatchClock, takeOverScore } from "./matches";
import { endNight, finishedGameEndsMatches, gameFollowsMatches } from "./night";
import { playedNightsStand } from "./played";
import { judgeRivalMatch, rivalsStand } from "./rivals";
import { matches, matchEvents, teams } from "./rows";
import { startMatch } from "./start-match";
import { confirmDraw, teamsFollowCheckIns, teamsFollowKickOff, teamsFollowLinks } from "./teams";

export const night = {
  tables: { teams, matches, matchEvents },
  commands: {
    confirmDraw,
    setWentHome,
    startMatch,
    callOffMatch,
    borrowPlayer,
    setMatchClock,
    setAddedTime,
    recordGoal,
    recordAssist,
    undoEvent,
    strikeEvent,
    correctGoal,
    judgeTwinGoal,
    judgeRivalMatch,
    takeOverScore,
    endMatch,
    endNight,
  },
  reactions: [
    checkOutForgetsGoingHome,
    teamsFollowCheckIns,
    teamsFollowLinks,
    teamsFollowKickOff,
    gameFollowsMatches,
    finishedGameEndsMatches,
    playedNightsStand,
    rivalsStand,
  ],
  timers: [],
} satisfies Topic;
