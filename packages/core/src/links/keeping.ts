import type { Context } from "../engine/context";
import type { ServerReader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { linkToAccount } from "../lists/link";
import { notify } from "../notices/notify";
import { adminsOf } from "../people/access";
import { joinGroup } from "../people/invite";
import { membershipIdOf } from "../people/rows";
import type { Membership } from "../people/rows";
import { doorOf } from "./doors";
import type { Caller } from "./doors";
import { errand } from "./errand";
import { linkNotices } from "./notices";

/** The account joins the group, and the name's places, history and debts become its own. */
function keep({ id, groupId }: Membership, userId: string, isTheirs: (ctx: Context) => boolean) {
  const membershipId = membershipIdOf(groupId, userId);
  return errand(
    groupId,
    userId,
    (ctx) => {
      if (!isTheirs(ctx) || !ctx.need("memberships", id).active) refuse("not_found");
      joinGroup.run(ctx, { code: ctx.need("groups", groupId).inviteCode });
    },
    (ctx) => {
      linkToAccount(ctx, ctx.need("memberships", id), ctx.need("memberships", membershipId));
      notify(ctx, adminsOf(ctx, groupId), linkNotices.name_kept, { groupId, membershipId });
    },
  );
}

/** For someone who has signed in on a page, and says that the name which they hold is theirs. */
export function keepNameErrand(db: ServerReader, now: number, caller: Caller) {
  const held = doorOf(db, now, caller)?.held;
  if (!held || !caller.userId) return null;
  return keep(held, caller.userId, (ctx) => doorOf(ctx, ctx.now, caller)?.held?.id === held.id);
}

/**
 * For someone who signs up, or joins a group, in the app in the same browser. A name taken by
 * someone who was already a member may be a friend's, so only the page offers that one.
 */
export function keepNamesErrands(db: ServerReader, userId: string, browser: string) {
  const user = db.get("users", userId);
  return db.where("heldNames", { browser }).flatMap(({ id, groupId, since }) => {
    const own = db.get("memberships", membershipIdOf(groupId, userId));
    const held = db.get("memberships", id);
    const cameLater = (own?.joinedAt ?? user?.createdAt ?? 0) > since;
    if (!held || !cameLater || own?.active === false) return [];
    return keep(held, userId, (ctx) => {
      const isOn = ctx.get("listLinks", groupId)?.enabled ?? false;
      return isOn && ctx.get("heldNames", id)?.browser === browser;
    });
  });
}
