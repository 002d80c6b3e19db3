import type { Sight } from "../engine/query";
import { foldText } from "../input";
import { BY_FULL_NAME, membershipIdOf } from "./rows";
import type { Group, Membership, User } from "./rows";

export function profileView({ db, userId }: Sight): User | null {
  return db.get("users", userId) ?? null;
}

/** The group and the user's place in it, also after they left it. */
export function groupView(
  { db, userId }: Sight,
  groupId: string,
): { group: Group; me: Membership } | null {
  const group = db.get("groups", groupId);
  const me = db.get("memberships", membershipIdOf(groupId, userId));
  return group && me?.groupId === groupId ? { group, me } : null;
}

/** What the group calls someone, with what tells them from a namesake; null for a deleted account. */
export function displayName({
  name,
  nickname,
  namesake = null,
}: Pick<Membership, "name" | "nickname"> & Partial<Pick<Membership, "namesake">>): string | null {
  if (name === null || namesake === null) return nickname || name;
  return `${nickname || name} (${namesake === BY_FULL_NAME ? name : namesake})`;
}

export function byName(a: Membership, b: Membership): number {
  const [first, second] = [foldText(displayName(a) ?? "~"), foldText(displayName(b) ?? "~")];
  return first === second ? 0 : first < second ? -1 : 1;
}

export function isAloneView({ db }: Sight, groupId: string): boolean {
  return db.where("memberships", { groupId, active: true }).length === 1;
}

const RANKS = { owner: 0, coadmin: 1, player: 2 };

/** The roster, admins first, and the removed people whom an admin could let back in. */
export function membersView({ db }: Sight, groupId: string) {
  const people = [...db.where("memberships", { groupId })].sort(byName);
  return {
    members: people.filter(({ active }) => active).sort((a, b) => RANKS[a.role] - RANKS[b.role]),
    removed: people.filter(({ barred, name, linkedTo }) => barred && name !== null && !linkedTo),
  };
}

/** The full name, where what the group calls them does not already give it. */
export function unsaidName({ name, nickname, namesake }: Membership): string | null {
  return nickname && namesake !== BY_FULL_NAME ? name : null;
}
