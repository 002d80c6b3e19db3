import type { Topic } from "../engine/topic";
import { channels, chatMarks, messages } from "./rows";
import { eraseFromChat, readChat, sendMessage } from "./send";

export const chat = {
  tables: { channels, messages, chatMarks },
  commands: { sendMessage, readChat },
  reactions: [eraseFromChat],
  timers: [],
} satisfies Topic;
