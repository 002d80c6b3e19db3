import {
  choose,
  drawInOrder,
  endMatch,
  goal,
  nightPath,
  scoreboard,
  statsPath,
} from "../night/court";
import { button } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("an own goal counts for the other team and not in the player's tally", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 10 });
  await drawInOrder(fc, 2);
  const page = await open(fc.p(1), nightPath(fc, "live"));

  await goal(page, "P03");
  await expect(scoreboard(page, "Azul 1 × 0 Vermelho")).toBeVisible();
  await choose(page, "P03", /^Gol contra/);
  await expect(scoreboard(page, "Azul 1 × 1 Vermelho")).toBeVisible();
  await expect(button(page, "P03, 1 gol")).toBeVisible();

  await endMatch(page);
  const stats = await open(fc.p(3), statsPath(fc));
  await expect(button(stats, "1. P03: 1 gol, 0 assistências, 0 vitórias, 1 partida")).toBeVisible();
});
