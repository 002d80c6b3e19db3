import { seatingOf } from "../attendance/line-up";
import type { Seating } from "../attendance/line-up";
import { isOwnAnswer } from "../attendance/own-answer";
import { answerOf } from "../attendance/rewrite";
import { attendanceIdOf } from "../attendance/rows";
import type { Attendance } from "../attendance/rows";
import type { Reader, Sight } from "../engine/query";
import { LANGUAGES } from "../input/language";
import { hasRank, personIn } from "../people/access";
import type { Membership } from "../people/rows";
import { bearerOf, takeoverBy } from "../people/takeovers";
import { groupView } from "../people/views";
import { coveredDays, weekliesOf } from "../schedule/pattern";
import { aliasIdOf } from "./aliases";
import { GLOVE, labelsOf, peopleOfGame } from "./labels";
import { isPartOf, isSameName, resembles, wordsOf } from "./likeness";
import { match, overruled } from "./match";
import { readList } from "./parse";
import type { Clarified, ReadEntry, ReadList } from "./parse";
import { isSharedList } from "./share";

export interface Candidate {
  person: Membership;
  attendance?: Attendance;
  /** They gave the answer that they have, and no admin did. */
  ownAnswer?: boolean;
}

export type Choice = Candidate | "nameOnly" | "guest" | "skip";

export interface PreviewLine extends ReadEntry {
  /** "repeated" is overruled by another line about the same person. */
  standing: "matched" | "unsure" | "new" | "repeated";
  /** Who an unsure name might be. */
  candidates: Candidate[];
  /** What the preview proposes; null where the admin has to say. */
  choice: Choice | null;
  /** No one goes by this name, so saying who it is teaches the group a new one. */
  teaches: boolean;
  /** Who a guest's host is: a member, or else whoever this other line turns out to be. */
  broughtBy: Membership | { line: number } | null;
}

export interface Preview extends ReadList<PreviewLine> {
  /** Everyone whom the admin can pick for a name. */
  everyone: Candidate[];
  /** Null when names are only being brought into the group. */
  seating: Seating | null;
  /** The text began as the app's own. */
  isShared: boolean;
  /** Only the owner says how people pay. */
  setsBilling: boolean;
  hasSeveralDays: boolean;
  coveredDays: string[] | null;
}

export const ANSWER_GIVEN = {
  in: "going",
  waitlist: "going",
  out: "declined",
  maybe: null,
  none: null,
  ask: null,
} as const;

/** A guest exists only by being on a game's list. */
export const canBeGuest = ({ answer }: ReadEntry) => ANSWER_GIVEN[answer] === "going";

type Known = Candidate & { names: string[][] };

function describe(db: Reader, person: Membership, sessionId?: string): Known {
  const attendance = sessionId
    ? db.get("attendances", attendanceIdOf(sessionId, person.id))
    : undefined;
  const takeover = takeoverBy(db, person);
  const taken = takeover?.moved ? db.get("memberships", takeover.id) : undefined;
  const earlier = db.where("memberships", { linkedTo: person.id }).concat(taken ?? []);
  const names = [person.nickname, person.name, ...earlier.map(({ name }) => name)];
  return {
    ...{ person, attendance, ownAnswer: !!attendance && isOwnAnswer(db, attendance) },
    names: names.flatMap((name) => (name ? [wordsOf(name)] : [])),
  };
}

function named<Each extends { names: string[][] }>(
  among: Each[],
  name: string,
  fits: typeof isSameName,
): Each[] {
  const words = wordsOf(name);
  return among.filter(({ names }) => names.some((known) => fits(words, known)));
}

/** Those who have the name or, failing that, have it as a part of theirs. */
function bearers<Each extends { names: string[][] }>(among: Each[], name: string): Each[] {
  const same = named(among, name, isSameName);
  return same.length > 0 ? same : named(among, name, isPartOf);
}

const onlyOf = <Each>([only, another]: Each[]) => (another === undefined ? only : undefined);

/** Everyone whom a list could name, and the ways to find them. */
function peopleKnown(db: Reader, groupId: string, sessionId?: string) {
  const people = peopleOfGame(db, groupId, sessionId);
  const present = people.map((person) => describe(db, person, sessionId));
  const pastGuests = db
    .where("memberships", { groupId, kind: "guest" })
    .filter((guest) => sessionId && !guest.linkedTo && !people.includes(guest))
    .map((guest) => describe(db, guest));
  const labelled = new Map<string, Known>();
  const gloved = new Set<string>();
  for (const language of LANGUAGES) {
    const labels = labelsOf(db, people, language);
    for (const known of present) {
      const label = labels.get(known.person.id) ?? "";
      labelled.set(label, known).set(label + GLOVE, known);
      gloved.add(label + GLOVE);
    }
  }
  const current = present.filter(
    ({ person, attendance }) =>
      person.active || person.kind === "guest" || answerOf(attendance) === "going",
  );
  const byAlias = (name: string) => {
    const alias = db.get("aliases", aliasIdOf(groupId, name));
    const id =
      alias &&
      db.get("memberships", alias.membershipId) &&
      bearerOf(db, personIn(db, groupId, alias.membershipId)).id;
    return [...current, ...pastGuests].filter(({ person }) => person.id === id);
  };
  return { current, pastGuests, labelled, gloved, byAlias };
}

