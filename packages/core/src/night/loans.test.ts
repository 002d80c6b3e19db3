import { expect, it } from "vitest";
import { drawLoans } from "./loans";

const team = (shirt, ids) => ({ shirt, score: 0, people: [...ids].map((id) => ({ id })) });

it("fills a short side from the team that has just left, with one keeper at most", () => {
  const match = {
    home: team(0, "abcd"),
    waiting: [team(2, "Kefg"), team(3, "Lhij")],
    keeperIds: ["K", "L", "M"],
  };
  const loans = (away) => drawLoans({ ...match, away }, away, 4, () => 0).join("");
  expect([team(1, "x"), team(1, "M"), team(1, "Mh"), team(1, "wxyz")].map(loans)).toEqual([
    "Lhi",
    "hij",
    "ij",
    "",
  ]);
});
