import { IANAZone } from "luxon";
import { z } from "zod";
import { command } from "../engine/command";
import { cents, clockTime, latitude, line, longitude, newRowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { isCanonicalPixKey, STATE_CODES } from "../input";
import { groupCommand } from "./access";
import { newInviteCode } from "./invite";
import { needRoomInPlan } from "./plan";
import { profileOf, publicFace } from "./profile";
import { GAME_TYPES, groupIdOf, membershipIdOf, newMembership } from "./rows";
import type { Group } from "./rows";

export const groupFields = z.object({
  name: line(60),
  gameType: z.enum(GAME_TYPES),
  weekday: z.int().min(0).max(6),
  startTime: clockTime,
  durationMin: z.int().min(10).max(720),
  venueName: line(80),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  city: line(60),
  state: z.enum(STATE_CODES),
  zone: z
    .string()
    .max(40)
    .regex(/^[\w/+-]+$/)
    .refine((zone) => IANAZone.isValidZone(zone)),
  playersPerTeam: z.int().min(3).max(11),
  capacity: z.int().min(2).max(200).nullable(),
  monthlyFeeCents: cents.nullable(),
  dailyFeeCents: cents.nullable(),
  pixKey: z.string().max(77).refine(isCanonicalPixKey).nullable(),
  payeeName: line(60).nullable(),
  monthlyFirstHours: z.int().min(1).max(71).nullable(),
  guestsAllowed: z.boolean(),
  selfCheckIn: z.boolean(),
  firstToTwo: z.boolean(),
});
export type GroupFields = z.infer<typeof groupFields>;

/** Only the name, weekday, time, venue and city have no default. */
export const GROUP_DEFAULTS = {
  gameType: "five",
  durationMin: 60,
  lat: null,
  lng: null,
  playersPerTeam: 5,
  capacity: null,
  monthlyFeeCents: null,
  dailyFeeCents: null,
  pixKey: null,
  payeeName: null,
  monthlyFirstHours: null,
  guestsAllowed: false,
  selfCheckIn: false,
  firstToTwo: false,
} satisfies Partial<GroupFields>;

export function capacityOf(group: Pick<Group, "capacity" | "playersPerTeam">): number {
  return group.capacity ?? 3 * group.playersPerTeam;
}

export const createGroup = command({
  kind: "record",
  input: groupFields.extend({ key: newRowId }),
  scopes: ({ key }, userId) => [groupIdOf(userId, key), userId],
  reads: ({ key }, userId) => [
    byId("users", userId),
    byId("groups", groupIdOf(userId, key)),
    query("groups", { ownerId: userId }),
  ],
  run(ctx, { key, ...fields }) {
    const user = profileOf(ctx);
    const groupId = groupIdOf(user.id, key);
    needRoomInPlan(ctx);
    ctx.insert("groups", {
      ...fields,
      id: groupId,
      ownerId: user.id,
      inviteCode: newInviteCode(ctx),
      archived: false,
      heirId: null,
      createdAt: ctx.now,
    });
    ctx.insert(
      "memberships",
      newMembership({
        id: membershipIdOf(groupId, user.id),
        groupId,
        kind: "member",
        userId: user.id,
        role: "owner",
        joinedAt: ctx.now,
        ...publicFace(user),
      }),
    );
  },
});

export function changedFields(before: GroupFields, after: GroupFields): Partial<GroupFields> {
  const changed = Object.entries(after).filter(
    ([name, value]) => before[name as keyof GroupFields] !== value,
  );
  return Object.fromEntries(changed);
}

export const archiveGroup = groupCommand(
  { archived: z.boolean(), feeSeenCents: z.int().min(0).default(0) },
  {
    kind: "request",
    rank: "owner",
    whenArchived: true,
    locksUser: true,
    run(ctx, { archived, feeSeenCents }, { group }) {
      ctx.budget.allow(feeSeenCents);
      if (group.archived && !archived) needRoomInPlan(ctx);
      ctx.update("groups", group.id, { archived, heirId: null });
    },
  },
);
