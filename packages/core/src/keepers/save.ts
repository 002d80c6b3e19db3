import type { Context } from "../engine/context";
import { HOUR } from "../engine/time";
import { timer } from "../engine/topic";
import { notify } from "../notices/notify";
import { adminsOf } from "../people/access";
import { asOf, nextDeadline } from "./lifecycle";
import type { Invite, InviteEvent, InviteSide, InviteStep } from "./rows";

type News = [kind: `keeper_${string}`, to: InviteSide | "both", urgent?: "urgent"];

const NEWS = {
  sent: ["keeper_invited", "keeper", "urgent"],
  accepted: ["keeper_accepted", "group"],
  declined: ["keeper_declined", "group"],
  unavailable: ["keeper_unavailable", "group"],
  expired: ["keeper_invite_expired", "group"],
  filled: ["keeper_slot_filled", "keeper"],
  cancelled: ["keeper_cancelled", "keeper", "urgent"],
  gameCancelled: ["keeper_game_cancelled", "keeper", "urgent"],
  withdrawn: ["keeper_withdrew", "group", "urgent"],
  changed: ["keeper_game_changed", "keeper", "urgent"],
  acceptedChange: ["keeper_accepted_change", "group"],
  changeRefused: ["keeper_refused_change", "group", "urgent"],
  changeUnanswered: ["keeper_change_unanswered", "both"],
  noShow: ["keeper_no_show", "keeper"],
  contested: ["keeper_contested", "group"],
  claimed: ["keeper_payment_claimed", "keeper"],
  received: ["keeper_payment_received", "group"],
  notReceived: ["keeper_payment_disputed", "group"],
  waived: ["keeper_payment_waived", "group"],
  overdue: ["keeper_payment_overdue", "both"],
  refunded: ["keeper_refunded", "keeper"],
  rated: ["keeper_rated", "keeper"],
  replied: ["keeper_replied", "group"],
} as const satisfies Partial<Record<InviteEvent, News>>;

type KeeperNews = (typeof NEWS)[keyof typeof NEWS][0];

declare module "../notices/rows" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface NoticeDetails extends Record<KeeperNews, { inviteId: string; cents: number }> {}
}

/** A game further off than this can wait until the keeper next opens the app. */
const URGENT_WITHIN = 72 * HOUR;

export function tell(ctx: Context, invite: Invite, { event, cents }: InviteStep): void {
  if (ctx.guessing || !(event in NEWS)) return;
  const [kind, to, urgency] = NEWS[event as keyof typeof NEWS];
  const keeper = to === "group" || invite.keeperName === null ? [] : [{ userId: invite.keeperId }];
  const admins = to === "keeper" ? [] : adminsOf(ctx, invite.groupId);
  const cannotWait =
    event === "sent" ||
    event === "withdrawn" ||
    (invite.acceptedAt !== null && invite.startsAt - ctx.now <= URGENT_WITHIN);
  const details = { inviteId: invite.id, cents: cents ?? invite.owedCents };
  notify(ctx, [...keeper, ...admins], kind, details, { urgent: !!urgency && cannotWait });
}

/** Stores the invite, and tells the other side of each step that is new. */
export function saveInvite(ctx: Context, invite: Invite): Invite {
  const known = new Set(ctx.need("invites", invite.id).history);
  for (const step of invite.history) if (!known.has(step)) tell(ctx, invite, step);
  return ctx.update("invites", invite.id, invite);
}

export const inviteDeadlines = timer("invites", {
  dueAt: nextDeadline,
  run: (ctx, invite) => void saveInvite(ctx, asOf(invite, ctx.now)),
});
