import { toSelf } from "../engine/table";
import type { Table } from "../engine/table";
import { MINUTE, WEEK } from "../engine/time";
import type { Engagement } from "./rows";

/** A keeper's own client, whom the app does not know. Its games are numbered by week, from 0. */
export interface OutsideBooking extends Engagement {
  id: string;
  keeperId: string;
  client: string;
  priceCents: number;
  /** Of the first game. Brazil's clocks do not change, so the others are whole weeks later. */
  startsAt: number;
  endsAt: number;
  /** How many weeks it lasts: 1 for a single game, null until it is ended. */
  weeks: number | null;
  skipped: number[];
  paid: number[];
  /** History: its last game is well over. */
  closed: boolean;
}

declare module "../engine/table" {
  interface Rows {
    outsideBookings: OutsideBooking;
  }
}

export const outsideBookings: Table<OutsideBooking> = {
  scopes: ["keeperId"],
  lookups: [["keeperId"], ["keeperId", "closed"]],
  current: {},
  show: toSelf,
};

type Period = Pick<OutsideBooking, "startsAt" | "endsAt">;

export const periodOfWeek = ({ startsAt, endsAt }: Period, week: number): Period => ({
  startsAt: startsAt + week * WEEK,
  endsAt: endsAt + week * WEEK,
});

export const hasWeek = ({ weeks }: OutsideBooking, week: number) =>
  week >= 0 && week < (weeks ?? Infinity);

/** Only the last of its games to start before the other ends can be in the way. */
export function standsInTheWay(booking: OutsideBooking, game: Period, gapMin: number): boolean {
  const gap = gapMin * MINUTE;
  const week = Math.floor((game.endsAt + gap - 1 - booking.startsAt) / WEEK);
  return (
    hasWeek(booking, week) &&
    !booking.skipped.includes(week) &&
    game.startsAt < periodOfWeek(booking, week).endsAt + gap
  );
}
