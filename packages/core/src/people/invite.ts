import { z } from "zod";
import { command } from "../engine/command";
import type { Context } from "../engine/context";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from "../input";
import { groupCommand } from "./access";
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

/** Hashed from the op's random id, so it can be shared offline, yet nobody can choose a code. */
export function newInviteCode(ctx: Context): string {
  const hex = ctx.freshId("inviteCode").replaceAll("-", "");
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
  {},
  {
    kind: "request",
    rank: "admin",
    run(ctx, { groupId }) {
      ctx.update("groups", groupId, { inviteCode: newInviteCode(ctx) });
    },
  },
);
