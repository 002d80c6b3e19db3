import { inOrder } from "../attendance/places";
import type { Sight } from "../engine/query";
import { groupView } from "../people/views";
import { isAdmin } from "../people/viewer";
import { breakOn } from "./break-days";
import { awaitsOpening } from "./dormancy";
import { currentGames, gameState, isLive, nextGame } from "./game";
import { holidayOn } from "./holidays";
import { localDate, localTime } from "./local-time";
import type { Session } from "./rows";

/** One game at a glance. */
export function glanceView({ db, now }: Sight, sessionId: string) {
  const game = db.get("sessions", sessionId);
  const group = game && db.get("groups", game.groupId);
  if (!game || !group) return null;
  const { zone } = game;
  const isNext = nextGame(db, group.id, now)?.id === sessionId;
  const isSkipped = (other: Session) =>
    !isLive(other) && now < other.endsAt && other.startsAt < game.startsAt;
  return {
    game,
    city: group.city,
    state: gameState(game, now),
    today: localDate(now, zone),
    endTime: localTime(game.endsAt, zone),
    opens: { date: localDate(game.opensAt, zone), time: localTime(game.opensAt, zone) },
    /** The cancelled game that would have been next, so that nobody turns up for it. */
    skipped: (isNext && currentGames(db, group.id).find(isSkipped)) || null,
    holiday: holidayOn(game.date, group.state),
    confirmed: inOrder(db, sessionId, "confirmed").length,
    waiting: inOrder(db, sessionId, "waitlist").length,
  };
}

export type Glance = NonNullable<ReturnType<typeof glanceView>>;

/** Why a group may have no next game. */
export function lullView(sight: Sight, groupId: string) {
  const place = groupView(sight, groupId);
  const series = sight.db.get("series", groupId);
  if (!place || !series) return null;
  const today = localDate(sight.now, place.group.zone);
  const ahead = currentGames(sight.db, groupId).find(({ date }) => date >= today);
  return {
    archived: place.group.archived,
    asleep: series.asleep,
    onBreak: breakOn(series.breaks, today) ?? (ahead && breakOn(series.breaks, ahead.date)) ?? null,
    admin: isAdmin(place.me),
  };
}

export function awaitsOpeningView({ db, now }: Sight, groupId: string): boolean {
  const series = db.get("series", groupId);
  return !!series && series.makeAt !== null && awaitsOpening(series, now);
}
