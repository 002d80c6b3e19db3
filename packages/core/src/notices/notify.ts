import type { Context } from "../engine/context";
import { byId } from "../engine/query";
import { isReminder, settingsOf } from "./rows";
import type { NoticeDetails, NoticeKind } from "./rows";

/**
 * Tells each of these people once, skipping whoever is acting, those with no account, and those
 * who muted this kind of reminder.
 */
export function notify<Kind extends NoticeKind>(
  ctx: Context,
  people: readonly { userId: string | null }[],
  kind: Kind,
  details: NoticeDetails[Kind],
  { urgent = false } = {},
): void {
  if (ctx.guessing) return;
  let userIds = [...new Set(people.flatMap((person) => person.userId ?? []))];
  if (isReminder(kind)) {
    ctx.preload(userIds.map((userId) => byId("noticeSettings", userId)));
    userIds = userIds.filter((userId) => !settingsOf(ctx, userId).muted.includes(kind));
  }
  for (const userId of userIds) {
    if (userId === ctx.userId) continue;
    ctx.append("notices", { userId, kind, details, urgent, createdAt: ctx.now, seenAt: null });
  }
}
