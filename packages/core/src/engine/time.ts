export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

/** A group or a game is never dated further back, whatever a phone says. */
export const LONGEST_OFFLINE = 366 * DAY;
