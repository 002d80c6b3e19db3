import { parseContact } from "@pelada/core";
import type { Message } from "../senders/senders";

/** Reminders may have gone to the same address since. */
export const lastCodeMessage = (messages: Message[], contact: string) =>
  messages.findLast(
    ({ address, text }) => address === parseContact(contact)?.address && /^\d/.test(text),
  );
