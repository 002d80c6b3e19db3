import { drawInOrder, endMatch, goal, nightPath, scoreboard } from "../night/court";
import { expect, test } from "../support/fixtures";

test("the winner stays against the waiting team, and the loser goes to the end", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 15 });
  await drawInOrder(fc, 3);
  const page = await open(fc.p(1), nightPath(fc, "live"));
  const nextUp = page.getByRole("group", { name: "Próximos" });
  await expect(nextUp).toContainText("1.Verde");

  await goal(page, "P02");
  await endMatch(page);

  await expect(page.getByRole("heading", { name: "Partida 2" })).toBeVisible();
  await expect(scoreboard(page, "Azul 0 × 0 Verde")).toBeVisible();
  await expect(nextUp).toContainText("1.Vermelho");
});
