import type { Topic } from "../engine/topic";
import { endBreak, takeBreak } from "./breaks";
import { cancelGame, restoreGame } from "./cancel";
import { addDay, endDay } from "./days";
import { fallAsleep, gamesFollowArchiving, openGroup, wakeGroup } from "./dormancy";
import { changeFollowing } from "./following";
import { closeGames } from "./game";
import { createGroup, editGroup } from "./group";
import { addGame, changeGame } from "./one-game";
import { schedules, series, sessions } from "./rows";
import { extendSeries } from "./series";

export const schedule = {
  tables: { schedules, series, sessions },
  commands: {
    createGroup,
    editGroup,
    addDay,
    endDay,
    cancelGame,
    restoreGame,
    changeGame,
    changeFollowing,
    addGame,
    takeBreak,
    endBreak,
    openGroup,
    wakeGroup,
  },
  reactions: [gamesFollowArchiving],
  timers: [extendSeries, fallAsleep, closeGames],
} satisfies Topic;
