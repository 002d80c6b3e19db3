import { z } from "zod";
import { command } from "../engine/command";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { idFromName } from "../engine/ids";
import { byId, query } from "../engine/query";
import type { Sight } from "../engine/query";
import { refuse } from "../engine/refusal";
import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from "../input";
import { groupCommand } from "./access";
import { isOvertaken } from "./edits";
import { profileOf, publicFace } from "./profile";
import { membershipIdOf, newMembership } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    invite_invalid: true;
    removed_from_group: true;
    group_full: true;
  }
}

const MAX_ROSTER = 300;

/** The id of the op that first made a link. A retry is another op, and must give the same link. */
export const linkKey = rowId.optional();

export const seesLink = (_sight: Sight, _input: object, opId: string) => ({ linkKey: opId });

/** Hashed from a random id, so it can be shared offline, yet nobody can choose a code. */
export function newInviteCode(ctx: Context, key?: string): string {
  const id = key
    ? idFromName(`${ctx.userId ?? ""}/${key}/inviteCode/0`)
    : ctx.freshId("inviteCode");
  const hex = id.replaceAll("-", "");
  return Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => {
    const chunk = parseInt(hex.slice(index * 4, index * 4 + 4), 16);
    return INVITE_ALPHABET[chunk % INVITE_ALPHABET.length];
  }).join("");
}

/** Refuses one more name on a roster that is full. */
export function needRoomOnRoster(ctx: Context, groupId: string): void {
  const size = ctx.where("memberships", { groupId, active: true }).length;
  if (size >= MAX_ROSTER) refuse("group_full", { limit: MAX_ROSTER });
}

export const joinGroup = command({
  kind: "request",
  input: z.object({
    code: z
      .string()
      .length(INVITE_CODE_LENGTH)
      .regex(/^[A-Z0-9]+$/),
  }),
  serverOnly: true,
  reads: ({ code }, userId) => [byId("users", userId), query("groups", { inviteCode: code })],
  run(ctx, { code }) {
    const user = profileOf(ctx);
    const [group] = ctx.where("groups", { inviteCode: code });
    if (!group || group.archived) refuse("invite_invalid");
    const id = membershipIdOf(group.id, user.id);
    const earlier = ctx.get("memberships", id);
    if (earlier?.active) return;
    if (earlier?.barred) refuse("removed_from_group");
    needRoomOnRoster(ctx, group.id);
    const joined = { id, groupId: group.id, userId: user.id, joinedAt: ctx.now };
    if (earlier) ctx.update("memberships", id, { ...joined, active: true });
    else
      ctx.insert("memberships", newMembership({ ...joined, kind: "member", ...publicFace(user) }));
  },
});

export const replaceInviteLink = groupCommand(
  { linkKey },
  {
    kind: "request",
    rank: "admin",
    sees: seesLink,
    run(ctx, { groupId, linkKey }) {
      if (isOvertaken(ctx, { table: "groups", id: groupId, groupId }, "inviteCode")) return;
      ctx.update("groups", groupId, { inviteCode: newInviteCode(ctx, linkKey) });
    },
  },
);
