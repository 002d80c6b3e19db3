import { isoDate } from "../engine/fields";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import type { RefusalCode } from "../engine/refusal";
import { groupCommand } from "../people/access";
import type { Group } from "../people/rows";
import { announce } from "./announce";
import { breakOn, saveSchedule } from "./break-days";
import { feeSeen, gamesAhead, gamesBackOn } from "./cancel";
import { lastDate } from "./details";
import { calledOff, saveGames, scheduleReads } from "./game";
import { addDays, localDate } from "./local-time";
import { scheduleNotices } from "./notices";
import type { Break, Session } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    break_backwards: true;
    breaks_overlap: true;
  }
}

/** How long the calendar remembers a break. Its games stay cancelled for good. */
const REMEMBERED_DAYS = 366;

export interface BreakPlan {
  taken: Break;
  games: Session[];
  problem: RefusalCode | null;
}

export function planBreak(db: Reader, group: Group, { from, to }: Break, now: number): BreakPlan {
  const { id, zone } = group;
  const breaks = db.get("schedules", id)?.breaks ?? [];
  const today = localDate(now, zone);
  // One that was set with no signal may arrive after its first day.
  const taken = { from: from < today ? today : from, to };
  const whyNot = () => {
    if (to < from) return "break_backwards";
    if (to < today) return "in_the_past";
    if (to > lastDate(now, zone)) return "too_far_ahead";
    const overlaps = breaks.some((other) => other.from <= to && taken.from <= other.to);
    return overlaps ? "breaks_overlap" : null;
  };
  const games = gamesAhead(db, id, now).filter(({ date }) => breakOn([taken], date));
  return { taken, games, problem: whyNot() };
}

export const takeBreak = groupCommand(
  { from: isoDate, to: isoDate, feeSeenCents: feeSeen },
  {
    kind: "request",
    rank: "admin",
    tellsEveryone: true,
    reads: scheduleReads,
    run(ctx, { groupId, from, to, feeSeenCents }, { group }) {
      const schedule = ctx.need("schedules", groupId);
      const { taken, games, problem } = planBreak(ctx, group, { from, to }, ctx.now);
      if (problem) refuse(problem);
      ctx.budget.allow(feeSeenCents);
      const forgotten = addDays(localDate(ctx.now, group.zone), -REMEMBERED_DAYS);
      const breaks = [...schedule.breaks.filter((each) => each.to > forgotten), taken];
      breaks.sort((a, b) => (a.from < b.from ? -1 : 1));
      saveSchedule(ctx, group, { breaks, openedAt: ctx.now });
      saveGames(
        ctx,
        games.map((game) => calledOff(game, "break", ctx.now)),
      );
      announce(ctx, scheduleNotices.break_taken, { groupId, ...taken }, games);
    },
  },
);

/** Ends the break that holds this date. The days of it that have passed stay a break. */
export const endBreak = groupCommand(
  { date: isoDate },
  {
    kind: "request",
    rank: "admin",
    tellsEveryone: true,
    reads: scheduleReads,
    run(ctx, { groupId, date }, { group }) {
      const schedule = ctx.need("schedules", groupId);
      const ended = breakOn(schedule.breaks, date);
      const yesterday = addDays(localDate(ctx.now, group.zone), -1);
      if (!ended || ended.to <= yesterday) return;
      const breaks = schedule.breaks
        .map((each) => (each === ended ? { ...each, to: yesterday } : each))
        .filter(({ from, to }) => from <= to);
      saveSchedule(ctx, group, { breaks, openedAt: ctx.now });
      const games = gamesBackOn(
        ctx,
        groupId,
        ctx.now,
        (game) => game.cancelCause === "break" && !!breakOn([ended], game.date),
      );
      saveGames(ctx, games);
      announce(ctx, scheduleNotices.break_ended, { groupId, ...ended }, games);
    },
  },
);
