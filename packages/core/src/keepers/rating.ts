import { z } from "zod";
import { line } from "../engine/fields";
import { inviteCommand } from "./invite-command";
import { happen } from "./lifecycle";

export const MAX_RATING_TEXT = 280;

export const rateKeeper = inviteCommand(
  "rateKeeper",
  { stars: z.int().min(1).max(5), comment: line(MAX_RATING_TEXT, 0) },
  (ctx, invite, { stars, comment }) =>
    happen(invite, "rated", ctx.now, { stars, comment, ratedAt: ctx.now, ratedBy: ctx.userId }),
);

export const replyToRating = inviteCommand(
  "replyToRating",
  { reply: line(MAX_RATING_TEXT) },
  (ctx, invite, { reply }) => happen(invite, "replied", ctx.now, { reply }),
);
