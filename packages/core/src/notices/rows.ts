import type { Reader } from "../engine/query";
import { toSelf } from "../engine/table";
import type { Table } from "../engine/table";
import type { Facts } from "./facts";

export interface Notice {
  id: string;
  userId: string;
  kind: string;
  details: Facts;
  /** Also goes to the person's sign-in contact if it stays unseen. */
  urgent: boolean;
  createdAt: number;
  seenAt: number | null;
}

/** One person's choices. Its id is the user's, and most people never have one. */
export interface NoticeSettings {
  id: string;
  /** The kinds of reminder that they do not want. */
  muted: string[];
  urgentByContact: boolean;
  /** They want no reminders or charges by e-mail. */
  mailOff: boolean;
  /** The secret in their calendar feed's address; null while they have no feed. */
  calendarKey: string | null;
}

declare module "../engine/table" {
  interface Rows {
    notices: Notice;
    noticeSettings: NoticeSettings;
  }
}

export const notices: Table<Notice> = {
  scopes: ["userId"],
  lookups: [["userId"]],
  current: {},
  show: toSelf,
};

export const noticeSettings: Table<NoticeSettings> = { scopes: ["id"], current: {}, show: toSelf };

export const isReminder = (kind: string) => kind.startsWith("reminder_");

export function settingsOf(db: Reader, userId: string): NoticeSettings {
  const untouched = { muted: [], urgentByContact: true, mailOff: false, calendarKey: null };
  return db.get("noticeSettings", userId) ?? { id: userId, ...untouched };
}
