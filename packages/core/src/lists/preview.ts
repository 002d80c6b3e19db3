import { attendanceIdOf } from "../attendance/rows";
import type { Reader, Sight } from "../engine/query";
import { LANGUAGES } from "../input/language";
import { personIn } from "../people/access";
import type { Membership } from "../people/rows";
import { aliasIdOf } from "./aliases";
import { alreadyAnswered } from "./apply";
import { labelsOf, peopleOfGame } from "./labels";
import { isPartOf, isSameName, resembles, wordsOf } from "./likeness";
import { readList } from "./parse";
import type { ListEntry, ReadEntry, ReadList } from "./parse";
import { namesAGuest } from "./person-line";

export interface Candidate {
  person: Membership;
  /** Their answer so far. */
  answered: "going" | "declined" | null;
}

export type Choice = Candidate | "nameOnly" | "guest" | "skip";

export interface PreviewLine extends ListEntry {
  standing: "matched" | "unsure" | "new";
  /** Who an unsure name might be. */
  candidates: Candidate[];
  /** What the preview proposes; null where the admin has to say. */
  choice: Choice | null;
  /** No one goes by this name, so saying who it is teaches the group a new one. */
  teaches: boolean;
}

export interface Preview extends ReadList<PreviewLine> {
  /** Everyone whom the admin can pick for a name. */
  everyone: Candidate[];
}

export const ANSWER_GIVEN = {
  in: "going",
  waitlist: "going",
  out: "declined",
  maybe: null,
  none: null,
} as const;

type Known = Candidate & { names: string[][] };

function describe(db: Reader, person: Membership, sessionId?: string): Known {
  const attendance = sessionId
    ? db.get("attendances", attendanceIdOf(sessionId, person.id))
    : undefined;
  const answered = (["going", "declined"] as const).find((each) =>
    alreadyAnswered(attendance, each),
  );
  const earlier = db.where("memberships", { linkedTo: person.id });
  const names = [person.nickname, person.name, ...earlier.map(({ name }) => name)];
  return {
    person,
    answered: attendance?.status === "hired" ? "going" : (answered ?? null),
    names: names.flatMap((name) => (name ? [wordsOf(name)] : [])),
  };
}

/** Each way of telling who a name is, surest first. The surer ones take their people first. */
function match(entries: ReadEntry[], ways: ((entry: ReadEntry) => Known[])[]) {
  const taken = new Set<Known>();
  const matched = new Map<ReadEntry, Known>();
  const unsure = new Map<ReadEntry, Known[]>();
  for (const way of ways) {
    for (const entry of entries) {
      if (matched.has(entry) || unsure.has(entry)) continue;
      const [only, ...others] = way(entry).filter((known) => !taken.has(known));
      if (!only) continue;
      if (others.length > 0) unsure.set(entry, [only, ...others]);
      else matched.set(entry, (taken.add(only), only));
    }
  }
  return { taken, matched, unsure };
}

/** Matches a pasted list to a game's people or, with no game, to the roster. Changes nothing. */
export function pastePreview(
  { db }: Sight,
  text: string,
  groupId: string,
  sessionId?: string,
): Preview {
  const people = peopleOfGame(db, groupId, sessionId);
  const present = people.map((person) => describe(db, person, sessionId));
  const pastGuests = db
    .where("memberships", { groupId, kind: "guest" })
    .filter((guest) => sessionId && !guest.linkedTo && !people.includes(guest))
    .map((guest) => describe(db, guest));
  const labelled = new Map<string, Known>();
  for (const language of LANGUAGES) {
    const labels = labelsOf(db, people, language);
    for (const known of present) labelled.set(labels.get(known.person.id) ?? "", known);
  }
  const list = readList(text, { isLabel: (label) => labelled.has(label), bareNames: !sessionId });

  const current = present.filter(
    ({ person, answered }) => person.active || person.kind === "guest" || answered === "going",
  );
  const guests = current.filter(({ person }) => person.kind === "guest");
  const named = (among: Known[], { name }: ReadEntry, fits: typeof isSameName) => {
    const words = wordsOf(name);
    return among.filter(({ names }) => names.some((known) => fits(words, known)));
  };
  const byAlias = ({ name }: ReadEntry) => {
    const alias = db.get("aliases", aliasIdOf(groupId, name));
    const id =
      alias &&
      db.get("memberships", alias.membershipId) &&
      personIn(db, groupId, alias.membershipId).id;
    return [...current, ...pastGuests].filter(({ person }) => person.id === id);
  };
  const { taken, matched, unsure } = match(list.entries, [
    (entry) => present.filter((known) => entry.verbatim && labelled.get(entry.name) === known),
    // "Caio (amigo do Beto)" is not the group's own Caio.
    (entry) => named(entry.guest && sessionId ? guests : current, entry, isSameName),
    byAlias,
    (entry) => named(entry.guest ? guests : current, entry, isPartOf),
  ]);

  const isFree = (known: Known) => !taken.has(known);
  const lineOf = (entry: ReadEntry): PreviewLine => {
    const { name, answer, keeper } = entry;
    const teaches = named(current, entry, isPartOf).length === 0 && !entry.verbatim;
    const line = { name, answer, keeper, teaches, candidates: [] };
    const known = matched.get(entry);
    if (known) return { ...line, standing: "matched", choice: known, teaches: false };

    const alike = [
      ...(namesAGuest(name) ? [] : named(current, entry, resembles)),
      ...named(pastGuests, entry, isSameName),
    ];
    const candidates = (unsure.get(entry) ?? alike).filter(isFree);
    const isRepeat = entry.verbatim || named(current, entry, isSameName).length > 0;
    if (candidates.length === 0 && !isRepeat) {
      const visits = (entry.guest || namesAGuest(name)) && !!sessionId;
      const guest = ANSWER_GIVEN[answer] === "going" ? "guest" : "skip";
      return { ...line, standing: "new", choice: visits ? guest : "nameOnly" };
    }
    // A namesake who already has this answer is the likeliest, and changes nothing.
    const likeliest = unsure
      .get(entry)
      ?.find((each) => isFree(each) && (!sessionId || each.answered === ANSWER_GIVEN[answer]));
    if (likeliest) taken.add(likeliest);
    return { ...line, standing: "unsure", candidates, choice: likeliest ?? null };
  };
  return { ...list, entries: list.entries.map(lineOf), everyone: [...current, ...pastGuests] };
}
