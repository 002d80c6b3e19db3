import { sectionOf } from "./headings";

/** A count with its punctuation, a count alone, or a keycap. The first group is what precedes it. */
const COUNTS: [pattern: RegExp, needed: number][] = [
  [/(^|[^\d/:$])(\d{1,3}) ?[-–—.)°º:](?! ?\d\d[^-.) ]|\d)/gu, 2],
  [/(^|[^\u20e3])(\d)\ufe0f?\u20e3/gu, 2],
  [/(^| )(\d{1,3}) (?=\p{Lu})/gu, 3],
];
const BULLETS = /(?=[•▪●◾🔹🔸])/u;
const LETTERED = / (?=[GSRE]\d ?[-–.):])/;
const MAX_HEADING_WORDS = 4;

interface Cut {
  at: number;
  number: number;
}

/** Where a count goes up by one, or starts again. Any other number is part of a name or a note. */
function cutsIn(line: string, pattern: RegExp, needed: number): Cut[] {
  const cuts: Cut[] = [];
  let steps = 0;
  for (const { index, 1: before = "", 2: digits } of line.matchAll(pattern)) {
    const [at, number] = [index + before.length, Number(digits)];
    const isLettered = /(?:^| )[GSRE]$/.test(line.slice(Math.max(0, at - 2), at));
    const follows = number - 1 === cuts.at(-1)?.number;
    if (isLettered || !(follows || number === 1 || at === 0)) continue;
    if (follows) steps++;
    cuts.push({ at, number });
  }
  return steps + 1 >= needed ? cuts : [];
}

/** "2-Rui Goleiros:" is two lines. With no colon, only a new count shows that a heading ends it. */
function withHeadingApart(part: string, restarts: boolean): string[] {
  const words = part.split(" ");
  const colon = words.findIndex((word) => /\p{L}[*_]?:/u.test(word));
  if (colon < 0 && !restarts) return [part];
  const end = colon < 0 ? words.length : colon + 1;
  const from = Math.max(1, end - MAX_HEADING_WORDS);
  const starts = Array.from({ length: end - from }, (_, index) => from + index);
  const isHeading = (start: number) =>
    /^[^\d-]/.test(words[start] ?? "") && sectionOf(words.slice(start, end).join(" "));
  if (!/^\d/.test(part) && sectionOf(part)) return [part];
  const unknown = restarts && colon === words.length - 1 && /^\d/.test(part) ? colon : undefined;
  const start = starts.find(isHeading) ?? unknown;
  return start ? [words.slice(0, start).join(" "), words.slice(start).join(" ")] : [part];
}

/** Some apps paste a message on one line: "Sábado: 1-Caio 2-Léo Espera: 1-Rui". */
export function unjoined(line: string): string[] {
  const cuts = COUNTS.map((count) => cutsIn(line, ...count)).find(({ length }) => length > 0);
  const bulleted = line.split(BULLETS);
  if (!cuts && bulleted.length < 3) return [line];
  const parts = cuts
    ? [{ at: 0 }, ...cuts].map(({ at }, index) => line.slice(at, cuts[index]?.at))
    : bulleted;
  return parts
    .flatMap((part, index) => withHeadingApart(part.trim(), cuts?.[index]?.number === 1))
    .flatMap((part) => part.split(LETTERED))
    .map((part) => part.replace(/ ?[,;|/]$/, ""))
    .filter(Boolean);
}
