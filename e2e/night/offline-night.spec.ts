import type { Page } from "@playwright/test";
import { button, confirm } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";
import { choose, endMatch, goal, scoreboard, statsPath, team } from "./court";

const ranking = (page: Page) => page.getByRole("button", { name: /^\d+\. P\d\d:/ });

const linesOf = async (page: Page) =>
  (
    await Promise.all((await ranking(page).all()).map((row) => row.getAttribute("aria-label")))
  ).sort();

test("a three-team night is played offline, and a second device finds the same statistics", async ({
  quinta,
  open,
}) => {
  test.slow();
  const fc = await quinta({ players: 9, group: { playersPerTeam: 3 } });
  await fc.at("13/05 19:55");
  const page = await open(fc.p(1), `/g/${fc.groupId}`);
  await button(page, "Check-in").click();
  await goOffline(page);

  for (const { name } of fc.people) await page.getByRole("checkbox", { name }).click();
  await button(page, "Sortear times").click();
  const drawn = async (colour: string) => {
    await expect(team(page, colour).getByRole("checkbox")).toHaveCount(3);
    return team(page, colour).getByRole("checkbox").allInnerTexts();
  };
  const [blue, red, green] = [await drawn("Azul"), await drawn("Vermelho"), await drawn("Verde")];
  await button(page, "Confirmar").click();

  await button(page, "Começar partida").click();
  await goal(page, blue[0], blue[1]);
  await goal(page, red[0], red[1]);
  await choose(page, red[0], /^Desfazer/);
  await choose(page, red[0], /^Desfazer/);
  await goal(page, blue[0]);
  await endMatch(page);

  await expect(scoreboard(page, "Azul 0 × 0 Verde")).toBeVisible();
  await goal(page, green[0]);
  await button(page, "+1 min").click();
  const timer = page.getByRole("timer");
  const withAddedTime = page.getByText("Bola rolando · +1 min");
  await expect(withAddedTime).toBeVisible();
  await expect(timer).not.toHaveText("11:00");
  async function secondsLeft() {
    const [minutes, seconds] = (await timer.innerText()).split(":").map(Number);
    return 60 * minutes + seconds;
  }
  const readAt = Date.now();
  const beforeReload = await secondsLeft();
  await page.reload();
  await expect(scoreboard(page, "Azul 0 × 1 Verde")).toBeVisible();
  await expect(withAddedTime).toBeVisible();
  const ranDown = beforeReload - (await secondsLeft());
  expect(ranDown).toBeGreaterThanOrEqual(0);
  // The first reading may be some seconds stale on a busy machine.
  expect(ranDown).toBeLessThan((Date.now() - readAt) / 1000 + 10);
  await choose(page, green[1], /^Gol contra/);
  await button(page, "Encerrar").click();
  await expect(page.getByText("Empate. Sai o Azul")).toBeVisible();
  await button(page, "Confirmar resultado").click();

  await expect(scoreboard(page, "Verde 0 × 0 Vermelho")).toBeVisible();
  await goal(page, red[2]);
  await choose(page, red[1], /^Assistência/);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: `Gol de ${red[2]}` })
    .click();
  await endMatch(page);
  await button(page, "Encerrar a pelada").click();
  await confirm(page, "Acabou por hoje?", "Encerrar a pelada");

  await expect(page.getByRole("listitem")).toHaveText([
    "Azul2 × 0Vermelho",
    "Azul1 × 1Verde",
    "Verde0 × 1Vermelho",
  ]);
  await expect(page.getByRole("group", { name: "Artilheiro" })).toContainText(`${blue[0]}2 gols`);
  const download = page.waitForEvent("download");
  await button(page, "Compartilhar imagem").click();
  expect((await download).suggestedFilename()).toBe("pelada-2027-05-13.png");

  await page.goto(statsPath(fc));
  await expect(ranking(page)).toHaveCount(9);
  const lines = await linesOf(page);
  expect(lines).toContain(`1. ${blue[0]}: 2 gols, 0 assistências, 1 vitória, 2 partidas`);
  expect(lines).toContain(`4. ${red[1]}: 0 gols, 1 assistência, 1 vitória, 2 partidas`);

  await goOnline(page);
  const second = await open(fc.p(5), statsPath(fc));
  await expect.poll(() => linesOf(second)).toEqual(lines);
  await second.getByRole("button", { name: `1. ${blue[0]}` }).click();
  await expect(second.getByRole("img", { name: "13 de maio de 2027: 2 gols" })).toBeVisible();
});
