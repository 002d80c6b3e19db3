import { refuse } from "../engine/refusal";
import { planGroupEdit, whyNotUnseen } from "../schedule/following";
import { groupCommand } from "./access";
import { groupFields } from "./group";

/** Carries only the fields that its user changed, so a late edit undoes nobody else's. */
export const editGroup = groupCommand(
  { changes: groupFields.partial() },
  {
    rank: "owner",
    run(ctx, { groupId, changes }, { group }) {
      const series = ctx.get("series", groupId);
      const plan = series && planGroupEdit(ctx, series, { ...group, ...changes }, ctx.now);
      const why = plan && whyNotUnseen(ctx, plan, ctx.now);
      if (why) refuse(why);
      ctx.update("groups", groupId, changes);
    },
  },
);
