const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// With the u flag a surrogate range matches only halves that have lost their pair.
const UNSTORABLE = /[\ud800-\udfff\ufffe\uffff]|(?!\s)\p{Cc}/gu;
const BLANK_LOOKING = /[\u115f\u1160\u2800\u3164\uffa0]/g;
// Emoji are held together by invisible characters: joiners, and the tags of flags like England's.
const EMOJI_GLUE_OR_INVISIBLE =
  /(\u{1f3f4}[\u{e0020}-\u{e007e}]{1,7}\u{e007f}|\p{Extended_Pictographic}(?:\ufe0f|\p{Emoji_Modifier})?\u200d(?=\p{Extended_Pictographic}))|\p{Cf}/gu;
// No writing piles this many accents on a letter, and normalizing a pile takes quadratic time.
const PILED_MARKS = /([\p{M}\uff9e\uff9f]{8})[\p{M}\uff9e\uff9f]+/gu;

function visible(text: string): string {
  return text
    .replace(LINE_BREAK, "\n")
    .replace(UNSTORABLE, "")
    .replace(BLANK_LOOKING, " ")
    .replace(EMOJI_GLUE_OR_INVISIBLE, "$1")
    .replace(PILED_MARKS, "$1")
    .normalize("NFC");
}

/** One line, as it looks on screen: nothing invisible, and nothing that a database refuses. */
export function cleanText(text: string): string {
  return visible(text).replace(/\s+/g, " ").trim();
}

/** Like `cleanText`, but keeps line breaks, with at most one empty line in a row. */
export function cleanMultilineText(text: string): string {
  return visible(text)
    .replace(/[^\S\n]+/g, " ")
    .replace(/ ?\n ?/g, "\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

/** Clean text with the look-alikes that keyboards and word processors put in made plain. */
export function plainText(text: string): string {
  return cleanText(text)
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[‘’´`′]/g, "'")
    .replace(/[“”″]/g, '"')
    .normalize("NFKC");
}

export function withoutAccents(text: string): string {
  return text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
}

/** For searching and matching: case and accents never matter. */
export function foldText(text: string): string {
  return withoutAccents(plainText(text)).toLowerCase();
}
