import type { Context } from "../engine/context";
import { byId } from "../engine/query";
import { DAY } from "../engine/time";
import { timer, whenSaved } from "../engine/topic";
import { notify } from "../notices/notify";
import { adminsOf, groupCommand } from "../people/access";
import type { Group } from "../people/rows";
import { announce } from "./announce";
import { saveSchedule } from "./break-days";
import { gamesAhead, gamesBackOn } from "./cancel";
import { calledOff, saveGames, scheduleReads } from "./game";
import { addDays } from "./local-time";
import { scheduleNotices } from "./notices";
import { weekliesOf } from "./pattern";
import type { Schedule } from "./rows";
import { firstDate, makeGames, turnsUntil } from "./series";

/** Once a day for the whole group is enough, and spares every phone a pull. */
export function awaitsOpening({ sleepsAt, openedAt }: Schedule, now: number): boolean {
  return sleepsAt !== null && now - openedAt >= DAY;
}

export const openGroup = groupCommand(
  {},
  {
    kind: "request",
    rank: "player",
    quiet: true,
    reads: ({ groupId }) => [byId("schedules", groupId)],
    run(ctx, { groupId }, { group }) {
      if (!awaitsOpening(ctx.need("schedules", groupId), ctx.now)) return;
      saveSchedule(ctx, group, { openedAt: ctx.now });
    },
  },
);

export const fallAsleep = timer("schedules", {
  dueAt: (schedule) => schedule.sleepsAt,
  run(ctx, { id }) {
    // First the games that a punctual sweep would have made by then.
    makeGames(ctx, id);
    saveSchedule(ctx, ctx.need("groups", id), { asleep: true });
    makeGames(ctx, id);
    notify(ctx, adminsOf(ctx, id), scheduleNotices.group_asleep, { groupId: id });
  },
});

/** The weeks that passed meanwhile get no games. */
function resume(ctx: Context, group: Group): void {
  for (const { series, usual } of weekliesOf(ctx, group.id)) {
    const missed = Math.max(0, Math.ceil(turnsUntil(series, firstDate(usual, ctx.now))));
    const nextDate = addDays(series.nextDate, 7 * usual.everyWeeks * missed);
    ctx.update("series", series.id, { nextDate });
  }
  saveSchedule(ctx, group, { asleep: false, openedAt: ctx.now });
  makeGames(ctx, group.id);
}

export const wakeGroup = groupCommand(
  {},
  {
    kind: "request",
    rank: "admin",
    reads: scheduleReads,
    run(ctx, { groupId }, { group }) {
      if (ctx.need("schedules", groupId).asleep) resume(ctx, group);
    },
  },
);

export const gamesFollowArchiving = whenSaved("groups", (ctx, group, before) => {
  const { id, archived } = group;
  if (!before || before.archived === archived) return;
  ctx.preload(scheduleReads({ groupId: id }));
  if (archived) {
    const games = gamesAhead(ctx, id, ctx.now).map((game) => calledOff(game, "archive", ctx.now));
    saveGames(ctx, games);
    saveSchedule(ctx, group, {});
    makeGames(ctx, id);
    announce(ctx, scheduleNotices.group_archived, { groupId: id }, games);
  } else {
    const games = gamesBackOn(ctx, id, ctx.now, (game) => game.cancelCause === "archive");
    saveGames(ctx, games);
    resume(ctx, group);
    announce(ctx, scheduleNotices.group_reopened, { groupId: id }, games);
  }
});
