import type { Topic } from "../engine/topic";
import { notices as noticesTable } from "./rows";

export const notices = {
  tables: { notices: noticesTable },
  commands: {},
  reactions: [],
  timers: [],
} satisfies Topic;