/** "Ivo (Caio)" may be a surname or a remark, unless Caio has brought an Ivo before. */
function asKnownGuest(entry: ReadEntry, { current, pastGuests }: ReturnType<typeof peopleKnown>) {
  if (entry.host !== null || entry.aside === null) return null;
  const host = onlyOf(bearers(current, entry.aside))?.person;
  const guests = named([...current, ...pastGuests], entry.name, isSameName);
  const isTheirs = !!host && guests.some(({ person }) => person.hostId === host.id);
  return isTheirs ? { guest: true, host: entry.aside } : null;
}

function linesOf(entries: ReadEntry[], people: ReturnType<typeof peopleKnown>, forGame: boolean) {
  const { current, pastGuests, labelled, byAlias } = people;
  const isGuest = ({ person }: Known) => person.kind === "guest";
  const members = current.filter(({ person }) => person.active);
  // "Caio (amigo do Beto)" is not the group's own Caio.
  const peers = ({ guest }: ReadEntry) => (guest ? current.filter(isGuest) : current);
  const hostOf = ({ host }: ReadEntry) =>
    host === null ? undefined : (onlyOf(bearers(members, host)) ?? byAlias(host)[0])?.person;
  const hasHost = (entry: ReadEntry) => (known: Known) => known.person.hostId === hostOf(entry)?.id;

  const repeated = overruled(entries, (entry) => {
    if (entry.verbatim) return labelled.get(entry.name);
    const known = bearers(peers(entry), entry.name);
    if (known.length > 0) return onlyOf(known);
    return byAlias(entry.name)[0] ?? `${wordsOf(entry.name).join()}/${entry.host ?? ""}`;
  });
  const { taken, matched, unsure } = match<Known>(
    entries.filter((entry) => !repeated.has(entry)),
    [
      ({ verbatim, name }) => (verbatim ? [labelled.get(name) ?? []].flat() : []),
      (entry) => named(peers(entry), entry.name, isSameName).filter(hasHost(entry)),
      (entry) => named(peers(entry), entry.name, isSameName),
      (entry) => named(pastGuests, entry.name, isSameName).filter(hasHost(entry)).slice(-1),
      (entry) => byAlias(entry.name).filter((known) => !entry.guest || isGuest(known)),
      (entry) => named(peers(entry), entry.name, isPartOf),
    ],
  );

  const hosts = entries.flatMap((entry, line) =>
    entry.guest || repeated.has(entry) ? [] : { line, names: [wordsOf(entry.name)] },
  );
  const isFree = (known: Known) => !taken.has(known);
  return entries.map((entry): PreviewLine => {
    const { name, answer, host, guest, verbatim } = entry;
    const teaches = named(current, name, isPartOf).length === 0 && !verbatim;
    const broughtBy =
      host === null ? null : (hostOf(entry) ?? onlyOf(bearers(hosts, host)) ?? null);
    const line = { ...entry, teaches, broughtBy, candidates: [] };
    if (repeated.has(entry)) return { ...line, standing: "repeated", choice: "skip" };
    const known = matched.get(entry);
    if (known) return { ...line, standing: "matched", choice: known, teaches: false };

    const alike = [
      ...named(current, name, guest ? isSameName : resembles),
      ...named(pastGuests, name, isSameName),
    ];
    const candidates = (unsure.get(entry) ?? alike).filter(isFree);
    const isRepeat = verbatim || (host === null && bearers(peers(entry), name).length > 0);
    if (candidates.length === 0 && !isRepeat) {
      const visitor = forGame && canBeGuest(entry) ? "guest" : "skip";
      return { ...line, standing: "new", choice: guest ? visitor : "nameOnly" };
    }
    // A namesake who already has this answer is the likeliest, and changes nothing.
    const agrees = ({ attendance }: Known) => answerOf(attendance) === ANSWER_GIVEN[answer];
    const likeliest = unsure.get(entry)?.find((each) => isFree(each) && (!forGame || agrees(each)));
    if (likeliest) taken.add(likeliest);
    return { ...line, standing: "unsure", candidates, choice: likeliest ?? null };
  });
}

/** Matches a pasted list to a game's people or, with no game, to the roster. Changes nothing. */
export function pastePreview(
  sight: Sight,
  text: string,
  groupId: string,
  sessionId?: string,
  clarified?: Clarified,
): Preview {
  const { db, now } = sight;
  const people = peopleKnown(db, groupId, sessionId);
  const list = readList(text, {
    ...clarified,
    isLabel: (label) => people.labelled.has(label),
    isKnown: (name) => named(people.current, name, isSameName).length > 0,
    bareNames: !sessionId,
  });
  const entries = list.entries.map((entry) => ({
    ...entry,
    ...asKnownGuest(entry, people),
    keeper: entry.keeper || (entry.verbatim && people.gloved.has(entry.name)),
  }));
  const game = sessionId ? db.get("sessions", sessionId) : undefined;
  const me = groupView(sight, groupId)?.me;
  return {
    ...list,
    entries: linesOf(entries, people, !!sessionId).map((line) =>
      people.gloved.has(line.name) ? { ...line, name: line.name.slice(0, -GLOVE.length) } : line,
    ),
    everyone: [...people.current, ...people.pastGuests],
    seating: game ? seatingOf(db, game, now) : null,
    isShared: isSharedList(text),
    setsBilling: !!me && hasRank(me, "owner"),
    hasSeveralDays: weekliesOf(db, groupId).length > 1,
    coveredDays: coveredDays(db, groupId),
  };
}
