import type { Topic } from "../engine/topic";
import { eraseNotices, expireNotices, seeNotices } from "./inbox";
import { notices as noticesTable, noticeSettings } from "./rows";
import { muteReminder, setCalendarKey, setUrgentByContact } from "./settings";

export const notices = {
  tables: { notices: noticesTable, noticeSettings },
  commands: { seeNotices, muteReminder, setUrgentByContact, setCalendarKey },
  reactions: [eraseNotices],
  timers: [expireNotices],
} satisfies Topic;
