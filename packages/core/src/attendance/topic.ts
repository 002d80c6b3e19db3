import type { Topic } from "../engine/topic";
import { answer } from "./answer";
import { checkIn } from "./check-in";
import { leaversGiveUpPlaces } from "./places";
import { attendances } from "./rows";

export const attendance = {
  tables: { attendances },
  commands: { answer, checkIn },
  reactions: [leaversGiveUpPlaces],
  timers: [],
} satisfies Topic;
