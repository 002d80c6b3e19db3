import { currentGames, nextGame } from "../schedule/game";
import type { Session } from "../schedule/rows";
import type { quinta } from "./quinta";

type InMemory = Awaited<ReturnType<typeof quinta>>;

/** "13/05 20:00", with an "x" before a cancelled game. */
const entryOf = ({ date, startTime, cancelledAt }: Session) =>
  `${cancelledAt === null ? "" : "x "}${date.slice(8)}/${date.slice(5, 7)} ${startTime}`;

/** For tests: the schedule as the server has it. */
export function diaryOf({ db, groupId, backend, weekly }: InMemory) {
  return {
    games: () => currentGames(db, groupId).map(entryOf),
    game: (ordinal: number) => db.get("sessions", weekly(ordinal)),
    next() {
      const game = nextGame(db, groupId, backend.clock.now());
      return game && entryOf(game);
    },
    notices: (kind: string) => db.where("notices", { kind }),
    sight: (userId: string) => ({ db, userId, now: backend.clock.now() }),
  };
}
