import { foldText, plainText } from "../input/text";
import type { Billing } from "../people/rows";
import { billingIn } from "./headings";
import { MAX_NAME_LENGTH } from "./limits";

/** What one person's line says, once its number or bullet is gone. */
export interface PersonLine {
  name: string;
  /** "struck" is a name crossed out or a drop-out, which says nothing about how the others answer. */
  mark: "yes" | "paid" | "no" | "maybe" | "waiting" | "struck" | null;
  keeper: boolean;
  guest: boolean;
  /** Who brought a guest, as written and folded. */
  host: string | null;
  /** The first note that says nothing else, folded. Under "Convidados" it is likely the host. */
  aside: string | null;
  billing: Billing | null;
}

const MAX_NAME_WORDS = 6;

const YES = "ok|sim|vou|vai|dentro|confirmad[oa]|confirmo|presente|yes";
const PAID = "pago|paga|pagou|pg|pgo|pix|paid";
const NO = "(?:nao|n) (?:vou|vai|vao|vem|posso|pode|joga|jogo)|fora|ausente|not going";
export const DROPPED_OUT = "saiu|desistiu|cancelou";
const UNPAID = "(?:nao|n) (?:pago|pagou|pg)|devendo";
const MAYBE = "duvida|talvez|a confirmar|v(?:ai|ou) ver|nao s(?:ei|abe)|maybe";
const KEEPER = "goleir[oa]|goleirao|gol|gk|(?:goal)?keeper";
const GUEST = "convidad[oa]s?|conv|guest|amig[oa]s?";
/** Some of these are surnames too, so they make a guest only before a host's name. */
const KIN = "(?:prim|sobrinh|cunhad|filh|ti|sogr|genr|vizinh)[oa]s?|irmaos?|irma|pai|colega|friend";
const OF = "d[oae]s?|of";
const OTHER = `mensalista|mensal|diarista|avulso|isento|pendente|no lugar d[eoa]|${UNPAID}`;
const AMOUNT = "r\\$ ?[\\d.,]*|\\d+[.,]\\d\\d|\\d+ reais";

const word = (words: string) => new RegExp(`(?:^|[^a-z])(?:${words})(?![a-z])`);
const alone = (words: string) => new RegExp(`(?:^|\\|) ?(?:${words}) ?(?:\\||$)`);

const STRUCK = /^\W*~[^~]+~/;

/** In order of precedence: "✅ talvez" is a doubt, and "pago ❌" is a no. */
const MARKS: [PersonLine["mark"], sign: RegExp, notes: RegExp[]][] = [
  ["struck", STRUCK, [word(DROPPED_OUT)]],
  ["no", /[❌❎✖✗✘🚫⛔👎🔴]/u, [word(NO), alone("nao|no|out|x")]],
  ["maybe", /[?❓❔🤔🟡]/u, [word(MAYBE)]],
  ["waiting", /⏳/u, [word("espera|suplente|reserva|waitlist")]],
  ["yes", /[✅✔☑✓👍🤙👊💪🆗🟢👌🙋]/u, [word(YES)]],
  ["paid", /[💰💵]/u, [word(PAID)]],
];

/**
 * These only look like answers, and one wrong "no" would leave the whole list unanswered:
 * "não vai pagar", "chego de fora", "Juiz de Fora", a club's colours.
 */
const NO_ANSWER = new RegExp(
  `${UNPAID}|(?:(?:nao|n) )?(?:vai|vou|talvez) (?:pag|atras|cheg|lev|fic)\\w+|\\b(?!t[oa] |esta |estou )\\w+ de fora`,
  "g",
);
const CLUB_COLOURS = /(?:[🔴🟢🟡🔵⚫⚪]\ufe0f?){2,}/gu;
/** "✅ = pago" explains a mark. */
const LEGEND = new RegExp(`^[^a-z\\d]*(?:${YES}|${PAID}|${NO}|${MAYBE}|${UNPAID})[^a-z\\d]*$`);

export const isLegend = (line: string) => LEGEND.test(foldText(line));

const SAYS_KEEPER = [word(KEEPER), alone("g")];
const SAYS_UNPAID = word(UNPAID);
const SAYS_GUEST = word(GUEST);
const BROUGHT_BY = new RegExp(
  `(?:^|[^a-z])(?:${GUEST}|${KIN})(?:[.:]? (?:(?:${OF}|pel[oa]|por) )?|[.:])([a-z][a-z' -]*)`,
);
/** "Amigo do Beto", "Conv. Léo": all that the list calls someone. */
const ONLY_A_GUEST = new RegExp(`^(?:(?:${GUEST})(?![a-z])|(?:${KIN}) (?:${OF}) )`);

