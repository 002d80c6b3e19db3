import { derivedId } from "../engine/ids";
import type { Reader } from "../engine/query";
import { isMember, toSelf } from "../engine/table";
import type { Table, Viewer } from "../engine/table";

/** A group's chat has the group's id. An invite's has the invite's, and names its keeper. */
export interface Channel {
  id: string;
  groupId: string;
  keeperId: string | null;
  /** The number of its latest message. */
  count: number;
  /** In an invite's chat, the number of each side's latest message. */
  keeperWrote: number;
  groupWrote: number;
  /** When whatever is still unread becomes urgent. Null once that has been looked into. */
  urgentAt: number | null;
}

export interface Message {
  id: string;
  groupId: string;
  keeperId: string | null;
  channelId: string;
  /** Its order of arrival at the server, from 1. */
  number: number;
  /** Lets a screen read the latest messages without the rest. */
  page: number;
  authorId: string;
  /** Null once it, or its author's account, is deleted. */
  text: string | null;
  createdAt: number;
}

/** One person's place in one channel, and how much they have sent to it lately. */
export interface ChatMark {
  id: string;
  userId: string;
  readUpTo: number;
  burstFrom: number;
  burstCount: number;
}

declare module "../engine/table" {
  interface Rows {
    channels: Channel;
    messages: Message;
    chatMarks: ChatMark;
  }
}

const PAGE_SIZE = 40;
export const pageOf = (number: number) => Math.floor((number - 1) / PAGE_SIZE);

export const markIdOf = (channelId: string, userId: string) =>
  derivedId("chatMark", channelId, userId);

export const readUpToOf = (db: Reader, channelId: string, userId: string) =>
  db.get("chatMarks", markIdOf(channelId, userId))?.readUpTo ?? 0;

function takesPart({ keeperId }: Pick<Channel, "keeperId">, viewer: Viewer): boolean {
  return keeperId === null
    ? isMember(viewer)
    : viewer.access === "self" || viewer.access === "admin";
}

export const channels: Table<Channel> = {
  scopes: ["groupId", "keeperId"],
  show: (channel, viewer) => (takesPart(channel, viewer) ? channel : null),
};

export const messages: Table<Message> = {
  scopes: ["groupId", "keeperId"],
  lookups: [["authorId"]],
  show(message, viewer) {
    const beforeTheyJoined = message.keeperId === null && message.createdAt < viewer.joinedAt;
    return takesPart(message, viewer) && !beforeTheyJoined ? message : null;
  },
};

export const chatMarks: Table<ChatMark> = {
  scopes: ["userId"],
  lookups: [["userId"]],
  show: toSelf,
};
