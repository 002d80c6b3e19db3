import type { Context } from "../engine/context";
import { isoDate, newRowId, rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { timer } from "../engine/topic";
import { groupCommand, ofGroup } from "../people/access";
import { onRoster } from "../people/members";
import { isAdmin } from "../people/viewer";
import { currentGames } from "../schedule/game";
import { addDays, instantOf, localDate } from "../schedule/local-time";
import type { Session } from "../schedule/rows";
import { decline, isLatestAnswer } from "./answer";
import { listReads, settlePlaces, strike } from "./places";
import { attendanceIdOf, attendanceOf } from "./rows";
import type { Absence } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    away_backwards: true;
    away_in_the_past: true;
    away_too_far: true;
    away_too_many: true;
  }
}

export const AWAY_WITHIN_DAYS = 366;
const MAX_ABSENCES = 10;

const covers = (range: Pick<Absence, "firstDate" | "lastDate">, game: Session) =>
  range.firstDate <= game.date && game.date <= range.lastDate;

export function absencesOf(db: Reader, groupId: string, membershipId: string): Absence[] {
  return db.where("absences", { groupId }).filter((each) => each.membershipId === membershipId);
}

/** The games that have not started, with what changing these people's answers will read. */
export function gamesAhead(ctx: Context, groupId: string, membershipIds: string[]): Session[] {
  const games = currentGames(ctx, groupId).filter((game) => game.startsAt > ctx.now);
  ctx.preload(
    games.flatMap(({ id }) => [
      ...listReads(id),
      ...membershipIds.map((each) => byId("attendances", attendanceIdOf(id, each))),
    ]),
  );
  return games;
}

/**
 * For a game that is new or has moved, or when away dates change: the silent who are away
 * decline, even if they are in by default, and those who no longer are go back to silent. An answer
 * of their own stands.
 */
export function followAbsences(ctx: Context, game: Session, onlyId?: string): void {
  const concerns = ({ membershipId }: { membershipId: string }) =>
    onlyId === undefined || membershipId === onlyId;
  const absences = ctx.where("absences", { groupId: game.groupId }).filter(concerns);
  const away = new Set(absences.flatMap((each) => (covers(each, game) ? each.membershipId : [])));
  ctx.preload([...away].map((id) => byId("attendances", attendanceIdOf(game.id, id))));
  for (const id of away) {
    const attendance = attendanceOf(ctx, game, id);
    if (attendance.status === "none" || attendance.byDefault) strike(ctx, attendance, "away");
  }
  for (const attendance of ctx.where("attendances", { sessionId: game.id }).filter(concerns)) {
    if (attendance.away && !away.has(attendance.membershipId)) strike(ctx, attendance, "cleared");
  }
  // Only now, or a regular who is away would be put in while another was being taken off.
  settlePlaces(ctx, game);
}

export const markAway = groupCommand(
  { absenceId: newRowId, membershipId: rowId, firstDate: isoDate, lastDate: isoDate },
  {
    kind: "request",
    rank: "player",
    reads: ({ groupId, absenceId, membershipId }) => [
      byId("absences", absenceId),
      byId("memberships", membershipId),
      query("absences", { groupId }),
      query("sessions", { groupId, closed: false }),
    ],
    run(ctx, { groupId, absenceId, firstDate, lastDate, ...input }, { group, me }) {
      const membershipId = onRoster(ctx, groupId, input.membershipId).id;
      if (membershipId !== me.id && !isAdmin(me)) refuse("not_allowed");
      const today = localDate(ctx.now, group.zone);
      if (lastDate < firstDate) refuse("away_backwards");
      if (lastDate < today) refuse("away_in_the_past");
      if (lastDate > addDays(today, AWAY_WITHIN_DAYS)) refuse("away_too_far");
      if (absencesOf(ctx, groupId, membershipId).length >= MAX_ABSENCES) {
        refuse("away_too_many", { limit: MAX_ABSENCES });
      }
      const absence = ctx.insert("absences", {
        ...{ groupId, membershipId, lastDate },
        id: absenceId,
        firstDate: firstDate < today ? today : firstDate,
        endsAt: instantOf(addDays(lastDate, 1), "00:00", group.zone),
      });
      for (const game of gamesAhead(ctx, groupId, [membershipId])) {
        if (!covers(absence, game)) continue;
        const attendance = attendanceOf(ctx, game, membershipId);
        if (!isLatestAnswer(ctx, attendance) || attendance.status === "declined") continue;
        decline(ctx, game, attendance, "away");
      }
    },
  },
);

export const cancelAway = groupCommand(
  { absenceId: rowId },
  {
    kind: "request",
    rank: "player",
    reads: ({ groupId }) => [
      query("absences", { groupId }),
      query("sessions", { groupId, closed: false }),
    ],
    run(ctx, { groupId, absenceId }, { me }) {
      const absence = ctx.get("absences", absenceId);
      if (!absence) return;
      const { membershipId } = ofGroup(absence, groupId);
      if (membershipId !== me.id && !isAdmin(me)) refuse("not_allowed");
      ctx.remove("absences", absenceId);
      for (const game of gamesAhead(ctx, groupId, [membershipId])) {
        followAbsences(ctx, game, membershipId);
      }
    },
  },
);

export const forgetPastAbsences = timer("absences", {
  dueAt: (absence) => absence.endsAt,
  run: (ctx, absence) => ctx.remove("absences", absence.id),
});
