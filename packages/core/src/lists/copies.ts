import { foldText } from "../input";
import { findPeople } from "./find-people";
import type { Acquaintance, Found } from "./find-people";
import type { ListLine } from "./list-line";

/** A message starts at its stamp or, with none, where the text's first line comes again. */
function messagesIn(lines: ListLine[]): ListLine[][] {
  const first = lines.find(({ text }) => text !== "");
  const messages: ListLine[][] = [];
  let previous: ListLine | undefined;
  for (const line of lines) {
    // "1. Rui" may also come again under a heading of the same list.
    const isAgain = line.text === first?.text && (line.lead !== "number" || !!previous?.number);
    if (messages.length === 0 || line.stamped || isAgain) messages.push([]);
    messages.at(-1)?.push(line);
    if (line.text !== "") previous = line;
  }
  return messages;
}

const openingOf = ([first]: Found[]) =>
  first?.line.number === 1 ? JSON.stringify(first.section) : null;

/**
 * Of several copies of a list, copied together from the chat, the last one. A message that only
 * adds to it, such as the waitlist sent apart, stays. The talk between them is skipped.
 */
export function lastCopy(lines: ListLine[], known: Acquaintance) {
  const parts = messagesIn(lines);
  if (parts.length < 2) return { lines, talk: [] };
  const messages = parts.map((message) => {
    const { found } = findPeople(message, known, !message.some(({ lead }) => lead === "number"));
    const isList = found.length > 1 || found.some(({ line }) => line.lead !== "none");
    const names = new Set(found.map(({ name }) => foldText(name)));
    const stamped = message[0]?.stamped;
    return { message, isList: isList || !stamped, names, opening: stamped && openingOf(found) };
  });
  const lists = messages.filter(({ isList }) => isList);
  if (lists.length === 0) return { lines, talk: [] };
  const latest: typeof lists = [];
  for (const list of lists.reverse()) {
    const isCopy = latest.some(({ names, opening }) => {
      const shared = [...list.names].filter((name) => names.has(name)).length;
      const isSameList = shared > 0 && names.size > 1 && shared * 2 >= list.names.size;
      return isSameList || (!!opening && opening === list.opening);
    });
    if (!isCopy) latest.unshift(list);
  }
  return {
    lines: latest.flatMap(({ message }) => message),
    talk: messages.flatMap(({ isList, message }) =>
      isList ? [] : message.map(({ text }) => text),
    ),
  };
}
