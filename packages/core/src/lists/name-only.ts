import { z } from "zod";
import type { Context } from "../engine/context";
import { line, newRowId, rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { groupCommand, hasRank, personIn, roster } from "../people/access";
import { needRoomOnRoster } from "../people/invite";
import { editPerson } from "../people/members";
import { BILLINGS, newMembership, POSITIONS } from "../people/rows";
import type { Membership } from "../people/rows";
import { leadTo } from "../people/twins";
import { isSameName, wordsOf } from "./likeness";
import { MAX_LIST_PEOPLE, MAX_NAME_LENGTH } from "./limits";
import { hasNoAccount } from "./link";

export const personName = line(MAX_NAME_LENGTH);

export const newcomer = z.object({
  id: newRowId,
  name: personName,
  keeper: z.boolean(),
  /** These two count only from the owner. */
  billing: z.enum(BILLINGS).optional(),
  days: z.array(rowId).min(1).max(7).nullable().optional(),
  /** The admin saw nobody by this name, so whoever has it by now is the same person. */
  unlessAdded: z.boolean().optional(),
});

/** Finds each newcomer among these people, in case another admin pasted the same list first. */
export function addedMeanwhile(people: readonly Membership[]) {
  const unclaimed = new Map(people.map((person) => [person, wordsOf(person.name ?? "")]));
  return ({ name, unlessAdded }: z.output<typeof newcomer>): Membership | undefined => {
    if (!unlessAdded) return undefined;
    const words = wordsOf(name);
    const [person] = [...unclaimed].find(([, known]) => isSameName(words, known)) ?? [];
    if (person) unclaimed.delete(person);
    return person;
  };
}

export function addNameOnly(
  ctx: Context,
  groupId: string,
  { id, name, keeper, billing = "daily", days = null }: z.output<typeof newcomer>,
  by?: Membership,
): Membership {
  needRoomOnRoster(ctx, groupId);
  const standing = by && hasRank(by, "owner") && billing !== "daily" && { billing, days };
  const fields = { id, groupId, name, joinedAt: ctx.now, ...standing };
  return ctx.insert(
    "memberships",
    newMembership({ ...fields, kind: "nameOnly", position: keeper ? "GK" : null }),
  );
}

export const addNameOnlyMembers = groupCommand(
  { people: z.array(newcomer).min(1).max(MAX_LIST_PEOPLE) },
  {
    kind: "record",
    rank: "admin",
    reads: ({ groupId, people }) => [
      query("memberships", { groupId, active: true }),
      ...people.map(({ id }) => byId("memberships", id)),
    ],
    run(ctx, { groupId, people }, { me }) {
      const added = addedMeanwhile(roster(ctx, groupId));
      for (const person of people) {
        const found = added(person);
        if (found) leadTo(ctx, person.id, found);
        else addNameOnly(ctx, groupId, person, me);
      }
    },
  },
);

export const renamePerson = groupCommand(
  { membershipId: rowId, name: personName },
  {
    kind: "request",
    rank: "admin",
    reads: ({ membershipId }) => [byId("memberships", membershipId)],
    run(ctx, { groupId, membershipId, name }) {
      const person = personIn(ctx, groupId, membershipId);
      if (!hasNoAccount(person)) refuse("not_allowed");
      editPerson(ctx, person, { name });
    },
  },
);

/** Someone with an account has theirs in their profile. */
export const setPosition = groupCommand(
  { membershipId: rowId, position: z.enum(POSITIONS).nullable() },
  {
    kind: "request",
    rank: "admin",
    reads: ({ membershipId }) => [byId("memberships", membershipId)],
    run(ctx, { groupId, membershipId, position }) {
      const person = personIn(ctx, groupId, membershipId);
      if (!hasNoAccount(person)) refuse("not_allowed");
      editPerson(ctx, person, { position });
    },
  },
);
