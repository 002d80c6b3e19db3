import { button, clipboard, closeSheet, confirm, dialog, shown } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";
import {
  choose,
  drawInOrder,
  endMatch,
  goal,
  nightPath,
  scoreboard,
  statsPath,
  team,
} from "./court";

test("a false start, an early leaver and a correction are mended with no signal", async ({
  quinta,
  open,
}) => {
  test.slow();
  const fc = await quinta({ players: 15 });
  await drawInOrder(fc, 3);
  const page = await open(fc.p(1), nightPath(fc, "live"));
  await expect(scoreboard(page, "Azul 0 × 0 Vermelho")).toBeVisible();
  await goOffline(page);

  await button(page, "Começar partida").click();
  await button(page, "+1 min").click();
  await button(page, "Tirar 1 min do acréscimo").click();
  await expect(page.getByText("Bola rolando", { exact: true })).toBeVisible();
  await button(page, "Encerrar").click();
  await button(page, "Anular partida").click();
  await expect(shown(page, "Vai começar")).toBeVisible();
  await expect(button(page, "Sortear de novo")).toBeInViewport();

  await goal(page, "P02", "P03");
  await choose(page, "P05", /^Foi embora/);
  await button(page, "Completar time").click();
  await page.getByRole("checkbox", { name: "P11" }).click();
  await closeSheet(page);
  const blue = team(page, "Azul").getByRole("button");
  await expect(blue).toHaveText([/P01/, /P02/, /P03/, /P04/, /P11/]);
  await button(page, "Times").click();
  await button(page, "Foi embora: P15").click();
  await button(page, "Voltou: P05").click();
  await button(page, "Enviar times").click();
  await expect.poll(() => clipboard(page)).toContain("*Time Verde*\nP11\nP12\nP13\nP14");
  expect(await clipboard(page)).not.toContain("P15");
  await closeSheet(page);
  await expect(blue).toHaveText([/P01/, /P02/, /P03/, /P04/, /P05/]);
  await goal(page, "P04");
  await endMatch(page);

  await expect(button(page, "Encerrar a pelada")).toBeInViewport({ ratio: 1 });
  await button(page, "Encerrar a pelada").click();
  await confirm(page, "Acabou por hoje?", "Encerrar a pelada");
  await expect(page.getByRole("listitem")).toHaveText(["Azul2 × 0Vermelho"]);
  await button(page, "Corrigir gols").click();
  await button(page, "Apagar: Gol de P04").click();
  await button(page, /^Gol de P02/).click();
  await button(dialog(page, "Quem fez o gol?"), "P06").click();
  await button(dialog(page, "Quem deu a assistência?"), "P07").click();
  await button(page, "Adicionar gol").click();
  await button(dialog(page, "Quem fez o gol?"), "P06").click();
  await button(page, "Sem assistência").click();
  await closeSheet(page);
  await page.reload();
  await expect(page.getByRole("listitem")).toHaveText(["Azul0 × 2Vermelho"]);
  await expect(page.getByRole("group", { name: "Artilheiro" })).toContainText("P062 gols");
  await expect(page.getByRole("group", { name: "Garçom" })).toContainText("P071 assistência");

  await goOnline(page);
  const second = await open(fc.p(9), statsPath(fc));
  await expect(
    button(second, "1. P06: 2 gols, 0 assistências, 1 vitória, 1 partida"),
  ).toBeVisible();
  await expect(button(second, /P02: 0 gols, 0 assistências, 0 vitórias, 1 partida/)).toBeVisible();
  const { rows } = await fc.p(1).phone();
  const leaver = { sessionId: fc.sessionId, membershipId: fc.p(15).id };
  expect(rows.where("attendances", leaver)).toMatchObject([{ checkedIn: true, wentHome: true }]);
  expect(rows.where("charges", leaver)).toMatchObject([{ owed: true, amountCents: 1250 }]);
});
