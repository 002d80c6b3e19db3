import type { Reader, Sight } from "../engine/query";
import { isAdmin } from "../people/viewer";
import { groupView } from "../people/views";
import { gameState } from "../schedule/game";
import type { Session } from "../schedule/rows";
import type { Attendance } from "./rows";
import { unseenBy } from "./seen";

type Mark = "played" | "noShow" | "lateDropOut";

/** Worked out from the list rather than stored, so that correcting a past game corrects it. */
export function markOf(
  db: Reader,
  attendance: Attendance,
  game: Session,
  now: number,
): Mark | null {
  if (game.cancelledAt !== null) return null;
  if (attendance.checkedIn) return "played";
  if (attendance.droppedLate) return "lateDropOut";
  if (attendance.status !== "confirmed" || unseenBy(attendance, game)) return null;
  if (gameState(game, now) !== "finished") return null;
  const hadCheckIns = db.where("attendances", { sessionId: game.id }).some((a) => a.checkedIn);
  return hadCheckIns ? "noShow" : null;
}

/** Someone's games, no-shows and late drop-outs. Null for anyone but them and the admins. */
export function recordView(sight: Sight, groupId: string, membershipId: string) {
  const me = groupView(sight, groupId)?.me;
  if (!me?.active || (me.id !== membershipId && !isAdmin(me))) return null;
  const { db, now } = sight;
  const nights = db
    .where("attendances", { membershipId })
    .flatMap((attendance) => {
      const game = db.get("sessions", attendance.sessionId);
      const mark = game && markOf(db, attendance, game, now);
      return mark ? { sessionId: game.id, date: game.date, mark } : [];
    })
    .sort((a, b) => (a.date < b.date ? 1 : -1));
  const count = (mark: Mark) => nights.filter((night) => night.mark === mark).length;
  return {
    played: count("played"),
    noShows: count("noShow"),
    lateDropOuts: count("lateDropOut"),
    /** Newest first. */
    misses: nights.flatMap(({ mark, ...night }) => (mark === "played" ? [] : { ...night, mark })),
  };
}
