import type { Topic } from "../engine/topic";
import { answer } from "./answer";
import { cancelAway, forgetPastAbsences, markAway } from "./away";
import { checkIn, checkInMany } from "./check-in";
import { goalFollowsPosition, playInGoal } from "./goal";
import { addGuest, setHost } from "./guests";
import { historyFollowsLink } from "./linking";
import { checkInsStayOnTheirDate } from "./presence";
import {
  leaversGiveUpPlaces,
  listsFollowGames,
  listsFollowRegulars,
  listsFollowWaking,
  postponingUndoesCheckIns,
} from "./reactions";
import { callTheRoll, nudgeSilent } from "./reminders";
import { moveUpWaitlist, swapPlaces } from "./reorder";
import { absences, attendances, logLines, rollCalls } from "./rows";
import { seeGame } from "./seen";

export const attendance = {
  tables: { attendances, logLines, absences, rollCalls },
  commands: {
    answer,
    playInGoal,
    checkIn,
    checkInMany,
    addGuest,
    setHost,
    moveUpWaitlist,
    swapPlaces,
    seeGame,
    markAway,
    cancelAway,
    nudgeSilent,
  },
  reactions: [
    listsFollowGames,
    postponingUndoesCheckIns,
    checkInsStayOnTheirDate,
    listsFollowRegulars,
    listsFollowWaking,
    goalFollowsPosition,
    leaversGiveUpPlaces,
    historyFollowsLink,
  ],
  timers: [callTheRoll, forgetPastAbsences],
} satisfies Topic;
