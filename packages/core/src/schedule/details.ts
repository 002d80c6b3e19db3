import type { z } from "zod";
import { changesTo } from "../engine/changes";
import { isoDate } from "../engine/fields";
import { HOUR, MINUTE } from "../engine/time";
import { addDays, instantOf, localDate } from "./local-time";
import { instantOfMoment, LIST_OPENS_HOURS_BEFORE } from "./moments";
import { patternFields } from "./pattern";
import type { Usual } from "./pattern";
import { DETAILS } from "./rows";
import type { Detail, ListRules, Pattern, Session } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    in_the_past: true;
    too_far_ahead: true;
    games_overlap: true;
    game_started: true;
    game_over: true;
  }
}

/** A game's details as the forms and the commands take them. */
export const gameFields = patternFields
  .pick({ startTime: true, durationMin: true, venueName: true, lat: true, lng: true })
  .extend({ date: isoDate, capacity: patternFields.shape.capacity.unwrap() });

export const gameChanges = changesTo(gameFields);
export type GameChanges = z.infer<typeof gameChanges>;

export const VENUE = ["venueName", "lat", "lng"];

export type Details = Partial<Omit<Usual, "weekday" | "everyWeeks"> & { date: string }>;

const DAYS_AHEAD = 366;

/** The last date that a game or a break can be given. */
export function lastDate(now: number, zone: string): string {
  return addDays(localDate(now, zone), DAYS_AHEAD);
}

/** Monthly members cannot come first for ever, so that rule always has a deadline. */
const MONTHLY_FIRST_UNTIL = 24 * HOUR;

type Timed = Pick<Session, "date" | "startTime" | "zone" | "durationMin"> & ListRules;

export function timesOf(game: Timed) {
  const startsAt = instantOf(game.date, game.startTime, game.zone);
  // A game that was moved to an earlier hour may start before its moments.
  const ahead = (moment: number | null) => {
    const instant = moment === null ? startsAt : instantOfMoment(moment, game);
    return instant < startsAt ? instant : null;
  };
  const needsDeadline = game.placeRule === "monthlyFirst";
  return {
    startsAt,
    endsAt: startsAt + game.durationMin * MINUTE,
    opensAt: ahead(game.opensOn) ?? startsAt - LIST_OPENS_HOURS_BEFORE * HOUR,
    deadlineAt: ahead(game.deadlineOn) ?? (needsDeadline ? startsAt - MONTHLY_FIRST_UNTIL : null),
  };
}

/** Why a game cannot start when it says. */
export function whyNotThen(game: Session, now: number): "in_the_past" | "too_far_ahead" | null {
  if (game.startsAt <= now) return "in_the_past";
  return game.date > lastDate(now, game.zone) ? "too_far_ahead" : null;
}

/** A new venue loses the old pin, unless it brings its own or is the usual venue again. */
export function withPin(changes: GameChanges, venueName: string, usual: Pattern): GameChanges {
  const { lat, lng, ...rest } = changes;
  if (typeof lat === "number" && typeof lng === "number") return changes;
  const venue = rest.venueName ?? venueName;
  if (lat === undefined && lng === undefined) {
    if (venue === venueName) return rest;
    if (venue === usual.venueName) return { ...rest, lat: usual.lat, lng: usual.lng };
  }
  return { ...rest, lat: null, lng: null };
}

/** "This and following" with nothing typed makes what the game had of its own the usual way. */
export function forGood(game: Session, changes: GameChanges): GameChanges {
  if (Object.keys(changes).length > 0) return changes;
  const own: GameChanges = Object.fromEntries(game.own.map((detail) => [detail, game[detail]]));
  return own.venueName ? { ...own, lat: game.lat, lng: game.lng } : own;
}

export function changedDetails(before: Session, after: Session): Detail[] {
  return DETAILS.filter((detail) => before[detail] !== after[detail]);
}

/** Nobody could keep a deadline that had passed when it was set, or when the game moved. */
function isFirm(before: Session, after: Session, usual: ListRules, now: number): boolean {
  if (after.deadlineAt === null || now < after.deadlineAt) return usual.firmDeadline;
  const isAsKnown = after.revision === before.revision && after.deadlineAt === before.deadlineAt;
  return isAsKnown && before.firmDeadline && usual.firmDeadline;
}

/** The game with these details, and all that follows from them. */
export function withDetails(
  game: Session,
  details: Details,
  usual: ListRules,
  now: number,
): Session {
  const changed = { ...game, ...details };
  const times = timesOf(changed);
  const moved = times.startsAt !== game.startsAt || changed.venueName !== game.venueName;
  const was = DETAILS.map((detail) => [detail, game.was[detail] ?? game[detail]] as const);
  const after = {
    ...changed,
    ...times,
    opensAt: now >= game.opensAt ? Math.min(game.opensAt, times.opensAt) : times.opensAt,
    revision: game.revision + (moved ? 1 : 0),
    was: Object.fromEntries(was.filter(([detail, value]) => value !== changed[detail])),
  };
  return { ...after, firmDeadline: isFirm(game, after, usual, now) };
}
