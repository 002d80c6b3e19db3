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
