import { z } from "zod";
import { attendanceIdOf } from "../attendance/rows";
import type { Context } from "../engine/context";
import { refuse } from "../engine/refusal";
import { clash, isPromisedElsewhere } from "./availability";
import { inviteCommand } from "./invite-command";
import { asOf, cancel, cancellationFee, end, happen, isLate } from "./lifecycle";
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

// Whatever the other side must not be wrong about, or that a clock decides, waits for the server.
const SERVER_ONLY = { serverOnly: true };

const revision = z.int().min(0);

function closeUnanswered(ctx: Context, invites: readonly Invite[], reason: CancelReason) {
  for (const stored of invites) {
    const invite = asOf(stored, ctx.now);
    if (invite.booking === "sent") saveInvite(ctx, cancel(invite, reason, ctx.now));
  }
}

/** Gives the keeper's time to this game, as they saw it, and closes the invites that it rules out. */
function commit(ctx: Context, invite: Invite, revisionSeen: number): void {
  if (revisionSeen !== invite.revision) refuse("game_changed_again");
  const keeper = ctx.need("keeperProfiles", invite.keeperId);
  if (isPromisedElsewhere(ctx, keeper, invite)) refuse("keeper_busy");
  const clashes = (other: Invite) => other.id !== invite.id && clash(other, invite, keeper.gapMin);
  const waiting = ctx.where("invites", { keeperId: keeper.id, booking: "sent" });
  closeUnanswered(ctx, waiting.filter(clashes), "unavailable");
}

export const acceptInvite = inviteCommand(
  "acceptInvite",
  { revision },
  (ctx, invite, input) => {
    commit(ctx, invite, input.revision);
    const rivals = ctx
      .where("invites", { sessionId: invite.sessionId })
      .filter(({ id, slot }) => id !== invite.id && slot === invite.slot);
    closeUnanswered(ctx, rivals, "filled");
    // A check-in outlasts an earlier booking for the same game.
    const hiredId = hiredMembershipIdOf(invite.groupId, invite.keeperId);
    const attendance = ctx.get("attendances", attendanceIdOf(invite.sessionId, hiredId));
    return happen(invite, "accepted", ctx.now, {
      booking: "accepted",
      acceptedAt: ctx.now,
      checkedIn: attendance?.checkedIn ?? false,
      owedCents: invite.priceCents,
      pix: { ...pixOf(ctx.need("keeperProfiles", invite.keeperId)), changed: false },
    });
  },
  SERVER_ONLY,
);

export const declineInvite = inviteCommand("declineInvite", {}, (ctx, invite) =>
  end(invite, "declined", ctx.now),
);

export const acceptChange = inviteCommand(
  "acceptChange",
  { revision },
  (ctx, invite, input) => {
    commit(ctx, invite, input.revision);
    return happen(invite, "acceptedChange", ctx.now, { change: null });
  },
  SERVER_ONLY,
);

export const refuseChange = inviteCommand(
  "refuseChange",
  {},
  (ctx, invite) => cancel(invite, "changeRefused", ctx.now),
  SERVER_ONLY,
);

export const withdrawBooking = inviteCommand(
  "withdrawBooking",
  {},
  (ctx, invite) => end(invite, "withdrawn", ctx.now, { late: isLate(invite, ctx.now) }),
  SERVER_ONLY,
);

export const cancelInvite = inviteCommand(
  "cancelInvite",
  { feeSeenCents: z.int().min(0) },
  (ctx, invite, { feeSeenCents }) => {
    const cents = cancellationFee(invite, ctx.now);
    if (cents > feeSeenCents) refuse("fee_has_risen", { cents });
    return cancel(invite, "cancelled", ctx.now);
  },
  SERVER_ONLY,
);

export const completeBooking = inviteCommand("completeBooking", {}, (ctx, invite) =>
  end(invite, "completed", ctx.now),
);

export const reportNoShow = inviteCommand(
  "reportNoShow",
  {},
  (ctx, invite) => end(invite, "noShow", ctx.now, { noShowReport: "contestable" }),
  SERVER_ONLY,
);

export const contestNoShow = inviteCommand(
  "contestNoShow",
  {},
  (ctx, invite) =>
    happen(invite, "contested", ctx.now, {
      noShowReport: "contested",
      owedCents: invite.priceCents,
      inDispute: true,
    }),
  SERVER_ONLY,
);
