import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import { groupCommand, personIn } from "../people/access";
import { onRoster } from "../people/members";
import { DEFAULT_RATING } from "../people/rows";
import type { Membership } from "../people/rows";

declare module "../engine/refusal" {
  interface Refusals {
    already_linked: true;
  }
}

export const hasNoAccount = ({ kind }: Membership) => kind === "nameOnly" || kind === "guest";

/** Attendance, money and matches move the person's history when they see `linkedTo` set. */
export function linkToAccount(ctx: Context, person: Membership, member: Membership): void {
  ctx.update("memberships", person.id, { linkedTo: member.id, active: false, barred: false });
  // What admins set on the name carries over, unless they have since set it on the account.
  if (member.rating === DEFAULT_RATING) {
    ctx.update("memberships", member.id, { rating: person.rating });
  }
  if (person.billing === "monthly") ctx.update("memberships", member.id, { billing: "monthly" });
}

export const linkPerson = groupCommand(
  { membershipId: rowId, memberId: rowId },
  {
    kind: "request",
    rank: "admin",
    reads: ({ membershipId, memberId }) => [
      byId("memberships", membershipId),
      byId("memberships", memberId),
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
