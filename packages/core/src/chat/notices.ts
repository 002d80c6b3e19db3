import type { Context } from "../engine/context";
import { byId } from "../engine/query";
import { HOUR } from "../engine/time";
import { timer, whenSaved } from "../engine/topic";
import { holdsSlot } from "../keepers/lifecycle";
import { aboutInvite } from "../keepers/notices";
import type { Invite } from "../keepers/rows";
import type { OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";
import { notify } from "../notices/notify";
import { adminsOf } from "../people/access";
import { markIdOf, readUpToOf } from "./rows";

/** `readUpTo` is how far its person had read, so a run of unread messages makes one notice. */
type OfUnread = OfGroup & { inviteId: string; tab: "chat"; readUpTo: number };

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

const URGENT_WITHIN = 3 * HOUR;

const isUrgent = (invite: Invite, now: number) =>
  holdsSlot(invite) && now >= invite.startsAt - URGENT_WITHIN && now < invite.endsAt;

/** Tells one side of the other's message of this number, unless one of them has read it. */
function tell(ctx: Context, invite: Invite, side: "keeper" | "group", number: number): void {
  if (number === 0) return;
  const keeper = invite.keeperName === null ? [] : [{ userId: invite.keeperId }];
  const people = side === "keeper" ? keeper : adminsOf(ctx, invite.groupId);
  const userIds = people.flatMap(({ userId }) => userId ?? []);
  ctx.preload(userIds.map((userId) => byId("chatMarks", markIdOf(invite.id, userId))));
  if (userIds.some((userId) => readUpToOf(ctx, invite.id, userId) >= number)) return;
  for (const userId of userIds) {
    notify(ctx, [{ userId }], chatNotices.booking_message, {
      ...aboutInvite(invite),
      tab: "chat",
      readUpTo: readUpToOf(ctx, invite.id, userId),
    });
  }
}

/** Close to the game, "which court?" cannot wait until the other side happens to look. */
export function tellOfMessage(ctx: Context<string>, invite: Invite, number: number): void {
  if (ctx.guessing) return;
  const byKeeper = ctx.userId === invite.keeperId;
  const urgentAt = invite.startsAt - URGENT_WITHIN;
  ctx.update("channels", invite.id, {
    ...(byKeeper ? { keeperWrote: number } : { groupWrote: number }),
    ...(urgentAt > ctx.now && { urgentAt }),
  });
  if (isUrgent(invite, ctx.now)) tell(ctx, invite, byKeeper ? "group" : "keeper", number);
}

export const tellOfUnread = timer("channels", {
  dueAt: (channel) => channel.urgentAt,
  run(ctx, { id, keeperWrote, groupWrote }) {
    ctx.update("channels", id, { urgentAt: null });
    const invite = ctx.get("invites", id);
    if (!invite || !isUrgent(invite, ctx.now)) return;
    tell(ctx, invite, "keeper", groupWrote);
    tell(ctx, invite, "group", keeperWrote);
  },
});

export const urgencyFollowsBooking = whenSaved("invites", (ctx, { id, startsAt }, before) => {
  if (ctx.guessing || !before || before.startsAt === startsAt || !ctx.get("channels", id)) return;
  ctx.update("channels", id, { urgentAt: startsAt - URGENT_WITHIN });
});
