import type { Reader, Sight } from "../engine/query";
import { detailOf } from "../keepers/invite-views";
import type { InviteDetail } from "../keepers/invite-views";
import type { Invite, InviteSide } from "../keepers/rows";
import { sideOf } from "../keepers/side";
import { membershipIdOf } from "../people/rows";
import { displayName } from "../people/views";
import { pageOf, readUpToOf } from "./rows";
import type { Message } from "./rows";
import { moderates } from "./send";

/** Unread messages are counted this far back, which is more than a badge can show. */
const UNREAD_WITHIN = 120;
/** The tallest phone's screenful of one-line messages: what a conversation that was read opens with. */
const LATEST = 14;
/** What is drawn around the first unread message, and what "earlier" or "later" adds. */
const SHOWN = 20;
/** Of the chats of closed invites, which pile up for years, only the latest are looked into. */
const CLOSED_WATCHED = 50;

export interface ChatLine extends Pick<Message, "id" | "number" | "text" | "createdAt"> {
  mine: boolean;
  /** Null for a deleted account. To a keeper, every admin speaks as the group. */
  author: string | null;
}

const countOf = (db: Reader, channelId: string) => db.get("channels", channelId)?.count ?? 0;

/** In order, from one number to another, or to the latest. Only their pages are read. */
function messagesFrom(db: Reader, channelId: string, from: number, to = Infinity): Message[] {
  const last = pageOf(Math.min(to, countOf(db, channelId)));
  const messages: Message[] = [];
  for (let page = pageOf(Math.max(from, 1)); page <= last; page++)
    messages.push(...db.where("messages", { channelId, page }));
  return messages
    .filter(({ number }) => number >= from && number <= to)
    .sort((a, b) => a.number - b.number);
}

function authorOf({ db, userId }: Sight, { groupId, channelId, keeperId, authorId }: Message) {
  if (authorId === keeperId) return db.get("invites", channelId)?.keeperName ?? null;
  if (userId === keeperId) return db.get("invites", channelId)?.groupName ?? null;
  const member = db.get("memberships", membershipIdOf(groupId, authorId));
  return member ? displayName(member) : null;
}

export const moderatesView = ({ db, userId }: Sight, channelId: string) =>
  moderates(db, channelId, userId);

export function unreadView({ db, userId }: Sight, channelId: string) {
  const readUpTo = readUpToOf(db, channelId, userId);
  const from = Math.max(readUpTo + 1, countOf(db, channelId) - UNREAD_WITHIN);
  const unread = messagesFrom(db, channelId, from).filter(({ authorId }) => authorId !== userId);
  return { count: unread.length, upTo: unread.at(-1)?.number ?? readUpTo };
}

function closedWithChat(db: Reader): Invite[] {
  const written = new Set(db.where("channels", {}).map(({ id }) => id));
  return db
    .where("invites", { closed: true })
    .filter(({ id }) => written.has(id))
    .sort((a, b) => b.startsAt - a.startsAt)
    .slice(0, CLOSED_WATCHED);
}

const unreadIn = (sight: Sight, invite: Invite, side: InviteSide) =>
  sideOf(sight.db, invite, sight.userId) === side ? unreadView(sight, invite.id).count : 0;

/** Across the invites in which the user is on that side. */
export function unreadInInvitesView(sight: Sight, side: InviteSide): number {
  const invites = [...sight.db.where("invites", { closed: false }), ...closedWithChat(sight.db)];
  return invites.reduce((sum, invite) => sum + unreadIn(sight, invite, side), 0);
}

/** A closed invite may be in no list, and yet its chat goes on: "not today, but my brother can". */
export function closedWithUnreadView(sight: Sight, side: InviteSide): InviteDetail[] {
  return closedWithChat(sight.db)
    .filter((invite) => unreadIn(sight, invite, side) > 0)
    .map((invite) => detailOf(invite, side, sight.now));
}

/** The latest of the invites that came to nothing and were talked about, which no other list keeps. */
export function pastChatsView({ db, userId, now }: Sight, side: InviteSide): InviteDetail[] {
  return closedWithChat(db)
    .filter((invite) => sideOf(db, invite, userId) === side && invite.acceptedAt === null)
    .map((invite) => detailOf(invite, side, now));
}

/** Messages from one number to another; a null end takes in whatever comes. */
function stretchOf(db: Reader, channelId: string, from: number, to: number) {
  return { from, to: to < countOf(db, channelId) ? to : null };
}

/** The first unread message, however far back, and those to draw around it. Null if all is read. */
export function openingView({ db, userId }: Sight, channelId: string) {
  const [readUpTo, count] = [readUpToOf(db, channelId, userId), countOf(db, channelId)];
  for (let next = readUpTo + 1; next <= count; next += SHOWN) {
    const first = messagesFrom(db, channelId, next, next + SHOWN - 1).find(
      ({ authorId }) => authorId !== userId,
    )?.number;
    if (first === undefined) continue;
    const from = Math.min(first - 1, count - SHOWN + 1);
    return { first, ...stretchOf(db, channelId, from, from + SHOWN - 1) };
  }
  return null;
}

/** A channel's messages from a number on, or else its latest few, and how to ask for more. */
export function conversationView(
  sight: Sight,
  channelId: string,
  wanted: number | null,
  to: number | null = null,
) {
  const from = wanted ?? countOf(sight.db, channelId) - LATEST + 1;
  const messages = messagesFrom(sight.db, channelId, from - 1, to ?? undefined);
  const hasEarlier = messages[0]?.number === from - 1;
  const authors = new Map<string, string | null>();
  const lines = messages.slice(hasEarlier ? 1 : 0).map((message): ChatLine => {
    const { id, number, text, createdAt, authorId } = message;
    if (!authors.has(authorId)) authors.set(authorId, authorOf(sight, message));
    return {
      id,
      number,
      text,
      createdAt,
      mine: authorId === sight.userId,
      author: authors.get(authorId) ?? null,
    };
  });
  const later = to === null ? null : stretchOf(sight.db, channelId, from, to + SHOWN);
  return { lines, from, earlier: hasEarlier ? from - SHOWN : null, later };
}
