import { z } from "zod";
import type { Command, Delivery } from "../engine/command";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import type { RefusalCode } from "../engine/refusal";
import { allows, isRecord, isTheirs } from "./actions";
import type { InviteAction } from "./actions";
import { asOf } from "./lifecycle";
import type { Invite, InviteSide } from "./rows";
import { saveInvite } from "./save";
import { sideOf } from "./side";

declare module "../engine/refusal" {
  interface Refusals {
    invite_expired: true;
    slot_filled: true;
    already_rated: true;
    no_show_too_early: true;
    invite_moved_on: true;
  }
}

function whyNot(invite: Invite, action: InviteAction): RefusalCode {
  if (invite.booking === "expired") return "invite_expired";
  if (invite.reason === "filled") return "slot_filled";
  if (action === "rateKeeper" && invite.stars !== null) return "already_rated";
  if (action === "reportNoShow" && invite.booking === "accepted" && !invite.checkedIn) {
    return "no_show_too_early";
  }
  return "invite_moved_on";
}

type InviteInput<Shape extends z.ZodRawShape> = z.ZodObject<Shape & { inviteId: typeof rowId }>;

/** A command for one side of an invite. Its input gains `inviteId`; it gives the invite to store. */
export function inviteCommand<Shape extends z.ZodRawShape>(
  action: InviteAction,
  shape: Shape,
  run: (
    ctx: Context<string>,
    invite: Invite,
    input: z.output<z.ZodObject<Shape>>,
    side: InviteSide,
  ) => Invite,
  delivery: Delivery = {},
): Command<InviteInput<Shape>> {
  type Input = z.output<z.ZodObject<Shape>> & { inviteId: string };
  const command = {
    news: ["slot_filled", "invite_expired"],
    ...delivery,
    kind: isRecord(action) ? "record" : "request",
    input: z.object({ ...shape, inviteId: rowId }),
    reads: ({ inviteId }: Input) => [byId("invites", inviteId)],
    run(ctx: Context<string>, input: Input) {
      const stored = ctx.need("invites", input.inviteId);
      const side = sideOf(ctx, stored, ctx.userId) ?? refuse("not_found");
      if (!isTheirs(action, side)) refuse("not_allowed");
      const invite = saveInvite(ctx, asOf(stored, ctx.now));
      if (!allows(invite, action, side, ctx.now)) ctx.object(whyNot(invite, action));
      saveInvite(ctx, run(ctx, invite, input, side));
    },
  };
  return command as unknown as Command<InviteInput<Shape>>;
}
