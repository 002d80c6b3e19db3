import type { Topic } from "../engine/topic";
import { endBreak, takeBreak } from "./breaks";
import { cancelGame, restoreGame } from "./cancel";
import { fallAsleep, gamesFollowArchiving, openGroup, wakeGroup } from "./dormancy";
import { changeFollowing, gamesFollowGroup } from "./following";
import { closeGames } from "./game";
import { addGame, changeGame } from "./one-game";
import { series, sessions } from "./rows";
import { extendSeries, startSeries } from "./series";

export const schedule = {
  tables: { sessions, series },
  commands: {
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
  reactions: [startSeries, gamesFollowGroup, gamesFollowArchiving],
  timers: [extendSeries, fallAsleep, closeGames],
} satisfies Topic;
