import type { Topic } from "../engine/topic";
import { tellOfUnread, urgencyFollowsBooking } from "./notices";
import { channels, chatMarks, messages } from "./rows";
import { deleteMessage, eraseFromChat, readChat, sendMessage } from "./send";

export const chat = {
  tables: { channels, messages, chatMarks },
  commands: { sendMessage, deleteMessage, readChat },
  reactions: [eraseFromChat, urgencyFollowsBooking],
  timers: [tellOfUnread],
} satisfies Topic;
