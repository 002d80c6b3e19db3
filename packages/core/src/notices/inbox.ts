import { z } from "zod";
import { command } from "../engine/command";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { DAY } from "../engine/time";
import { timer } from "../engine/topic";

export const NOTICES_KEPT_FOR = 90 * DAY;
export const MAX_SEEN_AT_ONCE = 200;

export const seeNotices = command({
  kind: "request",
  input: z.object({ ids: z.array(rowId).min(1).max(MAX_SEEN_AT_ONCE) }),
  quiet: true,
  reads: ({ ids }) => ids.map((id) => byId("notices", id)),
  run(ctx, { ids }) {
    for (const id of ids) {
      const notice = ctx.get("notices", id);
      if (notice?.userId !== ctx.userId || notice.seenAt !== null) continue;
      ctx.update("notices", id, { seenAt: ctx.now });
    }
  },
});

export const expireNotices = timer("notices", {
  housekeeping: true,
  dueAt: (notice) => notice.createdAt + NOTICES_KEPT_FOR,
  run: (ctx, notice) => ctx.remove("notices", notice.id),
});
