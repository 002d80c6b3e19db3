import type { Context } from "../engine/context";
import type { NoticeDetails, NoticeKind } from "./rows";

/** Tells each of these people once, skipping whoever is acting and those with no account. */
export function notify<Kind extends NoticeKind>(
  ctx: Context,
  people: readonly { userId: string | null }[],
  kind: Kind,
  details: NoticeDetails[Kind],
  { urgent = false } = {},
): void {
  if (ctx.guessing) return;
  for (const userId of new Set(people.map((person) => person.userId))) {
    if (userId === null || userId === ctx.userId) continue;
    ctx.append("notices", { userId, kind, details, urgent, createdAt: ctx.now, seenAt: null });
  }
}
