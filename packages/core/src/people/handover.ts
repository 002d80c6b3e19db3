import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { refuse } from "../engine/refusal";
import { notify } from "../notices/notify";
import { groupCommand } from "./access";
import { isOvertaken } from "./edits";
import { onRoster } from "./members";
import { peopleNotices } from "./notices";
import { needRoomForGroup } from "./plan";
import { membershipIdOf } from "./rows";
import type { Group } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    offer_withdrawn: true;
  }
}

/** Null withdraws the offer. */
export const offerGroup = groupCommand(
  { membershipId: rowId.nullable() },
  {
    kind: "request",
    rank: "owner",
    run(ctx, { groupId, membershipId }, { group, me }) {
      const heir = membershipId ? onRoster(ctx, groupId, membershipId) : null;
      if (heir && (heir.kind !== "member" || heir.id === me.id)) refuse("not_allowed");
      if (isOvertaken(ctx, { table: "groups", id: groupId, groupId }, "heirId")) return;
      if (heir && heir.id !== group.heirId)
        notify(ctx, [heir], peopleNotices.group_offered, { groupId });
      ctx.update("groups", groupId, { heirId: heir?.id ?? null });
    },
  },
);

export const answerGroupOffer = groupCommand(
  { accept: z.boolean() },
  {
    kind: "request",
    rank: "player",
    locksUser: true,
    serverOnly: true,
    run(ctx, { accept }, { group, me }) {
      if (group.heirId !== me.id) refuse("offer_withdrawn");
      ctx.update("groups", group.id, { heirId: null });
      const owner = [{ userId: group.ownerId }];
      const facts = { groupId: group.id, membershipId: me.id };
      if (!accept) {
        notify(ctx, owner, peopleNotices.offer_declined, facts);
        return;
      }
      needRoomForGroup(ctx);
      handOver(ctx, group, ctx.userId);
      notify(ctx, owner, peopleNotices.offer_accepted, { ...facts, keyCleared: !!group.pixKey });
    },
  },
);

/** The former owner stays on as a co-admin. The Pix key is likely theirs, so it does not stay. */
export function handOver(ctx: Context, group: Group, userId: string): void {
  ctx.update("memberships", membershipIdOf(group.id, group.ownerId), { role: "coadmin" });
  ctx.update("memberships", membershipIdOf(group.id, userId), { role: "owner" });
  ctx.update("groups", group.id, { ownerId: userId, heirId: null, pixKey: null, payeeName: null });
  const facts = { groupId: group.id, keyCleared: !!group.pixKey };
  notify(ctx, [{ userId }], peopleNotices.group_inherited, facts);
}
