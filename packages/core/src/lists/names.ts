import { foldText } from "../input";
import { isQuantity } from "./list-line";
import { DROPPED_OUT, isRemark, readPersonLine } from "./person-line";
import type { PersonLine } from "./person-line";

export const MAX_LINE_LENGTH = 200;
const MAX_BARE_WORDS = 5;

/** Words of titles, greetings and notes, which no name has. */
const TALK = new RegExp(
  "\\b(?:bo[ma]|ola|oi|pessoal|galera|rapaziada|gente|valeu|vlw|bora|vamos|partiu|obrigad[oa]|abracos?|k{2,}|rs+|" +
    "hoje|amanha|semana|segunda|terca|quarta|quinta|sexta|sabado|domingo|noite|tarde|" +
    "pelada|fut|futebol|futsal|society|racha|baba|jogo|bola|lista|fc|arena|quadra|campo|ginasio|rua|av|" +
    "vagas?|coletes?|pix|valor|ninguem|nenhum|vazi[oa]|chega|chego|atrasad[oa]|viajando|machucado|esposa|" +
    "zagueiro|lateral|volante|meia|atacante|defesa|ataque|linha|hello|hi|thanks|today|game)\\b|\\d[h:/]|^\\d|\\d{3}",
);
const PARTICLE = /^(?:d[aeo]s?|e)$/;

const isCapitalized = (word: string) => /^\p{Lu}/u.test(word);

/** With no number or bullet to vouch for it, a line must look like a name: "Rui matos" does. */
export function looksLikeName({ name }: PersonLine): boolean {
  const words = name.split(" ").filter((word) => !PARTICLE.test(word));
  if (words.length > MAX_BARE_WORDS || TALK.test(foldText(name)) || isRemark(name)) return false;
  return words.length <= 2 || words.every(isCapitalized);
}

/** "Ivo, Rui e Léo". A comma inside brackets divides nothing. */
export function namesIn(text: string): PersonLine[] {
  return text
    .replace(/\([^()]*\)/g, (note) => note.replace(/[,;/]| e /g, " "))
    .split(/,(?!\d)|[;/]| e | and /)
    .filter((name) => !/^\s*\d/.test(name) || !isQuantity(name))
    .flatMap((name) => (name.length > MAX_LINE_LENGTH ? [] : (readPersonLine(name) ?? [])));
}

/** Someone who gave up their slot, and then whoever took it. */
const REPLACED = new RegExp(
  `^([^\\p{L}~@]*~[^~]+~|.+?[([] ?(?:${DROPPED_OUT}|fora|n[aã]o vai) ?[)\\]]|.+? (?:${DROPPED_OUT})\\b|.*\\p{L} ?❌|.+?(?= ?(?:[-=]+>|[→➡])))(.+)$`,
  "iu",
);
const TOOK_OVER = new RegExp(
  `^(?:[^\\p{L}~([]|[([] ?(?:${DROPPED_OUT}) ?[)\\]])*(?:e )?(?:entr(?:ou|a) (?:[oa] )?)?`,
  "iu",
);
const TOGETHER = / e | and | ?[&+/] ?|, /i;

/** Beside a name, only its being written like that name tells a second person from a note. */
function secondPerson(text: string, first: PersonLine): PersonLine | null {
  const person = readPersonLine(text);
  if (!person || !looksLikeName(person) || /^\s*[([]/.test(text)) return null;
  return isCapitalized(person.name) || !isCapitalized(first.name) ? person : null;
}

function replacement(body: string): PersonLine[] | null {
  const [, before = "", after = ""] = REPLACED.exec(body) ?? [];
  const gone = readPersonLine(before);
  const heir = gone && secondPerson(after.replace(TOOK_OVER, ""), gone);
  return heir
    ? [
        { ...gone, mark: "struck" },
        { ...heir, keeper: heir.keeper || gone.keeper },
      ]
    : null;
}

function company(body: string): PersonLine[] | null {
  const [head = "", ...rest] = body
    .replace(/\([^()]*\)/g, (note) => note.split(TOGETHER).join(" "))
    .split(TOGETHER);
  const first = rest.length > 0 && readPersonLine(head);
  if (!first) return null;
  const others = rest.flatMap((text) => secondPerson(text, first) ?? []);
  const last = others.at(-1);
  if (!last || others.length < rest.length) return null;
  // What ends the line is said of them all: "Ivo e Nuno ✅", "Ivo e Nuno (amigos do Caio)".
  const areGuests = /\b(?:amig|convidad|prim)[oa]s\b/i.test(body);
  return [first, ...others].map((person) => ({
    ...person,
    mark: person.mark ?? (last.mark === "struck" ? null : last.mark),
    ...(areGuests && { guest: true, host: last.host }),
  }));
}

/** The people in one slot: "Caio", "~Caio~ Guga", "Tadeu e Nuno". */
export function peopleInSlot(body: string, isKnown?: (name: string) => boolean): PersonLine[] {
  if (body.length > MAX_LINE_LENGTH) return [];
  const whole = readPersonLine(body);
  // "João Costa e Silva" is one person, if the group has him.
  if (whole?.name.includes(" e ") && isKnown?.(whole.name)) return [whole];
  return replacement(body) ?? company(body) ?? (whole ? [whole] : []);
}
