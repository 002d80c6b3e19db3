import { cleanText, foldText } from "../input";
import { LISTED, sectionOf } from "./headings";
import type { Section } from "./headings";
import { unjoined } from "./unjoin";

/** What WhatsApp puts before a message that is copied with others, or exported. */
const SENT_BY =
  /^(?:\[[\d/:,. ]{8,24}(?:[AP]M)?\]|\d\d?\/\d\d?\/\d{2,4},? \d\d?:\d\d(?: [AP]M)? -) [^:]{1,60}: ?/i;
const EDITED = / ?<(?:mensagem editada|this message was edited)>$/i;
const KEYCAPS = /^(?:\d\ufe0f?\u20e3|🔟|[①-⑳])+/u;
const NUMBER =
  /^[#(]?(\d{1,3})(?: ?[-–—.)°ºª:=_]+(?!\d)|[*_]*(?: |$)|(?=\p{Lu}\p{Ll}|\p{Extended_Pictographic}))/u;
const KEEPER_NUMBER = /^(?:(?:g|gk|gol|goleir[oa]) ?0?\d ?[-–.):]|g\d |\dg ?[-–.):]|g ?[-–):])/i;
/** A count of its own for a part of the list: "S1 - Nuno", "Res. 2) Téo". */
const LETTERED = /^[*_]?([a-z]|sup|res|esp)\.? ?-?0?\d{1,2}(?: ?[-–—.):]+|(?= \p{Lu}))/iu;
const LETTERS: Record<string, Section | null> = {
  ...Object.fromEntries(["s", "r", "e", "sup", "res", "esp"].map((l) => [l, sectionOf("espera")])),
  ...Object.fromEntries(["l", "j", "t", "a", "b", "c", "d", "m", "n"].map((l) => [l, LISTED])),
  g: sectionOf("goleiros"),
};
const BULLET = /^(?:[-–—•·▪▫●○◦‣■◾◽🔹🔸⚫⚪🔘➖▶➡→👉🏃>]|\* )/u;
/** These say something about the person, so they stay in the line. */
const MARK_AS_BULLET = /^[✅✔☑❌🚫❓👍🧤🥅🟢🔴🟡]/u;
const BALL = /^⚽[^⚽]+$/u;
/** The game's details, whatever follows. */
const DETAIL = /^[🏆📅📆🗓📍⏰🕗🔗💰💵]/u;
/** After a bare number these make a quantity or a date: "15 vagas", "13 de maio". */
const UNIT =
  /^(?:reais|real|conto|vagas?|h|hs|hrs?|horas?|min|minutos|tempo|jogadores|pessoas|nomes|atletas|times?|gols|goleiros|confirmados|feira|x|contra|as|por|\w+(?:embro|ubro)|janeiro|fevereiro|abril|maio|ju[nl]ho|agosto|de (?:jan|fev|mar|abr|mai|jun|jul|ago|set|out|nov|dez)\w*)\b/;

export const isQuantity = (text: string) => UNIT.test(foldText(text.replace(/^[\d\s]+/, "")));

export interface ListLine {
  text: string;
  /** How it starts. A ball is a bullet only in lists that use it for several names. */
  lead: "number" | "bullet" | "ball" | "detail" | "none";
  number: number | null;
  /** What follows the number or bullet. */
  body: string;
  /** What a lettered count says of this line, whatever heading it is under. */
  section?: Section;
  /** The first line of a message that was copied with its sender and time. */
  stamped: boolean;
}

/** What follows the number, on a line such as the app's own list has. */
export const labelIn = (line: string) => /^\d+\. (.+)/.exec(line)?.[1];

export function splitLines(text: string, isLabel?: (text: string) => boolean): ListLine[] {
  const rows = text.trim().split(/\r\n?|[\n\v\f\u0085\u2028\u2029]/);
  return rows.flatMap((raw) => {
    const clean = cleanText(raw);
    const row = clean.replace(SENT_BY, "").replace(EDITED, "");
    const isWhole = isLabel?.(labelIn(row) ?? "") || (rows.length > 1 && DETAIL.test(row));
    return (isWhole ? [row] : unjoined(row)).map((line, index) => ({
      ...{ text: line, number: null, body: line, stamped: index === 0 && SENT_BY.test(clean) },
      ...leadOf(line),
    }));
  });
}

const countOf = (keycaps: string) =>
  `${keycaps.replace("🔟", "10").normalize("NFKC").replace(/\D/g, "").slice(0, 3)}.`;

function leadOf(line: string): Pick<ListLine, "lead"> & Partial<ListLine> {
  if (DETAIL.test(line)) return { lead: "detail" };
  if (KEEPER_NUMBER.test(line)) return { lead: "number", body: line.replace(KEEPER_NUMBER, "🧤") };
  const [lettered, letter = ""] = LETTERED.exec(line) ?? [];
  if (lettered) {
    const section = LETTERS[letter.toLowerCase()] ?? { ...LISTED, answer: "ask", heading: letter };
    return { lead: "number", body: line.slice(lettered.length), section };
  }
  // Bold, a strike or an emoji may come before the number, and belongs to the name.
  const [before = ""] = /^(?:[*_~⚽✅❌🧤] ?\ufe0f? ?){0,3}/u.exec(line) ?? [];
  const rest = line.slice(before.length).replace(KEYCAPS, countOf);
  const [marker, number] = NUMBER.exec(rest) ?? [];
  if (marker !== undefined) {
    const body = rest.slice(marker.length).trim();
    if (/^\d+[ °ºª]*$/.test(marker) && isQuantity(body)) return { lead: "none" };
    return { lead: "number", number: Number(number) || null, body: before + body };
  }
  if (BULLET.test(line)) return { lead: "bullet", body: line.replace(BULLET, "") };
  if (MARK_AS_BULLET.test(line)) return { lead: "bullet" };
  return { lead: BALL.test(line) ? "ball" : "none" };
}
