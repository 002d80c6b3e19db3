import type { Topic } from "../engine/topic";
import { recordAssist, recordGoal, undoEvent } from "./events";
import { endMatch, setAddedTime, setMatchClock, startMatch } from "./matches";
import { endNight, finishedGameEndsMatches, gameFollowsMatches } from "./night";
import { matches, matchEvents, teams } from "./rows";
import { confirmDraw, teamsFollowCheckIns, teamsFollowLinks } from "./teams";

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
    endMatch,
    endNight,
  },
  reactions: [teamsFollowCheckIns, teamsFollowLinks, gameFollowsMatches, finishedGameEndsMatches],
  timers: [],
} satisfies Topic;
