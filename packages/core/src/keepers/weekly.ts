// A weekly booking is offered as an invite to its first game. Once that is accepted, each game of
// the series gets an ordinary booking of its own, which lives by the same rules as any other.
import type { Context } from "../engine/context";
import { DAY } from "../engine/time";
import { whenSaved } from "../engine/topic";
import { notify } from "../notices/notify";
import { adminsOf } from "../people/access";
import { gamesAhead } from "../schedule/cancel";
import type { Session } from "../schedule/rows";
import { accepted } from "./accepting";
import { isBooked } from "./availability";
import { asOf, cancel, engagementOf, holdsSlot, isLate } from "./lifecycle";
import { aboutInvite } from "./notices";
import { isBlocked, KEEPER_SLOTS } from "./rows";
import type { Invite, KeeperSlot } from "./rows";
import { saveInvite } from "./save";
import { invitesOf, newInvite } from "./sending";
import { weeklyNotices } from "./weekly-notices";
import type { WeeklyBooking } from "./weekly-rows";
import { isAsAgreed, openWeeks, weeklyEngagementOf } from "./weeks";

/** A keeper who was told that a game is off may have made other plans by then. */
const ASKED_AGAIN_WITHIN = DAY;

/** A slot that nobody holds: best one that nobody is asked for either, and the usual one. */
export function freeSlot(invites: readonly Invite[], usual: KeeperSlot): KeeperSlot | undefined {
  const has = (slot: KeeperSlot, test: (invite: Invite) => boolean) =>
    invites.some((each) => each.slot === slot && test(each));
  const free = [usual, ...KEEPER_SLOTS].filter((slot) => !has(slot, holdsSlot));
  return free.find((slot) => !has(slot, ({ booking }) => booking === "sent")) ?? free[0];
}

function tellBoth(
  ctx: Context,
  weekly: WeeklyBooking,
  kind: keyof typeof weeklyNotices,
  game?: Pick<Session, "date" | "startTime">,
) {
  const facts = {
    ...aboutInvite(ctx.need("invites", weekly.id)),
    ...(game && { date: game.date, startTime: game.startTime }),
    ...(game && kind === "keeper_weekly_ended" && { callsOff: true }),
    weeklyId: weekly.id,
  };
  const keeper =
    ctx.get("users", weekly.keeperId)?.deletedAt === null ? [{ userId: weekly.keeperId }] : [];
  notify(ctx, [...keeper, ...adminsOf(ctx, weekly.groupId)], weeklyNotices[kind], facts);
}

function bookWeek(ctx: Context, weekly: WeeklyBooking, game: Session): void {
  const {
    id: weeklyId,
    keeperId,
    agreed,
    monthly,
    priceCents,
    lateCancelPercent,
    payBefore,
  } = weekly;
  const isOne = game.seriesId === weekly.seriesId && (game.ordinal ?? -1) >= weekly.fromOrdinal;
  if (!isOne || game.cancelledAt !== null || ctx.now >= game.startsAt) return;
  const invites = invitesOf(ctx, game.id, ctx.now);
  const earlier = invites.filter((each) => each.weeklyId === weeklyId);
  const wasSkipped = earlier.some(({ reason }) => reason !== "gameCancelled");
  if (wasSkipped || invites.some((each) => each.keeperId === keeperId && holdsSlot(each))) return;

  const keeper = ctx.need("keeperProfiles", keeperId);
  const slot = freeSlot(invites, weekly.slot);
  if (!slot || keeper.blockedDates.includes(game.date) || isBooked(ctx, keeper, game)) {
    tellBoth(ctx, weekly, "keeper_week_missed", game);
    return;
  }
  const terms = { ...keeper, priceCents, lateCancelPercent, payBefore };
  const fresh = newInvite(ctx, ctx.need("groups", game.groupId), game, slot, terms);
  const booked = accepted(
    ctx,
    { ...fresh, weeklyId, monthly, history: [] },
    fresh.revision,
    "bookedWeekly",
  );
  const differs = !isAsAgreed(weeklyEngagementOf(game), agreed);
  const { weekday: _, ...usual } = agreed;
  const was = differs ? { ...engagementOf(game), ...usual } : null;
  const isBack = earlier.length > 0;
  const mustAccept = differs || (isBack && game.startsAt - ctx.now < ASKED_AGAIN_WITHIN);
  saveInvite(ctx, { ...booked, was, change: mustAccept ? "early" : null });
  if (isBack) {
    notify(ctx, [{ userId: keeperId }], weeklyNotices.keeper_week_back, {
      ...aboutInvite(booked),
      weeklyId,
    });
  }
}

/** A game within three hours stands, so that ending is no way round a late fee or mark. */
export function endWeekly(
  ctx: Context,
  weekly: WeeklyBooking,
  { keepingGames = false } = {},
): void {
  ctx.update("weeklyBookings", weekly.id, { active: false, proposal: null });
  const calledOff = (keepingGames ? [] : openWeeks(ctx, weekly.id))
    .map((stored) => asOf(stored, ctx.now))
    .filter(
      (week) => week.booking === "accepted" && week.change !== "late" && !isLate(week, ctx.now),
    );
  for (const week of calledOff) saveInvite(ctx, cancel(week, "weeklyEnded", ctx.now));
  tellBoth(ctx, weekly, "keeper_weekly_ended", calledOff[0]);
}

const weekliesOf = (ctx: Context, groupId: string) =>
  ctx.guessing ? [] : ctx.where("weeklyBookings", { groupId, active: true });

function begin(ctx: Context, offer: Invite): void {
  const { id, groupId, keeperId, slot, priceCents, lateCancelPercent, payBefore, monthly } = offer;
  const { seriesId, ordinal } = ctx.need("sessions", offer.sessionId);
  const weekly = ctx.insert("weeklyBookings", {
    ...{ id, groupId, keeperId, seriesId, slot, priceCents, lateCancelPercent, payBefore, monthly },
    fromOrdinal: ordinal ?? 0,
    agreed: weeklyEngagementOf(offer),
    proposal: null,
    active: true,
  });
  for (const game of gamesAhead(ctx, groupId, ctx.now)) bookWeek(ctx, weekly, game);
}

export const weekliesFollowOffers = whenSaved("invites", (ctx, invite, before) => {
  if (ctx.guessing || invite.weeklyId !== invite.id || !before) return;
  if (before.booking === "sent" && invite.booking === "accepted") begin(ctx, invite);
  const weekly = isBlocked(invite) && !isBlocked(before) && ctx.get("weeklyBookings", invite.id);
  if (weekly && weekly.active) endWeekly(ctx, weekly);
});

export const weekliesFollowGames = whenSaved("sessions", (ctx, game, before) => {
  const isNewOrBack = game.cancelledAt === null && before?.cancelledAt !== null;
  if (!isNewOrBack || game.ordinal === null) return;
  for (const weekly of weekliesOf(ctx, game.groupId)) bookWeek(ctx, weekly, game);
});

export const weekliesEndWithTheirDay = whenSaved("series", (ctx, series, before) => {
  if (!series.ended || before?.ended !== false) return;
  for (const weekly of weekliesOf(ctx, series.groupId)) {
    if (weekly.seriesId === series.id) endWeekly(ctx, weekly);
  }
});

export const weekliesEndWithTheirGroup = whenSaved("groups", (ctx, group, before) => {
  if (!group.archived || before?.archived !== false) return;
  for (const weekly of weekliesOf(ctx, group.id)) endWeekly(ctx, weekly);
});
