import { newRowId, rowId } from "../engine/fields";
import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import type { RefusalCode } from "../engine/refusal";
import { LONGEST_OFFLINE } from "../engine/time";
import { aboutGame } from "../notices/facts";
import { notify } from "../notices/notify";
import { adminsOf, groupCommand } from "../people/access";
import { notOvertaken } from "../people/edits";
import { aboutChange, announce } from "./announce";
import {
  changedDetails,
  gameChanges,
  gameFields,
  lastDate,
  VENUE,
  whyNotThen,
  withDetails,
  withPin,
} from "./details";
import type { GameChanges } from "./details";
import {
  calledOff,
  currentGames,
  gameCommand,
  isLive,
  overlapping,
  saveGames,
  scheduleReads,
} from "./game";
import { addDays } from "./local-time";
import { scheduleNotices } from "./notices";
import { weeklyOf } from "./pattern";
import type { Weekly } from "./pattern";
import { DETAILS } from "./rows";
import type { Session } from "./rows";
import { foreseenGames, newGame } from "./series";

declare module "../engine/refusal" {
  interface Refusals {
    group_asleep: true;
  }
}

/** What a change would do. The form shows it and the command applies it. */
export interface GamePlan {
  game: Session;
  problem: RefusalCode | null;
}

/** Also looks at the weekly games that are not made yet. */
function clashes(db: Reader, game: Session, now: number): boolean {
  const foreseen = [-1, 0, 1].flatMap((days) =>
    foreseenGames(db, game.groupId, addDays(game.date, days), now),
  );
  return !!overlapping(game, [...currentGames(db, game.groupId), ...foreseen]);
}

export function whyNotChange(game: Session, now: number): "game_cancelled" | "game_over" | null {
  if (!isLive(game)) return "game_cancelled";
  return game.finishedAt !== null || now >= game.endsAt ? "game_over" : null;
}

export function planChange(
  db: Reader,
  weekly: Weekly,
  before: Session,
  changes: GameChanges,
  now: number,
): GamePlan {
  const after = withDetails(
    before,
    withPin(changes, before.venueName, weekly.usual),
    weekly.usual,
    now,
  );
  const usual = { ...weekly.usual, date: before.weeklyDate };
  const changed = changedDetails(before, after);
  const own = DETAILS.filter((detail) =>
    changed.includes(detail) ? after[detail] !== usual[detail] : before.own.includes(detail),
  );
  const whyNotMove = () => {
    if (after.startsAt === before.startsAt) return null;
    return before.matchRunning || before.hasResult ? "game_started" : whyNotThen(after, now);
  };
  const problem =
    whyNotChange(before, now) ?? whyNotMove() ?? (clashes(db, after, now) ? "games_overlap" : null);
  return { game: { ...after, own }, problem };
}

export const changeGame = gameCommand(
  { changes: gameChanges },
  {
    kind: "request",
    rank: "admin",
    tellsEveryone: true,
    reads: scheduleReads,
    run(ctx, { groupId, changes }, { game: before }) {
      const weekly = weeklyOf(ctx, groupId, before.seriesId) ?? refuse("not_found");
      const edited = { table: "sessions", id: before.id, groupId, together: VENUE } as const;
      const latest = notOvertaken(ctx, edited, changes);
      const { game, problem } = planChange(ctx, weekly, before, latest, ctx.now);
      if (problem) refuse(problem);
      saveGames(ctx, [game]);
      if (changedDetails(before, game).length === 0) return;
      announce(ctx, scheduleNotices.game_changed, aboutChange(before, game), [before, game]);
    },
  },
);

export function planExtra(
  db: Reader,
  weekly: Weekly,
  id: string,
  fields: GameChanges & { date: string },
  now: number,
): GamePlan {
  const { usual: pattern } = weekly;
  const details = { ...pattern, ...withPin(fields, pattern.venueName, pattern) };
  const own = DETAILS.filter((detail) => detail === "date" || details[detail] !== pattern[detail]);
  const game = { ...newGame(id, fields.date, { ...weekly, usual: details }), own };
  const problem =
    (weekly.schedule.asleep ? "group_asleep" : whyNotThen(game, now)) ??
    (clashes(db, game, now) ? "games_overlap" : null);
  return { game, problem };
}

/** Whatever is left out is as on the named day, or else the first. It may arrive with its night already played. */
export const addGame = groupCommand(
  { ...gameChanges.shape, id: newRowId, date: gameFields.shape.date, seriesId: rowId.optional() },
  {
    kind: "record",
    rank: "admin",
    sees({ db }, { groupId, seriesId }) {
      const usual = weeklyOf(db, groupId, seriesId)?.usual;
      return usual ? { startTime: usual.startTime, durationMin: usual.durationMin } : {};
    },
    reads: (input) => [byId("sessions", input.id), ...scheduleReads(input)],
    run(ctx, { groupId, id, seriesId, ...fields }, { group }) {
      // The day may be one that this phone added with no signal, and that was refused.
      const weekly =
        weeklyOf(ctx, groupId, seriesId) ?? weeklyOf(ctx, groupId) ?? refuse("not_found");
      const { game, problem } = planExtra(ctx, weekly, id, fields, ctx.now);
      if (problem) ctx.object(problem);
      if (game.date > lastDate(ctx.now, game.zone)) refuse("too_far_ahead");
      if (game.startsAt < ctx.now - LONGEST_OFFLINE) refuse("in_the_past");
      const facts = { ...aboutGame(game), venueName: game.venueName };
      if (clashes(ctx, game, ctx.now)) {
        ctx.insert("sessions", calledOff(game, "overlap", ctx.now));
        notify(ctx, adminsOf(ctx, groupId), scheduleNotices.extra_game_overlaps, facts);
      } else if (group.archived) ctx.insert("sessions", calledOff(game, "archive", ctx.now));
      else {
        ctx.insert("sessions", game);
        if (ctx.now < game.endsAt) announce(ctx, scheduleNotices.game_added, facts, [game]);
      }
    },
  },
);
