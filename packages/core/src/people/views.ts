import type { Sight } from "../engine/query";
import { foldText } from "../input";
import { membershipIdOf } from "./rows";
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
  return group && me ? { group, me } : null;
}

/** What the group calls someone; null for a deleted account. */
export function displayName(person: Pick<Membership, "name" | "nickname">): string | null {
  return person.nickname || person.name;
}

export function byName(a: Membership, b: Membership): number {
  const [first, second] = [foldText(displayName(a) ?? "~"), foldText(displayName(b) ?? "~")];
  return first === second ? 0 : first < second ? -1 : 1;
}

/** The names of the person and the group that an op is about, as far as the user can see them. */
export function opSubjectView(
  { db }: Sight,
  { membershipId = "", groupId = "" }: { membershipId?: string | null; groupId?: string },
): string[] {
  const person = db.get("memberships", membershipId ?? "");
  return [person && displayName(person), db.get("groups", groupId)?.name].flatMap(
    (name) => name || [],
  );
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
