import type { AcceptedLine } from "./apply";
import { ANSWER_GIVEN } from "./preview";
import type { PreviewLine } from "./preview";

/** Absentees go first, to free their places, and the waitlist last. */
const TURN = { out: 0, in: 1, maybe: 1, none: 1, waitlist: 2 };

/** A guest exists only by being on a game's list. */
export const canBeGuest = (line: PreviewLine) => ANSWER_GIVEN[line.answer] === "going";

/** The answer that accepting this line would set; null if the person's stays as it is. */
export function newAnswerOf({ answer, choice }: PreviewLine): "going" | "declined" | null {
  if (choice === null || choice === "skip") return null;
  const given = ANSWER_GIVEN[answer];
  if (typeof choice === "string") return given;
  return choice.person.kind === "keeper" || choice.answered === given ? null : given;
}

function accept(line: PreviewLine, newId: () => string): AcceptedLine[] {
  const { name, keeper, choice, teaches } = line;
  const answer = newAnswerOf(line);
  if (choice === null || choice === "skip") return [];
  const fields = { name, keeper, unlessAdded: line.standing === "new" };
  if (choice === "guest") return [{ kind: choice, id: newId(), ...fields }];
  if (choice === "nameOnly") return [{ kind: choice, id: newId(), ...fields, answer }];
  if (!answer && !teaches) return [];
  return [{ kind: "known", id: choice.person.id, answer, ...(teaches ? { alias: name } : {}) }];
}

export const changesSomething = (line: PreviewLine) => accept(line, () => "").length > 0;

/** What has to change for the game to agree with the preview: nothing, for a list pasted twice. */
export function acceptedLines(lines: readonly PreviewLine[], newId: () => string): AcceptedLine[] {
  return [0, 1, 2]
    .flatMap((turn) => lines.filter(({ answer }) => TURN[answer] === turn))
    .flatMap((line) => accept(line, newId));
}
