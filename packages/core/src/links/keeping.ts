import type { Context } from "../engine/context";
import type { ServerReader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { linkToAccount } from "../lists/link";
import { undoTakeover } from "../lists/takeover";
import { notify } from "../notices/notify";
import { adminsOf } from "../people/access";
import { joinGroup } from "../people/invite";
import { membershipIdOf } from "../people/rows";
import type { Membership } from "../people/rows";
import { takeoverBy } from "../people/takeovers";
import { doorOf } from "./doors";
import type { Caller } from "./doors";
import { errand } from "./errand";
import { linkNotices } from "./notices";
import { claimName } from "./take-name";

/** Anyone with a game's link can pick a name, so picking proves no more than saying so in the app. */
function claimPicked(ctx: Context, nameId: string, member: Membership): void {
  const asked = ctx.get("takeovers", nameId);
  if (asked) undoTakeover(ctx, asked);
  if (takeoverBy(ctx, member)) refuse("name_not_free");
  ctx.remove("heldNames", nameId);
  claimName(ctx, ctx.need("memberships", nameId), member);
}

/** The account joins the group, and the name becomes its own. */
function keep(
  { id, groupId }: Membership,
  userId: string,
  vouched: boolean,
  isTheirs: (ctx: Context) => boolean,
) {
  const membershipId = membershipIdOf(groupId, userId);
  return errand(
    groupId,
    userId,
    (ctx) => {
      if (!isTheirs(ctx) || !ctx.need("memberships", id).active) refuse("not_found");
      joinGroup.run(ctx, { code: ctx.need("groups", groupId).inviteCode });
    },
    (ctx) => {
      const member = ctx.need("memberships", membershipId);
      if (!vouched && ctx.need("heldNames", id).how === "picked") {
        claimPicked(ctx, id, member);
        return;
      }
      linkToAccount(ctx, ctx.need("memberships", id), member);
      notify(ctx, adminsOf(ctx, groupId), linkNotices.name_kept, { groupId, membershipId });
    },
  );
}

/** For someone who has signed in on a page, and says that the name which they hold is theirs. */
export function keepNameErrand(db: ServerReader, now: number, caller: Caller) {
  const held = doorOf(db, now, caller)?.held;
  if (!held || !caller.userId) return null;
  const isTheirs = (ctx: Context) => doorOf(ctx, ctx.now, caller)?.held?.id === held.id;
  return keep(held, caller.userId, caller.by === "person", isTheirs);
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
    return keep(held, userId, false, (ctx) => {
      const isOn = ctx.get("listLinks", groupId)?.enabled ?? false;
      return isOn && ctx.get("heldNames", id)?.browser === browser;
    });
  });
}
