import { advanceQueue, playedMsAt, scorelineView } from "@pelada/core";
import type { Goal, LiveMatch, Side } from "@pelada/core";
import { act, serverNow } from "@/data/ops";
import { newId } from "@/services/ids";
import type { NightIds } from "./ids";
import { useCourt } from "./use-court";

const lineUp = ({ shirt, people }: Side) => ({ shirt, playerIds: people.map(({ id }) => id) });

/** The match as the admin sees it, with their choices before kick-off, and what they can do. */
export function useMatch(ids: NightIds, live: LiveMatch) {
  const court = useCourt(ids.sessionId, live.number);
  const { clock } = live;
  const aim = { ...ids, number: live.number };
  const withLoans = (side: Side): Side => ({
    ...side,
    people: [...side.people, ...live.lenders.filter(({ id }) => court.loans[id] === side.shirt)],
  });
  const [home, away] = [withLoans(live.home), withLoans(live.away)];
  const regulationMin = court.regulationMin ?? live.regulationMin;
  const playedMs = () => (clock ? playedMsAt(clock, serverNow()) : 0);

  const start = { ...aim, home: lineUp(home), away: lineUp(away), regulationMin };

  return {
    ...live,
    home,
    away,
    regulationMin,
    court,
    kickOff: () => act("startMatch", start),
    setRunning: (running: boolean) =>
      act("setMatchClock", { ...aim, running, playedMs: playedMs() }),
    addMinute: () => act("setAddedTime", { ...aim, addedMin: (clock?.addedSec ?? 0) / 60 + 1 }),
    /** Kicks off, if nobody had. Gives the goal's id, or null if it was refused. */
    score: (membershipId: string, shirt: number, own: boolean) => {
      const goal = { eventId: newId(), membershipId, shirt, own };
      const clockSec = Math.floor(playedMs() / 1000);
      const quickly = { showFirst: scorelineView };
      const recorded =
        (clock ?? act("startMatch", start, quickly)) &&
        act("recordGoal", { ...aim, ...goal, clockSec }, quickly);
      return recorded ? goal.eventId : null;
    },
    assist: ({ id, shirt }: Goal, membershipId: string) =>
      act("recordAssist", { ...ids, eventId: newId(), goalId: id, membershipId, shirt }),
    undo: (eventId: string) => act("undoEvent", { ...ids, eventId }),
    queueAfter: (leaving: number) =>
      advanceQueue(
        live.waiting.map(({ shirt }) => shirt),
        { homeShirt: home.shirt, awayShirt: away.shirt },
        leaving,
      ),
    end: (queue: number[]) => act("endMatch", { ...aim, queue }),
  };
}

export type MatchInHand = ReturnType<typeof useMatch>;
