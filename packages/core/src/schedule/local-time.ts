import { DateTime } from "luxon";
import { zoneNamed } from "./zones";

export function instantOf(date: string, time: string, zone: string): number {
  return DateTime.fromISO(`${date}T${time}`, { zone: zoneNamed(zone) }).toMillis();
}

export function localDate(instant: number, zone: string): string {
  return DateTime.fromMillis(instant, { zone: zoneNamed(zone) }).toISODate() as string;
}

export function localTime(instant: number, zone: string): string {
  return (DateTime.fromMillis(instant, { zone: zoneNamed(zone) }).toISOTime() as string).slice(
    0,
    5,
  );
}

const plainDate = (date: string) => DateTime.fromISO(date, { zone: "utc" });

export function addDays(date: string, days: number): string {
  return plainDate(date).plus({ days }).toISODate() as string;
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return plainDate(date).weekday % 7;
}

/** The zone's distance from UTC at that moment: -240 and "UTC-4". */
export function zoneOffset(instant: number, zone: string): { minutes: number; name: string } {
  const moment = DateTime.fromMillis(instant, { zone: zoneNamed(zone) });
  return { minutes: moment.offset, name: `UTC${moment.zone.formatOffset(instant, "narrow")}` };
}

/** Every date of "2027-05". */
export function datesOfMonth(month: string): string[] {
  const length = plainDate(month).daysInMonth ?? 0;
  return Array.from({ length }, (_, day) => `${month}-${String(day + 1).padStart(2, "0")}`);
}
