import { z } from "zod";
import { cents, clockTime, latitude, line, longitude } from "../engine/fields";
import type { Reader } from "../engine/query";
import type { Group } from "../people/rows";
import type { Pattern, Schedule, Series } from "./rows";

export const patternFields = z.object({
  weekday: z.int().min(0).max(6),
  startTime: clockTime,
  durationMin: z.int().min(10).max(720),
  venueName: line(80),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  capacity: z.int().min(2).max(200).nullable(),
  dailyFeeCents: cents.nullable(),
});

/** A pattern with what its group adds: all that a new game needs but a date. */
export type Usual = Pattern & { zone: string; capacity: number };

export function capacityOf(terms: Pick<Pattern & Group, "capacity" | "playersPerTeam">): number {
  return terms.capacity ?? 3 * terms.playersPerTeam;
}

export function usualOf({ zone, playersPerTeam }: Group, pattern: Pattern): Usual {
  return { ...pattern, zone, capacity: capacityOf({ capacity: pattern.capacity, playersPerTeam }) };
}

/** A series with all that decides its games. */
export interface Weekly {
  series: Series;
  usual: Usual;
  schedule: Schedule;
}

/** The group's weekly games, the first one first and the others by weekday. */
export function weekliesOf(db: Reader, groupId: string): Weekly[] {
  const group = db.get("groups", groupId);
  const schedule = db.get("schedules", groupId);
  if (!group || !schedule) return [];
  const rank = ({ id, pattern }: Series) => (id === groupId ? -1 : pattern.weekday);
  return [...db.where("series", { groupId })]
    .sort((a, b) => rank(a) - rank(b))
    .map((series) => ({ series, schedule, usual: usualOf(group, series.pattern) }));
}

/** The named one of the group's weekly games, or else its first. */
export function weeklyOf(db: Reader, groupId: string, seriesId?: string): Weekly | undefined {
  return weekliesOf(db, groupId).find(({ series }) => !seriesId || series.id === seriesId);
}
