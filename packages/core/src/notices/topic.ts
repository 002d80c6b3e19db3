import type { Topic } from "../engine/topic";
import { expireNotices, seeNotices } from "./inbox";
import { notices as noticesTable, noticeSettings } from "./rows";

export const notices = {
  tables: { notices: noticesTable, noticeSettings },
  commands: { seeNotices },
  reactions: [],
  timers: [expireNotices],
} satisfies Topic;