function hostIn(notes: string): string | null {
  const words = BROUGHT_BY.exec(notes)?.[1]?.trim().split(" ") ?? [];
  const end = words.findIndex((_, index) => REMARK.test(words.slice(index).join(" ")));
  return (end < 0 ? words : words.slice(0, end)).join(" ") || null;
}

/** Where the name stops and a remark starts, with no punctuation between them. */
const REMARK = new RegExp(
  `^(?:${YES}|${PAID}|${NO}|${DROPPED_OUT}|${MAYBE}|${KEEPER}|${GUEST}|(?:${KIN}) (?:${OF})|${OTHER}|${AMOUNT}|(?:to|ta|em|na) (?:de )?(?:fora|dentro|duvida)|nao$)[.!]*(?: |$)`,
);

export const isRemark = (text: string) => REMARK.test(foldText(text));

const LEADING_KEEPER = /^(?:goleir[oa]\s*[-:]?|(?:gol|gk)\s*[-:])\s+(?=\S)/i;
const BRACKETS = /[([{]([^()[\]{}]*)(?:[)\]}]|$)/g;
const DIVIDER = /\s[-/]+|[-/]+\s|[,;](?!\d)|[:|=>+?]|\.{2,}/;
const NOT_IN_A_NAME = /[^\p{L}\p{M}\p{N}\s'.,$/:;|=>+?-]|[\u20e3\ufe0e\ufe0f]/gu;
const EMPTY_SLOT = /^(?:vag[ao]|livre|vazio|aberto|nome|x+|goleir[oa]|a definir|ninguem)$/;
const SENTENCE =
  /^(?:quem|se|sem|caso|favor|nao|so|proibido|trazer|levar|chegar|pagar|confirmar|cada|todos) |^r\$/;
const NOT_A_PERSON =
  /^(?:local|horario|hora|data|dia|valor|preco|pix|pagamento|chave|endereco|quadra|obs|total) ?:|https?:|www\.|\w@\w+\.\w/;

export const isDetail = (text: string) => NOT_A_PERSON.test(foldText(text.replace(/[*_]/g, "")));

const hasLetters = (text: string) => /\p{L}/u.test(text);

/** Null for a line that holds no name: a free slot, a sentence, the price. */
export function readPersonLine(body: string): PersonLine | null {
  // WhatsApp mentions someone who is not a contact as "@~Zé".
  const text = plainText(body).replaceAll("@~", "@").replace(CLUB_COLOURS, " ");
  if (isDetail(text)) return null;
  const notes: string[] = [];
  const bare = text
    .replace(STRUCK, "$& :")
    .replace(BRACKETS, (_, note: string) => (notes.push(note), " "))
    .replace(NOT_IN_A_NAME, " ")
    .trim()
    .replace(LEADING_KEEPER, (note) => (notes.push(note), ""));
  const parts = bare.split(DIVIDER).filter((part) => part.trim());
  const words = (parts[0] ?? "").trim().split(/\s+/);
  // The first word is always a name, so that someone can be called Pago or Gol.
  const remarkAt = words.findIndex(
    (_, index) =>
      index > 0 &&
      words[index - 1] !== "de" &&
      REMARK.test(foldText(words.slice(index, index + 3).join(" "))),
  );
  const nameWords = remarkAt < 0 ? words : words.slice(0, remarkAt);
  const name = nameWords.join(" ").replace(/^[-./\s]+|[-.,/\s]+$/g, "");
  if (!hasLetters(name) || EMPTY_SLOT.test(foldText(name))) return null;
  if (SENTENCE.test(foldText(words.join(" ")))) return null;
  if (nameWords.length > MAX_NAME_WORDS || name.length > MAX_NAME_LENGTH) return null;

  notes.push(words.slice(nameWords.length).join(" "), ...parts.slice(1));
  const noted = foldText(notes.join("|"));
  const said = noted.replace(NO_ANSWER, "");
  // In "❌ não pagou" the cross is about the money.
  const signs = SAYS_UNPAID.test(noted) ? text.replace("❌", "") : text;
  const mark = MARKS.find(
    ([, sign, patterns]) => sign.test(signs) || patterns.some((pattern) => pattern.test(said)),
  );
  const onlyAGuest = ONLY_A_GUEST.test(foldText(name));
  const host = hostIn(onlyAGuest ? foldText(name) : said);
  return {
    name,
    mark: mark?.[0] ?? null,
    keeper: /[🧤🥅]/u.test(text) || SAYS_KEEPER.some((pattern) => pattern.test(said)),
    guest: onlyAGuest || host !== null || SAYS_GUEST.test(said),
    host,
    aside: notes.map(foldText).find((note) => note && !REMARK.test(note)) ?? null,
    billing: billingIn(said),
  };
}
