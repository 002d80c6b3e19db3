import { HOUR } from "../../engine/time";
import { sleepTime } from "../../schedule/break-days";
import { hoursBefore } from "../../schedule/moments";
import { patternFields, PLAIN_LIST } from "../../schedule/pattern";
import type { ListRules, Pattern, Schedule } from "../../schedule/rows";
import type { Old, Upgrade } from "../upgrade";

type OldSeries = Schedule & { makeAt: number | null; pattern: { zone: string } };

const ofPattern = ([name]: [string, unknown]) => name in patternFields.shape;

/** Monthly members came first until so many hours before, which bound no drop-out. */
function listRules(hours: unknown, startTime: string): ListRules {
  if (typeof hours !== "number") return PLAIN_LIST;
  const deadlineOn = hoursBefore(startTime, hours);
  return { ...PLAIN_LIST, placeRule: "monthlyFirst", deadlineOn, firmDeadline: false };
}

/** The group held the weekly pattern, and its one series a copy, the breaks and its dormancy. */
export const schedule: Upgrade = {
  rows: {
    groups(group) {
      const kept = Object.entries(group).filter(
        (field) => !ofPattern(field) && field[0] !== "monthlyFirstHours",
      );
      return {
        ...(Object.fromEntries(kept) as typeof group),
        keepersPlayFree: false,
        guestsEach: 1,
      };
    },
    sessions(game, old) {
      const hours = old.get("groups", game.groupId)?.monthlyFirstHours;
      const deadlineAt = typeof hours === "number" ? game.startsAt - hours * HOUR : null;
      return {
        ...game,
        ...listRules(hours, game.startTime),
        deadlineAt,
        seriesId: game.groupId,
        movedToId: null,
      };
    },
    series({ id, nextOrdinal, nextDate, makeAt }, old) {
      const group = old.get("groups", id) ?? {};
      const was = Object.fromEntries(Object.entries(group).filter(ofPattern)) as Pattern & Old;
      const pattern = {
        ...was,
        everyWeeks: 1,
        ...listRules(group.monthlyFirstHours, was.startTime),
      };
      return {
        id,
        groupId: id,
        pattern,
        monthlyToo: true,
        nextOrdinal,
        nextDate,
        makeAt,
        ended: false,
      };
    },
  },
  inputs: {
    createGroup: ({ monthlyFirstHours, ...fields }: Old & { startTime: string }) => ({
      ...fields,
      ...listRules(monthlyFirstHours, fields.startTime),
      everyWeeks: 1,
      keepersPlayFree: false,
      guestsEach: 1,
    }),
    editGroup(input: { groupId: string; changes: Old & { startTime?: string } }, { db }) {
      const { monthlyFirstHours, ...changes } = input.changes;
      const startTime = changes.startTime ?? db.get("series", input.groupId)?.pattern.startTime;
      if (monthlyFirstHours === undefined || !startTime) return { ...input, changes };
      const { placeRule, deadlineOn, firmDeadline } = listRules(monthlyFirstHours, startTime);
      return { ...input, changes: { ...changes, placeRule, deadlineOn, firmDeadline } };
    },
  },
  adds: (old) =>
    old.where("series", {}).map((row) => {
      const { id, breaks, openedAt, asleep, makeAt, pattern } = row as OldSeries & Old;
      const sleepsAt = makeAt === null ? null : sleepTime({ openedAt, breaks }, pattern.zone);
      return { table: "schedules", row: { id, breaks, openedAt, sleepsAt, asleep } };
    }),
};
