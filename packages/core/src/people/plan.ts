import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import type { Context } from "../engine/context";
import { isClientGroup } from "./rows";
import type { User } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    pro_required: true;
    too_many_groups: true;
  }
}

export const isPro = (user: User, now: number) => user.proUntil !== null && user.proUntil > now;

/** The free plan has one owned group. Archived ones do not count. */
export function canOwnAnotherGroup(db: Reader, userId: string, now: number): boolean {
  const user = db.get("users", userId);
  if (user && isPro(user, now)) return true;
  return db
    .where("groups", { ownerId: userId })
    .every((group) => group.archived || isClientGroup(group));
}

/** Archived ones count here, since they are stored all the same. Far above what anyone organizes. */
const MOST_GROUPS = { free: 50, pro: 500 };

/** For a group that the user does not own yet. */
export function needRoomForGroup(ctx: Context<string>): void {
  needRoomInPlan(ctx);
  const limit = MOST_GROUPS[isPro(ctx.need("users", ctx.userId), ctx.now) ? "pro" : "free"];
  if (ctx.where("groups", { ownerId: ctx.userId }).length >= limit)
    refuse("too_many_groups", { limit });
}

/** The command must hold the user's lock, or two at once could both pass. */
export function needRoomInPlan(ctx: Context<string>): void {
  if (!canOwnAnotherGroup(ctx, ctx.userId, ctx.now)) refuse("pro_required");
}
