import { z } from "zod";
import { cents, clockTime, latitude, line, longitude } from "../engine/fields";
import type { Reader } from "../engine/query";
import type { Group, Membership } from "../people/rows";
import { EARLIEST_MOMENT, LATEST_MOMENT } from "./moments";
import { PLACE_RULES } from "./rows";
import type { ListRules, Pattern, Schedule, Series, Session } from "./rows";

const moment = z.int().min(EARLIEST_MOMENT).max(LATEST_MOMENT).nullable();

export const patternFields = z.object({
  weekday: z.int().min(0).max(6),
  everyWeeks: z.int().min(1).max(2),
  startTime: clockTime,
  durationMin: z.int().min(10).max(720),
  venueName: line(80),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  capacity: z.int().min(2).max(200).nullable(),
  dailyFeeCents: cents.nullable(),
  placeRule: z.enum(PLACE_RULES),
  keeperPlaces: z.int().min(0).max(8),
  opensOn: moment,
  deadlineOn: moment,
  firmDeadline: z.boolean(),
});

export const PLAIN_LIST: ListRules = {
  placeRule: "firstCome",
  keeperPlaces: 0,
  opensOn: null,
  deadlineOn: null,
  firmDeadline: true,
};

/** Monthly or exempt on this game's day, which is what the place rules favour. */
export function isRegular(
  person: Pick<Membership, "billing" | "days">,
  game: Pick<Session, "seriesId">,
) {
  return person.billing !== "daily" && (person.days?.includes(game.seriesId) ?? true);
}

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

function allWeekliesOf(db: Reader, groupId: string): Weekly[] {
  const group = db.get("groups", groupId);
  const schedule = db.get("schedules", groupId);
  if (!group || !schedule) return [];
  const rank = ({ id, pattern }: Series) => (id === groupId ? -1 : pattern.weekday);
  return [...db.where("series", { groupId })]
    .sort((a, b) => rank(a) - rank(b))
    .map((series) => ({ series, schedule, usual: usualOf(group, series.pattern) }));
}

/** The weekly games that the group plays, its original one first and the others by weekday. */
export function weekliesOf(db: Reader, groupId: string): Weekly[] {
  return allWeekliesOf(db, groupId).filter(({ series }) => !series.ended);
}

/** The named one of the group's weekly games, even if it has ended, or else its first. */
export function weeklyOf(db: Reader, groupId: string, seriesId?: string): Weekly | undefined {
  return allWeekliesOf(db, groupId).find(({ series }) =>
    seriesId ? series.id === seriesId : !series.ended,
  );
}

/** The days of someone who becomes monthly or exempt: those that the fee covers, or null for all. */
export function coveredDays(db: Reader, groupId: string): string[] | null {
  const all = weekliesOf(db, groupId).map(({ series }) => series);
  const covered = all.filter(({ monthlyToo }) => monthlyToo).map(({ id }) => id);
  return covered.length > 0 && covered.length < all.length ? covered : null;
}
