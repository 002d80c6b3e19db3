import fc from "fast-check";
import { expect, it } from "vitest";
import { drawTeams } from "./draw";
import { evenTeams } from "./even";

const SQUADS = 300;

function seeded() {
  const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat(9999))), { seed: 1, numRuns: 1 });
  return () => numbers.next().value / 10_000;
}

/** Ratings go by halves, and form over eight nights by eighths. */
const squadOf = (size, keepers, random) =>
  Array.from({ length: size }, (_, n) => {
    const rating = 1 + Math.floor(9 * random()) / 2;
    const form = 1 + Math.floor(33 * random()) / 8;
    return { id: `p${n}`, rating, score: 0.6 * rating + 0.4 * form, keeper: n < keepers };
  });

function gapOf(draw, entrants, figure) {
  const totals = draw.map((team) =>
    entrants.reduce((sum, each) => sum + (team.includes(each.id) ? each[figure] : 0), 0),
  );
  return (Math.max(...totals) - Math.min(...totals)) / draw[0].length;
}

it.each([2, 3, 4])(
  "leaves a fifth of the snake's gap or less, on average, for %i teams",
  (teams) => {
    const random = seeded();
    const [snake, evened] = [0, 1].map(() => ({ score: 0, rating: 0 }));
    for (let squads = 0; squads < SQUADS; squads++) {
      const request = {
        entrants: squadOf(5 * teams, teams, random),
        playersPerTeam: 5,
        locked: [],
      };
      const draw = drawTeams(request, random);
      for (const figure of ["score", "rating"]) {
        snake[figure] += gapOf(draw, request.entrants, figure);
        evened[figure] += gapOf(evenTeams(request, draw), request.entrants, figure);
      }
    }
    expect(evened.score).toBeLessThanOrEqual(snake.score / 5);
    expect(evened.rating).toBeLessThan(snake.rating / 2);
  },
);

it("keeps everyone, each team's keepers, the locks and the short team, and is done in one go", () => {
  const random = seeded();
  const upTo = (most) => Math.floor((most + 1) * random());
  for (let squads = 0; squads < SQUADS; squads++) {
    const playersPerTeam = 3 + upTo(8);
    const entrants = squadOf(2 * playersPerTeam + upTo(22), upTo(6), random);
    const keepers = entrants.filter(({ keeper }) => keeper).map(({ id }) => id);
    const locked = keepers.filter(() => random() < 0.5);
    const request = { entrants, playersPerTeam, locked };
    const before = drawTeams(request, random);
    const after = evenTeams(request, before);
    const kept = (draw) => ({
      everyone: draw.flat().sort(),
      keepers: draw.map((team) => team.filter((id) => keepers.includes(id)).length),
      locked: draw.map((team) => team.filter((id) => locked.includes(id))),
      short: draw.filter((team) => team.length < playersPerTeam),
    });
    expect(kept(after)).toEqual(kept(before));
    expect(evenTeams(request, after)).toBe(after);
  }
});
