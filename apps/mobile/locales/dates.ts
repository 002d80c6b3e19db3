import { DATE_WORDS } from "@pelada/core/signed-out";
import { t } from "i18next";
import { currentLanguage } from "./index";

const words = () => DATE_WORDS[currentLanguage()];

export const weekdayName = (weekday: number) => words().weekdayName(weekday);

/** "Qui", "Thu". */
export function weekdayShort(weekday: number): string {
  return weekdayName(weekday).slice(0, 3);
}

/** "Quinta-feira, 20:00", or "Qui, 20:00 · Sáb, 09:00". */
export function weeklySlots(days: readonly { weekday: number; startTime: string }[]): string {
  const name = days.length > 1 ? weekdayShort : weekdayName;
  return days
    .map(({ weekday, startTime }) =>
      t("people.weekly", { weekday: name(weekday), time: startTime }),
    )
    .join(" · ");
}

export const dayAndMonth = (date: string) => words().dayAndMonth(date);

export const shortDate = (date: string) => words().shortDate(date);

export const dateAndTime = (date: string, time: string) => words().dateAndTime(date, time);

export const longDate = (date: string) => words().longDate(date);

/** "Quinta-feira, 13/05 · 20:00", which a narrow screen breaks only after the comma. */
export function withTime(day: string, time: string): string {
  return `${day} · ${time}`.replace(/([^,]) /g, "$1\u00a0");
}

export const fullDate = (date: string) => words().fullDate(date);

export const monthTitle = (month: string) => words().monthTitle(month);

/** "45 min", "1h", "1h30". */
export function duration(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  const rest = minutes % 60;
  return `${Math.floor(minutes / 60)}h${rest ? String(rest).padStart(2, "0") : ""}`;
}

/** "2 h 10 min", or "3 d 4 h" from a day up. Rounds up, so time that is left never reads as zero. */
export function timeLeft(milliseconds: number): string {
  const minutes = Math.max(0, Math.ceil(milliseconds / 60_000));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  if (hours < 24) return `${hours} h${minutes % 60 ? ` ${minutes % 60} min` : ""}`;
  return `${Math.floor(hours / 24)} d${hours % 24 ? ` ${hours % 24} h` : ""}`;
}
