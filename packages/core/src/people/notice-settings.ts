import { z } from "zod";
import { command } from "../engine/command";
import type { Context } from "../engine/context";
import { newRowId } from "../engine/fields";
import { byId } from "../engine/query";
import { isReminder, settingsOf } from "../notices/rows";
import type { NoticeSettings } from "../notices/rows";
import { isOvertaken } from "./edits";
import { whenErased } from "./erasure";
import { profileOf } from "./profile";

const MAX_MUTED = 20;

const reads = (_: unknown, userId: string) => [
  byId("users", userId),
  byId("noticeSettings", userId),
];

/** `what` names the switch. */
function save(ctx: Context<string>, what: string, patch: Partial<NoticeSettings>): void {
  const { id } = profileOf(ctx);
  if (isOvertaken(ctx, { table: "noticeSettings", id }, what)) return;
  if (ctx.get("noticeSettings", id)) ctx.update("noticeSettings", id, patch);
  else ctx.insert("noticeSettings", { ...settingsOf(ctx, id), ...patch });
}

export const muteReminder = command({
  kind: "request",
  input: z.object({
    kind: z.string().max(40).regex(/^\w+$/).refine(isReminder),
    muted: z.boolean(),
  }),
  reads,
  run(ctx, { kind, muted }) {
    const others = settingsOf(ctx, ctx.userId).muted.filter((other) => other !== kind);
    save(ctx, kind, { muted: muted ? [...others, kind].slice(-MAX_MUTED) : others });
  },
});

export const setUrgentByContact = command({
  kind: "request",
  input: z.object({ on: z.boolean() }),
  reads,
  run: (ctx, { on }) => save(ctx, "urgent", { urgentByContact: on }),
});

export const setRemindersByMail = command({
  kind: "request",
  input: z.object({ on: z.boolean() }),
  reads,
  run: (ctx, { on }) => save(ctx, "mail", { mailOff: !on }),
});

/** A new key revokes the old address, and null revokes it for good. Neither holds until sent. */
export const setCalendarKey = command({
  kind: "request",
  input: z.object({ key: newRowId.nullable() }),
  serverOnly: true,
  reads,
  run: (ctx, { key }) => save(ctx, "calendar", { calendarKey: key }),
});

export const eraseNotices = whenErased((ctx, userId) => {
  for (const { id } of ctx.where("notices", { userId })) ctx.remove("notices", id);
  ctx.remove("noticeSettings", userId);
});
