import type { Context } from "../engine/context";
import { byId } from "../engine/query";
import { DAY } from "../engine/time";
import { timer, whenSaved } from "../engine/topic";
import { notify } from "../notices/notify";
import { adminsOf, groupCommand } from "../people/access";
import { announce } from "./announce";
import { sleepsAt } from "./break-days";
import { gamesAhead, gamesBackOn } from "./cancel";
import { calledOff, saveGames, scheduleReads } from "./game";
import { scheduleNotices } from "./notices";
import type { Series } from "./rows";
import { firstDate, makeGames } from "./series";

/** Once a day for the whole group is enough, and spares every phone a pull. */
export function awaitsOpening(series: Series, now: number): boolean {
  return !series.asleep && now - series.openedAt >= DAY;
}

export const openGroup = groupCommand(
  {},
  {
    kind: "request",
    rank: "player",
    quiet: true,
    reads: ({ groupId }) => [byId("series", groupId)],
    run(ctx, { groupId }) {
      const series = ctx.need("series", groupId);
      if (awaitsOpening(series, ctx.now)) ctx.update("series", groupId, { openedAt: ctx.now });
    },
  },
);

export const fallAsleep = timer("series", {
  dueAt: (series) => (series.makeAt === null ? null : sleepsAt(series)),
  run(ctx, { id }) {
    ctx.update("series", id, { asleep: true, makeAt: null });
    notify(ctx, adminsOf(ctx, id), scheduleNotices.group_asleep, { groupId: id });
  },
});

/** The weeks that passed meanwhile get no games. */
function resume(ctx: Context, groupId: string): void {
  const series = ctx.need("series", groupId);
  const first = firstDate(series.pattern, ctx.now);
  const nextDate = series.nextDate > first ? series.nextDate : first;
  makeGames(ctx, ctx.update("series", groupId, { nextDate, asleep: false, openedAt: ctx.now }));
}

export const wakeGroup = groupCommand(
  {},
  {
    kind: "request",
    rank: "admin",
    reads: scheduleReads,
    run(ctx, { groupId }) {
      if (ctx.need("series", groupId).asleep) resume(ctx, groupId);
    },
  },
);

export const gamesFollowArchiving = whenSaved("groups", (ctx, { id, archived }, before) => {
  if (!before || before.archived === archived || !ctx.get("series", id)) return;
  if (archived) {
    const games = gamesAhead(ctx, id, ctx.now).map((game) => calledOff(game, "archive", ctx.now));
    saveGames(ctx, games);
    ctx.update("series", id, { makeAt: null });
    announce(ctx, scheduleNotices.group_archived, { groupId: id }, games);
  } else {
    const games = gamesBackOn(ctx, id, ctx.now, (game) => game.cancelCause === "archive");
    saveGames(ctx, games);
    resume(ctx, id);
    announce(ctx, scheduleNotices.group_reopened, { groupId: id }, games);
  }
});
