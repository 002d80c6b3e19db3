import { sleepTime } from "../../schedule/break-days";
import { patternFields } from "../../schedule/pattern";
import type { Pattern, Schedule } from "../../schedule/rows";
import type { Old, Upgrade } from "../upgrade";

type OldSeries = Schedule & { makeAt: number | null; pattern: { zone: string } };

const ofPattern = ([name]: [string, unknown]) => name in patternFields.shape;

/** The group held the weekly pattern, and its one series a copy, the breaks and its dormancy. */
export const schedule: Upgrade = {
  rows: {
    groups: (group) =>
      Object.fromEntries(
        Object.entries(group).filter((field) => !ofPattern(field)),
      ) as typeof group,
    sessions: (game) => ({ ...game, seriesId: game.groupId, movedToId: null }),
    series({ id, nextOrdinal, nextDate, makeAt }, old) {
      const fields = Object.entries(old.get("groups", id) ?? {}).filter(ofPattern);
      const pattern = Object.fromEntries(fields) as Pattern & Old;
      return { id, groupId: id, pattern, nextOrdinal, nextDate, makeAt };
    },
  },
  adds: (old) =>
    old.where("series", {}).map((row) => {
      const { id, breaks, openedAt, asleep, makeAt, pattern } = row as OldSeries & Old;
      const sleepsAt = makeAt === null ? null : sleepTime({ openedAt, breaks }, pattern.zone);
      return { table: "schedules", row: { id, breaks, openedAt, sleepsAt, asleep } };
    }),
};
