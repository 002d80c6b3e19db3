import { z } from "zod";
import type { Context } from "../engine/context";
import { cents, rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { membershipIdOf } from "../people/rows";
import type { Group } from "../people/rows";
import { gameCommand } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { isAvailable } from "./availability";
import { asOf, happen, holdsSlot, leftTheSlot } from "./lifecycle";
import { ownerRecordOf } from "./records";
import { KEEPER_SLOTS } from "./rows";
import { keeperTieIdOf } from "./tie-rows";
import type { KeeperProfile } from "./profile-rows";
import type { Invite, KeeperSlot } from "./rows";
import { saveInvite, tell } from "./save";

declare module "../engine/refusal" {
  interface Refusals {
    too_late_to_invite: true;
    too_many_invites: true;
    keepers_unavailable: true;
    keeper_price_rose: true;
  }
}

export const MAX_OPEN_INVITES = 5;

export function invitesOf(db: Reader, sessionId: string, now: number): Invite[] {
  return db.where("invites", { sessionId }).map((invite) => asOf(invite, now));
}

export function whenAndWhere(game: Session) {
  const { date, startTime, zone, startsAt, endsAt, venueName, lat, lng, revision } = game;
  return { date, startTime, zone, startsAt, endsAt, venueName, lat, lng, revision };
}

/** Stores an unanswered invite at the keeper's own terms, and tells nobody. */
export function newInvite(
  ctx: Context,
  group: Group,
  game: Session,
  slot: KeeperSlot,
  keeper: KeeperProfile,
): Invite {
  return ctx.append("invites", {
    groupId: group.id,
    keeperId: keeper.id,
    sessionId: game.id,
    slot,
    ownerId: group.ownerId,
    ownerRecord: ownerRecordOf(ctx, group.ownerId),
    keeperName: keeper.name,
    organizerName: ctx.get("users", group.ownerId)?.name ?? null,
    groupName: group.name,
    city: group.city,
    gameType: group.gameType,
    ...whenAndWhere(game),
    priceCents: keeper.priceCents,
    lateCancelPercent: keeper.lateCancelPercent,
    payBefore: keeper.payBefore,
    sentAt: ctx.now,
    counterCents: null,
    was: null,
    weeklyId: null,
    monthly: false,
    booking: "sent",
    reason: null,
    acceptedAt: null,
    freeUntil: null,
    endedAt: null,
    late: false,
    change: null,
    checkedIn: false,
    noShowReport: null,
    payment: "open",
    owedCents: 0,
    claimedCents: 0,
    paidCents: 0,
    refundedCents: 0,
    inDispute: false,
    waived: false,
    pastDue: false,
    pix: null,
    stars: null,
    comment: null,
    ratedAt: null,
    ratedBy: null,
    reply: null,
    keeperPhone: null,
    groupPhone: null,
    groupPhoneBy: null,
    blockedByKeeper: false,
    blockedByGroup: false,
    history: [{ event: "sent", at: ctx.now, cents: keeper.priceCents }],
    closed: false,
  });
}

export function send(
  ctx: Context,
  group: Group,
  game: Session,
  slot: KeeperSlot,
  keeper: KeeperProfile,
): void {
  const invite = newInvite(ctx, group, game, slot, keeper);
  for (const step of invite.history) tell(ctx, invite, step);
}

/** Until the kick-off or, for a game that a keeper has let down, until its end. */
export function soughtUntil(game: Session, invites: readonly Invite[]): number {
  const letDown = invites.some(
    (each) => leftTheSlot(each) || each.booking === "noShow" || each.reason === "replaced",
  );
  return letDown ? game.endsAt : game.startsAt;
}

/** A no-show may yet turn up, so their slot is given to another only when the game has no other. */
export const isReplaceable = (invite: Invite, invites: readonly Invite[]) =>
  invite.booking === "noShow" &&
  invites.some((each) => each.slot !== invite.slot && holdsSlot(each));

/**
 * Refuses unless a keeper can still be sought for this slot, and takes it from a no-show, whose
 * report stands. Gives all of the game's invites.
 */
export function needOpenSlot(ctx: Context, game: Session, slot: KeeperSlot): Invite[] {
  if (game.cancelledAt !== null) refuse("game_cancelled");
  const invites = invitesOf(ctx, game.id, ctx.now);
  if (ctx.now >= soughtUntil(game, invites)) refuse("too_late_to_invite");
  const holder = invites.find((each) => each.slot === slot && holdsSlot(each));
  if (!holder) return invites;
  if (!isReplaceable(holder, invites)) refuse("slot_filled");
  saveInvite(
    ctx,
    happen(holder, "replaced", ctx.now, { booking: "cancelled", reason: "replaced" }),
  );
  return invitesOf(ctx, game.id, ctx.now);
}

const choice = z.object({ keeperId: rowId, priceSeenCents: cents });

/** Skips those who are invited already or no longer free, and refuses only if that is everyone. */
export const inviteKeepers = gameCommand(
  { slot: z.literal(KEEPER_SLOTS), keepers: z.array(choice).min(1).max(MAX_OPEN_INVITES) },
  {
    kind: "request",
    news: ["slot_filled"],
    rank: "admin",
    serverOnly: true,
    reads: ({ groupId, sessionId, keepers }, userId) => [
      query("invites", { sessionId }),
      byId("users", userId),
      ...keepers.flatMap(({ keeperId }) => [
        byId("keeperProfiles", keeperId),
        byId("memberships", membershipIdOf(groupId, keeperId)),
        byId("keeperTies", keeperTieIdOf(groupId, keeperId)),
        query("ownerBlocks", { keeperId }),
        query("outsideBookings", { keeperId, closed: false }),
        query("invites", { keeperId, booking: "accepted" }),
      ]),
    ],
    run(ctx, { slot, keepers }, { group, game }) {
      const invites = needOpenSlot(ctx, game, slot);
      const open = invites.filter(({ booking }) => booking === "sent");
      const asked = new Set([...open, ...invites.filter(holdsSlot)].map((each) => each.keeperId));
      let room = MAX_OPEN_INVITES - open.filter((each) => each.slot === slot).length;
      for (const { keeperId, priceSeenCents } of keepers) {
        const keeper = ctx.get("keeperProfiles", keeperId);
        if (!keeper || asked.has(keeperId) || !isAvailable(ctx, keeper, group, game)) continue;
        if (keeper.priceCents > priceSeenCents) refuse("keeper_price_rose");
        if (room-- === 0) refuse("too_many_invites");
        send(ctx, group, game, slot, keeper);
        asked.add(keeperId);
      }
      if (!keepers.some(({ keeperId }) => asked.has(keeperId))) refuse("keepers_unavailable");
    },
  },
);
