import { z } from "zod";
import type { Command, Delivery, Nature } from "../engine/command";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import type { Query, Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { membershipIdOf } from "./rows";
import type { Group, Membership } from "./rows";
import { isAdmin } from "./viewer";

declare module "../engine/refusal" {
  interface Refusals {
    not_a_member: true;
    group_archived: true;
  }
}

/** The least that one must be. "former" lets in those who left, to settle their debts. */
export type Rank = "former" | "player" | "admin" | "owner";

export interface InGroup {
  group: Group;
  me: Membership;
}

export function hasRank(me: Membership, rank: Rank): boolean {
  if (rank === "former") return true;
  if (rank === "player") return me.active;
  return rank === "admin" ? isAdmin(me) : me.active && me.role === "owner";
}

/** A stranger learns nothing, not even that the group exists. */
export function enterGroup(ctx: Context<string>, groupId: string, rank: Rank): InGroup {
  const me = ctx.get("memberships", membershipIdOf(groupId, ctx.userId));
  if (me?.groupId !== groupId || (!me.active && rank !== "former")) refuse("not_a_member");
  if (!hasRank(me, rank)) refuse("not_allowed");
  return { group: ctx.need("groups", groupId), me };
}

export type GroupInput<Shape extends z.ZodRawShape> = z.ZodObject<
  Shape & { groupId: typeof rowId }
>;

export interface GroupCommand<Input, Place> extends Delivery, Nature<Input> {
  rank: Rank;
  /** An archived group is read-only, but for these. */
  whenArchived?: boolean;
  /** Also holds the user's own scope, to judge their plan. */
  locksUser?: boolean;
  reads?(input: Input, userId: string): Query[];
  run(ctx: Context<string>, input: Input, place: Place): void;
}

/** A command for people in a group. Its input gains `groupId`. */
export function groupCommand<Shape extends z.ZodRawShape>(
  shape: Shape,
  definition: GroupCommand<z.output<z.ZodObject<Shape>> & { groupId: string }, InGroup>,
): Command<GroupInput<Shape>> & { rank: Rank } {
  type Input = z.output<z.ZodObject<Shape>> & { groupId: string };
  const command = {
    ...definition,
    input: z.object({ ...shape, groupId: rowId }),
    scopes: ({ groupId }: Input, userId: string) =>
      definition.locksUser ? [groupId, userId] : [groupId],
    reads: (input: Input, userId: string) => [
      byId("groups", input.groupId),
      byId("memberships", membershipIdOf(input.groupId, userId)),
      ...(definition.reads?.(input, userId) ?? []),
    ],
    run(ctx: Context<string>, input: Input) {
      const place = enterGroup(ctx, input.groupId, definition.rank);
      if (place.group.archived && !definition.whenArchived) ctx.object("group_archived");
      definition.run(ctx, input, place);
    },
  };
  return command as unknown as Command<GroupInput<Shape>> & { rank: Rank };
}

/** Refuses a row that is missing or is another group's, alike. */
export function ofGroup<Row extends { groupId: string | null }>(
  row: Row | undefined,
  groupId: string,
): Row {
  return row?.groupId === groupId ? row : refuse("not_found");
}

/** The person that an op names, or the member that they have since been linked to. */
export function personIn(db: Reader, groupId: string, membershipId: string): Membership {
  const person = ofGroup(db.get("memberships", membershipId), groupId);
  return person.linkedTo ? personIn(db, groupId, person.linkedTo) : person;
}

/** Members and name-only members. */
export function roster(db: Reader, groupId: string): readonly Membership[] {
  return db.where("memberships", { groupId, active: true });
}

export function adminsOf(db: Reader, groupId: string): Membership[] {
  return roster(db, groupId).filter(isAdmin);
}
