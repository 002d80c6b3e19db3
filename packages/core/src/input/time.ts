import { DateTime } from "luxon";
import { foldText } from "./text";

const PART_OF_DAY = / ?(?:([ap])\.? ?m\.?|d[ae] (manha|madrugada|tarde|noite))$/;
const CLOCK =
  /^(\d{1,2})(?:(?: ?(?:[:.,]|horas?|hrs?|hs?) ?(?:e )?| e | )?(\d{2})(?::00)?)? ?(?:horas?|hrs?|hs?|min|m)?$/;

function hourOfDay(hour: number, part: string | undefined): number | null {
  if (!part) return hour < 24 ? hour : null;
  const early = ["a", "manha", "madrugada"].includes(part);
  if (hour > 12) return early || hour > 23 ? null : hour;
  if (part === "noite" && hour === 12) return 0;
  // "2 da noite" and "12 da manhã" mean different hours to different people.
  if ((part === "noite" && hour < 5) || (part === "manha" && hour === 12)) return null;
  if (hour === 0 && !early) return null;
  return (hour % 12) + (early ? 0 : 12);
}

/** "HH:mm" from "20h", "20h30", "8:00", "2030", "8 pm" or "8 e meia da noite". */
export function parseTime(text: string): string | null {
  const spoken = foldText(text)
    .replace(/^(?:as|ao|a|at) /, "")
    .replace(/^(?:meio[ -]dia|noon)/, "12")
    .replace(/^(?:meia[ -]noite|midnight|24(?=h?$|[:h]00$))/, "0")
    .replace(/ e meia\b/, " e 30");
  const part = PART_OF_DAY.exec(spoken);
  const clock = CLOCK.exec(spoken.replace(PART_OF_DAY, ""));
  if (!clock) return null;
  const [, typedHour, minute = "00"] = clock;
  const hour = hourOfDay(Number(typedHour), part?.[1] ?? part?.[2]);
  if (hour === null || Number(minute) > 59) return null;
  return `${String(hour).padStart(2, "0")}:${minute}`;
}

const MINUTES = /^(\d{1,4}) ?(?:minutos?|minutes?|mins?\.?|m|')?$/;
const HOURS = /^(\d{1,2}(?:[.,](?:5|50|25|75|0))?) ?(?:horas?|hours?|hrs?|hs?)$/;
const HOURS_AND_MINUTES =
  /^(\d{1,2})(?: ?: ?(?=\d\d)| ?(?:horas?|hours?|hrs?|hs?) ?(?:e |and )?)([0-5]?\d) ?(?:minutos?|minutes?|mins?|m|hs?)?$/;

/** Whole minutes from "90", "90 min", "1h30", "1:30", "1,5 h" or "2h". A bare number is minutes. */
export function parseDuration(text: string): number | null {
  const spoken = foldText(text)
    .replace(/^meia hora$/, "30")
    .replace(/^uma /, "1 ")
    .replace(/^duas /, "2 ")
    .replace(/ e meia$/, " e 30");
  const both = HOURS_AND_MINUTES.exec(spoken);
  const hours = both?.[1] ?? HOURS.exec(spoken)?.[1] ?? "0";
  const minutes = both?.[2] ?? MINUTES.exec(spoken)?.[1] ?? "0";
  return Number(hours.replace(",", ".")) * 60 + Number(minutes) || null;
}

const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;
const DAY_FIRST = /^(\d{1,2})(?: ?[/.-] ?| )(\d{1,2})(?:(?: ?[/.-] ?| )(\d{2}|\d{4}))?$/;
const DIGITS_ONLY = /^(\d{2})(\d{2})(\d{2}|\d{4})?$/;

/**
 * An ISO date from a day-first one. With no year it is the one nearest to `today` (also ISO), so
 * that "05/01" typed in December is next month and "28/12" typed in January is last month.
 */
export function parseDate(text: string, today: string): string | null {
  const typed = foldText(text).replace(ISO_DATE, "$3/$2/$1");
  const match = DAY_FIRST.exec(typed) ?? DIGITS_ONLY.exec(typed);
  if (!match) return null;
  const [, day, month, year] = match;
  const now = DateTime.fromISO(today, { zone: "utc" });
  const years = year ? [Number(year.padStart(4, "20"))] : [now.year + 1, now.year, now.year - 1];
  const distance = (date: DateTime) => Math.abs(date.toMillis() - now.toMillis());
  const [nearest] = years
    .map((candidate) => DateTime.utc(candidate, Number(month), Number(day)))
    .filter((date) => date.isValid && date.year >= 1900 && date.year < 2200)
    .sort((a, b) => distance(a) - distance(b));
  return nearest?.toISODate() ?? null;
}
