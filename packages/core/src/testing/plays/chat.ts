import type { chat } from "../../chat/topic";
import { withKeepers } from "../hiring";
import { must } from "../play";
import type { Play, Turn } from "../play";

function channelOf({ db, place, dice }: Turn) {
  const invite = dice.pick(db.where("invites", {}));
  if (invite && (!place || dice.chance(50)))
    return { groupId: invite.groupId, channelId: invite.id };
  return place && { groupId: place.group.id, channelId: place.group.id };
}

export const chatPlay: Play<typeof chat> = {
  async setUp(fc) {
    const { k1, invite } = await withKeepers(fc);
    await invite(k1);
    return [k1];
  },
  moves: {
    sendMessage(turn) {
      const channel = channelOf(turn);
      return (
        channel && {
          ...channel,
          id: turn.newId(),
          text: turn.dice.pick(["Bora", "Chego às 20h\n⚽"]),
        }
      );
    },
    deleteMessage({ db, dice }) {
      const message = dice.pick(db.where("messages", {}));
      return message && { groupId: message.groupId, channelId: message.channelId, id: message.id };
    },
    readChat(turn) {
      const channel = channelOf(turn);
      return channel && { ...channel, upTo: turn.dice.between(1, 20) };
    },
  },
  check(db) {
    for (const { id, count } of db.where("channels", {})) {
      const numbers = new Set(db.where("messages", { channelId: id }).map(({ number }) => number));
      must(
        numbers.size === count && numbers.has(count),
        "messages are numbered with no gap or repeat",
      );
    }
  },
};
