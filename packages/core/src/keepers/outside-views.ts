import type { Sight } from "../engine/query";
import { WEEK } from "../engine/time";
import { foldText } from "../input";
import { addDays } from "../schedule/local-time";
import type { OutsideMark } from "./outside";
import { hasWeek, periodOfWeek } from "./outside-rows";
import type { OutsideBooking } from "./outside-rows";

export interface OutsideGame {
  booking: OutsideBooking;
  week: number;
  date: string;
  startsAt: number;
  over: boolean;
  mark: OutsideMark;
}

function gameOf(booking: OutsideBooking, week: number, now: number): OutsideGame {
  const mark = booking.paid.includes(week)
    ? "paid"
    : booking.skipped.includes(week)
      ? "skipped"
      : "open";
  const { startsAt, endsAt } = periodOfWeek(booking, week);
  return {
    booking,
    week,
    date: addDays(booking.date, 7 * week),
    mark,
    startsAt,
    over: endsAt <= now,
  };
}

const weeksFrom = (from: number, length: number) =>
  Array.from({ length }, (_, each) => from + each);

/** The games of the weeks that `weeksOf` picks from each of the user's own clients, soonest first. */
function gamesOf(
  { db, userId, now }: Sight,
  weeksOf: (booking: OutsideBooking) => number[],
): OutsideGame[] {
  return db
    .where("outsideBookings", { keeperId: userId })
    .flatMap((booking) =>
      weeksOf(booking)
        .filter((week) => hasWeek(booking, week))
        .map((week) => gameOf(booking, week, now)),
    )
    .sort((a, b) => a.startsAt - b.startsAt);
}

const weeksOver = ({ endsAt, weeks }: OutsideBooking, now: number) =>
  Math.min(Math.max(0, Math.floor((now - endsAt) / WEEK) + 1), weeks ?? Infinity);

export function outsideGame(
  { db, now }: Sight,
  bookingId: string,
  week: number,
): OutsideGame | null {
  const booking = db.get("outsideBookings", bookingId);
  return booking && hasWeek(booking, week) ? gameOf(booking, week, now) : null;
}

/** Those of one month ("2027-05"), skipped ones too. */
export function outsideAgenda(sight: Sight, month: string): OutsideGame[] {
  const first = ({ date }: OutsideBooking) =>
    Math.ceil((Date.parse(`${month}-01`) - Date.parse(date)) / WEEK);
  return gamesOf(sight, (booking) => weeksFrom(first(booking), 5)).filter(({ date }) =>
    date.startsWith(month),
  );
}

/** The soonest that are not over, whoever the client. */
export function outsideAhead(sight: Sight, count: number): OutsideGame[] {
  return gamesOf(sight, (booking) =>
    weeksFrom(weeksOver(booking, sight.now), booking.skipped.length + count)
      .filter((week) => !booking.skipped.includes(week))
      .slice(0, count),
  ).slice(0, count);
}

export const outsideUnpaid = (sight: Sight) =>
  gamesOf(sight, (booking) =>
    weeksFrom(0, weeksOver(booking, sight.now)).filter(
      (week) => !booking.paid.includes(week) && !booking.skipped.includes(week),
    ),
  );

export const outsidePaid = (sight: Sight) => gamesOf(sight, ({ paid }) => paid);

/** What each client owes for games that are over, so that one Pix asks for all of it. */
export function outsideDebts(sight: Sight) {
  const debts = new Map<string, { client: string; games: OutsideGame[]; cents: number }>();
  for (const game of outsideUnpaid(sight)) {
    const { client, priceCents } = game.booking;
    const { games = [], cents = 0 } = debts.get(foldText(client)) ?? {};
    debts.set(foldText(client), { client, games: [...games, game], cents: cents + priceCents });
  }
  return [...debts.values()];
}

export type OutsideDebt = ReturnType<typeof outsideDebts>[number];

const CLIENTS_OFFERED = 6;

/** Each client's latest game, latest first, for those who are not on every week already. */
export function recentClients({ db, userId }: Sight): OutsideBooking[] {
  const oldestFirst = [...db.where("outsideBookings", { keeperId: userId })].sort(
    (a, b) => a.startsAt - b.startsAt,
  );
  const latest = new Map(oldestFirst.map((each) => [foldText(each.client), each]));
  return [...latest.values()]
    .filter(({ weeks }) => weeks !== null)
    .sort((a, b) => b.startsAt - a.startsAt)
    .slice(0, CLIENTS_OFFERED);
}
