import { addDays, instantOf } from "./local-time";
import type { Pattern } from "./rows";

// A moment of the week, such as "quarta 12h" for a Thursday game, is kept as minutes from the
// midnight that starts the game's day: -720. So it follows a game to another day, and stays put
// when only the game's hour changes.

const DAY_MINUTES = 24 * 60;
export const EARLIEST_MOMENT = -7 * DAY_MINUTES;
export const LATEST_MOMENT = DAY_MINUTES - 1;

interface WeekTime {
  /** 0 is Sunday. */
  weekday: number;
  time: string;
}

const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function partsOf(moment: number) {
  const days = Math.floor(moment / DAY_MINUTES);
  const minutes = moment - days * DAY_MINUTES;
  const digits = [Math.floor(minutes / 60), minutes % 60];
  return { days, time: digits.map((part) => String(part).padStart(2, "0")).join(":") };
}

export function instantOfMoment(moment: number, game: { date: string; zone: string }): number {
  const { days, time } = partsOf(moment);
  return instantOf(addDays(game.date, days), time, game.zone);
}

/** The last such weekday and time before the game starts. */
export function momentOf(
  { weekday, time }: WeekTime,
  game: { weekday: number; startTime: string },
) {
  const daysBefore = (game.weekday - weekday + 7) % 7 || (time < game.startTime ? 0 : 7);
  return minutesOf(time) - daysBefore * DAY_MINUTES;
}

export function weekTimeOf(moment: number, gameWeekday: number): WeekTime {
  const { days, time } = partsOf(moment);
  return { weekday: (gameWeekday + days + 7) % 7, time };
}

export const hoursBefore = (startTime: string, hours: number) => minutesOf(startTime) - hours * 60;

export const LIST_OPENS_HOURS_BEFORE = 72;

/** Whether the list opens before its deadline. */
export function isInOrder(rules: Pick<Pattern, "startTime" | "opensOn" | "deadlineOn">): boolean {
  const opensOn = rules.opensOn ?? hoursBefore(rules.startTime, LIST_OPENS_HOURS_BEFORE);
  return rules.deadlineOn === null || opensOn < rules.deadlineOn;
}
