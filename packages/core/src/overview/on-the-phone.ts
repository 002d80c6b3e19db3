import { foreseenReminders } from "../attendance/reminders";
import type { Sight } from "../engine/query";
import type { Language } from "../input/language";
import type { Facts } from "../notices/facts";
import { isReminder } from "../notices/rows";
import type { Notice } from "../notices/rows";
import { groupView } from "../people/views";
import { noticeSettingsView, unseenNoticesView, wordingView } from "./inbox";
import { kindOf } from "./notice-kinds";

/** What a phone keeps with a notification, to follow a tap and to know when it is stale. */
export interface PhoneSubject extends Pick<Facts, "groupId" | "sessionId" | "date" | "startTime"> {
  kind: string;
  /** Missing from a reminder that the phone raised by itself. */
  noticeId?: string;
}

export interface PhoneNotification {
  title: string;
  body: string;
  /** It carries "Vou" and "Não vou". */
  asks: boolean;
  about: PhoneSubject;
}

function forPhone(sight: Sight, notice: Pick<Notice, "kind" | "details">, language: Language) {
  const { groupId, sessionId, date, startTime } = notice.details;
  const { title, text } = wordingView(sight, notice, language);
  const reminder = kindOf(notice)?.reminder;
  return {
    title,
    body: text ?? "",
    asks: !!sessionId && !!reminder && !reminder.adminsOnly,
    about: { kind: notice.kind, groupId, sessionId, date, startTime },
  } satisfies PhoneNotification;
}

/** iOS keeps an app's 64 soonest notifications and drops the rest. */
const MAX_SCHEDULED = 60;

/** The reminders for the phone to raise by itself, soonest first. */
export function phoneRemindersView(sight: Sight, language: Language) {
  const { muted } = noticeSettingsView(sight);
  return foreseenReminders(sight)
    .filter(({ kind }) => !muted.includes(kind))
    .slice(0, MAX_SCHEDULED)
    .map((reminder) => ({ ...forPhone(sight, reminder, language), at: reminder.at }));
}

/** The same for a reminder that the phone raised and for the server's notice of it. */
export const occasionOf = ({ kind, sessionId, date, startTime }: PhoneSubject) =>
  [kind, sessionId, date, startTime].join();

/** The reminders that the phone set when it last heard from the server, some of which have rung. */
export function ownOccasionsView(sight: Sight, heardAt: number): string[] {
  return foreseenReminders({ ...sight, now: heardAt }).map(({ kind, details }) =>
    occasionOf({ ...details, kind }),
  );
}

/** Whether a notification still tells the truth, and still needs telling. */
export function stillStandsView(sight: Sight, about: PhoneSubject): boolean {
  const { db } = sight;
  const { noticeId, groupId = "", sessionId = "" } = about;
  const notice = noticeId ? db.get("notices", noticeId) : undefined;
  if (noticeId && notice?.seenAt !== null) return false;
  if (isReminder(about.kind) && sessionId) {
    const game = db.get("sessions", sessionId);
    const isAsTold = game?.date === about.date && game?.startTime === about.startTime;
    if (!isAsTold || !groupView(sight, groupId)?.me.active) return false;
  }
  return kindOf(about)?.holds?.(notice?.details ?? about, sight) ?? true;
}

/** The unseen notices that a phone may show, oldest first. */
export function phoneNoticesView(sight: Sight, language: Language) {
  return unseenNoticesView(sight)
    .reverse()
    .map((notice) => {
      const shown = forPhone(sight, notice, language);
      return { ...shown, about: { ...shown.about, noticeId: notice.id } };
    })
    .filter(({ body, about }) => body !== "" && stillStandsView(sight, about));
}
