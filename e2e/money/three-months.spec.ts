import { readFile } from "node:fs/promises";
import { asSeen, DAY } from "@pelada/core";
import type { Page } from "@playwright/test";
import {
  button,
  checkbox,
  clipboard,
  closeSheet,
  confirm,
  dialog,
  radio,
  shown,
  tab,
  toggle,
} from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";
import { centreOf, tapInTurn } from "../taps/finger";
import { expectFigures } from "./caixa";

const NAMES = ["Beto", "Caio", "Duda", "Edu", "Fabi", "Gil"];

async function fill(page: Page, description: string, amount: string) {
  await page.getByLabel("Descrição").fill(description);
  await page.getByLabel("Valor").fill(amount);
}

/** In the open sheet of someone's dues. */
async function typeAmount(page: Page, action: string, amount: string) {
  await button(page, action).click();
  await page.getByLabel("Valor", { exact: true }).fill(amount);
  await button(page, "Salvar").click();
}

test("three months of books are right to the cent", async ({ quinta, open, stage }) => {
  test.slow();
  const fc = await quinta({ players: 6, profile: (n) => ({ name: NAMES[n - 1] }) });
  const [beto, caio, duda, gil] = [fc.p(1), fc.p(2), fc.p(3), fc.p(6)];
  const caixa = `/g/${fc.groupId}?tab=finance`;
  for (const n of [5, 6])
    await beto.do("setBilling", { membershipId: fc.p(n).id, billing: "daily" });
  await fc.at("13/05 19:50");
  await fc.confirm(fc.p(4));
  for (const n of [3, 5, 6])
    await beto.do("checkIn", { membershipId: fc.p(n).id, checkedIn: true });
  await fc.at("14/05 10:00");
  const page = await open(beto, caixa);

  await test.step("May: the spreadsheet is brought over", async () => {
    await button(page, "Ajustes do caixa").click();
    await page.getByLabel("Saldo inicial").fill("640");
    await page.getByLabel("Multa por falta").fill("10");
    await toggle(page, "Mostrar as contas ao grupo").click();
    await button(page, "Salvar").click();
    await expectFigures(page, { "Em caixa": "640,00" });

    await button(page, "Nova cobrança").click();
    await fill(page, "Dívida antiga", "40");
    await checkbox(page, "Edu").click();
    await button(page, "Cobrar R$ 40,00").click();

    await button(page, "Nova cobrança").click();
    await fill(page, "Goleiro", "50");
    await radio(page, "Dividir o total").click();
    await checkbox(page, "Jogou em 13/05").click();
    await expect(dialog(page, "Nova cobrança")).toContainText(
      /Duda.*16,67.*Fabi.*16,67.*Gil.*16,66/,
    );
    await button(page, "Cobrar de 3: R$ 50,00").click();

    await button(page, /^Faltas e desistências/).click();
    await button(page, "Multar Edu por 13/05").click();
    await closeSheet(page);

    await button(page, "Adicionar despesa").click();
    await fill(page, "Quadra", "180");
    await toggle(page, "Repetir todo mês").click();
    await button(page, "Salvar").click();
    await button(page, "Adicionar entrada").click();
    await fill(page, "Rifa", "35,5");
    await button(page, "Salvar").click();

    await checkbox(page, "Fabi pagou").click();
    await button(page, /^Edu/).click();
    await typeAmount(page, "Outro valor", "25");
    await closeSheet(page);
    await expect(button(page, /^Edu/)).toContainText("Deve R$ 25,00");
    await expectFigures(page, {
      "Em caixa": "549,67",
      Previsto: "125,00",
      Recebido: "89,67",
      Saldo: "-90,33",
    });
    await expect.poll(async () => (await beto.phone()).rows.where("incomes", {})).toHaveLength(1);
  });

  await test.step("June: money taken with no signal on the 30th syncs in July", async () => {
    await fc.at("01/06 09:00");
    await beto.do("openGroup");
    await fc.at("30/06 20:00");
    const phone = await open(caio, caixa);
    await expectFigures(phone, { "Em caixa": "369,67", Previsto: "240,00" });
    await goOffline(phone);
    await radio(phone, "Pix").click();
    for (const name of ["Beto", "Caio"]) await checkbox(phone, `${name} pagou`).click();
    await button(phone, /^Duda/).click();
    await typeAmount(phone, "Outro valor", "100");
    await expect(dialog(phone, "Duda")).toContainText("CréditoR$ 23,33");
    await fc.at("02/07 09:00");
    await goOnline(phone);
    await expectFigures(page, { "Em caixa": "589,67" });
  });

  await test.step("July: a Pix that awaits confirmation, an advance and a refund", async () => {
    await fc.at("15/07 09:00");
    const owed = (await gil.phone()).rows.where("charges", { owed: true });
    const cardId = stage.backend.newId();
    await gil.do("postPixCard", { cardId, chargeIds: owed.map(({ id }) => id) });
    await gil.do("claimPixCard", { cardId, charges: owed.map(asSeen) });
    await page.reload();
    await expect(shown(page, "Pix para confirmar")).toBeVisible();
    await checkbox(page, "Gil pagou").click();
    await confirm(page, "Foi o Pix ou dinheiro?", "Foi o Pix: R$ 29,16");
    await expect(shown(page, "Pix para confirmar")).toHaveCount(0);

    await button(page, "Outra pessoa").click();
    await button(dialog(page, "Conta de quem?"), /Fabi/).click();
    await typeAmount(page, "Receber adiantado", "50");
    await typeAmount(page, "Devolver crédito", "50,01");
    await expect(shown(page, "No máximo R$ 50,00.")).toBeVisible();
    await page.getByLabel("Valor", { exact: true }).fill("20");
    await button(page, "Salvar").click();
    await closeSheet(page);
    await expect(button(page, /^Fabi/)).toContainText("Crédito de R$ 30,00");
    await expect(button(page, /^Duda/)).toContainText("Deve R$ 36,67");
    await expect(shown(page, "A receber: R$ 301,67")).toBeVisible();
    await expectFigures(page, { "Em caixa": "468,83", Recebido: "59,16", Despesas: "180,00" });
  });

  await test.step("June's rows, its statement and the spreadsheet all agree", async () => {
    await button(page, "Mês anterior").click();
    await expectFigures(page, { Previsto: "240,00", Recebido: "220,00", Saldo: "40,00" });
    await button(page, "O mês por pessoa (4)").click();
    await expect(button(page, /Previsto R\$/)).toHaveText([
      /Beto.*Previsto R\$ 60,00\s*Recebido R\$ 60,00/,
      /Caio.*Previsto R\$ 60,00\s*Recebido R\$ 60,00/,
      /Duda.*Previsto R\$ 60,00\s*Recebido R\$ 100,00/,
      /Edu.*Previsto R\$ 60,00.?Atrasado/,
    ]);

    await button(page, "Enviar prestação de contas").click();
    await expect.poll(() => clipboard(page)).toBe(`Quinta FC
*Prestação de contas: Junho de 2027*

Caixa no início do mês: R$ 549,67
Previsto: R$ 240,00
Recebido: R$ 220,00
Despesas: R$ 180,00
- 14/06 Quadra: R$ 180,00
Saldo do mês: R$ 40,00

*Caixa no fim do mês: R$ 589,67*`);

    await beto.do("grantPro", { until: stage.backend.clock.now() + DAY });
    await button(page, "Exportar planilha").click();
    const [file] = await Promise.all([
      page.waitForEvent("download"),
      button(page, "Caixa").click(),
    ]);
    const [, ...lines] = (await readFile(await file.path(), "utf8")).trim().split("\r\n");
    const cents = lines.map((line) => Number(line.split(";").at(-1)?.replace(",", "")));
    expect(cents.reduce((sum, each) => sum + each)).toBe(46_883);
  });

  await test.step("a member sees the totals, and nobody else's debt", async () => {
    const member = await open(duda, caixa);
    await expectFigures(member, { "A pagar": "36,67", "Em caixa": "468,83", Recebido: "59,16" });
    await expect(shown(member, "Quadra")).toBeVisible();
    await expect(shown(member, /Edu|Beto|Quem deve/)).toHaveCount(0);
  });
});

test("eighteen people are ticked paid by Pix in twenty taps", async ({ quinta, open }) => {
  const fc = await quinta({ players: 18 });
  for (const { id } of fc.range(13, 18))
    await fc.p(1).do("setBilling", { membershipId: id, billing: "monthly" });
  await fc.at("02/06 09:00");
  const page = await open(fc.p(1), `/g/${fc.groupId}`);
  await tab(page, "Caixa").click();
  await radio(page, "Pix").click();

  // Aimed before the first tap and made quickly, so a row that moved would be missed.
  const ticks = checkbox(page, /pagou$/);
  for (let from = 0; from < 18; from += 6) {
    await ticks.nth(from).evaluate((tick) => tick.scrollIntoView({ block: "start" }));
    const points = [];
    for (let row = from; row < from + 6; row++) points.push(await centreOf(ticks.nth(row)));
    await tapInTurn(page, points, 200);
  }
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(18);
  await expectFigures(page, { "Em caixa": "1.080,00" });

  await checkbox(page, "P18 pagou").click();
  await expectFigures(page, { "Em caixa": "1.020,00" });
  const paidByPix = async () => (await fc.p(1).phone()).rows.where("payments", { method: "pix" });
  await expect.poll(paidByPix).toHaveLength(19);
});
