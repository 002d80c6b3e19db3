import { z } from "zod";
import { cents } from "../engine/fields";
import { refuse } from "../engine/refusal";
import { accepted, commit } from "./accepting";
import { isPromisedElsewhere } from "./availability";
import { inviteCommand } from "./invite-command";
import { cancel, cancellationFee, cancelsAsNoShow, end, happen, withdrawsLate } from "./lifecycle";
import { MAX_PRICE_CENTS } from "./profile";
import type { Invite } from "./rows";
import { acceptForAllWeeks, refuseForAllWeeks } from "./weekly-changes";

declare module "../engine/refusal" {
  interface Refusals {
    keeper_amount_changed: true;
  }
}

// Whatever the other side must not be wrong about, or that a clock decides, waits for the server.
const SERVER_ONLY = { serverOnly: true };

const revision = z.int().min(0);

const absent = (invite: Invite, now: number) =>
  end(invite, "noShow", now, { noShowReport: "contestable" });

export const acceptInvite = inviteCommand(
  "acceptInvite",
  { revision },
  (ctx, invite, input) => accepted(ctx, invite, input.revision),
  SERVER_ONLY,
);

export const declineInvite = inviteCommand("declineInvite", {}, (ctx, invite) =>
  end(invite, "declined", ctx.now),
);

export const counterOffer = inviteCommand(
  "counterOffer",
  { revision, cents: cents.max(MAX_PRICE_CENTS) },
  (ctx, invite, input) => {
    if (input.revision !== invite.revision) refuse("game_changed_again");
    return happen(invite, "countered", ctx.now, { counterCents: input.cents }, input.cents);
  },
);

export const acceptCounterOffer = inviteCommand(
  "acceptCounterOffer",
  { cents },
  (ctx, invite, { cents: priceCents }) => {
    if (priceCents !== invite.counterCents) refuse("keeper_amount_changed");
    const keeper = ctx.need("keeperProfiles", invite.keeperId);
    if (isPromisedElsewhere(ctx, keeper, invite)) refuse("keepers_unavailable");
    return accepted(ctx, { ...invite, priceCents }, invite.revision, "counterAccepted");
  },
  SERVER_ONLY,
);

export const acceptChange = inviteCommand(
  "acceptChange",
  { revision },
  (ctx, invite, input) => {
    commit(ctx, invite, input.revision);
    acceptForAllWeeks(ctx, invite);
    return happen(invite, "acceptedChange", ctx.now, { change: null });
  },
  SERVER_ONLY,
);

export const refuseChange = inviteCommand(
  "refuseChange",
  {},
  (ctx, invite) => {
    refuseForAllWeeks(ctx, invite);
    return cancel(invite, "changeRefused", ctx.now);
  },
  SERVER_ONLY,
);

export const withdrawBooking = inviteCommand(
  "withdrawBooking",
  {},
  (ctx, invite) => end(invite, "withdrawn", ctx.now, { late: withdrawsLate(invite, ctx.now) }),
  SERVER_ONLY,
);

export const cancelInvite = inviteCommand(
  "cancelInvite",
  { feeSeenCents: z.int().min(0) },
  (ctx, invite, { feeSeenCents }) => {
    // By the tap, so that a slow connection accuses nobody.
    if (cancelsAsNoShow(invite, ctx.actedAt)) return absent(invite, ctx.now);
    const fee = cancellationFee(invite, ctx.now);
    if (fee > feeSeenCents) refuse("fee_has_risen", { cents: fee });
    return cancel(invite, "cancelled", ctx.now);
  },
  SERVER_ONLY,
);

export const completeBooking = inviteCommand("completeBooking", {}, (ctx, invite) =>
  end(invite, "completed", ctx.now),
);

export const reportNoShow = inviteCommand(
  "reportNoShow",
  {},
  (ctx, invite) => absent(invite, ctx.now),
  SERVER_ONLY,
);

export const contestNoShow = inviteCommand(
  "contestNoShow",
  {},
  (ctx, invite) =>
    happen(invite, "contested", ctx.now, {
      noShowReport: "contested",
      owedCents: invite.priceCents,
      inDispute: true,
    }),
  SERVER_ONLY,
);

/** The group keeps to its word: nothing is owed, and both records show that the two disagree. */
export const upholdNoShow = inviteCommand(
  "upholdNoShow",
  {},
  (ctx, invite) =>
    happen(invite, "noShowUpheld", ctx.now, {
      noShowReport: "upheld",
      owedCents: 0,
      inDispute: false,
    }),
  SERVER_ONLY,
);
