import type { Billing } from "../people/rows";
import { lastCopy } from "./copies";
import { findPeople } from "./find-people";
import type { Acquaintance, Findings, Found } from "./find-people";
import { isAlert, LISTED } from "./headings";
import type { Section } from "./headings";
import { MAX_LIST_LENGTH, MAX_LIST_PEOPLE } from "./limits";
import { splitLines } from "./list-line";
import type { ListLine } from "./list-line";

/** "ask" is for a name under a heading that could mean anything. */
export type ListAnswer = "in" | "out" | "maybe" | "waitlist" | "none" | "ask";

export interface ListEntry {
  name: string;
  answer: ListAnswer;
  keeper: boolean;
}

export interface ParsedList<Entry = ListEntry> {
  entries: Entry[];
  /** The lines that are neither a person, a heading nor a free slot. */
  skipped: string[];
  /** Set for a list past a limit, of which nothing is read. */
  refused?: "too_long" | "too_many";
}

export interface ReadEntry extends ListEntry {
  guest: boolean;
  /** Who brought a guest, as written and folded. */
  host: string | null;
  /** A note that says nothing else, folded. */
  aside: string | null;
  billing: Billing | null;
  /** The line is, letter for letter, how the app's own list writes someone. */
  verbatim: boolean;
}

/** What an admin can say that a heading means. */
export const MEANINGS = {
  in: LISTED,
  waitlist: { ...LISTED, answer: "waitlist" },
  out: { ...LISTED, answer: "out" },
  keepers: { ...LISTED, keeper: true },
  guests: { ...LISTED, guest: true },
  skip: { ...LISTED, answer: "notes" },
} as const satisfies Record<string, Section>;
export type Meaning = keyof typeof MEANINGS;

/** The admin's answers to what the text leaves open. */
export interface Clarified {
  meanings?: ReadonlyMap<string, Meaning>;
  isRoster?: boolean;
}

interface Reading extends Acquaintance, Clarified {
  /** The text is known to be names, so a single bare one will do. */
  bareNames?: boolean;
}

export interface ReadList<Entry = ReadEntry> extends ParsedList<Entry> {
  /** Headings that we do not know, and what the admin said of them. */
  headings: { text: string; meaning: Meaning | null; names: string[] }[];
  /**
   * Whether everyone is listed, so that being listed says nothing. Null where that cannot be: nobody
   * says no beside their name, or nobody is unmarked.
   */
  isRoster: boolean | null;
  /** It has a heading for them, so whoever is not under it is not one. */
  has: { keepers: boolean; waitlist: boolean };
}

const KEEPERS_IN_A_NIGHT = 4;

const refusal = (refused: ParsedList["refused"]): ReadList => ({
  ...{ entries: [], skipped: [], headings: [], isRoster: null, refused },
  has: { keepers: false, waitlist: false },
});

function answerOf({ mark, section }: Found, isRoster: boolean): ListAnswer {
  if (mark === "no" || mark === "struck" || section.answer === "out") return "out";
  if (mark === "maybe") return "maybe";
  if (mark === "waiting" || section.answer === "waitlist") return "waitlist";
  if (section.answer === "ask") return "ask";
  if (mark === "yes" || mark === "paid") return "in";
  if (section.answer === "maybe") return "maybe";
  return isRoster || section.answer === "none" ? "none" : "in";
}

/** On a sign-up list, the odd cross is someone who dropped out. On a roster, people also say yes. */
function looksLikeRoster(found: Found[]): boolean | null {
  const marks = found.flatMap(({ mark, section }) => (section.answer === "listed" ? [mark] : []));
  const noes = marks.filter((mark) => mark === "no").length;
  if (noes === 0 || !marks.includes(null)) return null;
  return marks.includes("yes") || noes * 2 >= marks.length;
}

function peopleOf(lines: ListLine[], reading: Reading): Findings {
  let slotted = findPeople(lines, reading);
  if (slotted.found.length === 0) {
    slotted = findPeople(
      lines.filter(({ text }) => !isAlert(text)),
      reading,
    );
  }
  const listed = slotted.found.filter(
    ({ section, line }) => section.answer === "listed" && !section.keeper && line.lead !== "none",
  );
  if (listed.some(({ line }) => line.lead === "number")) return slotted;
  const bare = findPeople(lines, reading, true);
  const gained = bare.found.length - slotted.found.length;
  return gained > Math.max(listed.length, reading.bareNames ? 0 : 1) ? bare : slotted;
}

export function readList(text: string, reading: Reading): ReadList {
  if (text.length > MAX_LIST_LENGTH) return refusal("too_long");
  const { lines, talk } = lastCopy(splitLines(text, reading.isLabel), reading);
  const { found: written, skipped, sections } = peopleOf(lines, reading);
  if (written.length > MAX_LIST_PEOPLE) return refusal("too_many");

  const meaningOf = (heading = "") => reading.meanings?.get(heading) ?? null;
  const headings = [...new Set(written.flatMap(({ section }) => section.heading ?? []))].map(
    (heading) => ({
      text: heading,
      meaning: meaningOf(heading),
      names: written.flatMap(({ section, name }) => (section.heading === heading ? name : [])),
    }),
  );
  const found = written
    .map((person): Found => {
      const meaning = meaningOf(person.section.heading);
      return meaning ? { ...person, section: MEANINGS[meaning] } : person;
    })
    .filter(({ section }) => section.answer !== "notes");

  const guess = looksLikeRoster(found);
  const isRoster = guess === null ? null : (reading.isRoster ?? guess);
  // Most of a list cannot be keepers: the heading that ends them was left out.
  const inGoal = found.filter(({ section, verbatim }) => section.keeper && !verbatim).length;
  const overran = inGoal > Math.max(KEEPERS_IN_A_NIGHT, found.length / 2);
  const entries = found.map((person) => ({
    name: person.name,
    answer: answerOf(person, isRoster ?? false),
    keeper: person.keeper || (person.section.keeper && !overran),
    guest: person.guest || !!person.section.guest,
    host: person.host ?? (person.section.guest ? person.aside : null),
    aside: person.aside,
    billing: person.billing ?? person.section.billing ?? null,
    verbatim: person.verbatim,
  }));
  const has = {
    keepers: !overran && sections.some(({ keeper, answer }) => keeper && answer === "listed"),
    waitlist: [...sections, ...entries].some(({ answer }) => answer === "waitlist"),
  };
  return { entries, skipped: [...skipped, ...talk.filter(Boolean)], headings, isRoster, has };
}

/** Reads a list as groups write it on WhatsApp. Never throws. */
export function parseAttendanceList(text: string): ParsedList {
  const { entries, skipped, refused } = readList(text, {});
  return {
    entries: entries.map(({ name, answer, keeper }) => ({ name, answer, keeper })),
    skipped,
    ...(refused && { refused }),
  };
}
