import { foldText } from "../input";

/** "João-de-Barro" and "joao de barro" are one name. */
export const wordsOf = (name: string): string[] =>
  foldText(name)
    .replaceAll("'", "")
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

export const isSameName = (a: string[], b: string[]) =>
  a.length > 0 && a.length === b.length && a.every((word, index) => word === b[index]);

/** Whether `short` is some of the words of `full`, in order: "Caio", "Prado", "Caio P". */
export function isPartOf(short: string[], full: string[]): boolean {
  let from = 0;
  const allFound = short.every((word) => {
    const fits = (other: string) => other === word || (word.length === 1 && other.startsWith(word));
    from = full.findIndex((other, index) => index >= from && fits(other)) + 1;
    return from > 0;
  });
  return allFound && short.some((word) => word.length > 1);
}

const SHORTEST_STEM = 3;

/** Close enough to ask, never to assume: "Léo" and "Leonardo", "Caio Prado" and "Caio". */
export function resembles(a: string[], b: string[]): boolean {
  const [first = "", second = ""] = [a[0], b[0]];
  const isStem = (stem: string, word: string) =>
    stem.length >= SHORTEST_STEM && word.startsWith(stem);
  const oneIsAlone = a.length === 1 || b.length === 1;
  return isPartOf(b, a) || (oneIsAlone && (isStem(first, second) || isStem(second, first)));
}

/** One letter wrong, missing or extra, or two that changed places. */
export function isOneSlipFrom(typed: string, word: string): boolean {
  let same = 0;
  while (same < word.length && typed[same] === word[same]) same++;
  const [a, b] = [typed.slice(same), word.slice(same)];
  const swapped = a.charAt(1) + a.charAt(0) + a.slice(2);
  return a.slice(1) === b.slice(1) || a.slice(1) === b || a === b.slice(1) || swapped === b;
}
