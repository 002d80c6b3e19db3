import type { z } from "zod";
import { changesTo } from "../engine/changes";
import { isoDate } from "../engine/fields";
import { MINUTE } from "../engine/time";
import { LIST_OPENS_BEFORE } from "./game";
import { addDays, instantOf, localDate } from "./local-time";
import { patternFields } from "./pattern";
import type { Usual } from "./pattern";
import { DETAILS } from "./rows";
import type { Detail, Pattern, Session } from "./rows";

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

export type Details = Partial<Omit<Usual, "weekday"> & { date: string }>;

const DAYS_AHEAD = 366;

/** The last date that a game or a break can be given. */
export function lastDate(now: number, zone: string): string {
  return addDays(localDate(now, zone), DAYS_AHEAD);
}

export function timesOf(game: Pick<Session, "date" | "startTime" | "zone" | "durationMin">) {
  const startsAt = instantOf(game.date, game.startTime, game.zone);
  return {
    startsAt,
    endsAt: startsAt + game.durationMin * MINUTE,
    opensAt: startsAt - LIST_OPENS_BEFORE,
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

/** For "this and following": what the game had of its own, and the form showed, goes along. */
export function forGood(game: Session, changes: GameChanges): GameChanges {
  const own: GameChanges = Object.fromEntries(game.own.map((detail) => [detail, game[detail]]));
  const keepsVenue = own.venueName && !changes.venueName;
  return { ...own, ...(keepsVenue && { lat: game.lat, lng: game.lng }), ...changes };
}

export function changedDetails(before: Session, after: Session): Detail[] {
  return DETAILS.filter((detail) => before[detail] !== after[detail]);
}

/** The game with these details, and all that follows from them. */
export function withDetails(game: Session, details: Details, now: number): Session {
  const changed = { ...game, ...details };
  const times = timesOf(changed);
  const moved = times.startsAt !== game.startsAt || changed.venueName !== game.venueName;
  const was = DETAILS.map((detail) => [detail, game.was[detail] ?? game[detail]] as const);
  return {
    ...changed,
    ...times,
    opensAt: now >= game.opensAt ? Math.min(game.opensAt, times.opensAt) : times.opensAt,
    revision: game.revision + (moved ? 1 : 0),
    was: Object.fromEntries(was.filter(([detail, value]) => value !== changed[detail])),
  };
}
