import type { Reader, Sight } from "../engine/query";
import { membershipIdOf } from "../people/rows";
import { displayName } from "../people/views";
import { markIdOf, pageOf } from "./rows";
import type { Message } from "./rows";

/** Unread messages are counted this far back, which is more than a badge can show. */
const UNREAD_PAGES = 4;

export interface ChatLine extends Pick<Message, "id" | "text" | "createdAt"> {
  mine: boolean;
  /** Null for a deleted account. To a keeper, every admin speaks as the group. */
  author: string | null;
}

function latest(db: Reader, channelId: string, pages: number) {
  const last = pageOf(db.get("channels", channelId)?.count ?? 1);
  const first = Math.max(last - pages + 1, 0);
  const messages: Message[] = [];
  for (let page = first; page <= last; page++)
    messages.push(...db.where("messages", { channelId, page }));
  return {
    messages: messages.sort((a, b) => a.number - b.number),
    hasEarlier: first > 0 && db.where("messages", { channelId, page: first - 1 }).length > 0,
  };
}

function authorOf({ db, userId }: Sight, { groupId, channelId, keeperId, authorId }: Message) {
  if (authorId === keeperId) return db.get("invites", channelId)?.keeperName ?? null;
  if (userId === keeperId) return db.get("invites", channelId)?.groupName ?? null;
  const member = db.get("memberships", membershipIdOf(groupId, authorId));
  return member ? displayName(member) : null;
}

export function unreadView({ db, userId }: Sight, channelId: string) {
  const readUpTo = db.get("chatMarks", markIdOf(channelId, userId))?.readUpTo ?? 0;
  const unread = latest(db, channelId, UNREAD_PAGES).messages.filter(
    ({ number, authorId }) => number > readUpTo && authorId !== userId,
  );
  return { count: unread.length, upTo: unread.at(-1)?.number ?? readUpTo };
}

/** The latest pages of a channel, oldest first. */
export function conversationView(sight: Sight, channelId: string, pages: number) {
  const { messages, hasEarlier } = latest(sight.db, channelId, pages);
  const authors = new Map<string, string | null>();
  const lines = messages.map((message): ChatLine => {
    const { id, text, createdAt, authorId } = message;
    if (!authors.has(authorId)) authors.set(authorId, authorOf(sight, message));
    return {
      id,
      text,
      createdAt,
      mine: authorId === sight.userId,
      author: authors.get(authorId) ?? null,
    };
  });
  return { lines, hasEarlier };
}
