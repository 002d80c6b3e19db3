import { arrivalView, attendanceIdOf, conversationView, ownAnswerView } from "@pelada/core";
import { scorelineView } from "@pelada/core";
import type { CommandName, InputOf } from "@pelada/core";
import { serverNow } from "../../data/ops";
import { change } from "./views";

export * from "../../data/ops";

/** The least that shows each timed tap: no rule, no other view, no disk and no server. */
const EFFECTS: { [Name in CommandName]?: (input: InputOf<Name>) => void } = {
  checkIn: ({ sessionId, membershipId }) =>
    change(arrivalView, serverNow, attendanceIdOf(sessionId, membershipId)),
  answer: ({ going }) =>
    change(ownAnswerView, (own) => ({
      ...own,
      status: going ? ("confirmed" as const) : ("declined" as const),
    })),
  recordGoal: () =>
    change(scorelineView, ({ home, away }) => ({ home: { ...home, score: home.score + 1 }, away })),
  sendMessage: ({ id, text }) =>
    change(conversationView, (view) => {
      const number = (view.lines.at(-1)?.number ?? 0) + 1;
      const line = { id, number, text, createdAt: serverNow(), mine: true, author: null };
      return { ...view, lines: [...view.lines.slice(1), line] };
    }),
};

export function act<Name extends CommandName>(command: Name, input: InputOf<Name>): boolean {
  const effect = EFFECTS[command];
  if (!effect) throw new Error(`The floor has no effect for ${command}`);
  effect(input);
  return true;
}
