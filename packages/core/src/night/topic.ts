import type { Topic } from "../engine/topic";
import { judgeTwinGoal, recordAssist, recordGoal, undoEvent } from "./events";
import { endMatch, setAddedTime, setMatchClock, startMatch, takeOverScore } from "./matches";
import { endNight, finishedGameEndsMatches, gameFollowsMatches } from "./night";
import { playedNightsStand } from "./played";
import { matches, matchEvents, teams } from "./rows";
import { confirmDraw, teamsFollowCheckIns, teamsFollowKickOff, teamsFollowLinks } from "./teams";

export const night = {
  tables: { teams, matches, matchEvents },
  commands: {
    confirmDraw,
    startMatch,
    setMatchClock,
    setAddedTime,
    recordGoal,
    recordAssist,
    undoEvent,
    judgeTwinGoal,
    takeOverScore,
    endMatch,
    endNight,
  },
  reactions: [
    teamsFollowCheckIns,
    teamsFollowLinks,
    teamsFollowKickOff,
    gameFollowsMatches,
    finishedGameEndsMatches,
    playedNightsStand,
  ],
  timers: [],
} satisfies Topic;
