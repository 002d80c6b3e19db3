import { attendanceIdOf } from "../attendance/rows";
import { unseenBy } from "../attendance/seen";
import { byId } from "../engine/query";
import type { ServerReader } from "../engine/query";
import { secretOf } from "../engine/secrets";
import { DAY } from "../engine/time";
import { listPathOf } from "../lists/list-link";
import { currentGames, isDropped, isLive } from "../schedule/game";
import type { Session } from "../schedule/rows";
import type { Entrance } from "./doors";

type Standing =
  "cancelled" | "promotion" | "change" | "confirmed" | "waitlist" | "declined" | "notOpen" | "none";

/** What a personal link's address names a game by, when it is not for the next. */
export const GAME_PARAMETER = "jogo";

/**
 * The group's other games in the week ahead, and any that is off before this one, for someone whom
 * the group knows. They get no notices, and one link is all that they may have at hand.
 */
export function otherGamesOf(db: ServerReader, now: number, door: Entrance) {
  const { group, game: shown, me, vouched } = door;
  if (!me?.active || group.archived) return { skipped: null, others: [] };
  const ahead = currentGames(db, group.id).filter(
    (game) => game.id !== shown?.id && now < game.startsAt && !isDropped(game),
  );
  const skipped = ahead.find(
    (game) => !isLive(game) && game.startsAt < (shown?.startsAt ?? Infinity),
  );
  const isWithheld = ({ id }: Session) => !vouched && db.get("listLinks", group.id)?.replaced[id];
  const week = ahead.filter(
    (game) => game !== skipped && game.startsAt < now + 7 * DAY && !isWithheld(game),
  );
  db.preload(week.map(({ id }) => byId("attendances", attendanceIdOf(id, me.id))));
  const standingIn = (game: Session): Standing => {
    if (!isLive(game)) return "cancelled";
    const attendance = db.get("attendances", attendanceIdOf(game.id, me.id));
    const unseen = attendance && unseenBy(attendance, game);
    if (unseen) return unseen;
    const status = attendance?.status ?? "none";
    if (status === "declined" || status === "waitlist") return status;
    if (status !== "none") return "confirmed";
    return now < game.opensAt ? "notOpen" : "none";
  };
  return {
    skipped: skipped ? { date: skipped.date, reason: skipped.cancelReason } : null,
    others: week.map((game) => ({
      date: game.date,
      startTime: game.startTime,
      standing: standingIn(game),
      path: vouched ? `?${GAME_PARAMETER}=${secretOf(game.id)}` : listPathOf(db, group, game.id),
    })),
  };
}
