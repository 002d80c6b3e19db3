import { attendanceIdOf } from "../attendance/rows";
import type { Context } from "../engine/context";
import { refuse } from "../engine/refusal";
import { clash, isPromisedElsewhere } from "./availability";
import { asOf, cancel, happen } from "./lifecycle";
import { pixOf } from "./profile";
import { hiredMembershipIdOf } from "./rows";
import type { CancelReason, Invite } from "./rows";
import { saveInvite } from "./save";

declare module "../engine/refusal" {
  interface Refusals {
    keeper_busy: true;
    game_changed_again: true;
  }
}

export function closeUnanswered(ctx: Context, invites: readonly Invite[], reason: CancelReason) {
  for (const stored of invites) {
    const invite = asOf(stored, ctx.now);
    if (invite.booking === "sent") saveInvite(ctx, cancel(invite, reason, ctx.now));
  }
}

/** Gives the keeper's time to this game, as they saw it, and closes the invites that it rules out. */
export function commit(ctx: Context, invite: Invite, revisionSeen: number): void {
  if (revisionSeen !== invite.revision) refuse("game_changed_again");
  const keeper = ctx.need("keeperProfiles", invite.keeperId);
  if (isPromisedElsewhere(ctx, keeper, invite)) refuse("keeper_busy");
  const clashes = (other: Invite) => other.id !== invite.id && clash(other, invite, keeper.gapMin);
  const waiting = ctx.where("invites", { keeperId: keeper.id, booking: "sent" });
  closeUnanswered(ctx, waiting.filter(clashes), "unavailable");
}

/** The one way to a booking, from an invite, a call or an offer. Gives the invite to store. */
export function accepted(
  ctx: Context,
  invite: Invite,
  revisionSeen: number,
  how: "accepted" | "counterAccepted" | "bookedWeekly" = "accepted",
): Invite {
  commit(ctx, invite, revisionSeen);
  const rivals = ctx
    .where("invites", { sessionId: invite.sessionId })
    .filter(({ id, slot }) => id !== invite.id && slot === invite.slot);
  closeUnanswered(ctx, rivals, "filled");
  // A check-in outlasts an earlier booking for the same game.
  const hiredId = hiredMembershipIdOf(invite.groupId, invite.keeperId);
  const attendance = ctx.get("attendances", attendanceIdOf(invite.sessionId, hiredId));
  return happen(invite, how, ctx.now, {
    booking: "accepted",
    acceptedAt: ctx.now,
    checkedIn: attendance?.checkedIn ?? false,
    owedCents: invite.priceCents,
    pix: pixOf(ctx.need("keeperProfiles", invite.keeperId)),
  });
}
