import { getHolidays } from "@brazilian-utils/brazilian-utils/get-holidays";
import { DateTime } from "luxon";
import type { StateCode } from "../input";
import { addDays } from "./local-time";

const years = new Map<string, Map<string, string>>();

function holidaysOf(year: number, stateCode: StateCode): Map<string, string> {
  const names = new Map<string, string>();
  for (const { name, date } of getHolidays({ year, stateCode })) {
    // The library's dates are midnights on this machine's clock.
    const day = DateTime.fromJSDate(date, { zone: "system" }).toISODate() as string;
    // It lists only the Tuesday of Carnaval, though the Monday is as much a day off.
    if (name.startsWith("Carnaval")) names.set(addDays(day, -1), "Carnaval").set(day, "Carnaval");
    else if (!names.has(day)) names.set(day, name);
  }
  return names;
}

/** The name of the national, state or optional holiday on this date. */
export function holidayOn(date: string, state: StateCode): string | null {
  const year = Number(date.slice(0, 4));
  const key = `${state} ${year}`;
  const names = years.get(key) ?? holidaysOf(year, state);
  years.set(key, names);
  return names.get(date) ?? null;
}
