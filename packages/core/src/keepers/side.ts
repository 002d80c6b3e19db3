import type { Reader } from "../engine/query";
import { membershipIdOf } from "../people/rows";
import { isAdmin } from "../people/viewer";
import type { Invite, InviteSide } from "./rows";

/** Null for everyone but the keeper and the group's admins. */
export function sideOf(
  db: Reader,
  invite: Pick<Invite, "groupId" | "keeperId">,
  userId: string,
): InviteSide | null {
  if (invite.keeperId === userId) return "keeper";
  const me = db.get("memberships", membershipIdOf(invite.groupId, userId));
  return me && isAdmin(me) ? "group" : null;
}
