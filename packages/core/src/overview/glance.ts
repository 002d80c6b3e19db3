import { isEarlyToCheckIn } from "../attendance/check-in";
import { gameInSight } from "../attendance/list-views";
import { inOrder } from "../attendance/queues";
import type { Sight } from "../engine/query";
import { isAdmin } from "../people/viewer";
import { currentGames, gameState, isDropped, isLive, nextGame } from "../schedule/game";
import { holidayOn } from "../schedule/holidays";
import { localDate, localTime } from "../schedule/local-time";
import type { Session } from "../schedule/rows";

/** One game at a glance. */
export function glanceView({ db, now }: Sight, sessionId: string) {
  const game = db.get("sessions", sessionId);
  const group = game && db.get("groups", game.groupId);
  if (!game || !group) return null;
  const { zone } = game;
  const isNext = nextGame(db, group.id, now)?.id === sessionId;
  const isSkipped = (other: Session) =>
    !isLive(other) && !isDropped(other) && now < other.endsAt && other.startsAt < game.startsAt;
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

/** Beside the group's next game: a night that has just been played, and a later list that is open. */
export function nearbyGamesView({ db, now }: Sight, groupId: string, sessionId: string) {
  const games = nextGame(db, groupId, now)?.id === sessionId ? currentGames(db, groupId) : [];
  const others = games.filter(({ id }) => id !== sessionId);
  return {
    played: others.findLast((game) => game.hasResult && gameState(game, now) === "finished"),
    open: others.find((game) => now < game.startsAt && gameState(game, now) === "open"),
  };
}

export type NextStep = "share" | "checkIn" | "live";

/** What the user is most likely to open the app for, besides answering. */
export function nextStepView(sight: Sight, groupId: string, sessionId: string): NextStep | null {
  const place = gameInSight(sight, groupId, sessionId);
  if (!place || place.group.archived) return null;
  const { game, me } = place;
  const state = gameState(game, sight.now);
  if (game.drawn && (state === "drawn" || state === "playing")) return "live";
  if (state !== "open" || !isAdmin(me)) return null;
  return isEarlyToCheckIn(game, sight.now) ? "share" : "checkIn";
}
