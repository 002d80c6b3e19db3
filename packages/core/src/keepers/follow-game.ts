import { setHired } from "../attendance/hired";
import { leaveList } from "../attendance/places";
import { setCheckIn } from "../attendance/presence";
import { attendanceIdOf, isOnList } from "../attendance/rows";
import type { Context } from "../engine/context";
import { whenSaved } from "../engine/topic";
import { publicFace } from "../people/profile";
import { membershipIdOf, newMembership } from "../people/rows";
import type { Session } from "../schedule/rows";
import { asOf, cancel, end, engagementOf, happen, holdsSlot, isLate, isLive } from "./lifecycle";
import { hiredMembershipIdOf } from "./rows";
import type { Invite } from "./rows";
import { saveInvite } from "./save";
import { invitesOf, whenAndWhere } from "./sending";
import { tie } from "./ties";

const isWrittenOff = ({ waived, keeperName }: Invite) => waived || keeperName === null;

function following(ctx: Context, invite: Invite, game: Session): Invite {
  const { now } = ctx;
  if (game.cancelledAt !== null) return cancel(invite, "gameCancelled", now);
  const moved = { ...invite, ...whenAndWhere(game), revision: invite.revision };
  const asksMore =
    game.startsAt !== invite.startsAt ||
    game.venueName !== invite.venueName ||
    game.endsAt > invite.endsAt;
  if (!asksMore) return moved;
  const isThere = invite.checkedIn && game.date === invite.date;
  const mustAccept = invite.booking === "accepted" && !isThere && now < game.startsAt;
  const lateness = invite.change === "late" || isLate(invite, now) ? "late" : "early";
  return happen(moved, "changed", now, {
    revision: invite.revision + 1,
    change: mustAccept ? lateness : invite.change,
    was: invite.was ?? engagementOf(invite),
    counterCents: null,
  });
}

/** The report stands, for the night on which it was made. The slot is needed for the new start. */
function freeNoShows(ctx: Context, game: Session): void {
  if (ctx.now >= game.startsAt) return;
  for (const invite of invitesOf(ctx, game.id, ctx.now)) {
    if (invite.booking !== "noShow") continue;
    saveInvite(
      ctx,
      happen(invite, "postponed", ctx.now, { booking: "cancelled", reason: "postponed" }),
    );
  }
}

/** A booking can be completed from check-in. If its game is then postponed, it is yet to be played. */
function reopened(invite: Invite, game: Session, now: number): Invite {
  const postponed = game.date !== invite.date && now < game.startsAt && game.cancelledAt === null;
  if (invite.booking !== "completed" || !postponed || isWrittenOff(invite)) return invite;
  return { ...invite, booking: "accepted", endedAt: null };
}

const whatKeepersSee = (game: Session) => JSON.stringify([whenAndWhere(game), game.cancelledAt]);

export const invitesFollowGame = whenSaved("sessions", (ctx, game, before) => {
  if (!before || whatKeepersSee(game) === whatKeepersSee(before)) return;
  freeNoShows(ctx, game);
  const invites = invitesOf(ctx, game.id, ctx.now).map((each) => reopened(each, game, ctx.now));
  for (const invite of invites.filter(isLive)) saveInvite(ctx, following(ctx, invite, game));
});

/** Turning up accepts a change, and overturns a no-show that was reported before it synced. */
function arrived(invite: Invite, now: number): Invite {
  if (invite.change) return happen(invite, "acceptedChange", now, { change: null });
  if (invite.booking !== "noShow" || isWrittenOff(invite)) return invite;
  const inDispute = invite.inDispute && invite.noShowReport !== "contested";
  return end(invite, "completed", now, { noShowReport: null, inDispute });
}

/** A check-in that syncs late still answers a change, or a no-show, unless the slot has been taken. */
function reinstate(ctx: Context, sessionId: string, keeperId: string): void {
  const invites = invitesOf(ctx, sessionId, ctx.now);
  const [last] = invites
    .filter((each) => each.keeperId === keeperId && each.acceptedAt !== null)
    .sort((a, b) => b.sentAt - a.sentAt);
  if (!last || isWrittenOff(last)) return;
  if (last.reason !== "changeUnanswered" && last.reason !== "replaced") return;
  const rivals = ctx
    .where("invites", { sessionId })
    .filter(
      (each) => each.id !== last.id && (each.slot === last.slot || each.keeperId === keeperId),
    );
  if (rivals.some(holdsSlot)) return;
  for (const rival of rivals.map((each) => asOf(each, ctx.now))) {
    if (rival.booking === "sent") saveInvite(ctx, cancel(rival, "filled", ctx.now));
  }
  if (last.reason === "replaced") {
    saveInvite(ctx, arrived({ ...last, booking: "noShow", reason: null }, ctx.now));
    return;
  }
  const moved = { ...last, ...whenAndWhere(ctx.need("sessions", sessionId)) };
  const patch = { booking: "accepted", reason: null, endedAt: null, late: false } as const;
  saveInvite(
    ctx,
    happen(moved, "acceptedChange", ctx.now, { ...patch, owedCents: last.priceCents }),
  );
}

export const invitesFollowCheckIn = whenSaved("attendances", (ctx, attendance, before) => {
  const { checkedIn, membershipId, sessionId } = attendance;
  if (checkedIn === (before?.checkedIn ?? false)) return;
  const keeperId = ctx.get("memberships", membershipId)?.keeperId;
  if (!keeperId) return;
  if (checkedIn) reinstate(ctx, sessionId, keeperId);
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

/** A member who is hired plays as the keeper: their place is freed and their check-in moves over. */
function giveUpOwnPlace(ctx: Context, game: Session, { groupId, keeperId }: Invite): void {
  const me = ctx.get("memberships", membershipIdOf(groupId, keeperId));
  const own = me && ctx.get("attendances", attendanceIdOf(game.id, me.id));
  if (!me || !own) return;
  if (isOnList(own)) leaveList(ctx, game, own, "cleared");
  if (!own.checkedIn) return;
  const place = { group: ctx.need("groups", groupId), game, me };
  setCheckIn(ctx, place, me, false);
  setCheckIn(ctx, place, ctx.need("memberships", hiredMembershipIdOf(groupId, keeperId)), true);
}

export const listFollowsBookings = whenSaved("invites", (ctx, invite, before) => {
  // One that is booked as it is made, as from a call, has no earlier state.
  if (invite.booking === (before?.booking ?? "sent") || ctx.guessing) return;
  const game = ctx.get("sessions", invite.sessionId);
  if (!game) return;
  if (invite.booking === "completed") tie(ctx, invite.groupId, invite.keeperId, { hired: true });
  if (holdsSlot(invite) === (!!before && holdsSlot(before))) return;
  if (holdsSlot(invite)) {
    enrol(ctx, invite);
    giveUpOwnPlace(ctx, game, invite);
  }
  setHired(ctx, game, hiredMembershipIdOf(invite.groupId, invite.keeperId), holdsSlot(invite));
});
