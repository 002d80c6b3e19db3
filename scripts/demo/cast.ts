import { POSITIONS } from "@pelada/core";

/** Made-up people. */
const NAMES = [
  "Beto Amaral",
  "Caio Prado",
  "Léo Batista",
  "João Pedro Assis",
  "Tadeu Ramos",
  "Nuno Farias",
  "Rui Medeiros",
  "Ivo Teixeira",
  "Zé Maria Lopes",
  "Vavá Siqueira",
  "Binho Carvalho",
  "Davi Queiroz",
  "Hugo Paredes",
  "Téo Magalhães",
  "André Luz",
  "Marcão Dutra",
  "Felipe Sá",
  "Gui Nogueira",
  "Rafa Peixoto",
  "Sebastião de Albuquerque Neto",
  "Danilo Reis",
  "Juninho Matos",
  "Otávio Brito",
  "Paulinho Cruz",
  "Wesley Pinho",
  "Edu Varela",
  "Márcio Tavares",
  "Tiquinho Moura",
];

export const KEEPER_NAMES = ["Gil Paredão", "Nando Luvas", "Kléber Muralha"];

/** Player n, from 1. Past the 28th, names repeat with a number. */
export function profileOfPlayer(n: number) {
  const round = Math.floor((n - 1) / NAMES.length);
  const name = `${NAMES[(n - 1) % NAMES.length] ?? ""}${round > 0 ? ` ${round + 1}` : ""}`;
  return { name, position: n % 9 === 4 ? "GK" : POSITIONS[1 + (n % 3)] };
}
