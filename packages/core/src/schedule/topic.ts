import type { Topic } from "../engine/topic";
import { closeGames } from "./game";
import { series, sessions } from "./rows";
import { extendSeries, startSeries } from "./series";

export const schedule = {
  tables: { sessions, series },
  commands: {},
  reactions: [startSeries],
  timers: [extendSeries, closeGames],
} satisfies Topic;
