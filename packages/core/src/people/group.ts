import { IANAZone } from "luxon";
import { z } from "zod";
import { command } from "../engine/command";
import { cents, line, newRowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { LONGEST_OFFLINE } from "../engine/time";
import { isCanonicalPixKey, STATE_CODES } from "../input";
import { groupCommand } from "./access";
import { isOvertaken } from "./edits";
import { linkKey, newInviteCode, seesLink } from "./invite";
import { needRoomForGroup, needRoomInPlan } from "./plan";
import { profileOf, publicFace } from "./profile";
import { GAME_TYPES, groupIdOf, membershipIdOf, newMembership } from "./rows";

/** All of a group but its weekly game, which is the schedule's. */
export const houseFields = z.object({
  name: line(60),
  gameType: z.enum(GAME_TYPES),
  city: line(60),
  state: z.enum(STATE_CODES),
  zone: z
    .string()
    .max(40)
    .regex(/^[\w/+-]+$/)
    .refine((zone) => IANAZone.isValidZone(zone)),
  playersPerTeam: z.int().min(3).max(11),
  monthlyFeeCents: cents.nullable(),
  pixKey: z.string().max(77).refine(isCanonicalPixKey).nullable(),
  payeeName: line(60).nullable(),
  keepersPlayFree: z.boolean(),
  guestsAllowed: z.boolean(),
  guestsEach: z.int().min(1).max(10),
  selfCheckIn: z.boolean(),
  firstToTwo: z.boolean(),
});

/** The first half of `createGroup`, which the schedule completes with a weekly game. */
export const foundGroup = command({
  kind: "record",
  input: houseFields.extend({ key: newRowId, linkKey }),
  sees: seesLink,
  scopes: ({ key }, userId) => [groupIdOf(userId, key), userId],
  reads: ({ key }, userId) => [
    byId("users", userId),
    byId("groups", groupIdOf(userId, key)),
    query("groups", { ownerId: userId }),
  ],
  run(ctx, { key, linkKey, ...fields }) {
    const user = profileOf(ctx);
    const groupId = groupIdOf(user.id, key);
    needRoomForGroup(ctx);
    // Its first game follows from this, and may have been played by now.
    const createdAt = Math.max(ctx.actedAt, ctx.now - LONGEST_OFFLINE);
    ctx.insert("groups", {
      ...fields,
      id: groupId,
      ownerId: user.id,
      inviteCode: newInviteCode(ctx, linkKey),
      archived: false,
      heirId: null,
      createdAt,
    });
    ctx.insert(
      "memberships",
      newMembership({
        id: membershipIdOf(groupId, user.id),
        groupId,
        kind: "member",
        userId: user.id,
        role: "owner",
        joinedAt: createdAt,
        ...publicFace(user),
      }),
    );
  },
});

export const archiveGroup = groupCommand(
  { archived: z.boolean(), feeSeenCents: z.int().min(0).default(0) },
  {
    kind: "request",
    rank: "owner",
    whenArchived: true,
    locksUser: true,
    run(ctx, { archived, feeSeenCents }, { group }) {
      if (isOvertaken(ctx, { table: "groups", id: group.id, groupId: group.id }, "archived"))
        return;
      ctx.budget.allow(feeSeenCents);
      if (group.archived && !archived) needRoomInPlan(ctx);
      ctx.update("groups", group.id, { archived, heirId: null });
    },
  },
);
