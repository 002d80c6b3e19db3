import { foldText } from "../input";
import type { Billing } from "../people/rows";
import { isOneSlipFrom } from "./likeness";

/** What the names under a heading are. Under "notes" they are rules, or the barbecue's list. */
export interface Section {
  answer: "listed" | "waitlist" | "out" | "maybe" | "none" | "notes" | "ask";
  keeper: boolean;
  billing?: Billing;
  guest?: boolean;
  /** As written, for one that has to be asked about. */
  heading?: string;
}

export const LISTED: Section = { answer: "listed", keeper: false };

const BILLING_WORDS: [Billing, RegExp][] = [
  ["exempt", /\b(?:isent[oa]s?|exempt)\b/],
  ["monthly", /\b(?:mensalistas?|mensal|mensais|monthly)\b/],
  ["daily", /\b(?:diaristas?|avuls[oa]s?|daily)\b/],
];

/** Null for folded words that name no way to pay, or several. */
export function billingIn(words: string): Billing | null {
  const [only, another] = BILLING_WORDS.filter(([, pattern]) => pattern.test(words));
  return only && !another ? only[0] : null;
}

const KEEPERS = "goleir[oa]s?|gol|gols|gk|arqueiros?|(?:goal)?keepers?|goalies?";
const WAITING =
  "(?:fila de |em |na )?esperas?|fila|proximos|suplentes?|suplencia|reservas?|excedentes?|aguardando vaga|banco|" +
  "wait(?:ing)? ?list|waiting|subs|reserves";
const ALERTS = "atencao|importante|aviso|lembrete";

const BEFORE =
  "(?:lista|listinha|jogadores|atletas|nomes|mensalistas|avulsos|diaristas|convidados)(?: d[eoa]s?| que)?";
const AFTER =
  "(?:confirm|justific)ad[oa]s?|fixos|convidados|mensalistas|avulsos|isentos|(?:de )?(?:hoje|linha)|(?:da|[dn]?es[st]a) semana|ate agora";

const heading = (words: string) =>
  new RegExp(`^(?:${BEFORE} )?(?:${words})(?: (?:${AFTER})){0,2}$`);

const HEADINGS: [RegExp, Section["answer"], keeper?: true][] = [
  [
    heading(`(?:${KEEPERS}) (?:${WAITING})|(?:${WAITING})(?: d[eo]s?)? (?:${KEEPERS})`),
    "waitlist",
    true,
  ],
  [heading(`(?:no )?(?:${KEEPERS})`), "listed", true],
  [heading(WAITING), "waitlist"],
  [
    heading(
      "(?:(?:quem )?(?:esta|ta|estao|to) |de )?fora|(?:quem )?nao (?:vao|vai|vou|vem|irao|ira|joga|jogam|pode|podem|podera|poderao|comparecerao)(?: ir| jogar)?|" +
        "ausentes?|ausencias?|faltas|desfalques?|desist(?:entes|encias?|iram)|sairam|cancelaram|baixas|" +
        "lesionados|machucados|dm|off|departamento medico|out|not going|not coming|absent",
    ),
    "out",
  ],
  [heading("(?:em |na )?duvidas?|talvez|a confirmar|maybe|to be confirmed"), "maybe"],
  [
    heading(
      "sem resposta|nao responderam|nao confirma(?:dos|ram)|faltam? (?:confirmar|responder)|pendentes|no answer",
    ),
    "none",
  ],
  [
    heading(
      "linha|jogadores|atletas|lista|presenca|presentes|confirmad[oa]s|titulares|(?:quem )?(?:vai|vao)(?: jogar)?|dentro|" +
        "mensalistas?|mensais|fixos|diaristas?|avuls[oa]s?|isent[oa]s?|monthly|daily|exempt|visitantes|" +
        "convidad[oa]s?|zagueiros|defesa|meias|meio(?: campo)?|atacantes|ataque|" +
        "(?:time|equipe)(?: \\w+)?|(?:com |sem )?coletes?|confirmed|going|players|outfield|guests",
    ),
    "listed",
  ],
  [
    heading(
      `regras?(?: \\w+){0,5}|regulamento|churrasco|obs|observac(?:ao|oes)|avisos|lembretes|informacoes|rules|notes|${ALERTS}`,
    ),
    "notes",
  ],
];

/** A call for attention, which may head the rules or be all the title that the list has. */
export const isAlert = (text: string) => new RegExp(`^\\W*(?:${ALERTS})\\W*$`).test(foldText(text));

/** By its first words, such as "Espera caso alguém desista". Only for those who have no place. */
export function sectionOpening(text: string): Section | null {
  const words = text.split(" ");
  const openings = [5, 4, 3, 2, 1].map((count) => sectionOf(words.slice(0, count).join(" ")));
  return (
    openings.find((each) => each && each.answer !== "listed" && each.answer !== "notes") ?? null
  );
}

/** The words of headings that are worth mending when one letter is wrong. */
const SPELLINGS = (
  "goleiros goleiro arqueiros goalkeepers keepers espera suplentes suplente reservas reserva " +
  "excedentes proximos waitlist fora ausentes ausencias desfalques desistentes lesionados " +
  "machucados duvida duvidas talvez pendentes linha lista jogadores atletas presentes titulares " +
  "confirmados confirmed mensalistas mensalista diaristas diarista avulsos avulso isentos " +
  "convidados convidado regras churrasco"
).split(" ");

/** A shorter word with a letter wrong may well be a name: Linda, Dora. */
const UNMISTAKABLE = 7;

function respelled(words: string, isSurelyHeading: boolean): string {
  return words.replace(/\w{4,}/g, (word) =>
    SPELLINGS.includes(word) || (word.length < UNMISTAKABLE && !isSurelyHeading)
      ? word
      : (SPELLINGS.find((each) => isOneSlipFrom(word, each)) ?? word),
  );
}

/** Also takes several in one, as "Ausentes/DM", for the first of them. */
export function sectionOf(text: string, isSurelyHeading = false): Section | null {
  const whole = sectionNamed(text, isSurelyHeading);
  const [first = null, ...others] = text
    .split(/\/| e /i)
    .map((part) => sectionNamed(part, isSurelyHeading));
  if (others.length === 0 || !first || others.includes(null)) return whole;
  // "Avulsos e convidados" does not say who is which.
  const isMixed = others.some((each) => each?.billing !== first.billing);
  return isMixed ? { answer: first.answer, keeper: first.keeper } : first;
}

/** Reads through decoration, counts and remarks: "🧤 *GOLEIROS* (2 vagas):". */
function sectionNamed(text: string, isSurelyHeading: boolean): Section | null {
  const folded = foldText(text);
  const words = folded
    .replace(/^\W*\(([^()]*)\)\W*$/, "$1")
    .replace(/\([^()]*\)/g, " ")
    .replace(/r\$|reais/g, " ")
    .replace(/[^a-z]+/g, " ")
    .replace(/ vagas? *$/, "")
    .trim();
  // Some people space out a heading's letters: "F O R A".
  const joined = /^(?:\w )+\w$/.test(words) ? words.replaceAll(" ", "") : words;
  for (const spelling of [joined, respelled(joined, isSurelyHeading)]) {
    const found = HEADINGS.find(([pattern]) => pattern.test(spelling));
    if (!found) continue;
    const remark = /\((\w+)\)/.exec(folded)?.[1] ?? "";
    const billing = billingIn(`${spelling} ${remark}`);
    const guest = /\b(?:convidad[oa]s?|visitantes|guests)\b/.test(spelling);
    return { answer: found[1], keeper: found[2] ?? false, ...(billing && { billing }), guest };
  }
  return null;
}
