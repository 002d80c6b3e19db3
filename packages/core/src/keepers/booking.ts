import { z } from "zod";
import { refuse } from "../engine/refusal";
import { accepted, commit } from "./accepting";
import { inviteCommand } from "./invite-command";
import { cancel, cancellationFee, end, happen, isLate } from "./lifecycle";

// Whatever the other side must not be wrong about, or that a clock decides, waits for the server.
const SERVER_ONLY = { serverOnly: true };

const revision = z.int().min(0);

export const acceptInvite = inviteCommand(
  "acceptInvite",
  { revision },
  (ctx, invite, input) => accepted(ctx, invite, input.revision),
  SERVER_ONLY,
);

export const declineInvite = inviteCommand("declineInvite", {}, (ctx, invite) =>
  end(invite, "declined", ctx.now),
);

export const acceptChange = inviteCommand(
  "acceptChange",
  { revision },
  (ctx, invite, input) => {
    commit(ctx, invite, input.revision);
    return happen(invite, "acceptedChange", ctx.now, { change: null });
  },
  SERVER_ONLY,
);

export const refuseChange = inviteCommand(
  "refuseChange",
  {},
  (ctx, invite) => cancel(invite, "changeRefused", ctx.now),
  SERVER_ONLY,
);

export const withdrawBooking = inviteCommand(
  "withdrawBooking",
  {},
  (ctx, invite) => end(invite, "withdrawn", ctx.now, { late: isLate(invite, ctx.now) }),
  SERVER_ONLY,
);

export const cancelInvite = inviteCommand(
  "cancelInvite",
  { feeSeenCents: z.int().min(0) },
  (ctx, invite, { feeSeenCents }) => {
    const cents = cancellationFee(invite, ctx.now);
    if (cents > feeSeenCents) refuse("fee_has_risen", { cents });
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
  (ctx, invite) => end(invite, "noShow", ctx.now, { noShowReport: "contestable" }),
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
