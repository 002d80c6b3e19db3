import type { Context } from "../engine/context";
import { timer } from "../engine/topic";
import { whatWas } from "../notices/facts";
import { notify } from "../notices/notify";
import { adminsOf } from "../people/access";
import { asOf, engagementOf, nextDeadline } from "./lifecycle";
import { aboutInvite, keeperNotices } from "./notices";
import type { Invite, InviteEvent, InviteSide, InviteStep } from "./rows";
import { changedAlike, overdueOfMonth } from "./weeks";

type News = [kind: keyof typeof keeperNotices, to: InviteSide | "both"];

const NEWS: Partial<Record<InviteEvent, News>> = {
  sent: ["keeper_invited", "keeper"],
  accepted: ["keeper_accepted", "group"],
  countered: ["keeper_countered", "group"],
  counterAccepted: ["keeper_counter_accepted", "keeper"],
  declined: ["keeper_declined", "group"],
  unavailable: ["keeper_unavailable", "group"],
  expired: ["keeper_invite_expired", "group"],
  filled: ["keeper_slot_filled", "keeper"],
  cancelled: ["keeper_cancelled", "keeper"],
  gameCancelled: ["keeper_game_cancelled", "keeper"],
  withdrawn: ["keeper_withdrew", "group"],
  changed: ["keeper_game_changed", "keeper"],
  acceptedChange: ["keeper_accepted_change", "group"],
  changeRefused: ["keeper_refused_change", "group"],
  changeUnanswered: ["keeper_change_unanswered", "both"],
  noShow: ["keeper_no_show", "keeper"],
  contested: ["keeper_contested", "group"],
  noShowUpheld: ["keeper_no_show_upheld", "keeper"],
  chased: ["keeper_payment_chased", "group"],
  claimed: ["keeper_payment_claimed", "keeper"],
  received: ["keeper_payment_received", "group"],
  notReceived: ["keeper_payment_disputed", "group"],
  waived: ["keeper_payment_waived", "group"],
  overdue: ["keeper_payment_overdue", "both"],
  refunded: ["keeper_refunded", "keeper"],
  rated: ["keeper_rated", "keeper"],
  replied: ["keeper_replied", "group"],
};

/** Tells of a step of an invite that is stored already. */
export function tell(ctx: Context, invite: Invite, step: InviteStep, before = invite): void {
  const news = NEWS[step.event];
  if (ctx.guessing || !news) return;
  // A change to every week of a weekly booking is one question, and its month is one debt.
  if (step.event === "changed" && changedAlike(ctx, invite).length > 0) return;
  const cents =
    step.event === "overdue" && invite.monthly
      ? overdueOfMonth(ctx, invite)
      : (step.cents ?? invite.owedCents);
  if (cents === null) return;
  const [kind, to] = news;
  const keeper = to === "group" || invite.keeperName === null ? [] : [{ userId: invite.keeperId }];
  const admins = to === "keeper" ? [] : adminsOf(ctx, invite.groupId);
  notify(ctx, [...keeper, ...admins], keeperNotices[kind], {
    ...aboutInvite(invite),
    venueName: invite.venueName,
    cents,
    ...(step.event === "sent" && invite.weeklyId !== null && { weekly: true as const }),
    ...(step.event === "changed" && {
      ...engagementOf(invite),
      was: whatWas(engagementOf(before), engagementOf(invite)),
    }),
  });
}

/** Stores the invite, and tells the other side of each step that is new. */
export function saveInvite(ctx: Context, invite: Invite): Invite {
  const before = ctx.need("invites", invite.id);
  const saved = ctx.update("invites", invite.id, invite);
  const known = new Set(before.history);
  for (const step of invite.history) if (!known.has(step)) tell(ctx, invite, step, before);
  return saved;
}

export const inviteDeadlines = timer("invites", {
  dueAt: nextDeadline,
  run: (ctx, invite) => void saveInvite(ctx, asOf(invite, ctx.now)),
});
