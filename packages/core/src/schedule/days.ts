import { z } from "zod";
import { isoDate, newRowId, rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import { aboutGame } from "../notices/facts";
import { groupCommand, ofGroup, roster } from "../people/access";
import { editPerson } from "../people/members";
import { announce } from "./announce";
import { feeSeen } from "./cancel";
import {
  calledOff,
  currentGames,
  daysClash,
  hasStarted,
  isLive,
  saveGames,
  scheduleReads,
} from "./game";
import { addDays } from "./local-time";
import { scheduleNotices } from "./notices";
import { isRegular, patternFields, usualOf, weekliesOf } from "./pattern";
import type { Session } from "./rows";
import { firstDate, startSeries } from "./series";

declare module "../engine/refusal" {
  interface Refusals {
    too_many_days: true;
    last_day: true;
  }
}

export const MAX_DAYS = 7;
/** Ended days stay, and every change to the schedule reads them. */
const MAX_DAYS_EVER = 100;

/** Another weekly game, which shares the group's members, books and statistics. */
export const addDay = groupCommand(
  {
    id: newRowId,
    pattern: patternFields,
    /** For a day that is every other week: starts on this date, if it is the second such day ahead. */
    startsOn: isoDate.optional(),
    /** Whether those who are monthly on every day so far are monthly on this one too. */
    monthlyToo: z.boolean(),
  },
  {
    kind: "request",
    rank: "owner",
    tellsEveryone: true,
    reads: (input) => [byId("series", input.id), ...scheduleReads(input)],
    run(ctx, { groupId, id, pattern, startsOn, monthlyToo }, { group }) {
      if (ctx.need("schedules", groupId).asleep) refuse("group_asleep");
      const days = weekliesOf(ctx, groupId).map(({ series }) => series.id);
      if (days.length >= MAX_DAYS || ctx.where("series", { groupId }).length >= MAX_DAYS_EVER) {
        refuse("too_many_days", { limit: MAX_DAYS });
      }
      const soonest = firstDate(usualOf(group, pattern), ctx.now);
      startSeries(
        ctx,
        { id, groupId, pattern, monthlyToo },
        startsOn === addDays(soonest, 7) ? startsOn : soonest,
      );
      const games = currentGames(ctx, groupId).filter(({ seriesId }) => seriesId === id);
      if (daysClash(currentGames(ctx, groupId), games)) refuse("games_overlap");
      for (const person of roster(ctx, groupId)) {
        if (
          person.billing === "daily" ||
          !days.every((seriesId) => isRegular(person, { seriesId }))
        )
          continue;
        ctx.update("memberships", person.id, { days: monthlyToo ? null : days });
      }
      const first = games.find(isLive);
      if (!first) return;
      announce(
        ctx,
        scheduleNotices.day_added,
        { ...aboutGame(first), venueName: first.venueName },
        [],
      );
    },
  },
);

/** The games that ending this day calls off. Its extra games stay. */
export function weeklyGamesAhead(games: Session[], seriesId: string, now: number): Session[] {
  return games.filter(
    (game) => game.seriesId === seriesId && game.ordinal !== null && !hasStarted(game, now),
  );
}

export const endDay = groupCommand(
  { seriesId: rowId, feeSeenCents: feeSeen },
  {
    kind: "request",
    rank: "owner",
    tellsEveryone: true,
    reads: (input) => [byId("series", input.seriesId), ...scheduleReads(input)],
    run(ctx, { groupId, seriesId, feeSeenCents }) {
      if (ofGroup(ctx.get("series", seriesId), groupId).ended) return;
      if (weekliesOf(ctx, groupId).length === 1) refuse("last_day");
      ctx.budget.allow(feeSeenCents);
      ctx.update("series", seriesId, { ended: true, makeAt: null });
      const left = weekliesOf(ctx, groupId).map(({ series }) => ({ seriesId: series.id }));
      for (const person of roster(ctx, groupId)) {
        // Or they would pay for the month, and for every game too.
        if (person.billing !== "monthly" || left.some((day) => isRegular(person, day))) continue;
        editPerson(ctx, person, { billing: "daily", days: null });
      }
      const games = weeklyGamesAhead(currentGames(ctx, groupId), seriesId, ctx.now);
      saveGames(
        ctx,
        games.map((game) => calledOff(game, "ended", game.cancelledAt ?? ctx.now)),
      );
      const [first] = games;
      if (first) announce(ctx, scheduleNotices.day_ended, aboutGame(first), games.filter(isLive));
    },
  },
);
