import type { Context } from "../engine/context";
import { derivedId } from "../engine/ids";
import { byId } from "../engine/query";
import { DAY } from "../engine/time";
import type { Facts } from "./facts";
import type { Kind } from "./kind";
import { settingsOf } from "./rows";
import type { Notice } from "./rows";

function addRepeat(
  ctx: Context,
  notice: Omit<Notice, "id">,
  most: number,
  prompt?: string | null,
): void {
  const { kind, userId, urgent, details } = notice;
  const { groupId, date, membershipId } = details;
  const matter = [
    ctx.userId,
    groupId,
    date,
    membershipId,
    urgent,
    prompt,
    Math.floor(ctx.now / DAY),
  ].join();
  const idOf = (turn: number) => derivedId("notice", kind, userId, matter, turn);
  const ids = Array.from({ length: most }, (_, turn) => idOf(turn));
  ctx.preload(ids.map((id) => byId("notices", id)));
  const id = ids.find((each) => !ctx.get("notices", each));
  if (id) ctx.insert("notices", { id, ...notice });
  else ctx.update("notices", idOf(most - 1), notice);
}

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
  const prompt = kind.promptedBy?.(facts, { db: ctx, now: ctx.now });
  const details = ctx.actedAt < ctx.now ? { ...facts, actedAt: ctx.actedAt } : facts;
  for (const userId of userIds) {
    if (userId === ctx.userId && !kind.actorToo) continue;
    const notice = { userId, kind: name, details, urgent, createdAt: ctx.now, seenAt: null };
    const id = kind.once && derivedId("notice", name, userId, JSON.stringify(facts));
    if (kind.repeats) addRepeat(ctx, notice, kind.repeats, prompt);
    else if (!id) ctx.append("notices", notice);
    else if (!ctx.get("notices", id)) ctx.insert("notices", { id, ...notice });
  }
}
