import { setHired } from "../attendance/hired";
import type { Context } from "../engine/context";
import { whenSaved } from "../engine/topic";
import { publicFace } from "../people/profile";
import { newMembership } from "../people/rows";
import type { Session } from "../schedule/rows";
import { asOf, cancel, end, happen, holdsSlot, isLate, isLive } from "./lifecycle";
import { hiredMembershipIdOf } from "./rows";
import type { Invite } from "./rows";
import { saveInvite } from "./save";
import { invitesOf, whenAndWhere } from "./sending";
import { tie } from "./ties";

function following(invite: Invite, game: Session, now: number): Invite {
  if (game.cancelledAt !== null) return cancel(invite, "gameCancelled", now);
  const moved = { ...invite, ...whenAndWhere(game) };
  if (game.revision === invite.revision) return moved;
  const mustAccept = invite.booking === "accepted" && !invite.checkedIn;
  const lateness = invite.change === "late" || isLate(invite, now) ? "late" : "early";
  return happen(moved, "changed", now, { change: mustAccept ? lateness : null });
}

const whatKeepersSee = (game: Session) => JSON.stringify([whenAndWhere(game), game.cancelledAt]);

export const invitesFollowGame = whenSaved("sessions", (ctx, game, before) => {
  if (!before || whatKeepersSee(game) === whatKeepersSee(before)) return;
  for (const invite of invitesOf(ctx, game.id, ctx.now).filter(isLive)) {
    saveInvite(ctx, following(invite, game, ctx.now));
  }
});

/** Turning up accepts a change, and overturns a no-show that was reported before it synced. */
function arrived(invite: Invite, now: number): Invite {
  if (invite.change) return happen(invite, "acceptedChange", now, { change: null });
  if (invite.booking !== "noShow" || invite.waived) return invite;
  const inDispute = invite.inDispute && invite.noShowReport !== "contested";
  return end(invite, "completed", now, { noShowReport: null, inDispute });
}

export const invitesFollowCheckIn = whenSaved("attendances", (ctx, attendance, before) => {
  const { checkedIn, membershipId, sessionId } = attendance;
  if (checkedIn === (before?.checkedIn ?? false)) return;
  const keeperId = ctx.get("memberships", membershipId)?.keeperId;
  if (!keeperId) return;
  for (const stored of ctx.where("invites", { sessionId })) {
    const invite = asOf(stored, ctx.now);
    if (invite.keeperId !== keeperId || !holdsSlot(invite)) continue;
    saveInvite(ctx, { ...(checkedIn ? arrived(invite, ctx.now) : invite), checkedIn });
  }
});

function enrol(ctx: Context, { groupId, keeperId }: Invite): void {
  const id = hiredMembershipIdOf(groupId, keeperId);
  if (ctx.get("memberships", id)) return;
  const face = { ...publicFace(ctx.need("users", keeperId)), position: "GK" } as const;
  ctx.insert(
    "memberships",
    newMembership({ id, groupId, keeperId, kind: "keeper", ...face, joinedAt: ctx.now }),
  );
}

export const listFollowsBookings = whenSaved("invites", (ctx, invite, before) => {
  if (!before || invite.booking === before.booking || ctx.guessing) return;
  const game = ctx.get("sessions", invite.sessionId);
  if (!game) return;
  if (invite.booking === "completed") tie(ctx, invite.groupId, invite.keeperId, { hired: true });
  if (holdsSlot(invite) === holdsSlot(before)) return;
  if (holdsSlot(invite)) enrol(ctx, invite);
  setHired(ctx, game, hiredMembershipIdOf(invite.groupId, invite.keeperId), holdsSlot(invite));
});
