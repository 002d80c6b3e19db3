import { cleanText, foldText } from "../input";

/** What WhatsApp puts before a message that is copied with others, or exported. */
const SENT_BY =
  /^(?:\[[\d/:,. ]{8,24}(?:[AP]M)?\]|\d\d?\/\d\d?\/\d{2,4},? \d\d?:\d\d -) [^:]{1,60}: ?/;
const EDITED = / ?<(?:mensagem editada|this message was edited)>$/i;
const KEYCAPS = /^(?:\d\ufe0f?\u20e3|🔟|[①-⑳])+/u;
const NUMBER =
  /^[#(]?(\d{1,3})(?: ?[-–—.)°ºª:=_]+(?!\d)|[*_]*(?: |$)|(?=\p{Lu}\p{Ll}|\p{Extended_Pictographic}))/u;
const KEEPER_NUMBER = /^(?:(?:g|gk|gol|goleir[oa]) ?0?\d ?[-–.):]|g\d |g ?[-–):])/i;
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
}

/** Some apps paste a message on one line: "1. Caio 2. Léo 3. Rui". */
function unjoined(line: string): string[] {
  const parts = line.split(/ (?=\d{1,3} ?[-.)] )/);
  const numbers = parts.map((part) => parseInt(part)).filter(Number.isInteger);
  const counts = numbers.length >= 3 && numbers.every((number, index) => number === index + 1);
  return counts ? parts : [line];
}

export function splitLines(text: string): ListLine[] {
  return text
    .split(/\r\n?|[\n\v\f\u0085\u2028\u2029]/)
    .flatMap((raw) => unjoined(cleanText(raw).replace(SENT_BY, "").replace(EDITED, "")))
    .map((line) => ({ text: line, number: null, body: line, ...leadOf(line) }));
}

function leadOf(line: string): Pick<ListLine, "lead"> & Partial<ListLine> {
  if (DETAIL.test(line)) return { lead: "detail" };
  if (KEEPER_NUMBER.test(line)) return { lead: "number", body: line.replace(KEEPER_NUMBER, "🧤") };
  // Bold, a strike or an emoji may come before the number, and belongs to the name.
  const [before = ""] = /^(?:[*_~⚽✅❌🧤] ?\ufe0f? ?){0,3}/u.exec(line) ?? [];
  const rest = line.slice(before.length).replace(KEYCAPS, "0.");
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
