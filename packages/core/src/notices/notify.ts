import type { Context } from "../engine/context";
import { derivedId } from "../engine/ids";
import { byId } from "../engine/query";
import type { Facts } from "./facts";
import type { Kind } from "./kind";
import { settingsOf } from "./rows";

/**
 * Tells each of these people once, skipping whoever is acting, those with no account, and those
 * who muted this kind of reminder.
 */
export function notify<F extends Facts>(
  ctx: Context,
  people: readonly { userId: string | null }[],
  kind: Kind<F>,
  facts: NoInfer<F>,
): void {
  if (ctx.guessing) return;
  const { name } = kind;
  let userIds = [...new Set(people.flatMap((person) => person.userId ?? []))];
  if (kind.reminder) {
    ctx.preload(userIds.map((userId) => byId("noticeSettings", userId)));
    userIds = userIds.filter((userId) => !settingsOf(ctx, userId).muted.includes(name));
  }
  const urgent = !!kind.urgent && (kind.urgent.if?.(facts, { db: ctx, now: ctx.now }) ?? true);
  const details = ctx.actedAt < ctx.now ? { ...facts, actedAt: ctx.actedAt } : facts;
  for (const userId of userIds) {
    if (userId === ctx.userId && !kind.actorToo) continue;
    const notice = { userId, kind: name, details, urgent, createdAt: ctx.now, seenAt: null };
    const id = kind.once && derivedId("notice", name, userId, JSON.stringify(facts));
    if (!id) ctx.append("notices", notice);
    else if (!ctx.get("notices", id)) ctx.insert("notices", { id, ...notice });
  }
}
