import { ownAnswerView } from "@pelada/core";
import { act } from "@/data/ops";
import { readView } from "@/data/views";
import { dropOut } from "./drop-out";

/** As the game's own buttons would, so giving up a place that others wait for still asks first. */
export function answerReminder(game: { groupId: string; sessionId: string }, going: boolean): void {
  const own = readView(ownAnswerView, game.groupId, game.sessionId);
  if (!own) return;
  const mine = { ...game, membershipId: own.membershipId };
  const answer = () => act("answer", { ...mine, going, revision: own.revision });
  if (going) answer();
  else dropOut(mine, answer);
}
