import { z } from "zod";
import { command } from "../engine/command";
import { byId } from "../engine/query";
import type { Sight } from "../engine/query";
import { DAY } from "../engine/time";
import { isPro } from "../people/plan";
import { localDate } from "../schedule/local-time";

const LONGEST_GRANT = 366 * DAY;

/** Honours a grant of the app's local billing. The operator can turn this command off. */
export const grantPro = command({
  kind: "request",
  input: z.object({ until: z.int().positive() }),
  serverOnly: true,
  reads: (_, userId) => [byId("users", userId)],
  run(ctx, { until }) {
    const { id, proUntil } = ctx.need("users", ctx.userId);
    const granted = Math.min(until, ctx.now + LONGEST_GRANT);
    ctx.update("users", id, { proUntil: Math.max(proUntil ?? 0, granted) });
  },
});

/** The last day of the user's Pro, in Brasília time; null on the free plan. */
export function proUntilView({ db, userId, now }: Sight): string | null {
  const user = db.get("users", userId);
  return user?.proUntil && isPro(user, now) ? localDate(user.proUntil, "America/Sao_Paulo") : null;
}
