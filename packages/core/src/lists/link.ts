import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import { groupCommand, personIn } from "../people/access";
import { onRoster } from "../people/members";
import type { Membership } from "../people/rows";
import { carryStanding, undoTakeover } from "./takeover";

declare module "../engine/refusal" {
  interface Refusals {
    already_linked: true;
  }
}

export const hasNoAccount = ({ kind }: Membership) => kind === "nameOnly" || kind === "guest";

/** Attendance, money and matches move the person's history when they see `linkedTo` set. */
export function linkToAccount(ctx: Context, { id }: Membership, member: Membership): void {
  const takeover = ctx.get("takeovers", id);
  if (takeover && takeover.memberId !== member.id) undoTakeover(ctx, takeover);
  ctx.remove("takeovers", id);
  carryStanding(ctx, ctx.need("memberships", id), member);
  ctx.update("memberships", id, { linkedTo: member.id, active: false, barred: false });
}

export const linkPerson = groupCommand(
  { membershipId: rowId, memberId: rowId },
  {
    kind: "request",
    rank: "admin",
    reads: ({ membershipId, memberId }) => [
      byId("memberships", membershipId),
      byId("memberships", memberId),
      byId("takeovers", membershipId),
    ],
    run(ctx, { groupId, membershipId, memberId }) {
      const person = personIn(ctx, groupId, membershipId);
      if (person.id !== membershipId && !hasNoAccount(person)) {
        if (person.id === memberId) return;
        refuse("already_linked");
      }
      const member = onRoster(ctx, groupId, memberId);
      if (!hasNoAccount(person) || member.kind !== "member") refuse("not_allowed");
      linkToAccount(ctx, person, member);
    },
  },
);
