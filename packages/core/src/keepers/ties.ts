import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { derivedId } from "../engine/ids";
import { refuse } from "../engine/refusal";
import { groupCommand } from "../people/access";
import { isOvertaken } from "../people/edits";
import { inviteCommand } from "./invite-command";
import { cancel, end } from "./lifecycle";
import { keeperTieIdOf } from "./tie-rows";
import type { Invite, InviteSide } from "./rows";
import type { KeeperTie } from "./tie-rows";
import { saveInvite } from "./save";

export function tie(ctx: Context, groupId: string, keeperId: string, patch: Partial<KeeperTie>) {
  const id = keeperTieIdOf(groupId, keeperId);
  const blank = { id, groupId, keeperId, favourite: false, hired: false, blocked: false };
  if (ctx.get("keeperTies", id)) ctx.update("keeperTies", id, patch);
  else ctx.insert("keeperTies", { ...blank, ...patch });
}

const tieEdited = (groupId: string, keeperId: string) =>
  ({ table: "keeperTies", id: keeperTieIdOf(groupId, keeperId), groupId }) as const;

export const favourKeeper = groupCommand(
  { keeperId: rowId, favourite: z.boolean() },
  {
    kind: "request",
    rank: "admin",
    run(ctx, { groupId, keeperId, favourite }) {
      if (!ctx.guessing && !ctx.get("keeperProfiles", keeperId)) refuse("not_found");
      if (isOvertaken(ctx, tieEdited(groupId, keeperId), "favourite")) return;
      tie(ctx, groupId, keeperId, { favourite });
    },
  },
);

function blockOwner(ctx: Context, { keeperId, ownerId, groupId }: Invite, blocked: boolean): void {
  const id = derivedId("owner block", keeperId, ownerId, groupId);
  if (blocked) {
    if (!ctx.get("ownerBlocks", id)) ctx.insert("ownerBlocks", { id, keeperId, ownerId, groupId });
    return;
  }
  for (const block of ctx.where("ownerBlocks", { keeperId })) {
    if (block.ownerId === ownerId || block.groupId === groupId) ctx.remove("ownerBlocks", block.id);
  }
}

/** Unanswered invites close. Bookings and debts stand. */
function setBlock(ctx: Context, invite: Invite, side: InviteSide, blocked: boolean): Invite {
  const { keeperId, groupId, ownerId } = invite;
  const ofKeeper = { table: "ownerBlocks", id: derivedId(keeperId, ownerId) } as const;
  const edited = side === "keeper" ? ofKeeper : tieEdited(groupId, keeperId);
  if (isOvertaken(ctx, edited, "blocked")) return invite;
  const covered = [...ctx.where("invites", { keeperId, groupId })];
  if (side === "keeper") {
    blockOwner(ctx, invite, blocked);
    covered.push(...ctx.where("invites", { keeperId, ownerId }));
  } else tie(ctx, groupId, keeperId, { blocked });
  const flag = side === "keeper" ? { blockedByKeeper: blocked } : { blockedByGroup: blocked };
  for (const { id } of covered) {
    const each = ctx.update("invites", id, flag);
    if (!blocked || each.booking !== "sent") continue;
    const closed =
      side === "keeper" ? end(each, "declined", ctx.now) : cancel(each, "cancelled", ctx.now);
    saveInvite(ctx, closed);
  }
  return ctx.need("invites", invite.id);
}

export const blockOtherSide = inviteCommand("blockOtherSide", {}, (ctx, invite, _, side) =>
  setBlock(ctx, invite, side, true),
);

export const unblockOtherSide = inviteCommand("unblockOtherSide", {}, (ctx, invite, _, side) =>
  setBlock(ctx, invite, side, false),
);
