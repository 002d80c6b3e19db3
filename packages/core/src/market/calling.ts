import { z } from "zod";
import type { Context } from "../engine/context";
import { newRowId, rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { DAY, MINUTE } from "../engine/time";
import { timer, whenSaved } from "../engine/topic";
import { townOf, weekSpanOf } from "../keepers/availability";
import { holdsSlot } from "../keepers/lifecycle";
import { keeperProfileFields } from "../keepers/profile";
import { KEEPER_SLOTS } from "../keepers/rows";
import { invitesOf, needOpenSlot, soughtUntil } from "../keepers/sending";
import { notify } from "../notices/notify";
import { groupCommand, ofGroup } from "../people/access";
import { gameCommand } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { marketNotices } from "./notices";
import { CALL_STATES, stateOf } from "./rows";
import type { Call, CallState, Offer } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    call_closed: true;
    too_many_calls: true;
  }
}

const MAX_CALLS_A_GAME = 10;

/** So that one group cannot flood a town's keepers. Its further calls are only on the board. */
const ANNOUNCED_A_DAY = 5;

export const callFields = z.object({
  priceCents: keeperProfileFields.shape.priceCents,
  choosing: z.boolean(),
  listed: z.boolean(),
});

export type CallFields = z.output<typeof callFields>;

/** A call for a game that lost its keeper outlasts the kick-off, but not so long that little is left to play. */
const OPEN_INTO_THE_GAME = 30 * MINUTE;

function timesOf(ctx: Context, game: Session) {
  const { id: sessionId, date, startsAt, endsAt } = game;
  const closesAt = Math.min(
    soughtUntil(game, invitesOf(ctx, sessionId, ctx.now)),
    Math.max(startsAt, ctx.now) + OPEN_INTO_THE_GAME,
  );
  return { date, startsAt, endsAt, span: weekSpanOf(game), closesAt };
}

export function dropOffer(ctx: Context, offer: Offer, why: "offer_passed_over" | "offer_outdated") {
  const { callId, keeperId, date, startTime, venueName, cents } = offer;
  ctx.remove("offers", offer.id);
  notify(ctx, [{ userId: keeperId }], marketNotices[why], {
    callId,
    date,
    startTime,
    venueName,
    cents,
  });
}

function end(ctx: Context, { id: callId }: Call, state: Exclude<CallState, "open">): void {
  ctx.update("calls", callId, { state });
  for (const offer of ctx.where("offers", { callId })) dropOffer(ctx, offer, "offer_passed_over");
}

const openCallsOf = (ctx: Context, sessionId: string) =>
  ctx.where("calls", { sessionId }).filter(({ state }) => state === "open");

/** The device makes the id, so that the link can be shared in the same tap. Sent again, it edits. */
export const openCall = gameCommand(
  { callId: newRowId, slot: z.literal(KEEPER_SLOTS), ...callFields.shape },
  {
    kind: "request",
    news: ["slot_filled"],
    rank: "admin",
    serverOnly: true,
    reads: ({ callId, sessionId }) => [
      byId("calls", callId),
      query("calls", { sessionId }),
      query("invites", { sessionId }),
    ],
    run(ctx, { callId, slot, priceCents, choosing, listed }, { group, game }) {
      needOpenSlot(ctx, game, slot);
      const all = ctx.where("calls", { sessionId: game.id });
      const inSlot = all.filter((call) => call.slot === slot);
      // Two admins may each have shared a link. Both work, and the board shows the slot once.
      for (const { id } of listed ? inSlot : []) {
        if (id !== callId) ctx.update("calls", id, { listed: false });
      }
      const known = inSlot.find(({ id }) => id === callId);
      if (known) {
        if (stateOf(known, ctx.now) !== "open") refuse("call_closed");
        ctx.update("calls", callId, { priceCents, choosing, listed });
        return;
      }
      if (all.length >= MAX_CALLS_A_GAME) refuse("too_many_calls");
      ctx.insert("calls", {
        ...{ id: callId, groupId: group.id, sessionId: game.id, slot },
        ...{ priceCents, choosing, listed, town: townOf(group) },
        ...timesOf(ctx, game),
        announced: false,
        state: "open",
        openedAt: ctx.now,
      });
    },
  },
);

export const closeCall = groupCommand(
  { callId: rowId },
  {
    kind: "request",
    news: ["slot_filled"],
    rank: "admin",
    serverOnly: true,
    reads: ({ callId }) => [byId("calls", callId), query("offers", { callId })],
    run(ctx, { groupId, callId }) {
      const call = ofGroup(ctx.get("calls", callId), groupId);
      if (call.state === "filled") refuse("slot_filled");
      end(ctx, call, "closed");
    },
  },
);

/** However the slot was filled. A call never opens again: its link may have gone too far. */
export const callsFollowBookings = whenSaved("invites", (ctx, invite, before) => {
  if (ctx.guessing || !holdsSlot(invite) || (before && holdsSlot(before))) return;
  for (const call of openCallsOf(ctx, invite.sessionId)) {
    if (call.slot === invite.slot) end(ctx, call, "filled");
  }
});

export const callsFollowGame = whenSaved("sessions", (ctx, game, before) => {
  if (!before || ctx.guessing) return;
  const calledOff = game.cancelledAt !== null && before.cancelledAt === null;
  if (!calledOff && game.revision === before.revision && game.endsAt === before.endsAt) return;
  for (const call of ctx.where("calls", { groupId: game.groupId, state: "open" })) {
    if (call.sessionId !== game.id) continue;
    if (calledOff || stateOf(call, ctx.now) !== "open") {
      end(ctx, call, "closed");
      continue;
    }
    ctx.update("calls", call.id, timesOf(ctx, game));
    for (const offer of ctx.where("offers", { callId: call.id }))
      dropOffer(ctx, offer, "offer_outdated");
  }
});

export const callsFollowGroup = whenSaved("groups", (ctx, group, before) => {
  if (!before || ctx.guessing) return;
  const archived = group.archived && !before.archived;
  if (!archived && townOf(group) === townOf(before)) return;
  for (const call of ctx.where("calls", { groupId: group.id, state: "open" })) {
    if (archived) end(ctx, call, "closed");
    else ctx.update("calls", call.id, { town: townOf(group) });
  }
});

export const closeCalls = timer("calls", {
  dueAt: ({ state, closesAt }) => (state === "open" ? closesAt : null),
  run: (ctx, call) => end(ctx, call, "closed"),
});

/** The server finds the keepers, with the search, since a rule cannot rank a whole town. */
export function announceCall(ctx: Context, callId: string, keeperIds: readonly string[]): void {
  const call = ctx.get("calls", callId);
  if (!call?.listed || call.announced || stateOf(call, ctx.now) !== "open") return;
  const { groupId } = call;
  ctx.preload(CALL_STATES.map((state) => query("calls", { groupId, state })));
  const lately = CALL_STATES.flatMap((state) => ctx.where("calls", { groupId, state })).filter(
    ({ announced, openedAt }) => announced && openedAt > ctx.now - DAY,
  );
  ctx.update("calls", callId, { announced: true });
  if (lately.length >= ANNOUNCED_A_DAY) return;
  const { date, startTime, venueName } = ctx.need("sessions", call.sessionId);
  const asked = ctx.where("invites", { sessionId: call.sessionId }).map(({ keeperId }) => keeperId);
  const people = keeperIds.filter((id) => !asked.includes(id)).map((userId) => ({ userId }));
  const facts = { callId, date, startTime, venueName, cents: call.priceCents };
  notify(ctx, people, marketNotices.call_listed, facts);
}
