import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { drawTeams, redrawTeams, swapPlayers } from "./draw";

const outfield = (...scores) =>
  scores.map((score) => ({ id: String(score), score, keeper: false }));
const keeper = (id, score) => ({ id, score, keeper: true });
const even = () => 0.5;

const randomness = fc
  .noBias(fc.noShrink(fc.infiniteStream(fc.nat(9999))))
  .map((numbers) => () => numbers.next().value / 10_000);

const requests = fc.integer({ min: 3, max: 11 }).chain((playersPerTeam) =>
  fc
    .array(fc.record({ score: fc.integer({ min: 10, max: 50 }), keeper: fc.boolean() }), {
      minLength: 2 * playersPerTeam,
      maxLength: 50,
    })
    .chain((people) =>
      fc.nat(people.length).map((mostKeepers) => ({
        playersPerTeam,
        entrants: people.map((each, n) => ({
          id: `p${n}`,
          score: each.score / 10,
          keeper: each.keeper && n < mostKeepers,
        })),
      })),
    ),
);

const holds = (check) =>
  fc.assert(fc.property(requests, randomness, check), { seed: 1, numRuns: 300 });

describe("any draw or redraw", () => {
  const both = (request, random) => {
    const first = drawTeams(request, random);
    return [first, redrawTeams(request, first, random)];
  };

  it("places everyone once, in full teams but for the last", () => {
    holds((request, random) => {
      for (const teams of both(request, random)) {
        expect(teams.flat().sort()).toEqual(request.entrants.map(({ id }) => id).sort());
        for (const team of teams.slice(0, -1)) expect(team).toHaveLength(request.playersPerTeam);
        expect(teams).toHaveLength(Math.ceil(request.entrants.length / request.playersPerTeam));
      }
    });
  });

  it("gives a keeper to as many teams as it can, the full ones first", () => {
    holds((request, random) => {
      const keepers = request.entrants.filter((each) => each.keeper).map(({ id }) => id);
      for (const teams of both(request, random)) {
        const hasKeeper = teams.map((team) => team.some((id) => keepers.includes(id)));
        expect(hasKeeper).toEqual(teams.map((_, shirt) => shirt < keepers.length));
      }
    });
  });

  it("leaves a locked keeper on their team", () => {
    holds((request, random) => {
      const locked = request.entrants.findLast((each) => each.keeper);
      fc.pre(locked !== undefined);
      const shirt = Math.ceil(request.entrants.length / request.playersPerTeam) - 1;
      for (const teams of both({ ...request, locks: { [locked.id]: shirt } }, random)) {
        expect(teams[shirt]).toContain(locked.id);
        expect(new Set(teams.flat()).size).toBe(request.entrants.length);
      }
    });
  });

  it("makes other teams on a redraw of even players", () => {
    holds(({ entrants, playersPerTeam }, random) => {
      const level = entrants.map(({ id }) => ({ id, score: 3, keeper: false }));
      const [first, second] = both({ entrants: level, playersPerTeam }, random);
      const sides = (teams) => new Set(teams.map((team) => team.toSorted().join()));
      expect(sides(second)).not.toEqual(sides(first));
    });
  });
});

describe("the first draw", () => {
  it("is the exact snake", () => {
    const entrants = outfield(1, 2, 3, 4, 5, 6, 7, 8, 9);
    expect(drawTeams({ entrants, playersPerTeam: 3 }, even)).toEqual([
      ["9", "4", "3"],
      ["8", "5", "2"],
      ["7", "6", "1"],
    ]);
  });

  it("gives the first outfield pick to the team with the weaker keeper", () => {
    const entrants = [keeper("weak", 2), keeper("strong", 4), ...outfield(1, 2, 3, 4)];
    expect(drawTeams({ entrants, playersPerTeam: 3 }, even)).toEqual([
      ["strong", "3", "2"],
      ["weak", "4", "1"],
    ]);
  });

  it("leaves over the last outfield players to arrive, however good, and not a late keeper", () => {
    const entrants = [...outfield(1, 2, 3, 4, 5, 8, 9), keeper("late", 3)];
    expect(drawTeams({ entrants, playersPerTeam: 3 }, even).at(-1)).toEqual(["8", "9"]);
  });
});

it("swaps two players and nobody else", () => {
  expect(swapPlayers([["a", "b"], ["c"]], "c", "a")).toEqual([["c", "b"], ["a"]]);
});
