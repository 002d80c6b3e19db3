import type { Group } from "@pelada/core";
import { t } from "i18next";
import { currentLanguage } from "./index";

// Days are "YYYY-MM-DD" strings already in the right zone. Tables stand in for Intl.DateTimeFormat,
// which is slow on Hermes and spells differently on each system.
const NAMES = {
  pt: {
    weekdays:
      "Domingo Segunda-feira Terça-feira Quarta-feira Quinta-feira Sexta-feira Sábado".split(" "),
    months:
      "Janeiro Fevereiro Março Abril Maio Junho Julho Agosto Setembro Outubro Novembro Dezembro".split(
        " ",
      ),
  },
  en: {
    weekdays: "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" "),
    months:
      "January February March April May June July August September October November December".split(
        " ",
      ),
  },
};

const inPortuguese = () => currentLanguage() === "pt";
const weekdayOf = (date: string) => new Date(`${date}T00:00:00Z`).getUTCDay();
const dayOf = (date: string) => Number(date.slice(8, 10));
const monthName = (date: string) =>
  NAMES[currentLanguage()].months[Number(date.slice(5, 7)) - 1] ?? "";

/** 0 is Sunday: "Quinta-feira", "Thursday". */
export function weekdayName(weekday: number): string {
  return NAMES[currentLanguage()].weekdays[weekday] ?? "";
}

/** "Qui", "Thu". */
export function weekdayShort(weekday: number): string {
  return weekdayName(weekday).slice(0, 3);
}

/** "Quinta-feira, 20:00". */
export function weeklySlot({ weekday, startTime }: Pick<Group, "weekday" | "startTime">): string {
  return t("people.weekly", { weekday: weekdayName(weekday), time: startTime });
}

/** "13/05", "May 13". */
export function dayAndMonth(date: string): string {
  return inPortuguese()
    ? `${date.slice(8, 10)}/${date.slice(5, 7)}`
    : `${monthName(date).slice(0, 3)} ${dayOf(date)}`;
}

/** "qui., 13/05", "Thu, May 13". */
export function shortDate(date: string): string {
  const weekday = weekdayShort(weekdayOf(date));
  return `${inPortuguese() ? `${weekday.toLowerCase()}.` : weekday}, ${dayAndMonth(date)}`;
}

/** "qui., 13/05 às 20:00", for use in a sentence. */
export function dateAndTime(date: string, time: string): string {
  return `${shortDate(date)} ${inPortuguese() ? "às" : "at"} ${time}`;
}

/** "Quinta-feira, 13/05", "Thursday, May 13". */
export function longDate(date: string): string {
  return `${weekdayName(weekdayOf(date))}, ${dayAndMonth(date)}`;
}

/** "Quinta-feira, 13/05 · 20:00", which a narrow screen breaks only after the comma. */
export function withTime(day: string, time: string): string {
  return `${day} · ${time}`.replace(/([^,]) /g, "$1\u00a0");
}

/** "13 de maio de 2027", "May 13, 2027". */
export function fullDate(date: string): string {
  const year = date.slice(0, 4);
  return inPortuguese()
    ? `${dayOf(date)} de ${monthName(date).toLowerCase()} de ${year}`
    : `${monthName(date)} ${dayOf(date)}, ${year}`;
}

/** From "2027-05" or any day of it: "Maio de 2027", "May 2027". */
export function monthTitle(month: string): string {
  return `${monthName(month)}${inPortuguese() ? " de" : ""} ${month.slice(0, 4)}`;
}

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
