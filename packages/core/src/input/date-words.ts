import type { Language } from "./language";

// Days are "YYYY-MM-DD" strings already in the right zone. Tables stand in for Intl.DateTimeFormat,
// which is slow on Hermes and spells differently on each system.
const WEEKDAYS = {
  pt: "Domingo Segunda-feira Terça-feira Quarta-feira Quinta-feira Sexta-feira Sábado",
  en: "Sunday Monday Tuesday Wednesday Thursday Friday Saturday",
};
const MONTHS = {
  pt: "Janeiro Fevereiro Março Abril Maio Junho Julho Agosto Setembro Outubro Novembro Dezembro",
  en: "January February March April May June July August September October November December",
};

function wordsIn(language: Language) {
  const isPortuguese = language === "pt";
  const weekdays = WEEKDAYS[language].split(" ");
  const months = MONTHS[language].split(" ");
  const weekdayName = (weekday: number) => weekdays[weekday] ?? "";
  const weekdayOn = (date: string) => weekdayName(new Date(`${date}T00:00:00Z`).getUTCDay());
  const monthName = (date: string) => months[Number(date.slice(5, 7)) - 1] ?? "";
  const dayOf = (date: string) => Number(date.slice(8, 10));

  function shortWeekdayOn(date: string): string {
    const name = weekdayOn(date).slice(0, 3);
    return isPortuguese ? name.toLowerCase() : name;
  }

  const dayAndMonth = (date: string) =>
    isPortuguese
      ? `${date.slice(8, 10)}/${date.slice(5, 7)}`
      : `${monthName(date).slice(0, 3)} ${dayOf(date)}`;

  const shortDate = (date: string) =>
    `${shortWeekdayOn(date)}${isPortuguese ? "." : ""}, ${dayAndMonth(date)}`;

  return {
    /** 0 is Sunday: "Quinta-feira", "Thursday". */
    weekdayName,
    /** "13/05", "May 13". */
    dayAndMonth,
    /** "qui., 13/05", "Thu, May 13". */
    shortDate,
    /** "qui., 13/05 às 20:00", for use in a sentence. */
    dateAndTime: (date: string, time: string) =>
      `${shortDate(date)} ${isPortuguese ? "às" : "at"} ${time}`,
    /** "qui 13/05 20:00", where each letter counts. */
    terseDateAndTime: (date: string, time: string) =>
      `${shortWeekdayOn(date)} ${dayAndMonth(date)} ${time}`,
    /** "Quinta-feira, 13/05", "Thursday, May 13". */
    longDate: (date: string) => `${weekdayOn(date)}, ${dayAndMonth(date)}`,
    /** "13 de maio de 2027", "May 13, 2027". */
    fullDate: (date: string) =>
      isPortuguese
        ? `${dayOf(date)} de ${monthName(date).toLowerCase()} de ${date.slice(0, 4)}`
        : `${monthName(date)} ${dayOf(date)}, ${date.slice(0, 4)}`,
    /** From "2027-05" or any day of it: "Maio de 2027", "May 2027". */
    monthTitle: (month: string) =>
      `${monthName(month)}${isPortuguese ? " de" : ""} ${month.slice(0, 4)}`,
  };
}

export const DATE_WORDS = { pt: wordsIn("pt"), en: wordsIn("en") };
