import { z } from "zod";
import { command } from "../engine/command";
import type { Context } from "../engine/context";
import { cents, rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { MINUTE } from "../engine/time";
import { whenSaved } from "../engine/topic";
import { accepted } from "../keepers/accepting";
import { clash, isBooked, isRuledOut } from "../keepers/availability";
import { holdsSlot } from "../keepers/lifecycle";
import { aboutInvite } from "../keepers/notices";
import { KEEPER_DEFAULTS, newKeeperProfile } from "../keepers/profile";
import { keeperTieIdOf } from "../keepers/tie-rows";
import type { KeeperProfile } from "../keepers/profile-rows";
import type { Invite } from "../keepers/rows";
import { saveInvite } from "../keepers/save";
import { invitesOf, newInvite, whenAndWhere } from "../keepers/sending";
import { aboutGame } from "../notices/facts";
import { notify } from "../notices/notify";
import { adminsOf, groupCommand, ofGroup } from "../people/access";
import { whenErased } from "../people/erasure";
import { profileOf } from "../people/profile";
import { membershipIdOf } from "../people/rows";
import type { Group } from "../people/rows";
import type { Session } from "../schedule/rows";
import { callFields, dropOffer } from "./calling";
import { marketNotices } from "./notices";
import { offerer, offerIdOf, stateOf } from "./rows";
import type { Call } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    call_changed: true;
    call_not_for_you: true;
    too_many_offers: true;
    offer_gone: true;
  }
}

export const RELEASE_WITHIN_MIN = 15;
const MAX_OFFERS = 30;

interface Opening {
  call: Call;
  group: Group;
  game: Session;
}

/** Whoever has the call's id has its link, or has it on their board. */
function openingOf(ctx: Context, callId: string): Opening {
  const call = ctx.need("calls", callId);
  const state = stateOf(call, ctx.now);
  if (state !== "open") refuse(state === "filled" ? "slot_filled" : "call_closed");
  const { groupId, sessionId } = call;
  ctx.preload([
    byId("groups", groupId),
    byId("sessions", sessionId),
    query("invites", { sessionId }),
  ]);
  return { call, group: ctx.need("groups", groupId), game: ctx.need("sessions", sessionId) };
}

/** Someone with no profile gets a paused one with no key: nobody finds them until they fill it in. */
function profileFor(ctx: Context<string>, { call, group }: Opening): KeeperProfile {
  const user = profileOf(ctx);
  const known = ctx.get("keeperProfiles", user.id);
  if (known) return known;
  ctx.update("users", user.id, { isGoalkeeperFreelancer: true });
  const { city, state } = group;
  const fields = { ...KEEPER_DEFAULTS, city, state, priceCents: call.priceCents, paused: true };
  return ctx.insert(
    "keeperProfiles",
    newKeeperProfile(user, { ...fields, pixKey: "", payeeName: user.name }),
  );
}

const gameSeen = { callId: rowId, revision: z.int().min(0), endsAt: z.int() };

const keeperReads = ({ callId }: { callId: string }, keeperId: string) => [
  byId("calls", callId),
  byId("users", keeperId),
  byId("keeperProfiles", keeperId),
  query("ownerBlocks", { keeperId }),
  query("offers", { keeperId }),
  query("offers", { callId }),
  query("outsideBookings", { keeperId, closed: false }),
  query("invites", { keeperId, booking: "accepted" }),
  query("invites", { keeperId, booking: "sent" }),
];

/** Their hours and cities do not count here: they have chosen this game themselves. */
function answerCall(ctx: Context<string>, seen: z.output<z.ZodObject<typeof gameSeen>>) {
  const opening = openingOf(ctx, seen.callId);
  const { group, game } = opening;
  if (seen.revision !== game.revision || seen.endsAt !== game.endsAt) refuse("game_changed_again");
  const keeper = profileFor(ctx, opening);
  const theirs = invitesOf(ctx, game.id, ctx.now).filter(({ keeperId }) => keeperId === keeper.id);
  const released = theirs.some(
    ({ freeUntil, reason }) => freeUntil !== null && reason === "cancelled",
  );
  if (released || isRuledOut(ctx, group, keeper.id)) refuse("call_not_for_you");
  if (theirs.some(holdsSlot) || isBooked(ctx, keeper, game)) refuse("keeper_busy");
  return { opening, keeper };
}

type Terms = Pick<Invite, "priceCents"> &
  Partial<Pick<Invite, "freeUntil" | "lateCancelPercent" | "payBefore">>;

const ONE_GAME = { weeklyId: null, monthly: false };

/** An invite to the same game that the keeper had not answered becomes the booking, with its chat. */
function book(ctx: Context, { call, group, game }: Opening, keeper: KeeperProfile, terms: Terms) {
  const invite =
    invitesOf(ctx, game.id, ctx.now).find(
      ({ keeperId, booking }) => keeperId === keeper.id && booking === "sent",
    ) ?? newInvite(ctx, group, game, call.slot, { ...keeper, priceCents: terms.priceCents });
  ctx.remove("offers", offerIdOf(call.id, keeper.id));
  const agreed = { ...invite, ...whenAndWhere(game), ...terms, slot: call.slot, ...ONE_GAME };
  return saveInvite(ctx, accepted(ctx, agreed, agreed.revision));
}

