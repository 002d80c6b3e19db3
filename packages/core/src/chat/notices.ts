import type { Context } from "../engine/context";
import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { holdsSlot, isLate } from "../keepers/lifecycle";
import { aboutInvite } from "../keepers/notices";
import type { Invite } from "../keepers/rows";
import type { OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";
import { notify } from "../notices/notify";
import { adminsOf } from "../people/access";
import { markIdOf } from "./rows";

/** `readUpTo` is how far its person had read, so a run of unread messages makes one notice. */
type OfUnread = OfGroup & { inviteId: string; tab: "chat"; readUpTo: number };

const readUpToOf = (db: Reader, channelId: string, userId: string) =>
  db.get("chatMarks", markIdOf(channelId, userId))?.readUpTo ?? 0;

export const chatNotices = kinds({
  booking_message: kind<OfUnread>({
    pt: ({ when }) => `Mensagem nova na conversa sobre o gol de ${when}.`,
    en: ({ when }) => `A new message about the keeper's booking for ${when}.`,
    urgent: {
      pt: ({ when }) => `Mensagem nova sobre o gol de ${when}`,
      en: ({ when }) => `New message about the booking for ${when}`,
    },
    holds: ({ inviteId, readUpTo }, { db, userId }) =>
      readUpToOf(db, inviteId, userId) === readUpTo,
    once: true,
  }),
});

/** Close to the game, "which court?" cannot wait until the other side happens to look. */
export function tellOfMessage(ctx: Context<string>, invite: Invite): void {
  if (ctx.guessing || !holdsSlot(invite)) return;
  if (!isLate(invite, ctx.now) || ctx.now >= invite.endsAt) return;
  const keeper = invite.keeperName === null ? [] : [{ userId: invite.keeperId }];
  const otherSide = ctx.userId === invite.keeperId ? adminsOf(ctx, invite.groupId) : keeper;
  const userIds = otherSide.flatMap(({ userId }) => userId ?? []);
  ctx.preload(userIds.map((userId) => byId("chatMarks", markIdOf(invite.id, userId))));
  for (const userId of userIds) {
    notify(ctx, [{ userId }], chatNotices.booking_message, {
      ...aboutInvite(invite),
      tab: "chat",
      readUpTo: readUpToOf(ctx, invite.id, userId),
    });
  }
}
