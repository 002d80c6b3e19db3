import type { Context } from "../engine/context";
import { whenSaved } from "../engine/topic";
import type { Reaction } from "../engine/topic";

/** How each topic erases what it holds about a person who deleted their account. */
export function whenErased(erase: (ctx: Context, userId: string) => void): Reaction {
  return whenSaved("users", (ctx, user, before) => {
    if (user.deletedAt !== null && before?.deletedAt === null) erase(ctx, user.id);
  });
}
