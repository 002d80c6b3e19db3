import type { Sight } from "../engine/query";
import type { Language } from "../input/language";
import type { Subject } from "../notices/facts";
import { settingsOf } from "../notices/rows";
import type { Notice, NoticeSettings } from "../notices/rows";
import { termsOf } from "../notices/terms";
import { peopleNotices } from "../people/notices";
import { isAdmin } from "../people/viewer";
import { displayName, groupView } from "../people/views";
import { nextGame } from "../schedule/game";
import { kindOf, NOTICE_KINDS } from "./notice-kinds";

const actedAt = ({ details, createdAt }: Notice) => details.actedAt ?? createdAt;

/** Newest first. */
export function inboxView({ db, userId }: Sight): Notice[] {
  return [...db.where("notices", { userId })].sort(
    (a, b) => b.createdAt - a.createdAt || actedAt(b) - actedAt(a),
  );
}

export function unseenNoticesView(sight: Sight): Notice[] {
  return inboxView(sight).filter((notice) => {
    if (notice.seenAt !== null) return false;
    const kind = kindOf(notice);
    return !kind?.reminder || (kind.holds?.(notice.details, sight) ?? true);
  });
}

export function unseenCountView(sight: Sight): number {
  return unseenNoticesView(sight).length;
}

/** The id of the latest notice that a contact was given up. */
export function contactChangeView(sight: Sight): string | null {
  return (
    inboxView(sight).find(({ kind }) => kind === peopleNotices.contact_changed.name)?.id ?? null
  );
}

export const opensGame = (notice: Notice) => kindOf(notice)?.opensGame ?? false;

/** The unseen notices that someone has as good as read by opening this invite, game or tab. */
export function noticesAboutView(sight: Sight, opened: Subject): string[] {
  const { groupId, inviteId, tab } = opened;
  const showsNextGame = !opened.sessionId && groupId && tab === "game";
  const sessionId = showsNextGame ? nextGame(sight.db, groupId, sight.now)?.id : opened.sessionId;
  const isAbout = (notice: Notice) => {
    const subject = notice.details;
    if (subject.inviteId && opened.weeklyId) {
      const week = sight.db.get("invites", subject.inviteId);
      const isOfMonth = !!week?.monthly && notice.kind.startsWith("keeper_payment_");
      return week?.weeklyId === opened.weeklyId && (isOfMonth || subject.tab === "weekly");
    }
    if (subject.inviteId) {
      const invite = opensGame(notice) && sight.db.get("invites", subject.inviteId);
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

/** A notice in words, under its group's name. The text is null for a kind that only a newer app has. */
export function wordingView(
  sight: Sight,
  notice: Pick<Notice, "kind" | "details">,
  language: Language,
) {
  const { details } = notice;
  const { group, person, invite } = subjectView(sight, details);
  const names = {
    group: group?.name ?? invite?.groupName,
    person: (person && displayName(person)) ?? undefined,
    keeper: invite?.keeperName ?? undefined,
  };
  return {
    title: names.group ?? "Pelada",
    text: kindOf(notice)?.[language](termsOf(details, names, language), details) ?? null,
  };
}

/** The reminders that the user can get, each with its switch. */
export function reminderSwitchesView({ db, userId }: Sight, language: Language) {
  const { muted } = settingsOf(db, userId);
  const isAnyAdmin = db.where("memberships", { userId }).some(isAdmin);
  return NOTICE_KINDS.flatMap(({ name, reminder }) =>
    reminder && (isAnyAdmin || !reminder.adminsOnly)
      ? { kind: name, label: reminder[language], on: !muted.includes(name) }
      : [],
  );
}

export function noticeSettingsView({ db, userId }: Sight): NoticeSettings {
  return settingsOf(db, userId);
}
