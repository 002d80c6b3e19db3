import { inOrder } from "../attendance/queues";
import type { Sight } from "../engine/query";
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
