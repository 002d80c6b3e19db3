import { foldText, plainText } from "../input/text";
import { MAX_NAME_LENGTH } from "./limits";

/** What one person's line says, once its number or bullet is gone. */
export interface PersonLine {
  name: string;
  /** "struck" is a name crossed out, which says nothing about how the others answer. */
  mark: "yes" | "no" | "maybe" | "waiting" | "struck" | null;
  keeper: boolean;
  guest: boolean;
}

const MAX_NAME_WORDS = 6;

const YES = "ok|sim|vou|vai|dentro|confirmad[oa]|confirmo|presente|yes";
const PAID = "pago|paga|pagou|pg|pgo|pix|paid";
const NO = "(?:nao|n) (?:vou|vai|vem|posso|pode|joga|jogo)|fora|ausente|desistiu|not going";
const MAYBE = "duvida|talvez|a confirmar|vai ver|maybe";
const KEEPER = "goleir[oa]|goleirao|gol|gk|(?:goal)?keeper";
const GUEST = "convidad[oa]|conv|guest";
const OTHER = "mensalista|mensal|diarista|avulso|(?:nao|n) (?:pago|pagou|pg)|devendo|pendente";
const AMOUNT = "r\\$ ?[\\d.,]*|\\d+[.,]\\d\\d|\\d+ reais";

const word = (words: string) => new RegExp(`(?:^|[^a-z])(?:${words})(?![a-z])`);
const alone = (words: string) => new RegExp(`(?:^|\\|) ?(?:${words}) ?(?:\\||$)`);

/** In order of precedence: "✅ talvez" is a doubt, and "pago ❌" is a no. */
const MARKS: [PersonLine["mark"], emoji: RegExp, notes: RegExp[]][] = [
  ["no", /[❌❎✖✗✘🚫⛔👎🔴]/u, [word(NO), alone("nao|no|out|x")]],
  ["maybe", /[?❓❔🤔🟡]/u, [word(MAYBE)]],
  ["waiting", /⏳/u, [word("espera|suplente|reserva|waitlist")]],
  ["yes", /[✅✔☑✓👍🤙👊💪🆗🟢👌🙋]/u, [word(`${YES}|${PAID}`)]],
];

const SAYS_KEEPER = [word(KEEPER), alone("g")];
const SAYS_GUEST = word(`${GUEST}|(?:amig|prim|sobrinh|cunhad|filh)[oa] d[oae]|irmao d[oae]`);

/** Where the name stops and a remark starts, with no punctuation between them. */
const REMARK = new RegExp(
  `^(?:${YES}|${PAID}|${NO}|${MAYBE}|${KEEPER}|${GUEST}|${OTHER}|${AMOUNT}|(?:to|ta|em|na) (?:fora|dentro|duvida)|nao$)[.!]*(?: |$)`,
);
const LEADING_KEEPER = /^(?:goleir[oa]\s*[-:]?|(?:gol|gk)\s*[-:])\s+(?=\S)/i;
const BRACKETS = /[([{]([^()[\]{}]*)(?:[)\]}]|$)/g;
const DIVIDER = /\s[-/]+|[-/]+\s|[,;](?!\d)|[:|=>+?]|\.{2,}/;
const NOT_IN_A_NAME = /[^\p{L}\p{M}\p{N}\s'.,$/:;|=>+?-]|[\u20e3\ufe0e\ufe0f]/gu;
const EMPTY_SLOT = /^(?:vag[ao]|livre|vazio|aberto|nome|x+|goleir[oa]|a definir|ninguem)$/;
const SENTENCE =
  /^(?:quem|se|caso|favor|nao|so|proibido|trazer|levar|chegar|pagar|confirmar|cada|todos) |^r\$/;
const NOT_A_PERSON =
  /^(?:local|horario|hora|data|dia|valor|preco|pix|chave|endereco|quadra|obs|total) ?:|https?:|www\.|\w@\w+\.\w/;

const hasLetters = (text: string) => /\p{L}/u.test(text);

/** Null for a line that holds no name: a free slot, a sentence, the price. */
export function readPersonLine(body: string): PersonLine | null {
  const text = plainText(body);
  if (NOT_A_PERSON.test(foldText(text.replace(/[*_]/g, "")))) return null;
  const notes: string[] = [];
  const bare = text
    .replace(BRACKETS, (_, note: string) => (notes.push(note), " "))
    .replace(NOT_IN_A_NAME, " ")
    .trim()
    .replace(LEADING_KEEPER, (note) => (notes.push(note), ""));
  const parts = bare.split(DIVIDER).filter((part) => part.trim());
  const words = (parts[0] ?? "").trim().split(/\s+/);
  // The first word is always a name, so that someone can be called Pago or Gol.
  const remarkAt = words.findIndex(
    (_, index) => index > 0 && REMARK.test(foldText(words.slice(index, index + 3).join(" "))),
  );
  const nameWords = remarkAt < 0 ? words : words.slice(0, remarkAt);
  const name = nameWords.join(" ").replace(/^[-./\s]+|[-.,/\s]+$/g, "");
  if (!hasLetters(name) || EMPTY_SLOT.test(foldText(name))) return null;
  if (SENTENCE.test(foldText(words.join(" ")))) return null;
  if (nameWords.length > MAX_NAME_WORDS || name.length > MAX_NAME_LENGTH) return null;

  notes.push(words.slice(nameWords.length).join(" "), ...parts.slice(1));
  const said = foldText(notes.join("|")).replace(
    /(?:nao|n) (?:pago|pagou|pg)|vai (?:atrasar|chegar)/g,
    "",
  );
  const mark = MARKS.find(
    ([, emoji, patterns]) => emoji.test(text) || patterns.some((pattern) => pattern.test(said)),
  );
  return {
    name,
    mark: /^\W*~[^~]+~/.test(text) ? "struck" : (mark?.[0] ?? null),
    keeper: /[🧤🥅]/u.test(text) || SAYS_KEEPER.some((pattern) => pattern.test(said)),
    guest: SAYS_GUEST.test(said),
  };
}
