import { query } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { foldText } from "../input";
import { BY_FULL_NAME } from "./rows";
import type { Membership } from "./rows";

/** A guest goes with their host's name instead, and a group gains new ones every week. */
const KINDS = ["member", "nameOnly", "keeper"] as const;

/** A team's column cuts a name off soon after this, so a difference further on would not show. */
const LETTERS_SHOWN = 12;

const folded = new WeakMap<Membership, { called: string; full: string }>();

/** Empty for whoever cannot be mistaken for another. Remembered, since a pasted list adds many. */
function namesOf(person: Membership) {
  let names = folded.get(person);
  if (!names) {
    const full = person.kind === "guest" || person.linkedTo ? "" : foldText(person.name ?? "");
    folded.set(person, (names = { full, called: (full && foldText(person.nickname)) || full }));
  }
  return names;
}

function marksAmong(rivals: Membership[]): Membership["namesake"][] {
  const bearers = new Map<string, number>();
  const shown = (full: string) => full.slice(0, LETTERS_SHOWN);
  for (const { full } of rivals.map(namesOf))
    bearers.set(shown(full), (bearers.get(shown(full)) ?? 0) + 1);
  return rivals.map(namesOf).map(({ called, full }, index) => {
    if (!called || rivals.length === 1) return null;
    return full !== called && bearers.get(shown(full)) === 1 ? BY_FULL_NAME : index + 1;
  });
}

/**
 * The one rule for those who go by the same name as `person`: the full name where that settles it,
 * or else a number. The roster minds only itself, so nobody carries a mark for someone who left.
 */
export function namesakeMarks(person: Membership, group: readonly Membership[]) {
  const { called } = namesOf(person);
  const alike = group
    .filter((other) => (called ? namesOf(other).called === called : other.id === person.id))
    .sort((a, b) => +b.active - +a.active || a.joinedAt - b.joinedAt || (a.id < b.id ? -1 : 1));
  const ofRoster = marksAmong(alike.filter(({ active }) => active));
  const marks = [...ofRoster, ...marksAmong(alike).slice(ofRoster.length)];
  return new Map(alike.map(({ id }, index) => [id, marks[index] ?? null]));
}

const DECIDING = ["name", "nickname", "active", "linkedTo", "joinedAt"] as const;

/** Stored with each person, so that whatever shows a name tells it apart without reading the group. */
export const markNamesakes = whenSaved("memberships", (ctx, person, before) => {
  if (person.kind === "guest") return;
  if (before && DECIDING.every((field) => before[field] === person[field])) return;
  const matches = KINDS.map((kind) => ({ groupId: person.groupId, kind }));
  ctx.preload(matches.map((match) => query("memberships", match)));
  const group = matches.flatMap((match) => ctx.where("memberships", match));
  // Those who bore the old name may have no namesake left.
  for (const named of before ? [before, person] : [person]) {
    for (const [id, namesake] of namesakeMarks(named, group))
      ctx.update("memberships", id, { namesake });
  }
});
