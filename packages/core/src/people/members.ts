import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import { notify } from "../notices/notify";
import { groupCommand, hasRank, personIn } from "./access";
import { editsRead, isOvertaken, notOvertaken } from "./edits";
import { needRoomOnRoster } from "./invite";
import { peopleNotices } from "./notices";
import { BILLINGS } from "./rows";
import type { Membership } from "./rows";
import { bearerOf } from "./takeovers";

declare module "../engine/refusal" {
  interface Refusals {
    owner_must_hand_over: true;
    person_left: true;
  }
}

const reads = ({ membershipId }: { membershipId: string }) => [
  byId("memberships", membershipId),
  editsRead("memberships", membershipId),
];

/** The person that an op names, who must still be on the roster. */
export function onRoster(ctx: Context, groupId: string, membershipId: string): Membership {
  const person = personIn(ctx, groupId, membershipId);
  return person.active ? person : refuse("person_left");
}

/** Sets what an admin chose for a person, unless a later choice has arrived first. */
export function editPerson(
  ctx: Context,
  { id, groupId }: Membership,
  changes: Partial<Membership>,
) {
  ctx.update("memberships", id, notOvertaken(ctx, { table: "memberships", id, groupId }, changes));
}

export const setRole = groupCommand(
  { membershipId: rowId, role: z.enum(["coadmin", "player"]) },
  {
    kind: "request",
    rank: "owner",
    reads,
    run(ctx, { groupId, membershipId, role }) {
      const person = onRoster(ctx, groupId, membershipId);
      if (person.kind !== "member" || person.role === "owner") refuse("not_allowed");
      editPerson(ctx, person, { role });
    },
  },
);

export const setBilling = groupCommand(
  {
    membershipId: rowId,
    billing: z.enum(BILLINGS),
    days: z.array(rowId).min(1).max(7).nullable().optional(),
  },
  {
    kind: "request",
    rank: "owner",
    reads,
    run(ctx, { groupId, membershipId, billing, ...input }) {
      const days = billing === "daily" ? null : input.days;
      editPerson(ctx, onRoster(ctx, groupId, membershipId), { billing, days });
    },
  },
);

export const setRating = groupCommand(
  { membershipId: rowId, rating: z.number().min(1).max(5) },
  {
    kind: "request",
    rank: "admin",
    reads,
    run(ctx, { groupId, membershipId, rating }) {
      editPerson(ctx, onRoster(ctx, groupId, membershipId), {
        rating: Math.round(rating * 10) / 10,
      });
    },
  },
);

/** Admins remove players; only the owner removes a co-admin. */
export function canRemove(me: Membership, person: Membership): boolean {
  if (person.id === me.id || person.role === "owner") return false;
  return hasRank(me, person.role === "coadmin" ? "owner" : "admin");
}

const isDecidedSince = (ctx: Context, { id, groupId }: Membership) =>
  isOvertaken(ctx, { table: "memberships", id, groupId }, "barred");

export const removeMember = groupCommand(
  { membershipId: rowId },
  {
    kind: "request",
    rank: "admin",
    reads,
    run(ctx, { groupId, membershipId }, { me }) {
      // Also someone who has just left, or leaving would be a way around being removed.
      const person = personIn(ctx, groupId, membershipId);
      // One admin may tidy away a spare name while another links it. The member must stay.
      if (person.id !== membershipId) refuse("already_linked");
      if (person.kind === "guest" || person.kind === "keeper") refuse("not_allowed");
      if (!canRemove(me, person)) refuse("not_allowed");
      if (isDecidedSince(ctx, person)) return;
      depart(ctx, person);
      ctx.update("memberships", person.id, { barred: true });
      if (person.active) notify(ctx, [person], peopleNotices.removed_from_group, { groupId });
    },
  },
);

/** Lets a removed member use the link again. A name-only member, who has no link, is put back. */
export const allowBack = groupCommand(
  { membershipId: rowId },
  {
    kind: "request",
    rank: "admin",
    reads,
    run(ctx, { groupId, membershipId }) {
      const person = personIn(ctx, groupId, membershipId);
      if (isDecidedSince(ctx, person) || !person.barred) return;
      const active = person.kind === "nameOnly" && bearerOf(ctx, person) === person;
      if (active) needRoomOnRoster(ctx, groupId);
      ctx.update("memberships", person.id, { barred: false, active });
    },
  },
);

export const leaveGroup = groupCommand(
  {},
  {
    kind: "request",
    rank: "player",
    whenArchived: true,
    run(ctx, _, { me }) {
      if (me.role === "owner") refuse("owner_must_hand_over");
      depart(ctx, me);
    },
  },
);

export function depart(ctx: Context, person: Membership): void {
  ctx.update("memberships", person.id, { active: false, role: "player", billing: "daily" });
  const { id: groupId, heirId, ownerId } = ctx.need("groups", person.groupId);
  if (heirId !== person.id) return;
  ctx.update("groups", groupId, { heirId: null });
  notify(ctx, [{ userId: ownerId }], peopleNotices.offer_declined, {
    groupId,
    membershipId: heirId,
  });
}
