import { choose, drawInOrder, goal, nightPath, scoreboard } from "../night/court";
import { button } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";

test("goals recorded offline are counted as unsynced, then reach a second device", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 10 });
  await drawInOrder(fc, 2);
  const page = await open(fc.p(1), nightPath(fc, "live"));
  const watcher = await open(fc.p(9), nightPath(fc, "live"));
  await expect(scoreboard(page, "Azul 0 × 0 Vermelho")).toBeVisible();

  await goOffline(page);
  await button(page, "Começar partida").click();
  for (const scorer of ["P02", "P03", "P07"]) await goal(page, scorer);
  await choose(page, "P08", /^Gol contra/);
  await expect(scoreboard(page, "Azul 3 × 1 Vermelho")).toBeVisible();
  await expect(page.getByText("4 lances não enviados")).toBeVisible();
  await expect(scoreboard(watcher, "Azul 0 × 0 Vermelho")).toBeVisible();

  await goOnline(page);
  await expect(page.getByText(/não enviado/)).toBeHidden();
  await expect(scoreboard(watcher, "Azul 3 × 1 Vermelho")).toBeVisible();
  await expect(button(watcher, "Encerrar")).toBeHidden();
});
