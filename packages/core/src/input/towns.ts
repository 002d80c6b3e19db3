import { getMunicipalities } from "@brazilian-utils/brazilian-utils/get-municipalities";
import { STATES, type StateCode } from "./states";
import { plainText, withoutAccents } from "./text";

export interface Town {
  city: string;
  state: StateCode;
}

// prettier-ignore
const CAPITALS: Record<StateCode, string> = {
  SP: "São Paulo", RJ: "Rio de Janeiro", DF: "Brasília", CE: "Fortaleza", BA: "Salvador",
  MG: "Belo Horizonte", AM: "Manaus", PR: "Curitiba", PE: "Recife", GO: "Goiânia",
  RS: "Porto Alegre", PA: "Belém", MA: "São Luís", AL: "Maceió", MS: "Campo Grande",
  PI: "Teresina", PB: "João Pessoa", RN: "Natal", MT: "Cuiabá", SE: "Aracaju",
  SC: "Florianópolis", RO: "Porto Velho", AP: "Macapá", RR: "Boa Vista", AC: "Rio Branco",
  ES: "Vitória", TO: "Palmas",
};
const LARGEST_FIRST = Object.keys(CAPITALS);

/** "Santa Bárbara d'Oeste", "santa barbara d oeste" and "… doeste" share one key. */
function keyOf(name: string): string {
  return withoutAccents(name)
    .toLowerCase()
    .replace(/\bd[' ](?=[aeiou])/g, "d")
    .replaceAll("'", "")
    .replace(/[^a-z\d]+/g, " ")
    .trim();
}

interface Entry {
  town: Town;
  key: string;
  rank: number;
}

let index: Entry[] | undefined;

/** Built on first use, in the order of results: capitals, then the rest by name. */
function entries(): Entry[] {
  // State by state, because the library sorts its whole list by locale, which is slow on Hermes.
  index ??= STATES.flatMap(({ code }) => getMunicipalities(code))
    .map(({ name, stateCode }) => ({
      town: { city: name, state: stateCode },
      key: keyOf(name),
      rank: CAPITALS[stateCode] === name ? LARGEST_FIRST.indexOf(stateCode) : STATES.length,
    }))
    .sort((a, b) => a.rank - b.rank || Number(a.key > b.key) - Number(a.key < b.key));
  return index;
}

const STATE_ENDINGS = STATES.flatMap(({ code, name }) =>
  [code, name].map((ending) => ({ state: code, ending: ` ${keyOf(ending)}` })),
);
const ABBREVIATIONS: Record<string, string> = { s: "sao", sta: "santa", sto: "santo" };

interface Reading {
  name: string;
  state?: StateCode;
}

/** The text as a name alone and then, if it ends in a state, as a name within that state. */
function readings(text: string): Reading[] {
  const key = keyOf(plainText(text))
    .replace(/^(?:s|sta|sto)(?= )/, (short) => ABBREVIATIONS[short] ?? short)
    .replace(/ bra[sz]il$/, (country, _, whole: string) => (isTown(whole) ? country : ""));
  if (!key) return [];
  const withinState = STATE_ENDINGS.filter(({ ending }) => key.endsWith(ending)).map(
    ({ state, ending }) => ({ name: key.slice(0, -ending.length), state }),
  );
  return [{ name: key }, ...withinState];
}

function isTown(key: string): boolean {
  return entries().some((entry) => entry.key === key);
}

function matching(asked: Reading[], matches: (key: string, name: string) => boolean): Town[] {
  return asked.flatMap(({ name, state }) =>
    entries()
      .filter(({ key, town }) => (!state || town.state === state) && matches(key, name))
      .map(({ town }) => town),
  );
}

/** The towns with exactly this name: several when it repeats across states and none is given. */
export function findTowns(text: string): Town[] {
  const matches = readings(text).map((asked) => matching([asked], (key, name) => key === name));
  return matches.find((towns) => towns.length > 0) ?? [];
}

/** Completions: names that start with the text, capitals first, then names that hold it. */
export function searchTowns(text: string, limit: number): Town[] {
  const asked = readings(text);
  const towns = new Set(matching(asked, (key, name) => key.startsWith(name)));
  if (towns.size < limit) {
    for (const town of matching(asked, (key, name) => key.includes(name))) towns.add(town);
  }
  // Halfway through typing the state, as in "Recife - Pern".
  if (towns.size === 0) return findTowns(text.replace(/[,/(-][^,/(-]*$/, "")).slice(0, limit);
  return [...towns].slice(0, limit);
}
