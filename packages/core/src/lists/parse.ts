import { isAlert, sectionOf, sectionOpening } from "./headings";
import type { Section } from "./headings";
import { MAX_LIST_LENGTH, MAX_LIST_PEOPLE } from "./limits";
import { isQuantity, splitLines } from "./list-line";
import type { ListLine } from "./list-line";
import { isLegend, readPersonLine } from "./person-line";
import type { PersonLine } from "./person-line";

export type ListAnswer = "in" | "out" | "maybe" | "waitlist" | "none";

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
  /** The line is, letter for letter, how the app's own list writes someone. */
  verbatim: boolean;
}

interface Reading {
  /** Whether a line is one of those, and so holds no marks whatever it looks like. */
  isLabel?: (text: string) => boolean;
  /** Also takes names with no number or bullet, if there are no others. */
  bareNames?: boolean;
}

type Found = PersonLine & { section: Section; verbatim: boolean };

const LISTED: Section = { answer: "listed", keeper: false };
const MAX_LINE_LENGTH = 200;
const KEEPERS_IN_A_GAME = 2;
const KEEPERS_IN_A_NIGHT = 4;
const BALLS_THAT_MAKE_A_LIST = 3;

function personIn(body: string, section: Section): Found[] {
  const person = body.length > MAX_LINE_LENGTH ? null : readPersonLine(body);
  return person ? [{ ...person, section, verbatim: false }] : [];
}

/** "Ivo, Rui e Léo". A comma inside brackets divides nothing. */
function peopleIn(names: string, section: Section): Found[] {
  return names
    .replace(/\([^()]*\)/g, (note) => note.replace(/[,;/]| e /g, " "))
    .split(/,(?!\d)|[;/]| e | and /)
    .filter((name) => !/^\s*\d/.test(name) || !isQuantity(name))
    .flatMap((name) => personIn(name, section));
}

/** A heading alone, or with its names after it: "Espera: Ivo, Rui". */
function headingIn(
  { lead, body }: ListLine,
  aboveList = false,
): { section: Section; people: Found[] } | null {
  if (lead === "number" || lead === "detail") return null;
  const [, title = body, names = ""] = /^([^:]{1,60}?)(?::| [-–] )(.*)$/.exec(body) ?? [];
  const section = title.length > MAX_LINE_LENGTH ? null : sectionOf(title);
  if (!section) return null;
  const people = peopleIn(names, section);
  // "Obs: colete" heads nothing, and nor does "Desistência: só até quarta" above the list.
  const isRule = aboveList && section.answer !== "listed" && people.length === 0;
  if ((isRule || section.answer === "notes") && /\p{L}/u.test(names)) return null;
  // "Lista - pelada de quinta" is a title, and "Fora: avisem até terça" a remark.
  const isRemark = /^\W*lista\W*$/i.test(title) || /^[\s*_]*\p{Ll}+ [^,]+$/u.test(names);
  return isRemark && people.length > 0 ? null : { section, people };
}

/** A sentence may head a section, but only between two runs of names: elsewhere it is a remark. */
function wordyHeading(line: ListLine, below: ListLine | undefined): Section | null {
  if (line.lead !== "none" || line.text.length > MAX_LINE_LENGTH) return null;
  const section = sectionOpening(line.text);
  const startsRun = below?.lead === "bullet" || below?.number === 1;
  // A waitlist often carries on the count.
  return startsRun || (section?.answer === "waitlist" && below?.lead === "number") ? section : null;
}

/** Bullets that lead straight into a numbered list are the game's details and rules. */
function preambleOf(lines: ListLine[]): ListLine[] {
  const first = lines.findIndex(({ lead }) => lead === "number");
  const before = lines[first]?.number === 1 ? lines.slice(0, first) : [];
  if (before.some((line) => headingIn(line) ?? wordyHeading(line, lines[first]))) return [];
  return before.filter(({ lead, body }) => lead === "bullet" && !personIn(body, LISTED)[0]?.keeper);
}

/** Groups seldom put a heading after the keepers or the rules: a new count ends them, or a gap. */
function isOver(section: Section, line: ListLine, above: ListLine[]): boolean {
  if (above.length === 0 || !(section.keeper || section.answer === "notes")) return false;
  return (
    line.number === 1 || (section.keeper && line.text === "" && above.length >= KEEPERS_IN_A_GAME)
  );
}

