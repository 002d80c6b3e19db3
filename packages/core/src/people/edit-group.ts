import { groupCommand } from "./access";
import { groupFields } from "./group";

declare module "../engine/refusal" {
  interface Refusals {
    cancels_booked_game: true;
  }
}

/** Carries only the fields that its user changed, so a late edit undoes nobody else's. */
export const editGroup = groupCommand(
  { changes: groupFields.partial() },
  {
    kind: "request",
    rank: "owner",
    run(ctx, { groupId, changes }) {
      ctx.budget.allow(0, "cancels_booked_game");
      ctx.update("groups", groupId, changes);
    },
  },
);
