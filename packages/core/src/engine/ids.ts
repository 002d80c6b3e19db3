import { parse, v5 } from "uuid";

const NAMESPACE = parse("6f1b6c0e-5d0a-4c53-9a57-3e1c1f7a9b42");
const MAX_REMEMBERED = 10_000;

/** Emptied when full. An LRU cache would do bookkeeping on every hit, which is the hot path. */
const remembered = new Map<string, string>();

/** A hash of the name, so that nobody can choose a name whose id is another row's. */
export function idFromName(name: string): string {
  return v5(name, NAMESPACE);
}

/**
 * The id of a row that two phones might both create, made from what the row is. Rules and views
 * ask for the same few again and again, and hashing is slow on a phone.
 */
export function derivedId(...parts: (string | number)[]): string {
  const name = parts.join("/");
  let id = remembered.get(name);
  if (id === undefined) {
    if (remembered.size === MAX_REMEMBERED) remembered.clear();
    remembered.set(name, (id = idFromName(name)));
  }
  return id;
}