function isStranger(ctx: Context, { group, game }: Opening, keeperId: string): boolean {
  const tie = ctx.get("keeperTies", keeperTieIdOf(group.id, keeperId));
  const member = ctx.get("memberships", membershipIdOf(group.id, keeperId));
  const invited = ctx
    .where("invites", { sessionId: game.id })
    .some((each) => each.keeperId === keeperId);
  return !(tie?.hired || tie?.favourite || member?.active || invited);
}

export const takeCall = command({
  kind: "request",
  news: ["slot_filled", "call_closed"],
  serverOnly: true,
  input: z.object({ ...gameSeen, priceSeenCents: cents }),
  reads: keeperReads,
  run(ctx, input) {
    const { opening, keeper } = answerCall(ctx, input);
    const { choosing, priceCents } = opening.call;
    if (choosing || priceCents < input.priceSeenCents) refuse("call_changed");
    const stranger = isStranger(ctx, opening, keeper.id);
    const freeUntil = stranger ? ctx.now + RELEASE_WITHIN_MIN * MINUTE : null;
    book(ctx, opening, keeper, { priceCents, freeUntil });
  },
});

/** At the call's price or another. A second offer takes the place of the first. */
export const offerOnCall = command({
  kind: "request",
  news: ["slot_filled", "call_closed"],
  serverOnly: true,
  input: z.object({ ...gameSeen, cents: callFields.shape.priceCents }),
  reads: keeperReads,
  run(ctx, { callId, cents, ...seen }) {
    const { opening, keeper } = answerCall(ctx, { callId, ...seen });
    const { group, game } = opening;
    const id = offerIdOf(callId, keeper.id);
    const { date, startTime, venueName, startsAt, endsAt } = game;
    const offer = {
      ...{ id, callId, groupId: group.id, keeperId: keeper.id, cents, offeredAt: ctx.now },
      keeper: offerer.parse(keeper),
      ...{ groupName: group.name, date, startTime, venueName, startsAt, endsAt },
    };
    const earlier = ctx.get("offers", id);
    if (earlier?.cents === cents) return;
    if (earlier) ctx.update("offers", id, offer);
    else if (ctx.where("offers", { callId }).length >= MAX_OFFERS) refuse("too_many_offers");
    else ctx.insert("offers", offer);
    const facts = { ...aboutGame(game), callId, cents };
    notify(ctx, adminsOf(ctx, group.id), marketNotices.call_offered, facts);
  },
});

export const withdrawOffer = command({
  kind: "request",
  news: ["offer_gone"],
  serverOnly: true,
  input: z.object({ callId: rowId }),
  reads: ({ callId }, userId) => [byId("offers", offerIdOf(callId, userId))],
  run(ctx, { callId }) {
    const offer = ctx.get("offers", offerIdOf(callId, ctx.userId)) ?? refuse("offer_gone");
    ctx.remove("offers", offer.id);
  },
});

const offerIn = (ctx: Context, groupId: string, offerId: string) =>
  ofGroup(ctx.get("offers", offerId) ?? refuse("offer_gone"), groupId);

export const acceptOffer = groupCommand(
  { offerId: rowId, centsSeen: cents },
  {
    kind: "request",
    news: ["slot_filled", "offer_gone"],
    rank: "admin",
    serverOnly: true,
    reads: ({ offerId }) => [byId("offers", offerId)],
    run(ctx, { groupId, offerId, centsSeen }) {
      const {
        callId,
        keeperId,
        cents: priceCents,
        keeper: offered,
      } = offerIn(ctx, groupId, offerId);
      if (priceCents > centsSeen) refuse("keeper_price_rose");
      ctx.preload(keeperReads({ callId }, keeperId));
      const opening = openingOf(ctx, callId);
      const keeper = ctx.need("keeperProfiles", keeperId);
      if (isRuledOut(ctx, opening.group, keeperId) || isBooked(ctx, keeper, opening.game))
        refuse("keepers_unavailable");
      const invite = book(ctx, opening, keeper, {
        priceCents,
        lateCancelPercent: offered.lateCancelPercent,
        payBefore: offered.payBefore,
      });
      const facts = { ...aboutInvite(invite), venueName: invite.venueName, cents: priceCents };
      notify(ctx, [{ userId: keeperId }], marketNotices.call_won, facts);
    },
  },
);

export const declineOffer = groupCommand(
  { offerId: rowId },
  {
    kind: "request",
    news: ["offer_gone"],
    rank: "admin",
    serverOnly: true,
    reads: ({ offerId }) => [byId("offers", offerId)],
    run: (ctx, { groupId, offerId }) =>
      dropOffer(ctx, offerIn(ctx, groupId, offerId), "offer_passed_over"),
  },
);

/** A keeper may offer for several games at one hour. The first booking takes the others back. */
export const offersFollowBookings = whenSaved("invites", (ctx, invite, before) => {
  if (ctx.guessing || !holdsSlot(invite) || (before && holdsSlot(before))) return;
  const gapMin = ctx.get("keeperProfiles", invite.keeperId)?.gapMin ?? 0;
  for (const offer of ctx.where("offers", { keeperId: invite.keeperId })) {
    if (clash(offer, invite, gapMin)) ctx.remove("offers", offer.id);
  }
});

export const eraseOffers = whenErased((ctx, keeperId) => {
  for (const { id } of ctx.where("offers", { keeperId })) ctx.remove("offers", id);
});
