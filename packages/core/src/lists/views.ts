import type { Reader, Sight } from "../engine/query";
import { WEEK } from "../engine/time";
import { roster } from "../people/access";
import type { Membership } from "../people/rows";
import { takeoverBy } from "../people/takeovers";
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

/** The names with no account that were there before a newcomer who has none of them yet. */
export function namesOpenTo(db: Reader, me: Membership, now: number): Membership[] {
  if (me.kind !== "member" || isAdmin(me) || me.joinedAt <= now - NEWCOMER_FOR) return [];
  const earlier = db.where("memberships", { linkedTo: me.id });
  if (takeoverBy(db, me) || earlier.some(({ kind, name }) => kind === "nameOnly" && name))
    return [];
  const taken = new Set(db.where("takeovers", { groupId: me.groupId }).map(({ id }) => id));
  return roster(db, me.groupId).filter(
    ({ id, kind, joinedAt }) => kind === "nameOnly" && joinedAt <= me.joinedAt && !taken.has(id),
  );
}

/** The names that the user could be, likeliest first, or the one that they said they are. */
export function whoAreYouView(sight: Sight, groupId: string) {
  const { db, now } = sight;
  const place = groupView(sight, groupId);
  if (!place?.me.active || place.group.archived) return null;
  const takeover = takeoverBy(db, place.me);
  const name = takeover && db.get("memberships", takeover.id);
  if (name) return { taken: { name, moved: takeover.moved } };
  const choices = namesOpenTo(db, place.me, now)
    .sort(byName)
    .map((person) => ({ person, alike: areAlike(person, place.me) }))
    .sort((a, b) => Number(b.alike) - Number(a.alike));
  return choices.length > 0 ? { choices } : null;
}

/** For admins: who says that they are which name. */
export function takeoversView(sight: Sight, groupId: string) {
  if (!keepsListsView(sight, groupId)) return [];
  return sight.db.where("takeovers", { groupId }).flatMap(({ id, memberId }) => {
    const [named, member] = [id, memberId].map((each) => sight.db.get("memberships", each));
    return named && member ? { named, member } : [];
  });
}

/** Newcomers whose name is like that of just one member with no account who was there before. */
export function listedTwiceView(sight: Sight, groupId: string) {
  if (!keepsListsView(sight, groupId)) return [];
  const people = [...roster(sight.db, groupId)].sort((a, b) => b.joinedAt - a.joinedAt);
  const since = sight.now - NEWCOMER_FOR;
  return people
    .filter(
      (each) => each.kind === "member" && each.joinedAt > since && !takeoverBy(sight.db, each),
    )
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
