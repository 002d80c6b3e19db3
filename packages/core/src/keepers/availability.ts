import haversine from "haversine-distance";
import type { Reader } from "../engine/query";
import { MINUTE } from "../engine/time";
import { foldText } from "../input";
import type { Coordinates } from "../input";
import { membershipIdOf } from "../people/rows";
import type { Group } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { weekdayOf } from "../schedule/local-time";
import type { Session } from "../schedule/rows";
import { standsInTheWay } from "./outside-rows";
import { keeperTieIdOf } from "./tie-rows";
import type { City, KeeperProfile, WeeklySlot, WeekSpan } from "./profile-rows";
import type { Invite } from "./rows";

const DAY_MIN = 24 * 60;
const WEEK_MIN = 7 * DAY_MIN;

const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export function townOf({ city, state }: { city: string; state: string }): string {
  return `${state}/${foldText(city).replace(/[-' ]+/g, " ")}`;
}

type Cities = Pick<KeeperProfile, "city" | "state" | "otherCities">;

/** Each once, their own first. */
export function citiesOf({ city, state, otherCities }: Cities): City[] {
  const all = [{ city, state }, ...otherCities];
  return all.filter((each, at) => all.findIndex((other) => townOf(other) === townOf(each)) === at);
}

export const townsOf = (keeper: Cities) => citiesOf(keeper).map(townOf);

/**
 * The slots as unbroken stretches. The week is laid out three times, so that a stretch carries on
 * across Saturday midnight in either direction.
 */
export function hoursOf(slots: readonly WeeklySlot[]): WeekSpan[] {
  const spans = slots.flatMap(({ weekday, from, to }) => {
    const length = (minuteOfDay(to) - minuteOfDay(from) + DAY_MIN) % DAY_MIN || DAY_MIN;
    const start = weekday * DAY_MIN + minuteOfDay(from);
    return [start - WEEK_MIN, start, start + WEEK_MIN].map((at) => ({ from: at, to: at + length }));
  });
  const joined: WeekSpan[] = [];
  for (const span of spans.sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && span.from <= last.to) last.to = Math.max(last.to, span.to);
    else joined.push(span);
  }
  return joined.filter(({ from, to }) => to > 0 && from < WEEK_MIN);
}

export function weekSpanOf({ date, startTime, durationMin }: Session): WeekSpan {
  const from = weekdayOf(date) * DAY_MIN + minuteOfDay(startTime);
  return { from, to: from + durationMin };
}

export function pinOf({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export const distanceKm = (a: Coordinates, b: Coordinates) => haversine(a, b) / 1000;

type Period = Pick<Invite, "startsAt" | "endsAt">;

export function clash(a: Period, b: Period, gapMin: number): boolean {
  const gap = gapMin * MINUTE;
  return a.startsAt < b.endsAt + gap && b.startsAt < a.endsAt + gap;
}

/**
 * The bookings that might stand in the way of a game. A booking can be completed from check-in,
 * with its game still ahead; only then are the completed ones read, since they are many.
 */
function bookingsOf(db: Reader, keeper: KeeperProfile, game: Period): readonly Invite[] {
  const accepted = db.where("invites", { keeperId: keeper.id, booking: "accepted" });
  if (game.startsAt >= keeper.playedUntil + keeper.gapMin * MINUTE) return accepted;
  return [...accepted, ...db.where("invites", { keeperId: keeper.id, booking: "completed" })];
}

const hasOwnClient = (db: Reader, { id, gapMin }: KeeperProfile, game: Period) =>
  db
    .where("outsideBookings", { keeperId: id, closed: false })
    .some((own) => standsInTheWay(own, game, gapMin));

/** A booking whose change the keeper has yet to accept is no promise. */
export function isPromisedElsewhere(db: Reader, keeper: KeeperProfile, invite: Invite): boolean {
  return (
    hasOwnClient(db, keeper, invite) ||
    bookingsOf(db, keeper, invite).some(
      (other) =>
        other.id !== invite.id && other.change === null && clash(other, invite, keeper.gapMin),
    )
  );
}

function eitherBlocks(db: Reader, group: Group, keeperId: string): boolean {
  const blocks = db.where("ownerBlocks", { keeperId });
  return (
    db.get("keeperTies", keeperTieIdOf(group.id, keeperId))?.blocked === true ||
    blocks.some(({ ownerId, groupId }) => ownerId === group.ownerId || groupId === group.id)
  );
}

export function reaches(keeper: KeeperProfile, group: Group, game: Session): boolean {
  const [home, venue] = [pinOf(keeper), pinOf(game)];
  if (townsOf(keeper).includes(townOf(group))) return true;
  return home !== null && venue !== null && distanceKm(home, venue) <= keeper.radiusKm;
}

/** One of the group's own admins, or blocked by either side. */
export function isRuledOut(db: Reader, group: Group, keeperId: string): boolean {
  const inGroup = db.get("memberships", membershipIdOf(group.id, keeperId));
  return (!!inGroup && isAdmin(inGroup)) || eitherBlocks(db, group, keeperId);
}

export const isBooked = (db: Reader, keeper: KeeperProfile, game: Period) =>
  hasOwnClient(db, keeper, game) ||
  bookingsOf(db, keeper, game).some((booked) => clash(booked, game, keeper.gapMin));

/** The server's search and board ask the same in SQL, and tests hold the two together. */
export function isFree(db: Reader, keeper: KeeperProfile, group: Group, game: Session): boolean {
  const { from, to } = weekSpanOf(game);
  return (
    keeper.hours.some((span) => span.from <= from && to <= span.to) &&
    !keeper.blockedDates.includes(game.date) &&
    !isRuledOut(db, group, keeper.id) &&
    !isBooked(db, keeper, game)
  );
}

export function isAvailable(db: Reader, keeper: KeeperProfile, group: Group, game: Session) {
  return !keeper.paused && reaches(keeper, group, game) && isFree(db, keeper, group, game);
}
