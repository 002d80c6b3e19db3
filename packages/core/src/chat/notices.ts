import type { OfGroup } from "../notices/facts";
import { kind, kinds } from "../notices/kind";
import { markIdOf } from "./rows";

/** `readUpTo` is how far its person had read, so a run of unread messages makes one notice. */
type OfUnread = OfGroup & { inviteId: string; readUpTo: number };

export const chatNotices = kinds({
  booking_message: kind<OfUnread>({
    pt: ({ when }) => `Mensagem nova na conversa sobre o gol de ${when}.`,
    en: ({ when }) => `A new message about the keeper's booking for ${when}.`,
    urgent: {
      pt: ({ when }) => `Mensagem nova sobre o gol de ${when}`,
      en: ({ when }) => `New message about the booking for ${when}`,
    },
    holds: ({ inviteId, readUpTo }, { db, userId }) =>
      (db.get("chatMarks", markIdOf(inviteId, userId))?.readUpTo ?? 0) === readUpTo,
    once: true,
  }),
});
