import { breakOn } from "./break-days";
import { changedDetails, withDetails } from "./details";
import type { Details } from "./details";
import { backOn, calledOff, hasStarted, isLive, overlapping } from "./game";
import { addDays } from "./local-time";
import type { Break, Detail, Series, Session } from "./rows";

/** A change to many games at once, from "this and following" or from editing the group. */
export interface SeriesChange {
  /** With its new pattern. */
  series: Series;
  details: Omit<Details, "date">;
  /** The weekly game that takes a new date; those after it follow week by week. */
  anchor?: { ordinal: number; date: string };
  /** The game that the admin chose, which takes the change whatever it had of its own. */
  chosenId?: string;
  /** Asked of the series' own games. */
  reaches: (game: Session) => boolean;
}

export interface Move {
  before: Session;
  after: Session;
}

export interface SeriesPlan {
  /** Every game that the change reaches, earliest first, whether it differs or not. */
  moves: Move[];
  series: Series[];
}

/** The detail which, once set for one game alone, shields each field from the series. */
const SHIELDS: Partial<Record<string, Detail[]>> = {
  date: ["date"],
  // The usual hour means little on another day.
  startTime: ["date", "startTime"],
  durationMin: ["durationMin"],
  venueName: ["venueName"],
  lat: ["venueName"],
  lng: ["venueName"],
  capacity: ["capacity"],
};

function dateInSeries(
  { anchor, series }: SeriesChange,
  ordinal: number | null,
): string | undefined {
  if (!anchor || ordinal === null || ordinal < anchor.ordinal) return undefined;
  return addDays(anchor.date, 7 * series.pattern.everyWeeks * (ordinal - anchor.ordinal));
}

function followed(game: Session, change: SeriesChange, now: number): Session {
  const date = dateInSeries(change, game.ordinal);
  const details: Details = Object.fromEntries(
    Object.entries({ ...change.details, ...(date && { date }) }).filter(
      ([field]) =>
        game.id === change.chosenId || !SHIELDS[field]?.some((detail) => game.own.includes(detail)),
    ),
  );
  const inSeries = { ...game, weeklyDate: date ?? game.weeklyDate };
  const { pattern } = change.series;
  const after = withDetails(inSeries, details, pattern, now);
  if (after.startsAt > now) return after;
  // Tonight's game cannot move to an hour that has passed, so it keeps its own.
  const { startTime, zone } = game;
  return withDetails(inSeries, { ...details, date: game.date, startTime, zone }, pattern, now);
}

/**
 * A break belongs to its dates, and so does a cancellation by hand, such as for a holiday. A game
 * that moves onto or off such a date is off or on again.
 */
function heedingDates(
  { before, after }: Move,
  breaks: Break[],
  games: readonly Session[],
  now: number,
) {
  const staysOff = before.cancelCause === "archive" || before.cancelCause === "ended";
  if (after.date === before.date || staysOff) return after;
  const at = after.cancelledAt ?? now;
  const byHand = games.find(
    ({ seriesId, date, cancelCause }) =>
      seriesId === after.seriesId && date === after.date && cancelCause === "admin",
  );
  if (byHand) return { ...calledOff(after, "admin", at), cancelReason: byHand.cancelReason };
  return breakOn(breaks, after.date) ? calledOff(backOn(after), "break", at) : backOn(after);
}

/** Where two games would share the court, the one that came to it is called off. */
function withoutOverlaps(moves: Move[], untouched: Session[], now: number): Move[] {
  const stays = ({ before, after }: Move) =>
    isLive(before) && before.startsAt === after.startsAt && before.endsAt === after.endsAt;
  const placed = [...untouched, ...moves.filter(stays).map(({ after }) => after)];
  return moves.map((move) => {
    if (stays(move) || !isLive(move.after)) return move;
    if (overlapping(move.after, placed)) {
      return { ...move, after: calledOff(move.after, "overlap", move.before.cancelledAt ?? now) };
    }
    placed.push(move.after);
    return move;
  });
}

export const isNews = ({ before, after }: Move) =>
  (isLive(before) || isLive(after)) &&
  (before.revision !== after.revision || changedDetails(before, after).length > 0);

/** The game that a change is told by: the first that is on, if any is. */
export function headlineOf<Each extends Move>(moves: Each[]): Each | undefined {
  const news = moves.filter(isNews);
  return news.find(({ after }) => isLive(after)) ?? news[0];
}

/** After the first game, the new way is the usual way: only open lists show what it used to be. */
function markedOnce(moves: Move[], now: number): Move[] {
  const first = headlineOf(moves);
  return moves.map((move) => {
    const { before, after } = move;
    if (move === first || now >= before.opensAt) return move;
    const was = Object.entries(after.was).filter(([detail]) =>
      after.own.includes(detail as Detail),
    );
    return { before, after: { ...after, was: Object.fromEntries(was) } };
  });
}

export function planSeries(
  games: readonly Session[],
  breaks: Break[],
  changes: SeriesChange[],
  now: number,
): SeriesPlan {
  const moves = games.flatMap((before) => {
    const change = changes.find(({ series }) => series.id === before.seriesId);
    if (!change?.reaches(before) || hasStarted(before, now)) return [];
    const after = followed(before, change, now);
    return { before, after: heedingDates({ before, after }, breaks, games, now) };
  });
  const untouched = games.filter((game) => !moves.some(({ before }) => before === game));
  const settled = withoutOverlaps(moves, untouched, now);
  return {
    moves: settled.some(isNews) ? markedOnce(settled, now) : settled,
    series: changes.map((change) => {
      const { series } = change;
      return { ...series, nextDate: dateInSeries(change, series.nextOrdinal) ?? series.nextDate };
    }),
  };
}
