import type { Context } from "../engine/context";
import { newMembership } from "./rows";
import type { Membership } from "./rows";

/**
 * For a person whom one phone added while another was adding them too. The second id is kept, with
 * no name of its own, and leads to the first: the rest of that phone's night refers to it.
 */
export function leadTo(ctx: Context, id: string, person: Membership): Membership {
  const { groupId, id: linkedTo } = person;
  const twin = { id, groupId, linkedTo, name: null, active: false, joinedAt: ctx.now };
  ctx.insert("memberships", newMembership({ ...twin, kind: "nameOnly" }));
  return person;
}
