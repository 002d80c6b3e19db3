import { z } from "zod";
import { command } from "../engine/command";
import type { Context } from "../engine/context";
import { cents } from "../engine/fields";
import { refuse } from "../engine/refusal";
import { notify } from "../notices/notify";
import { adminsOf } from "../people/access";
import { asOf, happen } from "./lifecycle";
import { aboutInvite } from "./notices";
import { MAX_PRICE_CENTS } from "./profile";
import type { InviteSide } from "./rows";
import { saveInvite } from "./save";
import { enterWeekly, ofWeekly, weeklyReads } from "./weekly-access";
import { weeklyNotices } from "./weekly-notices";
import type { WeeklyBooking } from "./weekly-rows";
import { openWeeks } from "./weeks";

const price = cents.max(MAX_PRICE_CENTS);

function tellOtherSide(
  ctx: Context,
  { weekly, side }: { weekly: WeeklyBooking; side: InviteSide },
  kind: Extract<keyof typeof weeklyNotices, `keeper_price_${string}`>,
  amount: number,
): void {
  if (ctx.guessing) return;
  const to = side === "group" ? [{ userId: weekly.keeperId }] : adminsOf(ctx, weekly.groupId);
  const about = aboutInvite(ctx.need("invites", weekly.id));
  notify(ctx, to, weeklyNotices[kind], {
    ...about,
    weeklyId: weekly.id,
    tab: "weekly",
    cents: amount,
  });
}

/** It replaces whatever was proposed before. Today's price takes a proposal back. */
export const proposeWeeklyPrice = command({
  kind: "request",
  input: ofWeekly.extend({ cents: price }),
  reads: weeklyReads,
  run(ctx, input) {
    const entered = enterWeekly(ctx, input);
    const { weekly, side } = entered;
    if (!weekly.active) refuse("invite_moved_on");
    if (weekly.proposal?.cents === input.cents) return;
    const proposal = input.cents === weekly.priceCents ? null : { cents: input.cents, by: side };
    ctx.update("weeklyBookings", weekly.id, { proposal });
    if (proposal) tellOtherSide(ctx, entered, "keeper_price_proposed", proposal.cents);
  },
});

/** A game that has begun, or been paid for, keeps the price that it had. */
function reprice(ctx: Context, weekly: WeeklyBooking, priceCents: number): void {
  ctx.update("weeklyBookings", weekly.id, { priceCents });
  for (const week of openWeeks(ctx, weekly.id).map((stored) => asOf(stored, ctx.now))) {
    const isAhead = week.booking === "accepted" && ctx.now < week.startsAt;
    if (!isAhead || week.paidCents + week.claimedCents > 0) continue;
    const patch = { priceCents, owedCents: priceCents };
    saveInvite(ctx, happen(week, "repriced", ctx.now, patch, week.priceCents));
  }
}

export const answerWeeklyPrice = command({
  kind: "request",
  input: ofWeekly.extend({ cents: price, accept: z.boolean() }),
  serverOnly: true,
  reads: weeklyReads,
  run(ctx, input) {
    const entered = enterWeekly(ctx, input);
    const { weekly, side } = entered;
    const { proposal } = weekly;
    // Another admin, or another phone, has said the same.
    if (!proposal && input.accept === (weekly.priceCents === input.cents)) return;
    if (proposal?.cents !== input.cents) refuse("keeper_amount_changed");
    if (proposal.by === side) refuse("not_allowed");
    ctx.update("weeklyBookings", weekly.id, { proposal: null });
    if (input.accept) reprice(ctx, weekly, input.cents);
    tellOtherSide(
      ctx,
      entered,
      input.accept ? "keeper_price_agreed" : "keeper_price_refused",
      input.cents,
    );
  },
});
