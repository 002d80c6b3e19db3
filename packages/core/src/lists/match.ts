import type { ReadEntry } from "./parse";

/** Each way of telling who a name is, surest first. The surer ones take their people first. */
export function match<Known>(entries: ReadEntry[], ways: ((entry: ReadEntry) => Known[])[]) {
  const taken = new Set<Known>();
  const matched = new Map<ReadEntry, Known>();
  const unsure = new Map<ReadEntry, Known[]>();
  for (const way of ways) {
    for (const entry of entries) {
      if (matched.has(entry) || unsure.has(entry)) continue;
      const [only, ...others] = way(entry).filter((known) => !taken.has(known));
      if (!only) continue;
      if (others.length > 0) unsure.set(entry, [only, ...others]);
      else matched.set(entry, (taken.add(only), only));
    }
  }
  return { taken, matched, unsure };
}

/** People add their name where they now belong, and forget to delete it where it was. */
const LATER = { none: 0, waitlist: 1, ask: 1, in: 2, maybe: 3, out: 4 };

/** The lines that another overrules, where `whoIs` shows both to be about one person. */
export function overruled(entries: ReadEntry[], whoIs: (entry: ReadEntry) => unknown) {
  const lines = new Map<unknown, ReadEntry[]>();
  for (const entry of entries) {
    const person = whoIs(entry);
    if (person) lines.set(person, [...(lines.get(person) ?? []), entry]);
  }
  const losers = [...lines.values()].flatMap(([first, second, third]) => {
    if (!first || !second || third || LATER[first.answer] === LATER[second.answer]) return [];
    return LATER[first.answer] < LATER[second.answer] ? first : second;
  });
  return new Set(losers);
}
