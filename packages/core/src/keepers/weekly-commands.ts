import { z } from "zod";
import { command } from "../engine/command";
import { cents, rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import { gamesAhead } from "../schedule/cancel";
import { gameCommand } from "../schedule/game";
import { allows, isRecord, isTheirs } from "./actions";
import { isAvailable } from "./availability";
import { asOf } from "./lifecycle";
import { PAYING, PAYING_STEPS, transferFields } from "./paying";
import { MAX_PRICE_CENTS } from "./profile";
import { saveInvite, tell } from "./save";
import { invitesOf, MAX_OPEN_INVITES, newInvite } from "./sending";
import { endWeekly, freeSlot } from "./weekly";
import { enterWeekly, ofWeekly, weeklyReads } from "./weekly-access";

declare module "../engine/refusal" {
  interface Refusals {
    already_weekly: true;
    no_week_free: true;
  }
}

/** It begins with the first weekly game, from this one on, that the keeper is free for. */
export const offerWeeklyBooking = gameCommand(
  { keeperId: rowId, priceCents: cents.max(MAX_PRICE_CENTS), monthly: z.boolean() },
  {
    kind: "request",
    rank: "admin",
    serverOnly: true,
    run(ctx, { groupId, keeperId, priceCents, monthly }, { group, game: from }) {
      const keeper = ctx.get("keeperProfiles", keeperId) ?? refuse("keepers_unavailable");
      const { seriesId } = from;
      const games = gamesAhead(ctx, groupId, ctx.now).filter(
        (game) => game.seriesId === seriesId && game.ordinal !== null,
      );
      const isOffered = ctx
        .where("invites", { keeperId, booking: "sent" })
        .some(
          (each) =>
            each.weeklyId !== null &&
            asOf(each, ctx.now).booking === "sent" &&
            games.some(({ id }) => id === each.sessionId),
        );
      const isAgreed = ctx
        .where("weeklyBookings", { keeperId, active: true })
        .some((each) => each.seriesId === seriesId);
      if (isOffered || isAgreed) refuse("already_weekly");

      for (const game of games.filter(({ startsAt }) => startsAt >= from.startsAt)) {
        const invites = invitesOf(ctx, game.id, ctx.now);
        const open = invites.filter(({ booking }) => booking === "sent");
        const slot = freeSlot(invites, 1);
        if (!slot || open.filter((each) => each.slot === slot).length >= MAX_OPEN_INVITES) continue;
        if (
          open.some((each) => each.keeperId === keeperId) ||
          !isAvailable(ctx, keeper, group, game)
        )
          continue;
        const terms = { ...keeper, priceCents, payBefore: keeper.payBefore && !monthly };
        const { id } = newInvite(ctx, group, game, slot, terms);
        const offer = ctx.update("invites", id, { weeklyId: id, monthly });
        for (const step of offer.history) tell(ctx, offer, step);
        return;
      }
      refuse("no_week_free");
    },
  },
);

export const endWeeklyBooking = command({
  kind: "request",
  input: ofWeekly,
  serverOnly: true,
  reads: weeklyReads,
  run(ctx, input) {
    const { weekly } = enterWeekly(ctx, input);
    if (weekly.active) endWeekly(ctx, weekly);
  },
});

/** One step of one Pix, for the games that its sender saw. The other side gets one notice, of the total. */
export const settleKeeperMonth = command({
  kind: "record",
  input: ofWeekly.extend({
    step: z.enum(PAYING_STEPS),
    games: z
      .array(z.object({ inviteId: rowId, ...transferFields }))
      .min(1)
      .max(31),
  }),
  reads: (input) => [
    ...weeklyReads(input),
    ...input.games.map(({ inviteId }) => byId("invites", inviteId)),
  ],
  run(ctx, input) {
    const { step, games } = input;
    const { weekly, side } = enterWeekly(ctx, input);
    if (!isTheirs(step, side)) refuse("not_allowed");
    const taken = games.flatMap((game) => {
      const stored = ctx.need("invites", game.inviteId);
      if (stored.weeklyId !== weekly.id) refuse("not_found");
      const invite = saveInvite(ctx, asOf(stored, ctx.now));
      if (!allows(invite, step, side, ctx.now)) {
        ctx.object("keeper_amount_changed");
        if (!isRecord(step)) return [];
      }
      const after = PAYING[step](invite, ctx.now, game);
      return after === invite ? [] : ctx.update("invites", invite.id, after);
    });
    const steps = taken.flatMap(({ history }) => history.slice(-1));
    const total = steps.reduce((sum, each) => sum + (each.cents ?? 0), 0);
    if (taken[0] && steps[0]) tell(ctx, taken[0], { ...steps[0], cents: total });
  },
});
