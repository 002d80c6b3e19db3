import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import type { Context } from "../engine/context";
import type { User } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    pro_required: true;
  }
}

export const isPro = (user: User, now: number) => user.proUntil !== null && user.proUntil > now;

/** The free plan has one owned group. Archived ones do not count. */
export function canOwnAnotherGroup(db: Reader, userId: string, now: number): boolean {
  const user = db.get("users", userId);
  if (user && isPro(user, now)) return true;
  return db.where("groups", { ownerId: userId }).every((group) => group.archived);
}

/** The command must hold the user's lock, or two at once could both pass. */
export function needRoomInPlan(ctx: Context<string>): void {
  if (!canOwnAnotherGroup(ctx, ctx.userId, ctx.now)) refuse("pro_required");
}
