import type { Context } from "../engine/context";
import { commit } from "./accepting";
import { isPromisedElsewhere } from "./availability";
import { cancel, happen } from "./lifecycle";
import type { Invite } from "./rows";
import { saveInvite } from "./save";
import { endWeekly } from "./weekly";
import type { WeeklyBooking } from "./weekly-rows";
import { changedAlike, isAsAgreed, weeklyEngagementOf } from "./weeks";

/** The weekly booking, if this invite's change is one that its whole series made. */
function changedForGood(ctx: Context, invite: Invite): WeeklyBooking | undefined {
  const weekly = invite.weeklyId === null ? undefined : ctx.get("weeklyBookings", invite.weeklyId);
  const pattern = weekly && ctx.get("series", weekly.seriesId)?.pattern;
  if (!pattern) return undefined;
  const { weekday, startTime, durationMin, venueName } = pattern;
  const terms = weeklyEngagementOf(invite);
  const isUsual = isAsAgreed(terms, { weekday, startTime, durationMin, venueName });
  return isUsual && !isAsAgreed(terms, weekly.agreed) ? weekly : undefined;
}

/** One answer serves every week, and the group is told only of those that the keeper cannot make. */
export function acceptForAllWeeks(ctx: Context, invite: Invite): void {
  const keeper = ctx.need("keeperProfiles", invite.keeperId);
  for (const week of changedAlike(ctx, invite)) {
    if (isPromisedElsewhere(ctx, keeper, week))
      saveInvite(ctx, cancel(week, "changeRefused", ctx.now));
    else {
      commit(ctx, week, week.revision);
      ctx.update("invites", week.id, happen(week, "acceptedChange", ctx.now, { change: null }));
    }
  }
  const weekly = changedForGood(ctx, invite);
  if (weekly) ctx.update("weeklyBookings", weekly.id, { agreed: weeklyEngagementOf(invite) });
}

/** Refusing what every week will be like ends the booking, but for the games that did not change. */
export function refuseForAllWeeks(ctx: Context, invite: Invite): void {
  for (const week of changedAlike(ctx, invite)) {
    ctx.update("invites", week.id, cancel(week, "changeRefused", ctx.now));
  }
  const weekly = changedForGood(ctx, invite);
  if (weekly?.active) endWeekly(ctx, weekly, { keepingGames: true });
}
