import { foldText } from "../input";

/** What the names under a heading are. Under "notes" they are rules, or the barbecue's list. */
export interface Section {
  answer: "listed" | "waitlist" | "out" | "maybe" | "none" | "notes";
  keeper: boolean;
}

const KEEPERS = "goleir[oa]s?|gol|gols|gk|arqueiros?|(?:goal)?keepers?|goalies?";
const WAITING =
  "(?:fila de |em |na )?esperas?|fila|proximos|suplentes?|suplencia|reservas?|excedentes?|aguardando vaga|banco|" +
  "wait(?:ing)? ?list|waiting|subs|reserves";
const ALERTS = "atencao|importante|aviso|lembrete";

const BEFORE = "(?:lista|listinha|jogadores|atletas|nomes|mensalistas)(?: d[eoa]s?| que)?";
const AFTER =
  "(?:confirm|justific)ad[oa]s?|fixos|convidados|(?:de )?(?:hoje|linha)|(?:da|[dn]?es[st]a) semana|ate agora";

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
        "mensalistas?|diaristas?|avulsos?|convidad[oa]s?|zagueiros|defesa|meias|meio(?: campo)?|atacantes|ataque|" +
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

/** Also takes several in one, as "Ausentes/DM", for the first of them. */
export function sectionOf(text: string): Section | null {
  const parts = text.split(/\/| e /i).map(sectionNamed);
  return sectionNamed(text) ?? (parts.includes(null) ? null : (parts[0] ?? null));
}

/** Reads through decoration, counts and remarks: "🧤 *GOLEIROS* (2 vagas):". */
function sectionNamed(text: string): Section | null {
  const words = foldText(text)
    .replace(/\([^()]*\)/g, " ")
    .replace(/[^a-z]+/g, " ")
    .replace(/ vagas? *$/, "")
    .trim();
  // Some people space out a heading's letters: "F O R A".
  const joined = /^(?:\w )+\w$/.test(words) ? words.replaceAll(" ", "") : words;
  const found = HEADINGS.find(([pattern]) => pattern.test(joined));
  return found ? { answer: found[1], keeper: found[2] ?? false } : null;
}
