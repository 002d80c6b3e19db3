import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import { ofGroup } from "../people/access";
import { sideOf } from "./side";

export const ofWeekly = z.object({ groupId: rowId, weeklyId: rowId });
type OfWeekly = z.output<typeof ofWeekly>;

export const weeklyReads = ({ weeklyId }: OfWeekly) => [byId("weeklyBookings", weeklyId)];

export function enterWeekly(ctx: Context<string>, { groupId, weeklyId }: OfWeekly) {
  const weekly = ofGroup(ctx.get("weeklyBookings", weeklyId), groupId);
  return { weekly, side: sideOf(ctx, weekly, ctx.userId) ?? refuse("not_found") };
}
