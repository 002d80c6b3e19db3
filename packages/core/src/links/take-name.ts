import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { takeOver, undoTakeover } from "../lists/takeover";
import { namesOpenTo } from "../lists/views";
import { notify } from "../notices/notify";
import { adminsOf, groupCommand, ofGroup } from "../people/access";
import type { Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { freeNames } from "./game-page";
import { linkNotices } from "./notices";

declare module "../engine/refusal" {
  interface Refusals {
    name_not_free: true;
  }
}

/** The place and standing pass at once, and the money when an admin confirms. */
export function claimName(ctx: Context, name: Membership, member: Membership): void {
  const { groupId } = name;
  // Whoever answers for it by link may be someone else, and keeps it until an admin says.
  const isFree = freeNames(ctx, groupId).some(({ id }) => id === name.id);
  takeOver(ctx, name, member, isFree);
  const details = { groupId, membershipId: member.id, tab: "members" };
  notify(ctx, adminsOf(ctx, groupId), linkNotices.name_taken_over, details);
}

/** "Você é um destes?" An admin confirms it with `linkPerson`. */
export const takeOverName = groupCommand(
  { membershipId: rowId },
  {
    kind: "request",
    rank: "player",
    news: ["name_not_free"],
    reads: ({ groupId }) => [
      query("memberships", { groupId, active: true }),
      query("takeovers", { groupId }),
      query("heldNames", { groupId }),
      query("personLinks", { groupId, kind: "answer" }),
    ],
    run(ctx, { membershipId }, { me }) {
      if (ctx.get("takeovers", membershipId)?.memberId === me.id) return;
      const name = namesOpenTo(ctx, me, ctx.now).find(({ id }) => id === membershipId);
      if (!name) refuse("name_not_free");
      claimName(ctx, name, me);
    },
  },
);

/** By the member who picked the wrong name, or an admin who knows better. */
export const giveNameBack = groupCommand(
  { membershipId: rowId },
  {
    kind: "request",
    rank: "player",
    reads: ({ membershipId }) => [
      byId("takeovers", membershipId),
      byId("memberships", membershipId),
    ],
    run(ctx, { groupId, membershipId }, { me }) {
      const name = ofGroup(ctx.get("memberships", membershipId), groupId);
      if (name.linkedTo) refuse("already_linked");
      const takeover = ctx.get("takeovers", name.id);
      if (!takeover) return;
      if (takeover.memberId !== me.id && !isAdmin(me)) refuse("not_allowed");
      undoTakeover(ctx, takeover);
      const details = { groupId, membershipId };
      notify(ctx, [ctx.need("memberships", takeover.memberId)], linkNotices.name_denied, details);
    },
  },
);
