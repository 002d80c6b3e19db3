import { drawTeams, evenTeams, redrawTeams, swapPlayers } from "@pelada/core";
import type { RatedEntrant } from "@pelada/core";
import { useState } from "react";

const idsOf = (entrants: RatedEntrant[]) =>
  entrants
    .map(({ id }) => id)
    .sort()
    .join();

/** A draw that is not confirmed yet. A check-in on another phone does not disturb it. */
export function useDraw(entrants: RatedEntrant[], playersPerTeam: number) {
  const [{ drawn, teams }, setDraw] = useState(() => ({
    drawn: entrants,
    teams: drawTeams({ entrants, playersPerTeam }, Math.random),
  }));
  const [locked, setLocked] = useState<string[]>([]);
  const [picked, setPicked] = useState<string | null>(null);
  const shirtOf = (id: string) => teams.findIndex((team) => team.includes(id));

  function swap(one: string, other: string) {
    setPicked(null);
    if (shirtOf(one) === shirtOf(other)) return;
    setDraw({ drawn, teams: swapPlayers(teams, one, other) });
    setLocked(locked.filter((id) => id !== one && id !== other));
  }

  return {
    teams,
    players: teams.map((team) => team.flatMap((id) => drawn.filter((each) => each.id === id))),
    outdated: idsOf(drawn) !== idsOf(entrants),
    locked,
    picked,
    swap,
    tap: (id: string) => {
      if (picked !== null && shirtOf(picked) !== shirtOf(id)) swap(picked, id);
      else setPicked(picked === id ? null : id);
    },
    /** A team has one locked keeper. */
    toggleLock: (id: string) => {
      const others = locked.filter((each) => shirtOf(each) !== shirtOf(id));
      setLocked(locked.includes(id) ? others : [...others, id]);
    },
    /** Says whether any swap helped. */
    even: () => {
      const evened = evenTeams({ entrants: drawn, playersPerTeam, locked }, teams);
      setDraw({ drawn, teams: evened });
      setPicked(null);
      return evened !== teams;
    },
    redraw: () => {
      const locks = Object.fromEntries(locked.map((id) => [id, shirtOf(id)]));
      const request = { entrants, playersPerTeam, locks };
      setDraw({ drawn: entrants, teams: redrawTeams(request, teams, Math.random) });
      setPicked(null);
    },
  };
}