function findPeople(lines: ListLine[], isLabel: Reading["isLabel"]) {
  const ballsAreBullets =
    lines.filter(({ lead }) => lead === "ball").length >= BALLS_THAT_MAKE_A_LIST;
  const found: Found[] = [];
  const skipped: string[] = [];
  let section = LISTED;
  let above: ListLine[] = [];
  const preamble = new Set(preambleOf(lines));
  for (const [index, line] of lines.entries()) {
    if (isOver(section, line, above)) [section, above] = [LISTED, []];
    if (line.text === "") continue;
    const label = /^\d+\. (.+)/.exec(line.text)?.[1];
    const heading = headingIn(line, found.length === 0);
    const below = lines.slice(index + 1, index + 4).find(({ text }) => text !== "");
    const wordy = found.length > 0 && !heading && wordyHeading(line, below);
    if (label && isLabel?.(label) && section.answer !== "notes") {
      found.push({ name: label, mark: null, keeper: false, guest: false, section, verbatim: true });
      above.push(line);
    } else if (heading) {
      found.push(...heading.people);
      // "Goleiro:" twice is two free slots, which head nothing.
      const isSlot = section.keeper && above.length === 0 && heading.section.answer === "listed";
      if (heading.people.length === 0) [section, above] = [isSlot ? LISTED : heading.section, []];
    } else if (wordy) {
      [section, above] = [wordy, []];
    } else if (preamble.has(line) || (line.lead === "bullet" && isLegend(line.text))) {
      skipped.push(line.text);
    } else if (["number", "bullet", ballsAreBullets && "ball"].includes(line.lead)) {
      const people = section.answer === "notes" ? [] : personIn(line.body, section);
      const unread = people.length === 0 ? /\p{L}|\d{3}/u : /\+ ?[\p{L}\d]/u;
      // Someone's "+1" has no name to go by, so the admin is shown the line.
      if (unread.test(line.body)) skipped.push(line.text);
      found.push(...people);
      above.push(line);
    } else {
      skipped.push(line.text);
      if (section.answer === "notes") above.push(line);
    }
  }
  return { found, skipped };
}

function answerOf({ mark, section }: Found, isRoster: boolean): ListAnswer {
  if (mark === "no" || mark === "struck" || section.answer === "out") return "out";
  if (mark === "maybe") return "maybe";
  if (mark === "waiting" || section.answer === "waitlist") return "waitlist";
  if (mark === "yes") return "in";
  if (section.answer === "maybe") return "maybe";
  return isRoster || section.answer === "none" ? "none" : "in";
}

export interface ReadList<Entry = ReadEntry> extends ParsedList<Entry> {
  /** Someone says no beside their name, so everyone is listed, and being listed says nothing. */
  isRoster?: boolean;
}

export function readList(text: string, { isLabel, bareNames }: Reading): ReadList {
  if (text.length > MAX_LIST_LENGTH) return { entries: [], skipped: [], refused: "too_long" };
  const lines = splitLines(text);
  let { found, skipped } = findPeople(lines, isLabel);
  if (found.length === 0) {
    const untitled = lines.filter((line) => !isAlert(line.text));
    ({ found, skipped } = findPeople(untitled, isLabel));
  }
  if (bareNames && found.length === 0) {
    found = skipped.flatMap((line) => peopleIn(line, LISTED));
    skipped = skipped.filter((line) => peopleIn(line, LISTED).length === 0);
  }
  if (found.length > MAX_LIST_PEOPLE) return { entries: [], skipped: [], refused: "too_many" };
  const isRoster = found.some(({ mark, section }) => mark === "no" && section.answer !== "out");
  // Most of a list cannot be keepers: the heading that ends them was left out.
  const inGoal = found.filter(({ section }) => section.keeper).length;
  const overran = inGoal > Math.max(KEEPERS_IN_A_NIGHT, found.length / 2);
  const entries = found.map((person) => ({
    name: person.name,
    answer: answerOf(person, isRoster),
    keeper: person.keeper || (person.section.keeper && !overran),
    guest: person.guest,
    verbatim: person.verbatim,
  }));
  return { entries, skipped, isRoster };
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
