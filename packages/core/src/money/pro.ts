import { z } from "zod";
import { command } from "../engine/command";
import { byId } from "../engine/query";
import { DAY } from "../engine/time";

const LONGEST_GRANT = 366 * DAY;

/** Honours a grant of the app's local billing. The operator can turn this command off. */
export const grantPro = command({
  input: z.object({ until: z.int().positive() }),
  serverOnly: true,
  reads: (_, userId) => [byId("users", userId)],
  run(ctx, { until }) {
    const { id, proUntil } = ctx.need("users", ctx.userId);
    const granted = Math.min(until, ctx.now + LONGEST_GRANT);
    ctx.update("users", id, { proUntil: Math.max(proUntil ?? 0, granted) });
  },
});
