import type { Sight } from "../engine/query";
import { WEEK } from "../engine/time";
import { roster } from "../people/access";
import type { Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { byName, groupView } from "../people/views";
import { isPartOf, resembles, wordsOf } from "./likeness";
import { hasNoAccount } from "./link";

/** Whether the user can paste lists, add names and link them in this group. */
export function keepsListsView(sight: Sight, groupId: string): boolean {
  const place = groupView(sight, groupId);
  return !!place && isAdmin(place.me) && !place.group.archived;
}

const namesOf = ({ name, nickname }: Membership) => [name ?? "", nickname].map(wordsOf);

const areAlike = (a: Membership, b: Membership) =>
  namesOf(a).some((one) =>
    namesOf(b).some((other) => isPartOf(one, other) || resembles(one, other)),
  );

/** Two people may really share a name, so the question goes away by itself. */
const NEWCOMER_FOR = 2 * WEEK;
const PAIRS_SHOWN = 3;

/** Newcomers whose name is like that of just one member with no account who was there before. */
export function listedTwiceView(sight: Sight, groupId: string) {
  if (!keepsListsView(sight, groupId)) return [];
  const people = [...roster(sight.db, groupId)].sort((a, b) => b.joinedAt - a.joinedAt);
  const since = sight.now - NEWCOMER_FOR;
  return people
    .filter(({ kind, joinedAt }) => kind === "member" && joinedAt > since)
    .flatMap((member) => {
      const [named, another] = people.filter(
        (each) => hasNoAccount(each) && each.joinedAt < member.joinedAt && areAlike(each, member),
      );
      return named && !another ? { named, member } : [];
    })
    .slice(0, PAIRS_SHOWN);
}

/**
 * Who this person could be linked with, likeliest first: members for someone with no account, and
 * name-only members and past guests for a member.
 */
export function linkChoicesView(sight: Sight, groupId: string, membershipId: string) {
  const { db } = sight;
  const person = db.get("memberships", membershipId);
  if (!person || person.linkedTo || !keepsListsView(sight, groupId)) return null;
  const isMember = person.kind === "member" && person.active;
  if (!isMember && !hasNoAccount(person)) return null;
  const others = isMember
    ? db.where("memberships", { groupId }).filter((each) => hasNoAccount(each) && !each.linkedTo)
    : roster(db, groupId).filter(({ kind }) => kind === "member");
  const choices = others.sort(byName).map((other) => ({
    person: other,
    host: (other.hostId && db.get("memberships", other.hostId)) || null,
    alike: areAlike(person, other),
  }));
  return {
    person,
    zone: db.get("groups", groupId)?.zone ?? "utc",
    choices: [...choices.filter(({ alike }) => alike), ...choices.filter(({ alike }) => !alike)],
  };
}
