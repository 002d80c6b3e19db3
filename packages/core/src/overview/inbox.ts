import { foreseenReminders, isSpent } from "../attendance/reminders";
import type { Sight } from "../engine/query";
import { isReminder, settingsOf, subjectOf } from "../notices/rows";
import type { Notice, NoticeSettings, Subject } from "../notices/rows";
import { isAdmin } from "../people/viewer";
import { groupView } from "../people/views";
import { nextGame } from "../schedule/game";

/** Newest first. */
export function inboxView({ db, userId }: Sight): Notice[] {
  return [...db.where("notices", { userId })].sort((a, b) => b.createdAt - a.createdAt);
}

export function unseenNoticesView(sight: Sight): Notice[] {
  return inboxView(sight).filter(
    (notice) => notice.seenAt === null && !(isReminder(notice.kind) && isSpent(sight, notice)),
  );
}

export function unseenCountView(sight: Sight): number {
  return unseenNoticesView(sight).length;
}

/** These lead to the game, where one tap invites others, rather than to the ended invite. */
export const callsForAnotherKeeper = ({ kind }: Notice) =>
  kind === "keeper_withdrew" || kind === "keeper_refused_change";

/** The unseen notices that someone has as good as read by opening this invite, game or tab. */
export function noticesAboutView(sight: Sight, opened: Subject): string[] {
  const { groupId, inviteId, tab } = opened;
  const showsNextGame = !opened.sessionId && groupId && tab === "game";
  const sessionId = showsNextGame ? nextGame(sight.db, groupId, sight.now)?.id : opened.sessionId;
  const isAbout = (notice: Notice) => {
    const subject = subjectOf(notice);
    if (subject.inviteId) {
      const invite = callsForAnotherKeeper(notice) && sight.db.get("invites", subject.inviteId);
      return subject.inviteId === inviteId || (!!invite && invite.sessionId === sessionId);
    }
    if (subject.tab) return subject.groupId === groupId && subject.tab === tab;
    return !!sessionId && subject.sessionId === sessionId;
  };
  return unseenNoticesView(sight)
    .filter(isAbout)
    .map((notice) => notice.id);
}

/** The rows that a notice speaks of. Any may be gone, or out of the user's sight by now. */
export function subjectView(sight: Sight, subject: Subject) {
  const { db } = sight;
  const invite = (subject.inviteId && db.get("invites", subject.inviteId)) || null;
  const { groupId = invite?.groupId, sessionId = invite?.sessionId, membershipId } = subject;
  const place = groupId ? groupView(sight, groupId) : null;
  return {
    group: place?.group ?? null,
    isMember: place?.me.active ?? false,
    game: (sessionId && db.get("sessions", sessionId)) || null,
    person: (membershipId && db.get("memberships", membershipId)) || null,
    invite,
  };
}

export type SubjectRows = ReturnType<typeof subjectView>;

/** iOS keeps an app's 64 soonest notifications and drops the rest. */
const MAX_SCHEDULED = 60;

/** The reminders for the phone to raise by itself, soonest first. */
export function phoneRemindersView(sight: Sight) {
  const { muted } = noticeSettingsView(sight);
  return foreseenReminders(sight)
    .filter(({ kind }) => !muted.includes(kind))
    .slice(0, MAX_SCHEDULED)
    .map((reminder) => ({ ...reminder, rows: subjectView(sight, reminder) }));
}

export function isAnyAdminView({ db, userId }: Sight): boolean {
  return db.where("memberships", { userId }).some(isAdmin);
}

export function noticeSettingsView({ db, userId }: Sight): NoticeSettings {
  return settingsOf(db, userId);
}
