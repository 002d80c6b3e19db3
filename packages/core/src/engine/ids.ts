import { parse, v5 } from "uuid";

const NAMESPACE = parse("6f1b6c0e-5d0a-4c53-9a57-3e1c1f7a9b42");
const MAX_REMEMBERED = 10_000;

type Part = string | number;
type Branch = Map<Part, Branch | string>;

/**
 * By the number of parts and then part by part, so that a hit builds no text. Emptied when full: an
 * LRU cache would do bookkeeping on every hit, which is the hot path.
 */
const remembered: Branch = new Map();
let count = 0;

let hash = (name: string) => v5(name, NAMESPACE);

/** For a platform that has a quicker way to the same version 5 ids. */
export function hashNamesWith(v5In: (namespace: Uint8Array) => (name: string) => string): void {
  hash = v5In(NAMESPACE);
}

/** A hash of the name, so that nobody can choose a name whose id is another row's. */
export function idFromName(name: string): string {
  return hash(name);
}

/**
 * The id of a row that two phones might both create, made from what the row is. Rules and views
 * ask for the same few again and again, and hashing is slow on a phone.
 */
export function derivedId(...parts: Part[]): string {
  let branch = remembered;
  let key: Part = parts.length;
  for (const part of parts) {
    let next = branch.get(key) as Branch | undefined;
    if (!next) branch.set(key, (next = new Map()));
    branch = next;
    key = part;
  }
  let id = branch.get(key) as string | undefined;
  if (id === undefined) {
    branch.set(key, (id = idFromName(parts.join("/"))));
    if (++count % MAX_REMEMBERED === 0) remembered.clear();
  }
  return id;
}
