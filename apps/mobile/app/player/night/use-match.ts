import { advanceQueue, playedMsAt, scorelineView } from "@pelada/core";
import type { Goal, LiveMatch, Side } from "@pelada/core";
import { act, serverNow } from "@/data/ops";
import { useRehearsal } from "@/data/rehearsal";
import { newId } from "@/services/ids";
import type { NightIds } from "./ids";
import { thisPhone } from "./this-phone";
import { useCourt } from "./use-court";

const lineUp = ({ shirt, people }: Side) => ({ shirt, playerIds: people.map(({ id }) => id) });

/** The match as the admin sees it, with their choices before kick-off, and what they can do. */
export function useMatch(ids: NightIds, live: LiveMatch, playersPerTeam: number) {
  const court = useCourt(ids.sessionId, live.number);
  const { clock } = live;
  const aim = { ...ids, number: live.number };
  const lenders = live.waiting.flatMap(({ people }) => people);
  /** Until kick-off a loan is only this phone's choice, and gives way to a latecomer. */
  function withLoans(side: Side): Side {
    const room = Math.max(playersPerTeam - side.people.length, 0);
    const loans = lenders.filter(({ id }) => court.loans[id] === side.shirt).slice(0, room);
    return clock ? side : { ...side, people: [...side.people, ...loans] };
  }
  const [home, away] = [withLoans(live.home), withLoans(live.away)];
  const regulationMin = court.regulationMin ?? live.regulationMin;
  const playedMs = () => (clock ? playedMsAt(clock, serverNow()) : 0);

  const start = () => ({
    ...aim,
    ...thisPhone(),
    home: lineUp(home),
    away: lineUp(away),
    regulationMin,
  });
  const addTime = (minutes: number) =>
    act("setAddedTime", { ...aim, addedMin: (clock?.addedSec ?? 0) / 60 + minutes });
  const goalBy = (membershipId: string, shirt: number, own: boolean) => ({
    ...aim,
    eventId: newId(),
    membershipId,
    shirt,
    own,
    clockSec: Math.floor(playedMs() / 1000),
  });
  const anyone = clock && home.people[0];
  useRehearsal("recordGoal", anyone ? () => goalBy(anyone.id, home.shirt, false) : null);

  return {
    ...live,
    ids,
    home,
    away,
    regulationMin,
    court,
    kickOff: () => act("startMatch", start()),
    setRunning: (running: boolean) =>
      act("setMatchClock", { ...aim, running, playedMs: playedMs() }),
    addMinute: () => addTime(1),
    takeBackMinute: () => addTime(-1),
    callOff: () => {
      if (act("callOffMatch", aim)) court.change({ sheet: null, playedOn: [] });
    },
    /** It is short of players, or has borrowed one, and somebody is waiting. */
    mayBorrow: ({ people }: Side) =>
      lenders.some(({ id }) => people.length < playersPerTeam || people.some((on) => on.id === id)),
    borrow: (membershipIds: string[], shirt: number, borrowed: boolean) => {
      const others = Object.entries(court.loans).filter(([id]) => !membershipIds.includes(id));
      const lent = borrowed ? membershipIds.map((id) => [id, shirt] as const) : [];
      if (!clock) court.change({ loans: Object.fromEntries([...others, ...lent]) });
      else
        for (const membershipId of membershipIds)
          act("borrowPlayer", { ...aim, membershipId, shirt, borrowed });
    },
    /** Kicks off, if nobody had. Gives the goal's id, or null if it was refused. */
    score: (membershipId: string, shirt: number, own: boolean) => {
      const goal = goalBy(membershipId, shirt, own);
      const quickly = { showFirst: scorelineView };
      const recorded =
        (clock ?? act("startMatch", start(), quickly)) && act("recordGoal", goal, quickly);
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
