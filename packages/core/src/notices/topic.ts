import type { Topic } from "../engine/topic";
import { aliases } from "../lists/aliases";
import { eraseNotices, expireNotices, seeNotices } from "./inbox";
import { notices as noticesTable, noticeSettings } from "./rows";
import { muteReminder, setCalendarKey, setUrgentByContact } from "./settings";

export const notices = {
  tables: { notices: noticesTable, noticeSettings, aliases },
  commands: { seeNotices, muteReminder, setUrgentByContact, setCalendarKey },
  reactions: [eraseNotices],
  timers: [expireNotices],
} satisfies Topic;
