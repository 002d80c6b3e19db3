import { LISTED, sectionOf, sectionOpening } from "./headings";
import type { Section } from "./headings";
import { labelIn } from "./list-line";
import type { ListLine } from "./list-line";
import { looksLikeName, MAX_LINE_LENGTH, namesIn, peopleInSlot } from "./names";
import { isDetail, isLegend } from "./person-line";
import type { PersonLine } from "./person-line";

export type Found = PersonLine & { section: Section; verbatim: boolean; line: ListLine };

/** What the group's own people tell the reader. */
export interface Acquaintance {
  /** Whether the app's own list writes someone so, in which case it holds no marks. */
  isLabel?: (text: string) => boolean;
  isKnown?: (name: string) => boolean;
}

export interface Findings {
  found: Found[];
  skipped: string[];
  /** Every heading that was read, with or without names under it. */
  sections: Section[];
}

const KEEPERS_IN_A_GAME = 2;
const BALLS_THAT_MAKE_A_LIST = 3;
const SHORT_HEADING_WORDS = 3;
const UNMARKED = {
  mark: null,
  keeper: false,
  guest: false,
  host: null,
  aside: null,
  billing: null,
};

const isSlot = (line?: ListLine) => line?.lead === "number" || line?.lead === "bullet";
const isDressedAsHeading = (text: string) => /:[*_ ]*$|^[*_]?[[#=]|^\*[^*]+\*$/.test(text);

/** A heading alone, or with its names after it: "Espera: Ivo, Rui". */
function headingIn({ lead, body }: ListLine, aboveList = false) {
  if (lead === "number" || lead === "detail") return null;
  const [, title = body, names = ""] = /^([^:]{1,60}?)(?::| [-–] )(.*)$/.exec(body) ?? [];
  const isSure = lead === "none" && (isDressedAsHeading(body) || body.startsWith(`${title}:`));
  const section = title.length > MAX_LINE_LENGTH ? null : sectionOf(title, isSure);
  if (!section) return null;
  const people = namesIn(names);
  // "Obs: colete" heads nothing, and nor does "Desistência: só até quarta" above the list.
  const isRule = aboveList && section.answer !== "listed" && people.length === 0;
  if ((isRule || section.answer === "notes") && /\p{L}/u.test(names)) return null;
  // "Lista - pelada de quinta" is a title, and "Fora: avisem até terça" a remark.
  const isRemark = /^\W*lista\W*$/i.test(title) || /^[\s*_]*\p{Ll}+ [^,]+$/u.test(names);
  if (isRemark && people.length > 0) return null;
  // "Mensalistas: paguem até dia 10" is a rule, and makes nobody below it monthly.
  const saysMore = people.length === 0 && /\p{L}{2}/u.test(names.replace(/reais|vagas?/gi, ""));
  const isPrice = /\d/.test(names) && !/s\W*$/i.test(title) && people.length === 0;
  return { section: section.billing && (saysMore || isPrice) ? LISTED : section, people };
}

/** A sentence may head a section, but only between two runs of names: elsewhere it is a remark. */
function wordyHeading(line: ListLine, below: ListLine | undefined): Section | null {
  if (line.lead !== "none" || line.text.length > MAX_LINE_LENGTH) return null;
  const section = sectionOpening(line.text);
  const startsRun = below?.lead === "bullet" || below?.number === 1;
  // A waitlist often carries on the count.
  return startsRun || (section?.answer === "waitlist" && below?.lead === "number") ? section : null;
}

/** Words that start a new run of names, and are no heading that we know. */
function strangeHeading(line: ListLine, below: ListLine | undefined, above: ListLine[]) {
  if (line.lead !== "none" || line.text.length > MAX_LINE_LENGTH || !below) return null;
  if (!/\p{L}/u.test(line.text)) return null;
  const isDressed = isDressedAsHeading(line.text);
  const isShort = line.text.split(" ").length <= SHORT_HEADING_WORDS;
  const countsAnew = below.number === 1 && isSlot(above.at(-1));
  if (!countsAnew && !(isDressed && isShort && (below.number ?? 1) === 1)) return null;
  if (below.lead === "none" && isDetail(line.text)) return { ...LISTED, answer: "notes" } as const;
  const heading = line.text.replace(/^[*_[#= -]+|[*_\]=: -]+$/g, "");
  return sectionOf(line.text, true) ?? ({ ...LISTED, answer: "ask", heading } as const);
}

/** Bullets that lead straight into a numbered list are the game's details and rules. */
function preambleOf(lines: ListLine[]): ListLine[] {
  const first = lines.findIndex(({ lead }) => lead === "number");
  const before = lines[first]?.number === 1 ? lines.slice(0, first) : [];
  if (before.some((line) => headingIn(line) ?? wordyHeading(line, lines[first]))) return [];
  return before.filter(({ lead, body }) => lead === "bullet" && !peopleInSlot(body)[0]?.keeper);
}

/** Groups seldom put a heading after the keepers or the rules: a new count ends them, or a gap. */
function isOver(section: Section, line: ListLine, above: ListLine[]): boolean {
  if (above.length === 0) return false;
  if (section.keeper && line.text === "") return above.length >= KEEPERS_IN_A_GAME;
  const wereBare = !isSlot(above[0]) && section !== LISTED;
  return line.number === 1 && (section.keeper || section.answer === "notes" || wereBare);
}

/** Words between a heading and its own slots are remarks, however like a name they look. */
function leadsToSlots(lines: ListLine[], index: number, section: Section): boolean {
  if (section.keeper) return false;
  const rest = lines.slice(index + 1, index + 8);
  const next = rest.find(
    (line) =>
      isSlot(line) ||
      (line.text === "" ? section.answer !== "listed" : isDressedAsHeading(line.text)) ||
      headingIn(line),
  );
  return !!next && isSlot(next) && !headingIn(next);
}

function bareNamesIn(
  { text }: ListLine,
  isKnown: Acquaintance["isKnown"],
  amidNames: boolean,
): PersonLine[] {
  // Between two names, "Bola" is a nickname.
  if (amidNames && /^\p{Lu}\p{Ll}+$/u.test(text)) return peopleInSlot(text);
  if (/:|^[+\d]/.test(text)) return [];
  const people = /[,;]/.test(text) ? namesIn(text) : peopleInSlot(text, isKnown);
  return people.every((person) => looksLikeName(person) || isKnown?.(person.name)) ? people : [];
}

/** Bare names count under a heading that has no slots, and with `allBare` wherever they are. */
export function findPeople(lines: ListLine[], known: Acquaintance, allBare = false): Findings {
  const ballsAreBullets =
    lines.filter(({ lead }) => lead === "ball").length >= BALLS_THAT_MAKE_A_LIST;
  const { found, skipped, sections }: Findings = { found: [], skipped: [], sections: [] };
  let section = LISTED;
  let above: ListLine[] = [];
  const open = (next: Section) => {
    [section, above] = [next, []];
    sections.push(next);
  };
  const preamble = new Set(preambleOf(lines));
  for (const [index, line] of lines.entries()) {
    if (isOver(section, line, above)) [section, above] = [LISTED, []];
    if (line.text === "") continue;
    const add = (people: PersonLine[], under = line.section ?? section, verbatim = false) =>
      found.push(...people.map((person) => ({ ...person, section: under, verbatim, line })));
    const label = labelIn(line.text);
    const heading = headingIn(line, found.length === 0);
    const below = lines.slice(index + 1, index + 4).find(({ text }) => text !== "");
    const isUnderWay = found.length > 0 || (section !== LISTED && section.answer !== "notes");
    const between =
      !heading &&
      ((found.length > 0 && wordyHeading(line, below)) ||
        (isUnderWay && strangeHeading(line, below, above)));
    if (label && known.isLabel?.(label) && section.answer !== "notes") {
      add([{ ...UNMARKED, name: label }], section, true);
      above.push(line);
    } else if (heading) {
      add(heading.people, heading.section);
      // "Goleiro:" twice is two free slots, which head nothing.
      const { keeper, answer, billing } = heading.section;
      const isFreeSlot = section.keeper && above.length === 0 && keeper && answer === "listed";
      // One price under another is the table of fees.
      const isFee = section.billing && above.length === 0 && billing && /\d/.test(line.text);
      if (heading.people.length === 0) open(isFreeSlot || isFee ? LISTED : heading.section);
    } else if (between) {
      open(between);
    } else if (preamble.has(line) || (line.lead === "bullet" && isLegend(line.text))) {
      skipped.push(line.text);
    } else if (isSlot(line) || (ballsAreBullets && line.lead === "ball")) {
      const people = section.answer === "notes" ? [] : peopleInSlot(line.body, known.isKnown);
      const unread = people.length === 0 ? /\p{L}|\d{3}/u : /\+ ?[\p{L}\d]/u;
      // Someone's "+1" has no name to go by, so the admin is shown the line.
      if (people.length < 2 && unread.test(line.body)) skipped.push(line.text);
      add(people);
      above.push(line);
    } else {
      const isHeaded = section !== LISTED && !above.some(({ lead }) => lead === "number");
      const takesBare = line.lead === "none" && section.answer !== "notes" && (allBare || isHeaded);
      const amidNames =
        above.at(-1) === lines[index - 1] && above.length > 0 && !!lines[index + 1]?.text;
      const people = takesBare ? bareNamesIn(line, known.isKnown, amidNames) : [];
      const areNames = people.length > 0 && (allBare || !leadsToSlots(lines, index, section));
      if (areNames) add(people);
      else skipped.push(line.text);
      if (areNames || section.answer === "notes") above.push(line);
    }
  }
  return { found, skipped, sections };
}
