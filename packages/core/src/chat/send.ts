import { z } from "zod";
import { command } from "../engine/command";
import type { Context } from "../engine/context";
import { newRowId, rowId } from "../engine/fields";
import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { MINUTE } from "../engine/time";
import { cleanMultilineText } from "../input";
import { isBlocked } from "../keepers/rows";
import { sideOf } from "../keepers/side";
import { enterGroup, ofGroup } from "../people/access";
import { whenErased } from "../people/erasure";
import { membershipIdOf } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { tellOfMessage } from "./notices";
import { markIdOf, pageOf } from "./rows";
import type { ChatMark } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    chat_blocked: true;
    chat_too_fast: true;
  }
}

export const MAX_MESSAGE_LENGTH = 2000;
const BURST = { room: 1000, withinMs: 5 * MINUTE };
/** What waited for a signal arrives all at once, however slowly it was written. */
const WEIGHT = { live: 10, queued: 1 };

const UNUSED_CHANNEL = { count: 0, keeperWrote: 0, groupWrote: 0, urgentAt: null };

const inChannel = z.object({ groupId: rowId, channelId: rowId });
type InChannel = z.infer<typeof inChannel>;

function reads({ groupId, channelId }: InChannel, userId: string) {
  return [
    byId(channelId === groupId ? "groups" : "invites", channelId),
    byId("memberships", membershipIdOf(groupId, userId)),
    byId("channels", channelId),
    byId("chatMarks", markIdOf(channelId, userId)),
  ];
}

/** Refuses whoever is not in the conversation. `closed` is why they may read but not write. */
function enterChannel(ctx: Context<string>, { groupId, channelId }: InChannel) {
  if (channelId === groupId) {
    const { group } = enterGroup(ctx, groupId, "player");
    return { keeperId: null, closed: group.archived ? ("group_archived" as const) : null };
  }
  const invite = ofGroup(ctx.get("invites", channelId), groupId);
  if (!sideOf(ctx, invite, ctx.userId)) refuse("not_found");
  return {
    keeperId: invite.keeperId,
    closed: isBlocked(invite) ? ("chat_blocked" as const) : null,
  };
}

function markOf(ctx: Context<string>, channelId: string): ChatMark {
  const { userId } = ctx;
  const id = markIdOf(channelId, userId);
  return (
    ctx.get("chatMarks", id) ??
    ctx.insert("chatMarks", { id, userId, readUpTo: 0, burstFrom: 0, burstCount: 0 })
  );
}

function countAgainstBurst(ctx: Context<string>, channelId: string, writtenAt: number): void {
  const { id, burstFrom, burstCount } = markOf(ctx, channelId);
  // A signal corrects a phone's clock, so a time still to come was also written without one.
  const isLive = writtenAt <= ctx.now && ctx.now - writtenAt <= BURST.withinMs;
  const weight = isLive ? WEIGHT.live : WEIGHT.queued;
  if (ctx.now >= burstFrom + BURST.withinMs) {
    ctx.update("chatMarks", id, { burstFrom: ctx.now, burstCount: weight });
  } else if (burstCount + weight <= BURST.room) {
    ctx.update("chatMarks", id, { burstCount: burstCount + weight });
  } else if (ctx.guessing) ctx.object("chat_too_fast");
  else refuse("chat_too_fast");
}

export const sendMessage = command({
  kind: "record",
  input: inChannel.extend({
    id: newRowId,
    text: z
      .string()
      .max(4 * MAX_MESSAGE_LENGTH)
      .overwrite((text) => cleanMultilineText(text))
      .min(1)
      .max(MAX_MESSAGE_LENGTH),
    /** By the phone's clock. Unlike `actedAt`, it may be ahead of the server's. */
    writtenAt: z.number().optional(),
  }),
  sees: ({ now }) => ({ writtenAt: now }),
  event: "message:send",
  scopes: ({ groupId }, userId) => [groupId, userId],
  reads: (input, userId) => [...reads(input, userId), byId("messages", input.id)],
  run(ctx, input) {
    const { id, groupId, channelId, text } = input;
    const { keeperId, closed } = enterChannel(ctx, input);
    if (closed === "chat_blocked") refuse(closed);
    if (closed) ctx.object(closed);
    countAgainstBurst(ctx, channelId, input.writtenAt ?? ctx.actedAt);
    const channel =
      ctx.get("channels", channelId) ??
      ctx.insert("channels", { id: channelId, groupId, keeperId, ...UNUSED_CHANNEL });
    const { count: number } = ctx.update("channels", channelId, { count: channel.count + 1 });
    const place = { groupId, keeperId, channelId, number, page: pageOf(number) };
    ctx.insert("messages", { id, ...place, authorId: ctx.userId, text, createdAt: ctx.now });
    if (keeperId) tellOfMessage(ctx, ctx.need("invites", channelId), number);
  },
});

/** A group's admins can delete anyone's message in its chat, and none in an invite's. */
export function moderates(db: Reader, channelId: string, userId: string): boolean {
  const me = db.get("memberships", membershipIdOf(channelId, userId));
  return !!me && isAdmin(me);
}

export const deleteMessage = command({
  kind: "record",
  input: inChannel.extend({ id: rowId }),
  scopes: ({ groupId }) => [groupId],
  reads: (input, userId) => [...reads(input, userId), byId("messages", input.id)],
  run(ctx, input) {
    enterChannel(ctx, input);
    const message = ctx.get("messages", input.id);
    // It may have been deleted while it waited, and then been refused.
    if (message?.channelId !== input.channelId) return;
    const { userId } = ctx;
    if (message.authorId !== userId && !moderates(ctx, input.channelId, userId))
      refuse("not_allowed");
    ctx.update("messages", message.id, { text: null });
  },
});

export const readChat = command({
  kind: "request",
  input: inChannel.extend({ upTo: z.int().min(1) }),
  quiet: true,
  reads,
  run(ctx, input) {
    enterChannel(ctx, input);
    const { id, readUpTo } = markOf(ctx, input.channelId);
    const upTo = Math.min(input.upTo, ctx.get("channels", input.channelId)?.count ?? 0);
    ctx.update("chatMarks", id, { readUpTo: Math.max(readUpTo, upTo) });
  },
});

export const eraseFromChat = whenErased((ctx, userId) => {
  for (const { id } of ctx.where("messages", { authorId: userId }))
    ctx.update("messages", id, { text: null });
  for (const { id } of ctx.where("chatMarks", { userId })) ctx.remove("chatMarks", id);
});
