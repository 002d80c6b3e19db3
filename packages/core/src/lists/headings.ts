import { foldText } from "../input";

/** What the names under a heading are. Under "notes" they are rules, not names. */
export interface Section {
  answer: "listed" | "waitlist" | "out" | "maybe" | "none" | "notes";
  keeper: boolean;
}

const KEEPERS = "goleir[oa]s?|gol|gols|gk|arqueiros?|(?:goal)?keepers?|goalies?";
const WAITING =
  "(?:fila de |em |na )?esperas?|fila|proximos|suplentes?|suplencia|reservas?|excedentes?|aguardando vaga|banco|" +
  "wait(?:ing)? ?list|waiting|subs|reserves";

const heading = (words: string) =>
  new RegExp(
    `^(?:(?:lista|listinha|jogadores|atletas|nomes)(?: d[eoa]s?| que)? )?(?:${words})(?: confirmad[oa]s?| fixos| convidados| de hoje| da semana| de linha| linha)?$`,
  );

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
      "(?:(?:quem )?(?:esta|ta|estao|to) |de )?fora|(?:quem )?nao (?:vao|vai|vou|vem|irao|ira|joga|jogam|pode|podem|comparecerao)(?: ir| jogar)?|" +
        "(?:mensalistas )?ausentes?|ausencias?|desfalques?|desistentes|desistencias?|baixas|lesionados|machucados|" +
        "dm|off|departamento medico|out|not going|not coming|absent",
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
      "linha|jogadores|atletas|lista|presenca|presentes|confirmad[oa]s|titulares|(?:quem )?(?:vai|vao)|dentro|" +
        "mensalistas?|diaristas?|avulsos?|convidad[oa]s?|zagueiros|defesa|meias|meio(?: campo)?|atacantes|ataque|" +
        "time(?: \\w+)?|confirmed|going|players|outfield|guests",
    ),
    "listed",
  ],
  [
    heading(
      "regras?(?: \\w+){0,2}|regulamento|obs|observac(?:ao|oes)|avisos?|atencao|importante|lembretes?|informacoes|rules|notes",
    ),
    "notes",
  ],
];

/** By its first words, such as "Espera caso alguém desista". Only for those who have no place. */
export function sectionOpening(text: string): Section | null {
  const words = text.split(" ");
  const openings = [5, 4, 3, 2, 1].map((count) => sectionOf(words.slice(0, count).join(" ")));
  return (
    openings.find((each) => each && each.answer !== "listed" && each.answer !== "notes") ?? null
  );
}

/** Reads through decoration, counts and remarks: "🧤 *GOLEIROS* (2 vagas):". */
export function sectionOf(text: string): Section | null {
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
