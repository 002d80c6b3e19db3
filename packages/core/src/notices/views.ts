import type { Sight } from "../engine/query";
import { settingsOf, subjectOf } from "./rows";
import type { Notice, NoticeSettings, Subject } from "./rows";

/** Newest first. */
export function inboxView({ db, userId }: Sight): Notice[] {
  return [...db.where("notices", { userId })].sort((a, b) => b.createdAt - a.createdAt);
}

export function unseenNoticesView(sight: Sight): Notice[] {
  return inboxView(sight).filter((notice) => notice.seenAt === null);
}

export function unseenCountView(sight: Sight): number {
  return unseenNoticesView(sight).length;
}

/** The unseen notices that someone has as good as read by opening this game or invite. */
export function noticesAboutView(
  sight: Sight,
  { sessionId, inviteId }: Pick<Subject, "sessionId" | "inviteId">,
): string[] {
  const isAbout = (subject: Subject) =>
    subject.inviteId
      ? subject.inviteId === inviteId
      : !subject.tab && !!sessionId && subject.sessionId === sessionId;
  return unseenNoticesView(sight)
    .filter((notice) => isAbout(subjectOf(notice)))
    .map((notice) => notice.id);
}

export function noticeSettingsView({ db, userId }: Sight): NoticeSettings {
  return settingsOf(db, userId);
}
