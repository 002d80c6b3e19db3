import type { Viewer } from "../engine/table";
import type { Membership } from "./rows";

export const isAdmin = (membership: Membership) =>
  membership.active && membership.role !== "player";

export function viewerOf(userId: string, membership: Membership): Viewer {
  const access = isAdmin(membership) ? "admin" : membership.active ? "player" : "former";
  return {
    userId,
    access,
    membershipId: membership.id,
    joinedAt: membership.joinedAt,
    owes: !membership.active && membership.leftOwing,
  };
}
