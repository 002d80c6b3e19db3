import { swapPlayers } from "./draw";
import type { Draw, Entrant } from "./draw";

export interface EvenRequest {
  entrants: readonly (Entrant & { rating: number })[];
  playersPerTeam: number;
  locked: readonly string[];
}

/** Below this, a gain is the floating point's doing. */
const LEAST_GAIN = 1e-9;

/** The rating counts too, though less than the score, since its average is what the screen shows. */
const RATING_WEIGHT = 0.1;

/** How much of the squared gap between two teams' totals a swap removes. */
const gainOf = (lead: number, given: number) => given * (lead - given);

function bestSwap({ entrants, playersPerTeam, locked }: EvenRequest, draw: Draw) {
  const byId = new Map(entrants.map((entrant) => [entrant.id, entrant]));
  const teams = draw
    .filter((team) => team.length === playersPerTeam)
    .map((team) => team.flatMap((id) => byId.get(id) ?? []))
    .map((team) => ({
      score: team.reduce((sum, { score }) => sum + score, 0),
      rating: team.reduce((sum, { rating }) => sum + rating, 0),
      free: team.filter(({ id }) => !locked.includes(id)),
    }));
  const pairs = teams.flatMap((one, n) => teams.slice(n + 1).map((other) => ({ one, other })));
  let best: { ids: [string, string]; gain: number } | undefined;
  for (const { one, other } of pairs) {
    for (const a of one.free) {
      for (const b of other.free) {
        const gain =
          gainOf(one.score - other.score, a.score - b.score) +
          gainOf(one.rating - other.rating, a.rating - b.rating) * RATING_WEIGHT;
        if (a.keeper === b.keeper && gain > (best?.gain ?? LEAST_GAIN))
          best = { ids: [a.id, b.id], gain };
      }
    }
  }
  return best?.ids;
}

/**
 * Swaps pairs between the full teams for as long as that brings them closer, a keeper only for a
 * keeper. Gives the same draw if no swap does.
 */
export function evenTeams(request: EvenRequest, draw: Draw): Draw {
  const swap = bestSwap(request, draw);
  return swap ? evenTeams(request, swapPlayers(draw, ...swap)) : draw;
}
