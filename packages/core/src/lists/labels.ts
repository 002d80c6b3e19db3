import type { Reader } from "../engine/query";
import { cleanText, foldText } from "../input";
import type { Language } from "../input/language";
import { roster } from "../people/access";
import type { Membership } from "../people/rows";
import { displayName } from "../people/views";

const WORDS = {
  pt: { guestOf: "conv. de", guest: "conv.", former: "Ex-jogador" },
  en: { guestOf: "guest of", guest: "guest", former: "Former player" },
};

/** After a label, for someone in goal who is not under the keepers' heading. */
export const GLOVE = " 🧤";

/** Everyone whom a game's list can name, oldest first: the roster, and its guests and keepers. */
export function peopleOfGame(db: Reader, groupId: string, sessionId?: string): Membership[] {
  const attendances = sessionId ? db.where("attendances", { sessionId }) : [];
  const visitors = attendances.flatMap(({ membershipId, status, checkedIn }) => {
    const person = db.get("memberships", membershipId);
    if (!person || person.active || person.linkedTo) return [];
    // Someone who left the roster, and has no part in the game, must not hold on to their name.
    const hasLeft = person.kind === "member" || person.kind === "nameOnly";
    return hasLeft && status === "none" && !checkedIn ? [] : person;
  });
  return [...roster(db, groupId), ...visitors].sort(
    (a, b) => a.joinedAt - b.joinedAt || (a.id < b.id ? -1 : 1),
  );
}

/**
 * How the shared list writes each person, by id. No two get the same label, which is what lets
 * the list be pasted back whatever the names are.
 */
export function labelsOf(
  db: Reader,
  people: Membership[],
  language: Language,
): Map<string, string> {
  const words = WORDS[language];
  const nameOf = (person: Membership) => displayName(person) ?? words.former;
  const short = (person: Membership) => {
    if (person.kind !== "guest") return nameOf(person);
    const host = person.hostId && db.get("memberships", person.hostId);
    return `${nameOf(person)} (${host ? `${words.guestOf} ${nameOf(host)}` : words.guest})`;
  };
  const uses = new Map<string, number>();
  for (const name of people.map(short).map(foldText)) uses.set(name, (uses.get(name) ?? 0) + 1);

  const labels = new Map<string, string>();
  const taken = new Set<string>();
  for (const person of people) {
    const name = short(person);
    const numbered = (count: number) => (count ? `${name} (${count})` : name);
    // Members are told apart already. This is for guests, and names that look like a label.
    let count = uses.get(foldText(name)) === 1 ? 0 : 1;
    while ([numbered(count), numbered(count) + GLOVE].some((each) => taken.has(foldText(each))))
      count++;
    taken.add(foldText(numbered(count))).add(foldText(numbered(count) + GLOVE));
    labels.set(person.id, cleanText(numbered(count)));
  }
  return labels;
}
